import { encodeTlv } from './tlv';

it.each([
  { byteCount: 0, header: '7000' },
  { byteCount: 127, header: '707F' },
  { byteCount: 128, header: '708180' },
])('encodes the length of a value of $byteCount bytes', ({ byteCount, header }) => {
  const value = 'AB'.repeat(byteCount);

  expect(encodeTlv('70', value)).toBe(header + value);
});
