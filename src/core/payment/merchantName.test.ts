import { sanitizeMerchantName } from './merchantName';

it.each([
  ['zero padding', 'ACME\0\0\0', 'ACME'],
  ['space padding', '  ACME   Peanuts  ', 'ACME Peanuts'],
  ['line breaks', 'ACME\r\nApproved\u2028now', 'ACME Approved now'],
  ['control characters', '\x1bACME\x7f\x9b', 'ACME'],
  ['bidirectional overrides', '\u202eACME\u2066', 'ACME'],
])('removes %s', (_description, name, expected) => {
  expect(sanitizeMerchantName(name)).toBe(expected);
});

it.each(['Café Žižkov', '寿司屋', '<b>{{amount}}</b> & Co'])('keeps "%s" as it is', (name) => {
  expect(sanitizeMerchantName(name)).toBe(name);
});

it.each(['', '    ', '\0\0\0\0'])('returns null for the empty name %j', (name) => {
  expect(sanitizeMerchantName(name)).toBeNull();
});
