import type { QuotaStatus } from '@warmread/contracts';

export type Failure =
  | { kind: 'offline' }
  | { kind: 'quota'; quota: QuotaStatus }
  /** The model would not read these messages. */
  | { kind: 'declined' }
  /** Anything else: a timeout, a failed connection, a 5xx or a reply that makes no sense. */
  | { kind: 'busy'; retryAt?: string };

/** Unlike axios's errors, it carries nothing of the request. */
export class ApiFailure extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind);
    this.name = 'ApiFailure';
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof ApiFailure ? error.failure : { kind: 'busy' };
}
