import type { ApiError, QuotaStatus } from '@warmread/contracts';

/** Stops the server from starting. Its message is one line for the operator, with no secret. */
export class StartupError extends Error {}

/** A request turned down on purpose. Every error but this and `QuotaReached` reads as `busy`. */
export class Refusal extends Error {
  constructor(
    readonly code: ApiError['error'],
    readonly retryAt?: Date
  ) {
    super(code);
  }
}

export class QuotaReached extends Error {
  constructor(readonly quota: QuotaStatus) {
    super('quotaReached');
  }
}

/** Something we depend on let us down. Logs omit messages, so `code` tells the operator what. */
export class Fault extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}
