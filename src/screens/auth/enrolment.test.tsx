import { screen } from '@testing-library/react-native';

import {
  enterPin,
  pressButton,
  pressButtonTwice,
  pressControl,
  pullToRefresh,
  renderApp,
  renderEnrolledApp,
} from '../../../dev/fakes/renderApp';
import { startTestWallet, TEST_PIN, WRONG_PIN } from '../../../dev/fakes/testWallet';

const SIGN_IN_LABEL = 'Sign in with your bank';

jest.useFakeTimers();

async function renderSignIn(options = {}) {
  return renderApp(await startTestWallet(options));
}

function buildBrowser(redirectUrl) {
  return { redirectUri: 'com.taplet://sign-in', open: () => redirectUrl };
}

async function renderSetPin(options = {}) {
  const app = await renderSignIn(options);
  await pressButton(SIGN_IN_LABEL);
  return app;
}

describe('Sign-in', () => {
  it.each([
    ['android', /^Screen on/],
    ['ios', /^Your cards/],
  ])('has its own headline on %s', async (os, headline) => {
    await renderSignIn({ os });

    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  it('is busy while the browser sheet is open', async () => {
    await renderSignIn({ signInBrowser: buildBrowser(new Promise(() => {})) });

    await pressButton(SIGN_IN_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for your bank' })).toBeBusy();
  });

  it('creates one session for a double press', async () => {
    const app = await renderSignIn();

    await pressButtonTwice(SIGN_IN_LABEL);

    expect(app.server.getRequests('POST /session')).toHaveLength(1);
  });

  it('asks for a connection when offline', async () => {
    await renderSignIn({ switches: { isOnline: false } });

    expect(screen.getByText('Connect to the internet to set up the wallet')).toBeOnTheScreen();
  });

  it('removes the offline message when the connection returns', async () => {
    const app = await renderSignIn({ switches: { isOnline: false } });
    await pressButton(SIGN_IN_LABEL);

    await app.updatePhone({ isOnline: true });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says that the user cancelled', async () => {
    await renderSignIn({ signInBrowser: buildBrowser(Promise.resolve(null)) });

    await pressButton(SIGN_IN_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Sign-in was cancelled/);
  });

  it.each([
    [403, 'sign_in_failed', /We couldn’t sign you in/],
    [409, 'device_locked', /wallet on this phone is locked/],
    [409, 'device_limit_reached', /too many phones/],
    [429, 'rate_limited', /Too many attempts/],
    [503, undefined, /We can’t reach your bank/],
  ])('explains status %i with code %s', async (status, code, message) => {
    const app = await renderSignIn();
    app.server.setFault('POST /session', { status, code });

    await pressButton(SIGN_IN_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('offers the support call when a new installation finds its device locked', async () => {
    const app = await renderSignIn();
    app.server.setFault('POST /session', { status: 409, code: 'device_locked' });

    await pressButton(SIGN_IN_LABEL);

    expect(screen.getByRole('button', { name: 'Call support' })).toBeOnTheScreen();
  });

  it('times out after 10 s and allows a retry', async () => {
    const app = await renderSignIn();
    app.server.setFault('POST /session', 'noResponse');
    await pressButton(SIGN_IN_LABEL);

    await app.advanceTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeEnabled();
  });

  it('says that the session has ended after a 401', async () => {
    const app = await renderEnrolledApp();
    app.server.setFault('GET /sync', { status: 401 });

    await pullToRefresh();

    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
    expect(app.announcements).toContainEqual(expect.stringMatching(/session has ended/));
  });
});

describe('Set PIN', () => {
  it('opens the empty Dashboard after the same PIN twice', async () => {
    await renderSetPin();

    await enterPin(TEST_PIN);
    await enterPin(TEST_PIN);

    expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
  });

  it('announces the confirmation step', async () => {
    const app = await renderSetPin();

    await enterPin(TEST_PIN);

    expect(app.announcements.at(-1)).toMatch('Confirm your PIN');
  });

  it('rejects a weak PIN', async () => {
    await renderSetPin();

    await enterPin('123456');

    expect(screen.getByRole('alert')).toHaveTextContent(/too easy to guess/);
  });

  it('starts again after a mismatch', async () => {
    await renderSetPin();

    await enterPin(TEST_PIN);
    await enterPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t match/);
    expect(screen.getByRole('heading', { name: /^Choose .* PIN/ })).toBeOnTheScreen();
  });

  it('starts again on request', async () => {
    await renderSetPin();
    await enterPin(`${TEST_PIN}4`);

    await pressButton('Start over');

    expect(screen.getByRole('heading', { name: /^Choose .* PIN/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  it('enables biometrics when the switch is on', async () => {
    const app = await renderSetPin({ switches: { biometricResponse: 'prompt' } });
    await pressControl('switch', 'Use biometrics');
    await enterPin(TEST_PIN);
    await enterPin(TEST_PIN);

    await app.updatePhone({ isLocked: true });
    await app.updatePhone({ isLocked: false });

    expect(app.phone.getState().biometricPrompt).not.toBeNull();
  });

  it('has no switch on a phone without biometrics', async () => {
    await renderSetPin({ switches: { biometryKind: null } });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});
