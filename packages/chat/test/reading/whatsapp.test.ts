import { describe, expect, it } from 'vitest';

import { messagesOf, read, readCase } from './support';

const L = '\u200e';
const exchange = (line, end = '\n') =>
  Array.from(
    { length: 10 },
    (_, index) => line(`${index % 2 ? 'Bob' : 'Ann'}: hi ${index}`) + end
  ).join('');

const android = rest => `27/03/2025, 21:41 - ${rest}`;
const iphone = rest => `[27/03/2025, 21:41:35] ${rest}`;
const markedIphone = rest => L + iphone(rest);

/** The messages that these records add to a chat of ten. */
async function added(line, ...records) {
  const chat = await read(
    exchange(line === android ? android : iphone) + records.map(line).join('\n')
  );
  return messagesOf(chat).slice(10);
}

describe('WhatsApp stamps', () => {
  it.each([
    ['3/27/25, 9:41\u202fPM', '21:41'],
    ['03/27/2025, 12:05 am', '00:05'],
    ['27-03-25 9:41 p.\u00a0m.', '21:41'],
    ['27. 3. 2025. 21:41', '21:41'],
    ['27.03.2025 г., 21:41', '21:41'],
    ['27/03/2025 às 21:41', '21:41'],
    ['27.03.25 um 9:41 abends', '21:41'],
    ['27.3.2025 klo 21.41.35', '21:41'],
    ['2025-03-27 21 h 41', '21:41'],
    ['27/03/2025 9:41 da noite', '21:41'],
    ['27/03/2025 12:05 meio-dia', '12:05'],
    ['27/03/2025, 9:41 at night', '21:41'],
    ['27/03/2025, 12:05 at night', '00:05'],
    ['27/03/2025, 6:59 at night', '06:59'],
    ['27/03/2025, 1:05 in the afternoon', '13:05'],
    ['27/3/25, 9:41 μ.μ.', '21:41'],
    ['27.03.2025 ÖS 9:41', '21:41'],
    ['2025/3/27 午後0:05', '12:05'],
    ['2025/3/27 傍晚6:10', '18:10'],
    ['R7/03/27 21:41', '21:41'],
    ['27/3/68 21:41', '21:41'],
    ['27/3/2568, 21:41', '21:41'],
    ['21:41 27/3/25', '21:41'],
    ['२७/३/२५, ९:४१ pm', '21:41'],
    ['২৭/৩/২৫, ৯:৪১\u2009PM', '21:41'],
    ['۲۰۲۵/۳/۲۷، ۹:۴۱ ب.ظ.', '21:41'],
  ])('reads %s in each layout', async (stamp, time) => {
    for (const header of [`${stamp} - `, `[${stamp}] `, `${stamp}: `]) {
      const chat = await read(exchange(rest => header + rest));
      expect([chat.messenger, chat.firstMessageAt.slice(0, 16)]).toEqual([
        'whatsapp',
        `2025-03-27T${time}`,
      ]);
    }
  });

  it.each([
    ['3/4/25', 'monthFirst', '2025-03-04'],
    ['03/04/25', 'dayFirst', '2025-04-03'],
    ['3/4/2025', 'dayFirst', '2025-04-03'],
    ['13/4/25', null, '2025-04-13'],
    ['2025/3/4', null, '2025-03-04'],
  ])('guesses the order of %s as %s', async (date, order, day) => {
    const chat = await read(exchange(rest => `${date}, 9:41 - ${rest}`));
    expect([chat.guessedDateOrder, chat.firstMessageAt.slice(0, 10)]).toEqual([order, day]);
  });

  it('takes the chosen order only where the file allows both', async () => {
    const options = { dateOrder: 'monthFirst' };
    expect(await readCase('whatsapp/android-ambiguous-day-first.txt', options)).toMatchObject({
      guessedDateOrder: 'monthFirst',
      firstMessageAt: '2025-03-06T09:01:00',
    });
    expect((await read(exchange(android), null, options)).firstMessageAt).toBe(
      '2025-03-27T21:41:00'
    );
  });
});

