import { HAN, HANGUL, KATAKANA, SOUTHEAST_ASIAN, onlySpacedWords } from './scripts';
import { stopWordsOf } from './stopWords';

/** Words that fill every chat, and that lists made from written prose leave out. */
const FILLERS = [
  'will im dont cant thats ive yeah yea yep oh ah hi hey lol gonna going really again',
  'know think thing things even already went let yours mine whose else ever',
  '나도 나는 너도 너는 내가 네가 니가 근데 그냥 진짜 너무 이제 지금 아직 많이 이거 그거 있어 없어 했어 같아',
];

const LINK_OR_HANDLE = /:\/\/|www\.|@\w|\w\.[a-z]{2,}/;
const SPACED_WORD = /\p{L}[\p{L}\p{M}]+(?:'\p{L}+)?/gu;
const NEGATION_OR_LAUGH = /n't$|^a?(?:h[aei]|j[aej]|k|х[аи]){2,}h?$/;

const KOREAN_WORD = new RegExp(`[${HANGUL}]{2,}`, 'g');
/** Hiragana mostly spells grammar, so what is left between it is the nouns. */
const JAPANESE_WORD = new RegExp(`[${HAN}]{2,}|(?!ー)[${KATAKANA}]{2,}`, 'g');
const HAN_RUN = new RegExp(`[${HAN}]+`, 'g');
const SOUTHEAST_ASIAN_PHRASE = new RegExp(`[${SOUTHEAST_ASIAN}]{3,}`, 'g');
const LONGEST_CHINESE_WORD = 4;
const LONGEST_WORD = 24;

/** Without a dictionary, only a short run between function words is surely a word. */
function chineseWords(text: string, stopWords: ReadonlySet<string>): string[] {
  return (text.match(HAN_RUN) ?? [])
    .flatMap(run =>
      Array.from(run, letter => (stopWords.has(letter) ? ' ' : letter))
        .join('')
        .split(' ')
    )
    .filter(({ length }) => length > 1 && length <= LONGEST_CHINESE_WORD);
}

/** Returns a function that finds the words worth counting in lower-case text between two spaces. */
export function createWordSplitter(language: string): (token: string) => string[] {
  const stopWords = new Set([...stopWordsOf(language), ...FILLERS.join(' ').split(' ')]);
  const unspacedWords = (token: string): string[] => [
    ...(token.match(KOREAN_WORD) ?? []),
    ...(token.match(SOUTHEAST_ASIAN_PHRASE) ?? []),
    ...(language.startsWith('zh')
      ? chineseWords(token, stopWords)
      : (token.match(JAPANESE_WORD) ?? [])),
  ];

  return token => {
    if (LINK_OR_HANDLE.test(token)) return [];
    const spaced = onlySpacedWords(token.replace(/’/g, "'"));
    return [
      ...(spaced.match(SPACED_WORD) ?? []),
      ...(spaced === token ? [] : unspacedWords(token)),
    ].filter(
      word => word.length <= LONGEST_WORD && !stopWords.has(word) && !NEGATION_OR_LAUGH.test(word)
    );
  };
}
