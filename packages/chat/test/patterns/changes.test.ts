import { describe, expect, it } from 'vitest';

import { generateChat } from '../../../../dev/exports';
import { compareExports } from '../../src';
import { dailyTalk, patternsOf } from './support';

const MEASURES = ['messages', 'medianReplySec', 'starts', 'questionPct'];
const verdictsOf = comparison =>
  MEASURES.flatMap(name => [comparison[name].self.verdict, comparison[name].other.verdict]);

async function lately(before, after, format?) {
  const rows = [...dailyTalk(0, 28, before), ...dailyTalk(28, 56, after)];
  return (await patternsOf(rows, format)).lately;
}

describe('lately', () => {
  it('finds a steady chat the same', async () => {
    const comparison = await lately({}, {});

    expect(comparison).toMatchObject({
      weeks: 4,
      before: { from: '2026-01-05', to: '2026-02-01' },
      after: { from: '2026-02-02', to: '2026-03-01' },
    });
    expect(verdictsOf(comparison)).toEqual(Array(8).fill('same'));
  });

  it('tells which way each number went', async () => {
    const comparison = await lately({ text: 'tea?' }, { turns: 20, replySec: 900, opener: 1 });

    expect(comparison.messages.self).toEqual({ before: 140, after: 280, verdict: 'up' });
    expect(comparison.medianReplySec.other).toEqual({ before: 120, after: 900, verdict: 'up' });
    expect(comparison.starts.self).toEqual({ before: 28, after: 0, verdict: 'down' });
    expect(comparison.questionPct.other).toEqual({ before: 100, after: 0, verdict: 'down' });
  });

  it('calls a sure but small change the same', async () => {
    expect((await lately({ turns: 100 }, { turns: 110 })).messages.self.verdict).toBe('same');
  });

  it('makes nothing of 0 against 60 seconds in an export without seconds', async () => {
    const { medianReplySec } = await lately(
      { turns: 40, replySec: 13 },
      { turns: 40, replySec: 47 },
      'whatsappAndroid'
    );

    expect(medianReplySec.other).toEqual({ before: 0, after: 60, verdict: 'same' });
  });

  it('does not take one long evening for a trend', async () => {
    const rows = [...dailyTalk(0, 55), ...dailyTalk(55, 56, { turns: 300 })];

    expect((await patternsOf(rows)).lately.messages.self).toEqual({
      before: 140,
      after: 285,
      verdict: 'tooFew',
    });
  });

  it('sees a change in a pair who only write on Sundays', async () => {
    const sundays = [6, 13, 20, 27, 34, 41, 48, 55, 62];
    const rows = sundays.flatMap(day => dailyTalk(day, day + 1, { turns: day > 34 ? 40 : 20 }));

    expect((await patternsOf(rows)).lately.messages.self.verdict).toBe('up');
  });

  it('sees that one side fell silent', async () => {
    const comparison = await lately({}, { turns: 1 });

    expect(comparison.messages.other).toEqual({ before: 140, after: 0, verdict: 'down' });
    expect(comparison.medianReplySec.other).toEqual({
      before: 120,
      after: null,
      verdict: 'tooFew',
    });
  });

  it('judges nothing by a handful of messages', async () => {
    const { lately } = await patternsOf(
      [...dailyTalk(0, 1, { turns: 4 }), ...dailyTalk(55, 56)],
      'kakaoMobile'
    );

    expect(verdictsOf(lately)).toEqual(Array(8).fill('tooFew'));
  });

  it('compares shorter periods in a young chat, and none under two weeks', async () => {
    const { lately } = await patternsOf(dailyTalk(0, 35));

    expect(lately.weeks).toBe(2);
    expect(lately.messages.self).toEqual({ before: 70, after: 70, verdict: 'same' });
    expect((await patternsOf(dailyTalk(0, 13))).lately).toBeNull();
  });

  it('seldom finds a change in chats whose habits never change', async () => {
    const verdicts = [];
    for (let seed = 1; seed <= 40; seed++) {
      const { messages } = generateChat({ seed, messages: 1500, days: 100 });
      verdicts.push(...verdictsOf((await patternsOf(messages)).lately));
    }

    const changes = verdicts.filter(verdict => verdict === 'up' || verdict === 'down');
    expect(changes.length / verdicts.length).toBeLessThan(0.07);
  });
});

describe('compareExports', () => {
  const compare = async (earlier, later) =>
    compareExports(
      await patternsOf(earlier, 'kakaoMobile'),
      await patternsOf(later, 'kakaoMobile')
    );

  it('is not misled by an export that was cut short', async () => {
    const comparison = await compare(dailyTalk(0, 200), dailyTalk(230, 260));

    expect(comparison.weeks).toBe(4);
    expect(verdictsOf(comparison)).toEqual(Array(8).fill('same'));
  });

  it('never counts a day on both sides', async () => {
    const earlier = dailyTalk(0, 56);

    expect(await compare(earlier, [...earlier, ...dailyTalk(56, 73, { turns: 30 })])).toMatchObject(
      {
        weeks: 2,
        before: { from: '2026-02-16', to: '2026-03-01' },
        after: { from: '2026-03-05', to: '2026-03-18' },
        messages: { other: { before: 70, after: 210, verdict: 'up' } },
      }
    );
  });

  it('takes no more weeks than the shorter export holds', async () => {
    expect((await compare(dailyTalk(0, 10), dailyTalk(0, 100))).weeks).toBe(1);
    expect((await compare(dailyTalk(0, 50), dailyTalk(80, 102))).weeks).toBe(3);
  });

  it.each([
    ['the same export', dailyTalk(0, 40), dailyTalk(0, 40)],
    ['an older export', dailyTalk(0, 80), dailyTalk(0, 40)],
    ['six more days', dailyTalk(0, 40), dailyTalk(0, 46)],
    ['an export of under a week', dailyTalk(0, 6), dailyTalk(0, 60)],
    [
      'a handful of messages',
      [...dailyTalk(0, 1), ...dailyTalk(40, 41)],
      [...dailyTalk(0, 1), ...dailyTalk(90, 91)],
    ],
  ])('has nothing to say about %s', async (_, earlier, later) => {
    expect(await compare(earlier, later)).toBeNull();
  });
});
