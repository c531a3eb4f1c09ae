import type { importing as english } from '../en/importing';
import type { Translated } from '../translations';

export const importing: Translated<typeof english> = {
  export: {
    title: 'トーク履歴の書き出し方',
    whatsapp: {
      open: {
        ios: 'チャットを開き、相手の名前をタップ',
        android: 'チャットを開き、⋮ から「その他」をタップ',
      },
      choose: '「チャットをエクスポート」でメディアなしを選ぶ',
      tip: 'エクスポートできないときは、そのチャットの高度なプライバシー設定をオフにしてください。',
    },
    line: {
      open: {
        ios: 'トークを開き、☰ から「設定」をタップ',
        android: 'トークを開き、☰ から「設定」をタップ',
      },
      choose: '「トーク履歴を送信」をタップ',
      tip: 'パソコンでは上にスクロールして読み込んでから「トークを保存」を選びます。',
    },
    kakao: {
      open: {
        ios: 'トークルームを開き、☰ から歯車をタップ',
        android: 'トークルームを開き、☰ から歯車をタップ',
      },
      choose: 'トーク履歴のエクスポートでテキストのみを選ぶ',
      tip: 'Windows（.txt）やMac（.csv）で書き出したファイルも開けます。',
    },
    finish: { ios: '「ファイル」に保存して、ここで選ぶ', android: '共有メニューでWarmreadを選ぶ' },
    formats: '1対1のトーク · .txt / .zip / .csv · 50MBまで',
  },
  import: {
    title: '読み込み',
    reading: 'トークを読み込んでいます',
    staysHere: 'スマホの中だけで処理します。何も送信しません。',
    skipped: '日付の形式が異なるメッセージ{{count, number}}件をスキップしました。',
    chooserFailed: 'ファイルの選択画面を開けませんでした。もう一度お試しください。',
    shareFailed:
      '共有された内容を読み込めませんでした。保存してから「ファイルを選ぶ」を使ってください。',
    refusal: {
      unreadable: {
        title: 'ファイルを読み込めませんでした',
        body: '破損、パスワード保護、またはダウンロードの途中かもしれません。もう一度書き出してスマホに保存してから「ファイルを選ぶ」を使ってください。',
      },
      fileTooLarge: {
        title: 'ファイルが大きすぎます',
        body: '開けるのは50MBまでです。メディアなしでもう一度書き出してください。',
      },
      emptyFile: {
        title: 'ファイルが空です',
        body: 'もう一度書き出し、完了してから開いてください。',
      },
      unsupportedFormat: {
        title: '対応していない形式です',
        body: 'LINE、カカオトーク、WhatsAppから書き出した .txt / .zip / .csv を選んでください。別のソフトで保存し直す場合は、UTF-8で保存してください。',
      },
      groupChat: {
        title: 'グループトークのようです',
        body: '{{senders}} など、3人以上が発言しています。ふたりだけのトークを選んでください。',
      },
      tooFewMessages: {
        title: 'メッセージが少なすぎます',
        body: '通話やお知らせを除いて10件以上必要です。もっと長いトークを選んでください。',
      },
      oneSender: {
        title: '発言しているのは1人だけです',
        body: '比べられる返信がありません。ふたりとも発言しているトークを選んでください。',
      },
    },
  },
  participants: {
    title: '参加者の確認',
    whichIsYou: 'あなたはどちらですか？',
    thisIsMe: 'これが自分',
    dates: '日付の確認',
    datesHint: 'このファイルの日付は2通りに読めます。正しい期間はどちらですか？',
    dayFirst: '日・月の順',
    monthFirst: '月・日の順',
    saveUnder: '保存する相手',
    newPerson: '新しい相手',
    addsToHistory: 'この相手の履歴に追加します',
    search: 'ほかの相手を探す',
    nickname: '相手のニックネーム',
    nicknameHint: '任意です。このスマホの外には送られません。',
    hide: 'ほかに伏せたい名前',
    hideHint: 'トークで使う本名やあだ名を「、」で区切って入力します。AI診断の前に伏せます。',
    hideFor: { self: '自分の呼び名', other: '相手の呼び名' },
    pickFirst: '自分の名前を選んでください',
    save: '統計を見る',
  },
};
