import { answeredCall, exactly, MEDIA, MISSED_CALL, STICKER, SYSTEM } from '../../parsing/markers';
import type { Markers, Rule, Verdict } from '../../parsing/markers';
import { withoutMarks } from '../../parsing/patterns';
import { HOUR, MINUTE } from '../../time/units';
import {
  anglePlaceholder,
  attachedFile,
  editTags,
  kindOfFile,
  location,
  poll,
  wholeBodies,
} from './markers';
import { isMark, LEFT_TO_RIGHT, MARKS, marksOfApp, RIGHT_TO_LEFT } from './marks';
import * as phrases from './phrases';
import { listOf } from './wording';

const isStickerOmitted = listOf(phrases.STICKER_OMITTED);
const isMissedCall = listOf(phrases.MISSED_CALLS);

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
    const mark = Math.max(body.lastIndexOf(LEFT_TO_RIGHT), body.lastIndexOf(RIGHT_TO_LEFT));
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
const iphoneNotice = (marks: readonly string[]): Rule => ({
  opens: marks,
  read: body =>
    withoutMarks(body).startsWith('You received a view once message')
      ? MEDIA
      : (readCall(body) ?? SYSTEM),
});

/** How a computer notes a call. */
export const NAMELESS_CALL = '- [Call]';

const namelessCall: Rule = {
  opens: [NAMELESS_CALL],
  read: (_, { name }) => (name === '' ? answeredCall(null) : null),
};

/** For iPhones old and new, and for computers. */
export function iphoneMarkers(sample: readonly string[]): Markers {
  return {
    tags: { opens: ['[Forwarded] '], ends: ['', ...MARKS].flatMap(mark => editTags(mark)) },
    rules: [
      namelessCall,
      location,
      poll,
      iphoneAttachment,
      attachedFile,
      iphonePlaceholder,
      iphoneNotice(marksOfApp(sample)),
      // It only announces photos that have lines of their own.
      exactly(['<album message>'], SYSTEM),
      anglePlaceholder(MEDIA, true),
      ...wholeBodies,
    ],
  };
}
