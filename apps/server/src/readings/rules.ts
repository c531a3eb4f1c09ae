import type { ReadingRequest } from '@warmread/contracts';

import { Fault } from '../errors';
import type { Draft } from '../model';
import { dropFormsOfAddress, hasMaskToken, normalizeOtherPerson } from './maskTokens';
import { createQuoteRemover, type QuoteLengths, type QuoteRemover } from './quotes';

/** A word as short as "no" or "stop" may stay: a warning in the summary can depend on it. */
const QUOTE_IN_PROSE: QuoteLengths = { inQuotationMarks: 7, wholeMessage: 20, anyPassage: 30 };

/** A good reply names the place or the film that the chat was about, so it may share more. */
const QUOTE_IN_REPLY: QuoteLengths = { inQuotationMarks: 20, wholeMessage: 30, anyPassage: 50 };

const SENTENCE_BREAK = /(?<=[.!?…]["'”’)]?\s|[。！？\n])/u;

/** Keeps the sentences that can be sent as they are. */
function toSendable(message: string, removeQuotes: QuoteRemover): string {
  const isSendable = (text: string) =>
    !hasMaskToken(text) && removeQuotes(text, QUOTE_IN_REPLY) === text;
  if (isSendable(message)) return message;

  const rest = dropFormsOfAddress(message).split(SENTENCE_BREAK).filter(isSendable).join('').trim();
  // No message at all would read as advice to send nothing, which the model didn't give.
  if (!rest || !isSendable(rest)) throw new Fault('unusableNextMessage');
  return rest;
}

/**
 * Holds a draft to two rules that the prompt can only ask for. A reading is stored, so it quotes
 * no message. The suggested message gets sent, so it has no mask token. A slip is mended where
 * that is possible, since the call is already paid for.
 */
export function enforceRules(draft: Draft, request: ReadingRequest): Draft {
  const messages = request.mode === 'full' ? request.messages : [];
  const removeQuotes = createQuoteRemover(messages.map(message => message.text));
  const toStorable = (text: string) => normalizeOtherPerson(removeQuotes(text, QUOTE_IN_PROSE));
  return {
    ...draft,
    summary: toStorable(draft.summary),
    reasons: draft.reasons.map(toStorable),
    nextMessage: draft.nextMessage && toSendable(draft.nextMessage, removeQuotes),
    keepInMind: toStorable(draft.keepInMind),
  };
}
