import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { detect } from 'tinyld';

import { FLAG, KIND, type Chat, type Messages } from '../chat';
import type { DateRun } from '../time/calendar';

/** Left to choose from all that it knows, tinyld takes chat slang for Klingon or Berber. */
const LANGUAGES = (
  'am ar be bg bn cs da de el en es et fa fi fr gu he hi hu hy id is it ja kk km kn ko lt lv mk ' +
  'mn my nl no pl pt ro ru sk sr sv ta te th tl tr uk ur vi zh'
).split(' ');

const SAMPLED_MESSAGES = 200;
const SAMPLED_LENGTH = 120;
const LANGUAGE_SAMPLE_LENGTH = 1500;

/** The openings of text messages from all over the chat, leaving out those with links. */
export function sampleTexts({ count, kind, flags, textAt }: Messages): string[] {
  const stride = Math.ceil(count / SAMPLED_MESSAGES);
  const texts: string[] = [];
  for (let index = count - 1; index >= 0; index -= stride) {
    if (kind[index] === KIND.text && !(flags[index]! & FLAG.link)) {
      texts.push(textAt(index).slice(0, SAMPLED_LENGTH));
    }
  }
  return texts;
}

/** A BCP-47 tag; `und` if the texts don't tell. */
export function detectLanguage(texts: readonly string[]): string {
  const distinct = [...new Set(texts)];
  const stride = Math.ceil(distinct.join(' ').length / LANGUAGE_SAMPLE_LENGTH);
  const sample = distinct.filter((_, index) => index % stride === 0).join(' ');
  // tinyld judges each sentence by itself, and a chat's sentences are too short for that.
  const prose = sample.replace(/[!-@[-`{-~、。，！？¿¡\s]+/g, ' ');
  return detect(prose, { only: LANGUAGES }) || 'und';
}

/** A checksum of what depends neither on the zone, the date order nor the file's line ends. */
export function fingerprintOf(
  { names, tally }: Pick<Chat, 'names' | 'tally'>,
  runs: readonly DateRun[],
  texts: readonly string[]
): string {
  const sides = tally.sides.map(side => [side.count, side.questions, side.emoji]);
  const dates = [runs.length, runs[0]?.date, runs[runs.length - 1]?.date];
  return [JSON.stringify([names, sides, tally.hours, dates]), texts.join('\n')]
    .map(part => crc32(utf8fromStringLoose(part)).toString(16).padStart(8, '0'))
    .join('');
}
