import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Chat } from '../chat';
import type { DateRun } from '../time/calendar';

/** A checksum of what depends neither on the zone, the date order nor the file's line ends. */
export function fingerprintOf(
  { names, tally }: Pick<Chat, 'names' | 'tally'>,
  runs: readonly DateRun[],
  texts: readonly string[]
): string {
  const sides = tally.sides.map(side => [side.count, side.questions, side.emoji]);
  const dates = [runs.length, runs[0]?.date, runs[runs.length - 1]?.date];
  return [JSON.stringify([names, sides, tally.hours, dates]), texts.join('\n')]
    .map(part => crc32(utf8fromStringLoose(part)).toString(16).padStart(8, '0'))
    .join('');
}
