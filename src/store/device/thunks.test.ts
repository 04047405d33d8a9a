import {
  flushPendingWork,
  startEnrolledWallet,
  startTestWallet,
  TEST_PIN,
} from '../../../dev/fakes/testWallet';
import { selectAppPhase } from '../appPhase';
import { verifyPin } from '../auth/pinThunks';
import { selectKeyCount, selectTapReadiness } from '../payment/selectors';
import { selectDeviceFailures } from './selectors';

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

it.each([{ hasScreenLock: false }, { isDeveloperModeOn: true }])(
  'declines a tap and wipes the keys with %j',
  async (switches) => {
    const app = await startEnrolledWallet();
    app.phone.update({ isAppOpen: false, ...switches });

    expect(await app.tap({ amountMinor: 100 })).toEqual({ outcome: 'declined' });
    expect(getKeyCount(app)).toBe(0);
  },
);

it('revokes only the keys that were not used', async () => {
  const app = await startEnrolledWallet();
  await app.tap({ amountMinor: 100 });

  await changeSettingsAndReturn(app, { isRooted: true });

  expect(app.server.getRequests('POST /devices/{device_id}/key-revocations')).toMatchObject([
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
