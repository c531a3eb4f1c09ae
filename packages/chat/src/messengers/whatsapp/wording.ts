import type { Rule, Verdict } from '../../parsing/markers';

/** Wording varies in case, closing stop and Unicode form between versions. */
const fold = (phrase: string) =>
  phrase
    .toLowerCase()
    .normalize('NFC')
    .replace(/[.。]$/, '');

/** Makes a test for whether a text is one of the phrases, give or take those variations. */
export function listOf(list: readonly string[]): (text: string) => boolean {
  const folded = new Set(list.map(fold));
  return text => folded.has(fold(text));
}

/** A rule for bodies that pass that test. */
export function loosely(list: readonly string[], verdict: Verdict): Rule {
  const isListed = listOf(list);
  return {
    like: list
      .map(phrase => phrase.normalize('NFC'))
      .flatMap(phrase => [phrase, phrase.toLowerCase(), phrase.toUpperCase()])
      .flatMap(phrase => [phrase, `${phrase}.`, `${phrase}。`]),
    read: body => (isListed(body) ? verdict : null),
  };
}
