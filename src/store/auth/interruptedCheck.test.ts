import { createFaultyStorage } from '../../../dev/fakes/faultyStorage';
import { flushPendingWork, startEnrolledWallet, TEST_PIN } from '../../../dev/fakes/testWallet';
import { selectAppPhase } from '../appPhase';
import { checkDevice } from '../device/thunks';
import { selectKeyCount } from '../payment/selectors';
import { verifyBiometrics, verifyPin } from './pinThunks';

const PROMPT = { title: 'Unlock Taplet', cancelLabel: 'Use PIN' };

it('fetches no keys if the device check fails while the biometric prompt is open', async () => {
  const app = await startEnrolledWallet({ useBiometrics: true });
  app.phone.update({ biometricResponse: 'prompt', isRooted: true });
  app.dispatch(verifyBiometrics(PROMPT));
  await app.dispatch(checkDevice());

  app.phone.answerBiometricPrompt('passed');
  await flushPendingWork();

  expect(app.select((state) => selectKeyCount(state, 'wallet-card-1'))).toBe(0);
});

it('keeps the app locked if the screen locks while the PIN is being hashed', async () => {
  const app = await startEnrolledWallet();
  const result = app.dispatch(verifyPin(TEST_PIN));

  app.phone.update({ isLocked: true });

  expect(await result).toBe('interrupted');
  expect(app.select(selectAppPhase)).toBe('unlock');
});

it('keeps the app locked if the screen locks while the totals are being reset', async () => {
  const storage = createFaultyStorage();
  const app = await startEnrolledWallet({ storage });
  await app.tap({ amountMinor: 100 });
  const result = app.dispatch(verifyPin(TEST_PIN));
  const resumeWrite = await storage.suspendNextWrite();

  app.phone.update({ isLocked: true });
  resumeWrite();

  expect(await result).toBe('interrupted');
  expect(app.select(selectAppPhase)).toBe('unlock');
});
