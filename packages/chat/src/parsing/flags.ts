import { FLAG, KIND, type Messages } from '../chat';
import { inBatches, type Progress } from '../progress';
import { hasEmoji, isEmojiAlone } from '../stats/emoji';
import { isLinkAt, isQuestionMarkAt } from '../stats/punctuation';
import { anyOf, withoutMarks } from './patterns';
import { FORM, textOf, type Records } from './records';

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

/** Looks at a place in a message, and says whether the rest of that message can be passed over. */
type Visitor = (index: number, at: number) => boolean;

/**
 * A run of characters that are neither emoji, wide question marks nor direction marks. Hermes skips
 * such a run much faster than it searches for what ends it.
 */
const ORDINARY_RUN =
  /[\0-\xa8\xaa-\xad\xaf-\u061e\u0620-\u200d\u2010-\u2029\u202f-\u203b\u2b56-\u302f\u3031-\u303c\u303e-\u3296\u329a-\ud7ff\udc00-\ufefe\uff00-\uff1e\uff20-\uffff]*/y;

const findUnusual: Finder = (text, from) => {
  ORDINARY_RUN.lastIndex = from;
  const found = ORDINARY_RUN.test(text) && ORDINARY_RUN.lastIndex < text.length;
  return found ? ORDINARY_RUN.lastIndex : -1;
};

const finderOf =
  (phrase: string): Finder =>
  (text, from) =>
    text.indexOf(phrase, from);

/** Visits each place found in the batch's text messages, at no cost for a message that has none. */
function visitAll({ start, end, kind }: Records, batch: Batch, find: Finder, visit: Visitor): void {
  const { text, offset, to } = batch;
  let index = batch.from;
  for (let found = find(text, 0); found !== -1;) {
    const at = offset + found;
    while (index < to && end[index]! <= at) index++;
    if (index === to) return;
    let next = at + 1;
    if (at < start[index]!) next = start[index]!;
    else if (kind[index] !== KIND.text || visit(index, at)) next = end[index]!;
    found = find(text, next - offset);
  }
}

const FULL_WIDTH_QUESTION_MARK = 0xff1f;
const ARABIC_QUESTION_MARK = 0x061f;

function createSearches(records: Records, flags: Uint8Array, ownEmoji: readonly string[]) {
  const { text, start, end, form } = records;
  const ownEmojiPattern = new RegExp(anyOf(ownEmoji), 'y');
  let testedWhole = -1;

  const flagIf =
    (flag: number, test: Visitor): Visitor =>
    (index, at) => {
      const passed = test(index, at);
      if (passed) flags[index]! |= flag;
      return passed;
    };

  const visitUnusual: Visitor = (index, at) => {
    const code = text.codePointAt(at)!;
    if (code === FULL_WIDTH_QUESTION_MARK || code === ARABIC_QUESTION_MARK) {
      flags[index]! |= FLAG.question;
    } else if (isEmojiAlone(code)) {
      flags[index]! |= FLAG.emoji;
    } else if (withoutMarks(text[at]!) === '') {
      form[index] ||= FORM.untidy;
    } else if (testedWhole !== index) {
      // Half of a flag or a keycap is an emoji only together with its neighbours.
      testedWhole = index;
      if (hasEmoji(textOf(records, index))) flags[index]! |= FLAG.emoji;
    }
    return false;
  };

  const visitQuestion = flagIf(FLAG.question, (index, at) => {
    return at + 1 === end[index] || isQuestionMarkAt(text, at, start[index]!);
  });
  const visitLink = flagIf(FLAG.link, (_, at) => isLinkAt(text, at));
  const visitBracket = flagIf(FLAG.emoji, (_, at) => {
    ownEmojiPattern.lastIndex = at;
    return ownEmojiPattern.test(text);
  });

  return [
    { find: findUnusual, visit: visitUnusual },
    { find: finderOf('?'), visit: visitQuestion },
    { find: finderOf('//'), visit: visitLink },
    { find: finderOf('www.'), visit: visitLink },
    ...(ownEmoji.length > 0 ? [{ find: finderOf('('), visit: visitBracket }] : []),
  ];
}

/** Finds what each text message holds, and its length, without copying it out of the text. */
export async function describeTexts(
  records: Records,
  ownEmoji: readonly string[],
  progress: Progress
): Promise<TextColumns> {
  const flags = new Uint8Array(records.count);
  const textLength = new Uint32Array(records.count);
  const searches = createSearches(records, flags, ownEmoji);

  await inBatches(records.count, progress, (from, to) => {
    const { start, end, kind, form } = records;
    const offset = start[from]!;
    const batch = { from, to, offset, text: records.text.slice(offset, end[to - 1]) };
    searches.forEach(({ find, visit }) => visitAll(records, batch, find, visit));

    for (let index = from; index < to; index++) {
      if (kind[index] !== KIND.text) continue;
      const isPlain = form[index] === FORM.plain;
      textLength[index] = isPlain ? end[index]! - start[index]! : textOf(records, index).length;
    }
  });
  return { flags, textLength };
}
