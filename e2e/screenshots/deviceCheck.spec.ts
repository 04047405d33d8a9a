import { test } from './support/fixtures';

test('Device check names each failure', async ({ preview, captureState }) => {
  const { panel } = preview;
  await panel.setSwitch('NFC', false);
  await preview.restartApp();
  await captureState('device-check-nfc-off', 'Turn on NFC to use the wallet');

  await panel.setSwitch('NFC', true);
  await panel.setSwitch('Developer mode', true);
  await captureState('device-check-developer-mode', 'Turn off developer mode');

  await panel.setSwitch('Developer mode', false);
  await panel.setSwitch('Screen lock', false);
  await captureState('device-check-no-screen-lock', 'Set a screen lock');

  await panel.setSwitch('Screen lock', true);
  await panel.setSwitch('Rooted', true);
  await captureState('device-check-rooted', 'This phone isn’t safe');

  await panel.setSwitch('Rooted', false);
  await panel.selectOption('NFC hardware', 'Missing');
  await captureState('device-check-no-nfc', 'This phone has no NFC');
});
