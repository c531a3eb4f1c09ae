const words = (text: string) => text.trim().split(/\s+/);

/** What invented chats are made of, by language. No word is one of a messenger's placeholders. */
export const VOCABULARY = {
  en: {
    names: ['Alex Morgan', 'Jordan Lee'],
    words: words(`
      the I you to a and it is that so we in for on my of have just be at do was but not with are
      this what can get like will if me about your going think know out up good all now there time
      tomorrow tonight today later home work dinner lunch coffee train ferry late early really maybe
      sure okay thanks sorry please love want need see come leave wait meet tell said bring found
      still again never always almost already weekend morning evening friend sister garden kitchen
      window parcel umbrella ticket station market bakery noodles soup cake film book song bike rain
      cold warm tired happy funny strange quiet busy ready lovely terrible finished started forgot
      remember walking cooking reading thinking another before after because between everyone`),
  },
  ko: {
    names: ['한도윤', '문새봄'],
    words: words(`
      나 너 우리 오늘 내일 지금 진짜 그냥 너무 좀 같이 아직 벌써 저녁 점심 커피 집에 회사 버스 우산
      먹었어 갈게 왔어 있어 없어 좋아 싫어 몰라 알겠어 고마워 미안해 피곤해 배고파 기다릴게 천천히
      주말에 영화 보자 날씨 춥다 덥다 도서관 앞에 택배 도착 끝났어 시작했어 재밌다 괜찮아 그래서`),
  },
  ja: {
    names: ['森岡 こはる', 'いつき'],
    words: words(`
      今日は 明日は もう まだ ちょっと 本当に たぶん 一緒に 駅で 家に 晩ごはん コーヒー 電車が 傘を
      食べた 行くね 着いた 遅れてる 待ってる ありがとう ごめんね 疲れた 楽しかった 週末は 映画を
      見よう 寒いね 暑いね 図書館の 荷物が 届いた 終わった 大丈夫 おやすみ おはよう そうだね`),
  },
  ar: {
    names: ['غيمة', 'سنونو'],
    words: words(`
      أنا أنت نحن اليوم غدا الآن في من على إلى مع هل لا نعم البيت العمل القهوة العشاء الطريق القطار
      وصلت متأخر شكرا آسف جميل تعبان أريد أعرف نذهب انتظرني صباح مساء الخير الطرد المكتبة قليلا`),
  },
} as const;

export type Language = keyof typeof VOCABULARY;

export const EMOJI = ['😂', '❤️', '😊', '👍🏽', '😭', '🙏', '🎉', '☔', '🇳🇿', '1️⃣', '👨‍👩‍👧', '🥲'];

/** Characters outside ASCII that are not emoji. */
export const SYMBOLS = ['…', '→', '♡', '€', '—'];
