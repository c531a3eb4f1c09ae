import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readingRequest } from '../../../dev/server/harness';
import { enforceRules } from '../src/readings/rules';

const DRAFT = {
  score: 60,
  type: 'friendly',
  summary: 'An even chat.',
  reasons: ['One.', 'Two.', 'Three.'],
  nextMessage: 'Coffee?',
  keepInMind: 'It is only texting.',
};
const CHAT = [
  'I really can’t stop thinking about our trip to Lisbon last spring!',
  'want to try that ramen place near the station on saturday?',
  'my mum is back in hospital again',
  'miss you 🥺',
  'no',
  'Saturday afternoon',
  '이번 주말에 시간 괜찮으면 같이 영화 보러 갈래?',
  '今度の土曜日に駅前の新しいカフェに行かない？',
];

const enforce = (changes, texts = CHAT) =>
  enforceRules({ ...DRAFT, ...changes }, readingRequest('', texts));

describe('a reading quotes no message', () => {
  it.each([
    ['{B} wrote "miss you 🥺" twice.', '{B} wrote "[…] 🥺" twice.'],
    ['{B} brought up ‘that Ramen place’.', '{B} brought up ‘[…]’.'],
    ["{B} can't stop thinking about our trip to Lisbon, it seems.", '{B} […], it seems.'],
    ['{B} shared: my mum is back in hospital again.', '{B} shared: […].'],
    ['Both "miss you" and "trip to Lisbon" came up.', 'Both "[…]" and "[…]" came up.'],
    ['{B} 님이 "영화 보러 갈래?"라고 물었어요.', '{B} 님이 "[…]?"라고 물었어요.'],
    ['{B}さんは「カフェに行かない？」と誘っています。', '{B}さんは「[…]？」と誘っています。'],
    ['今度の土曜日に駅前の新しいカフェに行かないと聞きました。', '[…]と聞きました。'],
  ])('%s', (text, mended) => {
    expect(enforce({ summary: text, reasons: [text, text, text], keepInMind: text })).toMatchObject(
      {
        summary: mended,
        reasons: [mended, mended, mended],
        keepInMind: mended,
      }
    );
  });

  it.each([
    '{B} gave a clear "no", and that deserves respect.',
    '{B} suggested Saturday afternoon and a ramen place near the station.',
    'This looks like a "slow burn": {B}’s share grew from 12 to 40 a week.',
    'It helps to have a plan B for the weekend.',
    '{B} 님이 이번 주말에 만나자고 먼저 제안했어요.',
    '{B}さんは土曜日にカフェへ誘っています。',
  ])('but may say: %s', summary => {
    expect(enforce({ summary }).summary).toBe(summary);
  });

  it('whatever the message and whatever surrounds it', () => {
    const words = (minLength, maxLength) =>
      fc.array(fc.stringMatching(/^[a-zé가-힣]{4,8}$/), { minLength, maxLength });
    const property = fc.property(words(5, 30), words(0, 5), (message, around) => {
      const quote = message.join(' ');
      const { summary } = enforce({ summary: [...around, quote, ...around].join(' ') }, [quote]);
      expect(summary).toBe([...around, '[…]', ...around].join(' '));
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});

it.each([
  ['B asks more, and B’s replies are quick.', '{B} asks more, and {B}’s replies are quick.'],
  ['You or B could start, and {{B}} or {b} does.', 'You or {B} could start, and {B} or {B} does.'],
  ['B가 먼저 연락해요.', '{B}가 먼저 연락해요.'],
  ['最近はBさんからです。', '最近は{B}さんからです。'],
])('the other person is always the token that the phone replaces: %s', (summary, mended) => {
  expect(enforce({ summary }).summary).toBe(mended);
});

describe('the suggested message', () => {
  it.each([
    ['Hey {B}, free on Friday?', 'Hey, free on Friday?'],
    ['hey B how was the exam', 'hey how was the exam'],
    ['{B}, are you free?', 'are you free?'],
    ['How was your day, {B}?', 'How was your day?'],
    ['Good night B 😊', 'Good night 😊'],
    ['Hola [B]! ¿Qué tal?', 'Hola! ¿Qué tal?'],
    ['B야 주말에 뭐 해?', '주말에 뭐 해?'],
    ['{B} 님은 주말에 뭐 하세요?', '주말에 뭐 하세요?'],
    ['Bちゃん、週末ひま？', '週末ひま？'],
    ['Loved that! Text me on [PHONE]. Free on Friday?', 'Loved that! Free on Friday?'],
    ['Hi, it’s A. How was the exam?', 'How was the exam?'],
    ['Free on Friday? We could try [restaurant name].', 'Free on Friday?'],
    ['これ見て[LINK]。週末ひま？[LINK]', '週末ひま？'],
    [`You said "${CHAT[0]}" Me too.`, 'Me too.'],
  ])('is mended: %s', (nextMessage, mended) => {
    expect(enforce({ nextMessage }).nextMessage).toBe(mended);
  });

  it.each([
    'A coffee on Friday? If it rains, what’s plan B?',
    'A ver, ¿vamos al cine?',
    'Did you get an A? Or a B?',
    'Pizza or tacos, A or B?',
    'That B&B had an R&B night and a Q&A!',
    'How was L.A.? Still on for 9 A.M.?',
    'Seen the new Cardi B video?',
    'yes!! that ramen place near the station sounds great',
    '혹시 B형이야?',
    'B級グルメ好き？',
    null,
  ])('is left as it is: %s', nextMessage => {
    expect(enforce({ nextMessage }).nextMessage).toBe(nextMessage);
  });

  it.each(['Look at [LINK]', '{B}', 'Bさんの予定は？', CHAT[1]])(
    'fails the reading if nothing can be saved: %s',
    nextMessage => {
      expect(() => enforce({ nextMessage })).toThrow('unusableNextMessage');
    }
  );

  it('never keeps a token, wherever it stands', () => {
    const tokens = ['{B}', '{A}', '[PHONE]', '[EMAIL]', '[LINK]', ' B '];
    const piece = fc.constantFrom(...tokens, 'hey', ' ', ', ', '. ', '?', '😊', 'さん', '야', '\n');
    const property = fc.property(fc.array(piece), pieces => {
      const { nextMessage } = enforce({ nextMessage: `Coffee?\n${pieces.join('')}` });
      expect(nextMessage).toMatch(/^Coffee\?[^AB[\]{}]*$/);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});
