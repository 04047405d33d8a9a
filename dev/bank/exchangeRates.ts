import { code as findCurrency } from 'currency-codes';

export const EXCHANGE_RATES = [
  { currency: 'CHF', unitsPerEur: '0.9412' },
  { currency: 'CZK', unitsPerEur: '24.315' },
  { currency: 'GBP', unitsPerEur: '0.8624' },
  { currency: 'IDR', unitsPerEur: '18950' },
  { currency: 'JPY', unitsPerEur: '171.8' },
  { currency: 'USD', unitsPerEur: '1.1635' },
];

export function getMinorUnitsPerUnit(currency: string): number {
  return 10 ** (findCurrency(currency)?.digits ?? 2);
}

/** A currency with no published rate settles at par. */
export function convertToEurCents(amountMinor: number, currency: string): number {
  const unitsPerEur = EXCHANGE_RATES.find((rate) => rate.currency === currency)?.unitsPerEur ?? 1;
  return Math.round((amountMinor * 100) / getMinorUnitsPerUnit(currency) / Number(unitsPerEur));
}
