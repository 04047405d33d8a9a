import { expect } from '@playwright/test';

import { createCustomer, test, VISA } from './support/fixtures';

test("support's unlock reaches the Locked screen", async ({ preview, page }) => {
  const { app, panel } = preview;
  await preview.enrolPhone(await createCustomer());
  await preview.restartApp();
  await app.enterWrongPins(4);
  await Promise.all([page.waitForResponse('**/lock'), app.enterWrongPins(1)]);
  await expect(app.getHeading('Your wallet is locked')).toBeVisible();

  expect(await panel.runBankAction('Support unlock')).toBe('Done');

  await expect(app.getText('5 attempts left')).toBeVisible();
  await app.unlockWithPin();
});

test("the bank's suspension reaches the phone and stops the card", async ({ preview }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer());

  await panel.runBankAction('Suspend');

  await expect(app.getCard(VISA)).toHaveAccessibleName(/Suspended/);
  expect(await panel.tapPhone({ amount: 12 })).toBe('Declined by phone');
  await expect(app.getText('This card is suspended')).toBeVisible();
});

test('Forgot PIN sets a new PIN after a bank sign-in and keeps the cards', async ({ preview }) => {
  const { app } = preview;
  const customer = await createCustomer();
  await preview.setUpWallet(customer);
  await preview.restartApp();

  await app.pressButton('Forgot PIN?');
  await preview.chooseCustomer(customer);
  await app.setPin({ pin: '480265' });

  await preview.restartApp();
  await app.unlockWithPin('480265');
  await expect(app.getCard(VISA)).toBeVisible();
});

test("Forgot PIN as another customer does not open the first one's cards", async ({ preview }) => {
  const { app } = preview;
  const otherCustomer = await createCustomer();
  await preview.setUpWallet(await createCustomer());
  await preview.restartApp();

  await app.pressButton('Forgot PIN?');
  await preview.chooseCustomer(otherCustomer);
  await app.setPin();

  await expect(app.getHeading('No cards yet')).toBeVisible();
});

test('a removed device returns to Sign-in', async ({ preview }) => {
  await preview.setUpWallet(await createCustomer());

  await preview.panel.runBankAction('Remove device');

  await expect(preview.app.getButton('Sign in with your bank')).toBeVisible();
});

test('the bank declines the keys of a removed device that stays offline', async ({ preview }) => {
  const { panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Network', false);

  await panel.runBankAction('Remove device');

  expect(await panel.tapPhone({ amount: 12 })).toBe('Declined: device_inactive');
});

test('the customer gets an e-mail when a card is added', async ({ preview, request }) => {
  const customer = await createCustomer();

  await preview.setUpWallet(customer);

  const mailUrl = `${process.env.INBOX_URL}/email?to.address=${customer.id}@example.com`;
  await expect
    .poll(async () => (await request.get(mailUrl)).json())
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining(VISA.last4) }));
});

test("FAQ shows the bank's page", async ({ preview }) => {
  const { app } = preview;
  await preview.enrolPhone(await createCustomer());

  await app.openTab('Settings');
  await app.pressButton('FAQ');

  await expect(app.frame.getByTitle('FAQ').contentFrame().getByText('How do I pay?')).toBeVisible();
});
