import { FLAG, KIND, type Messages } from '../chat';
import { inBatches, type Progress } from '../progress';
import { findEmojiCandidate, isEmojiAt } from '../stats/emoji';
import { isLinkAt, isQuestionMarkAt } from '../stats/punctuation';
import { bodyOf, type Records } from './records';

type TextColumns = Pick<Messages, 'flags' | 'textLength'>;

/** A batch of messages, and the stretch of text that holds them. */
interface Batch {
  from: number;
  to: number;
  text: string;
  /** Where `text` starts in the whole text. */
  offset: number;
}

/** Finds the next place of interest in a batch's text; -1 if there is none. */
type Finder = (text: string, from: number) => number;

/** One thing to look for in messages. */
interface Search {
  flag: number;
  find: Finder;
  /** Whether a place in the whole text, inside the message at `index`, earns the flag. */
  confirm?: (at: number, index: number) => boolean;
}

const finderOf =
  (phrase: string): Finder =>
  (text, from) =>
    text.indexOf(phrase, from);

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

/** Jumps from one find to the next, so that a message with none costs nothing. */
function runSearch(records: Records, flags: Uint8Array, batch: Batch, search: Search): void {
  const { start, end, kind } = records;
  const { text, offset, to } = batch;
  const { flag, find, confirm } = search;
  let index = batch.from;
  for (let found = find(text, 0); found !== -1;) {
    const at = offset + found;
    while (end[index]! <= at) if (++index === to) return;
    let next = end[index]!;
    if (at < start[index]!) next = start[index]!;
    else if (confirm && !confirm(at, index)) next = at + 1;
    else if (flag === FLAG.emoji || kind[index] === KIND.text) flags[index]! |= flag;
    found = find(text, next - offset);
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
    const { start, end, kind, form } = records;
    const offset = start[from]!;
    const batch = { from, to, offset, text: records.text.slice(offset, end[to - 1]) };
    searches.forEach(search => runSearch(records, flags, batch, search));

    for (let index = from; index < to; index++) {
      if (kind[index] !== KIND.text) continue;
      textLength[index] = form[index] ? bodyOf(records, index).length : end[index]! - start[index]!;
    }
  });
  return { flags, textLength };
}
