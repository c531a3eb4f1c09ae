// prettier-ignore
import {
  afr, ara, ben, bul, cat, ces, dan, deu, ell, eng, est, fas, fin, fra, guj, heb, hin, hrv, hun,
  hye, ind, ita, jpn, kor, lav, lit, mar, msa, mya, nld, nob, pol, por, ron, rus, slk, slv, spa,
  swa, swe, tgl, tha, tur, ukr, urd, vie, zho,
} from 'stopword';

/** Function words that the library's short English list leaves out. */
const MORE_ENGLISH = 'she its not no so why when one off yet just does us yes ok okay';

/** The stop words of a BCP-47 language, with the English ones, which chats everywhere mix in. */
export function stopWordsOf(language: string): string[] {
  // Built here, so that Metro loads the lists on first use and not at start-up.
  // prettier-ignore
  const lists: Record<string, string[]> = {
    af: afr, ar: ara, bg: bul, bn: ben, ca: cat, cs: ces, da: dan, de: deu, el: ell, es: spa,
    et: est, fa: fas, fi: fin, fr: fra, gu: guj, he: heb, hi: hin, hr: hrv, hu: hun, hy: hye,
    id: ind, it: ita, ja: jpn, ko: kor, lt: lit, lv: lav, mr: mar, ms: msa, my: mya, nl: nld,
    no: nob, pl: pol, pt: por, ro: ron, ru: rus, sk: slk, sl: slv, sv: swe, sw: swa, th: tha,
    tl: tgl, tr: tur, uk: ukr, ur: urd, vi: vie, zh: zho,
  };
  return [...eng, ...MORE_ENGLISH.split(' '), ...(lists[language.replace(/-.*/, '')] ?? [])];
}
