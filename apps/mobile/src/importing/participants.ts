import type { Chat, Sender } from '@warmread/chat';
import { SIDES, type BySide, type Side } from '@warmread/contracts';

import type { Person } from '../storage';

export const SENDERS: readonly Sender[] = [0, 1];

/** A Person's details as they are typed. */
export interface PersonFields {
  nickname: string;
  /** Names with commas between them. */
  hiddenNames: BySide<string>;
}

export interface Participants extends PersonFields {
  self: Sender;
  /** Null makes a new Person. */
  person: Person | null;
}

export function namesOf(
  { names: [first, second] }: Pick<Chat, 'names'>,
  self: Sender
): BySide<string> {
  return self === 0 ? { self: first, other: second } : { self: second, other: first };
}

const isKnownAs = (person: Person, names: BySide<string>): boolean =>
  person.knownAs.some(known => known.self === names.self && known.other === names.other);

/** The Person whose earlier export had the same two names, and which of them was the user. */
export function recognise(
  chat: Pick<Chat, 'names'>,
  people: readonly Person[]
): { self: Sender; person: Person } | null {
  for (const person of people) {
    const self = SENDERS.find(sender => isKnownAs(person, namesOf(chat, sender)));
    if (self !== undefined) return { self, person };
  }
  return null;
}

export function newPerson(id: string, createdAt: string, names: BySide<string>): Person {
  return {
    id,
    createdAt,
    nickname: names.other,
    hiddenNames: { self: [], other: [] },
    knownAs: [names],
  };
}

export function alsoKnownAs(person: Person, names: BySide<string>): Person {
  return isKnownAs(person, names) ? person : { ...person, knownAs: [...person.knownAs, names] };
}

export function fieldsOf(person: Person | null): PersonFields {
  return {
    nickname: person?.nickname ?? '',
    hiddenNames: {
      self: person?.hiddenNames.self.join(', ') ?? '',
      other: person?.hiddenNames.other.join(', ') ?? '',
    },
  };
}

function splitNames(typed: string): string[] {
  return [...new Set(typed.split(/[,;，、،\n]/).map(name => name.trim()))].filter(Boolean);
}

/** An empty nickname keeps the one that the Person has. */
export function withFields(person: Person, { nickname, hiddenNames }: PersonFields): Person {
  return {
    ...person,
    nickname: nickname.trim() || person.nickname,
    hiddenNames: { self: splitNames(hiddenNames.self), other: splitNames(hiddenNames.other) },
  };
}

/** The fields after linking to another Person: theirs, plus whatever the user typed. */
export function relink(fields: PersonFields, from: Person | null, to: Person | null): PersonFields {
  const names = (side: Side): string => {
    const typed = splitNames(fields.hiddenNames[side]).filter(
      name => !from?.hiddenNames[side].includes(name)
    );
    return [...new Set([...(to?.hiddenNames[side] ?? []), ...typed])].join(', ');
  };
  return {
    nickname: fields.nickname === fieldsOf(from).nickname ? fieldsOf(to).nickname : fields.nickname,
    hiddenNames: { self: names('self'), other: names('other') },
  };
}

export function isEdited({ nickname, hiddenNames }: PersonFields, person: Person | null): boolean {
  const saved = fieldsOf(person);
  return (
    nickname !== saved.nickname || SIDES.some(side => hiddenNames[side] !== saved.hiddenNames[side])
  );
}
