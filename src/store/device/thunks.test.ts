import {
  flushPendingWork,
  startEnrolledWallet,
  startTestWallet,
  TEST_PIN,
} from '../../../dev/fakes/testWallet';
import { selectAppPhase } from '../appPhase';
import { verifyPin } from '../auth/pinThunks';
import { selectKeyCount, selectTapReadiness } from '../payment/selectors';
import { syncWallet } from '../sync/thunks';
import { selectDeviceFailures } from './selectors';

const REVOCATION = 'POST /devices/{device_id}/key-revocations';

const getKeyCount = (app) => app.select((state) => selectKeyCount(state, 'wallet-card-1'));

async function changeSettingsAndReturn(app, switches) {
  app.phone.update({ isAppOpen: false, ...switches });
  app.phone.update({ isAppOpen: true });
  await flushPendingWork();
}

it.each([
  ['noNfc', { nfcAvailability: 'noHardware', isNfcOn: false }],
  ['notEligible', { nfcAvailability: 'notEligible' }],
  ['nfcOff', { isNfcOn: false }],
  ['noScreenLock', { hasScreenLock: false }],
  ['developerMode', { isDeveloperModeOn: true }],
  ['compromised', { isRooted: true }],
])('blocks the launch with %s', async (failure, switches) => {
  const app = await startTestWallet({ switches });

  expect(app.select(selectAppPhase)).toBe('deviceCheck');
  expect(app.select(selectDeviceFailures)).toEqual([failure]);
});

it.each([{ hasScreenLock: false }, { isDeveloperModeOn: true }, { isRooted: true }])(
  'wipes the keys on returning to the app with %j',
  async (switches) => {
    const app = await startEnrolledWallet();

    await changeSettingsAndReturn(app, switches);

    expect(getKeyCount(app)).toBe(0);
  },
);

it.each([{ isNfcOn: false }, { nfcAvailability: 'notEligible' }])(
  'keeps the keys with %j',
  async (switches) => {
    const app = await startEnrolledWallet();

    await changeSettingsAndReturn(app, switches);

    expect(getKeyCount(app)).toBe(10);
  },
);

describe.each([{ hasScreenLock: false }, { isDeveloperModeOn: true }])(
  'a tap with %j',
  (switches) => {
    it('is declined', async () => {
      const app = await startEnrolledWallet();
      app.phone.update({ isAppOpen: false, ...switches });

      expect(await app.tap({ amountMinor: 100 })).toEqual({ outcome: 'declined' });
    });

    it('wipes the keys', async () => {
      const app = await startEnrolledWallet();
      app.phone.update({ isAppOpen: false, ...switches });

      await app.tap({ amountMinor: 100 });

      expect(getKeyCount(app)).toBe(0);
    });
  },
);

it('names the failed check when it declines a tap on a rooted phone', async () => {
  const app = await startEnrolledWallet();
  await changeSettingsAndReturn(app, { isRooted: true });
  app.phone.update({ isAppOpen: false });

  await app.tap({ amountMinor: 100 });

  expect(app.phone.getState().notices[0].body).toContain('failed a security check');
});

it('wipes the keys after a tap on a phone that was rooted in the background', async () => {
  const app = await startEnrolledWallet();
  app.phone.update({ isAppOpen: false, isRooted: true });

  await app.tap({ amountMinor: 100 });

  expect(getKeyCount(app)).toBe(0);
});

it('sends a revocation again after a server error', async () => {
  const app = await startEnrolledWallet();
  app.server.setFault(REVOCATION, { status: 503 });
  await changeSettingsAndReturn(app, { isRooted: true });
  app.server.setFault(REVOCATION, null);

  await app.dispatch(syncWallet());

  expect(app.server.getRequests(REVOCATION)).toHaveLength(2);
});

it('revokes only the keys that were not used', async () => {
  const app = await startEnrolledWallet();
  await app.tap({ amountMinor: 100 });

  await changeSettingsAndReturn(app, { isRooted: true });

  expect(app.server.getRequests(REVOCATION)).toMatchObject([
    { body: { walletCardId: 'wallet-card-1', firstAtc: 2, lastAtc: 10 } },
  ]);
});

it('fetches new keys only once the check passes and the user unlocks the app', async () => {
  const app = await startEnrolledWallet();
  await changeSettingsAndReturn(app, { isDeveloperModeOn: true });

  await changeSettingsAndReturn(app, { isDeveloperModeOn: false });
  expect(getKeyCount(app)).toBe(0);

  await app.dispatch(verifyPin(TEST_PIN));
  await flushPendingWork();
  expect(getKeyCount(app)).toBe(10);
});

it('leaves Device check when NFC is switched on', async () => {
  const app = await startTestWallet({ switches: { isNfcOn: false } });

  app.phone.update({ isNfcOn: true });
  await flushPendingWork();

  expect(app.select(selectAppPhase)).toBe('signIn');
});

it('keeps the wallet open when NFC goes off during use', async () => {
  const app = await startEnrolledWallet();

  app.phone.update({ isNfcOn: false });

  expect(app.select(selectAppPhase)).toBe('wallet');
  expect(app.select(selectTapReadiness)).toBe('nfcOff');
});

it.each([
  [59_999, 'wallet'],
  [60_000, 'unlock'],
])('after %i ms in the background shows %s', async (durationMs, expectedPhase) => {
  const app = await startEnrolledWallet();
  app.phone.update({ isAppOpen: false });
  app.clock.advanceTime(durationMs);

  app.phone.update({ isAppOpen: true });

  expect(app.select(selectAppPhase)).toBe(expectedPhase);
});

it('locks the app when the screen locks', async () => {
  const app = await startEnrolledWallet();

  app.phone.update({ isLocked: true });

  expect(app.select(selectAppPhase)).toBe('unlock');
});
