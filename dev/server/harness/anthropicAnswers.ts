import type { ApiAnswer } from './loopbackApi';

export const MODEL_OUTPUT = {
  reason1: '{B} started 18 of your 30 conversations.',
  reason2: '{B} usually replies in about 4 minutes, a little faster than you do.',
  reason3: '{B} asks something in 21% of messages, and follows up on your answers.',
  score: 78,
  type: 'mutual_spark',
  summary: 'You and {B} both keep this chat going, and {B} often makes the first move.',
  nextMessage: 'saturday works! want to pick the place?',
  keepInMind: 'Quick replies can also come from a quiet week at work.',
};

/** Thinking comes first, as it can in the real API. */
export function messageAnswer(text: string, stopReason = 'end_turn'): ApiAnswer {
  const body = {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    model: 'claude-sonnet-5-6',
    content: [
      { type: 'thinking', thinking: '', signature: 'x' },
      { type: 'text', text, citations: null },
    ],
    stop_reason: stopReason,
    stop_sequence: null,
    usage: { input_tokens: 1, output_tokens: 1, inference_geo: 'us' },
  };
  return { status: 200, body };
}

export function readingAnswer(changes: object = {}): ApiAnswer {
  return messageAnswer(JSON.stringify({ ...MODEL_OUTPUT, ...changes }));
}

export function errorAnswer(status: number, type: string, message = 'Failed'): ApiAnswer {
  return { status, body: { type: 'error', error: { type, message }, request_id: 'req_1' } };
}
