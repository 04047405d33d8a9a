import { createCustomer, test, VISA } from './support/fixtures';
import { setUpWalletWithHistory } from './support/payments';
import { editSyncResponses } from './support/routes';

test('History groups payments by day', async ({ preview, captureState }) => {
  const { app } = preview;
  await setUpWalletWithHistory(preview);
  await captureState('dashboard-recent-payments', app.getPaymentRows());

  await app.openTab('History');
  await captureState('history', app.getHeading('Yesterday'));

  await app.pressButton(/^Kavárna Na Rohu/);
  await captureState('history-detail-foreign-currency', 'Payment approved');

  await app.pressButton('Back');
  await app.pressButton(/^Canal Books/);
  await captureState('history-detail-refund', 'Refund approved');
});

test('History explains payments that were not approved', async ({
  preview,
  page,
  captureState,
}) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer([{ ...VISA, availableEurCents: 1000 }]));
  await app.openTab('History');
  await captureState('history-empty', 'No wallet payments');

  await panel.setDateOffset(-1);
  await panel.tapPhone({ amount: 29.99, merchant: 'Electronics Hall' });
  await panel.tapPhone({ amount: 8, merchant: 'City Parking' });
  await page.route('**/card-host/authorizations', (route) => route.abort());
  await panel.tapPhone({ amount: 4.2 });
  await panel.setDateOffset(0);
  await editSyncResponses(preview, ({ transactions }) =>
    transactions
      .filter(({ status }) => status === 'approved')
      .forEach((transaction) => (transaction.status = 'reversed')),
  );
  await app.pressButton('Done');
  await app.openTab('History');
  await captureState('history-not-approved', app.getButton(/, Reversed,/));

  await app.pressButton(/, Declined,/);
  await captureState('history-detail-declined', 'enough money');

  await app.pressButton('Back');
  await app.pressButton(/, Reversed,/);
  await captureState('history-detail-reversed', 'Payment reversed');

  await app.pressButton('Back');
  await app.pressButton(/, Not confirmed,/);
  await captureState('history-detail-unconfirmed', 'Your bank hasn’t confirmed this');
});
