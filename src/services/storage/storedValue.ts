import { z } from 'zod';
import type { KeyValueStorage } from '../device/types';

export interface StoredValueOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  /** Changing the format requires a new version and a migration from the old one. */
  version: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

/** Rejects when the storage fails, so that the caller never mistakes a failure for no data. */
export async function readStoredValue<Value>(options: StoredValueOptions<Value>): Promise<Value> {
  const { storage, key, version, schema, initialValue } = options;
  const text = await storage.getItem(key);
  if (text === null) return initialValue;
  try {
    const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    // Unparseable text would block saving forever. It is backed up before anything replaces it.
    await storage.setItem(`${key}.unreadable`, text);
    return initialValue;
  }
}

export function writeStoredValue<Value>(
  { storage, key, version }: StoredValueOptions<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version, value }));
}
