import type { z } from 'zod';

import { keyOf, type Catalog, type EntryFilter, type OwnerId } from './catalog';
import {
  analysisSchema,
  leftOutSchema,
  personSchema,
  readingSchema,
  type Analysis,
  type Person,
  type Reading,
} from './records';
import type { RecordStore } from './recordStore';

/** Lists are newest first, and pass over records that can't be read. */
export interface HistoryReader {
  owners: () => OwnerId[];
  has: (ownerId: OwnerId) => boolean;
  people: () => Promise<Person[]>;
  person: (ownerId: OwnerId) => Promise<Person | null>;
  analyses: (
    where: { id?: string; ownerId?: OwnerId; fingerprint?: string },
    limit?: number
  ) => Promise<Analysis[]>;
  readings: (
    where: { id?: string; ownerId?: OwnerId; analysisId?: string },
    limit?: number
  ) => Promise<Reading[]>;
  leftOut: (ownerId: OwnerId) => Promise<string[]>;
}

export function createHistoryReader(records: RecordStore, catalog: Catalog): HistoryReader {
  /** Reads no more records than it takes to reach the limit. */
  async function readUpTo<T>(
    keys: string[],
    schema: z.ZodType<T>,
    limit = keys.length
  ): Promise<T[]> {
    let found: T[] = [];
    for (let next = 0; next < keys.length && found.length < limit;) {
      const batch = keys.slice(next, next + limit - found.length);
      found = found.concat((await records.read(batch, schema)).filter(record => record !== null));
      next += batch.length;
    }
    return found;
  }

  const keysOf = (fields: EntryFilter): string[] => catalog.find(fields).map(({ key }) => key);

  return {
    owners: catalog.owners,
    has: ownerId => keysOf({ ownerId }).length > 0,
    people: () => readUpTo(catalog.owners().map(keyOf.person), personSchema),
    person: async ownerId => (await readUpTo([keyOf.person(ownerId)], personSchema))[0] ?? null,
    analyses: ({ fingerprint, ...where }, limit) =>
      readUpTo(keysOf({ ...where, kind: 'analysis', source: fingerprint }), analysisSchema, limit),
    readings: ({ analysisId, ...where }, limit) =>
      readUpTo(keysOf({ ...where, kind: 'reading', source: analysisId }), readingSchema, limit),
    leftOut: async ownerId => (await readUpTo([keyOf.leftOut(ownerId)], leftOutSchema))[0] ?? [],
  };
}
