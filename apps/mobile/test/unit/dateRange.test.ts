import { expect, it } from 'vitest';

import { daysOf, wholeChat, withMonth } from '../../src/patterns/dateRange';

const chat = { firstMessageAt: '2024-01-20T23:30:00', lastMessageAt: '2024-03-31T00:10:00' };

it.each([
  [{ span: 'all' }, '2024-01-20', '2024-03-31'],
  [{ span: 'days30' }, '2024-03-02', '2024-03-31'],
  [{ span: 'days90' }, '2024-01-20', '2024-03-31'],
  [{ span: 'custom' }, '2024-01-20', '2024-03-31'],
  [{ span: 'custom', from: '2024-02', to: '2024-02' }, '2024-02-01', '2024-02-29'],
])('%j covers %s to %s', (choice, from, to) => {
  expect(daysOf({ ...wholeChat(chat), ...choice }, chat)).toEqual({ from, to });
});

it('takes one end along only when the other would cross it', () => {
  const choice = withMonth(wholeChat(chat), 'from', '2024-02');
  expect(choice).toMatchObject({ from: '2024-02', to: '2024-03' });
  expect(withMonth(choice, 'to', '2024-01')).toMatchObject({ from: '2024-01', to: '2024-01' });
});
