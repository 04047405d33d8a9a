import { captureVariants } from './support/capture';
import { createCustomer, test } from './support/fixtures';
import { editSyncResponses } from './support/routes';
import { dismissToast } from './support/timers';

test('a customer confirms a payment in advance', async ({ preview, page, captureState }) => {
  const { app } = preview;
  await preview.setUpWallet(await createCustomer());
  await captureState('dashboard-one-card', 'Ready to pay');
  await captureVariants(page, 'preview-panel', [page.viewportSize()!]);

  await app.pressButton('Confirm payment');
  await captureState('dashboard-confirm-pin', 'Enter your app PIN');

  await app.enterPin();
  await captureState('dashboard-countdown', 'Your next payment is confirmed');
});

test('the Dashboard names the setting that hinders a tap', async ({ preview, captureState }) => {
  const { panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Notices allowed', false);
  await captureState('dashboard-notices-off', 'Notifications are off');

  await panel.setSwitch('Secure NFC', true);
  await captureState('dashboard-secure-nfc', 'Unlock to pay');

  await panel.setSwitch('Default wallet', false);
  await captureState('dashboard-not-default-wallet', 'Not your default wallet');

  await panel.setSwitch('NFC', false);
  await captureState('dashboard-nfc-off', 'Turn on NFC to pay');

  await panel.setSwitch('NFC', true);
  await editSyncResponses(preview, ({ walletCards }) =>
    walletCards.forEach((card) => (card.isDefault = false)),
  );
  await captureState('dashboard-no-default-card', 'No default card');
});

test('an offline phone uses up its payments', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  const sale = { amount: 4.2 };
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Network', false);
  await captureState('dashboard-offline', 'You can still pay');

  await panel.makePayments(7, sale);
  await captureState('pay-waiting-offline', 'check the terminal for the result');

  await app.pressButton('Done');
  await captureState('dashboard-few-payments-left', '3 offline payments left');

  await panel.makePayments(3, sale);
  await panel.tapPhone(sale);
  await captureState('pay-declined-no-payments-left', app.getHeading('Payment declined'));

  await app.pressButton('Done');
  await captureState('dashboard-no-payments-left', 'No offline payments left');

  await app.pressButton('Refresh card');
  await captureState('dashboard-refresh-failed', 'Connect to the internet and try again');

  await dismissToast(page);
  await app.openTab('History');
  await captureState('history-offline', 'Showing saved payments');
});
