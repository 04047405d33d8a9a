import { STATUS } from './apdu';
import { CRYPTOGRAM_DOL } from './cryptogram';
import { getDolDataLength, readDolValue } from './dol';
import { countBytes, decodeLatin1, type Hex } from './hex';
import { TAG } from './tags';
import type { CardApplication, TerminalTransaction } from './types';

const REFUND_TRANSACTION_TYPE = '20';
const BCD_PATTERN = /^\d+$/;

/** Parses the data of the command that asks `application` for a cryptogram. */
export function parseTransaction(
  application: CardApplication,
  dolData: Hex,
  isAacRequested: boolean,
): TerminalTransaction | { errorStatus: Hex } {
  const dol = application.record?.cdol ?? application.pdol;
  if (countBytes(dolData) !== getDolDataLength(dol)) {
    return { errorStatus: STATUS.wrongLength };
  }
  const readValue = (tag: Hex): Hex => readDolValue(dol, dolData, tag);
  const amount = readValue(TAG.amount);
  const currencyCode = readValue(TAG.currencyCode);
  const countryCode = readValue(TAG.terminalCountryCode);
  // `Number` alone would read the nibble E as an exponent.
  if (!BCD_PATTERN.test(amount + currencyCode + countryCode)) {
    return { errorStatus: STATUS.wrongData };
  }
  const { verification, isOfflineOnly } = application.readTerminalProfile(dolData);
  return {
    type: readValue(TAG.transactionType) === REFUND_TRANSACTION_TYPE ? 'refund' : 'purchase',
    amountMinor: Number(amount),
    currencyNumber: Number(currencyCode),
    countryNumber: Number(countryCode),
    merchantName: decodeLatin1(readValue(TAG.merchantName)),
    verification,
    isOfflineOnly,
    isAacRequested,
    cryptogramData: CRYPTOGRAM_DOL.map(({ tag }) => readValue(tag)).join(''),
  };
}
