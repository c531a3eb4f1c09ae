export type RefusalCode =
  | 'unreadable'
  | 'fileTooLarge'
  | 'emptyFile'
  | 'unsupportedFormat'
  | 'groupChat'
  | 'tooFewMessages'
  | 'oneSender';

/** Why a file was not opened. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  /** For `groupChat`, some of the senders found. */
  readonly senders: readonly string[];

  constructor(code: RefusalCode, senders: readonly string[] = []) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.senders = senders;
  }
}
