import { OTHER_PERSON_TOKEN } from '@warmread/contracts';

const pattern = (source: string) => new RegExp(source, 'gu');

/** Words that make a letter a label and not a person: plan B, an A, B형. */
const LABEL_BEFORE = String.raw`(?:\b(?:[Pp]lano?|[Oo]ption|[Vv]itamina?|[Tt]ype|[Gg]ate|[Tt]erminal|[Ss]ide|an?|or)|플랜|비타민|プラン|ビタミン) ?`;
const LABEL_AFTER = '[형급型級]| or ';
const JOINED = String.raw`[\p{sc=Latin}\p{N}&+/{}\-]`;

/** The bare letter that masking puts in place of a name. */
const bare = (letter: string) =>
  `(?<!${JOINED}|${LABEL_BEFORE})${letter}(?!${JOINED}|${LABEL_AFTER})`;

const OTHER_PERSON = String.raw`(?:\{+[Bb]\}+|\[B\]|${bare('B')})`;
const HONORIFIC = '(?:(?:さん|ちゃん|くん|君)[はも]?| ?[씨님][은는도]?|[아야])';
const PAUSE = String.raw`\s*(?:[,.!?~…、。！？〜\p{Extended_Pictographic}]|$)`;
const ADDRESS = `${OTHER_PERSON}(?:${HONORIFIC}(?![のとにがを가-힣])|(?=${PAUSE}))`;

const ANY_OTHER_PERSON = pattern(OTHER_PERSON);
const OPENING_ADDRESS = pattern(String.raw`(?<=^|[.!?] |[。！？])${ADDRESS}[,.!~、！〜\s]*`);
const GREETED = pattern(String.raw`(?<=\b(?:[Hh]ey+|[Hh]i+|[Hh]ello)),? ${OTHER_PERSON}(?= )`);
const LATER_ADDRESS = pattern(`[,、]? ?${ADDRESS}`);

/** "A" is also a word in many languages, so it is the user only where no word follows it. */
const USER = String.raw`(?<!\.)${bare('A')}(?=${PAUSE}|['’]s|[\p{sc=Hangul}\p{sc=Hiragana}])`;
const PLACEHOLDER = String.raw`\[[\p{L} ]+\]|\{\p{L}+\}`;
const ANY_TOKEN = pattern(`${OTHER_PERSON}|${USER}|${PLACEHOLDER}`);

/** Turns the model's slips, such as a bare B, into the token that the phone replaces. */
export function normalizeOtherPerson(text: string): string {
  return text.replace(ANY_OTHER_PERSON, OTHER_PERSON_TOKEN);
}

/** "Hey {B}, free later?" says the same without the name. */
export function dropFormsOfAddress(message: string): string {
  return message.replace(OPENING_ADDRESS, '').replace(GREETED, '').replace(LATER_ADDRESS, '');
}

export function hasMaskToken(text: string): boolean {
  return text.search(ANY_TOKEN) >= 0;
}
