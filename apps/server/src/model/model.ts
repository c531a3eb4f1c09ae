import type { ReadingReply, ReadingRequest } from '@warmread/contracts';

/** What a model writes. The level and the quota are the server's to add. */
export type Draft = Omit<ReadingReply, 'level' | 'quota'>;

export interface Brief {
  request: ReadingRequest;
  /** The app's language, as a BCP-47 tag. */
  readingLanguage: string;
  /** The UTC date, as `2026-03-14`. */
  today: string;
}

/** Anything but `ok` needs the operator: no retry will mend it. */
export type ModelHealth = 'ok' | 'badKey' | 'noCredit' | 'badRequest';

export interface Model {
  /** Rejects with a `declined` refusal if the model won't read this chat. */
  write(brief: Brief, signal: AbortSignal): Promise<Draft>;
  /** What the provider's latest answers say about our account. */
  health(): ModelHealth;
}
