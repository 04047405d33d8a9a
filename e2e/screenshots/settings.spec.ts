import { createCustomer, test } from './support/fixtures';
import { deferRequests } from './support/routes';

const NEW_PIN = '480265';

test('a customer changes the payment mode and the PIN', async ({ preview, captureState }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer(), { useBiometrics: true });
  await app.pressButton(/^Payment mode/);
  await captureState('security-quick-mode', 'Larger payments');

  await app.frame.getByRole('radio', { name: 'Pay securely' }).click();
  await app.frame.getByRole('switch').click();
  await panel.selectOption('Biometrics', 'None');
  await captureState('security-secure-mode', 'First add a fingerprint');

  await app.pressButton('Back');
  await captureState('dashboard-secure-mode', app.getButton('Payment mode: Pay securely'));

  await app.pressButton(/^Payment mode/);
  await app.pressButton('Change PIN');
  await captureState('security-change-pin-current', 'Enter your current PIN');

  await app.enterPin();
  await captureState('security-change-pin-new', 'Choose a new PIN');

  await app.enterPin(NEW_PIN);
  await captureState('security-change-pin-confirmation', 'Confirm your PIN');

  await app.enterPin(NEW_PIN);
  await captureState('security-pin-changed', 'PIN changed');
});

test('a customer reads the FAQ and starts to sign out', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  await preview.enrolPhone(await createCustomer());
  await app.openTab('Settings');
  await captureState('settings', 'Common questions');

  await panel.setSwitch('Network', false);
  await app.pressButton('FAQ');
  await captureState('settings-faq-offline', 'Connect to the internet to read the FAQ');

  const resumeFaq = await deferRequests(page, '**/faq');
  await panel.setSwitch('Network', true);
  await captureState('settings-faq-loading', app.frame.getByLabel('Loading'));

  resumeFaq();
  const faqPage = app.frame.getByTitle('FAQ').contentFrame();
  await faqPage.getByText('How do I pay?').click();
  await captureState('settings-faq', faqPage.getByText('Turn the screen on'));

  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await captureState('settings-sign-out-sheet', 'Stay signed in');
});

test('Devices lists two phones', async ({ preview, secondPreview, page, captureState }) => {
  const { app, panel } = preview;
  const customer = await createCustomer();
  await secondPreview.panel.selectSystem('iOS');
  await secondPreview.signIn(customer);
  await preview.setUpWallet(customer);
  const resumeDevices = await deferRequests(page, '**/api/devices');
  await app.openTab('Settings');
  await app.pressButton('Devices');
  await captureState('devices-loading', app.frame.getByLabel('Loading'));

  resumeDevices();
  await captureState('devices', 'iPhone 17');

  await app.pressButton('Remove this device');
  await captureState('devices-removal-sheet', 'Keep device');

  await panel.setSwitch('Network', false);
  await app.pressButton('Remove device');
  await captureState('devices-removal-failed', 'You’re offline');

  await app.pressButton('Keep device');
  await app.pressButton('Back');
  await app.pressButton('Devices');
  await captureState('devices-offline', 'Connect to the internet to see your devices');
});
