import { createCustomer, test, VISA } from './support/fixtures';
import { LARGE_SALE } from './support/payments';
import { deferRequests, SYNC_URL } from './support/routes';

/** The preview's lock screen always covers the app. */
const HIDE_LOCK_SCREEN_CSS = `
  .wallpaper { display: none }
  .wallpaper ~ .status-bar { color: inherit }
  .phone:has(.wallpaper) .app { visibility: visible }
`;

test('a locked phone reaches the screen-on total', async ({ preview, page, captureState }) => {
  const { panel, notices } = preview;
  await preview.setUpWallet(await createCustomer());
  await panel.setSwitch('Locked', true);
  const resumeSync = await deferRequests(page, SYNC_URL);
  await panel.makePayments(1, { amount: 12.4, merchant: 'Station Kiosk' });
  await captureState('notice-waiting', notices.getByText('Waiting for bank'));

  resumeSync();
  await captureState('notice-approved', notices.getByText('Approved'));

  await panel.makePayments(3, { amount: 14.5 });
  await captureState(
    'notice-may-need-unlock',
    notices.first().getByText(/Approved.*may need an unlock/),
  );

  await panel.tapPhone({ amount: 10 });
  await preview.answerPrompt('Cancel');
  await captureState('notice-unlock-request', notices.getByText('Unlock your phone to pay'));

  await page.addStyleTag({ content: HIDE_LOCK_SCREEN_CSS });
  await captureState('pay-unlock-request', 'Unlock your phone to pay');

  await panel.setSwitch('Locked', false);
  await captureState('pay-tap-again-after-unlock', 'Tap again to pay');
});

test('a closed app reports taps that do not pay', async ({ preview, captureState }) => {
  const { panel, notices } = preview;
  const sale = { amount: 24.5 };
  await preview.setUpWallet(await createCustomer([{ ...VISA, availableEurCents: 1000 }]));
  await panel.setSwitch('Locked', true);
  await panel.tapPhone(LARGE_SALE);
  await preview.answerPrompt('Cancel');
  await captureState('notice-pin-request', notices.getByText('Confirm with your PIN'));

  await panel.setSwitch('App open', false);
  await panel.tapPhone(sale);
  await preview.answerPrompt('Unlock');
  await captureState('notice-tap-again', notices.getByText('Tap again to pay'));

  await panel.tapPhone(sale);
  await captureState('notice-declined', notices.getByText('enough money'));

  await panel.setSwitch('Developer mode', true);
  await panel.tapPhone({ amount: 4.2 });
  await captureState('notice-device-check-failed', notices.getByText('failed a security check'));
});
