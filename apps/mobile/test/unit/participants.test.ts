import { expect, it } from 'vitest';

import {
  alsoKnownAs,
  fieldsOf,
  isEdited,
  recognise,
  relink,
  withFields,
} from '../../src/importing/participants';
import { namesToHide } from '../../src/reading/namesToHide';
import { aPerson } from './support/records';

const jo = aPerson({
  nickname: 'Jo',
  hiddenNames: { self: ['May'], other: ['Jonny'] },
  knownAs: [{ self: 'Maya', other: 'Jonas' }],
});

it('recognises a Person by both names, in either order', () => {
  expect(recognise({ names: ['Maya', 'Jonas'] }, [jo])).toEqual({ self: 0, person: jo });
  expect(recognise({ names: ['Jonas', 'Maya'] }, [jo])).toEqual({ self: 1, person: jo });
  expect(recognise({ names: ['Maya', 'Ines'] }, [jo])).toBeNull();
});

it('remembers a new display name once, and hides it with all the others', () => {
  const names = { self: 'Maya', other: 'Amor' };
  const person = alsoKnownAs(alsoKnownAs(jo, names), names);
  expect(namesToHide(person).other).toEqual(['Jo', 'Jonny', 'Jonas', 'Amor']);
});

it('splits typed names at the commas of any script, and keeps the nickname if none is typed', () => {
  const person = withFields(jo, {
    nickname: ' ',
    hiddenNames: { self: '', other: 'Jo B, 민수、太郎，Jo B;' },
  });
  expect(person).toMatchObject({
    nickname: 'Jo',
    hiddenNames: { self: [], other: ['Jo B', '민수', '太郎'] },
  });
});

it('carries only what was typed over to another Person', () => {
  const ines = aPerson({ nickname: 'Ines', hiddenNames: { self: [], other: ['Nessa'] } });
  const typed = { nickname: 'Jo', hiddenNames: { self: 'May', other: 'Jonny, Bear' } };
  expect(relink(typed, jo, ines)).toEqual({
    nickname: 'Ines',
    hiddenNames: { self: '', other: 'Nessa, Bear' },
  });
  expect(relink({ ...typed, nickname: 'Mine' }, jo, ines).nickname).toBe('Mine');
});

it('tells typed text from what the Person already had', () => {
  expect(isEdited(fieldsOf(jo), jo)).toBe(false);
  expect(isEdited({ ...fieldsOf(jo), nickname: 'J' }, jo)).toBe(true);
});
