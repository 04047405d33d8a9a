import { startEnrolledWallet, TEST_PIN, WRONG_PIN } from '../../../dev/fakes/testWallet';
import { selectAppPhase } from '../appPhase';
import { selectCounters } from '../payment/selectors';
import { disableBiometrics, enableBiometrics, verifyBiometrics, verifyPin } from './pinThunks';
import { selectAreBiometricsEnabled, selectAttemptsLeft } from './selectors';

const PROMPT = { title: 'Unlock Taplet', cancelLabel: 'Use PIN' };

async function startAtAppUnlock() {
  const app = await startEnrolledWallet({ useBiometrics: true });
  await app.restart();
  return app;
}

it('unlocks the app', async () => {
  const app = await startAtAppUnlock();

  await app.dispatch(verifyBiometrics(PROMPT));

  expect(app.select(selectAppPhase)).toBe('wallet');
});

it('resets the totals', async () => {
  const app = await startAtAppUnlock();
  await app.tap({ amountMinor: 2000 });

  await app.dispatch(verifyBiometrics(PROMPT));

  expect(app.select(selectCounters).unlockedTotalCents).toBe(0);
});

it('does not count a failure as a PIN attempt', async () => {
  const app = await startAtAppUnlock();
  app.phone.update({ biometricResponse: 'failed' });

  expect(await app.dispatch(verifyBiometrics(PROMPT))).toBe('failed');
  expect(app.select(selectAttemptsLeft)).toBe(5);
});

it('fails once the user has disabled biometrics', async () => {
  const app = await startAtAppUnlock();

  await app.dispatch(disableBiometrics());

  expect(await app.dispatch(verifyBiometrics(PROMPT))).toBe('failed');
});

it('fails on a locked wallet', async () => {
  const app = await startAtAppUnlock();
  await Promise.all(Array.from({ length: 5 }, () => app.dispatch(verifyPin(WRONG_PIN))));

  expect(await app.dispatch(verifyBiometrics(PROMPT))).toBe('failed');
});

describe('after a change of enrolled fingers', () => {
  async function startAfterEnrolmentChange() {
    const app = await startAtAppUnlock();
    app.phone.update({ hasBiometricEnrolmentChanged: true });
    await app.dispatch(verifyBiometrics(PROMPT));
    return app;
  }

  it('is disabled', async () => {
    const app = await startAfterEnrolmentChange();

    expect(app.select(selectAreBiometricsEnabled)).toBe(false);
  });

  it('passes again once the PIN is entered', async () => {
    const app = await startAfterEnrolmentChange();

    await app.dispatch(verifyPin(TEST_PIN));

    expect(await app.dispatch(verifyBiometrics(PROMPT))).toBe('passed');
  });
});

it('cannot be enabled without the PIN', async () => {
  const app = await startAtAppUnlock();
  await app.dispatch(verifyBiometrics(PROMPT));

  await expect(app.dispatch(enableBiometrics())).rejects.toThrow('expected pin');
});
