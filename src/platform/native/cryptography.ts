import { randomBytes, randomInt, scrypt } from 'react-native-quick-crypto';

import type { KeyDerivation, RandomSource } from '../types';

export const random: RandomSource = {
  getBytes: (length) => Uint8Array.from(randomBytes(length)),
  getInteger: (exclusiveMax) => randomInt(exclusiveMax),
};

export const keyDerivation: KeyDerivation = {
  deriveScryptKey(password, salt, { keyLength, ...parameters }) {
    // scrypt needs slightly more than 128 * cost * blockSize bytes, and the default limit is 32 MiB.
    const maxmem = 2 * 128 * parameters.cost * parameters.blockSize;
    return new Promise((resolve, reject) => {
      scrypt(password, salt, keyLength, { ...parameters, maxmem }, (error, key) => {
        if (key) {
          resolve(Uint8Array.from(key));
        } else {
          reject(error ?? new Error('scrypt returned neither a key nor an error'));
        }
      });
    });
  },
};
