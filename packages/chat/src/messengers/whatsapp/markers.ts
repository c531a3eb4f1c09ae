import { lineEndAt } from '../../parsing/lines';
import {
  answeredCall,
  exactly,
  MEDIA,
  MEDIA_OR_STICKER,
  MISSED_CALL,
  STICKER,
  SYSTEM,
  UNDECIDED,
  type Markers,
  type Rule,
  type Verdict,
} from '../../parsing/markers';
import { withoutMarks } from '../../parsing/patterns';
import { HOUR, MINUTE } from '../../time/units';
import * as phrases from './phrases';

/** An iPhone puts one of these before whatever the app wrote. */
export const MARKS = ['\u200e', '\u200f'];

const isMark = (character: string | undefined) => character === MARKS[0] || character === MARKS[1];
const firstLine = (body: string) => body.slice(0, lineEndAt(body, 0)).trimEnd();

/** Far more messages end in `:)` than in anything that the export wrote. */
function endsInBracket(text: string): boolean {
  const last = text[text.length - 1];
  return last === '）' || (last === ')' && text[text.length - 2] !== ':');
}

/** Wording varies in case, closing stop and Unicode form between versions. */
const fold = (phrase: string) =>
  phrase
    .toLowerCase()
    .normalize('NFC')
    .replace(/[.。]$/, '');

function listOf(list: readonly string[]): (text: string) => boolean {
  const folded = new Set(list.map(fold));
  return text => folded.has(fold(text));
}

/** A rule for bodies that are one of the phrases, give or take those variations. */
function loosely(list: readonly string[], verdict: Verdict): Rule {
  const isListed = listOf(list);
  return {
    like: list
      .flatMap(phrase => [phrase, phrase.normalize('NFC'), phrase.normalize('NFD')])
      .flatMap(phrase => [phrase, phrase.toLowerCase(), phrase.toUpperCase()])
      .flatMap(phrase => [phrase, `${phrase}.`, `${phrase}。`]),
    read: body => (isListed(body) ? verdict : null),
  };
}

const isStickerOmitted = listOf(phrases.STICKER_OMITTED);
const isAttachedLabel = listOf(phrases.ATTACHED_LABELS);
const isMissedCall = listOf(phrases.MISSED_CALLS);

const MAP_LINK = /[:：]\s?https:\/\/maps\.google\.com\/\?q=\S{0,200}$/;
const PLACE_LINK = /\shttps:\/\/foursquare\.com\/v\/\S{1,200}$/;

const location: Rule = {
  holds: ['?q=', '.com/v/'],
  read: body => (MAP_LINK.test(body) || PLACE_LINK.test(body) ? MEDIA : null),
};

const POLL_OPTION = /^([^:：]{1,20})[:：].*[(（][^()（）]{1,30}[)）]\s*$/;

/** A label, the question, then a line for each option. In other languages, the shape decides. */
const poll: Rule = {
  spansLines: true,
  read: body => {
    if (!endsInBracket(body)) return null;
    const lines = withoutMarks(body)
      .split('\n')
      .filter(line => line.trim() !== '');
    const label = /^([^\s:：]{1,20})\s?[:：]\s*$/.exec(lines[0]!)?.[1];
    const [last, previous] = lines
      .slice(2)
      .reverse()
      .map(line => POLL_OPTION.exec(line)?.[1]);
    if (!label || !last) return null;
    const isAppWritten = last === previous && label + last === (label + last).toUpperCase();
    return phrases.POLL_LABELS.includes(label) || isAppWritten ? MEDIA : null;
  },
};

const kindOfFile = (name: string) =>
  name.startsWith('STK-') || name.includes('-STICKER-') ? STICKER : MEDIA;

const ANDROID_FILE = /^(?:IMG|VID|AUD|PTT|STK|DOC)-\d{8}-WA\d+\.?\w*$|\.vcf$/;

/** `IMG-20250327-WA0003.jpg (file attached)`, with any caption below. */
const androidAttachment: Rule = {
  ends: [')', '）'],
  spansLines: true,
  read: body => {
    const line = firstLine(body);
    if (!endsInBracket(line)) return null;
    const bracket = Math.max(line.lastIndexOf('('), line.lastIndexOf('（'));
    if (bracket < 1) return null;
    const file = withoutMarks(line.slice(0, bracket)).trim();
    const isFile = ANDROID_FILE.test(file) || isAttachedLabel(line.slice(bracket + 1, -1));
    return isFile ? kindOfFile(file) : null;
  },
};

const IPHONE_FILE = /<[^<>:：\n]{1,40}[:：]\s?[\u200e\u200f]?(\d{8}-[^<>\n]{1,300})>/;

