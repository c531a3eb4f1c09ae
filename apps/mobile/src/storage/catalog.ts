import type { Analysis, Reading } from './records';

/**
 * The keys are the history's only index. They hold each record's time and owners, so lists need
 * no record read, and no index record can be damaged or fall out of step.
 *
 *     history/<owner>/person
 *     history/<owner>/leftOut
 *     history/<owner>/analysis/<createdAt>/<id>/<fingerprint>
 *     history/<owner>/reading/<createdAt>/<id>/<analysis id>
 */
export const HISTORY_PREFIX = 'history/';

/** Owns what belongs to no Person. */
export const SAMPLE_OWNER = 'sample';

/** A Person's ID, or `SAMPLE_OWNER`. */
export type OwnerId = string;

export const ownerOf = (record: Pick<Analysis, 'personId'>): OwnerId =>
  record.personId ?? SAMPLE_OWNER;

export const keyOf = {
  owner: (ownerId: OwnerId): string => `${HISTORY_PREFIX}${ownerId}/`,
  person: (ownerId: OwnerId): string => `${keyOf.owner(ownerId)}person`,
  leftOut: (ownerId: OwnerId): string => `${keyOf.owner(ownerId)}leftOut`,
  analysis: (analysis: Analysis): string =>
    `${keyOf.owner(ownerOf(analysis))}analysis/${analysis.createdAt}/${analysis.id}/${analysis.fingerprint}`,
  reading: (reading: Reading): string =>
    `${keyOf.owner(ownerOf(reading))}reading/${reading.createdAt}/${reading.id}/${reading.analysisId}`,
};

export interface Entry {
  key: string;
  ownerId: OwnerId;
  kind: string;
  createdAt: string;
  id: string;
  /** What the record was made from: an analysis's fingerprint, or a reading's analysis ID. */
  source: string;
}

export type EntryFilter = Partial<Pick<Entry, 'kind' | 'id' | 'ownerId' | 'source'>>;

export interface Catalog {
  /** The entries that have all the given fields, newest first. */
  find: (fields: EntryFilter) => Entry[];
  /** Everyone who has a record, the most recently active first. */
  owners: () => OwnerId[];
  add: (keys: readonly string[]) => void;
  drop: (keys: readonly string[]) => void;
}

function toEntry(key: string): Entry {
  const [, ownerId = '', kind = '', createdAt = '', id = '', source = ''] = key.split('/');
  return { key, ownerId, kind, createdAt, id, source };
}

const newestFirst = (a: Entry, b: Entry): number =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);

export function createCatalog(storedKeys: readonly string[]): Catalog {
  let entries = storedKeys.filter(key => key.startsWith(HISTORY_PREFIX)).map(toEntry);

  const drop = (keys: readonly string[]): void => {
    const gone = new Set(keys);
    entries = entries.filter(({ key }) => !gone.has(key));
  };

  return {
    find: ({ kind, id, ownerId, source }) =>
      entries
        .filter(
          entry =>
            (kind === undefined || entry.kind === kind) &&
            (id === undefined || entry.id === id) &&
            (ownerId === undefined || entry.ownerId === ownerId) &&
            (source === undefined || entry.source === source)
        )
        .sort(newestFirst),

    owners() {
      const latest = new Map<OwnerId, Entry>();
      for (const entry of entries) {
        if (entry.createdAt >= (latest.get(entry.ownerId)?.createdAt ?? ''))
          latest.set(entry.ownerId, entry);
      }
      return [...latest.values()].sort(newestFirst).map(({ ownerId }) => ownerId);
    },

    add(keys) {
      drop(keys);
      entries.unshift(...keys.map(toEntry));
    },

    drop,
  };
}
