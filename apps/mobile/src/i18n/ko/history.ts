import type { history as english } from '../en/history';
import type { Translated } from '../translations';

export const history: Translated<typeof english> = {
  history: {
    title: '기록',
    emptyTitle: '아직 기록이 없어요',
    emptyBody: '열어 본 대화와 분석 결과가 이 휴대폰에 보관돼요.',
    noReading: '아직 분석 없음',
    unreadable: '이 버전에서는 열 수 없어요',
  },
  person: {
    graph: '점수 변화',
    graphLocked: '점수가 어떻게 변하는지 확인해 보세요',
    graphSummary: '분석 {{count}}건의 점수(오래된 순): {{scores}}',
    point: '{{date}} · {{score}}점',
    up: '{{date}}보다 {{count}}점 올랐어요',
    down: '{{date}}보다 {{count}}점 내렸어요',
    unchanged: '{{date}} 이후 그대로예요',
    oneExport: '새로 내보낸 대화를 분석하면 변화를 볼 수 있어요',
    noReadingsBody: '내보낸 대화를 열고 AI 분석을 받아 보세요.',
    readings: '분석',
    exports: '내보낸 대화',
    addExport: '새로 내보낸 대화 추가',
    edit: '이름 수정',
  },
  delete: {
    reading: '분석 삭제',
    readingQuestion: '이 분석을 삭제할까요?',
    readingGoes: '{{date}}에 받은 {{score}}점 분석이 휴대폰에서 삭제돼요.',
    analysisQuestion: '이 통계를 삭제할까요?',
    analysisGoes: '휴대폰에서 삭제돼요. 이 대화로 받은 분석은 없어요.',
    analysisAndReadingsGo: '이 대화로 받은 분석 {{count}}건도 함께 휴대폰에서 삭제돼요.',
    person: '{{name}} 삭제',
    personQuestion: '{{name}} 기록을 삭제할까요?',
    personGoes: '{{chats}}과 {{readings}}이 휴대폰에서 삭제돼요.',
    chats: '대화 {{count, number}}건',
    readings: '분석 {{count, number}}건',
    all: '모든 기록 삭제',
    allQuestion: '모든 기록을 삭제할까요?',
    allGoes: '모든 상대, 통계, 분석이 휴대폰에서 삭제되고 동의도 초기화돼요. 구독은 유지돼요.',
    allDone: '모든 기록을 삭제했어요',
  },
};
