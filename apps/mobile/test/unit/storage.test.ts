import { describe, expect, it } from 'vitest';

import { loadRecent } from '../../src/history/views';
import { keyOf } from '../../src/storage/catalog';
import version1 from './fixtures/storageVersion1.json';
import { createStorage, launch } from './support/app';
import { anAnalysis, aPerson, aReading, idsOf, minute, stored } from './support/records';

/** As the first release writes it. Phones hold this, so the fixture never changes. */
const firstRelease = () =>
  createStorage(
    Object.fromEntries(
      Object.entries(version1).map(([key, record]) => [key, JSON.stringify(record)])
    )
  );

/** So many people, each with an analysis and a reading. */
function crowded(count) {
  const each = make => Array.from({ length: count }, (_, n) => make(n));
  const owned = n => ({ personId: `p${n}`, createdAt: minute(n) });
  return createStorage(
    stored({
      people: each(n => aPerson({ id: `p${n}` })),
      analyses: each(n => anAnalysis({ id: `a${n}`, ...owned(n) })),
      readings: each(n => aReading({ id: `r${n}`, analysisId: `a${n}`, ...owned(n) })),
    })
  );
}

describe('opening', () => {
  it('reads every record of version 1 whole', async () => {
    const { history, prefs, consent, subscription } = await launch(firstRelease());
    const opened = [
      ...[prefs, consent, subscription.entitlement].map(setting => setting.getState()),
      ...(await history.people()),
      ...(await history.analyses({})),
      ...(await history.readings({})),
      await history.leftOut('p1'),
    ];
    expect(new Set(opened)).toEqual(new Set(Object.values(version1).map(({ data }) => data)));
  });

  it('reads a handful of records to show Home with 1,000 analyses', async () => {
    const { history, storage } = await launch(crowded(1000));
    const recent = await loadRecent(history);
    expect(recent.map(({ analysis }) => analysis.id)).toEqual(['a999', 'a998', 'a997']);
    expect(storage.getMany.mock.calls.flat(2).length).toBeLessThanOrEqual(10);
  });

  it('keeps every batch within the 999 values of an older SQLite', async () => {
    const { history, storage } = await launch(crowded(1000));
    expect(await history.people()).toHaveLength(1000);
    await history.deleteAll();
    const calls = [...storage.getMany.mock.calls, ...storage.removeMany.mock.calls];
    expect(Math.max(...calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(999);
    expect(storage.data.size).toBe(0);
  });
});

describe('saving', () => {
  it('keeps writes made at once through a restart', async () => {
    const { history, prefs, storage } = await launch();
    prefs.setState({ ageConfirmed: true });
    prefs.setState({ language: 'ja' });
    await Promise.all([
      history.saveAnalysis(anAnalysis(), aPerson()),
      history.saveReading(aReading()),
      history.savePerson(aPerson({ nickname: 'First' })),
      history.savePerson(aPerson({ nickname: 'Second' })),
      history.saveLeftOut('p1', ['A1']),
    ]);

    const restarted = await launch(storage);
    expect(restarted.prefs.getState()).toEqual(prefs.getState());
    expect(await restarted.history.people()).toEqual([aPerson({ nickname: 'Second' })]);
    expect(await restarted.history.analyses({})).toEqual([anAnalysis()]);
    expect(await restarted.history.readings({})).toEqual([aReading()]);
    expect(await restarted.history.leftOut('p1')).toEqual(['A1']);
  });

  it('reports a failed write, keeps its record readable and saves it with the next', async () => {
    const { history, storage, storageFailure } = await launch();
    storage.setMany.mockRejectedValueOnce(new Error('Disk full'));
    await history.saveAnalysis(anAnalysis(), aPerson());
    expect(storageFailure.getState()).toEqual({ kind: 'save' });
    expect(storage.data.size).toBe(0);
    expect(await history.analyses({})).toEqual([anAnalysis()]);

    await history.saveReading(aReading());
    expect(await (await launch(storage)).history.analyses({})).toEqual([anAnalysis()]);
  });
});

describe.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":{"id":7}}'],
  [
    'from a newer version',
    JSON.stringify({ version: 99, data: { ...aPerson(), ...anAnalysis() } }),
  ],
])('a record that is %s', (_, text) => {
  it('stays in place and costs no other', async () => {
    const storage = crowded(5);
    const key = [...storage.data.keys()].find(name => name.includes('p4/analysis'));
    storage.data.set(key, text);
    const { history } = await launch(storage);
    expect(idsOf(await history.analyses({}, 3))).toEqual(['a3', 'a2', 'a1']);
    await history.deleteAnalysis('a0');
    expect(storage.data.get(key)).toBe(text);
  });

  it('is not overwritten by an edit, which is kept beside it', async () => {
    const storage = crowded(1);
    storage.data.set(keyOf.person('p0'), text);
    const { history } = await launch(storage);
    const [{ person }] = await loadRecent(history);
    await history.savePerson({ ...person, nickname: 'Renamed' });
    expect(storage.data.get(keyOf.person('p0'))).toBe(text);
    expect(await loadRecent((await launch(storage)).history)).toMatchObject([{ name: 'Renamed' }]);

    await history.deleteAll();
    expect(storage.data.size).toBe(0);
  });
});

describe('deleting', () => {
  it('keeps only the settings when all history goes', async () => {
    const { history, storage } = await launch(firstRelease());
    expect(await history.deleteAll()).toBe(true);
    expect([...storage.data]).toEqual(
      [...firstRelease().data].filter(([key]) => key.startsWith('settings/'))
    );
  });

  it('drops what arrives for something deleted', async () => {
    const { history, storage } = await launch();
    await history.saveAnalysis(anAnalysis(), aPerson());
    await Promise.all([
      history.deleteOwner('p1'),
      history.saveReading(aReading()),
      history.savePerson(aPerson()),
      history.saveLeftOut('p1', ['A1']),
    ]);
    expect(storage.data.size).toBe(0);
  });

  it.each([0, 1, 2, 3])('leaves no orphan when cut short after %i batches', async batches => {
    const { history, storage, storageFailure } = await launch(crowded(500));
    const remove = storage.removeMany.getMockImplementation();
    for (let n = 0; n < batches; n++) storage.removeMany.mockImplementationOnce(remove);
    storage.removeMany.mockRejectedValueOnce(new Error('Interrupted'));
    expect(await history.deleteAll()).toBe(false);
    expect(storageFailure.getState()).toEqual({ kind: 'delete' });

    const { history: left } = await launch(storage);
    const analyses = await left.analyses({});
    const [personIds, analysisIds] = [idsOf(await left.people()), idsOf(analyses)];
    const readings = await left.readings({});
    expect(analyses.filter(({ personId }) => !personIds.includes(personId))).toEqual([]);
    expect(readings.filter(({ analysisId }) => !analysisIds.includes(analysisId))).toEqual([]);

    expect(await history.deleteAll()).toBe(true);
    expect(storage.data.size).toBe(0);
  });
});
