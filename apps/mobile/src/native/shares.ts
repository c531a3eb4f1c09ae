import type { ChatFile } from './files';

/** Files sent to the app through the system's share menu. Each share waits until it is taken. */
export interface IncomingShares {
  /**
   * The files of the oldest waiting share, handed over once. Null when no share is waiting;
   * empty when the share held no file that could be read.
   */
  take: () => Promise<ChatFile[] | null>;
  /** Tells of each new share. Returns the function that stops listening. */
  subscribe: (onShare: () => void) => () => void;
}
