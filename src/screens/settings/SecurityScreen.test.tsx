import { screen } from '@testing-library/react-native';

import {
  enterPin,
  pressButton,
  pressControl,
  renderEnrolledApp,
  runAndRender,
} from '../../../dev/fakes/renderApp';
import { TEST_PIN, WRONG_PIN } from '../../../dev/fakes/testWallet';

const NEW_PIN = '271904';

jest.useFakeTimers();

async function renderSecurity(options = {}) {
  const app = await renderEnrolledApp({ cards: [], ...options });
  await pressButton('Settings');
  await pressButton('Security and PIN');
  return app;
}

describe('the payment mode', () => {
  async function renderQuickModePrompt(options = {}) {
    await renderSecurity(options);
    await pressControl('radio', 'Pay securely');
    await pressControl('radio', 'Pay quickly');
  }

  it("shows the bank's limits", async () => {
    const { server } = await renderSecurity();

    server.state.limits.maxScreenOnAmountCents = 2500;
    await runAndRender(server.publishChange);

    expect(screen.getByText('Up to €25 · €65 in total')).toBeOnTheScreen();
  });

  it('has no screen-on tier on iOS', async () => {
    await renderSecurity({ os: 'ios' });

    expect(screen.getByText('Phone unlocked')).toBeOnTheScreen();
    expect(screen.queryByText('Screen on')).not.toBeOnTheScreen();
  });

  it('becomes quick after the PIN', async () => {
    await renderQuickModePrompt();

    await enterPin(TEST_PIN);

    expect(screen.getByRole('radio', { name: 'Pay quickly' })).toBeChecked();
  });

  it('stays secure when the PIN prompt is closed', async () => {
    await renderQuickModePrompt();

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: 'Pay securely' })).toBeChecked();
  });

  it('does not accept biometrics in place of the PIN', async () => {
    await renderQuickModePrompt({ useBiometrics: true });

    expect(screen.getByRole('heading', { name: 'Enter your app PIN' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Use biometrics')).not.toBeOnTheScreen();
  });
});

describe('the biometrics switch', () => {
  it('turns on after the PIN', async () => {
    await renderSecurity();

    await pressControl('switch', 'Use biometrics');
    await enterPin(TEST_PIN);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('turns off without the PIN', async () => {
    await renderSecurity({ useBiometrics: true });

    await pressControl('switch', 'Use biometrics');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('is disabled on a phone without biometrics', async () => {
    await renderSecurity({ switches: { biometryKind: null } });

    expect(screen.getByRole('switch')).toBeDisabled();
  });
});

describe('Change PIN', () => {
  it('rejects a wrong current PIN', async () => {
    await renderSecurity();
    await pressButton('Change PIN');

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 attempts left');
  });

  it('sets a PIN that unlocks the app', async () => {
    const app = await renderSecurity();
    await pressButton('Change PIN');
    await enterPin(TEST_PIN);
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);

    await app.updatePhone({ isLocked: true });
    await app.updatePhone({ isLocked: false });
    await enterPin(NEW_PIN);

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });
});
