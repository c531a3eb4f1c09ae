import { MIN_MESSAGES } from '@warmread/contracts';

import type { Sender } from '../chat';
import { Refusal } from '../refusal';
import type { MessengerApp } from './layout';
import { cleanName } from './names';
import type { Timeline } from './timeline';

type Pair = readonly [string, string];

const SENDERS_SHOWN = 5;
/** A title, or a notice that names the other person, is among this many opening lines. */
const TITLE_LINES = 6;
/** What a copy of a file gains: ` 2` or ` (1)`. */
const COPY_SUFFIX = / ?\(\d+\)$| \d{1,2}$/;

/** The two people's names. Refuses whatever isn't a chat between two. */
export function requirePair({ writers, count, skipped }: Timeline, names: readonly string[]): Pair {
  const senders = writers.map(writer => names[writer]!);
  const isNotUtf8 = senders.some(name => name.includes('\ufffd'));
  const hasNoKnownDate = count === 0 && skipped > 0;
  if (isNotUtf8 || hasNoKnownDate) throw new Refusal('unsupportedFormat');
  if (senders.length > 2) throw new Refusal('groupChat', senders.slice(0, SENDERS_SHOWN));
  if (count < MIN_MESSAGES) throw new Refusal('tooFewMessages');
  const [first, second] = senders;
  if (first === undefined || second === undefined) throw new Refusal('oneSender');
  return [first, second];
}

/** The sender whose name closes the mention. If both do, the longer name is the one meant. */
function mentioned(mention: string, pair: Pair): Sender | null {
  const [first, second] = pair.map(name => (` ${mention}`.endsWith(` ${name}`) ? name.length : 0));
  if (first === second) return null;
  return first! > second! ? 0 : 1;
}

/** Who exported the chat: the one called "You", or the one whom its title doesn't name. */
export function findExporter(
  pair: Pair,
  file: { app: MessengerApp; sample: readonly string[]; fileStems: readonly string[] }
): Sender | null {
  const [first, second] = pair.map(name => file.app.selfNames.includes(name));
  if (first !== second) return first ? 0 : 1;

  const titles = [
    ...file.sample.slice(0, TITLE_LINES),
    ...file.fileStems.flatMap(stem => [stem, stem.replace(COPY_SUFFIX, '')]),
  ];
  for (const title of titles.map(cleanName)) {
    for (const pattern of file.app.titles) {
      const other = mentioned(pattern.exec(title)?.[1]?.trim() ?? '', pair);
      if (other !== null) return other === 0 ? 1 : 0;
    }
  }
  return null;
}
