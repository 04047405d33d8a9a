import { z } from 'zod';

import type { RecordFormat } from '../storage/versionedRecord';
import type { CardKeys } from './types';

interface StoredCardKeys extends CardKeys {
  /** Outlives the keys, so that a lost payment record cannot lead to the reuse of one. */
  highestReceivedAtc: number;
  /** Set until the next refill, so that a wipe outlives a failed write of the payment record. */
  isWiped?: boolean;
}

/** The engine's entry in the keychain. */
export type KeyRecord = StoredCardKeys[];

const MAX_ATC = 0xffff;

export const KEY_RECORD_FORMAT: RecordFormat<KeyRecord> = {
  key: 'paymentKeys',
  version: 1,
  schema: z.array(
    z.object({
      walletCardId: z.string(),
      token: z.object({
        number: z.string().regex(/^\d{16}$/),
        sequenceNumber: z.string().regex(/^\d{2}$/),
        expiry: z.string().regex(/^\d{4}$/),
        aip: z.hex().length(4),
        issuerCountryCode: z.string().regex(/^\d{3}$/),
      }),
      keys: z.array(
        z.object({
          atc: z.int().min(1).max(MAX_ATC),
          sessionKey: z.hex().length(32),
          expiresAt: z.iso.datetime({ offset: true }),
        }),
      ),
      highestReceivedAtc: z.int().min(0).max(MAX_ATC),
      isWiped: z.boolean().optional(),
    }),
  ),
};
