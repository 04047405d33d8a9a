import type { components } from '../../src/core/api/schema';
import { getAppFrame } from './support/capture';
import { createCustomer, discardErrors, PERSONAL_CREDIT, test, VISA } from './support/fixtures';
import { editSyncResponses } from './support/routes';

type DeclineReason = components['schemas']['DeclineReason'];

const BANK_DECLINES: [name: string, declineReason: DeclineReason, expectedText: string][] = [
  ['limit-exceeded', 'limit_exceeded', 'spending limit'],
  ['suspected-fraud', 'suspected_fraud', 'to protect you'],
  ['card-inactive', 'card_inactive', 'no longer valid'],
  ['device-inactive', 'device_inactive', 'locked or was removed'],
  ['key-expired', 'key_expired', 'needed refreshing'],
  ['not-verified', 'invalid_cryptogram', 'couldn’t verify this tap'],
  ['by-bank', 'issuer_declined', 'Your bank declined this'],
];

test('the bank declines a payment', async ({ preview, captureState }) => {
  await preview.setUpWallet(
    await createCustomer([{ ...VISA, availableEurCents: 1000 }, PERSONAL_CREDIT]),
  );
  await preview.panel.tapPhone({ amount: 24.5 });
  await captureState('pay-declined-insufficient-funds', 'enough money');

  for (const [name, declineReason, expectedText] of BANK_DECLINES) {
    await editSyncResponses(preview, ({ transactions }) =>
      transactions.forEach((transaction) => (transaction.declineReason = declineReason)),
    );
    await captureState(`pay-declined-${name}`, expectedText);
  }
});

test('a wallet with no card declines a tap', async ({ preview, captureState }) => {
  await preview.enrolPhone(await createCustomer());

  await preview.panel.tapPhone({ amount: 4.2 });

  await captureState('pay-declined-no-card', 'Add a card to pay');
});

test('a phone with full storage declines a tap', async ({ preview, page, captureState }) => {
  await preview.setUpWallet(await createCustomer());
  await preview.panel.setSwitch('Network', false);
  await getAppFrame(page).evaluate(() => {
    const setItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      if (key.includes('/payment')) {
        throw new Error('Injected storage fault');
      }
      setItem(key, value);
    };
  });

  await preview.panel.tapPhone({ amount: 4.2 });

  await captureState('pay-declined-storage-failed', 'couldn’t save the payment');
  discardErrors(preview, 'Injected storage fault');
});
