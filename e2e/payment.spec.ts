import { expect } from '@playwright/test';

import { requestAuthorization } from '../dev/bank/cardHostClient';
import { createCustomer, MASTERCARD, test, VISA } from './support/fixtures';

const CARD_HOST_URL = '**/card-host/authorizations';

for (const card of [VISA, MASTERCARD]) {
  test(`a locked phone pays with ${card.network} and shows the bank's approval`, async ({
    preview,
  }) => {
    const { app, panel } = preview;
    await preview.signIn(await createCustomer([card]));
    await app.setPin();
    await app.addCard(card);
    await panel.setSwitch('Locked', true);

    expect(await panel.tapPhone({ amount: 12, merchant: 'Café Noord' })).toBe('Approved');

    await expect(preview.notices).toHaveText([/Approved: €12.00 at Café Noord/]);
    await panel.setSwitch('Locked', false);
    await app.unlockWithPin();
    await app.openTab('History');
    await expect(app.getPaymentRows()).toHaveAccessibleName(/^Café Noord, €12.00, Approved/);
  });
}

test('the bank declines a replayed cryptogram', async ({ preview, page }) => {
  await preview.setUpWallet(await createCustomer());
  const request = page.waitForRequest(CARD_HOST_URL);
  await preview.panel.makePayments(1, { amount: 12 });

  const result = await requestAuthorization(process.env.BANK_URL!, (await request).postDataJSON());

  expect(result).toEqual({ status: 'declined', declineReason: 'key_already_used' });
});

test('the bank declines an amount that was changed after the tap', async ({ preview, page }) => {
  await preview.setUpWallet(await createCustomer());
  await page.route(CARD_HOST_URL, (route, request) =>
    route.continue({ postData: { ...request.postDataJSON(), amountMinor: 120_000 } }),
  );

  expect(await preview.panel.tapPhone({ amount: 12 })).toBe('Declined: transaction_mismatch');
});

test('a payment above the balance is declined with the reason', async ({ preview }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer([{ ...VISA, availableEurCents: 1000 }]));

  expect(await panel.tapPhone({ amount: 12 })).toBe('Declined: insufficient_funds');

  await expect(app.getText('Payment declined')).toBeVisible();
  await expect(app.getText('There isn’t enough money available on this card.')).toBeVisible();
});

test('a terminal abroad that requires verification needs one PIN entry', async ({ preview }) => {
  const { app, panel } = preview;
  const sale = { amount: 8, currency: 'GBP', country: 'United Kingdom', verificationLimit: 5 };
  await preview.setUpWallet(await createCustomer([MASTERCARD]));
  expect(await panel.tapPhone(sale)).toBe('See phone');

  await app.enterPin();

  await expect(app.getText('Tap again to pay')).toBeVisible();
  expect(await panel.tapPhone(sale)).toBe('Approved');
});

test('a refund is approved as a refund', async ({ preview }) => {
  await preview.setUpWallet(await createCustomer());

  await preview.panel.tapPhone({ amount: 40, isRefund: true });

  await expect(preview.app.getText('Refund approved')).toBeVisible();
});

test('an iPhone pays from the Pay action', async ({ preview }) => {
  const { app, panel } = preview;
  await panel.selectSystem('iOS');
  await preview.setUpWallet(await createCustomer());
  const paymentSheet = preview.page.getByRole('dialog', {
    name: 'Hold your phone to the terminal',
  });
  await app.pressButton('Pay');
  await expect(paymentSheet).toBeVisible();

  await panel.tapPhone({ amount: 12 });

  await expect(paymentSheet).toBeHidden();
  await expect(app.getText('Payment approved')).toBeVisible();
});
