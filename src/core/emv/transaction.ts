import { STATUS } from './apdu';
import { CRYPTOGRAM_DOL } from './cryptogram';
import { getDolValue, splitDolData } from './dol';
import { decodeLatin1, type Hex } from './hex';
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
  const values = splitDolData(application.record?.cdol ?? application.pdol, dolData);
  if (!values) {
    return { errorStatus: STATUS.wrongLength };
  }
  const amount = getDolValue(values, TAG.amount);
  const currencyCode = getDolValue(values, TAG.currencyCode);
  const countryCode = getDolValue(values, TAG.terminalCountryCode);
  // `Number` alone would read the nibble E as an exponent.
  if (!BCD_PATTERN.test(amount + currencyCode + countryCode)) {
    return { errorStatus: STATUS.wrongData };
  }
  const { verification, isOfflineOnly } = application.readTerminalProfile(values);
  return {
    type:
      getDolValue(values, TAG.transactionType) === REFUND_TRANSACTION_TYPE ? 'refund' : 'purchase',
    amountMinor: Number(amount),
    currencyNumber: Number(currencyCode),
    countryNumber: Number(countryCode),
    merchantName: decodeLatin1(getDolValue(values, TAG.merchantName)),
    verification,
    isOfflineOnly,
    isAacRequested,
    cryptogramData: CRYPTOGRAM_DOL.map(({ tag }) => getDolValue(values, tag)).join(''),
  };
}
