import { detect } from 'tinyld';

/** Left to choose from all that it knows, tinyld takes chat slang for Klingon or Berber. */
const LANGUAGES = (
  'am ar be bg bn cs da de el en es et fa fi fr gu he hi hu hy id is it ja kk km kn ko lt lv mk ' +
  'mn my nl no pl pt ro ru sk sr sv ta te th tl tr uk ur vi zh'
).split(' ');

const PASSAGE_LENGTH = 200;
const MAX_PASSAGES = 9;
/** A language that takes the first few votes unopposed has won. */
const CLEAR_RUN = 3;

/** tinyld judges each sentence by itself and a chat's are too short, so the punctuation goes. */
const SENTENCE_BREAKS = /[!-&(-@[-`{-~、。，！？¿¡…\s]+/g;

/**
 * A BCP-47 tag; `und` if the texts don't tell. For tinyld one foreign word can decide a whole text,
 * so several passages vote.
 */
export function detectLanguage(texts: readonly string[]): string {
  const prose = [...new Set(texts)].join(' ');
  const passages = Math.min(MAX_PASSAGES, Math.floor(prose.length / PASSAGE_LENGTH)) || 1;
  const votes = new Map([['und', 0]]);
  let leader = 'und';
  for (let index = 0; index < passages; index++) {
    const start = Math.floor((index * prose.length) / passages);
    const passage = prose.slice(start, start + PASSAGE_LENGTH).replace(SENTENCE_BREAKS, ' ');
    const language = detect(passage, { only: LANGUAGES });
    if (language === '') continue;
    const count = (votes.get(language) ?? 0) + 1;
    if (count > votes.get(leader)!) leader = language;
    votes.set(language, count);
    if (count === CLEAR_RUN && count === index + 1) break;
  }
  return leader;
}
