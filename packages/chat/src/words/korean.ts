/** The particles that attach to a noun. */
export const KOREAN_PARTICLES =
  '이랑 으로 에서 에게 한테 까지 부터 이 가 은 는 을 를 에 의 도 만 랑 로 과 와'.split(' ');

const LAST_PARTICLE = new RegExp(`(?:${KOREAN_PARTICLES.join('|')})$`);

/**
 * 영화를 becomes 영화, provided that the stem is also known bare or with another particle. That
 * leaves 고양이 whole.
 */
export function withoutKoreanParticle(word: string, isKnown: (word: string) => boolean): string {
  const stem = word.replace(LAST_PARTICLE, '');
  if (stem === word || stem.length < 2) return word;
  const isStem = ['', ...KOREAN_PARTICLES].some(
    particle => stem + particle !== word && isKnown(stem + particle)
  );
  return isStem ? stem : word;
}
