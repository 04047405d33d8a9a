import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { addCustomer } from '../../dev/bank/backOfficeClient';
import { buildCard, type BankCard, type Customer } from '../../dev/bank/customers';
import { Preview } from './preview';

export const VISA = buildCard({ last4: '4821', network: 'visa' });
export const MASTERCARD = buildCard({ last4: '7306', network: 'mastercard' });

/** Adds a customer to the dev bank. No two tests share one. */
export async function createCustomer(cards: BankCard[] = [VISA]): Promise<Customer> {
  const id = randomUUID().slice(0, 8);
  const customer = { id, name: `Customer ${id}`, description: 'Created by a test', cards };
  await addCustomer(process.env.BANK_URL!, customer);
  return customer;
}

export const test = base.extend<{ preview: Preview; secondPreview: Preview }>({
  /** A new phone. An uncaught error or a crash report on it fails the test. */
  async preview({ page }, use) {
    const preview = await Preview.open(page);
    await use(preview);
    expect(preview.errors).toEqual([]);
  },
  async secondPreview({ browser }, use) {
    const page = await browser.newPage();
    await use(await Preview.open(page));
    await page.close();
  },
});
