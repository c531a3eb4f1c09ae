import { describe, expect, it } from 'vitest';

import { maskText } from './support';

describe('phone numbers', () => {
  it.each([
    '2025550143',
    '(202) 555-0143',
    '202.555.0143',
    '202 - 555 - 0143',
    '202–555–0143',
    '1 202 555 0143',
    '+44 (0)20 7946 0958',
    '(+34) 612 345 678',
    '612 345 678',
    '612.345.678',
    '+1 234 567 890',
    '8 912 345 67 89',
    '030/1234567',
    '0171 / 123 45 67',
    '06 12 03 20 26',
    '06.12.03.20.26',
    '02/12 34 56 78',
    '98765 43210',
    '1588-1234',
    '090ー0000ー4821',
    '010ㅡ0000ㅡ4821',
    '＋８１　９０　００００　４８２１',
    '٠٥٠١٢٣٤٥٦٧',
    '९८७६५४३२१०',
    '5 5 5 0 1 4 3',
    '5️⃣5️⃣5️⃣0143',
    '202\u00a0555\u200b0143',
    '20260314',
    '010,0000,4821',
  ])('masks %s', number => {
    expect(maskText(`call ${number}, ok?`)).toBe('call [PHONE], ok?');
  });

  it.each([
    '14/03/2026',
    '3/14/2026',
    '14.03.2026',
    '2026.3.14',
    '2026. 3. 14.',
    '14. 3. 2026',
    '2026-03-14 10:30',
    '14.03.2026 10.30',
    '14.03.26 18:00',
    '14.03.26 - 16.03.26',
    '14/03/2026-16/03/2026',
    '3/14 3/15 3/16',
    '2025-2026',
    '２０２６／０３／１４',
    '٢٠٢٦/٠٣/١٤',
    '10:30-11:45',
    '10.30-11.45',
    '1,250,000',
    '1,234,567.89',
    '1.250.000',
    '12 500 000',
    '250.000.000',
    '1.000.000-2.000.000',
    '12,50,000',
    "1'250'000",
    '€123.456.789',
    '123456',
    '12.345,67',
    '1,000,000-2,000,000',
  ])('keeps %s', figure => {
    expect(maskText(`it is ${figure} now`)).toBe(`it is ${figure} now`);
  });

  it.each([
    ['2026-03-14 555-0143', '2026-03-14 [PHONE]'],
    ['555-0143 10:30', '[PHONE] 10:30'],
    ['(555-0143)', '([PHONE])'],
    ['555-0143\n555-0144', '[PHONE]\n[PHONE]'],
    ['@12025550143 hi', '@[PHONE] hi'],
  ])('masks only the number in %j', (text, masked) => {
    expect(maskText(text)).toBe(masked);
  });
});

describe('e-mail addresses', () => {
  it.each([
    'x@example.com',
    'X.Y@EXAMPLE.CO.UK',
    "o'neil@example.org",
    'josé@example.es',
    'иван@пример.рф',
    'someone@mail.internal',
    'ｘ９＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '2025550143@example.com',
    'kit(at)example.com',
    'kit [at] example [dot] com',
    'kit at example dot com',
    'kit @ example.com',
  ])('masks %s', address => {
    expect(maskText(`write to ${address}, ok?`)).toBe('write to [EMAIL], ok?');
  });
});

describe('links', () => {
  it.each([
    'HTTPS://EXAMPLE.COM/A',
    'https://example.com/a_(b)',
    'https://example.com/@kit?x=a@b.com#top',
    'https://kit:secret@example.com/',
    'https://example.com/wiki/서울',
    'https://example.com/검색abc?id=5',
    't.me/kit',
    'my_shop.example.com/x',
    'пример.рф/путь',
    '한글.com',
    'www.shop.internal',
    'wiki.internal/kit',
    'http://intranet',
    'kakaotalk://friend/kit',
    '192.0.2.7',
    '192.0.2.7:8080/kit',
    'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('masks %s', link => {
    expect(maskText(`see ${link}, ok?`)).toBe('see [LINK], ok?');
  });

  it.each([
    ['見てexample.com/x9どう？', '見て[LINK]どう？'],
    ['「https://example.jp/」を見て。', '「[LINK]」を見て。'],
    ['여기example.com에서 봐', '여기[LINK]에서 봐'],
    ['메일은mj92@example.com으로', '메일은[EMAIL]으로'],
    ['ดูนี่https://example.com/aนะ', 'ดูนี่[LINK]นะ'],
    ['(https://example.com/a).', '([LINK]).'],
    ['wait...example.com', 'wait...[LINK]'],
  ])('keeps the sentence around %s', (text, masked) => {
    expect(maskText(text)).toBe(masked);
  });

  it.each([
    'ok.so what',
    'at 10.am',
    'e.g. this',
    '1.5km',
    'and/or',
    'meet @ 5',
    'photo.jpg',
    'v1.2.3',
  ])('finds none in "%s"', text => {
    expect(maskText(text)).toBe(text);
  });
});
