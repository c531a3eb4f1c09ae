import { FLAG, KIND, type Messages } from '../chat';
import { inBatches, type Progress } from '../progress';
import { findEmojiCandidate, isEmojiAt } from '../stats/emoji';
import { isLinkAt, isQuestionMarkAt } from '../stats/punctuation';
import { bodyOf, type Records } from './records';
import { createSearcher, finderOf, type Finder } from './search';

type TextColumns = Pick<Messages, 'flags' | 'textLength'>;

/** One thing to look for in messages. */
interface Search {
  flag: number;
  find: Finder;
  /** Whether a place in the whole text, inside the message at `index`, earns the flag. */
  confirm?: (at: number, index: number) => boolean;
}

function listSearches({ text, start, end }: Records, ownEmoji: readonly string[]): Search[] {
  const isLink = (at: number) => isLinkAt(text, at);
  const asks = (at: number, index: number) =>
    at + 1 === end[index] || isQuestionMarkAt(text, at, start[index]!);
  const isOwnEmoji = (at: number) => ownEmoji.some(emoji => text.startsWith(emoji, at));
  return [
    { flag: FLAG.question, find: finderOf('?'), confirm: asks },
    { flag: FLAG.question, find: finderOf('？') },
    { flag: FLAG.question, find: finderOf('؟') },
    { flag: FLAG.link, find: finderOf('//'), confirm: isLink },
    { flag: FLAG.link, find: finderOf('www.'), confirm: isLink },
    { flag: FLAG.emoji, find: findEmojiCandidate, confirm: at => isEmojiAt(text, at) },
    ...(ownEmoji.length > 0
      ? [{ flag: FLAG.emoji, find: finderOf('('), confirm: isOwnEmoji }]
      : []),
  ];
}

function measure(records: Records, lengths: Uint32Array, from: number, to: number): void {
  const { start, end, kind, form } = records;
  const { text } = KIND;
  for (let index = from; index < to; index++) {
    if (kind[index] !== text) continue;
    lengths[index] = form[index] ? bodyOf(records, index).length : end[index]! - start[index]!;
  }
}

/** Finds what each message holds, and each text's length, without copying it out of the text. */
export async function describeTexts(
  records: Records,
  ownEmoji: readonly string[],
  progress: Progress
): Promise<TextColumns> {
  const flags = new Uint8Array(records.count);
  const textLength = new Uint32Array(records.count);
  const searches = listSearches(records, ownEmoji);

  await inBatches(records.count, progress, (from, to) => {
    const { kind } = records;
    const search = createSearcher(records, from, to);
    searches.forEach(({ flag, find, confirm }) =>
      search(find, (index, at) => {
        if (confirm && !confirm(at, index)) return false;
        if (flag === FLAG.emoji || kind[index] === KIND.text) flags[index]! |= flag;
        return true;
      })
    );

    measure(records, textLength, from, to);
  });
  return { flags, textLength };
}
