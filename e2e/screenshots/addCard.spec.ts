import { PROVISIONING_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../../src/core/api/sendRequest';
import type { WalletApp } from '../support/walletApp';
import { ALL_CARDS, createCustomer, test, VISA } from './support/fixtures';
import { deferRequests, editSyncResponses, rejectRequests, type ErrorCode } from './support/routes';
import { expireTimers } from './support/timers';

const ELIGIBLE_CARDS_URL = '**/api/cards/eligible';
const REFUSALS: [name: string, code: ErrorCode, expectedText: string][] = [
  ['not-eligible', 'card_not_eligible', 'This card is not eligible'],
  ['duplicate', 'card_already_in_wallet', 'This card is already in this wallet'],
  ['wallet-full', 'card_limit_reached', 'This wallet is full'],
  ['suspended', 'card_suspended_by_issuer', 'Your bank has suspended this card'],
  ['terms-outdated', 'terms_outdated', 'The wallet terms have changed'],
  ['by-bank', 'provisioning_refused', 'Your bank couldn’t add this card'],
  ['not-found', 'not_found', 'no longer available'],
  ['rate-limited', 'rate_limited', 'Too many attempts'],
];

async function submitSelectedCard(app: WalletApp): Promise<void> {
  await app.frame.getByRole('checkbox').check();
  await app.pressButton('Add card');
}

test('a customer adds a first card and sets up the phone', async ({ preview, captureState }) => {
  const { app, panel } = preview;
  await panel.setSwitch('Default wallet', false);
  await panel.setSwitch('Notices allowed', false);
  await preview.enrolPhone(await createCustomer(ALL_CARDS));
  await captureState('dashboard-empty', 'No cards yet');

  await app.pressButton('Add card');
  await captureState('add-card-list', 'Choose a card');

  await app.frame.getByRole('link', { name: 'wallet terms' }).click();
  await captureState('add-card-terms', app.getHeading('Wallet terms'));

  await app.pressButton('Back');
  await submitSelectedCard(app);
  await captureState('add-card-success', 'Card added');

  await app.pressButton('Continue');
  await captureState('add-card-setup-default-wallet', 'Make Taplet your default wallet');

  await app.pressButton('Set as default wallet');
  await captureState('add-card-setup-notices', 'See every payment');

  await app.pressButton('Turn on notifications');
  await captureState('add-card-setup-complete', 'You’re all set');
});

test('the card list fails to load, then is empty', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  await preview.enrolPhone(await createCustomer([{ ...VISA, isEligible: false }]));
  await deferRequests(page, ELIGIBLE_CARDS_URL);
  await app.pressButton('Add card');
  await captureState('add-card-loading', app.frame.getByLabel('Loading'));

  await expireTimers(page, REQUEST_TIMEOUT_MS);
  await captureState('add-card-loading-timeout', 'This is taking too long');

  await rejectRequests(page, ELIGIBLE_CARDS_URL, 'service_unavailable', 503);
  await app.pressButton('Try again');
  await captureState('add-card-unavailable', 'We can’t reach your bank');

  await panel.setSwitch('Network', false);
  await app.pressButton('Try again');
  await captureState('add-card-offline', 'Connect to the internet to add a card');

  await page.unroute(ELIGIBLE_CARDS_URL);
  await panel.setSwitch('Network', true);
  await captureState('add-card-none-eligible', 'No cards to add');
});

test('provisioning outlasts its timeout', async ({ preview, page, captureState }) => {
  const { app } = preview;
  await preview.enrolPhone(await createCustomer());
  await editSyncResponses(preview, ({ walletCards }) =>
    walletCards.forEach((card) =>
      Object.assign(card, { status: 'provisioning', tokenLast4: null }),
    ),
  );
  await app.pressButton('Add card');
  await submitSelectedCard(app);
  // The timeout starts with the sync that lists the card in the panel.
  await page.getByRole('group', { name: `Card ${VISA.last4}` }).waitFor();
  await captureState('add-card-provisioning', 'Adding your card');

  await expireTimers(page, PROVISIONING_TIMEOUT_MS);
  await captureState('add-card-provisioning-timeout', 'Your bank hasn’t answered yet');

  await app.pressButton('Back');
  await captureState('dashboard-provisioning', 'Being added');

  await app.getCard(VISA).click();
  await captureState('card-detail-provisioning', 'Card details');
});

test('the server refuses a card', async ({ preview, page, captureState }) => {
  const { app } = preview;
  await preview.enrolPhone(await createCustomer());
  for (const [name, code, expectedText] of REFUSALS) {
    await rejectRequests(page, '**/api/wallet-cards', code);
    await app.pressButton('Add card');
    await submitSelectedCard(app);
    await captureState(`add-card-refused-${name}`, expectedText);
    await app.pressButton('Back');
  }
});
