import { NEVER_A_NAME } from './person';
import type { Person } from './person';
import { MIN_PARTIAL, WORD_FORMS } from './wordForms';
import type { Word } from './wordForms';

const STRETCH = /(.)\1{2,}/g;
const DOUBLED = /(.)\1/g;

/** One part joined to the start of another: alexquill, aquill, joanna for Jo Anna. */
function joinsParts(text: string, { parts }: Person): boolean {
  return parts.some(part => {
    if (!text.startsWith(part.text) && !text.endsWith(part.text)) return false;
    const rest = text.replace(part.text, '');
    const canBeCut = rest.length >= MIN_PARTIAL || part.text.length > MIN_PARTIAL + 1;
    return parts.some(
      other => other.text === rest || (canBeCut && other !== part && other.text.startsWith(rest))
    );
  });
}

function whosePart(text: string, people: Person[]): Person | undefined {
  return people.find(({ parts }) => parts.some(part => part.text === text));
}

function whoseForm(word: Word, people: Person[]): Person | undefined {
  for (const isForm of WORD_FORMS) {
    const person = people.find(({ parts }) => parts.some(part => isForm(word, part)));
    if (person) return person;
  }
  return people.find(person => joinsParts(word.text, person));
}

/** Saaam, alexxxx and sammmyyy, but not theee. */
function whoseStretch(
  word: Word,
  people: Person[],
  stopWords: ReadonlySet<string>
): Person | undefined {
  const once = word.text.replace(STRETCH, '$1');
  if (once === word.text) return undefined;
  const twice = word.text.replace(STRETCH, '$1$1');
  if (stopWords.has(twice)) return whosePart(twice, people);
  if (stopWords.has(once)) return whosePart(once, people);
  return [twice, once, once.replace(DOUBLED, '$1')]
    .map(text => whosePart(text, people) ?? whoseForm({ ...word, text }, people))
    .find(Boolean);
}

/** The person whom a word names, if any. */
export function whoseWord(
  word: Word,
  people: Person[],
  stopWords: ReadonlySet<string>
): Person | undefined {
  const { text, capital } = word;
  const exact = whosePart(text, people);
  if (exact || /^\d/.test(text)) return exact;

  if (stopWords.has(text)) {
    // "Ben" is a stop word in Dutch and Turkish, but not with that capital.
    const isName = capital === 'midSentence' && text.length >= MIN_PARTIAL && text !== NEVER_A_NAME;
    return people.find(({ parts }) => isName && parts.some(part => part.text.startsWith(text)));
  }
  return whoseForm(word, people) ?? whoseStretch(word, people, stopWords);
}

/** The person whose name, or its start, is anywhere in a handle or tag. */
export function whoseHandle(handle: string, people: Person[]): Person | undefined {
  return people.find(({ parts }) =>
    parts.some(
      ({ text }) => text.length >= MIN_PARTIAL && handle.includes(text.slice(0, MIN_PARTIAL + 1))
    )
  );
}
