import type { Chat, Sender } from '../chat';
import { activeDays, sum } from './activeDays';
import { busiestDay } from './busiestDay';
import { calls } from './calls';
import { recentWeeks } from './changes';
import { followUps } from './followUps';
import { heatMap } from './heatMap';
import { lastWord } from './lastWord';
import { longestSilence } from './longestSilence';
import { longestStreak } from './longestStreak';
import { messageLength } from './messageLength';
import { months } from './months';
import { pauseWhenDue, type PatternOptions } from './options';
import { replyBands } from './replyBands';
import type { Patterns } from './schema';
import { bySide, selectMessages } from './selection';
import { shared } from './shared';
import { countEmoji, topEmoji } from './topEmoji';

/** The statistics beyond the six cards, with `self` as the user. None is sent with a reading. */
export async function computePatterns(
  chat: Chat,
  self: Sender,
  options: PatternOptions = {}
): Promise<Patterns> {
  const pause = pauseWhenDue(options);
  const thenPause = <T>(result: T): Promise<T> => pause().then(() => result);

  const selection = await thenPause(selectMessages(chat, self, options.range));
  const days = await thenPause(activeDays(selection));
  const emoji = await countEmoji(selection, pause);

  return {
    messages: bySide(selection, who => sum(days.map(({ messages }) => messages[who]))),
    heatMap: await thenPause(heatMap(selection)),
    months: await thenPause(months(selection, days)),
    longestStreak: longestStreak(days),
    longestSilence: await thenPause(longestSilence(selection)),
    busiestDay: busiestDay(days),
    replyBands: await thenPause(replyBands(selection, days)),
    followUps: await thenPause(followUps(selection)),
    lastWord: await thenPause(lastWord(selection)),
    messageLength: await thenPause(messageLength(selection, emoji)),
    shared: await thenPause(shared(selection, chat.stickersKnown)),
    calls: calls(selection, chat.calls),
    topEmoji: topEmoji(selection, emoji),
    ...recentWeeks(selection, days),
  };
}
