import { EMOJI, SYMBOLS, VOCABULARY, type Language } from './vocabulary';

export interface InventedMessage {
  /** The time to write, in seconds since 1970 as if it were UTC. */
  wall: number;
  sender: 0 | 1;
  kind: 'text' | 'sticker' | 'media';
  /** Empty unless the kind is text. */
  text: string;
}

export interface InventedChat {
  names: readonly [string, string];
  messages: readonly InventedMessage[];
}

export interface ChatRecipe {
  messages: number;
  seed?: number;
  language?: Language;
  names?: readonly [string, string];
  /** Roughly how long the chat lasts. By default it has about 100 messages a day. */
  days?: number;
  /** The wall time of the last message, such as `2026-06-18T21:30`. */
  endsAt?: string;
}

const DAY = 86_400;
const MESSAGES_PER_SITTING = 20;
const SECONDS_BETWEEN_MESSAGES = 90;

/** Park and Miller's generator: the same seed gives the same chat everywhere. */
function createDice(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919 + 104_729) % (MODULUS - 1)) + 1;
  const roll = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    chance: (share: number) => roll() < share,
    /** Earlier items come up more often, as common words do. */
    pick: <T>(items: readonly T[]) => items[Math.floor(roll() ** 2 * items.length)]!,
    /** Mostly small and now and then large, with this mean. */
    around: (mean: number) => Math.floor(-Math.log(roll()) * mean),
  };
}

type Dice = ReturnType<typeof createDice>;

function inventText(dice: Dice, words: readonly string[]): string {
  const sentence = () =>
    Array.from({ length: 1 + dice.around(7) }, () => dice.pick(words)).join(' ');
  let text = sentence();
  if (dice.chance(0.04)) text += `${dice.pick(['\n', '\n\n'])}${sentence()}`;
  if (dice.chance(0.01)) text += `, "${dice.pick(words)}"`;
  if (dice.chance(0.02)) text += ` ${dice.pick(SYMBOLS)}`;
  if (dice.chance(0.15)) text += '?';
  else if (dice.chance(0.2)) text += dice.pick(['.', '!', ' :)']);
  if (dice.chance(0.015)) text += ` https://example.com/watch?v=${dice.around(1e6)}`;
  if (dice.chance(0.2)) text += ` ${dice.pick(EMOJI).repeat(1 + dice.around(0.7))}`;
  return text;
}

/** An invented chat: about 19% emoji, 15% questions, 4% of several lines, 5% media or stickers. */
export function generateChat(recipe: ChatRecipe): InventedChat {
  const { seed = 1, language = 'en', endsAt = '2026-06-18T21:30' } = recipe;
  const { days = Math.min(3650, Math.max(140, recipe.messages / 100)) } = recipe;
  const { names, words } = VOCABULARY[language];
  const dice = createDice(seed);
  const perMessage = Math.max(0, (days * DAY) / recipe.messages - SECONDS_BETWEEN_MESSAGES);

  let wall = 0;
  let sender: 0 | 1 = 1;
  const messages = Array.from({ length: recipe.messages }, (_, index): InventedMessage => {
    const isNewSitting = dice.chance(1 / MESSAGES_PER_SITTING);
    wall += dice.around(
      isNewSitting ? perMessage * MESSAGES_PER_SITTING : SECONDS_BETWEEN_MESSAGES
    );
    if (index < 2 || dice.chance(0.5)) sender = sender === 0 ? 1 : 0;
    const kind = dice.chance(0.05) ? dice.pick(['media', 'sticker'] as const) : 'text';
    return { wall, sender, kind, text: kind === 'text' ? inventText(dice, words) : '' };
  });

  const shift = Date.parse(`${endsAt}Z`) / 1000 - wall;
  for (const message of messages) message.wall += shift;
  return { names: recipe.names ?? names, messages };
}
