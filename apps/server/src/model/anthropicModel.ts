import Anthropic, { APIError } from '@anthropic-ai/sdk';

import { Fault, Refusal } from '../errors';
import type { AnthropicSettings } from '../settings';
import { describeChat } from './chatDocument';
import type { Brief, Draft, Model, ModelHealth } from './model';
import { OUTPUT_FORMAT, parseDraft } from './output';
import { SYSTEM_PROMPT } from './prompt';

/** Thinking comes out of this too. */
const MAX_TOKENS = 4096;

/** Nothing, for an error that may pass by itself. */
function healthAfter(error: unknown): ModelHealth | undefined {
  if (!(error instanceof APIError)) return undefined;
  switch (error.status) {
    case 401:
    case 403:
      return 'badKey';
    case 402:
      return 'noCredit';
    case 400:
    case 404:
      // An empty balance or a spending limit can also arrive as an invalid request.
      return /credit balance|usage limit/i.test(error.message) ? 'noCredit' : 'badRequest';
    default:
      return undefined;
  }
}

/** Refusals and cut-off output arrive as HTTP 200, and thinking may come before the text. */
function toDraft({ stop_reason, content }: Anthropic.Message): Draft {
  if (stop_reason === 'refusal') throw new Refusal('declined');
  if (stop_reason !== 'end_turn') throw new Fault('unfinishedOutput');
  return parseDraft(content.find(block => block.type === 'text')?.text ?? '');
}

/** The SDK keeps its parameters until the answer comes. A getter leaves no copy of the chat there. */
function userTurn(brief: Brief): Anthropic.MessageParam {
  return {
    role: 'user',
    get content() {
      return describeChat(brief);
    },
  };
}

export function createAnthropicModel({ apiKey, baseURL, model }: AnthropicSettings): Model {
  // The one variable that the SDK reads whatever it is given. It could replace our key.
  delete process.env.ANTHROPIC_CUSTOM_HEADERS;
  const client = new Anthropic({
    apiKey,
    baseURL,
    // One reservation is one billed call, and trying again is the user's choice.
    maxRetries: 0,
    // Both can record request bodies.
    logLevel: 'off',
    openTelemetry: false,
    // Messages go to this address only. `fetch` then keeps no spare copy of them for a redirect.
    fetchOptions: { redirect: 'error', window: null },
  });
  let health: ModelHealth = 'ok';

  function ask(brief: Brief, signal: AbortSignal): Promise<Anthropic.Message> {
    return client.messages.create(
      {
        model,
        max_tokens: MAX_TOKENS,
        system: SYSTEM_PROMPT,
        messages: [userTurn(brief)],
        // The consent screen promises the US.
        inference_geo: 'us',
        output_config: { effort: 'low', format: OUTPUT_FORMAT },
      },
      { signal }
    );
  }

  return {
    async write(brief, signal) {
      const message = await ask(brief, signal).catch((error: unknown) => {
        health = healthAfter(error) ?? health;
        throw error;
      });
      health = 'ok';
      return toDraft(message);
    },
    health: () => health,
  };
}
