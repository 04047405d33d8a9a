import { MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import { flushPendingWork, startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { selectHistory, selectPayingCard, selectTapFlow } from '../payment/selectors';
import { chooseNextPaymentCard } from '../payment/thunks';
import { syncWallet } from '../sync/thunks';
import { removeCard, resumeCard, setDefaultCard, suspendCard } from './cardThunks';
import { selectWalletCards } from './selectors';

const VISA_ID = 'wallet-card-1';
const MASTERCARD_ID = 'wallet-card-2';
const REMOVAL = 'DELETE /wallet-cards/{wallet_card_id}';

const listCardIds = (app) => app.select(selectWalletCards).map((card) => card.id);

async function startWithTwoCards({ isOnline }) {
  const app = await startEnrolledWallet({ cards: [VISA_CARD, MASTERCARD_CARD] });
  app.phone.update({ isOnline });
  return app;
}

describe('a removal', () => {
  it('hides the card at once while offline', async () => {
    const app = await startWithTwoCards({ isOnline: false });

    await app.dispatch(removeCard(MASTERCARD_ID));

    expect(listCardIds(app)).toEqual([VISA_ID]);
  });

  it('of the default card makes the oldest remaining card the default', async () => {
    const app = await startEnrolledWallet({ cards: [VISA_CARD, MASTERCARD_CARD, VISA_CARD] });
    app.phone.update({ isOnline: false });
    await app.dispatch(setDefaultCard(MASTERCARD_ID));

    await app.dispatch(removeCard(MASTERCARD_ID));

    expect(app.select(selectPayingCard).id).toBe(VISA_ID);
  });

  it('survives a restart and reaches the server once', async () => {
    const app = await startWithTwoCards({ isOnline: false });
    await app.dispatch(removeCard(MASTERCARD_ID));
    await app.restart();

    app.phone.update({ isOnline: true });
    await flushPendingWork();
    await app.dispatch(syncWallet());

    expect(app.server.getRequests(REMOVAL)).toMatchObject([{ id: MASTERCARD_ID }]);
  });

  it('keeps the card hidden when the sync after it fails', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    app.server.setFault('GET /sync', { status: 503 });

    await app.dispatch(removeCard(MASTERCARD_ID));
    await flushPendingWork();

    expect(listCardIds(app)).toEqual([VISA_ID]);
  });

  it.each([{ status: 503 }, { status: 429, code: 'rate_limited' }])(
    'is sent again after %j',
    async (fault) => {
      const app = await startWithTwoCards({ isOnline: true });
      app.server.setFault(REMOVAL, fault);
      await app.dispatch(removeCard(MASTERCARD_ID));
      await flushPendingWork();
      app.server.setFault(REMOVAL, null);

      await app.dispatch(syncWallet());

      expect(app.server.state.walletCards).toMatchObject([{ id: VISA_ID }]);
    },
  );

  it('that the server refuses does not block the sync', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    app.server.setFault(REMOVAL, { status: 404, code: 'not_found' });
    await app.dispatch(removeCard(MASTERCARD_ID));

    expect(await app.dispatch(syncWallet())).toBe('synced');
  });

  it("deletes the card's keys from the keychain", async () => {
    const app = await startWithTwoCards({ isOnline: true });

    await app.dispatch(removeCard(MASTERCARD_ID));
    await flushPendingWork();

    expect([...app.phone.platform.keychain.items.values()].join()).not.toContain(MASTERCARD_ID);
  });
});

it('does not repeat acknowledged changes after a failed sync and a restart', async () => {
  const app = await startWithTwoCards({ isOnline: false });
  await app.dispatch(suspendCard(VISA_ID));
  await app.dispatch(removeCard(MASTERCARD_ID));
  app.server.setFault('GET /sync', { status: 503 });
  app.phone.update({ isOnline: true });
  await flushPendingWork();

  await app.restart();

  expect(app.server.getRequests('PATCH /wallet-cards/{wallet_card_id}')).toHaveLength(1);
});

describe('a suspension', () => {
  it('declines a tap while offline, although another card could pay', async () => {
    const app = await startWithTwoCards({ isOnline: false });
    await app.dispatch(suspendCard(VISA_ID));

    await app.tap({ amountMinor: 500 });

    expect(app.select(selectTapFlow).decline.reason).toBe('cardSuspended');
  });

  it('cannot be lifted offline', async () => {
    const app = await startWithTwoCards({ isOnline: false });
    await app.dispatch(suspendCard(VISA_ID));

    expect(await app.dispatch(resumeCard(VISA_ID))).toBe('offline');
  });

  it('that is still queued does not undo a later resumption', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    app.server.setFault('PATCH /wallet-cards/{wallet_card_id}', 'lostResponse');
    await app.dispatch(suspendCard(VISA_ID));
    await flushPendingWork();
    app.server.setFault('PATCH /wallet-cards/{wallet_card_id}', null);

    await app.dispatch(resumeCard(VISA_ID));

    expect(app.select(selectPayingCard).status).toBe('active');
  });

  it('by the bank arrives with a live update', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    Object.assign(app.server.state.walletCards[0], {
      status: 'suspended',
      issuerStatus: 'expired',
    });

    app.server.publishChange();
    await flushPendingWork();

    expect(await app.tap({ amountMinor: 500 })).toEqual({ outcome: 'declined' });
  });
});

describe('the card chosen for the next payment', () => {
  it('pays once, while offline', async () => {
    const app = await startWithTwoCards({ isOnline: false });
    app.dispatch(chooseNextPaymentCard(MASTERCARD_ID));

    await app.tap({ amountMinor: 100 });
    await app.tap({ amountMinor: 200 });

    expect(app.select(selectHistory)).toMatchObject([
      { amountMinor: 200, card: { id: VISA_ID } },
      { amountMinor: 100, card: { id: MASTERCARD_ID } },
    ]);
  });

  it('stays chosen after a tap that requests the PIN', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    app.dispatch(chooseNextPaymentCard(MASTERCARD_ID));

    await app.tap({ amountMinor: 15000 });

    expect(app.select(selectPayingCard).id).toBe(MASTERCARD_ID);
  });

  it('ends when the screen locks', async () => {
    const app = await startWithTwoCards({ isOnline: true });
    app.dispatch(chooseNextPaymentCard(MASTERCARD_ID));

    app.phone.update({ isLocked: true });

    expect(app.select(selectPayingCard).id).toBe(VISA_ID);
  });
});

describe('a chosen card that the bank has closed', () => {
  async function startWithClosedCard() {
    const app = await startWithTwoCards({ isOnline: true });
    app.dispatch(chooseNextPaymentCard(MASTERCARD_ID));
    app.server.state.walletCards.pop();
    await app.dispatch(syncWallet());
    return app;
  }

  it('declines a tap with reason cardRemoved', async () => {
    const app = await startWithClosedCard();

    await app.tap({ amountMinor: 100 });

    expect(app.select(selectTapFlow).decline.reason).toBe('cardRemoved');
  });

  it('is not replaced by the default when the terminal polls again', async () => {
    const app = await startWithClosedCard();
    await app.tap({ amountMinor: 100 });

    expect((await app.tap({ amountMinor: 100 })).outcome).toBe('noCard');
  });
});
