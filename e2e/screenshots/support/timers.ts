import type { Page } from '@playwright/test';

import { getAppFrame } from './capture';

const TOAST_DURATION_MS = 4000;

declare const window: Window & { expireTimers: (maxDelayMs: number) => void };

/**
 * Makes timers as long as a toast's or longer wait for `expireTimers`, so that no state ends while
 * a slow machine captures it. Pausing Playwright's clock would also stop layout and axe.
 */
export async function suspendLongTimers(page: Page): Promise<void> {
  await page.addInitScript((minDelayMs) => {
    const { setTimeout, clearTimeout } = window;
    const timers = new Map<number | undefined, { callback: () => void; delayMs: number }>();

    window.setTimeout = (callback: () => void, delayMs = 0, ...parameters: unknown[]) => {
      if (delayMs < minDelayMs) {
        return setTimeout(callback, delayMs, ...parameters);
      }
      const id = setTimeout(() => undefined);
      timers.set(id, { callback, delayMs });
      return id;
    };
    window.clearTimeout = (id) => {
      timers.delete(id);
      clearTimeout(id);
    };
    window.expireTimers = (maxDelayMs) => {
      for (const [id, timer] of [...timers]) {
        if (timer.delayMs <= maxDelayMs && timers.delete(id)) {
          timer.callback();
        }
      }
    };
  }, TOAST_DURATION_MS);
}

/** Runs the app's pending timers whose delay is at most `maxDelayMs`. */
export function expireTimers(page: Page, maxDelayMs: number): Promise<void> {
  return getAppFrame(page).evaluate((value) => window.expireTimers(value), maxDelayMs);
}

export function dismissToast(page: Page): Promise<void> {
  return expireTimers(page, TOAST_DURATION_MS);
}
