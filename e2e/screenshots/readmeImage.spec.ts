import { expect, type Page } from '@playwright/test';

import { PIN } from '../support/walletApp';
import { getImagePath, REGULAR_SIZE, takeScreenshot, type ColorScheme } from './support/capture';
import { test } from './support/fixtures';
import { LARGE_SALE, setUpWalletWithHistory } from './support/payments';

const MAX_IMAGE_BYTES = 400_000;
const MONTAGE_CSS = `
  body { margin: 0 }
  main { display: inline-flex; gap: 40px; padding: 56px; border-radius: 32px; background: #f7c645 }
  img { width: ${REGULAR_SIZE.width}px; border: 8px solid #24292e; border-radius: 48px }
`;

async function renderPhone(page: Page, colorScheme: ColorScheme): Promise<string> {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  const image = await takeScreenshot(page);
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
}

test('screens.png shows five main screens', async ({ preview, page, context }) => {
  const { app, panel } = preview;
  await setUpWalletWithHistory(preview);
  await page.setViewportSize(REGULAR_SIZE);
  await expect(app.getText('Ready to pay')).toBeVisible();
  const dashboard = await renderPhone(page, 'light');

  await panel.tapPhone(LARGE_SALE);
  await app.enterPin(PIN.slice(0, 4));
  const pinPrompt = await renderPhone(page, 'dark');

  await app.enterPin(PIN.slice(4));
  await expect(app.getHeading('Tap again to pay')).toBeVisible();
  const tapAgain = await renderPhone(page, 'light');

  await panel.makePayments(1, LARGE_SALE);
  await expect(app.getHeading('Payment approved')).toBeVisible();
  const result = await renderPhone(page, 'dark');

  await app.pressButton('Done');
  await app.openTab('History');
  const history = await renderPhone(page, 'light');

  const montagePage = await context.newPage();
  await montagePage.setContent(
    `<style>${MONTAGE_CSS}</style><main>${dashboard}${pinPrompt}${tapAgain}${result}${history}</main>`,
  );
  const image = await montagePage
    .getByRole('main')
    .screenshot({ path: getImagePath('screens.png'), omitBackground: true });
  expect(image.length).toBeLessThan(MAX_IMAGE_BYTES);
});
