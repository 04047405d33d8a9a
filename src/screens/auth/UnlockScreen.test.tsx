import { screen } from '@testing-library/react-native';

import { createFaultyStorage } from '../../../dev/fakes/faultyStorage';
import {
  enterPin,
  pressButton,
  renderApp,
  renderEnrolledApp,
  runAndRender,
} from '../../../dev/fakes/renderApp';
import { startEnrolledWallet, TEST_PIN, WRONG_PIN } from '../../../dev/fakes/testWallet';
import { verifyPin } from '../../store/auth/pinThunks';

jest.useFakeTimers();

async function renderAfterRestart({ failureCount = 0, ...options } = {}) {
  const testWallet = await startEnrolledWallet(options);
  for (let count = 0; count < failureCount; count++) {
    await testWallet.dispatch(verifyPin(WRONG_PIN));
  }
  await testWallet.restart();
  return renderApp(testWallet);
}

describe('App unlock', () => {
  it('shows the attempts left and no card', async () => {
    await renderAfterRestart();

    expect(screen.getByText('5 attempts left')).toBeOnTheScreen();
    expect(screen.queryByText(/4821/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('opens the Dashboard after the right PIN', async () => {
    await renderAfterRestart();

    await enterPin(TEST_PIN);

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });

  it('plays a haptic for each key', async () => {
    const app = await renderAfterRestart();

    await enterPin('49');

    expect(app.hapticEffects).toEqual(['key', 'key']);
  });

  it('deletes the last digit', async () => {
    await renderAfterRestart();
    await enterPin('493');

    await pressButton('Delete');

    expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
  });

  it('reports a wrong PIN by text, announcement and haptic', async () => {
    const app = await renderAfterRestart();

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 attempts left');
    expect(app.announcements).toContain('Wrong PIN. 4 attempts left');
    expect(app.hapticEffects.at(-1)).toBe('error');
  });

  it('warns before the last attempt', async () => {
    await renderAfterRestart({ failureCount: 4 });

    expect(screen.getByRole('alert')).toHaveTextContent('1 attempt left before your wallet locks');
  });

  it('ignores digits while a PIN is being checked', async () => {
    const keychain = createFaultyStorage();
    await renderAfterRestart({ keychain });
    const suspendedWrite = keychain.suspendNextWrite();

    await enterPin(WRONG_PIN + WRONG_PIN);
    await runAndRender(await suspendedWrite);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 4 attempts left');
  });

  it('shows no error when a screen lock interrupts the check of the right PIN', async () => {
    const keychain = createFaultyStorage();
    const app = await renderAfterRestart({ keychain });
    const suspendedWrite = keychain.suspendNextWrite();
    await enterPin(TEST_PIN);

    await app.updatePhone({ isLocked: true });
    await runAndRender(await suspendedWrite);

    expect(screen.queryByText(/Wrong PIN/)).not.toBeOnTheScreen();
  });

  it('replaces an open sheet when the screen locks', async () => {
    const app = await renderEnrolledApp();
    await pressButton(/^Visa 4821/);
    await pressButton('Remove');

    await app.updatePhone({ isLocked: true });

    expect(screen.getByRole('heading', { name: 'Enter your app PIN' })).toBeOnTheScreen();
    expect(
      screen.queryByText('Remove card', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

describe('App unlock with biometrics', () => {
  it('prompts without a press', async () => {
    await renderAfterRestart({ useBiometrics: true });

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });

  it('prompts only once the app is in the foreground', async () => {
    const switches = { isAppOpen: false, biometricResponse: 'prompt' };
    const app = await renderAfterRestart({ useBiometrics: true, switches });
    expect(app.phone.getState().biometricPrompt).toBeNull();

    await app.updatePhone({ isAppOpen: true });

    expect(app.phone.getState().biometricPrompt).toMatchObject({ title: 'Unlock Taplet' });
  });

  it('prompts again on request after a failure', async () => {
    const switches = { biometricResponse: 'failed' };
    const app = await renderAfterRestart({ useBiometrics: true, switches });
    await app.updatePhone({ biometricResponse: 'passed' });

    await pressButton('Use biometrics');

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });

  it('asks for the PIN after the enrolment has changed', async () => {
    const app = await renderEnrolledApp({ useBiometrics: true });
    await app.updatePhone({ isLocked: true, hasBiometricEnrolmentChanged: true });

    await app.updatePhone({ isLocked: false });

    expect(screen.getByRole('alert')).toHaveTextContent(/biometrics have changed/);
  });
});

describe('Forgot PIN', () => {
  it('opens Set PIN after the sign-in', async () => {
    await renderAfterRestart();

    await pressButton('Forgot PIN?');

    expect(screen.getByRole('heading', { name: /^Choose .* PIN/ })).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const app = await renderAfterRestart();
    await app.updatePhone({ isOnline: false });

    await pressButton('Forgot PIN?');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});

describe('Locked', () => {
  it('follows the fifth wrong PIN', async () => {
    await renderAfterRestart({ failureCount: 4 });

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('heading', { name: 'Your wallet is locked' })).toBeOnTheScreen();
  });

  it('has one button, which calls support', async () => {
    const app = await renderAfterRestart({ failureCount: 5 });

    await pressButton('Call support');

    expect(app.phone.getState().dialedNumber).toBe('+31 20 555 0100');
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('returns to App unlock when support clears the lock', async () => {
    const { server } = await renderAfterRestart({ failureCount: 5 });

    Object.assign(server.state.device, { status: 'active', clearedLockNumber: 1 });
    await runAndRender(server.publishChange);

    expect(screen.getByText('5 attempts left')).toBeOnTheScreen();
  });
});
