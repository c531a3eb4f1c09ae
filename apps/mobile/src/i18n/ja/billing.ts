import type { billing as english } from '../en/billing';
import type { Translated } from '../translations';

export const billing: Translated<typeof english> = {
  tier: { free: '無料', premium: 'プレミアム' },
  plan: { weekly: '週額プラン', monthly: '月額プラン', yearly: '年額プラン' },
  paywall: {
    open: 'プレミアムを見る',
    title: '診断のすべてを見る',
    statistics: 'すべての統計',
    readingsADay: '1日の診断回数',
    reasons: '理由',
    included: 'あり',
    notIncluded: 'なし',
    limits: '月{{count}}回まで。Warmreadは無料のままでも使えます。',
    plans: 'プランを選ぶ',
    price: { weekly: '{{price}}／週', monthly: '{{price}}／月', yearly: '{{price}}／年' },
    bestValue: 'いちばんお得',
    noPlans: 'ストアから価格を取得できませんでした。接続を確認してください。',
    subscribe: '登録する',
    restore: '購入を復元',
    renewal: '{{price}}で自動更新されます。',
    cancel: {
      ios: '更新の24時間前までにApp Storeのサブスクリプションから解約できます。',
      android: 'Google Playの定期購入からいつでも解約できます。',
    },
    unlocked: 'プレミアムが有効になりました',
    outcome: {
      purchased: 'ストアに確認中です。反映されない場合は「購入を復元」をタップしてください。',
      pending: '承認待ちです。ストアで確認でき次第、有効になります。',
      cancelled: '購入をキャンセルしました。料金はかかっていません。',
      failed: '購入を完了できませんでした。もう一度お試しください。',
      nothingToRestore: 'このストアのアカウントに有効なサブスクリプションはありません。',
      restoreFailed: 'ストアに接続できませんでした。もう一度お試しください。',
    },
  },
};
