import { updateCard } from '../../dev/bank/backOfficeClient';
import { getCardId } from '../../dev/bank/customers';
import { ALL_CARDS, BUSINESS_CREDIT, createCustomer, test, VISA } from './support/fixtures';

test('a customer chooses a card, then removes it', async ({ preview, captureState }) => {
  const { app } = preview;
  await preview.setUpWallet(await createCustomer(ALL_CARDS));
  await captureState('dashboard-many-cards', 'Ready to pay');

  await app.pressButton('Add card');
  await captureState('add-card-all-added', 'All your eligible cards');

  await app.pressButton('Back');
  await app.getCard(BUSINESS_CREDIT).click();
  await captureState('card-detail-active', 'Number on receipts');

  await app.pressButton('Use for next payment');
  await captureState('dashboard-next-payment-card', app.getText(/^Pays next$/));

  await app.getCard(BUSINESS_CREDIT).click();
  await app.pressButton('Remove');
  await captureState('card-detail-removal-sheet', 'Keep card');

  await app.pressButton('Remove card');
  await captureState('dashboard-card-removed', 'Card removed');
});

test('the customer and then the bank suspend a card', async ({ preview, captureState }) => {
  const { app, panel } = preview;
  const customer = await createCustomer([VISA, BUSINESS_CREDIT]);
  await preview.setUpWallet(customer);
  await app.getCard(VISA).click();
  await captureState('card-detail-default', 'Offline payments left');

  await app.pressButton('Suspend');
  await captureState('card-detail-suspended-by-user', 'You suspended this card');

  await panel.tapPhone({ amount: 4.2 });
  await captureState('pay-declined-card-suspended', 'This card is suspended');

  await app.pressButton('Done');
  await captureState('dashboard-suspended', 'Card is suspended');

  await app.getCard(VISA).click();
  await panel.runBankAction('Suspend', VISA.last4);
  await captureState('card-detail-suspended-by-bank', 'Your bank has suspended this card');

  await updateCard(process.env.BANK_URL!, getCardId(customer, VISA), { status: 'expired' });
  await captureState('card-detail-expired', 'This card has expired');
});
