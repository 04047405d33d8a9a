import { convertToEurCents, getCurrencyCode } from './currency';

it.each([
  [978, 'EUR'],
  [36, 'AUD'],
  [0, 'XXX'],
  [1978, 'XXX'],
])('maps currency number %i to %s', (currencyNumber, expected) => {
  expect(getCurrencyCode(currencyNumber)).toBe(expected);
});

it('needs no rate for EUR', () => {
  expect(convertToEurCents(1234, 'EUR', [])).toBe(1234);
});

it.each([
  { name: 'an exact amount', amountMinor: 24315, currency: 'CZK', rate: '24.315', expected: 1000 },
  {
    name: 'a remainder upward',
    amountMinor: 24316,
    currency: 'CZK',
    rate: '24.315',
    expected: 1001,
  },
  { name: 'the smallest amount', amountMinor: 1, currency: 'IDR', rate: '17500', expected: 1 },
  { name: 'zero', amountMinor: 0, currency: 'CZK', rate: '24.315', expected: 0 },
  { name: 'exponent 0', amountMinor: 1600, currency: 'JPY', rate: '160', expected: 1000 },
  { name: 'exponent 3', amountMinor: 3300, currency: 'KWD', rate: '0.33', expected: 1000 },
  // In floating point, 1725 / 1.15 is slightly above 1500.
  { name: 'without float error', amountMinor: 1725, currency: 'USD', rate: '1.15', expected: 1500 },
])('converts $name', ({ amountMinor, currency, rate, expected }) => {
  const rates = [{ currency, unitsPerEur: rate }];

  expect(convertToEurCents(amountMinor, currency, rates)).toBe(expected);
});

it('returns null for a currency with no rate', () => {
  expect(convertToEurCents(100, 'USD', [{ currency: 'CZK', unitsPerEur: '24' }])).toBeNull();
});

it('ignores a rate for the unknown currency', () => {
  expect(convertToEurCents(100, 'XXX', [{ currency: 'XXX', unitsPerEur: '1' }])).toBeNull();
});

it.each(['', '0', '0.000', '-1.1', '1e3', '1,1'])(
  'ignores the invalid rate "%s"',
  (unitsPerEur) => {
    expect(convertToEurCents(100, 'USD', [{ currency: 'USD', unitsPerEur }])).toBeNull();
  },
);
