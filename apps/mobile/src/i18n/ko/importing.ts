import type { importing as english } from '../en/importing';
import type { Translated } from '../translations';

export const importing: Translated<typeof english> = {
  export: {
    title: '대화 내보내는 방법',
    whatsapp: {
      open: {
        ios: '대화를 열고 상대 이름을 누르세요',
        android: '대화를 열고 ⋮, 더보기를 누르세요',
      },
      choose: '대화 내보내기에서 미디어 제외를 고르세요',
      tip: '내보내기가 안 보이면 그 대화의 고급 개인정보 보호를 꺼 주세요.',
    },
    line: {
      open: {
        ios: '대화방을 열고 ☰, 설정을 누르세요',
        android: '대화방을 열고 ☰, 설정을 누르세요',
      },
      choose: '대화 내보내기를 누르세요',
      tip: 'PC에서는 위로 스크롤해 대화를 불러온 뒤 대화 저장을 고르세요.',
    },
    kakao: {
      open: {
        ios: '채팅방을 열고 ☰, 톱니바퀴를 누르세요',
        android: '채팅방을 열고 ☰, 톱니바퀴를 누르세요',
      },
      choose: '대화 내용 내보내기에서 텍스트만 보내기를 고르세요',
      tip: 'Windows(.txt)와 Mac(.csv)에서 내보낸 파일도 열 수 있어요.',
    },
    finish: {
      ios: '파일에 저장한 뒤 여기서 선택하세요',
      android: '공유 메뉴에서 Warmread를 고르세요',
    },
    formats: '1:1 대화 · .txt, .zip, .csv · 최대 50MB',
  },
  import: {
    title: '불러오기',
    reading: '대화를 읽고 있어요',
    staysHere: '휴대폰 안에서만 처리하고 업로드하지 않아요.',
    skipped: '날짜 형식이 다른 메시지 {{count, number}}개는 건너뛰었어요.',
    chooserFailed: '파일 선택 창을 열지 못했어요. 다시 시도해 주세요.',
    shareFailed: '공유된 내용을 읽지 못했어요. 파일로 저장한 뒤 ‘파일 선택’을 이용해 주세요.',
    refusal: {
      unreadable: {
        title: '파일을 읽지 못했어요',
        body: '손상됐거나 암호가 걸렸거나 다운로드가 덜 됐을 수 있어요. 다시 내보내 휴대폰에 저장한 뒤 ‘파일 선택’을 이용해 주세요.',
      },
      fileTooLarge: {
        title: '파일이 너무 커요',
        body: '최대 50MB까지 열 수 있어요. 사진과 동영상 없이 다시 내보내 주세요.',
      },
      emptyFile: { title: '빈 파일이에요', body: '대화를 다시 내보내고, 끝난 뒤에 열어 주세요.' },
      unsupportedFormat: {
        title: '지원하지 않는 형식이에요',
        body: '카카오톡, 라인, WhatsApp에서 내보낸 .txt, .zip, .csv 파일을 골라 주세요. 다른 프로그램에서 다시 저장했다면 UTF-8이어야 해요.',
      },
      groupChat: {
        title: '단체 대화방 같아요',
        body: '{{senders}} 등 세 명 이상이 대화하고 있어요. 둘만의 대화를 골라 주세요.',
      },
      tooFewMessages: {
        title: '메시지가 너무 적어요',
        body: '통화와 알림을 빼고 메시지가 10개 이상 필요해요. 더 긴 대화를 골라 주세요.',
      },
      oneSender: {
        title: '한 사람만 메시지를 보냈어요',
        body: '비교할 답장이 없어요. 둘 다 메시지를 보낸 대화를 골라 주세요.',
      },
    },
  },
  participants: {
    title: '참여자 확인',
    whichIsYou: '어느 쪽이 나인가요?',
    thisIsMe: '나예요',
    dates: '날짜 확인',
    datesHint: '이 파일의 날짜는 두 가지로 읽힐 수 있어요. 어느 기간이 맞나요?',
    dayFirst: '일, 월 순서',
    monthFirst: '월, 일 순서',
    saveUnder: '저장할 상대',
    newPerson: '새로운 상대',
    addsToHistory: '이 상대의 기록에 추가해요',
    search: '다른 상대 찾기',
    nickname: '상대의 별명',
    nicknameHint: '선택 사항이에요. 휴대폰 밖으로 나가지 않아요.',
    hide: '함께 가릴 이름',
    hideHint: '대화에서 쓰는 본명이나 애칭을 쉼표로 구분해 적어 주세요. AI 분석 전에 가려요.',
    hideFor: { self: '나의 다른 이름', other: '상대의 다른 이름' },
    pickFirst: '내 이름을 골라 주세요',
    save: '통계 보기',
  },
};
