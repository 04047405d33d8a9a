import fc, { type Arbitrary } from 'fast-check';

import type { Sale } from '../terminal/terminal';
import type { Action, Authentication, Step, Tap } from './steps';

const SECOND_MS = 1000;
const DAY_MS = 86_400 * SECOND_MS;
const MAX_SEQUENCE_COUNT = 120;

function chooseWeighted<Value>(...choices: [number, Arbitrary<Value>][]): Arbitrary<Value> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

/** Generates a value in `percent` of the cases, and null otherwise. It shrinks to null. */
function generateOptional<Value>(
  percent: number,
  value: Arbitrary<Value>,
): Arbitrary<Value | null> {
  return fc.oneof(
    { withCrossShrink: true },
    { weight: 100 - percent, arbitrary: fc.constant(null) },
    { weight: percent, arbitrary: value },
  );
}

function generateFlag(truePercent: number): Arbitrary<boolean> {
  return generateOptional(truePercent, fc.constant(true)).map(Boolean);
}

const storageFault = fc.record({
  callIndex: chooseWeighted([3, fc.nat(1)], [2, fc.nat(7)]),
  kind: fc.constantFrom('reject', 'kill'),
  isApplied: fc.boolean(),
});

const networkFault = fc.record({
  requestIndex: chooseWeighted([3, fc.nat(1)], [1, fc.nat(5)]),
  kind: fc.constantFrom(
    'lostRequest',
    'duplicatedRequest',
    'lostResponse',
    'delayedResponse',
    'duplicatedResponse',
  ),
});

/** Generates a sequence of 1 to `maxLength` steps, each with its own faults. */
function generateSteps(action: Arbitrary<Action>, maxLength = 1): Arbitrary<Step[]> {
  const step = fc.record({
    action,
    storageFault: generateOptional(20, storageFault),
    networkFault: generateOptional(25, networkFault),
  });
  return fc.array(step, { minLength: 1, maxLength, size: 'max' });
}

function concatenateSteps(...sequences: Arbitrary<Step[]>[]): Arbitrary<Step[]> {
  return fc.tuple(...sequences).map((steps) => steps.flat());
}

const screenOnSale = fc.record({ amountMinor: fc.integer({ min: 800, max: 1500 }) });
const unlockedSale = fc.record({ amountMinor: fc.integer({ min: 3000, max: 3500 }) });
const largeSale = fc.record({ amountMinor: fc.constantFrom(10_500, 10_501, 15_000) });
const anySale = fc.record({
  amountMinor: fc.oneof(fc.nat(2000), fc.nat(12_000), fc.nat(400_000), fc.constant(0)),
  // The bank has no rate for GBP.
  currency: fc.constantFrom('EUR', 'USD', 'CZK', 'JPY', 'KWD', 'GBP'),
  countryCode: fc.constantFrom('528', '840'),
  type: fc.constantFrom('purchase', 'purchase', 'purchase', 'refund'),
  verificationLimitMinor: fc.constantFrom(null, 1000, 1_000_000),
  isOfflineOnly: generateFlag(5),
});

function generateTap(sale: Arbitrary<Sale>): Arbitrary<Tap> {
  const event = fc.record({
    kind: fc.constantFrom('loseLink', 'deliverResponses'),
    commandCount: fc.integer({ min: 1, max: 5 }),
  });
  return fc.record({
    kind: fc.constant('tap'),
    sale,
    isChallenged: generateFlag(10),
    event: generateOptional(30, event),
    isPresentationDelayed: generateFlag(40),
  });
}

const lockPhone = fc.constant({ kind: 'lockPhone' });
const unlockPhone = fc.record({ kind: fc.constant('unlockPhone'), isAppOpen: fc.boolean() });
const failDeviceCheck = fc.record({
  kind: fc.constant('failDeviceCheck'),
  switches: fc.constantFrom(
    { isRooted: true },
    { isDeveloperModeOn: true },
    { hasScreenLock: false },
  ),
});

function generateAuthentication(
  purpose: Authentication['purpose'],
  correctPercent = 90,
): Arbitrary<Authentication> {
  return fc.record({
    kind: fc.constant('authenticate'),
    method: fc.constantFrom('pin', 'pin', 'biometrics'),
    isCorrect: generateFlag(correctPercent),
    purpose: fc.constant(purpose),
    interruption: generateOptional(
      12,
      chooseWeighted<Authentication['interruption']>([6, lockPhone], [1, failDeviceCheck]),
    ),
  });
}

