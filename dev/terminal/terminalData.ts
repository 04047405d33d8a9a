import { code as findCurrency } from 'currency-codes';

import { encodeInteger, encodeLatin1, type Hex } from '../../src/core/emv/hex';
import { TAG } from '../../src/core/emv/tags';
import type { TerminalVerification } from '../../src/core/emv/types';

export interface Sale {
  amountMinor: number;
  /** ISO 4217 alphabetic. The default is EUR. */
  currency?: string;
  /** ISO 3166 numeric. The default is 528. */
  countryCode?: string;
  type?: 'purchase' | 'refund';
  merchantName?: string;
  /** Verification is required above this amount. Without it the terminal states nothing. */
  verificationLimitMinor?: number | null;
  isOfflineOnly?: boolean;
}

const TTQ: Record<TerminalVerification, Hex> = {
  required: '26C04000',
  notRequired: '26804000',
  unspecified: '00000000',
};
const OFFLINE_ONLY_TTQ = '28004000';
const CVM_RESULTS: Record<TerminalVerification, Hex> = {
  required: '010002',
  notRequired: '3F0002',
  unspecified: '000000',
};

export function applySaleDefaults({
  amountMinor,
  currency = 'EUR',
  countryCode = '528',
  type = 'purchase',
  merchantName = 'Corner Shop',
  verificationLimitMinor = null,
  isOfflineOnly = false,
}: Sale): Required<Sale> {
  return {
    amountMinor,
    currency,
    countryCode,
    type,
    merchantName,
    verificationLimitMinor,
    isOfflineOnly,
  };
}

function encodeBcd(name: string, value: number | string, byteCount: number): Hex {
  const digits = String(value).padStart(byteCount * 2, '0');
  if (!/^\d+$/.test(digits) || digits.length > byteCount * 2) {
    throw new Error(`${name} is ${value}, expected at most ${byteCount * 2} decimal digits`);
  }
  return digits;
}

function getVerification(sale: Required<Sale>): TerminalVerification {
  if (sale.verificationLimitMinor === null) {
    return 'unspecified';
  }
  return sale.amountMinor > sale.verificationLimitMinor ? 'required' : 'notRequired';
}

/** Returns, by tag, the values that a card can ask the terminal for. */
export function buildTerminalData(sale: Required<Sale>): Record<Hex, Hex> {
  const currencyNumber = findCurrency(sale.currency)?.number;
  if (!currencyNumber) {
    throw new Error(`currency is ${sale.currency}, expected an ISO 4217 code`);
  }
  const verification = getVerification(sale);
  return {
    [TAG.amount]: encodeBcd('amountMinor', sale.amountMinor, 6),
    [TAG.otherAmount]: '000000000000',
    [TAG.terminalCountryCode]: encodeBcd('countryCode', sale.countryCode, 2),
    [TAG.tvr]: '0000000000',
    [TAG.currencyCode]: `0${currencyNumber}`,
    [TAG.transactionDate]: new Date().toISOString().slice(2, 10).replace(/-/g, ''),
    [TAG.transactionType]: sale.type === 'refund' ? '20' : '00',
    [TAG.unpredictableNumber]: encodeInteger(Math.floor(Math.random() * 2 ** 32), 4),
    [TAG.ttq]: sale.isOfflineOnly ? OFFLINE_ONLY_TTQ : TTQ[verification],
    [TAG.terminalType]: sale.isOfflineOnly ? '23' : '22',
    [TAG.cvmResults]: CVM_RESULTS[verification],
    [TAG.merchantCategory]: '5999',
    [TAG.merchantName]: encodeLatin1(sale.merchantName.replace(/[\u0100-\uffff]/g, '?')),
  };
}
