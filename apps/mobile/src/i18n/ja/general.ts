import type { general as english } from '../en/general';
import type { Translated } from '../translations';

export const general: Translated<typeof english> = {
  common: {
    appName: 'Warmread',
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    done: '完了',
    retry: '再試行',
    save: '保存',
    you: 'あなた',
    sample: 'サンプルトーク',
    messages: 'メッセージ{{count, number}}件',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    linkFailed: 'ページを開けませんでした。接続を確認して、もう一度お試しください。',
  },
  messenger: { whatsapp: 'WhatsApp', line: 'LINE', kakao: 'カカオトーク' },
  time: {
    underMinute: '1分未満',
    minutes: '{{minutes}}分',
    hours: '{{hours}}時間',
    hoursMinutes: '{{hours}}時間{{minutes}}分',
    days: '{{count, number}}日間',
    range: '{{from}}〜{{to}}',
    todayAt: '今日の{{time}}',
    dayAt: '{{day}}の{{time}}',
  },
  age: {
    statistics: 'LINE・カカオトーク・WhatsAppのトークを統計に',
    private: '分析はこのスマホの中だけ。ファイルは送信しません',
    reading: 'AI診断は希望したときだけ',
    question: '16歳以上ですか？',
    yes: 'はい、16歳以上です',
    no: 'いいえ',
    blockedTitle: 'Warmreadは16歳以上が対象です',
    blockedBody:
      '正直に答えてくれてありがとう。まだご利用いただけません。データは何も保存していません。',
  },
  home: {
    title: 'ふたりのトーク、本当はどんな感じ？',
    intro:
      '書き出したトーク履歴を開いてみましょう。このスマホの中で読み込み、ファイルは送信しません。',
    chooseFile: 'ファイルを選ぶ',
    sample: 'サンプルで試す',
    recent: '最近',
    emptyTitle: 'まだトークがありません',
    emptyBody: '下の手順で書き出すか、サンプルから始めましょう。',
  },
  storage: {
    failed: {
      save: 'スマホに保存できませんでした。アプリを閉じるまでは表示されます。空き容量を確認してください。',
      delete: 'スマホから削除できませんでした。もう一度お試しください。',
    },
    readTitle: '履歴を開けませんでした',
    readBody: 'スマホのストレージが応答しませんでした。データは変更されていません。',
    goneTitle: 'この項目はもうありません',
    goneBody: 'このスマホから削除されています。前の画面に戻ってください。',
  },
  discard: {
    title: '保存せずに戻りますか？',
    body: 'このトークと入力した名前は保存されません。',
    confirm: '保存せずに戻る',
    cancel: '入力を続ける',
  },
  settings: {
    title: '設定',
    subscription: 'サブスクリプション',
    includes: {
      free: 'すべての統計と、1日{{count}}回の基本診断が使えます。',
      premium: '1日{{count}}回までのフル診断と、スコアの推移が見られます。',
    },
    paidUntil: '{{date}}までお支払い済み',
    manage: 'サブスクリプションを管理',
    language: '言語',
    deviceLanguage: 'スマホの設定に合わせる',
    data: 'データ',
    resetConsent: '同意をリセット',
    agreed: '{{mode}} · {{date}}に同意',
    notAgreed: '次の診断の前に確認します',
    consentWasReset: '同意をリセットしました。もう一度同意するまで診断は行いません。',
    privacy: {
      title: 'プライバシー',
      onPhone:
        'トークはこのスマホの中で読み込みます。ファイルは送信せず、メッセージも保存しません。',
      history: '履歴はこのスマホだけに残り、クラウドにはバックアップされません。',
      readings:
        '同意すると、診断の際に統計と、個人情報を伏せた最大{{count}}件のメッセージを米国のAnthropicに送ります。',
      server: 'サーバーはランダムなIDで診断の回数を数えるだけで、内容は保存しません。',
    },
    unofficial:
      'Warmreadは非公式アプリです。LINE、カカオトーク、WhatsAppとの提携や、各社による承認はありません。',
    version: 'バージョン {{version}}',
  },
};
