import { inAllLanguages } from '../../parsing/markers';

export const STICKERS = inAllLanguages({
  ko: ['이모티콘'],
  en: ['Emoticons', 'Emoticon'],
  ja: ['スタンプ', '絵文字'],
});

/** In older versions. `)` or `_PACK)` follows, and then perhaps a caption. */
export const STICKER_OPENINGS = ['(이모티콘', '(emoticon', '(Emoticon'];

export const MEDIA = inAllLanguages({
  ko: ['사진', '<사진>', '(사진)', '동영상', '음성메시지', '연락처', '카카오톡 프로필', '지도'],
  en: ['Photo', 'photo', '<Photo>', '(Photo)', 'Video', 'videos', 'Voice Note', 'Contact', 'Map'],
  ja: ['写真', '動画', 'ボイスメッセージ', '連絡先', '地図'],
});

/** Any text follows. */
export const MEDIA_OPENINGS = ['파일: ', 'File: ', 'ファイル: ', '연락처: ', '지도: '];

/** An attachment that was never downloaded. An album has one on each line. */
export const UNREAD_MEDIA = [
  '<사진 읽지 않음>',
  '<동영상 읽지 않음>',
  '<음성 메시지 읽지 않음>',
  '<음성메시지 읽지 않음>',
];

/** Of attachments that are named by 64 hex digits. */
export const HASHED_EXTENSIONS = ['.jpg', '.jpeg', '.png', '.gif', '.webp', '.mp4', '.m4a'];

/** Usually a line of its own, with no stamp or sender. */
export const BARE_DELETED = ['메시지가 삭제되었습니다.', 'The message has been deleted.'];
export const DELETED = [...BARE_DELETED, '삭제된 메시지입니다.', 'This message was deleted.'];

/** The call's length follows, or one of the words below. */
export const CALLS = ['보이스톡 ', '페이스톡 ', 'Voice Call ', 'Video Call ', 'Live Talk ended '];
export const CALL_BEGUN = ['해요', '해요.'];
export const CALL_MISSED = ['취소', '부재중', '응답 없음'];

/** How notices of joining, leaving and hiding end. */
export const NOTICE_ENDINGS = inAllLanguages({
  ko: [
    '님이 들어왔습니다.',
    '님이 나갔습니다.',
    '님이 퇴장했습니다.',
    '님을 초대했습니다.',
    '님을 초대하였습니다.',
    '님을 내보냈습니다.',
    '채팅방 관리자가 메시지를 가렸습니다.',
  ],
  en: [' joined this chatroom.', ' left this chatroom.', ' left.'],
});

/** How the second line of each file starts. */
export const SAVED_ON = ['저장한 날짜 : ', 'Date Saved : '];

export const OWN_EMOJI = inAllLanguages({
  ko: ['(하트)', '(방긋)', '(눈물)', '(최고)', '(부끄)', '(반함)', '(축하)', '(윙크)'],
  en: ['(heart)', '(beam)', '(blush)', '(cry)'],
});

export const SELF_NAMES = ['회원님', 'you', 'You'];

export const TITLES = [
  /^(.+)님과 카카오톡 대화/,
  /^KakaoTalk Chats with (.+?)(?:-\d+)?(?:\.txt)?$/,
  /^(.+) with KakaoTalk Chats$/,
  /^Kakao[Tt]alk_Chat_(.+?)_\d{4}[\d_-]+$/,
  /^KakaoTalk_\d{8}_\d{4}_\d\d_\d+_(.+)$/,
];
