import { describe, expect, it } from 'vitest';

import { messagesOf, read, readCase, refusalOf } from './support';

const day = (header, { time = '09:05', gap = '\t', names = ['Ann', 'Bob'] } = {}) =>
  [
    header,
    ...Array.from({ length: 10 }, (_, n) => [time, names[n % 2], `word${n} x`].join(gap)),
    '',
  ].join('\n');

describe('LINE on a phone', () => {
  it.each([
    ...['2025/3/14(金)', '2025/3/14（週五）', '2025/3/14周五', '2025/03/14 Fri', 'R7/03/14(金)'],
    ...['2025.03.14 วันศุกร์', 'Fri, 3/14/2025', 'Fr., 14.3.2025', 'ศ., 14/03/2568', 'ศุกร์ 14/03/2568'],
    ...['Jum, 14/03/2025', 'Th 6, 14/03/2025', '2025. 3. 14. (금)', '2025년 3월 14일 금요일'],
  ])('reads the header %s', async header => {
    const chat = await read(`${day(header)}\n${day(header.replace('14', '21'))}`);
    expect([chat.firstMessageAt, chat.lastMessageAt]).toEqual([
      '2025-03-14T09:05:00',
      '2025-03-21T09:05:00',
    ]);
  });

  it.each([
    ['24:05', '00:05'],
    ['09:05\u202fPM', '21:05'],
    ['9:05pm', '21:05'],
    ['上午12:05', '00:05'],
  ])('reads the time %s', async (time, expected) => {
    expect((await read(day('2025/03/14(Fri)', { time }))).firstMessageAt).toBe(
      `2025-03-14T${expected}:00`
    );
  });

  it('lets weekdays settle the date order', async () => {
    expect((await readCase('line/ios-en-day-first-weekday.txt')).guessedDateOrder).toBeNull();
    expect((await read(day('Sel, 04/02/2025'))).guessedDateOrder).toBe('dayFirst');
  });

  it.each([
    ['[스티커]', 'sticker'],
    ['[语音信息]', 'media'],
    ['[] 1 Row https://maps.google.com/maps?q=1,2', 'media'],
    ['☎ Anruf verpasst', undefined],
    ['ⓘ This message cannot be shown', undefined],
    ['Ann created an album.', undefined],
    ['I created an album.', 'text'],
    ['[[相簿] (null)]', undefined],
    ['[投票] どこ行く？', undefined],
    ['00:48', 'text'],
  ])('classifies %s', async (body, kind) => {
    const chat = await read(`${day('Fri, 3/14/2025')}09:06\tAnn\t${body}`);
    expect(messagesOf(chat)[10]?.kind).toBe(kind);
  });

  it('unwraps only the bodies that the export wrapped', async () => {
    const textsOf = async id => messagesOf(await readCase(id)).map(({ text }) => text);
    expect(await textsOf('line/ios-ja-quoted.txt')).toContain(
      '看板に "準備中"\nって書いてあった "また明日"'
    );
    expect(await textsOf('line/ios-en-stray-quote.txt')).toContain('"all of it quoted"');
  });

  it('has too few messages when nothing is under the title', async () => {
    expect(await refusalOf(read('[LINE] Annとのトーク履歴\n保存日時：2025/03/14 09:05\n\n'))).toBe(
      'tooFewMessages'
    );
  });

  it('stays a LINE chat when more WhatsApp lines are pasted into it', async () => {
    const chat = await read(day('Fri, 3/14/2025') + '27/03/2025, 21:41 - Cy: hi\n'.repeat(40));
    expect([chat.messenger, chat.messages.count]).toEqual(['line', 10]);
  });
});

describe('LINE on a computer', () => {
  const chatOf = names => day('2025.03.14 Friday', { gap: ' ', names });
  const lines = (...times) => times.map((time, n) => `${time} Cy item${n} x\n`).join('');

  it('takes lines in time order for a third sender', async () => {
    expect(await refusalOf(read(chatOf() + lines('09:06', '09:07', '09:08')))).toBe('groupChat');
  });

  it.each([[['Ann Lee', 'Bob']], [['Little Otter', 'Little Heron']]])(
    'takes lines out of order for a typed timetable, between %s',
    async names => {
      const chat = await read(
        `${chatOf(names)}${lines('13:00', '14:00', '15:00')}09:06 ${names[0]} ok`
      );
      expect([chat.names, chat.messages.count]).toEqual([names, 11]);
    }
  );

  it('keeps to a 12-hour clock after a typed time without one', async () => {
    const chat = await read(
      `${day('2025.03.14 Friday', { gap: ' ', time: '9:05 PM' })}10:15 lunch out\n9:06 PM Ann ok`
    );
    expect([chat.messages.count, chat.lastMessageAt]).toEqual([11, '2025-03-14T21:06:00']);
  });

  it('has one sender when the other only called', async () => {
    expect(await refusalOf(read(`${chatOf(['Ann', 'Ann'])}09:06 Bob Lee Missed call`))).toBe(
      'oneSender'
    );
  });

  it('tells notices, calls and files from typed text', async () => {
    const bodies = [
      'unsent a message.',
      'sorry, I unsent a message.',
      '00:48',
      'plan.pdf',
      'see plan.pdf',
    ];
    const chat = await read(
      chatOf(['Ann Lee', 'Bob']) + bodies.map(body => `09:06 Ann Lee ${body}\n`).join('')
    );
    expect(
      messagesOf(chat)
        .slice(10)
        .map(({ kind }) => kind)
    ).toEqual(['text', 'media', 'text']);
    expect(chat.calls).toMatchObject([{ caller: 0, seconds: 48 }]);
  });
});
