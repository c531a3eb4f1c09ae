import { OTHER_PERSON_TOKEN } from '@warmread/contracts';

const { raw } = String;
const pattern = (source: string) => new RegExp(source, 'gu');

/** `{B}` and its near misses. */
const BRACKETED_B = raw`\{+[Bb]\}+|\[B\]`;

/** `[PHONE]`, `{A}`, or a blank of the model's own such as `[restaurant name]`. */
const PLACEHOLDER = raw`\[[\p{L} ]+\]|\{\p{L}+\}`;

/** What makes a letter part of something else: B&B, A+, L.A., plan B, B형. */
const JOINER = raw`[\p{sc=Latin}\p{N}&+/{}\-]`;
const LABEL = raw`(?:\b(?:[Pp]lano?|[Oo]ption|[Vv]itamina?|[Gg]ate)|플랜|비타민|プラン|ビタミン) ?`;
const alone = (letter: string) =>
  raw`(?<!${JOINER}|[A-Z]\.|${LABEL})${letter}(?!${JOINER}|\.[A-Z]|[형급型級])`;

/** Small talk has more innocent letters than a reading has: an A, A or B, the Cardi B video. */
const asName = (letter: string) =>
  raw`(?<!\b(?:an?|or) )${alone(letter)}(?! or |(?<=\p{Ll} \p{Lu}\p{Ll}+ .) \p{Ll})`;

const PAUSE = raw`\s*(?:[,.!?~…、。！？〜\p{Extended_Pictographic}]|$)`;
const HONORIFIC = '(?:(?:さん|ちゃん|くん|君)[はも]?| ?[씨님][은는도]?|[아야])';
/** After these, the name is part of the sentence's grammar and can't simply go. */
const PARTICLE = '[のとにがを가-힣]';

const OTHER_PERSON = `(?:${BRACKETED_B}|${asName('B')})`;
const ADDRESS = `${OTHER_PERSON}(?:${HONORIFIC}(?!${PARTICLE})|(?=${PAUSE}))`;
/** "A" is also a word in many languages, so it is the user only where no word follows it. */
const USER = raw`${asName('A')}(?=${PAUSE}|['’]s|[\p{sc=Hangul}\p{sc=Hiragana}])`;

const B_IN_PROSE = pattern(`${BRACKETED_B}|${alone('B')}`);
const OPENING_ADDRESS = pattern(raw`(?<=^|[.!?] |[。！？])${ADDRESS}[,.!~、！〜\s]*`);
const GREETED = pattern(raw`(?<=\b(?:[Hh]ey+|[Hh]i+|[Hh]ello)),? ${OTHER_PERSON}(?= )`);
const LATER_ADDRESS = pattern(`[,、]? ?${ADDRESS}`);
const ANY_TOKEN = pattern(`${OTHER_PERSON}|${USER}|${PLACEHOLDER}`);

/** Turns the model's slips, such as a bare B, into the token that the phone replaces. */
export function normalizeOtherPerson(text: string): string {
  return text.replace(B_IN_PROSE, OTHER_PERSON_TOKEN);
}

/** "Hey {B}, free later?" says the same without the name. */
export function dropFormsOfAddress(message: string): string {
  return message.replace(OPENING_ADDRESS, '').replace(GREETED, '').replace(LATER_ADDRESS, '');
}

export function hasMaskToken(message: string): boolean {
  return message.search(ANY_TOKEN) >= 0;
}
