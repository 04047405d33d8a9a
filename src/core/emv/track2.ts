import type { Hex } from './hex';
import type { CardToken } from './types';

const SERVICE_CODE = '201';
const DISCRETIONARY_DATA = '00000';

export function encodeTrack2(token: CardToken): Hex {
  const digits = `${token.number}D${token.expiry}${SERVICE_CODE}${DISCRETIONARY_DATA}`;
  return digits.length % 2 === 0 ? digits : `${digits}F`;
}
