import { lineEndAt } from '../../parsing/lines';
import {
  exactly,
  MEDIA,
  MEDIA_OR_STICKER,
  MISSED_CALL,
  STICKER,
  SYSTEM,
  UNDECIDED,
} from '../../parsing/markers';
import type { Markers, Rule, Verdict } from '../../parsing/markers';
import { withoutMarks } from '../../parsing/patterns';
import { isMark, MARKS } from './marks';
import * as phrases from './phrases';
import { listOf, loosely } from './wording';

const firstLine = (body: string) => body.slice(0, lineEndAt(body, 0)).trimEnd();

/** Far more messages end in `:)` than in anything that the export wrote. */
function endsInBracket(text: string): boolean {
  const last = text[text.length - 1];
  return last === '）' || (last === ')' && text[text.length - 2] !== ':');
}

const isAttachedLabel = listOf(phrases.ATTACHED_LABELS);

const MAP_LINK = /[:：]\s?https:\/\/maps\.google\.com\/\?q=\S{0,200}$/;
const PLACE_LINK = /\shttps:\/\/foursquare\.com\/v\/\S{1,200}$/;

export const location: Rule = {
  holds: ['?q=', '.com/v'],
  read: body => (MAP_LINK.test(body) || PLACE_LINK.test(body) ? MEDIA : null),
};

const POLL_OPTION = /^([^:：]{1,20})[:：].*[(（][^()（）]{1,30}[)）]\s*$/;

/** A label, the question, then a line for each option. In other languages, the shape decides. */
export const poll: Rule = {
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

export const kindOfFile = (name: string): Verdict =>
  name.startsWith('STK-') || name.includes('-STICKER-') ? STICKER : MEDIA;

const ANDROID_FILE = /^(?:IMG|VID|AUD|PTT|STK|DOC)-\d{8}-WA\d+\.?\w*$|\.vcf$/;

/** `IMG-20250327-WA0003.jpg (file attached)`, with any caption below. */
export const attachedFile: Rule = {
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

const WORDS_IN_ANGLES = /^<[\u200e\u200f]?[A-Za-z\u00c0-\u1fff\u3040-\ud7ff][^<>]*>$/;

/** A first line such as `<Media omitted>`. A computer may add a caption on the same line. */
export function anglePlaceholder(otherwise: Verdict, takesCaption: boolean): Rule {
  return {
    opens: ['<'],
    read: body => {
      const hasCaption = takesCaption && /^<[\w ]{1,40} omitted>/.test(body);
      if (!hasCaption && !WORDS_IN_ANGLES.test(firstLine(body))) return null;
      return body.startsWith('sticker omitted>', isMark(body[1]) ? 2 : 1) ? STICKER : otherwise;
    },
  };
}

export const wholeBodies = [
  loosely([...phrases.DELETED, 'Waiting for this message'], SYSTEM),
  loosely(phrases.MISSED_CALLS, MISSED_CALL),
  // An empty body is what is left of view-once media.
  exactly(['live location shared', ''], MEDIA),
];

export const editTags = (mark = ''): string[] => phrases.EDIT_TAGS.map(tag => ` ${mark}${tag}`);

export const androidMarkers: Markers = {
  tags: { opens: MARKS, ends: editTags() },
  rules: [
    location,
    poll,
    attachedFile,
    anglePlaceholder(MEDIA_OR_STICKER, false),
    ...wholeBodies,
    // View-once media in older versions, a call in newer ones.
    exactly(['null'], UNDECIDED),
  ],
};
