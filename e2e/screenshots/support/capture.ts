import path from 'node:path';

import { expect, test, type Frame, type Page, type ViewportSize } from '@playwright/test';

import { findViolations } from './accessibility';

export type ColorScheme = 'light' | 'dark';

export const REGULAR_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const HIDE_PANEL_BUTTON_CSS = '.status-bar button { visibility: hidden }';

export function getImagePath(fileName: string): string {
  return path.join(test.info().project.outputDir, fileName);
}

export function getAppFrame(page: Page): Frame {
  return page.frame({ url: '**/app.html' })!;
}

/** Resolves when the app's document has not changed for two animation frames. */
function waitForStableLayout(page: Page): Promise<void> {
  return getAppFrame(page).evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 2) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

export async function takeScreenshot(page: Page, imagePath?: string): Promise<Buffer> {
  await waitForStableLayout(page);
  return page.screenshot({ path: imagePath, caret: 'initial', style: HIDE_PANEL_BUTTON_CSS });
}

async function checkAccessibility(page: Page, label: string, ruleIds?: string[]): Promise<void> {
  const loadedFrames = page.frames().filter((frame) => frame.url().startsWith('http'));
  const violations = await Promise.all(loadedFrames.map((frame) => findViolations(frame, ruleIds)));
  expect.soft(violations.flat(), `axe violations in ${label}`).toEqual([]);
}

/** Writes `<name>.<width>.<colorScheme>.png` for each of `sizes`, and runs axe in both themes. */
export async function captureVariants(
  page: Page,
  name: string,
  sizes: ViewportSize[] = [REGULAR_SIZE, SMALL_SIZE],
): Promise<void> {
  const initialSize = page.viewportSize()!;

  async function captureSizes(colorScheme: ColorScheme, orderedSizes: ViewportSize[]) {
    for (const size of orderedSizes) {
      await page.setViewportSize(size);
      await takeScreenshot(page, getImagePath(`${name}.${size.width}.${colorScheme}.png`));
    }
  }

  await page.mouse.move(0, 0);
  await captureSizes('light', sizes.toReversed());
  await checkAccessibility(page, `${name} (light)`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForStableLayout(page);
  // The themes differ only in color.
  await checkAccessibility(page, `${name} (dark)`, ['color-contrast', 'link-in-text-block']);
  await captureSizes('dark', sizes);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(initialSize);
}
