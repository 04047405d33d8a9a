import { screen } from '@testing-library/react-native';

import {
  enterPin,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderEnrolledApp,
} from '../../../dev/fakes/renderApp';
import { TEST_PIN } from '../../../dev/fakes/testWallet';

jest.useFakeTimers();

async function renderCountdown(options = {}) {
  const app = await renderEnrolledApp({ useBiometrics: true, ...options });
  await pressButton('Confirm payment');
  return app;
}

describe('Confirm payment', () => {
  it('starts a 60 s countdown after the PIN', async () => {
    await renderEnrolledApp();

    await pressButton('Confirm payment');
    await enterPin(TEST_PIN);

    expect(screen.getByRole('timer', { name: '60 seconds left' })).toBeOnTheScreen();
  });

  it('starts no countdown when the prompt is closed', async () => {
    await renderEnrolledApp();

    await pressButton('Confirm payment');
    await pressButton('Close');

    expect(screen.getByText('Ready to pay')).toBeOnTheScreen();
  });

  it('reports success by announcement and haptic', async () => {
    const app = await renderCountdown();

    expect(app.announcements).toContain('Your next payment is confirmed');
    expect(app.hapticEffects).toEqual(['success']);
  });

  it('is not offered while a tap would fail', async () => {
    const app = await renderEnrolledApp();

    await app.updatePhone({ isNfcOn: false });

    expect(screen.queryByRole('button', { name: 'Confirm payment' })).not.toBeOnTheScreen();
  });

  it('is hidden in secure mode', async () => {
    await renderEnrolledApp();
    await pressButton('Payment mode: Pay quickly');

    await pressControl('radio', 'Pay securely');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Payment mode: Pay securely' })).toBeOnTheScreen();
    expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('shows the seconds left', async () => {
    const app = await renderCountdown();

    await app.advanceTime(59_000);

    expect(screen.getByRole('timer', { name: '1 second left' })).toBeOnTheScreen();
  });

  it('ends after 60 s', async () => {
    const app = await renderCountdown();

    await app.advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await renderCountdown();

    await pressButton('Cancel confirmation');

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('ends with the payment', async () => {
    const app = await renderCountdown();

    await app.tap({ amountMinor: 15000 });
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeOnTheScreen();
  });

  it('is not shown for a PreAuth that covers only the amount of an earlier tap', async () => {
    const app = await renderEnrolledApp();
    await app.tap({ amountMinor: 15000 });
    await enterPin(TEST_PIN);

    await app.tap({ amountMinor: 16000 });
    await pressButton('Close');

    expect(screen.queryByText('Your next payment is confirmed')).not.toBeOnTheScreen();
  });

  it('does not omit the Pay step from its instructions on iOS', async () => {
    await renderCountdown({ os: 'ios' });

    expect(screen.queryByText('Hold your phone to the terminal')).not.toBeOnTheScreen();
  });
});

describe('Pay', () => {
  it('is absent on Android', async () => {
    await renderEnrolledApp();

    expect(screen.queryByRole('button', { name: 'Pay' })).not.toBeOnTheScreen();
  });

  it('opens one payment sheet for a double press', async () => {
    const app = await renderEnrolledApp({ os: 'ios' });
    const startPresentment = jest.spyOn(app.phone.platform.cardEmulation, 'startPresentment');

    await pressButtonTwice('Pay');

    expect(startPresentment.mock.calls).toEqual([['Hold your phone to the terminal']]);
  });

  it('says that the payment sheet did not open', async () => {
    const app = await renderEnrolledApp({ os: 'ios' });
    const { cardEmulation } = app.phone.platform;
    jest.spyOn(cardEmulation, 'startPresentment').mockRejectedValue(new Error('Injected failure'));

    await pressButton('Pay');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your iPhone isn’t ready to pay/);
  });
});
