import { DAY_MS, MINUTE_MS, START_TIME_MS, VISA_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';

const SALE = { amountMinor: 100, merchantName: 'ACME' };

function buildResult(overrides = {}) {
  const result = { merchantName: 'ACME Peanuts', status: 'approved', declineReason: null };
  return { walletCardId: VISA_CARD.id, atc: 1, ...result, ...overrides };
}

async function startWithPayment() {
  const testEngine = await startTestEngine();
  await testEngine.runTap(SALE);
  return testEngine;
}

const listAtcs = (engine) => engine.getSnapshot().history.map((entry) => entry.atc);
const getNewestEntry = (engine) => engine.getSnapshot().history[0];

it('stores a released cryptogram as an initiated payment', async () => {
  const { restartEngine } = await startWithPayment();

  const { engine } = await restartEngine();

  expect(getNewestEntry(engine)).toEqual({
    id: 'visa:1',
    card: VISA_CARD,
    atc: 1,
    timeMs: START_TIME_MS,
    authLevel: 'screen',
    status: 'initiated',
    declineReason: null,
    type: 'purchase',
    amountMinor: 100,
    currency: 'EUR',
    merchantName: 'ACME',
    isAbroad: false,
  });
});

it("keeps the order of the taps when the phone's date is set back", async () => {
  const { clock, engine, runTap } = await startWithPayment();
  clock.setTimeMs(START_TIME_MS - DAY_MS);

  await runTap(SALE);

  expect(listAtcs(engine)).toEqual([2, 1]);
});

describe('pruning', () => {
  it('keeps the newest 20 entries', async () => {
    const { engine, runTap } = await startTestEngine({ keyCount: 21 });

    for (let tapCount = 0; tapCount < 21; tapCount++) {
      await runTap(SALE);
    }

    expect(listAtcs(engine)).toEqual(Array.from({ length: 20 }, (_, index) => 21 - index));
  });

  it.each([
    [30 * DAY_MS, [1]],
    [30 * DAY_MS + 1, []],
  ])('after %i ms leaves %j', async (ageMs, expected) => {
    const { clock, engine } = await startWithPayment();

    clock.advanceTime(ageMs);

    expect(listAtcs(engine)).toEqual(expected);
  });

  it('deletes an old entry from storage at the next sync', async () => {
    const { clock, engine, storage } = await startWithPayment();
    clock.advanceTime(31 * DAY_MS);

    await engine.applyBankResults([]);

    expect(storage.items.get('payment')).not.toContain('ACME');
  });
});

describe("the bank's result", () => {
  it.each([
    { status: 'approved', declineReason: null },
    { status: 'declined', declineReason: 'insufficient_funds' },
    { status: 'reversed', declineReason: null },
  ])('sets status $status and the merchant on the same entry', async (result) => {
    const { engine } = await startWithPayment();

    await engine.applyBankResults([buildResult(result)]);

    expect(engine.getSnapshot().history).toMatchObject([
      { id: 'visa:1', merchantName: 'ACME Peanuts', ...result },
    ]);
  });

  it.each([{ atc: 2 }, { walletCardId: 'other' }])('is ignored for %j', async (overrides) => {
    const { engine } = await startWithPayment();

    await engine.applyBankResults([buildResult(overrides)]);

    expect(engine.getSnapshot().history).toMatchObject([{ status: 'initiated' }]);
  });

  it('is reported as a change only once', async () => {
    const { engine } = await startWithPayment();

    const firstChanges = await engine.applyBankResults([buildResult()]);
    const secondChanges = await engine.applyBankResults([buildResult()]);

    expect([firstChanges, secondChanges]).toMatchObject([[{ status: 'approved' }], []]);
  });

  it('is not written again when nothing changes', async () => {
    const { engine, restartEngine, storage } = await startWithPayment();
    await engine.applyBankResults([buildResult()]);
    const restarted = await restartEngine();
    const setItem = jest.spyOn(storage, 'setItem');

    await restarted.engine.applyBankResults([buildResult()]);

    expect(setItem).not.toHaveBeenCalled();
  });

  it.each([
    ['omits it', []],
    ['lists it as initiated', [buildResult({ status: 'initiated' })]],
  ])('stands when a later sync %s', async (_description, results) => {
    const { clock, engine } = await startWithPayment();
    await engine.applyBankResults([buildResult()]);
    clock.advanceTime(DAY_MS);

    await engine.applyBankResults(results);

    expect(getNewestEntry(engine).status).toBe('approved');
  });

  it.each([
    ['ACME\nApproved', 'ACME Approved'],
    [' ', 'ACME'],
  ])('with merchant name %j shows %j', async (merchantName, expected) => {
    const { engine } = await startWithPayment();

    await engine.applyBankResults([buildResult({ merchantName })]);

    expect(getNewestEntry(engine).merchantName).toBe(expected);
  });
});

describe('a payment with no result', () => {
  it.each([
    [10 * MINUTE_MS - 1, 'initiated'],
    [10 * MINUTE_MS, 'unconfirmed'],
    [-DAY_MS, 'unconfirmed'],
  ])("at a sync %i ms later by the phone's date is %s", async (offsetMs, expected) => {
    const { clock, engine } = await startWithPayment();
    clock.setTimeMs(START_TIME_MS + offsetMs);

    await engine.applyBankResults([]);

    expect(getNewestEntry(engine).status).toBe(expected);
  });

  it('stays initiated while the phone does not sync', async () => {
    const { clock, engine } = await startWithPayment();

    clock.advanceTime(DAY_MS);

    expect(getNewestEntry(engine).status).toBe('initiated');
  });

  it('still receives a result after it became unconfirmed', async () => {
    const { clock, engine } = await startWithPayment();
    clock.advanceTime(10 * MINUTE_MS);
    await engine.applyBankResults([]);

    await engine.applyBankResults([buildResult()]);

    expect(getNewestEntry(engine).status).toBe('approved');
  });
});
