import type { DataObjectList, DolValues } from './dol';
import type { Hex } from './hex';

export type CardNetwork = 'visa' | 'mastercard';
export type AuthLevel = 'screen' | 'unlock' | 'app';
export type TerminalVerification = 'required' | 'notRequired' | 'unspecified';

export interface CardToken {
  number: string;
  sequenceNumber: string;
  /** YYMM. */
  expiry: string;
  aip: Hex;
  /** ISO 3166 numeric, three digits. */
  issuerCountryCode: string;
}

export interface EmulatedCard {
  id: string;
  network: CardNetwork;
  token: CardToken;
}

export interface TerminalProfile {
  verification: TerminalVerification;
  isOfflineOnly: boolean;
}

/** The content of the command that asks for a cryptogram. None of it is authenticated. */
export interface TerminalTransaction extends TerminalProfile {
  type: 'purchase' | 'refund';
  amountMinor: number;
  /** ISO 4217 numeric. */
  currencyNumber: number;
  /** ISO 3166 numeric. */
  countryNumber: number;
  /** As sent, with its padding. */
  merchantName: string;
  isAacRequested: boolean;
  /** The terminal's part of the cryptogram's input. */
  cryptogramData: Hex;
}

/** `online` produces an ARQC. An AAC carries `randomBytes` in place of a MAC. */
export type CardDecision =
  | { kind: 'online'; atc: number; sessionKey: Hex; level: AuthLevel }
  | { kind: 'seePhone' | 'decline'; atc: number; randomBytes: Uint8Array };

/** What differs between the networks' kernels. Responses include the status word. */
export interface CardApplication {
  aid: Hex;
  label: string;
  kernelId: Hex;
  pdol: DataObjectList;
  /** Null if the application returns its cryptogram from GET PROCESSING OPTIONS. */
  record: ApplicationRecord | null;
  readTerminalProfile(values: DolValues): TerminalProfile;
  buildCryptogramResponse(
    card: EmulatedCard,
    transaction: TerminalTransaction,
    decision: CardDecision,
  ): Hex;
}

/** The record that the terminal reads before GENERATE AC. */
export interface ApplicationRecord {
  shortFileId: number;
  recordNumber: number;
  cdol: DataObjectList;
  encode(token: CardToken): Hex;
}
