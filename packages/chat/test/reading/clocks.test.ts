import { describe, expect, it } from 'vitest';

import { messagesOf, read } from './support';

const talk = Array.from({ length: 10 }, (_, turn) => `9:0${turn}\t${turn % 2 ? 'Bo' : 'Ann'}\thi`);

async function messagesAfterTalk(times) {
  const lines = ['2025/03/14 Fri', ...talk, ...times.map(time => `${time}\tAnn\tlater`)];
  return messagesOf(await read(lines.join('\n'))).slice(talk.length);
}

describe('a clock that follows one like it', () => {
  it('may change its hour, width, separator, digits or period', async () => {
    const expected = {
      '09:59': '09:59:00',
      '10:00': '10:00:00',
      '1:00': '01:00:00',
      '1.05': '01:05:00',
      '1.05.07': '01:05:07',
      '24:05': '00:05:00',
      '٢١:٤١': '21:41:00',
      '12:30 AM': '00:30:00',
      '12:31 PM': '12:31:00',
      '11:00 at night': '23:00:00',
      '1:00 at night': '01:00:00',
    };
    const messages = await messagesAfterTalk(Object.keys(expected));
    expect(messages.map(({ at }) => at.slice(11))).toEqual(Object.values(expected));
  });

  it.each(['9:60', '9:5', '9:5x', '9:055', '25:00', 'A:30', ':30', '9::30', '109:30'])(
    'is typed text if it reads %s',
    async time => expect(await messagesAfterTalk([time])).toEqual([])
  );
});
