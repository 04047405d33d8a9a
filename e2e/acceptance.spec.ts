import { expect } from '@playwright/test';

import { createCustomer, test, VISA } from './support/fixtures';

test('a phone with no screen lock is blocked at launch', async ({ preview }) => {
  await preview.panel.setSwitch('Screen lock', false);

  await preview.restartApp();

  await expect(preview.app.getHeading('Set a screen lock to use the wallet')).toBeVisible();
  await expect(preview.app.getButton('Sign in with your bank')).toBeHidden();
});

test('a wallet with no cards shows the empty state with Add card', async ({ preview }) => {
  await preview.enrolPhone(await createCustomer());

  await expect(preview.app.getHeading('No cards yet')).toBeVisible();
  await expect(preview.app.getButton('Add card')).toBeVisible();
});

test('Add card in airplane mode shows the offline message and adds nothing', async ({
  preview,
}) => {
  const { app, panel } = preview;
  await preview.enrolPhone(await createCustomer());
  await panel.setSwitch('Network', false);

  await app.pressButton('Add card');

  await expect(app.getText('Connect to the internet to add a card.')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getHeading('No cards yet')).toBeVisible();
});

test('12 EUR on a locked phone is approved and adds to the screen-on total', async ({
  preview,
}) => {
  const { panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Locked', true);

  expect(await panel.tapPhone({ amount: 12 })).toBe('Approved');

  await expect(panel.getReadout('Screen-on total')).toHaveText('€12.00');
});

test('10 EUR at a screen-on total of 60 needs an unlock, then resets it', async ({ preview }) => {
  const { panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Locked', true);
  await panel.makePayments(4, { amount: 15 });
  await expect(panel.getReadout('Screen-on total')).toHaveText('€60.00');

  expect(await panel.tapPhone({ amount: 10 })).toBe('See phone');
  await expect(preview.notices.first()).toContainText('Unlock your phone to pay');
  await preview.answerPrompt('Unlock');

  expect(await panel.tapPhone({ amount: 10 })).toBe('Approved');
  await expect(panel.getReadout('Screen-on total')).toHaveText('€0.00');
});

test('Confirm payment with biometrics covers one 150 EUR payment', async ({ preview }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer(), { useBiometrics: true });
  await app.pressButton('Confirm payment');
  await preview.answerPrompt('Touch the sensor');
  await expect(app.getText('Your next payment is confirmed')).toBeVisible();

  expect(await panel.tapPhone({ amount: 150 })).toBe('Approved');
  expect(await panel.tapPhone({ amount: 150 })).toBe('See phone');

  await preview.answerPrompt('Use PIN');
  await expect(app.getHeading('Enter your app PIN')).toBeVisible();
});

test('secure mode hides Confirm payment and asks for the PIN for 5 EUR', async ({ preview }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await expect(app.getButton('Confirm payment')).toBeVisible();

  await app.enableSecureMode();

  await expect(app.getButton('Confirm payment')).toBeHidden();
  expect(await panel.tapPhone({ amount: 5 })).toBe('See phone');
  await expect(app.getHeading('Enter your app PIN')).toBeVisible();
});

test('five wrong PINs show the Locked screen, also after a restart', async ({ preview }) => {
  const { app } = preview;
  await preview.setUpWallet(await createCustomer());
  await app.pressButton('Confirm payment');

  await app.enterWrongPins(5);

  await expect(app.getHeading('Your wallet is locked')).toBeVisible();
  await preview.restartApp();
  await expect(app.getHeading('Your wallet is locked')).toBeVisible();
});

test('History shows the newest 20 of 25 payments over 40 days', async ({ preview }) => {
  const { app, panel } = preview;
  const oldAgesDays = [40, 35, 31, 25, 20];
  const expectedAgesDays = Array.from({ length: 20 }, (_, index) => index);
  await preview.setUpWallet(await createCustomer());
  for (const ageDays of [...oldAgesDays, ...expectedAgesDays.toReversed()]) {
    await panel.setDateOffset(-ageDays);
    await expect(panel.getReadout('Payment keys')).not.toHaveText('0');
    await panel.makePayments(1, { amount: 1, merchant: `Kiosk ${ageDays} days ago` });
  }
  await app.pressButton('Done');

  await app.openTab('History');

  await expect(app.getPaymentRows()).toHaveText(
    expectedAgesDays.map((ageDays) => new RegExp(`Kiosk ${ageDays} days ago`)),
  );
});

test('a card with no keys is declined offline and pays after reconnecting', async ({ preview }) => {
  const { app, panel } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Network', false);
  await panel.makePayments(10, { amount: 1 });

  expect(await panel.tapPhone({ amount: 1 })).toBe('Declined by phone');
  await expect(app.getText('Connect briefly to refresh this card')).toBeVisible();

  await panel.setSwitch('Network', true);
  await expect(panel.getReadout('Payment keys')).toHaveText('10');
  expect(await panel.tapPhone({ amount: 1 })).toBe('Approved');
});

test('a card removed on one phone stays on the other', async ({ preview, secondPreview }) => {
  const customer = await createCustomer();
  await preview.setUpWallet(customer);
  await secondPreview.setUpWallet(customer);
  const removal = preview.page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.ok(),
  );

  await preview.app.removeCard(VISA);
  await removal;

  await expect(preview.app.getHeading('No cards yet')).toBeVisible();
  await expect(secondPreview.app.getCard(VISA)).toBeVisible();
  expect(await secondPreview.panel.tapPhone({ amount: 12 })).toBe('Approved');
});
