import { lineHead } from '../../parsing/lines';
import { cleanName } from '../../parsing/names';
import { anyOf } from '../../parsing/patterns';
import type { Records } from '../../parsing/records';
import { inBatches, type Progress } from '../../progress';
import { noticeSubject } from './markers';
import { CALL_TIME, MISSED_CALLS, NOTICES } from './phrases';

/** The timed lines that open alike. */
interface Group {
  /** An index into `Records.names`, which so far holds first words. */
  firstWord: number;
  size: number;
  /** The further words that open every line and still leave a body, each with its space. */
  shared: string;
}

/** With fewer lines, or more of them out of order, a group is a typed timetable. */
const MIN_LINES = 3;
const MIN_SHARE_IN_ORDER = 0.8;
/** More than this many are not needed to refuse a group chat. */
const MAX_NAMES = 8;

const wholeWords = (text: string) => text.slice(0, text.lastIndexOf(' ') + 1);

/** From one of these on, a line is surely body. */
const BODY = new RegExp(
  `(?:\\r?\\n|\\u260e|${anyOf([...CALL_TIME, ...MISSED_CALLS, ...NOTICES])})[^]*`
);

/** What follows a line's first word, as far as it could be a name. */
const openingOf = ({ text, start, end }: Records, index: number) =>
  lineHead(text, start[index]!, end[index]!).replace(BODY, body => (/^\s/.test(body) ? ' …' : '…'));

function addLine(records: Records, group: Group, index: number): void {
  const start = records.start[index]!;
  const leavesBody = start + group.shared.length < records.end[index]!;
  if (group.size === 0 || !leavesBody || !records.text.startsWith(group.shared, start)) {
    const body = openingOf(records, index);
    if (noticeSubject(body) !== null) return;
    if (group.size === 0) group.shared = wholeWords(body);
    while (!body.startsWith(group.shared)) group.shared = wholeWords(group.shared.slice(0, -1));
  }
  group.size++;
}

/** Groups the lines that have a key, largest group first. */
async function groupLines(
  records: Records,
  keyOf: (index: number) => string | number | undefined,
  progress: Progress
): Promise<Group[]> {
  const groups = new Map<string | number, Group>();
  await inBatches(records.count, progress, (from, to) => {
    for (let index = from; index < to; index++) {
      const key = keyOf(index);
      if (key === undefined) continue;
      let group = groups.get(key);
      if (!group) {
        group = { firstWord: records.name[index]!, size: 0, shared: '' };
        groups.set(key, group);
      }
      addLine(records, group, index);
    }
  });
  return [...groups.values()].filter(group => group.size > 0).sort((a, b) => b.size - a.size);
}

/** For each first word, how many of its lines lie in time order between the senders' own. */
async function countInOrder(records: Records, senders: readonly Group[], progress: Progress) {
  const { time, name, runs } = records;
  const counts = new Uint32Array(records.names.length);
  const isSender = new Uint8Array(records.names.length);
  senders.forEach(group => (isSender[group.firstWord] = 1));

  function countDay(from: number, to: number): void {
    let previous = from - 1;
    for (let next = from; next <= to; next++) {
      if (next < to && !isSender[name[next]!]) continue;
      for (let index = previous + 1; index < next; index++) {
        const isAfter = previous < from || time[previous]! <= time[index]!;
        if (isAfter && (next === to || time[index]! <= time[next]!)) counts[name[index]!]!++;
      }
      previous = next;
    }
  }

  await inBatches(runs.length, progress, (from, to) =>
    runs.slice(from, to).forEach(run => countDay(run.from, run.to))
  );
  return counts;
}

/** Those of the other groups that are people too. */
async function furtherSenders(
  records: Records,
  senders: readonly Group[],
  others: readonly Group[],
  progress: Progress
): Promise<Group[]> {
  const large = others.filter(group => group.size >= MIN_LINES);
  if (large.length === 0) return [];
  const inOrder = await countInOrder(records, senders, progress);
  return large.filter(group => inOrder[group.firstWord]! >= group.size * MIN_SHARE_IN_ORDER);
}

/** The two people in a group whose names start alike; null if it doesn't split in exactly two. */
async function splitInTwo(records: Records, group: Group, progress: Progress) {
  const words = new Set<string>();
  const nextWord = (index: number) => {
    if (records.name[index] !== group.firstWord || words.size > 2) return undefined;
    const start = records.start[index]! + group.shared.length;
    const word = lineHead(records.text, start, records.end[index]!).split(' ', 1)[0]!;
    if (words.has(word)) return word;
    const body = openingOf(records, index);
    if (noticeSubject(body) !== null) return undefined;
    const firstLineWord = body.slice(group.shared.length).split(' ', 1)[0]!;
    words.add(firstLineWord);
    return firstLineWord;
  };
  const halves = await groupLines(records, nextWord, progress);
  const isSplit = halves.length === 2 && halves.every(half => half.shared !== group.shared);
  return isSplit ? halves : null;
}

/** Works out the senders' whole names from a scan that knew only each line's first word. */
export async function findDesktopNames(records: Records, progress: Progress): Promise<string[]> {
  const groups = await groupLines(records, index => records.name[index], progress);
  const [largest, ...rest] = groups;
  if (!largest) return [];

  const [second] = await furtherSenders(records, [largest], rest.slice(0, 1), progress);
  const halves = second ? null : await splitInTwo(records, largest, progress);
  const pair = halves ?? groups.slice(0, 2);
  const others = await furtherSenders(records, pair, rest.slice(halves ? 0 : 1), progress);
  return [...pair, ...others]
    .slice(0, MAX_NAMES)
    .map(group => cleanName(`${records.names[group.firstWord]} ${group.shared}`));
}
