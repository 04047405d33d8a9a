import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';

/** Bytes as hexadecimal digits, the notation of the EMV books. BCD values read as decimals. */
export type Hex = string;

export function encodeBytes(bytes: Uint8Array): Hex {
  return bytesToHex(bytes).toUpperCase();
}

export function encodeInteger(value: number, byteCount: number): Hex {
  const digits = value.toString(16).toUpperCase();
  return digits.padStart(byteCount * 2, '0');
}

export function encodeLatin1(text: string): Hex {
  return encodeBytes(Uint8Array.from(text, (character) => character.charCodeAt(0)));
}

export function decodeLatin1(data: Hex): string {
  return String.fromCharCode(...hexToBytes(data));
}

export function countBytes(data: Hex): number {
  return data.length / 2;
}

export function sliceBytes(data: Hex, offset: number, byteCount: number): Hex {
  return data.slice(offset * 2, (offset + byteCount) * 2);
}

export function readByte(data: Hex, offset: number): number {
  return parseInt(sliceBytes(data, offset, 1), 16);
}
