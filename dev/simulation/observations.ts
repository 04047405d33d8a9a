import type { AuthLevel } from '../../src/core/payment/types';
import type { Sale } from '../terminal/terminal';
import type { Authentication } from './steps';

/** What the bank reads from a cryptogram that it has verified. */
export interface Cryptogram {
  walletCardId: string;
  atc: number;
  level: AuthLevel;
}

export interface TapObservation {
  kind: 'tapEnded';
  sale: Sale;
  isPhoneLocked: boolean;
  /** Set if one left the phone, even if the link was lost before the terminal received it. */
  cryptogram: Cryptogram | null;
  /** The wallet drew a challenge, and the terminal showed "See phone". */
  isChallenged: boolean;
  /** After a storage fault, the phone may have stored a payment without releasing a cryptogram. */
  isInDoubt: boolean;
}

interface AuthenticationObservation extends Pick<Authentication, 'method' | 'isCorrect'> {
  kind: 'authenticationEnded';
  /** Null if a fault prevented an answer. */
  result: string | null;
}

/** What the user, the terminal or support can see. */
export type Observation =
  | TapObservation
  | AuthenticationObservation
  | { kind: 'preAuthGranted'; sale: Sale | null }
  | { kind: 'cardChangeRequested'; change: string; isAccepted: boolean }
  | { kind: 'deviceCheckFailed'; keychainTextBefore: string; hasStorageFault: boolean }
  | { kind: 'deviceCheckPassed' }
  | { kind: 'secureModeEnabled' | 'quickModeRequested' }
  | { kind: 'phoneLocked' | 'phoneUnlocked' }
  | { kind: 'unlockedBySupport' | 'restarted' | 'stepEnded' }
  | { kind: 'reconnected'; repeatedRequests: string[] };

export type Observer = (observation: Observation) => void;
