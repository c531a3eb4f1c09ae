import { DateTime } from 'luxon';
import { expect, it } from 'vitest';

import { weeklyTrend } from '../../src/stats/weeklyTrend';

const weeksOf = totals =>
  totals.map((total, weeks) => ({
    weekStart: DateTime.utc(2026, 1, 5).plus({ weeks }).toISODate(),
    self: total / 2,
    other: total / 2,
  }));

it.each([
  [[20, 20, 40, 40, 2], 'up'],
  [[40, 40, 20, 20, 2], 'down'],
  [[40, 40, 40, 40, 2], 'steady'],
  [[40, 40, 50, 50, 2], 'steady'],
  [[40, 40, 0, 0, 60], 'revived'],
  [[40, 40, 40, 40], 'tooFew'],
  [[2, 2, 6, 8, 90], 'tooFew'],
])('calls %j, whose last week is unfinished, %s', (totals, trend) => {
  expect(weeklyTrend(weeksOf(totals), '2026-01-05T09:00:00')).toBe(trend);
});

it('leaves out a first week that the chat began in the middle of', () => {
  expect(weeklyTrend(weeksOf([2, 40, 40, 40, 40, 2]), '2026-01-11T09:00:00')).toBe('steady');
});
