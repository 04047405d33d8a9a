import { z } from 'zod';

import type { SyncResponse } from '../api/types';
import type { RecordFormat } from '../storage/versionedRecord';
import { outboxEntrySchema, type OutboxEntry } from './outbox';

/** The token goes to the keychain, and the transactions to the payment engine. */
export type SyncedState = Omit<SyncResponse, 'sessionToken' | 'transactions'>;

export interface AccountRecord {
  synced: SyncedState | null;
  outbox: OutboxEntry[];
}

export const EMPTY_ACCOUNT: AccountRecord = { synced: null, outbox: [] };

const syncedStateSchema = z.object({
  config: z.object({
    bankName: z.string(),
    supportPhoneNumber: z.string(),
    faqUrl: z.string(),
    signIn: z.object({ authorizationUrl: z.string(), clientId: z.string(), scope: z.string() }),
  }),
  device: z.object({
    id: z.string(),
    status: z.enum(['active', 'locked']),
    lockNumber: z.int(),
    clearedLockNumber: z.int(),
    paymentMode: z.enum(['quick', 'secure']),
    biometricsEnabled: z.boolean(),
  }),
  walletCards: z.array(
    z.object({
      id: z.string(),
      cardId: z.string(),
      status: z.enum(['provisioning', 'active', 'suspended']),
      isSuspendedByUser: z.boolean(),
      issuerStatus: z.enum(['active', 'suspended', 'expired']),
      isDefault: z.boolean(),
      addedAt: z.string(),
      last4: z.string(),
      expiry: z.string(),
      network: z.enum(['visa', 'mastercard']),
      kind: z.enum(['personal', 'business']),
      funding: z.enum(['debit', 'credit']),
      tokenLast4: z.string().nullable(),
    }),
  ),
  limits: z.object({
    maxScreenOnAmountCents: z.int(),
    maxScreenOnTotalCents: z.int(),
    maxUnlockedAmountCents: z.int(),
    maxUnlockedTotalCents: z.int(),
    maxRecentAuthAmountCents: z.int(),
  }),
  exchangeRates: z.array(z.object({ currency: z.string(), unitsPerEur: z.string() })),
  bankCountryCode: z.string(),
});

export const ACCOUNT_FORMAT: RecordFormat<AccountRecord> = {
  key: 'account',
  version: 1,
  schema: z.object({
    // The next sync restores an invalid copy of the server's state; nothing restores the outbox.
    synced: syncedStateSchema.nullable().catch(null),
    outbox: z.array(outboxEntrySchema),
  }),
};
