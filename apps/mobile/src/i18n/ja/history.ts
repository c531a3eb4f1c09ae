import type { history as english } from '../en/history';
import type { Translated } from '../translations';

export const history: Translated<typeof english> = {
  history: {
    title: '履歴',
    emptyTitle: 'まだ履歴がありません',
    emptyBody: '開いたトークと診断は、このスマホの中に残ります。',
    noReading: '診断はまだありません',
    unreadable: 'このバージョンでは開けません',
  },
  person: {
    graph: 'スコアの推移',
    graphLocked: 'スコアの変化を見てみましょう',
    graphSummary: '診断{{count}}件のスコア（古い順）：{{scores}}',
    point: '{{date}} · {{score}}点',
    up: '{{date}}から{{count}}点アップ',
    down: '{{date}}から{{count}}点ダウン',
    unchanged: '{{date}}から変化なし',
    oneExport: '新しいトーク履歴を診断すると変化がわかります',
    noReadingsBody: 'トーク履歴を開いて、AI診断を受けてみましょう。',
    readings: '診断',
    exports: 'トーク履歴',
    addExport: '新しいトーク履歴を追加',
    edit: '名前を編集',
  },
  delete: {
    reading: '診断を削除',
    readingQuestion: 'この診断を削除しますか？',
    readingGoes: '{{date}}の診断（{{score}}点）をこのスマホから削除します。',
    analysisQuestion: 'この統計を削除しますか？',
    analysisGoes: 'このスマホから削除します。このトーク履歴の診断はありません。',
    analysisAndReadingsGo: 'このトーク履歴の診断{{count}}件も、あわせてスマホから削除します。',
    person: '{{name}}を削除',
    personQuestion: '{{name}}を削除しますか？',
    personGoes: '{{chats}}と{{readings}}をこのスマホから削除します。',
    chats: 'トーク履歴{{count, number}}件',
    readings: '診断{{count, number}}件',
    all: 'すべての履歴を削除',
    allQuestion: 'すべての履歴を削除しますか？',
    allGoes:
      'すべての相手・統計・診断をこのスマホから削除し、同意もリセットします。サブスクリプションは残ります。',
    allDone: 'すべての履歴を削除しました',
  },
};
