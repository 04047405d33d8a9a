import { hexToBytes } from '@noble/ciphers/utils.js';

import { buildContext, CARDS, MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/testCards';
import { loadTestEngine, startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';

const SALE = { amountMinor: 1200 };
const REFUND = { amountMinor: 50000, type: 'refund' };
const UNLOCKED = { isPhoneUnlocked: true };

describe.each(CARDS)('a $network card', (card) => {
  it('describes the payment in a request for authorization', async () => {
    const { runTap } = await startTestEngine();

    const tap = await runTap({ amountMinor: 2000, merchantName: 'Café Noir' }, { card });

    expect(tap.terminal.outcome).toBe('seePhone');
    expect(tap.outcome.request).toEqual({
      level: 'unlock',
      reason: 'amount',
      card,
      payment: {
        type: 'purchase',
        amountMinor: 2000,
        currency: 'EUR',
        merchantName: 'Café Noir',
        isAbroad: false,
      },
    });
  });

  it.each(['deviceCheckFailed', 'walletLocked', 'cardSuspended'])(
    'declines with block reason %s',
    async (blockReason) => {
      const { runTap } = await startTestEngine();

      const { terminal, outcome } = await runTap(SALE, { card, blockReason });

      expect(terminal.outcome).toBe('declined');
      expect(outcome.decline).toMatchObject({ reason: blockReason, card, payment: SALE });
    },
  );

  it('declines at an offline-only terminal', async () => {
    const { runTap } = await startTestEngine();

    const { outcome } = await runTap({ ...SALE, isOfflineOnly: true }, { card });

    expect(outcome.decline.reason).toBe('offlineTerminal');
  });

  it('declines with the amount after its last key, and substitutes no other card', async () => {
    const { runTap } = await startTestEngine({ keyCount: 1 });
    await runTap(SALE, { card });

    const { terminal, outcome } = await runTap(SALE, { card });

    expect(terminal.outcome).toBe('declined');
    expect(outcome.decline).toMatchObject({ reason: 'noKeys', card, payment: SALE });
  });

  it('pays with one storage write and no keychain call', async () => {
    const { keychain, runTap, storage } = await startTestEngine();
    const spies = [storage, keychain].flatMap((target) =>
      ['setItem', 'getItem', 'removeItem'].map((method) => jest.spyOn(target, method)),
    );

    await runTap(SALE, { card });

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([['payment', expect.any(String)]]);
  });
});

it('does not ask for the PIN when the card has no keys', async () => {
  const { runTap } = await startTestEngine({ keyCount: 0 });

  expect((await runTap({ amountMinor: 15000 })).outcome.decline.reason).toBe('noKeys');
});

it('reports a terminal that requests an AAC', async () => {
  const { engine, sendCommands } = await startTestEngine();
  const context = buildContext({ card: MASTERCARD_CARD });
  const aacRequest = RECORDED_COMMANDS.mastercardEur.replace('80AE80', '80AE00');
  await sendCommands(PREAMBLES.mastercard, context);

  const { outcome } = await engine.processApdu(hexToBytes(aacRequest), context);

  expect(outcome.decline.reason).toBe('terminalDeclined');
});

it.each([
  ['needs authorization', { amountMinor: 1501 }, {}],
  ['is blocked', SALE, { blockReason: 'walletLocked' }],
  ['meets an offline-only terminal', { ...SALE, isOfflineOnly: true }, {}],
])('changes no key, counter or history entry for a tap that %s', async (_name, sale, context) => {
  const { engine, runTap } = await startTestEngine();
  const snapshot = engine.getSnapshot();

  await runTap(sale, context);

  expect(engine.getSnapshot()).toEqual(snapshot);
});

describe('with no token to offer', () => {
  it.each([
    ['noCard', null, null],
    ['noKeys', {}, VISA_CARD],
    ['walletLocked', { blockReason: 'walletLocked' }, VISA_CARD],
  ])('the tap ends at selection with reason %s', async (reason, context, card) => {
    const { runTap } = await loadTestEngine();

    const { terminal, outcome } = await runTap(SALE, context);

    expect(terminal.outcome).toBe('noCard');
    expect(outcome.decline).toEqual({ reason, payment: null, card });
  });

  it('a terminal that goes on to try its AIDs causes no further decline', async () => {
    const { engine } = await loadTestEngine();

    const result = await engine.processApdu(hexToBytes(RECORDED_COMMANDS.selectVisa), null);

    expect(result).toEqual({ response: hexToBytes('6A82'), outcome: null });
  });
});

describe('abroad', () => {
  it.each([
    { currency: 'EUR', countryCode: '528', isAbroad: false },
    { currency: 'EUR', countryCode: '276', isAbroad: true },
    { currency: 'CZK', countryCode: '528', isAbroad: true },
  ])('is $isAbroad for $currency in country $countryCode', async ({ isAbroad, ...sale }) => {
    const { runTap } = await startTestEngine();

    expect((await runTap({ ...SALE, ...sale })).outcome.entry.isAbroad).toBe(isAbroad);
  });

  it.each([
    ['unknownCurrency', { currency: 'THB' }],
    ['terminal', { countryCode: '276', verificationLimitMinor: 1199 }],
  ])('requests level app with reason %s for %j', async (reason, sale) => {
    const { runTap } = await startTestEngine();

    const { outcome } = await runTap({ ...SALE, ...sale }, UNLOCKED);

    expect(outcome.request).toMatchObject({ level: 'app', reason });
  });
});

describe('a refund', () => {
  it('requests an unlock on a locked phone, however small it is', async () => {
    const { runTap } = await startTestEngine();

    const { outcome } = await runTap({ ...REFUND, amountMinor: 1 });

    expect(outcome.request).toMatchObject({ level: 'unlock', reason: 'refund' });
  });

  it.each(['EUR', 'THB'])('of any amount in %s passes on an unlocked phone', async (currency) => {
    const { engine, runTap } = await startTestEngine();

    await runTap({ ...REFUND, currency }, UNLOCKED);

    expect(engine.getSnapshot().history).toMatchObject([{ ...REFUND, authLevel: 'unlock' }]);
  });

  it('requests level app in secure mode', async () => {
    const { runTap } = await startTestEngine();

    const { outcome } = await runTap(REFUND, { ...UNLOCKED, paymentMode: 'secure' });

    expect(outcome.request).toMatchObject({ level: 'app', reason: 'secureMode' });
  });
});
