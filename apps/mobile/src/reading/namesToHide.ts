import type { BySide } from '@warmread/contracts';

import type { Person } from '../storage';

/** Every name that the app knows for the two, the display names of earlier exports included. */
export function namesToHide(person: Person | null): BySide<string[]> {
  if (!person) return { self: [], other: [] };
  const { nickname, hiddenNames, knownAs } = person;
  return {
    self: [...hiddenNames.self, ...knownAs.map(({ self }) => self)],
    other: [nickname, ...hiddenNames.other, ...knownAs.map(({ other }) => other)],
  };
}
