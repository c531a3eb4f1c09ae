import fc from 'fast-check';
import { expect, it } from 'vitest';

import { newPerson } from '../../src/importing/participants';
import { launch } from './support/app';
import { anAnalysis, aReading, idsOf, minute } from './support/records';

/** Each acts on the history and on the model: two plain lists, newest first. */
const STEPS = {
  async addAnalysis(history, model, pick, fresh) {
    const analysis = anAnalysis({ ...fresh, personId: `p${pick % 3}` });
    await history.saveAnalysis(
      analysis,
      newPerson(analysis.personId, fresh.createdAt, { self: 'Sam', other: 'Maya' })
    );
    model.analyses.unshift(analysis);
  },
  async addReading(history, { analyses, readings }, pick, fresh) {
    const parent = analyses[pick % (analyses.length + 1)];
    const reading = aReading({
      ...fresh,
      analysisId: parent?.id ?? 'gone',
      personId: parent?.personId ?? 'p0',
    });
    await history.saveReading(reading);
    if (parent) readings.unshift(reading);
  },
  async deleteReading(history, { readings }, pick) {
    const [reading] = readings.splice(pick % (readings.length + 1), 1);
    await history.deleteReading(reading?.id ?? 'gone');
  },
  async deleteAnalysis(history, model, pick) {
    const [analysis] = model.analyses.splice(pick % (model.analyses.length + 1), 1);
    await history.deleteAnalysis(analysis?.id ?? 'gone');
    model.readings = model.readings.filter(({ analysisId }) => analysisId !== analysis?.id);
  },
  async deletePerson(history, model, pick) {
    const id = `p${pick % 3}`;
    await history.deleteOwner(id);
    model.analyses = model.analyses.filter(({ personId }) => personId !== id);
    model.readings = model.readings.filter(({ personId }) => personId !== id);
  },
};

const step = fc.record({
  name: fc.constantFrom('addAnalysis', 'addReading', ...Object.keys(STEPS)),
  pick: fc.nat(50),
  restart: fc.boolean(),
});

it('agrees with a plain model through any saves, deletes and restarts', async () => {
  const agrees = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async steps => {
    let app = await launch();
    const model = { analyses: [], readings: [] };
    for (const [index, { name, pick, restart }] of steps.entries()) {
      await STEPS[name](app.history, model, pick, { id: `id${index}`, createdAt: minute(index) });
      if (restart) app = await launch(app.storage);
      expect(await app.history.analyses({})).toEqual(model.analyses);
      expect(await app.history.readings({})).toEqual(model.readings);
      expect(new Set(idsOf(await app.history.people()))).toEqual(
        new Set(model.analyses.map(({ personId }) => personId))
      );
    }
  });
  await fc.assert(agrees, { seed: 20260401, numRuns: 50 });
});
