import { cmac } from '@noble/ciphers/aes.js';
import { hexToBytes } from '@noble/ciphers/utils.js';

import type { DataObjectList } from './dol';
import { encodeBytes, encodeInteger, type Hex } from './hex';
import { TAG } from './tags';
import { encodeTlv } from './tlv';
import type {
  AuthLevel,
  CardDecision,
  CardNetwork,
  EmulatedCard,
  TerminalTransaction,
} from './types';

export const CRYPTOGRAM_LENGTH = 8;

/** The terminal's values under the MAC, in order. AIP, ATC and IAD follow them. */
export const CRYPTOGRAM_DOL: DataObjectList = [
  { tag: TAG.amount, length: 6 },
  { tag: TAG.otherAmount, length: 6 },
  { tag: TAG.terminalCountryCode, length: 2 },
  { tag: TAG.tvr, length: 5 },
  { tag: TAG.currencyCode, length: 2 },
  { tag: TAG.transactionDate, length: 3 },
  { tag: TAG.transactionType, length: 1 },
  { tag: TAG.unpredictableNumber, length: 4 },
];

const CRYPTOGRAM_INFORMATION = { arqc: '80', aac: '00' };
const IAD_LENGTH_AND_FORMAT = '0601';
const IAD_NETWORK: Record<CardNetwork, Hex> = { visa: '01', mastercard: '02' };
const IAD_LEVEL: Record<AuthLevel, Hex> = { screen: '01', unlock: '02', app: '03' };
const IAD_CRYPTOGRAM_TYPE = { arqc: '20', aac: '00' };
const IAD_RESERVED = '00';

export function computeArqc(sessionKey: Hex, input: Hex): Hex {
  const mac = cmac.create(hexToBytes(sessionKey)).update(hexToBytes(input)).digest();
  return encodeBytes(mac.subarray(0, CRYPTOGRAM_LENGTH));
}

function buildIad(
  network: CardNetwork,
  transaction: TerminalTransaction,
  decision: CardDecision,
): Hex {
  const isOnline = decision.kind === 'online';
  return [
    IAD_LENGTH_AND_FORMAT,
    IAD_NETWORK[network],
    IAD_LEVEL[isOnline ? decision.level : 'screen'],
    IAD_CRYPTOGRAM_TYPE[isOnline ? 'arqc' : 'aac'],
    transaction.verification === 'required' ? '01' : '00',
    IAD_RESERVED,
  ].join('');
}

/** Encodes the four objects that both networks return with an ARQC or an AAC. */
export function encodeCryptogramObjects(
  card: EmulatedCard,
  transaction: TerminalTransaction,
  decision: CardDecision,
): Hex {
  const isOnline = decision.kind === 'online';
  const atc = encodeInteger(decision.atc, 2);
  const iad = buildIad(card.network, transaction, decision);
  const cryptogram = isOnline
    ? computeArqc(decision.sessionKey, transaction.cryptogramData + card.token.aip + atc + iad)
    : encodeBytes(decision.randomBytes);
  return [
    encodeTlv(TAG.cryptogramInformation, CRYPTOGRAM_INFORMATION[isOnline ? 'arqc' : 'aac']),
    encodeTlv(TAG.atc, atc),
    encodeTlv(TAG.cryptogram, cryptogram),
    encodeTlv(TAG.iad, iad),
  ].join('');
}
