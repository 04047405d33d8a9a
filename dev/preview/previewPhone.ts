import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { createBrowserStorage, readPhoneSettings, updatePhoneSettings } from './browserStorage';
import { createSignInSheet } from './signInSheet';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A fake phone on the browser's storage and network. */
export function createPreviewPhone(signInDialog: HTMLDialogElement): FakePhone {
  const { os, hardwareId, switches } = readPhoneSettings();
  const phone = createFakePhone({
    os,
    switches,
    apiBaseUrl: `${location.origin}/api`,
    transport: { fetch: (request) => fetch(request), createSocket: (url) => new WebSocket(url) },
    signInBrowser: createSignInSheet(signInDialog),
    storage: createBrowserStorage('storage'),
    keychain: createBrowserStorage('keychain'),
    clock: {
      getTimeMs: () => Date.now() + readPhoneSettings().dateOffsetDays * DAY_MS,
      getElapsedMs: () => performance.now(),
    },
  });
  phone.platform.deviceIdentity.getHardwareId = async () => hardwareId;

  updatePhoneSettings({ hardwareId });
  phone.subscribe((state) => updatePhoneSettings({ switches: state }));
  return phone;
}
