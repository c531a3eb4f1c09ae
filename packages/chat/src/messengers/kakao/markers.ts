import {
  callLasting,
  exactly,
  MEDIA,
  MISSED_CALL,
  RINGING,
  startingWith,
  STICKER,
  SYSTEM,
  type Markers,
  type Rule,
} from '../../parsing/markers';
import * as phrases from './phrases';

const call = startingWith(phrases.CALLS, rest => {
  if (phrases.CALL_BEGUN.includes(rest)) return RINGING;
  return phrases.CALL_MISSED.includes(rest) ? MISSED_CALL : callLasting(rest);
});

const photoCount: Rule = {
  ends: ['장', '枚', ' photos'],
  read: body => (/^(?:사진 \d+장|写真 \d+枚|\d+ photos)$/.test(body) ? MEDIA : null),
};

const isAttachment = (line: string) =>
  line === '' || phrases.UNREAD_MEDIA.includes(line) || /^[\da-f]{64}\.\w+$/i.test(line);

/** One attachment, or an album with one on each line. Either is one message. */
const attachments: Rule = {
  ends: [...phrases.UNREAD_MEDIA, ...phrases.HASHED_EXTENSIONS],
  read: body => (body.split('\n').every(line => isAttachment(line.trim())) ? MEDIA : null),
};

const payment: Rule = {
  ends: ['원을 보냈어요.'],
  read: body => (/^[\d,]+원을 보냈어요\.$/.test(body) ? SYSTEM : null),
};

const rules = [
  exactly(phrases.STICKERS, STICKER),
  startingWith(phrases.STICKER_OPENINGS, rest => (/^(?:_[^)\n]+)?\)/.test(rest) ? STICKER : null)),
  exactly(phrases.MEDIA, MEDIA),
  startingWith(phrases.MEDIA_OPENINGS, () => MEDIA),
  photoCount,
  attachments,
  exactly(phrases.DELETED, SYSTEM),
  call,
  startingWith(["톡게시판 '"], rest => (/^[^']{1,20}': /.test(rest) ? SYSTEM : null)),
  payment,
];

export const markers: Markers = { rules };

/** Whether a line says that someone joined, left or was invited. */
export function isRoomNotice(line: string): boolean {
  if (!line.endsWith('.') || line.includes('\n')) return false;
  return line.includes(' invited ') || phrases.NOTICE_ENDINGS.some(ending => line.endsWith(ending));
}

/** Only the CSV files such a notice under a sender, whose name then opens it. */
const noticeRow: Rule = {
  ends: phrases.NOTICE_ENDINGS,
  holds: [' invited '],
  read: (body, { name }) => {
    const isAboutSender =
      body.startsWith(name) && /^(?:님| joined| left| invited)/.test(body.slice(name.length));
    return isAboutSender && isRoomNotice(body) ? SYSTEM : null;
  },
};

export const csvMarkers: Markers = { rules: [...rules, noticeRow] };