describe('WhatsApp records', () => {
  it.each([
    [android, '<मीडिया के बिना>', 'media'],
    [android, `${L}STK-20250327-WA0001.webp (etiqueta nueva)`, 'sticker'],
    [android, 'plan (v2).pdf (файл добавлен)\nlook', 'media'],
    [android, 'ANKET:\nHangi gün?\nSEÇENEK: Cuma (1 oy)\nSEÇENEK: Pazar (0 oy)', 'media'],
    [android, 'Shopping:\nfor cake\nflour: white (2 bags)\nsugar: brown (1 bag)', 'text'],
    [android, 'https://maps.google.com/?q=1,2', 'text'],
    [android, '', 'media'],
    [android, 'null', undefined],
    [android, 'this message was deleted.', undefined],
    [android, '此訊息已刪除。', undefined],
    [android, 'Tin nhắn này đã bị xoá'.normalize('NFD'), undefined],
    [android, 'Waiting for this message', undefined],
    [iphone, 'sticker omitted', 'sticker'],
    [iphone, `look ${L}video note omitted`, 'media'],
    [iphone, 'the image omitted', 'text'],
    [iphone, `${L}< pièce jointe : 00000012-STICKER-2025.webp >`, 'sticker'],
    [iphone, `${L}<附件：00000012-PHOTO-2025.jpg>`, 'media'],
    [iphone, `${L}You received a view once message. For added privacy…`, 'media'],
    [iphone, `${L}Ilmoitus jollakin kielellä`, undefined],
    [iphone, '<album message>', undefined],
    [markedIphone, `${L}स्टिकर छोड़ा गया`, 'sticker'],
    [markedIphone, `two\nlines ${L}kuva puuttuu`, 'media'],
    [markedIphone, `fixed ${L}<This message was edited>`, 'text'],
  ])('classifies body %#', async (line, body, kind) => {
    expect((await added(line, `Ann: ${body}`))[0]?.kind, body).toBe(kind);
  });

  it('reads null as media only in a file that spells out a missed call', async () => {
    expect(await added(android, 'Ann: null', 'Bob: Missed voice call')).toMatchObject([
      { kind: 'media' },
    ]);
  });

  it('keeps typed right-to-left text on a phone that writes left to right', async () => {
    const lines = [markedIphone(`Ann: is it? ☔ ${L}image omitted`), iphone('Bob: \u200fمرحبا')];
    const chat = await read(exchange(iphone) + lines.join('\n'));
    expect(chat.tally.sides).toMatchObject([
      { count: 6, media: 1, emoji: 1, questions: 0 },
      { count: 6 },
    ]);
  });

  it('gives what was typed, without tags and marks', async () => {
    const messages = await added(
      iphone,
      `Ann: [Forwarded] one\r\ntwo ${L}<Diese Nachricht wurde bearbeitet.>`,
      'Bob: @\u2068Ann\u2069 👨‍👩‍👧'
    );
    expect(messages.map(({ text }) => text)).toEqual(['one\ntwo', '@Ann 👨‍👩‍👧']);
  });

  it('finds a name that holds a colon although notices mention it', async () => {
    const chat = await read(
      `${android('Gym: Bob is a contact')}\n` +
        exchange(android).replaceAll('Bob', 'Gym: Bob') +
        android('Your security code with Gym: Bob changed.')
    );
    expect([chat.names, chat.messages.count]).toEqual([['Ann', 'Gym: Bob'], 10]);
  });

  it('keeps the name of someone who only sent attachments', async () => {
    const chat = await read(
      exchange(iphone).replace(/Bob: hi (\d)/g, `Bob: ${L}<attached: 0000000$1-PHOTO.jpg>`)
    );
    expect([chat.names, chat.tally.sides[1].media]).toEqual([['Ann', 'Bob'], 5]);
  });

  it('knows stickers unless Android left the media out', async () => {
    expect((await readCase('whatsapp/android-us-narrow-space.txt')).stickersKnown).toBe(false);
    expect((await readCase('whatsapp/android-nl-attachments.txt')).stickersKnown).toBe(true);
    expect((await readCase('whatsapp/ios-old-no-brackets.txt')).stickersKnown).toBe(true);
  });

  it('names some senders of a group', async () => {
    await expect(readCase('whatsapp/error-group.txt')).rejects.toMatchObject({
      senders: ["Kestrel O'Dane", 'Jorvik Pell', 'Tamsel'],
    });
  });
});
