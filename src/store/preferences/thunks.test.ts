import { flushPendingWork, startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { verifyBiometrics } from '../auth/pinThunks';
import { syncWallet } from '../sync/thunks';
import { selectPaymentMode } from './selectors';
import { setPaymentMode } from './thunks';

it('starts a new wallet in quick mode', async () => {
  const app = await startEnrolledWallet();

  expect(app.select(selectPaymentMode)).toBe('quick');
});

it("keeps the phone's mode when a sync reports another", async () => {
  const app = await startEnrolledWallet();
  app.server.setFault('PATCH /devices/{device_id}', { status: 503 });
  await app.dispatch(setPaymentMode('secure'));

  await app.dispatch(syncWallet());

  expect(app.select(selectPaymentMode)).toBe('secure');
});

it('sends the mode to the server', async () => {
  const app = await startEnrolledWallet();

  await app.dispatch(setPaymentMode('secure'));
  await flushPendingWork();

  expect(app.server.state.device.paymentMode).toBe('secure');
});

it('does not switch to quick mode on biometrics alone', async () => {
  const app = await startEnrolledWallet({ useBiometrics: true });
  await app.dispatch(verifyBiometrics({ title: 'Unlock', cancelLabel: 'Cancel' }));

  await expect(app.dispatch(setPaymentMode('quick'))).rejects.toThrow('expected pin');
});

it.each([
  ['a version 1 record', '{"version":1,"data":{"paymentMode":"quick"}}', 'quick'],
  ['an invalid record', '{', 'secure'],
])('opens %s', async (_name, record, expectedMode) => {
  const app = await startEnrolledWallet();
  await app.phone.platform.storage.setItem('preferences', record);

  await app.restart();

  expect(app.select(selectPaymentMode)).toBe(expectedMode);
});
