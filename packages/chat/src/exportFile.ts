import type { DateOrder } from './chat';

/** A picked or shared file. Either method rejects when the file can't be read. */
export interface ExportFile {
  name: string | null;
  /** In bytes, found without reading the content. */
  size: () => Promise<number>;
  readBase64: () => Promise<string>;
}

export interface ReadOptions {
  /** Overrides the guess in a file that allows both orders. */
  dateOrder?: DateOrder;
  /**
   * Awaited between slices of work, with the share done so far, from 0 to 1. The caller draws
   * progress and hands the thread back here; to cancel, it throws, and that error is passed on.
   */
  pause?: (progress: number) => Promise<void>;
}
