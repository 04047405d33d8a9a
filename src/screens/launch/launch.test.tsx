import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, renderEnrolledApp } from '../../../dev/fakes/renderApp';
import { startEnrolledWallet, startTestWallet } from '../../../dev/fakes/testWallet';

jest.useFakeTimers();

function createCrashReporter() {
  return { setDeviceId: jest.fn(), reportError: jest.fn() };
}

async function renderOnPhone(switches, os = 'android') {
  return renderApp(await startTestWallet({ switches, os }));
}

describe('Launch', () => {
  async function renderFailedStart() {
    const testWallet = await startEnrolledWallet({ crashReporter: createCrashReporter() });
    const { keychain } = testWallet.phone.platform;
    jest.spyOn(keychain, 'getItem').mockRejectedValueOnce(new Error('Injected read failure'));
    await testWallet.restart();
    return renderApp(testWallet);
  }

  it('shows progress until the wallet runs', async () => {
    const testWallet = await startTestWallet();
    testWallet.wallet.stop();

    await renderApp(testWallet);

    expect(screen.getByRole('progressbar', { name: 'Opening Taplet' })).toBeOnTheScreen();
  });

  it('says that the wallet did not open when the keychain is unreadable', async () => {
    await renderFailedStart();

    expect(screen.getByRole('heading', { name: 'We couldn’t open your wallet' })).toBeOnTheScreen();
  });

  it('reaches App unlock on a retry', async () => {
    await renderFailedStart();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Enter your app PIN' })).toBeOnTheScreen();
  });
});

describe('Device check', () => {
  it.each([
    [{ nfcAvailability: 'noHardware' }, 'This phone has no NFC'],
    [{ nfcAvailability: 'notEligible' }, 'Taplet can’t pay on this iPhone'],
    [{ isRooted: true }, 'This phone isn’t safe for payments'],
    [{ hasScreenLock: false }, 'Set a screen lock to use the wallet'],
    [{ isDeveloperModeOn: true }, 'Turn off developer mode to use the wallet'],
    [{ isNfcOn: false }, 'Turn on NFC to use the wallet'],
  ])('blocks a phone with %j', async (switches, title) => {
    await renderOnPhone(switches);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each([
    ['security', { hasScreenLock: false }, 'Open security settings'],
    ['developer', { isDeveloperModeOn: true }, 'Open developer options'],
    ['nfc', { isNfcOn: false }, 'Open NFC settings'],
  ])('opens the %s settings', async (page, switches, label) => {
    const app = await renderOnPhone(switches);

    await pressButton(label);

    expect(app.phone.getState().openedSettingsPage).toBe(page);
  });

  it('lists the passed and the failed checks', async () => {
    await renderOnPhone({ hasScreenLock: false, isNfcOn: false });

    expect(screen.getByText('NFC is off')).toBeOnTheScreen();
    expect(screen.getByText('Developer mode is off')).toBeOnTheScreen();
  });

  it('does not list developer mode on iOS', async () => {
    await renderOnPhone({ hasScreenLock: false }, 'ios');

    expect(screen.queryByText(/Developer mode/)).not.toBeOnTheScreen();
  });

  it('names the passcode setting on iOS, which has no link to it', async () => {
    await renderOnPhone({ hasScreenLock: false }, 'ios');

    expect(screen.getByText(/Face ID & Passcode/)).toBeOnTheScreen();
  });

  it('continues when the user returns from fixing the setting', async () => {
    const app = await renderOnPhone({ hasScreenLock: false });

    await app.updatePhone({ isAppOpen: false, hasScreenLock: true });
    await app.updatePhone({ isAppOpen: true });

    expect(screen.getByRole('button', { name: 'Sign in with your bank' })).toBeOnTheScreen();
  });

  it('checks again on request', async () => {
    const app = await renderOnPhone({ isRooted: true });
    await app.updatePhone({ isRooted: false });

    await pressButton('Check again');

    expect(screen.getByRole('button', { name: 'Sign in with your bank' })).toBeOnTheScreen();
  });

  it('replaces the Dashboard when a tap finds developer mode on', async () => {
    const app = await renderEnrolledApp();
    await app.updatePhone({ isDeveloperModeOn: true });

    await app.tap({ amountMinor: 500 });

    expect(screen.getByRole('heading', { name: /^Turn off developer mode/ })).toBeOnTheScreen();
  });
});

describe('an error during a render', () => {
  const renderError = new Error('Injected render failure');

  async function renderWithFailingPager() {
    const Pager = jest.fn(() => {
      throw renderError;
    });
    const crashReporter = createCrashReporter();
    // React logs each error that a boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation();
    await renderApp(await startEnrolledWallet({ crashReporter }), { Pager });
    errorSpy.mockRestore();
    return { Pager, crashReporter };
  }

  it('is shown and reported', async () => {
    const { crashReporter } = await renderWithFailingPager();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('ends with a retry', async () => {
    const { Pager } = await renderWithFailingPager();
    Pager.mockReturnValue(null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });
});
