import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { createCustomer, MASTERCARD, test, VISA } from './support/fixtures';

test('the Dashboard has no WCAG A or AA violation', async ({ preview, page }) => {
  await preview.setUpWallet(await createCustomer([VISA, MASTERCARD]));
  await expect(preview.app.getText('Ready to pay')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

  expect(violations).toEqual([]);
});
