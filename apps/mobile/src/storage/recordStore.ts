import { z } from 'zod';

import type { KeyValueStore } from '../native';
import { createQueue } from './queue';

/** Written with every record. A release that raises it must migrate the older ones in `decode`. */
export const STORAGE_VERSION = 1;

/** Ends the key of a record whose own place is taken by one that this release can't read. */
const SPARE = '~';
const isMain = (key: string): boolean => !key.endsWith(SPARE);

/** A batch is one SQL statement, and before Android 12 SQLite takes 999 values in one. */
const BATCH = 900;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export type StorageFailure = 'save' | 'delete';

export interface RecordStore {
  keys: () => Promise<string[]>;
  /** Null for a record that is missing, damaged or from a newer version. */
  read: <T>(keys: readonly string[], schema: z.ZodType<T>) => Promise<(T | null)[]>;
  /** Atomic. On failure the records stay readable in memory, and go with the next write. */
  write: (records: Record<string, unknown>) => Promise<void>;
  /** Removes in the order given, and stops at a failure. Resolves to the keys that are gone. */
  remove: (keys: readonly string[]) => Promise<string[]>;
}

interface RecordStoreOptions {
  storage: KeyValueStore;
  onFailure: (failure: StorageFailure) => void;
}

function decode<T>(text: string | null | undefined, schema: z.ZodType<T>): T | null {
  if (typeof text !== 'string') return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

function inBatches(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / BATCH) }, (_, batch) =>
    keys.slice(batch * BATCH, (batch + 1) * BATCH)
  );
}

/** Versioned, validated records, one to a key. A record that can't be read is never overwritten. */
export function createRecordStore({ storage, onFailure }: RecordStoreOptions): RecordStore {
  const inTurn = createQueue();
  const cache = new Map<string, unknown>();
  const unsaved = new Set<string>();
  const unreadable = new Set<string>();

  async function load<T>(keys: string[], schema: z.ZodType<T>): Promise<void> {
    const texts = await storage.getMany(keys);
    for (const key of keys) {
      let record = decode(texts[key], schema);
      if (record === null && typeof texts[key] === 'string') {
        unreadable.add(key);
        record = decode((await storage.getMany([key + SPARE]))[key + SPARE], schema);
      }
      if (!cache.has(key)) cache.set(key, record);
    }
  }

  return {
    keys: async () => (await storage.getAllKeys()).filter(isMain),

    async read<T>(keys: readonly string[], schema: z.ZodType<T>) {
      for (const batch of inBatches(keys.filter(key => !cache.has(key)))) await load(batch, schema);
      return keys.map(key => cache.get(key) as T | null);
    },

    write: records =>
      inTurn(async () => {
        for (const [key, record] of Object.entries(records)) {
          cache.set(key, record);
          unsaved.add(key);
        }
        const entries = [...unsaved].map((key): [string, string] => [
          unreadable.has(key) ? key + SPARE : key,
          JSON.stringify({ version: STORAGE_VERSION, data: cache.get(key) }),
        ]);
        try {
          await storage.setMany(Object.fromEntries(entries));
          unsaved.clear();
        } catch {
          onFailure('save');
        }
      }),

    remove: keys =>
      inTurn(async () => {
        const gone: string[] = [];
        try {
          for (const batch of inBatches(keys.flatMap(key => [key + SPARE, key]))) {
            await storage.removeMany(batch);
            gone.push(...batch.filter(isMain));
          }
        } catch {
          onFailure('delete');
        }
        for (const key of gone) {
          cache.set(key, null);
          unsaved.delete(key);
          unreadable.delete(key);
        }
        return gone;
      }),
  };
}
