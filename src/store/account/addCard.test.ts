import { TERMS, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import { flushPendingWork, startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { selectTapReadiness } from '../payment/selectors';
import { syncWallet } from '../sync/thunks';
import { addCard } from './cardThunks';
import { selectWalletCards } from './selectors';

const addVisaCard = (app) => app.dispatch(addCard(VISA_CARD.id, TERMS.version));

async function startProvisioning() {
  const app = await startEnrolledWallet({ cards: [] });
  app.server.state.newCardStatus = 'provisioning';
  const onResult = jest.fn();
  addVisaCard(app).then(onResult);
  await flushPendingWork();
  return { app, onResult };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('succeeds on the live update, without a timer', async () => {
  const { app, onResult } = await startProvisioning();

  app.server.state.walletCards[0].status = 'active';
  app.server.publishChange();
  await flushPendingWork();

  expect(onResult).toHaveBeenCalledWith('added');
});

it.each([
  [29_999, []],
  [30_000, ['timeout']],
])('after %i ms of provisioning has ended with %j', async (elapsedMs, expectedResults) => {
  const { onResult } = await startProvisioning();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResult.mock.calls.flat()).toEqual(expectedResults);
});

it.each([
  [29_999, []],
  [30_000, ['timeout']],
])('after %i ms without a response has ended with %j', async (elapsedMs, expectedResults) => {
  const app = await startEnrolledWallet({ cards: [] });
  app.server.setFault('POST /wallet-cards', 'noResponse');
  const onResult = jest.fn();
  addVisaCard(app).then(onResult);
  await flushPendingWork();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResult.mock.calls.flat()).toEqual(expectedResults);
});

it('shows a card that is provisioned after the timeout at the next sync', async () => {
  const { app } = await startProvisioning();
  await jest.advanceTimersByTimeAsync(30_000);
  app.server.state.walletCards[0].status = 'active';

  await app.dispatch(syncWallet());

  expect(app.select(selectTapReadiness)).toBe('ready');
});

it('reports a refusal when the server drops the card', async () => {
  const { app, onResult } = await startProvisioning();

  app.server.state.walletCards = [];
  app.server.publishChange();
  await flushPendingWork();

  expect(onResult).toHaveBeenCalledWith('provisioning_refused');
});

it.each(['card_not_eligible', 'card_already_in_wallet', 'provisioning_refused'])(
  'reports %s',
  async (code) => {
    const app = await startEnrolledWallet({ cards: [] });
    app.server.setFault('POST /wallet-cards', { status: 409, code });

    expect(await addVisaCard(app)).toBe(code);
  },
);

it('does not queue a card that is added offline', async () => {
  const app = await startEnrolledWallet({ cards: [] });
  app.phone.update({ isOnline: false });
  expect(await addVisaCard(app)).toBe('offline');

  app.phone.update({ isOnline: true });
  await flushPendingWork();

  expect(app.select(selectWalletCards)).toEqual([]);
});
