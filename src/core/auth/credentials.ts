import { z } from 'zod';

import type { RecordFormat } from '../storage/versionedRecord';
import { MAX_PIN_FAILURES } from './pinPolicy';

const credentialsSchema = z.object({
  deviceId: z.string(),
  /** Null after the server has refused it. */
  sessionToken: z.string().nullable(),
  pinHash: z.object({ salt: z.hex(), digest: z.hex() }).nullable(),
  pinFailureCount: z.int().min(0).max(MAX_PIN_FAILURES),
  /** Counts the locks, so that an old unlock cannot clear a newer lock. */
  lockNumber: z.int().min(0),
  /** `awaitingPin`: the enrolled fingers or faces have changed. */
  biometricsState: z.enum(['off', 'on', 'awaitingPin']),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type BiometricsState = Credentials['biometricsState'];

export const CREDENTIALS_FORMAT: RecordFormat<Credentials> = {
  key: 'credentials',
  version: 1,
  schema: credentialsSchema,
};

/** Serializable state for the store. It contains no token and no hash. */
export interface CredentialsSnapshot extends Pick<
  Credentials,
  'deviceId' | 'pinFailureCount' | 'lockNumber' | 'biometricsState'
> {
  hasSession: boolean;
  hasPin: boolean;
  isLocked: boolean;
}

export function isLocked(credentials: Credentials): boolean {
  return credentials.pinFailureCount === MAX_PIN_FAILURES;
}

export function addPinFailure(credentials: Credentials): Credentials {
  const failed = { ...credentials, pinFailureCount: credentials.pinFailureCount + 1 };
  return isLocked(failed) ? { ...failed, lockNumber: failed.lockNumber + 1 } : failed;
}

export function buildSnapshot(credentials: Credentials): CredentialsSnapshot {
  const { sessionToken, pinHash, ...publicFields } = credentials;
  return {
    ...publicFields,
    hasSession: sessionToken !== null,
    hasPin: pinHash !== null,
    isLocked: isLocked(credentials),
  };
}
