import type { billing as english } from '../en/billing';
import type { Translated } from '../translations';

export const billing: Translated<typeof english> = {
  tier: { free: '무료', premium: '프리미엄' },
  plan: { weekly: '주간 구독', monthly: '월간 구독', yearly: '연간 구독' },
  paywall: {
    open: '프리미엄 알아보기',
    title: '분석을 전부 확인하세요',
    statistics: '모든 통계',
    readingsADay: '하루 분석 횟수',
    reasons: '이유',
    included: '포함',
    notIncluded: '미포함',
    limits: '한 달 최대 {{count}}회예요. 결제하지 않아도 Warmread를 쓸 수 있어요.',
    plans: '요금제 선택',
    price: { weekly: '매주 {{price}}', monthly: '매월 {{price}}', yearly: '매년 {{price}}' },
    bestValue: '가장 저렴',
    noPlans: '스토어에서 가격을 가져오지 못했어요. 연결을 확인해 주세요.',
    subscribe: '구독하기',
    restore: '구매 복원',
    renewal: '{{price}}, 자동으로 갱신돼요.',
    cancel: {
      ios: '갱신 하루 전까지 App Store 구독에서 해지할 수 있어요.',
      android: 'Google Play 정기 결제에서 언제든 해지할 수 있어요.',
    },
    unlocked: '프리미엄이 적용됐어요',
    outcome: {
      purchased: '스토어에서 확인 중이에요. 적용되지 않으면 ‘구매 복원’을 눌러 주세요.',
      pending: '승인을 기다리고 있어요. 스토어에서 확인되면 바로 적용돼요.',
      cancelled: '구매를 취소했어요. 결제되지 않았어요.',
      failed: '구매가 완료되지 않았어요. 다시 시도해 주세요.',
      nothingToRestore: '이 스토어 계정에는 이용 중인 구독이 없어요.',
      restoreFailed: '스토어에 연결하지 못했어요. 다시 시도해 주세요.',
    },
  },
};
