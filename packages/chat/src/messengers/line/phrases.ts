import { inAllLanguages } from '../../parsing/markers';

export const STICKERS = inAllLanguages({
  en: ['[Sticker]'],
  ja: ['[スタンプ]'],
  zh: ['[貼圖]', '[贴图]'],
  th: ['[สติกเกอร์]'],
  ko: ['[스티커]'],
});

export const MEDIA = inAllLanguages({
  en: ['[Photo]', '[Video]', '[Voice message]', '[File]', '[Contact]', '[Gift]'],
  ja: ['[写真]', '[動画]', '[ボイスメッセージ]', '[ファイル]', '[連絡先]', '[プレゼント]'],
  'zh-Hant': ['[照片]', '[圖片]', '[影片]', '[語音訊息]', '[檔案]', '[聯絡資訊]', '[禮物]'],
  'zh-Hans': ['[图片]', '[视频]', '[语音信息]', '[文件]', '[联系人]'],
  th: ['[รูป]', '[รูปภาพ]', '[วิดีโอ]', '[ข้อความเสียง]', '[ไฟล์]', '[ผู้ติดต่อ]'],
  de: ['[Foto]'],
  ko: ['[사진]', '[동영상]'],
});

/** An address and a link may follow. */
export const LOCATIONS = inAllLanguages({
  en: ['[Location]'],
  ja: ['[位置情報]'],
  zh: ['[位置資訊]', '[位置]'],
  th: ['[ตำแหน่งที่ตั้ง]'],
});

/** A computer writes these without brackets. On a phone they would have been typed. */
export const DESKTOP_STICKERS = ['Stickers', 'スタンプ', '貼圖', 'สติกเกอร์'];
export const DESKTOP_MEDIA = ['Photos', 'Videos', 'Audio', '画像', '動画', '圖片', '影片', 'รูป'];

/** A computer writes a sent file as its name alone. */
export const FILE_EXTENSIONS = (
  '.pdf .doc .docx .xls .xlsx .ppt .pptx .txt .csv .zip .rar .7z ' +
  '.jpg .jpeg .png .gif .heic .mp3 .m4a .wav .mp4 .mov'
).split(' ');

/** The call's length follows. */
export const CALL_TIME = ['Call time', '通話時間', '通话时间', 'ระยะเวลาการโทร'];

export const ENDED_CALLS = ['您已結束通話'];

export const MISSED_CALLS = inAllLanguages({
  en: ['Missed call', 'No answer', 'Canceled call'],
  ja: ['不在着信', '通話に応答がありませんでした', '通話をキャンセルしました'],
  zh: ['未接來電', '無人接聽', '您已取消通話', '已取消通話', '未接来电'],
  th: ['สายที่ไม่ได้รับ', 'ไม่ได้รับสาย'],
});

export const NOTICES = inAllLanguages({
  en: ['Message unsent.'],
  ja: [
    'メッセージの送信を取り消しました',
    'アルバムを作成しました',
    'アルバムに写真を追加しました',
    'ノートに投稿しました。',
    '[アルバム] (null)',
  ],
  zh: ['您已收回訊息', '[[相簿] (null)]', '[相簿] (null)', '已新增新的記事本。'],
  th: ['ยกเลิกข้อความแล้ว'],
});

/** Notes, polls and messages that can't be shown. Any text follows. */
export const NOTICE_OPENINGS = ['[Notes]', '[Poll]', '[ノート]', '[投票]', '[記事本]', 'ⓘ '];

/** Notices that open with a name, glued to them or spaced. */
export const AFTER_A_NAME = inAllLanguages({
  en: [
    'unsent a message.',
    'made an announcement.',
    'left the chat.',
    'created an album.',
    'added items to an album.',
  ],
  ja: ['がメッセージの送信を取り消しました', 'がアナウンスしました', 'が参加しました。'],
  zh: ['已收回訊息', '撤回了一条消息', '已設定公告'],
  th: ['ได้ยกเลิกข้อความ'],
});

/** The same, but the album's names follow. */
export const ALBUM_RENAMED = 'changed the name of the album';

/** Each from Monday. Other languages' headers are read too, but don't help with the date order. */
export const WEEKDAYS = [
  'Mon Tue Wed Thu Fri Sat Sun',
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
  '月 火 水 木 金 土 日',
  '月曜日 火曜日 水曜日 木曜日 金曜日 土曜日 日曜日',
  '一 二 三 四 五 六 日',
  '週一 週二 週三 週四 週五 週六 週日',
  '周一 周二 周三 周四 周五 周六 周日',
  '星期一 星期二 星期三 星期四 星期五 星期六 星期日',
  'Mo Di Mi Do Fr Sa So',
  'จ อ พ พฤ ศ ส อา',
  'จันทร์ อังคาร พุธ พฤหัสบดี ศุกร์ เสาร์ อาทิตย์',
  'วันจันทร์ วันอังคาร วันพุธ วันพฤหัสบดี วันศุกร์ วันเสาร์ วันอาทิตย์',
];

export const TITLE_START = /^(?:\[LINE\]|Chat history) /;

export const TITLES = [
  /^(?:\[LINE\] )?(?:Chat history with|Chat with|Chat mit|ประวัติการแชทกับ) (.+)$/,
  /^(?:\[LINE\] )?(.+)とのトーク(?:履歴)?$/,
  /^(?:\[LINE\] )?[與与](.+)的聊天(?:記錄|记录)?$/,
  /^\[LINE\](\S.*)$/,
];
