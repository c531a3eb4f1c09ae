import { KIND } from '../chat';
import { inBatches, type Progress } from '../progress';
import { MEDIA_OR_STICKER, type Markers, type Rule, type Verdict } from './markers';
import { dropRecords, type Records } from './records';
import { createSieve, type Catch } from './sieve';

export interface CallRecord {
  /** An index into `Records.runs`. */
  run: number;
  time: number;
  /** An index into `Records.names`. */
  name: number;
  missed: boolean;
  seconds: number | null;
}

export interface Findings {
  calls: CallRecord[];
  /** Whether a placeholder was met that may stand for a sticker. */
  hidesStickers: boolean;
}

function applyRules(records: Records, index: number, rules: readonly Rule[], bits: number) {
  const { text } = records;
  const start = records.start[index]!;
  const body = text.slice(start, records.end[index]);
  const context = {
    name: records.names[records.name[index]!]!,
    lead: () => text[text.lastIndexOf('\n', start - 1) + 1],
  };
  for (let rule = 0; bits >> rule !== 0 && rule < rules.length; rule++) {
    const verdict = (bits >> rule) & 1 ? rules[rule]!.read(body, context) : null;
    if (verdict) return verdict;
  }
  return null;
}

function dropTags({ text, start, end }: Records, index: number, tags: Markers['tags']): void {
  const body = text.slice(start[index], end[index]);
  const opening = tags?.opens.find(tag => body.startsWith(tag)) ?? '';
  const closing = tags?.ends.find(tag => body.endsWith(tag)) ?? '';
  start[index]! += opening.length;
  end[index] = Math.max(start[index]!, end[index]! - closing.length);
}

/** Notes each verdict. Records must come in file order. */
function createLedger(records: Records) {
  const findings: Findings = { calls: [], hidesStickers: false };
  const notMessages: { from: number; to: number; isUndecided: boolean }[] = [];
  let ringer: number | undefined;
  let run = 0;

  function note(index: number, verdict: Verdict): void {
    if (verdict.type === 'message') {
      records.kind[index] = verdict.kind;
      findings.hidesStickers ||= verdict === MEDIA_OR_STICKER;
      return;
    }
    notMessages.push({ from: index, to: index + 1, isUndecided: verdict.type === 'undecided' });
    if (verdict.type === 'undecided') records.kind[index] = KIND.media;
    if (verdict.type === 'ringing') ringer = records.name[index];
    if (verdict.type === 'call') {
      while (records.runs[run]!.to <= index) run++;
      const { missed, seconds } = verdict;
      const name = ringer ?? records.name[index]!;
      findings.calls.push({ run, time: records.time[index]!, name, missed, seconds });
      ringer = undefined;
    }
  }

  const systemLines = () =>
    notMessages.filter(({ isUndecided }) => !isUndecided || findings.calls.length === 0);
  return { findings, note, systemLines };
}

/** Narrows each record to what was typed, gives it its kind, and drops the system lines. */
export async function classify(
  records: Records,
  { rules, tags }: Markers,
  progress: Progress
): Promise<Findings> {
  const sift = createSieve(records, [...rules, tags ?? {}]);
  const tagBit = 1 << rules.length;
  const ledger = createLedger(records);

  const judge: Catch = (index, bits) => {
    const verdict = applyRules(records, index, rules, bits);
    if (verdict) ledger.note(index, verdict);
  };
  const untagAndJudge: Catch = (index, bits) => {
    if (!(bits & tagBit)) return judge(index, bits);
    dropTags(records, index, tags);
    sift(index, index + 1, judge);
  };

  await inBatches(records.count, progress.part(0, 0.9), (from, to) =>
    sift(from, to, untagAndJudge)
  );
  await dropRecords(records, ledger.systemLines(), progress.part(0.9, 1));
  return ledger.findings;
}
