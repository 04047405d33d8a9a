import {
  flushPendingWork,
  startEnrolledWallet,
  startTestWallet,
  TEST_PIN,
  WRONG_PIN,
} from '../../../dev/fakes/testWallet';
import { selectWalletCards } from '../account/selectors';
import { selectAppPhase } from '../appPhase';
import { selectHistory } from '../payment/selectors';
import { syncWallet } from '../sync/thunks';
import { setInitialPin, verifyPin } from './pinThunks';
import { selectIsSessionExpired } from './selectors';
import { recoverPin, removeThisDevice, signIn, signOut } from './sessionThunks';

async function refuseSessionOnce(app) {
  app.server.setFault('GET /sync', { status: 401 });
  await app.dispatch(syncWallet());
  app.server.setFault('GET /sync', null);
}

async function startLockedWallet() {
  const app = await startEnrolledWallet();
  await Promise.all(Array.from({ length: 5 }, () => app.dispatch(verifyPin(WRONG_PIN))));
  return app;
}

const listStoredKeys = ({ phone }) => [
  ...phone.platform.keychain.items.keys(),
  ...phone.platform.storage.items.keys(),
];

describe('the first sign-in', () => {
  it('opens Set PIN', async () => {
    const app = await startTestWallet();

    await app.dispatch(signIn());

    expect(app.select(selectAppPhase)).toBe('setPin');
  });

  it('is required again if the screen locks before the PIN is set', async () => {
    const app = await startTestWallet();
    await app.dispatch(signIn());

    app.phone.update({ isLocked: true });

    expect(app.select(selectAppPhase)).toBe('signIn');
  });

  it('reports that the phone is offline', async () => {
    const app = await startTestWallet({ switches: { isOnline: false } });

    expect(await app.dispatch(signIn())).toBe('offline');
  });

  it('reports the lock of an earlier installation', async () => {
    const app = await startTestWallet();
    app.server.setFault('POST /session', { status: 409, code: 'device_locked' });

    expect(await app.dispatch(signIn())).toBe('device_locked');
  });
});

describe('after a 401', () => {
  it('the app returns to Sign-in', async () => {
    const app = await startEnrolledWallet();

    await refuseSessionOnce(app);

    expect(app.select(selectAppPhase)).toBe('signIn');
    expect(app.select(selectIsSessionExpired)).toBe(true);
  });

  it('a tap is declined with a request to sign in', async () => {
    const app = await startEnrolledWallet();
    await refuseSessionOnce(app);

    expect(await app.tap({ amountMinor: 100 })).toEqual({ outcome: 'declined' });
    expect(app.phone.getState().notices[0].body).toContain('sign in again');
  });

  it('the same user resumes the wallet', async () => {
    const app = await startEnrolledWallet();
    await app.tap({ amountMinor: 100 });
    await refuseSessionOnce(app);

    await app.dispatch(signIn());

    expect(app.select(selectAppPhase)).toBe('unlock');
    expect(app.select(selectHistory)).toHaveLength(1);
  });

  it('a locked wallet opens Sign-in', async () => {
    const app = await startLockedWallet();

    await refuseSessionOnce(app);

    expect(app.select(selectAppPhase)).toBe('signIn');
  });

  it('a sign-in keeps the lock', async () => {
    const app = await startLockedWallet();
    await refuseSessionOnce(app);

    await app.dispatch(signIn());

    expect(app.select(selectAppPhase)).toBe('locked');
  });

  it('a sign-in names the phone and the device to resume', async () => {
    const app = await startEnrolledWallet();
    await refuseSessionOnce(app);

    await app.dispatch(signIn());

    const { body } = app.server.getRequests('POST /session').at(-1);
    expect(body).toMatchObject({ hardwareId: 'fake-phone', resumeDeviceId: 'device-1' });
  });

  it('a removed device starts from a wiped wallet', async () => {
    const app = await startEnrolledWallet();
    await app.tap({ amountMinor: 100 });
    await refuseSessionOnce(app);
    app.server.state.device.id = 'device-2';

    await app.dispatch(signIn());

    expect(app.select(selectAppPhase)).toBe('setPin');
    expect(app.select(selectHistory)).toEqual([]);
  });
});

describe('Forgot PIN', () => {
  it('sets a new PIN and keeps the cards', async () => {
    const app = await startEnrolledWallet();
    await app.restart();

    await app.dispatch(recoverPin());
    await app.dispatch(setInitialPin('730194', { useBiometrics: false }));

    expect(await app.dispatch(verifyPin('730194'))).toBe('passed');
    expect(app.select(selectWalletCards)).toHaveLength(1);
  });

  it('keeps the old PIN if the user sets no new one', async () => {
    const app = await startEnrolledWallet();
    await app.dispatch(recoverPin());

    await app.restart();

    expect(await app.dispatch(verifyPin(TEST_PIN))).toBe('passed');
  });
});

describe('Sign out', () => {
  it('deletes all stored data while offline', async () => {
    const app = await startEnrolledWallet();
    await app.tap({ amountMinor: 100 });
    app.phone.update({ isOnline: false });

    await app.dispatch(signOut());

    expect(listStoredKeys(app)).toEqual([]);
  });

  it('removes the notice of a tap that was declined in the background', async () => {
    const app = await startEnrolledWallet();
    app.phone.update({ isAppOpen: false });
    await app.tap({ amountMinor: 100, isOfflineOnly: true });

    await app.dispatch(signOut());
    await flushPendingWork();

    expect(app.phone.getState().notices).toEqual([]);
  });

  it('removes the device on the server', async () => {
    const app = await startEnrolledWallet();

    await app.dispatch(signOut());
    await flushPendingWork();

    expect(app.server.getRequests('DELETE /devices/{device_id}')).toMatchObject([
      { id: 'device-1' },
    ]);
  });

  it('is not undone by a sync response that arrives afterwards', async () => {
    const app = await startEnrolledWallet();
    const { fetch } = app.server;
    jest.spyOn(app.server, 'fetch').mockImplementationOnce(async (request) => {
      await app.dispatch(signOut());
      return fetch(request);
    });

    await app.dispatch(syncWallet());

    expect(listStoredKeys(app)).toEqual([]);
  });

  it('is completed at the next start if it was interrupted', async () => {
    const app = await startEnrolledWallet();
    await app.phone.platform.keychain.removeItem('credentials');

    await app.restart();

    expect(listStoredKeys(app)).toEqual([]);
  });
});

describe('Remove this device', () => {
  it('deletes all stored data once the server confirms', async () => {
    const app = await startEnrolledWallet();

    expect(await app.dispatch(removeThisDevice())).toBe('removed');
    expect(listStoredKeys(app)).toEqual([]);
  });

  it('deletes nothing while offline', async () => {
    const app = await startEnrolledWallet();
    app.phone.update({ isOnline: false });

    expect(await app.dispatch(removeThisDevice())).toBe('offline');
    expect(app.select(selectWalletCards)).toHaveLength(1);
  });
});
