import { createCustomer, PERSONAL_CREDIT, test, VISA } from './support/fixtures';
import { LARGE_SALE } from './support/payments';

test('an iPhone is set up and pays', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  await panel.selectSystem('iOS');
  await panel.selectOption('Biometrics', 'Face');
  await panel.selectOption('NFC hardware', 'Not eligible');
  await captureState('ios-device-check-not-eligible', 'Taplet can’t pay on this iPhone');

  await panel.selectOption('NFC hardware', 'Present');
  await panel.setSwitch('Screen lock', false);
  await captureState('ios-device-check-no-screen-lock', 'turn the passcode on');

  await panel.setSwitch('Screen lock', true);
  await captureState('ios-sign-in', 'Sign in with your bank');

  await preview.setUpWallet(await createCustomer([PERSONAL_CREDIT, VISA]), { useBiometrics: true });
  await captureState('ios-dashboard', app.getButton('Pay'));

  await app.pressButton(/^Payment mode/);
  await captureState('ios-security', 'Larger payments');

  await app.pressButton('Back');
  await app.pressButton('Pay');
  await captureState('ios-payment-sheet', page.getByRole('dialog', { name: 'to the terminal' }));

  await panel.tapPhone(LARGE_SALE);
  await captureState('ios-pay-biometrics', page.getByRole('dialog', { name: 'Confirm' }));

  await preview.answerPrompt('Look at the phone');
  await captureState('ios-pay-tap-again', 'Tap again to pay');
});