const changeCard = fc.record({
  kind: fc.constant('changeCard'),
  change: fc.constantFrom('setDefault', 'setDefault', 'suspend', 'remove', 'useForNextPayment'),
  cardIndex: fc.nat(2),
});
const resumeCard = changeCard.map((action): Action => ({ ...action, change: 'resume' }));
const setOnline = fc.record({ kind: fc.constant('setOnline'), isOnline: fc.boolean() });
const advanceTime = fc.record({
  kind: fc.constant('advanceTime'),
  durationMs: chooseWeighted(
    [4, fc.constantFrom(1, 59, 60, 299, 300, 600).map((seconds) => seconds * SECOND_MS)],
    [1, fc.constantFrom(1, 29, 31, 61, 90).map((days) => days * DAY_MS)],
  ),
});
const setDate = fc.record({
  kind: fc.constant('setDate'),
  offsetMs: fc.constantFrom(0, 0, 0, -1, 1, -40, 40, -100, 100).map((days) => days * DAY_MS),
});
const restart = fc.constant({ kind: 'restart' });

const reconnect = fc.constant({ kind: 'reconnect' });
const unlockBySupport = fc.constant({ kind: 'unlockBySupport' });
const passDeviceCheck = fc.constant({ kind: 'passDeviceCheck' });

const appUnlock = generateSteps(generateAuthentication('unlockApp'));
const largeTaps = generateSteps(generateTap(largeSale), 3);

const lockedTaps = concatenateSteps(
  generateSteps(lockPhone),
  generateSteps(
    chooseWeighted<Action>([5, generateTap(screenOnSale)], [2, generateTap(anySale)], [1, restart]),
    14,
  ),
);
const unlockedTaps = concatenateSteps(
  generateSteps(unlockPhone),
  generateSteps(generateTap(unlockedSale), 16),
);
const tapConfirmation = concatenateSteps(
  largeTaps,
  generateSteps(generateAuthentication('confirmTap')),
  largeTaps,
);
const paymentConfirmation = concatenateSteps(
  generateSteps(generateAuthentication('confirmPayment')),
  generateSteps(fc.oneof(generateTap(anySale), lockPhone, advanceTime, setDate, restart), 2),
  generateSteps(unlockPhone),
  largeTaps,
);
const wrongEntries = concatenateSteps(
  generateSteps(
    chooseWeighted<Action>([5, generateAuthentication('unlockApp', 0)], [1, restart]),
    16,
  ),
  generateSteps(fc.oneof(restart, reconnect)),
  generateSteps(generateTap(screenOnSale)),
);
const cardChanges = concatenateSteps(
  appUnlock,
  generateSteps(chooseWeighted<Action>([3, changeCard], [1, resumeCard], [2, setOnline]), 7),
);
const offlineCardChanges = concatenateSteps(
  appUnlock,
  generateSteps(fc.constant({ kind: 'setOnline', isOnline: false })),
  generateSteps(changeCard, 4),
  fc.tuple(
    fc.record({
      action: fc.constant({ kind: 'setOnline', isOnline: true }),
      storageFault,
      networkFault: generateOptional(50, networkFault),
    }),
  ),
  generateSteps(reconnect),
);
/** Makes the wallet able to pay again, unless a fault interferes. */
const recovery = concatenateSteps(
  generateSteps(fc.constant({ kind: 'setDate', offsetMs: 0 })),
  generateSteps(passDeviceCheck),
  generateSteps(reconnect),
  generateSteps(unlockBySupport),
  generateSteps(generateAuthentication('enableQuickMode')),
  generateSteps(resumeCard, 2),
  generateSteps(fc.constant({ kind: 'addCard' })),
);

/** Independent steps would rarely reach a total or the lock, so related steps come in sequences. */
const sequence = chooseWeighted(
  [4, generateSteps(generateTap(anySale), 6)],
  [5, lockedTaps],
  [3, unlockedTaps],
  [2, tapConfirmation],
  [4, paymentConfirmation],
  [2, wrongEntries],
  [2, cardChanges],
  [2, offlineCardChanges],
  [9, recovery],
  [2, appUnlock],
  [1, generateSteps(fc.constant({ kind: 'enableSecureMode' }))],
  [3, generateSteps(fc.oneof(passDeviceCheck, failDeviceCheck))],
  [4, generateSteps(fc.oneof(setOnline, unlockBySupport))],
  [6, generateSteps(fc.constant({ kind: 'deliverResponses' }))],
  [3, generateSteps(fc.constant({ kind: 'presentCryptograms' }))],
  [4, generateSteps(fc.oneof(advanceTime, setDate))],
  [2, generateSteps(restart)],
);

export const scenario: Arbitrary<Step[]> = fc
  .array(sequence, { maxLength: MAX_SEQUENCE_COUNT, size: 'max' })
  .map((sequences) => sequences.flat());
