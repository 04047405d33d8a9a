import { createWallet } from '../../src/createWallet';
import { createFakeRelay } from '../fakes/fakeRelay';
import { createPhoneStateStore } from '../fakes/phoneState';
import { flushPendingWork, startEnrolledWallet } from '../fakes/testWallet';
import { runTerminal } from '../terminal/terminal';
import { addFakeIntegrity } from './fakeIntegrity';
import { addFallbackRelay } from './fallbackRelay';

it('pays on an emulator with no NFC and no screen lock', async () => {
  const { phone, wallet: enrolledWallet } = await startEnrolledWallet();
  enrolledWallet.stop();
  phone.update({
    nfcAvailability: 'noHardware',
    isNfcOn: false,
    hasScreenLock: false,
    isRooted: true,
  });
  const relay = createFakeRelay(createPhoneStateStore(), 'android');
  const wallet = createWallet(
    addFakeIntegrity(addFallbackRelay(phone.platform, relay.cardEmulation)),
  );
  await wallet.start();

  const result = await runTerminal(relay.sendApdu, { amountMinor: 1200 });
  await flushPendingWork();
  wallet.stop();

  expect(result.outcome).toBe('online');
});
