import { expect, type Locator } from '@playwright/test';

import { buildCard } from '../../../dev/bank/customers';
import { test as base, VISA } from '../../support/fixtures';
import type { Preview } from '../../support/preview';
import { captureVariants } from './capture';
import { suspendLongTimers } from './timers';

export { createCustomer, VISA } from '../../support/fixtures';

export const PERSONAL_CREDIT = buildCard({
  last4: '1186',
  network: 'mastercard',
  funding: 'credit',
});
const BUSINESS_DEBIT = buildCard({ last4: '5502', kind: 'business' });
export const BUSINESS_CREDIT = buildCard({ ...PERSONAL_CREDIT, last4: '7730', kind: 'business' });
export const ALL_CARDS = [VISA, BUSINESS_CREDIT, PERSONAL_CREDIT, BUSINESS_DEBIT];

/** Removes the reports of an injected fault. Any other error still fails the test. */
export function discardErrors({ errors }: Preview, faultMessage: string): void {
  errors.push(...errors.splice(0).filter((message) => !message.includes(faultMessage)));
}

/** `expected` identifies the state: an element, or a text in the app. */
type CaptureState = (name: string, expected: Locator | string) => Promise<void>;

export const test = base.extend<{ captureState: CaptureState }>({
  async page({ page }, use) {
    await suspendLongTimers(page);
    await use(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  async captureState({ preview: { app, page } }, use) {
    await use(async (name, expected) => {
      const locator = (typeof expected === 'string' ? app.getText(expected) : expected).first();
      await expect(locator, `state ${name} is reached`).toBeVisible();
      await captureVariants(page, name);
      await expect(locator, `state ${name} lasts until its capture ends`).toBeVisible();
    });
  },
});
