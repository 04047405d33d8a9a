import { createCustomer, test } from './support/fixtures';

test('a customer chooses a PIN', async ({ preview, captureState }) => {
  const { app } = preview;
  await preview.signIn(await createCustomer());
  await captureState('set-pin', 'Choose your app PIN');

  await app.enterPin('123456');
  await captureState('set-pin-weak', 'too easy to guess');

  await app.enterPin();
  await app.enterPin('480');
  await captureState('set-pin-confirmation', 'Confirm your PIN');

  await app.enterPin('265');
  await captureState('set-pin-mismatch', 'The PINs didn’t match');

  await app.frame.getByRole('switch').check();
  await app.enterPin('27');
  await captureState('set-pin-biometrics', app.frame.getByRole('switch', { checked: true }));
});

test('five wrong PINs lock the wallet', async ({ preview, page, captureState }) => {
  const { app, panel, notices } = preview;
  await preview.setUpWallet(await createCustomer(), { useBiometrics: true });
  await preview.restartApp();
  await captureState('unlock-biometrics', page.getByRole('dialog', { name: 'Unlock Taplet' }));

  await preview.answerPrompt('Use PIN');
  await captureState('unlock', 'Enter your app PIN');

  await app.enterWrongPins(1);
  await captureState('unlock-attempts-left', '4 attempts left');

  await app.enterWrongPins(3);
  await captureState('unlock-last-attempt', '1 attempt left');

  await app.enterWrongPins(1);
  await captureState('unlock-locked', 'Your wallet is locked');

  await panel.setSwitch('Locked', true);
  await panel.tapPhone({ amount: 4.2 });
  await captureState('notice-wallet-locked', notices.getByText('Your wallet is locked'));
});
