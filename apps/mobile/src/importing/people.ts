import type { History, OwnerId, Person } from '../storage';
import { newPerson } from './participants';

/** A Person whose own record can't be read is made again from an analysis, so that none is lost. */
export async function loadPerson(history: History, ownerId: OwnerId): Promise<Person | null> {
  const stored = await history.person(ownerId);
  if (stored) return stored;
  const [analysis] = await history.analyses({ ownerId }, 1);
  if (!analysis?.personId) return null;
  return newPerson(analysis.personId, analysis.createdAt, {
    self: analysis.selfName,
    other: analysis.otherName,
  });
}

export async function loadPeople(history: History): Promise<Person[]> {
  const stored = await history.people();
  const readable = new Set(stored.map(({ id }) => id));
  const others = history.owners().filter(ownerId => !readable.has(ownerId));
  const remade = await Promise.all(others.map(ownerId => loadPerson(history, ownerId)));
  return [...stored, ...remade.filter(person => person !== null)];
}
