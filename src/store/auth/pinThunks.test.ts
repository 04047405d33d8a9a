import { DAY_MS } from '../../../dev/fakes/testCards';
import {
  flushPendingWork,
  startEnrolledWallet,
  TEST_PIN,
  WRONG_PIN,
} from '../../../dev/fakes/testWallet';
import { selectAppPhase } from '../appPhase';
import { selectCounters, selectPreAuth, selectTapFlow } from '../payment/selectors';
import { syncWallet } from '../sync/thunks';
import { changePin, setInitialPin, verifyPin } from './pinThunks';
import { selectAttemptsLeft } from './selectors';

async function enterWrongPin(app, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await app.dispatch(verifyPin(WRONG_PIN));
  }
  await flushPendingWork();
}

async function startLockedWallet() {
  const app = await startEnrolledWallet();
  await enterWrongPin(app, 5);
  return app;
}

async function clearLock(app, clearedLockNumber) {
  app.server.state.device.clearedLockNumber = clearedLockNumber;
  await app.dispatch(syncWallet());
}

describe('a PIN check', () => {
  it('passes at the fifth attempt', async () => {
    const app = await startEnrolledWallet();
    await enterWrongPin(app, 4);

    expect(await app.dispatch(verifyPin(TEST_PIN))).toBe('passed');
  });

  it('restores all attempts', async () => {
    const app = await startEnrolledWallet();
    await enterWrongPin(app, 4);

    await app.dispatch(verifyPin(TEST_PIN));

    expect(app.select(selectAttemptsLeft)).toBe(5);
  });

  it('keeps its failures across a sync', async () => {
    const app = await startEnrolledWallet();
    await enterWrongPin(app, 3);

    await app.dispatch(syncWallet());

    expect(app.select(selectAttemptsLeft)).toBe(2);
  });

  it('sends no lock when the fifth attempt passes', async () => {
    const app = await startEnrolledWallet();
    await enterWrongPin(app, 4);

    await app.dispatch(verifyPin(TEST_PIN));
    await app.restart();

    expect(app.server.getRequests('POST /devices/{device_id}/lock')).toEqual([]);
  });

  it('keeps its failures across a restart', async () => {
    const app = await startEnrolledWallet();
    await enterWrongPin(app, 3);

    await app.restart();

    expect(app.select(selectAttemptsLeft)).toBe(2);
  });

  it('resets both totals', async () => {
    const app = await startEnrolledWallet();
    await app.tap({ amountMinor: 2000 });
    app.phone.update({ isLocked: true });
    await app.tap({ amountMinor: 1000 });

    await app.dispatch(verifyPin(TEST_PIN));

    expect(app.select(selectCounters)).toEqual({ screenOnTotalCents: 0, unlockedTotalCents: 0 });
  });

  it('grants no PreAuth', async () => {
    const app = await startEnrolledWallet();

    await app.dispatch(verifyPin(TEST_PIN));

    expect(app.select(selectPreAuth)).toBeNull();
  });
});

describe('the lock', () => {
  it('survives a restart', async () => {
    const app = await startLockedWallet();

    await app.restart();

    expect(app.select(selectAppPhase)).toBe('locked');
  });

  it('refuses the correct PIN', async () => {
    const app = await startLockedWallet();

    expect(await app.dispatch(verifyPin(TEST_PIN))).toBe('locked');
  });

  it('declines a tap', async () => {
    const app = await startLockedWallet();

    expect(await app.tap({ amountMinor: 100 })).toEqual({ outcome: 'declined' });
    expect(app.select(selectTapFlow).decline.reason).toBe('walletLocked');
  });

  it('reaches the server when the phone is online again', async () => {
    const app = await startEnrolledWallet();
    app.phone.update({ isOnline: false });
    await enterWrongPin(app, 5);
    await app.restart();

    app.phone.update({ isOnline: true });
    await flushPendingWork();

    expect(app.server.state.device).toMatchObject({ status: 'locked', lockNumber: 1 });
  });

  it('is sent again after a server error', async () => {
    const app = await startEnrolledWallet();
    app.server.setFault('POST /devices/{device_id}/lock', { status: 503 });
    await enterWrongPin(app, 5);
    app.server.setFault('POST /devices/{device_id}/lock', null);

    await app.dispatch(syncWallet());

    expect(app.server.state.device.lockNumber).toBe(1);
  });

  it('stops refills', async () => {
    const app = await startLockedWallet();
    const requests = app.server.getRequests('POST /devices/{device_id}/keys');
    app.clock.advanceTime(90 * DAY_MS);

    await app.dispatch(syncWallet());

    expect(app.server.getRequests('POST /devices/{device_id}/keys')).toEqual(requests);
  });

  it('is not sent again once the server has acknowledged it', async () => {
    const app = await startLockedWallet();

    await app.dispatch(syncWallet());

    expect(app.server.getRequests('POST /devices/{device_id}/lock')).toHaveLength(1);
  });

  it('gives way to App unlock when support clears it', async () => {
    const app = await startLockedWallet();

    await clearLock(app, 1);

    expect(app.select(selectAppPhase)).toBe('unlock');
    expect(app.select(selectAttemptsLeft)).toBe(5);
  });

  it("is not cleared by support's unlock of an earlier lock", async () => {
    const app = await startLockedWallet();
    await clearLock(app, 1);
    await enterWrongPin(app, 5);

    await clearLock(app, 1);

    expect(app.select(selectAppPhase)).toBe('locked');
  });
});

describe('a new PIN', () => {
  it('replaces the old one', async () => {
    const app = await startEnrolledWallet();

    await app.dispatch(changePin('730194'));

    expect(await app.dispatch(verifyPin(TEST_PIN))).toBe('wrong');
    expect(await app.dispatch(verifyPin('730194'))).toBe('passed');
  });

  it('needs the current PIN', async () => {
    const app = await startEnrolledWallet();
    await app.restart();

    await expect(app.dispatch(changePin('730194'))).rejects.toThrow('expected pin');
  });

  it('needs a sign-in when the current PIN is not given', async () => {
    const app = await startEnrolledWallet();

    await expect(app.dispatch(setInitialPin('730194', { useBiometrics: false }))).rejects.toThrow(
      'isPinSetupAllowed',
    );
  });
});
