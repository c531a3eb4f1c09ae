import type { Analysis, Reading } from '../storage';
import { byLastMessage } from './views';

export interface ScoreChange {
  points: number;
  /** When the earlier export ends. */
  since: string;
}

/**
 * From the latest reading of the oldest export to that of the newest. Two readings of one export
 * differ only by the model's chance, so they are never compared. Readings come newest first.
 */
export function scoreChange(
  analyses: readonly Analysis[],
  readings: readonly Reading[]
): ScoreChange | null {
  const [first, ...later] = [...analyses].sort(byLastMessage).flatMap(({ id, lastMessageAt }) => {
    const reading = readings.find(({ analysisId }) => analysisId === id);
    return reading ? { score: reading.score, lastMessageAt } : [];
  });
  const last = later.at(-1);
  return first && last ? { points: last.score - first.score, since: first.lastMessageAt } : null;
}
