import { describe, expect, it } from 'vitest';

import { messagesOf, read } from './support';

const exchange = line =>
  Array.from({ length: 10 }, (_, n) => `${line(n % 2 ? 'Bob' : 'Ann')}\n`).join('');
const phone = (stamp, body = 'hi') => exchange(name => `${stamp}, ${name} : ${body}`);
const STAMP = '2024년 3월 15일 오후 3:07';

describe('KakaoTalk on a phone', () => {
  it.each([
    ...['2024년 3월 15일 15:07', '오후 3:07, 2024년 3월 15일', '2024. 3. 15. 15:07'],
    ...['March 15, 2024, 3:07 p.m.', 'Mar 15, 2024 at 3:07\u00a0PM', '3:07PM, March 15, 2024'],
    ...[
      '15 March 2024 at 3:07 pm',
      '15 Mar 2024, 15:07',
      '2024年3月15日 15:07',
      '2024/03/15 15:07',
    ],
  ])('reads the stamp %s, as a day line too', async stamp => {
    const chat = await read(`${phone(stamp, '사진')}\n${stamp}\n${phone(stamp, '사진')}`);
    expect(chat).toMatchObject({
      messenger: 'kakao_mobile',
      firstMessageAt: '2024-03-15T15:07:00',
    });
    expect(chat.tally.sides.map(side => side.media)).toEqual([10, 10]);
  });

  it('dates bare times by the day line above', async () => {
    const chat = await read(
      `2024년 3월 15일 금요일\n${phone('오후 3:07')}\n2024년 3월 16일 토요일\n${phone('오후 3:07')}`
    );
    expect([chat.firstMessageAt, chat.lastMessageAt]).toEqual([
      '2024-03-15T15:07:00',
      '2024-03-16T15:07:00',
    ]);
  });

  it('keeps a typed date in its message', async () => {
    const chat = await read(phone(STAMP, '그럼\n2024년 4월 5일 어때?'));
    expect(chat.messages.textAt(0)).toBe('그럼\n2024년 4월 5일 어때?');
  });

  it('takes both Japanese spellings for one format', async () => {
    expect((await read(phone('2024年3月15日 15:07') + phone('2024/03/15 15:07'))).skipped).toBe(0);
  });

  it.each([
    [', Ann : (이모티콘_팩) 안녕', 'sticker'],
    [', Ann : 이모티콘 귀엽다', 'text'],
    [', Ann : 写真 3枚', 'media'],
    [', Ann : <음성메시지 읽지 않음>', 'media'],
    [', Ann : 샵검색: #날씨', 'text'],
    [', Ann : Live Talk ended 1:02:33', undefined],
    [", Ann : 톡게시판 '공지': 내일", undefined],
    [', Ann : 15,000원을 보냈어요.', undefined],
    [',  : nobody', undefined],
    [': Cy : Dee invited Ann.', undefined],
  ])('classifies %s', async (rest, kind) => {
    expect(messagesOf(await read(phone(STAMP) + STAMP + rest))[10]?.kind).toBe(kind);
  });

  it('takes composed and decomposed Hangul for one name', async () => {
    const text = phone(STAMP).replace('Ann', '한도윤'.normalize('NFD')).replaceAll('Ann', '한도윤');
    expect((await read(text)).names).toEqual(['한도윤', 'Bob']);
  });
});

describe('KakaoTalk in brackets', () => {
  const rule = '-'.repeat(15);

  it.each([
    ['2024年 3月 15日 金曜日', '午後 3:07'],
    ['2024年3月15日金曜日', '15:07'],
    ['Friday, 15 March 2024', '3:07 PM'],
  ])('reads %s and %s', async (date, time) => {
    const chat = await read(
      `${rule} ${date} ${rule}\n${exchange(name => `[${name}] [${time}] hi`)}She left.\nwhy?`
    );
    expect(chat).toMatchObject({ messenger: 'kakao_pc', firstMessageAt: '2024-03-15T15:07:00' });
    expect(chat.messages.textAt(9)).toBe('hi\nShe left.\nwhy?');
  });
});

describe('a KakaoTalk CSV saved again by a spreadsheet', () => {
  const table = (date = '2024-03-15 15:07') =>
    `Date,User,Message\n${exchange(name => `"${date}",${name},Photo`)}`;
  const expectWhole = async text => {
    const chat = await read(text, 'chat.csv');
    expect(chat).toMatchObject({ messenger: 'kakao_mac', firstMessageAt: '2024-03-15T15:07:00' });
    expect(chat.tally.sides.map(side => side.media)).toEqual([5, 5]);
  };

  it.each([
    ...[
      '45366.6298611111',
      '3/15/24 15:07',
      '15/03/2024 15:07',
      '15.03.2024 15:07:00',
      '3/15/2024 3:07:00 PM',
    ],
    ...[
      '2024-03-15T15:07:00.000',
      '2024. 3. 15 오후 3:07:00',
      '15-Mar-24 15:07',
      'March 15, 2024 3:07 PM',
    ],
  ])('reads the date %s', date => expectWhole(table(date)));

  it.each([
    ['semicolons', `sep=;\n${table().replaceAll(',', ';')}`],
    ['tabs', table().replaceAll(',', '\t')],
    [
      'a quoted header in capitals',
      table().replace('Date,User,Message', '"DATE","USER","MESSAGE"'),
    ],
    ['a title and empty rows', `Our chat,,\n,,\n${table()},,\n`],
    ['other and reordered columns', table().replace(/^(.*),(.*),(.*)$/gm, '#,$3,$1,$2')],
  ])('reads %s', (_, text) => expectWhole(text));

  it('counts a row whose date is unreadable as skipped', async () => {
    expect((await read(`${table()}#####,Ann,hi\n`)).skipped).toBe(1);
  });
});
