import { DAY_MS, MINUTE_MS, START_TIME_MS } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';

const UNLOCKED = { isPhoneUnlocked: true };
const SECURE = { isPhoneUnlocked: true, paymentMode: 'secure' };
const MEDIUM_SALE = { amountMinor: 5000 };
const LARGE_SALE = { type: 'purchase', amountMinor: 15000, currency: 'EUR' };

async function startWithPreAuth(scope = null) {
  const testEngine = await startTestEngine();
  testEngine.engine.grantPreAuth(scope);
  return testEngine;
}

describe('a PIN or biometric check', () => {
  it.each([
    [5 * MINUTE_MS - 1, 'initiated'],
    [5 * MINUTE_MS, 'authRequested'],
  ])('followed by 50 EUR after %i ms gives %s', async (delayMs, expected) => {
    const { clock, engine, runTap } = await startTestEngine();
    await engine.recordAppAuth();

    clock.advanceTime(delayMs);

    expect((await runTap(MEDIUM_SALE, UNLOCKED)).outcome.kind).toBe(expected);
  });

  it("is not extended by setting the phone's date back", async () => {
    const { clock, engine, runTap } = await startTestEngine();
    await engine.recordAppAuth();
    clock.advanceTime(5 * MINUTE_MS);

    clock.setTimeMs(START_TIME_MS);

    expect((await runTap(MEDIUM_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('does not survive a restart', async () => {
    const { engine, restartEngine } = await startTestEngine();
    await engine.recordAppAuth();

    const { runTap } = await restartEngine();

    expect((await runTap(MEDIUM_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('grants no PreAuth', async () => {
    const { engine, runTap } = await startTestEngine();

    await engine.recordAppAuth();

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });
});

describe('a PreAuth', () => {
  it.each([
    [MINUTE_MS - 1, 'initiated'],
    [MINUTE_MS, 'authRequested'],
  ])('followed by 150 EUR after %i ms gives %s', async (delayMs, expected) => {
    const { clock, runTap } = await startWithPreAuth();

    clock.advanceTime(delayMs);

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe(expected);
  });

  it.each([
    [MINUTE_MS - 1, { scope: null, expiresAtElapsedMs: MINUTE_MS }],
    [MINUTE_MS, null],
  ])('is in the snapshot after %i ms as %j', async (delayMs, expected) => {
    const { clock, engine } = await startWithPreAuth();

    clock.advanceTime(delayMs);

    expect(engine.getSnapshot().preAuth).toEqual(expected);
  });

  it("is not extended by setting the phone's date back", async () => {
    const { clock, runTap } = await startWithPreAuth();
    clock.advanceTime(MINUTE_MS);

    clock.setTimeMs(START_TIME_MS - DAY_MS);

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('pays once', async () => {
    const { runTap } = await startWithPreAuth();

    await runTap(LARGE_SALE, UNLOCKED);

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('can be cancelled', async () => {
    const { engine, runTap } = await startWithPreAuth();

    engine.cancelPreAuth();

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('is void once a tap finds the phone locked', async () => {
    const { runTap } = await startWithPreAuth();

    await runTap(LARGE_SALE, { isPhoneUnlocked: false });

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('does not survive a restart', async () => {
    const { restartEngine } = await startWithPreAuth();

    const { runTap } = await restartEngine();

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('authRequested');
  });

  it('survives a tap whose storage write failed', async () => {
    const { runTap, storage } = await startWithPreAuth();
    storage.failNextWrite();

    await runTap(LARGE_SALE, UNLOCKED);

    expect((await runTap(LARGE_SALE, UNLOCKED)).outcome.kind).toBe('initiated');
  });
});

describe('a PreAuth for a tap of 150 EUR', () => {
  it.each([
    [LARGE_SALE, 'initiated'],
    [{ amountMinor: 14999 }, 'authRequested'],
    [{ amountMinor: 15001 }, 'authRequested'],
    [{ amountMinor: 15000, currency: 'GBP' }, 'authRequested'],
  ])('followed by %j gives %s', async (sale, expected) => {
    const { runTap } = await startWithPreAuth(LARGE_SALE);

    expect((await runTap(sale, UNLOCKED)).outcome.kind).toBe(expected);
  });

  it('ends with a payment of another amount', async () => {
    const { engine, runTap } = await startWithPreAuth(LARGE_SALE);

    await runTap({ amountMinor: 500 }, UNLOCKED);

    expect(engine.getSnapshot().preAuth).toBeNull();
  });

  it.each([
    ['refund', 'initiated'],
    ['purchase', 'authRequested'],
  ])('granted for a refund and followed by a %s gives %s', async (type, expected) => {
    const { runTap } = await startWithPreAuth({ ...LARGE_SALE, type: 'refund' });

    expect((await runTap({ ...LARGE_SALE, type }, SECURE)).outcome.kind).toBe(expected);
  });
});
