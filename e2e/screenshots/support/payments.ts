import { expect } from '@playwright/test';

import type { TerminalInput } from '../../support/controlPanel';
import type { Preview } from '../../support/preview';
import { BUSINESS_CREDIT, createCustomer, VISA } from './fixtures';

export const LARGE_SALE = { amount: 150, merchant: 'Garden Centre' };

const PAST_SALES: [ageDays: number, time: string, sale: TerminalInput][] = [
  [4, '06:47', { amount: 32, merchant: 'Airport Taxi' }],
  [4, '10:18', { amount: 185, merchant: 'Kavárna Na Rohu', currency: 'CZK', country: 'Czechia' }],
  [1, '13:05', { amount: 24.95, merchant: 'Canal Books', isRefund: true }],
  [1, '18:40', { amount: 31.6, merchant: 'Market Hall' }],
  [0, '07:55', { amount: 2.1, merchant: 'Station Kiosk' }],
  [0, '08:12', { amount: 4.2, merchant: 'Corner Bakery' }],
];

function setPhoneTime({ page }: Preview, ageDays: number, time: string): Promise<void> {
  const date = new Date(`${new Date().toDateString()} ${time}`);
  return page.clock.setSystemTime(date.setDate(date.getDate() - ageDays));
}

/** Ends on the Dashboard at 09:41, with two cards and payments on three days. */
export async function setUpWalletWithHistory(preview: Preview): Promise<void> {
  const { app, panel } = preview;
  // The app must start on the clock that it will keep.
  await setPhoneTime(preview, 4, '06:00');
  await preview.restartApp();
  await preview.setUpWallet(await createCustomer([VISA, BUSINESS_CREDIT]));
  for (const [ageDays, time, sale] of PAST_SALES) {
    await setPhoneTime(preview, ageDays, time);
    await panel.makePayments(1, sale);
  }
  await expect(app.getHeading('Payment approved')).toBeVisible();
  await setPhoneTime(preview, 0, '09:41');
  await app.pressButton('Done');
}
