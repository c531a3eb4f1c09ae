import fc from 'fast-check';
import { expect, it } from 'vitest';

import { topWords } from '../../src';
import { chatOf, dailyTalk } from './support';

async function wordsOf(text, language) {
  const chat = await chatOf(dailyTalk(10, 11, { text }));
  return (await topWords({ ...chat, language }, 0)).self.map(({ word }) => word);
}

it.each([
  ['en', "The cat's TEA, tea! I don’t know hahaha 42 ❤️", ['tea', 'cat']],
  ['en', 'https://example.com/cake www.example.org kit@example.com (emoji) cake', ['cake']],
  ['es', 'la canción de los niños jajaja', ['canción', 'niños']],
  ['ko', '영화를 영화가 영화 고양이 그리고 우리는 우리 ㅋㅋㅋ (하트)', ['영화', '고양이']],
  ['ja', '明日は映画とラーメン、映画がいいね', ['映画', '明日', 'ラーメン']],
  ['zh-Hans', '我的朋友很喜欢，电影', ['朋友', '喜欢', '电影']],
  ['th', 'คิดถึง และ ฝันดี', ['คิดถึง', 'ฝันดี']],
  ['hi', 'चाय और किताब', ['चाय', 'किताब']],
])('finds the words in %s: %s', async (language, text, words) => {
  expect(await wordsOf(text, language)).toEqual(words);
});

it('equals a plain count for each side and range', async () => {
  const counted = 'apple pear plum fig lime kiwi date melon peach grape mango olive'.split(' ');
  const text = fc.array(fc.constantFrom(...counted, 'Fig!', 'the', 'and', '😂'), { minLength: 1 });
  const range = { from: '2026-01-14', to: '2026-01-15' };

  await fc.assert(
    fc.asyncProperty(
      fc.array(text, { minLength: 40, maxLength: 40 }),
      fc.nat(1),
      async (texts, self) => {
        const rows = dailyTalk(8, 12).map((row, index) => ({
          ...row,
          text: texts[index].join(' '),
        }));
        const plain = sender => {
          const used = rows
            .slice(10, 30)
            .filter(row => row.sender === sender)
            .flatMap(row => row.text.toLowerCase().split(/\W+/))
            .filter(word => counted.includes(word));
          return [...new Set(used)]
            .map(word => ({ word, count: used.filter(other => other === word).length }))
            .filter(({ count }) => count > 1)
            .sort((a, b) => b.count - a.count)
            .slice(0, 10);
        };

        expect(await topWords(await chatOf(rows), self, { range })).toEqual({
          self: plain(self),
          other: plain(1 - self),
        });
      }
    ),
    { seed: 8, numRuns: 40 }
  );
});