/** `<attached: 00000012-PHOTO-2025-03-27.jpg>` anywhere in the body. */
const iphoneAttachment: Rule = {
  holds: ['<'],
  read: body => {
    const file = IPHONE_FILE.exec(body)?.[1];
    return file ? kindOfFile(file) : null;
  },
};

const ENGLISH_OMITTED =
  /^(?:image|video|video note|audio|GIF|sticker|document|Contact card) omitted$/;

/** `image omitted`, perhaps after a caption. A mark opens the line, but English can do without. */
const iphonePlaceholder: Rule = {
  holds: MARKS,
  ends: [' omitted'],
  read: (body, { lead }) => {
    const mark = Math.max(body.lastIndexOf(MARKS[0]!), body.lastIndexOf(MARKS[1]!));
    const placeholder = body.slice(mark + 1);
    if (!(mark !== -1 && isMark(lead())) && !ENGLISH_OMITTED.test(placeholder)) return null;
    return isStickerOmitted(placeholder) ? STICKER : MEDIA;
  },
};

const CALL_LENGTH = /^(?:(\d+)\s?(?:h|std)\D*)?(?:(\d+)\s?m\D*)?(?:(\d+)\s?s\D*)?$/i;

/** `Missed voice call`, `Voice call, 4 min` or `Video call. No answer`, a mark before each part. */
function readCall(body: string): Verdict | null {
  const [opening = '', outcome = ''] = body.split(/[\u200e\u200f]+/, 3).slice(1);
  const label = opening.replace(/[,.،。、，]?\s?$/, '');
  if (isMissedCall(label)) return MISSED_CALL;
  const length = outcome ? CALL_LENGTH.exec(outcome.slice(0, 60)) : null;
  if (length) {
    const [, hours = 0, minutes = 0, seconds = 0] = length;
    return answeredCall(Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds));
  }
  if (!/^(?:Silenced )?(?:voice|video) call$/i.test(label)) return null;
  return outcome === '' || outcome.startsWith('Answered') ? answeredCall(null) : MISSED_CALL;
}

/** Whatever else an iPhone wrote itself: notices, deletions and calls, in any language. */
const iphoneNotice: Rule = {
  opens: MARKS,
  read: body =>
    withoutMarks(body).startsWith('You received a view once message')
      ? MEDIA
      : (readCall(body) ?? SYSTEM),
};

const WORDS_IN_ANGLES = /^<[\u200e\u200f]?[A-Za-z\u00c0-\u1fff\u3040-\ud7ff][^<>]*>$/;

/** A first line such as `<Media omitted>`. A computer may add a caption on the same line. */
function anglePlaceholder(otherwise: Verdict, takesCaption: boolean): Rule {
  return {
    opens: ['<'],
    read: body => {
      const hasCaption = takesCaption && /^<[\w ]{1,40} omitted>/.test(body);
      if (!hasCaption && !WORDS_IN_ANGLES.test(firstLine(body))) return null;
      return body.startsWith('sticker omitted>', isMark(body[1]) ? 2 : 1) ? STICKER : otherwise;
    },
  };
}

/** How a computer notes a call. */
export const NAMELESS_CALL = '- [Call]';

const namelessCall: Rule = {
  opens: [NAMELESS_CALL],
  read: (_, { name }) => (name === '' ? answeredCall(null) : null),
};

const wholeBodies = [
  loosely([...phrases.DELETED, 'Waiting for this message'], SYSTEM),
  loosely(phrases.MISSED_CALLS, MISSED_CALL),
  // An empty body is what is left of view-once media.
  exactly(['live location shared', ''], MEDIA),
];

const editTags = (mark = '') => phrases.EDIT_TAGS.map(tag => ` ${mark}${tag}`);

export const androidMarkers: Markers = {
  tags: { opens: MARKS, ends: editTags() },
  rules: [
    location,
    poll,
    androidAttachment,
    anglePlaceholder(MEDIA_OR_STICKER, false),
    ...wholeBodies,
    // View-once media in older versions, a call in newer ones.
    exactly(['null'], UNDECIDED),
  ],
};

/** For iPhones old and new, and for computers. */
export const iphoneMarkers: Markers = {
  tags: { opens: ['[Forwarded] '], ends: ['', ...MARKS].flatMap(mark => editTags(mark)) },
  rules: [
    namelessCall,
    location,
    poll,
    iphoneAttachment,
    androidAttachment,
    iphonePlaceholder,
    iphoneNotice,
    // It only announces photos that have lines of their own.
    exactly(['<album message>'], SYSTEM),
    anglePlaceholder(MEDIA, true),
    ...wholeBodies,
  ],
};
