import { createFakeRelay } from '../fakes/fakeRelay';
import { createPhoneStateStore } from '../fakes/phoneState';
import { addFakeIntegrity } from './fakeIntegrity';

it('hides developer mode, but not the lock, in the state of each command', async () => {
  const phone = createPhoneStateStore({ isLocked: true, isDeveloperModeOn: true });
  const { cardEmulation, sendApdu } = createFakeRelay(phone, 'android');
  const handleCommand = jest.fn();
  addFakeIntegrity({ cardEmulation }).cardEmulation.listen({ handleCommand });

  await sendApdu(Uint8Array.of(1));

  expect(handleCommand).toHaveBeenCalledWith(Uint8Array.of(1), {
    isUnlocked: false,
    hasScreenLock: true,
    isDeveloperModeOn: false,
  });
});
