import fc from 'fast-check';

import { LIMITS } from '../../../dev/fakes/testCards';
import { decideTier } from './tiers';

const UNLOCKED = { isPhoneUnlocked: true };
const RECENT_AUTH = { hasRecentAppAuth: true };

const buildAllow = (level) => ({ outcome: 'allow', level });
const buildRequest = (level, reason) => ({ outcome: 'request', level, reason });

/** The default is a locked phone in quick mode, at home, with both totals at zero. */
function decideAmount(amountEurCents, overrides = {}, limits = LIMITS) {
  const input = {
    amountEurCents,
    paymentMode: 'quick',
    isPhoneUnlocked: false,
    hasRecentAppAuth: false,
    hasValidPreAuth: false,
    isChallengePending: false,
    isAbroad: false,
    terminalVerification: 'unspecified',
    screenOnTotalCents: 0,
    unlockedTotalCents: 0,
    ...overrides,
  };
  return decideTier(input, limits);
}

describe('a locked phone', () => {
  it.each([
    [0, {}, buildRequest('unlock', 'amount')],
    [1, {}, buildAllow('screen')],
    [1500, {}, buildAllow('screen')],
    [1501, {}, buildRequest('unlock', 'amount')],
    [3500, {}, buildRequest('unlock', 'amount')],
    [3501, {}, buildRequest('app', 'amount')],
    [15000, {}, buildRequest('app', 'amount')],
    [1500, { screenOnTotalCents: 5000 }, buildAllow('screen')],
    [1500, { screenOnTotalCents: 5001 }, buildRequest('unlock', 'total')],
    [1000, { unlockedTotalCents: 32000 }, buildAllow('screen')],
    [2000, { unlockedTotalCents: 30000 }, buildRequest('unlock', 'amount')],
    [2000, { unlockedTotalCents: 31000 }, buildRequest('app', 'total')],
    [1000, { isChallengePending: true }, buildRequest('unlock', 'challenge')],
    [1000, { isChallengePending: true, unlockedTotalCents: 31500 }, buildRequest('app', 'total')],
    [5000, RECENT_AUTH, buildRequest('unlock', 'amount')],
    [10501, RECENT_AUTH, buildRequest('app', 'amount')],
    [15000, { hasValidPreAuth: true }, buildRequest('unlock', 'amount')],
  ])('decides %i cents with %j as %j', (amountEurCents, state, expected) => {
    expect(decideAmount(amountEurCents, state)).toEqual(expected);
  });

  it.each([
    ['terminal', 2000, { terminalVerification: 'required', screenOnTotalCents: 6500 }],
    ['amount', 2000, { screenOnTotalCents: 6500 }],
    ['total', 1000, { screenOnTotalCents: 6500 }],
  ])('names %s before the later reasons', (reason, amountEurCents, state) => {
    const decision = decideAmount(amountEurCents, { isChallengePending: true, ...state });

    expect(decision).toEqual(buildRequest('unlock', reason));
  });
});

describe('an unlocked phone', () => {
  it.each([
    [0, {}, buildAllow('unlock')],
    [1000, {}, buildAllow('unlock')],
    [3500, {}, buildAllow('unlock')],
    [3501, {}, buildRequest('app', 'amount')],
    [1000, { unlockedTotalCents: 31000 }, buildAllow('unlock')],
    [1000, { unlockedTotalCents: 31001 }, buildRequest('app', 'total')],
    [1000, { screenOnTotalCents: 6500, isChallengePending: true }, buildAllow('unlock')],
    [3500, RECENT_AUTH, buildAllow('unlock')],
    [3501, RECENT_AUTH, buildAllow('app')],
    [10500, RECENT_AUTH, buildAllow('app')],
    [10501, RECENT_AUTH, buildRequest('app', 'amount')],
    [3500, { ...RECENT_AUTH, unlockedTotalCents: 31500 }, buildRequest('app', 'total')],
    [3501, { ...RECENT_AUTH, unlockedTotalCents: 31500 }, buildAllow('app')],
  ])('decides %i cents with %j as %j', (amountEurCents, state, expected) => {
    expect(decideAmount(amountEurCents, { ...UNLOCKED, ...state })).toEqual(expected);
  });

  it.each([1, 999_999_999_999])('allows %i cents at level app with a PreAuth', (amountEurCents) => {
    const decision = decideAmount(amountEurCents, { ...UNLOCKED, hasValidPreAuth: true });

    expect(decision).toEqual(buildAllow('app'));
  });
});

