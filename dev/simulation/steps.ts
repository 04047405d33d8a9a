import type { PhoneSwitches } from '../fakes/phoneState';
import type { Sale } from '../terminal/terminal';

export interface Tap {
  kind: 'tap';
  sale: Sale;
  /** The result of the random draw, if the wallet makes one. */
  isChallenged: boolean;
  /** Occurs once the phone has received `commandCount` commands. */
  event: { kind: 'loseLink' | 'deliverResponses'; commandCount: number } | null;
  /** The terminal keeps the cryptogram until a `presentCryptograms` action. */
  isPresentationDelayed: boolean;
}

export interface Authentication {
  kind: 'authenticate';
  method: 'pin' | 'biometrics';
  isCorrect: boolean;
  purpose: 'unlockApp' | 'confirmPayment' | 'confirmTap' | 'enableQuickMode';
  /** Occurs while the PIN is being hashed or the biometric prompt is open. */
  interruption: { kind: 'lockPhone' } | DeviceCheckFailure | null;
}

export interface DeviceCheckFailure {
  kind: 'failDeviceCheck';
  switches: Partial<PhoneSwitches>;
}

export interface CardChange {
  kind: 'changeCard';
  change: 'setDefault' | 'suspend' | 'remove' | 'resume' | 'useForNextPayment';
  cardIndex: number;
}

export type Action =
  | Tap
  | Authentication
  | DeviceCheckFailure
  | CardChange
  | { kind: 'lockPhone' }
  | { kind: 'unlockPhone'; isAppOpen: boolean }
  | { kind: 'passDeviceCheck' }
  | { kind: 'enableSecureMode' }
  | { kind: 'addCard' }
  | { kind: 'setOnline'; isOnline: boolean }
  | { kind: 'deliverResponses' }
  | { kind: 'reconnect' }
  | { kind: 'advanceTime'; durationMs: number }
  | { kind: 'setDate'; offsetMs: number }
  | { kind: 'restart' }
  | { kind: 'presentCryptograms' }
  | { kind: 'unlockBySupport' };

export interface StorageFault {
  /** Counts the step's calls to AsyncStorage and the keychain together. */
  callIndex: number;
  kind: 'reject' | 'kill';
  /** The call takes effect before the fault. */
  isApplied: boolean;
}

export interface NetworkFault {
  requestIndex: number;
  kind:
    'lostRequest' | 'duplicatedRequest' | 'lostResponse' | 'delayedResponse' | 'duplicatedResponse';
}

export interface Step {
  action: Action;
  storageFault: StorageFault | null;
  networkFault: NetworkFault | null;
}
