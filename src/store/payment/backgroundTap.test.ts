import { flushPendingWork, startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { syncWallet } from '../sync/thunks';
import { selectHistory, selectKeyCount } from './selectors';

const SALE = { amountMinor: 1200 };

const getNoticeTexts = (app) =>
  app.phone.getState().notices.map(({ title, body }) => `${title} ${body}`);

/** No test in this file mounts a component. */
async function startWithoutActivity() {
  const app = await startEnrolledWallet();
  app.phone.update({ isAppOpen: false, isLocked: true });
  await app.restart();
  return app;
}

async function payRepeatedly(app, paymentCount, amountMinor) {
  for (let index = 0; index < paymentCount; index += 1) {
    await app.tap({ amountMinor });
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('pays with timers frozen and a network request pending', async () => {
  const app = await startWithoutActivity();
  app.server.setFault('GET /sync', 'noResponse');
  app.dispatch(syncWallet());
  await flushPendingWork();

  expect((await app.tap(SALE)).outcome).toBe('online');
});

describe('the notice', () => {
  it('waits for the bank', async () => {
    const app = await startWithoutActivity();

    await app.tap(SALE);

    expect(getNoticeTexts(app)).toEqual([expect.stringContaining('Waiting for bank')]);
  });

  it('is updated by a result that comes 5 s after the tap', async () => {
    const app = await startWithoutActivity();
    await app.tap(SALE);
    await jest.advanceTimersByTimeAsync(5000);

    await app.sendBankResult({ merchantName: 'Station Kiosk' });

    expect(getNoticeTexts(app)).toEqual([expect.stringMatching(/Approved.*Station Kiosk/)]);
  });

  it('says to check the terminal while offline', async () => {
    const app = await startWithoutActivity();
    app.phone.update({ isOnline: false });

    await app.tap(SALE);

    expect(getNoticeTexts(app)).toEqual([expect.stringMatching(/check the terminal/i)]);
  });

  it.each([
    [1000, false],
    [1001, true],
  ])('after five payments of %i cents mentions an unlock: %s', async (amountMinor, isExpected) => {
    const app = await startWithoutActivity();
    await payRepeatedly(app, 5, amountMinor);

    await app.sendBankResult();

    expect(getNoticeTexts(app)[0].includes('unlock')).toBe(isExpected);
  });
});

describe('the wait for the result', () => {
  it('disconnects when the result arrives', async () => {
    const app = await startWithoutActivity();
    await app.tap(SALE);

    await app.sendBankResult();

    expect(app.server.getSocketCount()).toBe(0);
  });

  it.each([
    [29_999, 1],
    [30_000, 0],
  ])('after %i ms has %i open sockets', async (elapsedMs, expectedCount) => {
    const app = await startWithoutActivity();
    await app.tap(SALE);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(app.server.getSocketCount()).toBe(expectedCount);
  });

  it('receives a result that came while the socket was closed', async () => {
    const app = await startWithoutActivity();
    await app.tap(SALE);
    app.server.closeSockets();
    await app.sendBankResult();

    await jest.advanceTimersByTimeAsync(2000);
    await flushPendingWork();

    expect(app.select(selectHistory)[0].status).toBe('approved');
  });

  it('ends as not confirmed at a sync ten minutes later', async () => {
    const app = await startWithoutActivity();
    await app.tap(SALE);
    app.clock.advanceTime(10 * 60_000);

    await app.dispatch(syncWallet());
    await flushPendingWork();

    expect(getNoticeTexts(app)).toEqual([expect.stringContaining('Not confirmed')]);
  });
});

describe('the keys', () => {
  it.each([
    [6, 4],
    [7, 10],
  ])('after %i payments number %i', async (paymentCount, expectedKeyCount) => {
    const app = await startWithoutActivity();

    await payRepeatedly(app, paymentCount, 100);

    expect(app.select((state) => selectKeyCount(state, 'wallet-card-1'))).toBe(expectedKeyCount);
  });

  it('run out after ten offline payments', async () => {
    const app = await startWithoutActivity();
    app.phone.update({ isOnline: false });

    await payRepeatedly(app, 11, 100);

    expect(app.select(selectHistory)).toHaveLength(10);
    expect(getNoticeTexts(app)[0]).toContain('Connect briefly to refresh this card');
  });

  it('are refilled when the phone is online again', async () => {
    const app = await startWithoutActivity();
    app.phone.update({ isOnline: false });
    await payRepeatedly(app, 10, 100);

    app.phone.update({ isOnline: true });
    await flushPendingWork();

    expect(app.server.state.issuedKeyCounts).toEqual({ 'wallet-card-1': 20 });
  });
});
