import { createCatalog, keyOf, type Entry, type EntryFilter, type OwnerId } from './catalog';
import { createHistoryReader, type HistoryReader } from './historyReader';
import { createQueue } from './queue';
import type { Analysis, Person, Reading } from './records';
import type { RecordStore } from './recordStore';

/** Each delete resolves to whether it went through. */
export interface History extends HistoryReader {
  saveAnalysis: (analysis: Analysis, person: Person | null) => Promise<void>;
  /** Drops a reading whose analysis has been deleted. */
  saveReading: (reading: Reading) => Promise<void>;
  /** Drops a change to a Person who has been deleted. */
  savePerson: (person: Person) => Promise<void>;
  saveLeftOut: (ownerId: OwnerId, messageKeys: readonly string[]) => Promise<void>;
  deleteReading: (id: string) => Promise<boolean>;
  /** Its readings go too, and so does its Person if this was their only analysis. */
  deleteAnalysis: (id: string) => Promise<boolean>;
  deleteOwner: (ownerId: OwnerId) => Promise<boolean>;
  deleteAll: () => Promise<boolean>;
}

interface HistoryOptions {
  records: RecordStore;
  /** Awaited after each change, before the call that made it resolves. */
  onChange: () => Promise<void>;
}

/** In this order, a delete that is cut short leaves no record without the one that it belongs to. */
const DELETE_ORDER = ['reading', 'analysis', 'leftOut', 'person'];
const dependentsFirst = (a: Entry, b: Entry): number =>
  DELETE_ORDER.indexOf(a.kind) - DELETE_ORDER.indexOf(b.kind);

export async function openHistory({ records, onChange }: HistoryOptions): Promise<History> {
  const catalog = createCatalog(await records.keys());
  const inTurn = createQueue();
  const exists = (fields: EntryFilter): boolean => catalog.find(fields).length > 0;

  const save = (changed: Record<string, unknown>, parent?: EntryFilter): Promise<void> =>
    inTurn(async () => {
      if (parent && !exists(parent)) return;
      await records.write(changed);
      catalog.add(Object.keys(changed));
      await onChange();
    });

  const remove = (select: () => Entry[]): Promise<boolean> =>
    inTurn(async () => {
      const keys = select()
        .sort(dependentsFirst)
        .map(({ key }) => key);
      const gone = await records.remove(keys);
      catalog.drop(gone);
      await onChange();
      return gone.length === keys.length;
    });

  const withDependents = (analysis: Entry): Entry[] =>
    catalog.find({ kind: 'analysis', ownerId: analysis.ownerId }).length === 1
      ? catalog.find({ ownerId: analysis.ownerId })
      : [analysis, ...catalog.find({ kind: 'reading', source: analysis.id })];

  return {
    ...createHistoryReader(records, catalog),
    saveAnalysis: (analysis, person) =>
      save({
        [keyOf.analysis(analysis)]: analysis,
        ...(person && { [keyOf.person(person.id)]: person }),
      }),
    saveReading: reading =>
      save({ [keyOf.reading(reading)]: reading }, { kind: 'analysis', id: reading.analysisId }),
    savePerson: person => save({ [keyOf.person(person.id)]: person }, { ownerId: person.id }),
    saveLeftOut: (ownerId, messageKeys) =>
      save({ [keyOf.leftOut(ownerId)]: messageKeys }, { ownerId }),
    deleteReading: id => remove(() => catalog.find({ kind: 'reading', id })),
    deleteAnalysis: id =>
      remove(() => catalog.find({ kind: 'analysis', id }).flatMap(withDependents)),
    deleteOwner: ownerId => remove(() => catalog.find({ ownerId })),
    deleteAll: () => remove(() => catalog.find({})),
  };
}
