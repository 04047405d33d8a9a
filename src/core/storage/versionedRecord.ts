import { z } from 'zod';

import type { KeyValueStorage } from '../../platform/types';

export interface RecordFormat<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
}

export interface VersionedRecord<Data> {
  /** Resolves to null if the record is absent or invalid. Rejects if the storage fails. */
  read(): Promise<Data | null>;
  write(data: Data): Promise<void>;
  remove(): Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One JSON value, stored as `{ version, data }` and validated when read. */
export function openRecord<Data>(
  storage: KeyValueStorage,
  { key, version, schema }: RecordFormat<Data>,
): VersionedRecord<Data> {
  const envelopeSchema = z.object({ version: z.literal(version), data: schema });

  return {
    async read() {
      const text = await storage.getItem(key);
      return text === null ? null : (envelopeSchema.safeParse(parseJson(text)).data?.data ?? null);
    },
    write: (data) => storage.setItem(key, JSON.stringify({ version, data })),
    remove: () => storage.removeItem(key),
  };
}
