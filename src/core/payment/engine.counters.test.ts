import { MASTERCARD_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';

const UNLOCKED = { isPhoneUnlocked: true };

/** Leaves `unlockedTotalCents` at 2000 and `screenOnTotalCents` at 1000. */
async function startWithBothTotals() {
  const testEngine = await startTestEngine();
  await testEngine.runTap({ amountMinor: 2000 }, UNLOCKED);
  await testEngine.runTap({ amountMinor: 1000 });
  return testEngine;
}

function buildCounters(screenOnTotalCents, unlockedTotalCents) {
  return { screenOnTotalCents, unlockedTotalCents };
}

it('adds a screen-on payment to the screen-on total', async () => {
  const { engine, runTap } = await startWithBothTotals();

  await runTap({ amountMinor: 1200 });

  expect(engine.getSnapshot().counters).toEqual(buildCounters(2200, 2000));
});

it('adds an unlocked payment to the unlocked total and resets the screen-on total', async () => {
  const { engine, runTap } = await startWithBothTotals();

  await runTap({ amountMinor: 1200 }, UNLOCKED);

  expect(engine.getSnapshot().counters).toEqual(buildCounters(0, 3200));
});

it('adds a payment at level app to no total', async () => {
  const { engine, runTap } = await startTestEngine();
  await engine.recordAppAuth();

  await runTap({ amountMinor: 5000 }, UNLOCKED);

  expect(engine.getSnapshot()).toMatchObject({
    history: [{ authLevel: 'app' }],
    counters: buildCounters(0, 0),
  });
});

it('resets both totals at a PIN or biometric check', async () => {
  const { engine } = await startWithBothTotals();

  await engine.recordAppAuth();

  expect(engine.getSnapshot().counters).toEqual(buildCounters(0, 0));
});

it('counts a foreign payment in EUR, rounded up', async () => {
  const { engine, runTap } = await startTestEngine();

  await runTap({ amountMinor: 10000, currency: 'CZK', countryCode: '203' });

  expect(engine.getSnapshot().counters.screenOnTotalCents).toBe(412);
});

it('shares the totals among the cards', async () => {
  const { runTap } = await startTestEngine();
  await runTap({ amountMinor: 6500, countryCode: '276', verificationLimitMinor: 10000 });

  const { outcome } = await runTap({ amountMinor: 1 }, { card: MASTERCARD_CARD });

  expect(outcome.request).toMatchObject({ level: 'unlock', reason: 'total' });
});

it('keeps a payment in the total when the bank declines it', async () => {
  const { engine, runTap } = await startTestEngine();
  await runTap({ amountMinor: 1200 });

  await engine.applyBankResults([
    { walletCardId: 'visa', atc: 1, merchantName: 'ACME', status: 'declined', declineReason: null },
  ]);

  expect(engine.getSnapshot().counters.screenOnTotalCents).toBe(1200);
});

it('keeps the totals across a restart', async () => {
  const { restartEngine } = await startWithBothTotals();

  const { engine } = await restartEngine();

  expect(engine.getSnapshot().counters).toEqual(buildCounters(1000, 2000));
});

it('keeps the totals across a key wipe', async () => {
  const { engine } = await startWithBothTotals();

  await engine.wipeKeys();

  expect(engine.getSnapshot().counters).toEqual(buildCounters(1000, 2000));
});

it('changes no total for a refund', async () => {
  const { engine, runTap } = await startWithBothTotals();

  await runTap({ amountMinor: 500, type: 'refund' }, UNLOCKED);

  expect(engine.getSnapshot().counters).toEqual(buildCounters(1000, 2000));
});
