import type { Page } from '@playwright/test';

import type { components } from '../../../src/core/api/schema';
import type { SyncResponse } from '../../../src/core/api/types';
import type { Preview } from '../../support/preview';

export type ErrorCode = components['schemas']['ErrorCode'];

export const SYNC_URL = '**/api/sync';

/** Leaves requests to `url` pending until the returned function is called. */
export async function deferRequests(page: Page, url: string): Promise<() => void> {
  let resumeRequests!: () => void;
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(url, (route) => resumption.then(() => route.continue()));
  return resumeRequests;
}

export async function rejectRequests(
  page: Page,
  url: string,
  code: ErrorCode,
  status = 409,
): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status, json: { code } }));
}

/** Applies `editResponse` to the server's sync responses from now on, and starts a sync. */
export async function editSyncResponses(
  { page, panel }: Preview,
  editResponse: (response: SyncResponse) => void,
): Promise<void> {
  await page.route(SYNC_URL, async (route) => {
    const json = await (await route.fetch()).json();
    editResponse(json);
    await route.fulfill({ json });
  });
  await panel.setSwitch('Network', false);
  await panel.setSwitch('Network', true);
}
