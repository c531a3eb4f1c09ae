import {
  BASE_ENDING,
  CASE_ENDING,
  DIMINUTIVE_ENDING,
  FAMILIAR_ENDING,
  FLEETING_VOWEL,
  FULL_NAME_ENDING,
  PREFIX,
  SHORT_FORM,
} from './endings';

/** The shortest piece of a name that gives it away. */
export const MIN_PARTIAL = 3;

/** From this length on, a name is not inside another word by chance, as Chris is in Christmas. */
const UNMISTAKABLE = 6;

/** A folded word of a message, with the signs that it is a name. */
export interface Word {
  text: string;
  /** A capital at the start of a sentence says less than one in the middle. */
  capital: 'none' | 'opening' | 'midSentence';
  /** Whether names take case endings in the word's language. */
  declines: boolean;
}

/** One word of a name, with the stems that endings are added to. */
export interface NamePart {
  text: string;
  stems: string[];
}

const INDIC_OR_CAUCASIAN = /^[\u0531-\u0587\u0904-\u0dff\u10a0-\u10ff]/;

export function toNamePart(text: string): NamePart {
  const stems = [text, text.replace(BASE_ENDING, ''), text.replace(FLEETING_VOWEL, '')];
  return { text, stems: [...new Set(stems)] };
}

function follows(stem: string, ending: RegExp, word: string): boolean {
  return word.startsWith(stem) && ending.test(word.slice(stem.length));
}

function isPartial({ text }: Word, part: NamePart): boolean {
  return text.length >= MIN_PARTIAL && part.text.includes(text);
}

function isFamiliarForm({ text, capital }: Word, part: NamePart): boolean {
  // Two letters and an ending are mostly another word: Jo and joy.
  if (part.text.length < MIN_PARTIAL && capital !== 'midSentence') return false;
  return (
    follows(part.text, FAMILIAR_ENDING, text) ||
    follows(part.text, FULL_NAME_ENDING, text) ||
    follows(part.text + part.text.slice(-1), FAMILIAR_ENDING, text) ||
    part.stems.some(stem => follows(stem, DIMINUTIVE_ENDING, text))
  );
}

/** A shortened name with an ending of its own: Matty, Lizzie, Alexs, Alexx. */
function isShortForm({ text, capital }: Word, part: NamePart): boolean {
  if (!part.text.includes(text.slice(0, MIN_PARTIAL))) return false;
  const [, stem, consonant, doubled, petEnding] = SHORT_FORM.exec(text) ?? [];
  if (!stem || !part.text.includes(stem)) return false;
  if (capital === 'midSentence') return true;
  if (!petEnding) {
    return [stem, stem + (doubled ?? '')].some(
      start => start.length > MIN_PARTIAL && part.text.startsWith(start)
    );
  }
  // Marry, carry and sorry are nobody's pet name, and many other words end in y.
  if (doubled) return consonant !== 'r';
  return petEnding.startsWith('i') || part.text.startsWith(stem);
}

/** A proper noun that is the start of the name but for its end: Dave, Nick, Наташа. */
function isRespelled({ text, capital }: Word, part: NamePart): boolean {
  if (capital !== 'midSentence' || text.length <= MIN_PARTIAL) return false;
  return part.text.startsWith(text.slice(0, text.length < UNMISTAKABLE ? -1 : -2));
}

/** The fewer signs that a word is a name, the more of the name it must hold: Tim and time. */
function isDeclension({ text, capital, declines }: Word, part: NamePart): boolean {
  const shortestStem = declines ? 2 : { midSentence: 3, opening: 4, none: 5 }[capital];
  return (
    part.text.length >= MIN_PARTIAL &&
    part.stems.some(stem => stem.length >= shortestStem && follows(stem, CASE_ENDING, text))
  );
}

function holdsName({ text }: Word, part: NamePart): boolean {
  const at = part.text.length < MIN_PARTIAL ? -1 : text.indexOf(part.text);
  if (at < 0) return false;
  if (part.text.length >= UNMISTAKABLE) return true;
  // These scripts join too many postpositions to a name to list.
  if (at === 0) return INDIC_OR_CAUCASIAN.test(text);
  return text.endsWith(part.text) && PREFIX.test(text.slice(0, at));
}

/** The ways in which a word can stand for a part of a name, the surest first. */
export const WORD_FORMS = [
  isPartial,
  isFamiliarForm,
  isDeclension,
  isShortForm,
  isRespelled,
  holdsName,
];
