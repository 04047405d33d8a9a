import { data as currencies } from 'currency-codes';

import type { ExchangeRate } from './types';

export const HOME_CURRENCY = 'EUR';

const UNKNOWN_CURRENCY = 'XXX';
const EUR_EXPONENT = 2;
const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

// The library's own lookups scan its whole list, which is too slow for a tap.
const CODES_BY_NUMBER = new Map(currencies.map(({ number, code }) => [Number(number), code]));
const EXPONENTS_BY_CODE = new Map(currencies.map(({ code, digits }) => [code, digits]));

/** Returns the alphabetic code for an ISO 4217 number. */
export function getCurrencyCode(currencyNumber: number): string {
  return CODES_BY_NUMBER.get(currencyNumber) ?? UNKNOWN_CURRENCY;
}

function multiplyByPowerOfTen(digits: string, exponent: number): bigint {
  return BigInt(digits + '0'.repeat(exponent));
}

/** Rounds up, in exact arithmetic. Returns null if `currency` has no usable rate. */
export function convertToEurCents(
  amountMinor: number,
  currency: string,
  rates: readonly ExchangeRate[],
): number | null {
  if (currency === HOME_CURRENCY) {
    return amountMinor;
  }
  const exponent = EXPONENTS_BY_CODE.get(currency);
  if (currency === UNKNOWN_CURRENCY || exponent === undefined) {
    return null;
  }
  const unitsPerEur = rates.find((rate) => rate.currency === currency)?.unitsPerEur;
  if (!unitsPerEur || !DECIMAL_PATTERN.test(unitsPerEur) || Number(unitsPerEur) === 0) {
    return null;
  }
  const [integerDigits = '', fractionDigits = ''] = unitsPerEur.split('.');
  const dividend = multiplyByPowerOfTen(String(amountMinor), EUR_EXPONENT + fractionDigits.length);
  const divisor = multiplyByPowerOfTen(integerDigits + fractionDigits, exponent);
  return Number((dividend + divisor - 1n) / divisor);
}
