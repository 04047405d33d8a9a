import type { Sale } from '../terminal/terminal';

export const EXCHANGE_RATES = [
  { currency: 'USD', unitsPerEur: '1.1', minorUnitsPerEur: 110 },
  { currency: 'CZK', unitsPerEur: '24.31', minorUnitsPerEur: 2431 },
  { currency: 'JPY', unitsPerEur: '160', minorUnitsPerEur: 160 },
  { currency: 'KWD', unitsPerEur: '0.335', minorUnitsPerEur: 335 },
];

/** Independent of the wallet's conversion. A currency with no rate exceeds every limit. */
export function getEurCents({ amountMinor, currency = 'EUR' }: Sale): number {
  if (currency === 'EUR') {
    return amountMinor;
  }
  const rate = EXCHANGE_RATES.find((candidate) => candidate.currency === currency);
  return rate ? Math.ceil((amountMinor * 100) / rate.minorUnitsPerEur) : Infinity;
}
