import { anyOf, SPACE } from '../parsing/patterns';

/** Words that go with a 12-hour clock, by the first of the twelve hours that they can mean. */
const WORDS_BY_FIRST_HOUR: [number, string[]][] = [
  [0, ['am', 'a.m.', 'a. m.', 'in the morning', 'midnight', 'nachts', 'morgens', 'vorm.']],
  [0, ['da madrugada', 'da manhã', 'öö', 'π.μ.', 'ص', 'ق.ظ.']],
  [0, ['上午', '凌晨', '清晨', '早上', '午前', '오전']],
  [12, ['pm', 'p.m.', 'p. m.', 'noon', 'in the afternoon', 'in the evening']],
  [12, ['mittags', 'nachm.', 'abends', 'meio-dia', 'da tarde', 'da noite', 'ös', 'μ.μ.']],
  [12, ['م', 'ب.ظ.', '下午', '中午', '傍晚', '晚上', '午後', '오후']],
  [19, ['at night']],
];

const FIRST_HOURS = new Map(
  WORDS_BY_FIRST_HOUR.flatMap(([hour, words]) =>
    words.flatMap(word => [[word, hour] as const, [word.toUpperCase(), hour] as const])
  )
);

/** Pattern for any of those words. */
export const DAY_PERIOD = anyOf([...FIRST_HOURS.keys()]).replace(/ /g, SPACE);

/** The first hour of the day that a word matched by `DAY_PERIOD` can mean. */
export function firstHourOf(word: string): number {
  return FIRST_HOURS.get(word) ?? FIRST_HOURS.get(word.replace(/\s/g, ' ')) ?? 0;
}
