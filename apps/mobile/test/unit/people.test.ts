import { expect, it } from 'vitest';

import { newPerson } from '../../src/importing/participants';
import { loadPeople } from '../../src/importing/people';
import { keyOf } from '../../src/storage/catalog';
import { createStorage, launch } from './support/app';
import { anAnalysis, idsOf, minute, stored } from './support/records';

const analysis = anAnalysis({ personId: 'p1' });

it.each([
  ['nothing of the user’s', {}, [], []],
  ['a nickname', { nickname: 'May' }, [], ['p1']],
  ['a name to hide', { hiddenNames: { self: ['Bean'], other: [] } }, [], ['p1']],
  ['a message left out', {}, ['key'], ['p1']],
])('after their last analysis, a Person with %s', async (_, fields, leftOut, remaining) => {
  const { history } = await launch();
  const person = newPerson('p1', minute(0), { self: 'Sam', other: 'Maya' });
  await history.saveAnalysis(analysis, { ...person, ...fields });
  await history.saveLeftOut('p1', leftOut);
  await history.deleteAnalysis(analysis.id);
  expect(idsOf(await history.people())).toEqual(remaining);
  expect(await history.leftOut('p1')).toEqual(leftOut);
});

it('still offers a Person whose record is damaged', async () => {
  const { history } = await launch(
    createStorage({
      ...stored({ people: [], analyses: [analysis], readings: [] }),
      [keyOf.person('p1')]: '{',
    })
  );
  expect(await loadPeople(history)).toMatchObject([{ id: 'p1', nickname: analysis.otherName }]);
});
