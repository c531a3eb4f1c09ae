import type { stats as english } from '../en/stats';
import type { Translated } from '../translations';

export const stats: Translated<typeof english> = {
  stats: {
    latestReadings: '最近の診断',
    messages: {
      title: 'メッセージ数',
      more: {
        self: 'あなたのほうが少し多めです',
        other: '{{name}}さんのほうが少し多めです',
        even: 'ふたりとも同じくらいです',
      },
      farMore: {
        self: 'あなたのほうがかなり多めです',
        other: '{{name}}さんのほうがかなり多めです',
      },
    },
    reply: {
      title: '返信時間（中央値）',
      usually: '{{name}}さんはたいてい{{time}}で返信します',
      none: '{{name}}さんから12時間以内の返信はありません',
    },
    starts: {
      title: '先に送るのは',
      label: '会話を始めた回数',
      self: '会話の{{share}}はあなたから始まります',
      other: '会話の{{share}}は{{name}}さんから始まります',
      even: '先に送る回数はほぼ同じです',
    },
    hours: {
      title: '時間帯',
      headline: 'ピークは{{hour}} · 深夜は{{share}}',
      description: '時間帯ごとのメッセージ数',
      lateNight: '深夜：{{from}}〜{{to}}',
    },
    style: {
      title: '質問と絵文字',
      self: 'あなたのほうがよく質問します',
      other: '{{name}}さんのほうがよく質問します',
      even: '質問の多さはほぼ同じです',
      none: 'ふたりとも質問はしていません',
      questions: '質問',
      emoji: '絵文字とスタンプ',
      stickersUnknown:
        'このファイルではスタンプと写真を区別できないため、スタンプとしては数えていません。',
    },
    weekly: {
      title: '直近{{count}}週間',
      up: '前よりやりとりが増えています',
      down: '前よりやりとりが減っています',
      steady: 'やりとりの量は前とほぼ同じです',
      revived: '少し落ち着いたあと、また増えています',
      tooFew: '傾向を見るにはまだ足りません',
      description: '週ごとのメッセージ数',
      weekOf: '{{date}}の週',
      lastWeekOf: '{{date}}の週（書き出した時点まで）',
    },
  },
  change: {
    lately: '最近の変化',
    sinceLastExport: '前回の書き出しからの変化',
    periods: '{{before}}までの{{count}}週間 → {{after}}までの{{count}}週間',
    tooShort: '比べるには期間が短すぎます',
    allSame: '前とほぼ同じです',
    allTooFew: '判断するにはメッセージが少なすぎます',
    same: 'ほぼ同じ',
    tooFew: 'メッセージ不足',
    amount: { up: '増加', down: '減少' },
    speed: { up: '遅くなった', down: '速くなった' },
    messages: {
      label: 'メッセージ数',
      self: { up: 'あなたのメッセージが増えています', down: 'あなたのメッセージが減っています' },
      other: {
        up: '{{name}}さんのメッセージが増えています',
        down: '{{name}}さんのメッセージが減っています',
      },
    },
    medianReplySec: {
      label: '返信時間',
      self: { up: 'あなたの返信が遅くなっています', down: 'あなたの返信が速くなっています' },
      other: {
        up: '{{name}}さんの返信が遅くなっています',
        down: '{{name}}さんの返信が速くなっています',
      },
    },
    starts: {
      label: '会話を始めた回数',
      self: { up: 'あなたから送ることが増えています', down: 'あなたから送ることが減っています' },
      other: {
        up: '{{name}}さんから送ることが増えています',
        down: '{{name}}さんから送ることが減っています',
      },
    },
    questionPct: {
      label: '質問',
      self: { up: 'あなたの質問が増えています', down: 'あなたの質問が減っています' },
      other: { up: '{{name}}さんの質問が増えています', down: '{{name}}さんの質問が減っています' },
    },
  },
  share: {
    title: 'シェア',
    send: '画像をシェア',
    showNames: '名前を表示する',
    noMessages: 'この見た目のまま画像になります。メッセージは含まれません。',
    failed: '画像をシェアできませんでした。もう一度お試しください。',
    me: '自分',
    them: '相手',
    pair: '{{self}}と{{other}}',
    howWeText: '数字で見るふたりのトーク',
    busiest: 'ピークは{{hour}}',
    disclaimer: 'やりとりの傾向のAI診断です。気持ちを断定するものではありません。',
  },
};
