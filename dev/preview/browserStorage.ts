import type { KeyValueStorage, PlatformAdapters } from '../../src/platform/types';
import type { PhoneSwitches } from '../fakes/phoneState';

const SETTINGS_KEY = 'phone';

/** The properties of the simulated phone, which outlast a reload as its storage does. */
export interface PhoneSettings {
  os: PlatformAdapters['os'];
  hardwareId: string;
  dateOffsetDays: number;
  switches: Partial<PhoneSwitches>;
}

const NEW_PHONE: PhoneSettings = {
  os: 'android',
  hardwareId: crypto.randomUUID(),
  dateOffsetDays: 0,
  switches: { biometricResponse: 'prompt' },
};

export function readPhoneSettings(): PhoneSettings {
  const text = localStorage.getItem(SETTINGS_KEY);
  return text === null ? NEW_PHONE : (JSON.parse(text) as PhoneSettings);
}

export function updatePhoneSettings(changes: Partial<PhoneSettings>): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readPhoneSettings(), ...changes }));
}

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}
