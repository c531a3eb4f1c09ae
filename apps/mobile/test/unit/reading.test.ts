import { describe, expect, it } from 'vitest';

import { scoreChange } from '../../src/history/scoreChange';
import { afterPreview, needsPreview, NO_CONSENT } from '../../src/reading/consent';
import { toReading, withNickname } from '../../src/reading/toReading';
import { readingSchema } from '../../src/storage/records';
import { anAnalysis, aQuota, aReading, aReply, minute } from './support/records';

describe('toReading', () => {
  const record = { id: 'r1', analysisId: 'a1', personId: null, mode: 'full', createdAt: minute(0) };
  const kept = fields => readingSchema.parse(toReading(aReply(fields), record));

  it('keeps no locked field of a free reading', () => {
    expect(kept({})).toMatchObject({
      reasons: [aReply().reasons[0], '', ''],
      nextMessage: null,
      keepInMind: null,
      tierAtCreation: 'free',
    });
  });

  it('keeps all of a premium reading', () => {
    const { quota, ...reading } = aReply({ quota: aQuota({ tier: 'premium' }) });
    expect(kept({ quota })).toEqual({ ...record, ...reading, tierAtCreation: 'premium' });
  });

  it.each([
    ['low', 0, 24],
    ['mild', 25, 49],
    ['warm', 50, 74],
    ['high', 75, 100],
  ])('derives %s from a score of %i to %i', (level, ...scores) => {
    expect(scores.map(score => kept({ score }).level)).toEqual([level, level]);
  });

  it('shows a nickname as typed', () => {
    expect(withNickname('{B} and {B}', '$& {B}')).toBe('$& {B} and $& {B}');
  });
});

describe('consent', () => {
  it.each([
    [[], ['statsOnly', 'full']],
    [['statsOnly'], ['full']],
    [['full'], []],
    [['full', 'statsOnly'], []],
  ])('after previews of %j, still needs one for %j', (previews, needed) => {
    const seen = previews.reduce(afterPreview, NO_CONSENT);
    expect(['statsOnly', 'full'].filter(mode => needsPreview(seen, mode))).toEqual(needed);
  });
});

describe('scoreChange', () => {
  const march = anAnalysis({ id: 'march', lastMessageAt: '2026-03-01T10:00:00' });
  const april = anAnalysis({ id: 'april', lastMessageAt: '2026-04-01T10:00:00' });
  const scored = ({ id }, score) => aReading({ analysisId: id, score });

  it('never compares two readings of one export', () => {
    expect(scoreChange([april, march], [scored(april, 70), scored(april, 40)])).toBeNull();
  });

  it('compares the latest reading of each export, in the order that the exports end', () => {
    const readings = [scored(march, 70), scored(april, 55), scored(march, 10)];
    expect(scoreChange([april, march], readings)).toEqual({
      points: -15,
      since: march.lastMessageAt,
    });
  });
});
