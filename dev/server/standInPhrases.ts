import type { ChatStats, RelationshipType } from '@warmread/contracts';

export type Signal = 'starts' | 'messages' | 'questions' | 'replies';
type ByTone = Record<'lively' | 'quiet', string>;

interface Phrases {
  standIn: string;
  summaries: Record<RelationshipType, string>;
  reasons: Record<Signal, (stats: ChatStats) => string>;
  nextMessages: ByTone;
  keepInMind: ByTone;
}

const allStarts = (stats: ChatStats) => stats.starterSelf + stats.starterOther;

/** The two median reply times in words. */
function replyTimes(stats: ChatStats, unit: string, underOne: string) {
  const inWords = (seconds: number | null) =>
    seconds !== null && seconds >= 60 ? `${Math.round(seconds / 60)}${unit}` : underOne;
  return { own: inWords(stats.medianReplySelfSec), other: inWords(stats.medianReplyOtherSec) };
}

const en: Phrases = {
  standIn: '(Stand-in reading.)',
  summaries: {
    mutual_spark: 'You and {B} both keep this chat lively.',
    slow_burn: '{B} has been writing more as the weeks go by.',
    friendly: 'You and {B} have an easy, even rhythm.',
    one_sided_self: 'You do more than {B} to keep this chat going.',
    one_sided_other: '{B} does more than you to keep this chat going.',
    cooling_off: '{B} has written less in recent weeks than before.',
    rekindling: 'After a quiet stretch, {B} is writing again.',
    unclear: 'It is early to see a pattern in how {B} texts.',
  },
  reasons: {
    starts: stats => `{B} started ${stats.starterOther} of your ${allStarts(stats)} conversations.`,
    messages: stats => `{B} sent ${stats.countOther} messages to your ${stats.countSelf}.`,
    questions: stats =>
      `{B} asks something in ${stats.questionPctOther}% of messages, and you in ${stats.questionPctSelf}%.`,
    replies(stats) {
      const { own, other } = replyTimes(stats, ' min', 'under 1 min');
      return `{B} usually replies in ${other}, and you in ${own}.`;
    },
  },
  nextMessages: {
    lively: 'Want to grab a coffee this weekend, if you’re free?',
    quiet: 'Hope your week’s going well! Been up to anything fun?',
  },
  keepInMind: {
    lively: 'A busy chat shows a habit. Time together will tell you more than these numbers.',
    quiet:
      'Some people text little with everyone. These numbers can’t show how full {B}’s days are.',
  },
};

const ko: Phrases = {
  standIn: '(개발용 대체 리딩)',
  summaries: {
    mutual_spark: '{B} 님과 서로 활발하게 대화를 이어 가고 있어요.',
    slow_burn: '{B} 님의 메시지가 조금씩 늘고 있어요.',
    friendly: '{B} 님과 편안하고 고른 흐름으로 대화하고 있어요.',
    one_sided_self: '{B} 님보다 내가 대화를 더 많이 이끌고 있어요.',
    one_sided_other: '{B} 님이 대화를 더 많이 이끌고 있어요.',
    cooling_off: '최근 몇 주 동안 {B} 님의 메시지가 전보다 줄었어요.',
    rekindling: '한동안 조용하다가 {B} 님의 메시지가 다시 늘었어요.',
    unclear: '{B} 님의 대화 패턴을 보기에는 아직 일러요.',
  },
  reasons: {
    starts: stats => `대화 ${allStarts(stats)}번 중 ${stats.starterOther}번을 {B} 님이 시작했어요.`,
    messages: stats => `{B} 님은 ${stats.countOther}개, 나는 ${stats.countSelf}개를 보냈어요.`,
    questions: stats =>
      `질문 비율은 {B} 님이 ${stats.questionPctOther}%, 내가 ${stats.questionPctSelf}%예요.`,
    replies(stats) {
      const { own, other } = replyTimes(stats, '분', '1분 미만');
      return `답장까지 보통 {B} 님은 ${other}, 나는 ${own} 걸려요.`;
    },
  },
  nextMessages: {
    lively: '이번 주말에 시간 되면 커피 한잔할래?',
    quiet: '요즘 잘 지내? 재밌는 일 있었어?',
  },
  keepInMind: {
    lively: '활발한 대화는 습관일 수도 있어요. 함께 보내는 시간이 숫자보다 많은 걸 알려 줘요.',
    quiet: '원래 연락이 뜸한 사람도 있어요. 숫자로는 {B} 님이 얼마나 바쁜지 알 수 없어요.',
  },
};

const ja: Phrases = {
  standIn: '（開発用の代替リーディング）',
  summaries: {
    mutual_spark: 'あなたも{B}さんも、会話を活発に続けています。',
    slow_burn: '{B}さんのメッセージが少しずつ増えています。',
    friendly: '{B}さんとは気楽で安定したやり取りが続いています。',
    one_sided_self: '{B}さんよりも、あなたが会話を引っ張っています。',
    one_sided_other: 'あなたよりも、{B}さんが会話を引っ張っています。',
    cooling_off: 'ここ数週間、{B}さんのメッセージは以前より減っています。',
    rekindling: '静かな時期のあと、{B}さんのメッセージがまた増えています。',
    unclear: '{B}さんの傾向を見るには、まだやり取りが少なめです。',
  },
  reasons: {
    starts: stats => `${allStarts(stats)}回の会話のうち${stats.starterOther}回は{B}さんからです。`,
    messages: stats => `{B}さんは${stats.countOther}件、あなたは${stats.countSelf}件送っています。`,
    questions: stats =>
      `質問の割合は{B}さんが${stats.questionPctOther}%、あなたが${stats.questionPctSelf}%です。`,
    replies(stats) {
      const { own, other } = replyTimes(stats, '分', '1分未満');
      return `返信までの時間は、{B}さんが${other}、あなたが${own}です。`;
    },
  },
  nextMessages: {
    lively: '今週末、時間があったらお茶でもどう？',
    quiet: '最近どう？何か楽しいことあった？',
  },
  keepInMind: {
    lively: 'やり取りの多さは習慣かもしれません。一緒に過ごす時間のほうが多くを教えてくれます。',
    quiet: 'もともと連絡が少ない人もいます。{B}さんの忙しさは数字からはわかりません。',
  },
};

const BY_LANGUAGE = new Map(Object.entries({ en, ko, ja }));

export function phrasesFor(languageTag: string, fallback = en): Phrases {
  const [language = ''] = languageTag.split('-');
  return BY_LANGUAGE.get(language) ?? fallback;
}
