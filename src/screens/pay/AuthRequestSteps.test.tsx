import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import { createFaultyStorage } from '../../../dev/fakes/faultyStorage';
import {
  enterPin,
  pressButton,
  pressControl,
  renderEnrolledApp,
  runAndRender,
} from '../../../dev/fakes/renderApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/fakes/testWallet';

const LARGE_SALE = { amountMinor: 15000, merchantName: 'Bike Store' };

jest.useFakeTimers();

async function renderUnlockRequest() {
  const app = await renderEnrolledApp();
  await app.updatePhone({ isLocked: true });
  await app.tap({ amountMinor: 2000 });
  return app;
}

async function renderPinRequest(options = {}) {
  const app = await renderEnrolledApp(options);
  await app.tap(LARGE_SALE);
  return app;
}

function renderTapAgain(options = {}) {
  return renderPinRequest({ useBiometrics: true, ...options });
}

describe('an unlock request', () => {
  it('shows the amount and the reason', async () => {
    await renderUnlockRequest();

    expect(screen.getByText('€20.00')).toBeOnTheScreen();
    expect(screen.getByText('Payments over €15 need an unlocked phone.')).toBeOnTheScreen();
  });

  it('continues to Tap again without the app PIN', async () => {
    const app = await renderUnlockRequest();

    await app.updatePhone({ isLocked: false });

    expect(screen.getByRole('heading', { name: 'Tap again to pay' })).toBeOnTheScreen();
  });

  it('leaves the app locked after the payment', async () => {
    const app = await renderUnlockRequest();
    await app.updatePhone({ isLocked: false });
    await app.tap({ amountMinor: 2000 });

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Enter your app PIN' })).toBeOnTheScreen();
  });
});

describe('a PIN request', () => {
  it('shows the amount, the merchant, the card and the reason', async () => {
    await renderPinRequest();

    expect(screen.getByText('€150.00')).toBeOnTheScreen();
    expect(screen.getByText(/Bike Store/)).toBeOnTheScreen();
    expect(screen.getByText(/Visa 4821/)).toBeOnTheScreen();
    expect(screen.getByText('Payments over €105 always need confirming.')).toBeOnTheScreen();
  });

  it('names the payment in the biometric prompt', async () => {
    const switches = { biometricResponse: 'prompt' };

    const app = await renderPinRequest({ useBiometrics: true, switches });

    expect(app.phone.getState().biometricPrompt.title).toBe('Confirm €150.00 at Bike Store');
  });

  it('lets the second tap pay after the PIN', async () => {
    const app = await renderPinRequest();

    await enterPin(TEST_PIN);
    await app.tap(LARGE_SALE);

    expect(screen.getByRole('heading', { name: 'Waiting for bank' })).toBeOnTheScreen();
  });

  it('shows the attempts left after a wrong PIN', async () => {
    await renderPinRequest();

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 attempts left');
  });

  it('discards the typed digits when another amount is tapped', async () => {
    const app = await renderPinRequest();
    await enterPin('493');

    await app.tap({ amountMinor: 90000 });

    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  it('does not authorize another amount that is tapped during the PIN check', async () => {
    const keychain = createFaultyStorage();
    const app = await renderPinRequest({ keychain });
    const suspendedWrite = keychain.suspendNextWrite();
    await enterPin(TEST_PIN);

    await app.tap({ amountMinor: 90000 });
    await runAndRender(await suspendedWrite);
    await app.tap({ amountMinor: 90000 });

    expect(screen.queryByText('Waiting for bank')).not.toBeOnTheScreen();
  });

  it("closes with Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderEnrolledApp();
    const osReplacement = jest.replaceProperty(Platform, 'OS', 'android');
    await app.tap(LARGE_SALE);
    osReplacement.restore();
    const [, pressBackButton] = addEventListener.mock.lastCall;

    await runAndRender(pressBackButton);

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });
});

describe('Tap again', () => {
  it('is announced', async () => {
    const app = await renderTapAgain();

    expect(app.announcements.at(-1)).toMatch('Tap again to pay');
  });

  it('shows the seconds left', async () => {
    const app = await renderTapAgain();

    await app.advanceTime(1000);

    expect(screen.getByRole('timer', { name: '59 seconds left' })).toBeOnTheScreen();
  });

  it('asks for the PIN again after it is closed', async () => {
    const app = await renderTapAgain();
    await app.updatePhone({ biometricResponse: 'failed' });

    await pressButton('Close');
    await app.tap(LARGE_SALE);

    expect(screen.getByRole('heading', { name: 'Enter your app PIN' })).toBeOnTheScreen();
  });

  it('pays with another card that the user chooses', async () => {
    const app = await renderTapAgain({ cards: [VISA_CARD, MASTERCARD_CARD] });

    await pressButton('Use another card');
    await pressControl('radio', /^Mastercard 7730/);
    await app.tap(LARGE_SALE);

    expect(screen.getByText('Mastercard •••• 7730')).toBeOnTheScreen();
  });

  it('offers no other card in a wallet with one card', async () => {
    await renderTapAgain();

    expect(screen.queryByText('Use another card')).not.toBeOnTheScreen();
  });

  it('opens the payment sheet with Pay on iOS', async () => {
    const app = await renderTapAgain({ os: 'ios' });

    await pressButton('Pay');

    expect(app.phone.getState().presentmentMessage).not.toBeNull();
  });
});
