import { flushPendingWork, startEnrolledWallet } from '../dev/fakes/testWallet';
import { runTerminal } from '../dev/terminal/terminal';
import { registerApp } from './registerApp';

jest.mock('react-native-url-polyfill/auto', () => ({}));

it('retries a failed start when the phone is unlocked', async () => {
  const { phone, wallet } = await startEnrolledWallet();
  wallet.stop();
  phone.update({ isLocked: true, isAppOpen: false });
  jest.spyOn(phone.platform.keychain, 'getItem').mockRejectedValueOnce(new Error('Keystore error'));
  jest.spyOn(phone.platform.crashReporter, 'reportError').mockImplementationOnce(() => {});
  registerApp(phone.platform, jest.fn());
  await flushPendingWork();

  phone.update({ isLocked: false });
  await flushPendingWork();

  expect((await runTerminal(phone.sendApdu, { amountMinor: 1200 })).outcome).toBe('online');
});
