import { find } from 'linkifyjs';

import { UNSPACED } from '../words';
import { findAll, mergeMasks } from './spans';
import type { Mask } from './spans';

/** Where a sentence with no spaces meets an address, and punctuation that no address holds. */
const SEAM = new RegExp(
  `[${UNSPACED}](?=[a-z0-9])|(?<=[a-z0-9])[${UNSPACED}]|[。、「」『』【】]`,
  'g'
);

/** What linkifyjs passes over: app schemes, IP addresses and top-level domains it doesn't know. */
const OTHER_LINKS = [
  /(?:\b[a-z][a-z0-9+-]{0,30}:\/\/|\bwww\.)\S*[^\s.,!?;:)\]>"']/g,
  /(?<![\w.-])(?:[\w-]{1,63}\.){1,6}[a-z]{2,24}(?::\d{2,5})?\/\S*[\w/]/g,
  /(?<![\d.+])(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:[12]\d\d|[1-9]?\d)(?!\.?\d)(?:[:/]\S*[\w/])?/g,
];

/** Addresses at unknown top-level domains, and those spelled out or spaced to get past filters. */
const OTHER_EMAILS = [
  /(?<![\w.+-])[\w.+-]+@(?:[a-z0-9-]{1,63}\.){1,6}[a-z]{2,24}/g,
  /(?<![\w.+-])[\w.+-]+(?: @ | ?[([]at[)\]] ?)[a-z0-9-]+(?:(?:\.| dot | ?[([]dot[)\]] ?)[a-z]{2,24})+/g,
  /(?<![\w.+-])[\w.+-]+(?:@| at )[a-z0-9-]+(?: dot [a-z]{2,3}\b)+/g,
];

/** The rest of a link whose path changes script, as in `/검색abc?id=5`. */
const REST_OF_PATH = /^\S{0,200}[/=&%#_](?:[!-~]*\w)?/;
const LONGEST_REST = 2000;

/** A missing space, as in "ok.so" or "10.am", where the second word is also a top-level domain. */
function isRunOn(link: string, stopWords: ReadonlySet<string>): boolean {
  return link.split('.').every(word => stopWords.has(word) || /^\d\d?$/.test(word));
}

function withRestOfPath(mask: Mask, text: string): Mask {
  if (!text.slice(mask.start, mask.end).includes('/')) return mask;
  const rest = REST_OF_PATH.exec(text.slice(mask.end, mask.end + LONGEST_REST));
  return { ...mask, end: mask.end + (rest?.[0].length ?? 0) };
}

/** The links and e-mail addresses in a folded text, in order. */
export function findAddresses(text: string, stopWords: ReadonlySet<string>): Mask[] {
  const spaced = text.replace(SEAM, ' ');
  const matches = (patterns: RegExp[], token: Mask['token']): Mask[] =>
    patterns.flatMap(pattern => findAll(spaced, pattern)).map(span => ({ ...span, token }));

  // linkifyjs builds its tables on first use, which most messages give no reason for.
  const known = (/[.:]\S/.test(spaced) ? find(spaced) : [])
    .filter(({ value }) => !isRunOn(value, stopWords))
    .map(({ type, start, end }): Mask => ({
      start,
      end,
      token: type === 'email' ? '[EMAIL]' : '[LINK]',
    }));

  const all = [...known, ...matches(OTHER_EMAILS, '[EMAIL]'), ...matches(OTHER_LINKS, '[LINK]')];
  return mergeMasks(mergeMasks(all).map(mask => withRestOfPath(mask, text)));
}
