import { bytesToHex, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';

import type { KeyDerivation, RandomSource, ScryptParameters } from '../../platform/types';

const SALT_LENGTH = 16;

/** 32 MiB of memory per guess. Stored hashes depend on these values. */
const SCRYPT_PARAMETERS: ScryptParameters = {
  cost: 2 ** 15,
  blockSize: 8,
  parallelization: 1,
  keyLength: 32,
};

/** Both values are hexadecimal. */
export interface PinHash {
  salt: string;
  digest: string;
}

export function generateSalt(random: RandomSource): string {
  return bytesToHex(random.getBytes(SALT_LENGTH));
}

export async function hashPin(
  keyDerivation: KeyDerivation,
  pin: string,
  salt: string,
): Promise<PinHash> {
  const digest = await keyDerivation.deriveScryptKey(pin, hexToBytes(salt), SCRYPT_PARAMETERS);
  return { salt, digest: bytesToHex(digest) };
}

export function arePinHashesEqual(first: PinHash, second: PinHash): boolean {
  return equalBytes(hexToBytes(first.digest), hexToBytes(second.digest));
}
