import { countBytes, encodeInteger, type Hex } from './hex';

const MAX_SHORT_FORM_LENGTH = 0x7f;

/** Encodes one BER-TLV object. A short APDU limits the value to 255 bytes. */
export function encodeTlv(tag: Hex, ...valueParts: Hex[]): Hex {
  const value = valueParts.join('');
  const length = countBytes(value);
  const lengthPrefix = length > MAX_SHORT_FORM_LENGTH ? '81' : '';
  return tag + lengthPrefix + encodeInteger(length, 1) + value;
}
