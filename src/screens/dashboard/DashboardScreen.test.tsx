import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import {
  pressButton,
  pullToRefresh,
  renderApp,
  renderEnrolledApp,
  runAndRender,
  setFontScale,
} from '../../../dev/fakes/renderApp';
import { startEnrolledWallet } from '../../../dev/fakes/testWallet';

jest.useFakeTimers();

async function renderAfterOfflinePayments(paymentCount) {
  const testWallet = await startEnrolledWallet();
  testWallet.phone.update({ isOnline: false, isAppOpen: false });
  for (let count = 0; count < paymentCount; count++) {
    await testWallet.tap({ amountMinor: 100 });
  }
  testWallet.phone.update({ isAppOpen: true });
  return renderApp(testWallet);
}

describe('the cards', () => {
  it('offers Add card in an empty wallet', async () => {
    await renderEnrolledApp({ cards: [] });

    expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add card' })).toBeOnTheScreen();
  });

  it('scrolls Add card with the content at 200% text', async () => {
    await renderEnrolledApp({ cards: [] });

    await runAndRender(() => setFontScale(2));

    const content = within(screen.UNSAFE_getByType(ScrollView));
    expect(content.getByRole('button', { name: 'Add card' })).toBeOnTheScreen();
  });

  it('labels each card with its network, last digits, kind and badge', async () => {
    await renderEnrolledApp({ cards: [VISA_CARD, MASTERCARD_CARD] });

    expect(screen.getByLabelText('Visa 4821, Personal debit, Default')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mastercard 7730, Business credit')).toBeOnTheScreen();
  });

  it('changes the page but not the paying card on a swipe', async () => {
    await renderEnrolledApp({ cards: [VISA_CARD, MASTERCARD_CARD] });

    fireEvent(screen.getByLabelText(/^Mastercard 7730/), 'pageChange', 1);

    expect(screen.getByLabelText('Card 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Visa 4821 · NFC is on')).toBeOnTheScreen();
  });
});

describe('the status row', () => {
  it('shows that the wallet is ready, and its payment mode', async () => {
    await renderEnrolledApp();

    expect(screen.getByText('Ready to pay')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Payment mode: Pay quickly' })).toBeOnTheScreen();
  });

  it('says that paying works offline', async () => {
    const app = await renderEnrolledApp();

    await app.updatePhone({ isOnline: false });

    expect(screen.getByText('You’re offline. You can still pay.')).toBeOnTheScreen();
  });

  it('opens the settings when NFC is off', async () => {
    const app = await renderEnrolledApp();
    await app.updatePhone({ isNfcOn: false });

    await pressButton('Open NFC settings');

    expect(app.phone.getState().openedSettingsPage).toBe('nfc');
  });

  it('says that the phone allows NFC only while unlocked', async () => {
    await renderEnrolledApp({ switches: { isSecureNfcOn: true } });

    expect(screen.getByText('Unlock to pay')).toBeOnTheScreen();
  });

  it.each([
    ['isDefaultWallet', 'Set as default wallet'],
    ['areNoticesAllowed', 'Turn on notifications'],
  ])('has a button that sets %s', async (switchName, label) => {
    const app = await renderEnrolledApp({ switches: { [switchName]: false } });

    await pressButton(label);

    expect(app.phone.getState()[switchName]).toBe(true);
    expect(screen.queryByText(label)).not.toBeOnTheScreen();
  });

  it.each([
    ['provisioning', 'Card is being added', 'Refresh card'],
    ['suspended', 'Card is suspended', 'View card'],
  ])('says that the card is %s and offers an action', async (status, title, action) => {
    const app = await renderEnrolledApp();
    app.server.state.walletCards[0].status = status;

    await pullToRefresh();

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  it.each([
    [7, '3 offline payments left'],
    [9, '1 offline payment left'],
    [10, 'Connect briefly to refresh this card'],
  ])('warns after %i offline payments', async (paymentCount, message) => {
    await renderAfterOfflinePayments(paymentCount);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says why Refresh card failed', async () => {
    await renderAfterOfflinePayments(10);

    await pressButton('Refresh card');

    expect(screen.getByRole('alert')).toHaveTextContent(/Connect to the internet and try again/);
  });

  it('does not report a missing default when the bank removes the next payment card', async () => {
    const app = await renderEnrolledApp({ cards: [VISA_CARD, MASTERCARD_CARD] });
    await pressButton(/^Mastercard 7730/);
    await pressButton('Use for next payment');

    app.server.state.walletCards.pop();
    await pullToRefresh();

    expect(screen.queryByText('No default card')).not.toBeOnTheScreen();
  });
});

describe('recent payments', () => {
  it.each([
    ['android', /^Turn the screen on/],
    ['ios', /^Press Pay/],
  ])('explains how to pay on %s before the first payment', async (os, instructions) => {
    await renderEnrolledApp({ os });

    expect(screen.getByText(instructions)).toBeOnTheScreen();
  });

  it('lists three payments at most', async () => {
    await renderAfterOfflinePayments(4);

    expect(screen.getAllByRole('button', { name: /€1\.00/ })).toHaveLength(3);
  });

  it('links to History', async () => {
    await renderAfterOfflinePayments(1);

    await pressButton('See all');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });
});
