import { screen } from '@testing-library/react-native';

import { MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import { createFaultyStorage } from '../../../dev/fakes/faultyStorage';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  renderEnrolledApp,
} from '../../../dev/fakes/renderApp';
import { startEnrolledWallet } from '../../../dev/fakes/testWallet';

const SALE = { amountMinor: 420, merchantName: 'Corner Bakery' };

jest.useFakeTimers();

async function renderAfterTap(options = {}) {
  const app = await renderEnrolledApp(options);
  await app.tap(SALE);
  return app;
}

describe('a payment', () => {
  it('waits for the bank without a success haptic', async () => {
    const app = await renderAfterTap();

    expect(screen.getByRole('heading', { name: 'Waiting for bank' })).toBeOnTheScreen();
    expect(app.hapticEffects).not.toContain('success');
  });

  it('refers to the terminal when offline', async () => {
    const app = await renderEnrolledApp();
    await app.updatePhone({ isOnline: false });

    await app.tap(SALE);

    expect(screen.getByText(/check the terminal for the result/)).toBeOnTheScreen();
  });

  it('shows the approval with the amount and the merchant', async () => {
    const app = await renderAfterTap();

    await app.sendBankResult();

    expect(screen.getByRole('heading', { name: 'Payment approved' })).toBeOnTheScreen();
    expect(screen.getByText('€4.20')).toBeOnTheScreen();
    expect(screen.getByText('Corner Bakery')).toBeOnTheScreen();
  });

  it("shows the bank's decline reason", async () => {
    const app = await renderAfterTap();

    await app.sendBankResult({ status: 'declined', declineReason: 'insufficient_funds' });

    expect(screen.getByText(/isn’t enough money/)).toBeOnTheScreen();
  });

  it.each([
    ['approved', 'success'],
    ['declined', 'error'],
  ])('reports status %s by announcement and haptic', async (status, effect) => {
    const app = await renderAfterTap();

    await app.sendBankResult({ status });

    expect(app.announcements).toContainEqual(expect.stringContaining(`Payment ${status}`));
    expect(app.hapticEffects).toEqual([effect]);
  });

  it('that the bank declines can be repeated with another card', async () => {
    const app = await renderAfterTap({ cards: [VISA_CARD, MASTERCARD_CARD] });
    await app.sendBankResult({ status: 'declined', declineReason: 'insufficient_funds' });

    await pressButton('Use another card');
    await pressControl('radio', /Mastercard 7730/);
    await app.tap(SALE);

    expect(screen.getByText('Mastercard •••• 7730')).toBeOnTheScreen();
  });

  it.each([
    ['suspected_fraud', 1],
    ['insufficient_funds', 0],
  ])('declined for %s shows %i support button', async (declineReason, expectedCount) => {
    const app = await renderAfterTap();

    await app.sendBankResult({ status: 'declined', declineReason });

    expect(screen.queryAllByRole('button', { name: 'Call support' })).toHaveLength(expectedCount);
  });

  it('announces a decline before its reason', async () => {
    const app = await renderAfterTap();

    await app.sendBankResult({ status: 'declined', declineReason: 'insufficient_funds' });

    expect(app.announcements.join(' ')).toMatch(/Payment declined.*isn’t enough money/);
  });

  it('returns to the Dashboard with Done', async () => {
    await renderAfterTap();

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });
});

describe('a declined tap', () => {
  async function renderSuspendedCardDecline() {
    const app = await renderEnrolledApp({ cards: [VISA_CARD, MASTERCARD_CARD] });
    app.server.state.walletCards[0].status = 'suspended';
    await pullToRefresh();
    await app.tap(SALE);
    return app;
  }

  it('says that the wallet has no card', async () => {
    await renderAfterTap({ cards: [] });

    expect(screen.getByText(/Add a card to pay with this phone/)).toBeOnTheScreen();
  });

  it('says that the card has no offline payments left', async () => {
    const testWallet = await startEnrolledWallet();
    testWallet.phone.update({ isOnline: false });
    for (let count = 0; count < 10; count++) {
      await testWallet.tap(SALE);
    }
    const app = await renderApp(testWallet);

    await app.tap(SALE);

    expect(screen.getByText('Connect briefly to refresh this card')).toBeOnTheScreen();
  });

  it('says that the terminal is offline', async () => {
    const app = await renderEnrolledApp();

    await app.tap({ ...SALE, isOfflineOnly: true });

    expect(screen.getByText(/This terminal can’t reach your bank/)).toBeOnTheScreen();
  });

  it('says that the payment was not saved', async () => {
    const storage = createFaultyStorage();
    const crashReporter = { setDeviceId: jest.fn(), reportError: jest.fn() };
    const app = await renderEnrolledApp({ storage, crashReporter });
    storage.failNextWrite();

    await app.tap(SALE);

    expect(screen.getByText(/couldn’t save the payment/)).toBeOnTheScreen();
  });

  it('says that the card is suspended', async () => {
    await renderSuspendedCardDecline();

    expect(screen.getByText(/This card is suspended/)).toBeOnTheScreen();
  });

  it('says to tap again after the user chooses another card', async () => {
    await renderSuspendedCardDecline();

    await pressButton('Use another card');
    await pressControl('radio', /^Mastercard 7730/);

    expect(screen.getByText('Tap again to pay with Mastercard 7730')).toBeOnTheScreen();
  });

  it('plays the error haptic', async () => {
    const app = await renderSuspendedCardDecline();

    expect(app.hapticEffects).toEqual(['error']);
  });

  it('plays the error haptic again for a second declined tap', async () => {
    const app = await renderSuspendedCardDecline();
    await app.advanceTime(1000);

    await app.tap(SALE);

    expect(app.hapticEffects).toEqual(['error', 'error']);
  });
});
