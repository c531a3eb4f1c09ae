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
  /** Its readings go too, and so does a Person who is left with nothing that the user set. */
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

/** Names to mask and messages left out must outlive an export, or its next import would send them. */
function holdsChoices(person: Person | null, leftOut: readonly string[]): boolean {
  if (!person) return false;
  const { nickname, knownAs, hiddenNames } = person;
  return (
    [...leftOut, ...hiddenNames.self, ...hiddenNames.other].length > 0 ||
    !knownAs.some(({ other }) => other === nickname)
  );
}

export async function openHistory({ records, onChange }: HistoryOptions): Promise<History> {
  const catalog = createCatalog(await records.keys());
  const reader = createHistoryReader(records, catalog);
  const inTurn = createQueue();
  const exists = (fields: EntryFilter): boolean => catalog.find(fields).length > 0;

  const save = (changed: Record<string, unknown>, parent?: EntryFilter): Promise<void> =>
    inTurn(async () => {
      if (parent && !exists(parent)) return;
      await records.write(changed);
      catalog.add(Object.keys(changed));
      await onChange();
    });

  const remove = (select: () => Entry[] | Promise<Entry[]>): Promise<boolean> =>
    inTurn(async () => {
      const keys = (await select()).sort(dependentsFirst).map(({ key }) => key);
      const gone = await records.remove(keys);
      catalog.drop(gone);
      await onChange();
      return gone.length === keys.length;
    });

  async function withDependents(id: string): Promise<Entry[]> {
    const [analysis] = catalog.find({ kind: 'analysis', id });
    if (!analysis) return [];
    const { ownerId } = analysis;
    const isOnly = catalog.find({ kind: 'analysis', ownerId }).length === 1;
    return isOnly && !holdsChoices(await reader.person(ownerId), await reader.leftOut(ownerId))
      ? catalog.find({ ownerId })
      : [analysis, ...catalog.find({ kind: 'reading', source: id })];
  }

  return {
    ...reader,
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
    deleteAnalysis: id => remove(() => withDependents(id)),
    deleteOwner: ownerId => remove(() => catalog.find({ ownerId })),
    deleteAll: () => remove(() => catalog.find({})),
  };
}
