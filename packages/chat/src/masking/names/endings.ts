// What may follow a name inside one word. All of it is in folded spelling, so without accents.

const oneOf = (...lists: string[]): string => `(?:${lists.join(' ').replace(/ /g, '|')})`;

/** After a whole name: Sams, Sammy, Tomkins, Hanachan, Priyaji. */
export const FAMILIAR_ENDING = new RegExp(
  `^${oneOf('y ie i ey o z sy sie kin ster boo bear poo boy girl baby', 'chen lein tje ji bhai nya chan kun san', 'جان جانم جون جونم ي و י וש')}?s?$`
);

/** Captures a shortened name, its last consonant, that consonant again, and a pet ending. */
export const SHORT_FORM = /^(.{2,8}?([^aeiouy]))(\2)?(?:(y|ie|i)|s)?$/;

/** After a name's stem, in any chat: Anita, Carlitos, Pedrinho, Rosie. */
export const DIMINUTIVE_ENDING = /^(?:(?:c?it|z?inh|ett|ucci)[ao]s?|ie|ino|chen)$/;

/** What turns the short name in a contact's label into the full one: Samantha, Christopher. */
export const FULL_NAME_ENDING = new RegExp(
  `^.{0,3}${oneOf('[iu]el ell[ae] ander andri?[aeo] antha pher ifer tin[ae] [lt]ian iam amin othy than hew ica icia rick berly ald')}$`
);

/** Languages in Latin script that add case endings to a name. */
export const DECLINING_LANGUAGES = 'pl cs sk sl hr sr bs lt lv fi et hu tr az ro is'.split(' ');

const SLAVIC = 'a e i o u y ie em iem om ou oj owi ovi ova ove ovu ov in ina ka ko ku ce cia ciu';
const BALTIC = 'ai ui ei os am as';
const FINNIC = 'n lle lla lta ssa sta ksi le ga ille illa ilta ista ia';
const HUNGARIAN = 't nak nek val vel hoz hez nal nel tol rol';
const TURKISH = 'ya ye yi yu un nin nun da de dan den ten tan la yla yle cim cigim';
const CYRILLIC_PET = 'очк ечк еньк оньк ушк юшк юш уш ул ус чик ик к ов ев ин ыч ович евич овн евн';
const CYRILLIC_CASE = 'а я у ю е є и і ы о ь ои еи ою ею ом ем ым ую ых ові еві';
const GREEK = 'α ε η ο ου ασ ησ οσ ακι ακη ακησ ουλα ουλη ιτσα';

export const CASE_ENDING = new RegExp(
  `^(?:${oneOf(SLAVIC, BALTIC, FINNIC, HUNGARIAN, TURKISH, GREEK)}|${oneOf(CYRILLIC_PET)}?${oneOf(CYRILLIC_CASE)}?)$`
);

/** What a name loses before an ending: Marin-a, Carl-os, Андре-й, Νίκ-ος. */
export const BASE_ENDING = /(?:[aiou]s|[αηο]σ|[aeiouyаеиояьαηο])$/;

/** The vowel that drops out before an ending: Mar(e)k, Пав(е)л. */
export const FLEETING_VOWEL = /[eе](?=[klcклвц]$)/;

/** Arabic and Hebrew write "and", "to" and the like as the first letters of the next word. */
export const PREFIX = /^(?:[وف]?(?:[بلك]|يا)?|ו?ש?[בלכמה]?)$/;

/** What follows a Japanese or Chinese name, in a message or in a contact's label. */
export const HAN_TITLE = oneOf(
  'さん ちゃん くん さま 君 様 先生 先輩 小姐 老師 老师 同學 同学 哥 姐'
);

export const KOREAN_TITLE = oneOf('님 씨 오빠 언니 누나 형 선배 쌤 이 아 야');
