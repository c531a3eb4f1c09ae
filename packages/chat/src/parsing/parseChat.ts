import type { Call, Chat, DateOrder, Messages } from '../chat';
import type { Progress } from '../progress';
import { tallyMessages } from '../stats/tally';
import { readCalendar, type Calendar } from '../time/calendar';
import { wallToIso } from '../time/wallTime';
import { classify, type CallRecord } from './classify';
import type { Detected } from './detectLayout';
import { fingerprintOf } from './fingerprint';
import { describeTexts } from './flags';
import { detectLanguage } from './language';
import { withoutMarks } from './patterns';
import { bodyOf, type Records } from './records';
import { sampleTexts } from './sampleTexts';
import { scan } from './scan';
import { findExporter, requirePair } from './senders';
import { buildTimeline, type Timeline } from './timeline';

/** A text that is known to be a chat. */
export interface FoundChat extends Detected {
  text: string;
  /** The names of its file and of the zip around it, without extensions. */
  fileStems: readonly string[];
}

async function readRecords(found: FoundChat, progress: Progress): Promise<Records> {
  const { layout, sample } = found;
  const rewritingShare = layout.toLines ? 0.7 : 0;
  const rewriting = progress.part(0, rewritingShare);
  const text = (await layout.toLines?.(found.text, sample, rewriting)) ?? found.text;

  const scanning = progress.part(rewritingShare, 1);
  const records = await scan({ text, sample, knownNames: [] }, layout, scanning.part(0, 0.75));
  const knownNames = (await layout.findNames?.(records, scanning.part(0.75, 0.8))) ?? [];
  if (knownNames.length === 0) return records;
  return scan({ text, sample, knownNames }, layout, scanning.part(0.8, 1));
}

function listCalls(
  calls: readonly CallRecord[],
  { dayStarts }: Calendar,
  { writers }: Timeline
): Call[] {
  return calls.flatMap(({ run, time, name, missed, seconds }) => {
    const dayStart = dayStarts[run] ?? null;
    const sender = writers.indexOf(name);
    const caller = sender === 0 || sender === 1 ? sender : null;
    return dayStart === null ? [] : [{ wall: dayStart + time, caller, missed, seconds }];
  });
}

/** From a chat's text to its messages and totals. Each step's share of the bar follows its cost. */
export async function parseChat(
  found: FoundChat,
  progress: Progress,
  dateOrder?: DateOrder
): Promise<Chat> {
  const { app, layout } = found;
  const records = await readRecords(found, progress.part(0, 0.45));
  const markers = layout.markersFor(found.sample);
  const findings = await classify(records, markers, progress.part(0.45, 0.6));
  const calendar = await readCalendar(records, layout.dates, progress.part(0.6, 0.63), dateOrder);
  const timeline = await buildTimeline(records, calendar, progress.part(0.63, 0.7));
  const names = requirePair(timeline, records.names);

  const { count } = timeline;
  const messages: Messages = {
    count,
    wall: timeline.wall.subarray(0, count),
    instant: timeline.instant.subarray(0, count),
    sender: timeline.sender.subarray(0, count),
    kind: records.kind.subarray(0, count),
    ...(await describeTexts(records, app.ownEmoji, progress.part(0.7, 0.9))),
    textAt: index => withoutMarks(bodyOf(records, index)),
  };
  const tally = await tallyMessages(messages, timeline, progress.part(0.9, 1));
  const texts = sampleTexts(messages);

  return {
    messenger: layout.messenger,
    language: detectLanguage(texts),
    names,
    exporter: findExporter(names, found),
    firstMessageAt: wallToIso(timeline.earliest),
    lastMessageAt: wallToIso(timeline.latest),
    skipped: timeline.skipped,
    guessedDateOrder: calendar.guessedOrder,
    stickersKnown: !findings.hidesStickers || tally.sides.some(side => side.stickers > 0),
    fingerprint: fingerprintOf({ names, tally }, records.runs, texts),
    messages,
    calls: listCalls(findings.calls, calendar, timeline),
    tally,
  };
}
