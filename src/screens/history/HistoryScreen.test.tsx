import { screen } from '@testing-library/react-native';

import { pressButton, pullToRefresh, renderApp } from '../../../dev/fakes/renderApp';
import { MINUTE_MS } from '../../../dev/fakes/testCards';
import { startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { dismissTapFlow } from '../../store/payment/thunks';

const SALE = { amountMinor: 420, merchantName: 'Corner Bakery' };

jest.useFakeTimers();

async function startWithPayment(sale = SALE) {
  const testWallet = await startEnrolledWallet();
  await testWallet.tap(sale);
  return testWallet;
}

async function renderHistory(testWallet) {
  testWallet.dispatch(dismissTapFlow());
  const app = await renderApp(testWallet);
  await pressButton('History');
  return app;
}

describe('History', () => {
  it('says that there are no payments', async () => {
    await renderHistory(await startEnrolledWallet());

    expect(screen.getByText('No wallet payments in the last 30 days')).toBeOnTheScreen();
  });

  it('labels a payment with its merchant, amount, status, time and card', async () => {
    const testWallet = await startWithPayment();
    await testWallet.sendBankResult();

    await renderHistory(testWallet);

    const name = /^Corner Bakery, €4\.20, Approved, \d+:\d\d.*, Visa 4821$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('groups payments by day, newest first', async () => {
    const testWallet = await startWithPayment();
    testWallet.clock.setTimeMs(new Date().setHours(36));
    await testWallet.tap(SALE);

    await renderHistory(testWallet);

    const [firstDay, secondDay] = screen.getAllByRole('heading', { name: /day$/ });
    expect(firstDay).toHaveTextContent('Today');
    expect(secondDay).toHaveTextContent('Yesterday');
  });

  it('shows a payment abroad in its own currency', async () => {
    const sale = { amountMinor: 800, currency: 'JPY', countryCode: '392' };

    await renderHistory(await startWithPayment(sale));

    expect(screen.getByRole('button', { name: /¥800,.*Abroad/ })).toBeOnTheScreen();
  });

  it('marks a refund', async () => {
    await renderHistory(await startWithPayment({ ...SALE, type: 'refund' }));

    expect(screen.getByRole('button', { name: /\+€4\.20,.*Refund/ })).toBeOnTheScreen();
  });

  it('shows the saved payments when offline', async () => {
    const app = await renderHistory(await startWithPayment());

    await app.updatePhone({ isOnline: false });

    expect(screen.getByText('You’re offline. Showing saved payments.')).toBeOnTheScreen();
    expect(screen.getByText('€4.20')).toBeOnTheScreen();
  });

  it('does not announce the banner of the hidden Dashboard', async () => {
    const app = await renderHistory(await startWithPayment());

    await app.updatePhone({ isOnline: false });

    expect(app.announcements).not.toContain('You’re offline. You can still pay.');
  });

  it('shows Not confirmed when a refresh ten minutes later has no result', async () => {
    const testWallet = await startWithPayment();
    await renderHistory(testWallet);
    testWallet.clock.advanceTime(10 * MINUTE_MS);

    await pullToRefresh();

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });

  it('says why a refresh failed', async () => {
    const app = await renderHistory(await startEnrolledWallet());
    app.server.setFault('GET /sync', { status: 503 });

    await pullToRefresh();

    expect(screen.getByRole('alert')).toHaveTextContent(/We can’t reach your bank/);
  });
});

describe('Payment details', () => {
  it('shows how the payment was confirmed', async () => {
    await renderHistory(await startWithPayment());

    await pressButton(/€4\.20/);

    expect(screen.getByText('Phone unlocked')).toBeOnTheScreen();
  });

  it('shows a decline reason that arrives while it is open', async () => {
    const app = await renderHistory(await startWithPayment());
    await pressButton(/€4\.20/);

    await app.sendBankResult({ status: 'declined', declineReason: 'limit_exceeded' });

    expect(screen.getByText('This is over your card’s spending limit.')).toBeOnTheScreen();
  });
});
