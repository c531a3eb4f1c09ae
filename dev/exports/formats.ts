import type { Messenger } from '@warmread/contracts';

/** A wall time's fields. Those named in pairs of letters are padded to two digits. */
export interface Fields {
  year: number;
  month: number;
  day: number;
  /** From 0 for Sunday. */
  weekday: number;
  hour12: number;
  isPm: boolean;
  MM: string;
  DD: string;
  hh: string;
  mm: string;
  ss: string;
}

/** How one kind of export is written. `other` is the person who did not export it. */
export interface Format {
  messenger: Messenger;
  hasSeconds: boolean;
  lineEnd: string;
  sticker: string;
  media: string;
  fileName: (other: string) => string;
  opening: (other: string) => string[];
  dayLines?: (at: Fields) => string[];
  message: (at: Fields, name: string, body: string) => string;
}

const LRM = '\u200e';
const RLM = '\u200f';
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;
const arabicDigits = (text: string) => text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!);
const koreanDate = (at: Fields) => `${at.year}년 ${at.month}월 ${at.day}일`;
const koreanTime = (at: Fields) => `${at.isPm ? '오후' : '오전'} ${at.hour12}:${at.mm}`;

const whatsappAndroid: Format = {
  messenger: 'whatsapp',
  hasSeconds: false,
  lineEnd: '\n',
  sticker: 'STK-20250101-WA0001.webp (file attached)',
  media: '<Media omitted>',
  fileName: other => `WhatsApp Chat with ${other}.txt`,
  opening: () => [],
  message: (at, name, body) => `${at.DD}/${at.MM}/${at.year}, ${at.hh}:${at.mm} - ${name}: ${body}`,
};

const whatsappIphone: Format = {
  ...whatsappAndroid,
  hasSeconds: true,
  lineEnd: '\r\n',
  sticker: `${LRM}sticker omitted`,
  media: `${LRM}image omitted`,
  fileName: () => '_chat.txt',
  message: (at, name, body) => {
    const time = `${at.hour12}:${at.mm}:${at.ss}\u202f${at.isPm ? 'PM' : 'AM'}`;
    const stamp = `${at.month}/${at.day}/${String(at.year).slice(2)}, ${time}`;
    return `${body.startsWith(LRM) ? LRM : ''}[${stamp}] ${name}: ${body}`;
  },
};

const whatsappIphoneArabic: Format = {
  ...whatsappIphone,
  sticker: `${RLM}تم حذف الملصقات`,
  media: `${RLM}لم يتم إدراج الصورة`,
  message: (at, name, body) => {
    const time = `${at.hour12}:${at.mm}:${at.ss}\u00a0${at.isPm ? 'م' : 'ص'}`;
    const stamp = arabicDigits(`${at.day}${RLM}/${at.month}${RLM}/${at.year}، ${time}`);
    return `${body.startsWith(RLM) ? RLM : ''}[${stamp}] ${name}: ${body}`;
  },
};

const linePhone: Format = {
  messenger: 'line',
  hasSeconds: false,
  lineEnd: '\r\n',
  sticker: '[Sticker]',
  media: '[Photo]',
  fileName: other => `[LINE] Chat with ${other}.txt`,
  opening: other => [`\ufeff[LINE] Chat history with ${other}`, 'Saved on: 06/20/2026, 21:15'],
  dayLines: at => ['', `${WEEKDAYS[at.weekday]!.slice(0, 3)}, ${at.MM}/${at.DD}/${at.year}`],
  message: (at, name, body) =>
    `${at.hh}:${at.mm}\t${name}\t${body.includes('\n') ? quoted(body) : body}`,
};

const lineDesktop: Format = {
  ...linePhone,
  sticker: 'Stickers',
  media: 'Photos',
  fileName: other => `[LINE]${other}.txt`,
  opening: () => [],
  dayLines: at => [`${at.year}.${at.MM}.${at.DD} ${WEEKDAYS[at.weekday]}`],
  message: (at, name, body) => `${at.hh}:${at.mm} ${name} ${body}`,
};

const kakaoMobile: Format = {
  messenger: 'kakao_mobile',
  hasSeconds: false,
  lineEnd: '\r\n',
  sticker: '이모티콘',
  media: '사진',
  fileName: () => 'KakaoTalkChats.txt',
  opening: other => [
    `\ufeff${other} 님과 카카오톡 대화`,
    '저장한 날짜 : 2026년 6월 20일 오후 9:15',
    '',
  ],
  dayLines: at => ['', `${koreanDate(at)} ${koreanTime(at)}`],
  message: (at, name, body) => `${koreanDate(at)} ${koreanTime(at)}, ${name} : ${body}`,
};

const kakaoPc: Format = {
  ...kakaoMobile,
  messenger: 'kakao_pc',
  fileName: other => `KakaoTalk_20260620_2115_00_123_${other}.txt`,
  opening: other => [`${other} 님과 카카오톡 대화`, '저장한 날짜 : 2026-06-20 21:15:00', ''],
  dayLines: at => {
    const rule = '-'.repeat(15);
    return [`${rule} ${koreanDate(at)} ${'일월화수목금토'[at.weekday]}요일 ${rule}`];
  },
  message: (at, name, body) => `[${name}] [${koreanTime(at)}] ${body}`,
};

const kakaoMac: Format = {
  messenger: 'kakao_mac',
  hasSeconds: true,
  lineEnd: '\n',
  sticker: 'Emoticons',
  media: 'Photo',
  fileName: other => `KakaoTalk_Chat_${other}_2026-06-20-21-15-00.csv`,
  opening: () => ['\ufeffDate,User,Message'],
  message: (at, name, body) =>
    `${at.year}-${at.MM}-${at.DD} ${at.hh}:${at.mm}:${at.ss},${quoted(name)},${quoted(body)}`,
};

export const FORMATS = {
  whatsappAndroid,
  whatsappIphone,
  whatsappIphoneArabic,
  linePhone,
  lineDesktop,
  kakaoMobile,
  kakaoPc,
  kakaoMac,
};

export type FormatName = keyof typeof FORMATS;
