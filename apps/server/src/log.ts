import { destination, type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Where the SDKs, the driver and our own errors keep what happened. */
const ERROR_FIELDS = ['code', 'type', 'status', 'httpStatusCode', 'apiError', 'requestID'];
const IDENTIFIER = /^[\w.-]{1,64}$/;

/** JSON lines, by default on stdout and without making a request wait for them. */
export function createLog(
  level: string,
  stream: DestinationStream = destination({ sync: false })
): Logger {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, stream);
}

/**
 * The only part of an error that may be logged. Messages and stacks stay out: a JSON error quotes
 * the chat it failed on, and a store's error holds the purchase token.
 */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { kind: typeof error };
  const fields = Object.entries(error).filter(
    ([name, value]) => ERROR_FIELDS.includes(name) && value && IDENTIFIER.test(String(value))
  );
  return { kind: error.constructor.name, ...Object.fromEntries(fields) };
}