describe.each([
  ['secureMode', 500, { paymentMode: 'secure' }],
  ['secureMode', null, { paymentMode: 'secure' }],
  ['unknownCurrency', null, { isAbroad: true, terminalVerification: 'required' }],
  ['terminal', 500, { isAbroad: true, terminalVerification: 'required' }],
])('reason %s, for %p cents with %j,', (reason, amountEurCents, state) => {
  it('requests level app on a locked phone', () => {
    expect(decideAmount(amountEurCents, state)).toEqual(buildRequest('app', reason));
  });

  it('is not satisfied by a recent app authorization', () => {
    const decision = decideAmount(amountEurCents, { ...state, ...UNLOCKED, ...RECENT_AUTH });

    expect(decision).toEqual(buildRequest('app', reason));
  });

  it('is satisfied by a PreAuth', () => {
    const decision = decideAmount(amountEurCents, { ...state, ...UNLOCKED, hasValidPreAuth: true });

    expect(decision).toEqual(buildAllow('app'));
  });
});

describe('abroad, at a terminal that requires no verification,', () => {
  it.each([
    [0, {}, buildRequest('unlock', 'amount')],
    [4000, {}, buildAllow('screen')],
    [6500, {}, buildAllow('screen')],
    [6501, {}, buildRequest('unlock', 'total')],
    [10501, {}, buildRequest('app', 'amount')],
    [4000, { isChallengePending: true }, buildRequest('unlock', 'challenge')],
    [10500, UNLOCKED, buildAllow('unlock')],
    [10501, UNLOCKED, buildRequest('app', 'amount')],
    [10000, { ...UNLOCKED, unlockedTotalCents: 22000 }, buildAllow('unlock')],
    [10000, { ...UNLOCKED, unlockedTotalCents: 22001 }, buildRequest('app', 'total')],
  ])('decides %i cents with %j as %j', (amountEurCents, state, expected) => {
    const terminal = { isAbroad: true, terminalVerification: 'notRequired' };

    expect(decideAmount(amountEurCents, { ...terminal, ...state })).toEqual(expected);
  });
});

describe.each([
  { isAbroad: true, terminalVerification: 'unspecified' },
  { isAbroad: false, terminalVerification: 'notRequired' },
])('a terminal with %j', (terminal) => {
  it.each([
    [1500, {}, buildAllow('screen')],
    [1501, {}, buildRequest('unlock', 'amount')],
    [3500, UNLOCKED, buildAllow('unlock')],
    [3501, UNLOCKED, buildRequest('app', 'amount')],
  ])('raises no limit for %i cents with %j', (amountEurCents, state, expected) => {
    expect(decideAmount(amountEurCents, { ...terminal, ...state })).toEqual(expected);
  });
});

describe('at home, a terminal that requires verification', () => {
  const terminal = { terminalVerification: 'required' };

  it('rules out the screen-on path', () => {
    expect(decideAmount(500, terminal)).toEqual(buildRequest('unlock', 'terminal'));
  });

  it('accepts an unlocked phone', () => {
    expect(decideAmount(500, { ...terminal, ...UNLOCKED })).toEqual(buildAllow('unlock'));
  });
});

it("applies the bank's limits in place of the defaults", () => {
  const limits = { ...LIMITS, maxScreenOnAmountCents: 2500 };

  expect(decideAmount(2500, {}, limits)).toEqual(buildAllow('screen'));
});

it.each([
  [10500, buildAllow('screen')],
  [10501, buildRequest('app', 'amount')],
])('abroad, below a raised screen-on total, decides %i cents as %j', (amountEurCents, expected) => {
  const terminal = { isAbroad: true, terminalVerification: 'notRequired' };
  const limits = { ...LIMITS, maxScreenOnTotalCents: 20000 };

  expect(decideAmount(amountEurCents, terminal, limits)).toEqual(expected);
});

it('requests only an unlock exactly when unlocking lets the second tap pass', () => {
  const states = fc.record({
    paymentMode: fc.constantFrom('quick', 'secure'),
    hasRecentAppAuth: fc.boolean(),
    isChallengePending: fc.boolean(),
    isAbroad: fc.boolean(),
    terminalVerification: fc.constantFrom('required', 'notRequired', 'unspecified'),
    screenOnTotalCents: fc.nat(6500),
    unlockedTotalCents: fc.nat(32000),
  });

  fc.assert(
    fc.property(fc.option(fc.nat(12000)), states, (amountEurCents, state) => {
      const firstTap = decideAmount(amountEurCents, state);
      fc.pre(firstTap.outcome === 'request');

      const secondTap = decideAmount(amountEurCents, { ...state, ...UNLOCKED });

      expect(firstTap.level === 'unlock').toBe(secondTap.outcome === 'allow');
    }),
    { seed: 20270108, numRuns: 2000 },
  );
});
