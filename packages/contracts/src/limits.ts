/** The largest file, and the largest unzipped text, that the app opens. */
export const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** A chat with fewer messages is refused. */
export const MIN_MESSAGES = 10;

/** How many recent text messages a full reading may carry. */
export const MAX_SENT_MESSAGES = 40;

/** The longest message in a request, in Unicode code points. */
export const MAX_MESSAGE_CHARS = 500;

/** How long the app waits for the server. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** Readings per UTC day and UTC month. */
export const READING_LIMITS = {
  free: { day: 3, month: null },
  premium: { day: 30, month: 300 },
} as const;

/** The weekly trend's length. */
export const MAX_WEEKS = 12;
