import type { ReadOptions } from './exportFile';

/** How long work may hold the thread before the caller gets it back. */
const SLICE_MS = 35;

/** Messages handled between two looks at the clock. */
const BATCH_SIZE = 2048;

/** One stretch of the progress bar. */
export interface Progress {
  /** Says that `done`, from 0 to 1, of this stretch is finished, and pauses if a pause is due. */
  reach: (done: number) => Promise<void>;
  isDue: () => boolean;
  /** The part of this stretch between two of its points. */
  part: (from: number, to: number) => Progress;
}

export function createProgress(pause: ReadOptions['pause']): Progress {
  let sliceStart = Date.now();
  let furthest = 0;
  const isDue = () => pause !== undefined && Date.now() - sliceStart >= SLICE_MS;

  const stretch = (start: number, size: number): Progress => ({
    isDue,
    reach: async done => {
      if (!isDue()) return;
      furthest = Math.min(1, Math.max(furthest, start + done * size));
      await pause?.(furthest);
      sliceStart = Date.now();
    },
    part: (from, to) => stretch(start + from * size, (to - from) * size),
  });
  return stretch(0, 1);
}

/**
 * Covers the indexes below `total` in batches. Hot loops belong in `work`: on Hermes, a loop in an
 * async function is much slower than one in a plain function.
 */
export async function inBatches(
  total: number,
  progress: Progress,
  work: (from: number, to: number) => void,
  size = BATCH_SIZE
): Promise<void> {
  for (let from = 0; from < total; from += size) {
    const to = Math.min(total, from + size);
    work(from, to);
    if (progress.isDue()) await progress.reach(to / total);
  }
}
