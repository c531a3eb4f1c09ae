import {
  answeredCall,
  callLasting,
  exactly,
  MEDIA,
  MISSED_CALL,
  startingWith,
  STICKER,
  SYSTEM,
  type Markers,
  type Rule,
} from '../../parsing/markers';
import { cleanName } from '../../parsing/names';
import * as phrases from './phrases';

/** In any language. A typed telephone has U+FE0F after it, not a space. */
const telephone = startingWith(['\u260e '], rest => {
  if (phrases.ENDED_CALLS.includes(rest)) return answeredCall(null);
  return callLasting(/\d[\d:]*$/.exec(rest.slice(-12))?.[0] ?? '') ?? MISSED_CALL;
});

/** The brackets hold the place's name, `null` or nothing. */
const unlabelledLocation: Rule = {
  opens: ['['],
  read: body => {
    const isMap = /\shttps?:\/\/maps\.google\.com\/\S{0,500}$/.test(body);
    return isMap && /^\[[^\n]{0,200}\]/.test(body) ? MEDIA : null;
  },
};

/** Whom a notice such as `Ann unsent a message.` is about; null if the text is no such notice. */
export function noticeSubject(text: string): string | null {
  const ending = phrases.AFTER_A_NAME.find(phrase => text.endsWith(phrase));
  const at = ending ? text.length - ending.length : text.indexOf(phrases.ALBUM_RENAMED);
  return at === -1 ? null : text.slice(0, at);
}

/** People type the same words about others, so the subject has to be the sender. */
const noticeUnderSender: Rule = {
  ends: phrases.AFTER_A_NAME,
  holds: [phrases.ALBUM_RENAMED],
  read: (body, { name }) => {
    const subject = noticeSubject(body);
    if (subject === null) return null;
    const isAppWritten = /^\u2068.*\u2069 ?$/.test(subject);
    return isAppWritten || ['', 'You', name].includes(cleanName(subject)) ? SYSTEM : null;
  },
};

const rules = [
  exactly(phrases.STICKERS, STICKER),
  exactly(phrases.MEDIA, MEDIA),
  startingWith(phrases.LOCATIONS, () => MEDIA),
  telephone,
  startingWith(phrases.CALL_TIME, callLasting),
  exactly(phrases.MISSED_CALLS, MISSED_CALL),
  exactly(phrases.ENDED_CALLS, answeredCall(null)),
  exactly(phrases.NOTICES, SYSTEM),
  startingWith(phrases.NOTICE_OPENINGS, () => SYSTEM),
  startingWith(['イベント「'], rest =>
    /」が(?:作成|削除)されました。$/.test(rest) ? SYSTEM : null
  ),
  unlabelledLocation,
  noticeUnderSender,
];

export const phoneMarkers: Markers = { rules };

const bareFileName: Rule = {
  ends: phrases.FILE_EXTENSIONS,
  read: body => (/^[^\s/:?.][^\s/:?]*$/.test(body) ? MEDIA : null),
};

const bareDuration: Rule = { ends: [...'0123456789'], read: callLasting };

export const desktopMarkers: Markers = {
  rules: [
    ...rules,
    exactly(phrases.DESKTOP_STICKERS, STICKER),
    exactly(phrases.DESKTOP_MEDIA, MEDIA),
    bareFileName,
    bareDuration,
  ],
};
