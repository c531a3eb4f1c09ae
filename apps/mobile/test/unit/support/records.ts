import { keyOf } from '../../../src/storage/catalog';
import { STORAGE_VERSION } from '../../../src/storage/recordStore';
import version1 from '../fixtures/storageVersion1.json';

const example = kind => Object.entries(version1).find(([key]) => key.includes(`/${kind}`))[1].data;

export const minute = count => new Date(Date.UTC(2026, 3, 1, 0, count)).toISOString();

export const aPerson = (fields = {}) => ({ ...example('person'), ...fields });
export const anAnalysis = (fields = {}) => ({ ...example('analysis'), ...fields });
export const aReading = (fields = {}) => ({ ...example('reading'), ...fields });

export const idsOf = records => records.map(({ id }) => id);

/** The records as they lie in storage. */
export function stored({ people = [], analyses = [], readings = [] }) {
  const entries = [
    ...people.map(person => [keyOf.person(person.id), person]),
    ...analyses.map(analysis => [keyOf.analysis(analysis), analysis]),
    ...readings.map(reading => [keyOf.reading(reading), reading]),
  ];
  return Object.fromEntries(
    entries.map(([key, data]) => [key, JSON.stringify({ version: STORAGE_VERSION, data })])
  );
}

export const aQuota = (fields = {}) => ({
  dayUsed: 1,
  dayLimit: 3,
  monthUsed: 1,
  monthLimit: null,
  resetsAt: '2026-04-02T00:00:00.000Z',
  tier: 'free',
  plan: null,
  expiresAt: null,
  ...fields,
});

export const aReply = (fields = {}) => ({
  score: 62,
  level: 'warm',
  type: 'slow_burn',
  summary: '{B} keeps the chat going.',
  reasons: ['Quick replies.', 'Many questions.', 'Even starts.'],
  nextMessage: 'Coffee on Friday?',
  keepInMind: 'Texts are only a part of it.',
  quota: aQuota(),
  ...fields,
});
