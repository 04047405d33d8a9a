import type {
  BiometricPrompt,
  BiometryKind,
  CardEmulationStatus,
  Notice,
  Unsubscribe,
} from '../../src/platform/types';

/** What a person can set on the phone. */
export interface PhoneSwitches {
  isLocked: boolean;
  /** The app is in the foreground while it is open and the phone is unlocked. */
  isAppOpen: boolean;
  isOnline: boolean;
  nfcAvailability: CardEmulationStatus['availability'];
  isNfcOn: boolean;
  isDefaultWallet: boolean;
  isSecureNfcOn: boolean;
  areNoticesAllowed: boolean;
  hasScreenLock: boolean;
  isDeveloperModeOn: boolean;
  isRooted: boolean;
  biometryKind: BiometryKind | null;
  /** `prompt` shows `biometricPrompt` until `answerBiometricPrompt` is called. */
  biometricResponse: 'passed' | 'failed' | 'prompt';
  hasBiometricEnrolmentChanged: boolean;
  randomChallenge: 'never' | 'always' | 'random';
}

/** What the system shows on behalf of the app. */
export interface SystemDisplay {
  notices: Notice[];
  isUnlockRequested: boolean;
  biometricPrompt: BiometricPrompt | null;
  presentmentMessage: string | null;
  openedSettingsPage: string | null;
  dialedNumber: string | null;
}

export type FakePhoneState = PhoneSwitches & SystemDisplay;

export const DEFAULT_SWITCHES: PhoneSwitches = {
  isLocked: false,
  isAppOpen: true,
  isOnline: true,
  nfcAvailability: 'available',
  isNfcOn: true,
  isDefaultWallet: true,
  isSecureNfcOn: false,
  areNoticesAllowed: true,
  hasScreenLock: true,
  isDeveloperModeOn: false,
  isRooted: false,
  biometryKind: 'fingerprint',
  biometricResponse: 'passed',
  hasBiometricEnrolmentChanged: false,
  randomChallenge: 'never',
};

export const EMPTY_DISPLAY: SystemDisplay = {
  notices: [],
  isUnlockRequested: false,
  biometricPrompt: null,
  presentmentMessage: null,
  openedSettingsPage: null,
  dialedNumber: null,
};

type StateListener = (state: FakePhoneState, previousState: FakePhoneState) => void;

export interface PhoneStateStore {
  getState: () => FakePhoneState;
  update: (changes: Partial<FakePhoneState>) => void;
  subscribe: (listener: StateListener) => Unsubscribe;
}

export function createPhoneStateStore(switches: Partial<PhoneSwitches> = {}): PhoneStateStore {
  const listeners = new Set<StateListener>();
  let state: FakePhoneState = { ...DEFAULT_SWITCHES, ...switches, ...EMPTY_DISPLAY };

  return {
    getState: () => state,
    update(changes) {
      const previousState = state;
      const nextState = { ...state, ...changes };
      // Only a locked phone shows the unlock prompt.
      nextState.isUnlockRequested &&= nextState.isLocked;
      state = nextState;
      listeners.forEach((listener) => listener(nextState, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` when the value that `selectValue` returns changes. */
export function watchValue<Value>(
  phone: PhoneStateStore,
  selectValue: (state: FakePhoneState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return phone.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) {
      listener(selectValue(state));
    }
  });
}
