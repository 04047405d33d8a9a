import { BUSINESS_CREDIT, createCustomer, PERSONAL_CREDIT, test, VISA } from './support/fixtures';
import { LARGE_SALE } from './support/payments';
import { deferRequests, SYNC_URL } from './support/routes';

test('a large payment needs the PIN and a second tap', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer([VISA, BUSINESS_CREDIT]));
  await panel.tapPhone(LARGE_SALE);
  await captureState('pay-pin', 'Enter your app PIN');

  await app.enterPin();
  await captureState('pay-tap-again', 'Tap again to pay');

  await app.pressButton('Use another card');
  await captureState('pay-another-card', 'For this payment only');

  await app.frame.getByRole('radio', { name: BUSINESS_CREDIT.last4 }).click();
  const resumeSync = await deferRequests(page, SYNC_URL);
  await panel.makePayments(1, LARGE_SALE);
  await captureState('pay-waiting', 'Waiting for bank');

  resumeSync();
  await captureState('pay-approved', 'Payment approved');

  await panel.makePayments(1, { ...LARGE_SALE, isRefund: true });
  await captureState('pay-refund-approved', 'Refund approved');
});

test('a payment has a 40-character merchant and a seven-digit amount', async ({
  preview,
  captureState,
}) => {
  const { app, panel, notices } = preview;
  const merchant = 'Warung Makan Bu Mangku Kedewatan Ubud 24';
  const sale = { amount: 2_485_000, currency: 'IDR', country: 'Indonesia', merchant };
  await preview.setUpWallet(await createCustomer([PERSONAL_CREDIT, VISA]));
  await panel.tapPhone(sale);
  await captureState('long-text-pin', 'Enter your app PIN');

  await app.enterPin();
  await captureState('long-text-tap-again', 'Tap again to pay');

  await panel.makePayments(1, sale);
  await captureState('long-text-approved', 'Payment approved');

  await panel.makePayments(1, { amount: 12.5, merchant });
  await app.pressButton('Done');
  await captureState('long-text-dashboard', app.getButton(/€12.50, Approved/));

  await app.openTab('History');
  await captureState('long-text-history', app.getHeading('Today'));

  await panel.setSwitch('Locked', true);
  await captureState('long-text-notice', notices);
});
