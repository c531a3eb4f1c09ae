import { MAX_FILE_BYTES } from '@warmread/contracts';

import type { ExportFile } from '../exportFile';
import { detectLayout } from '../parsing/detectLayout';
import { PART_BREAK } from '../parsing/lines';
import type { FoundChat } from '../parsing/parseChat';
import type { Progress } from '../progress';
import { Refusal } from '../refusal';
import { readText, type ByteStream } from './decode';
import { likeliestFirst, mayBeExport, partOf, stemOf } from './fileNames';
import { openFile } from './openFile';
import type { Entry } from './zip';

/** Keeps the first chat among the entries that it is shown, and that chat's other parts. */
function createCollector() {
  const parts = new Map<number, string>();
  let first: { chat: FoundChat; series: string } | undefined;
  let bytesLeft = MAX_FILE_BYTES;
  let refusal: 'emptyFile' | 'unsupportedFormat' | undefined;

  const capped =
    (stream: ByteStream): ByteStream =>
    (take, progress) =>
      stream(bytes => {
        bytesLeft -= bytes.length;
        if (bytesLeft < 0) throw new Refusal('fileTooLarge');
        take(bytes);
      }, progress);

  function wants(name: string): boolean {
    if (!first) return true;
    const { series, number } = partOf(name);
    return first.chat.app.exportsInParts && series === first.series && !parts.has(number);
  }

  async function read(entry: Entry, fileName: string, progress: Progress): Promise<void> {
    const text = await readText(capped(entry.stream), progress);
    await progress.reach(1);
    const detected = detectLayout(text);
    if (!detected) {
      refusal = /\S/.test(text) ? 'unsupportedFormat' : (refusal ?? 'emptyFile');
      return;
    }
    const { series, number } = partOf(entry.name);
    first ??= {
      chat: { ...detected, text, fileStems: [entry.name, fileName].map(stemOf) },
      series,
    };
    if (detected.app === first.chat.app) parts.set(number, text);
  }

  function result(): FoundChat {
    if (!first) throw new Refusal(refusal ?? 'unsupportedFormat');
    if (parts.size === 1) return first.chat;
    const texts = [...parts].sort(([a], [b]) => a - b).map(([, text]) => text);
    const text = texts.join(`\n${PART_BREAK}\n`);
    return { ...first.chat, ...detectLayout(text), text };
  }

  return { wants, read, result };
}

/** Only the first file and the rest of its series are likely to be read, so they share the bar. */
function shareOut(progress: Progress, files: readonly { name: string | null }[]): Progress[] {
  const series = files.map(file => partOf(file.name ?? '').series);
  const likely = series.filter(name => name === series[0]).length;
  const point = (index: number) => Math.min(1, index / likely);
  return files.map((_, index) => progress.part(point(index), point(index + 1)));
}

/** Finds the chat among shared files and zip entries, and joins its numbered parts. */
export async function findChat(
  shared: readonly ExportFile[],
  progress: Progress
): Promise<FoundChat> {
  const candidates = shared.filter(file => mayBeExport(file.name ?? ''));
  // With no candidate, opening the first file gives the right refusal.
  const files = candidates.length > 0 ? likeliestFirst(candidates) : shared.slice(0, 1);
  const fileShares = shareOut(progress, files);
  const collector = createCollector();

  for (const [fileIndex, file] of files.entries()) {
    const fileName = file.name ?? '';
    if (!collector.wants(fileName)) continue;
    const opened = await openFile(file, fileShares[fileIndex]!);
    const entryShares = shareOut(opened.progress, opened.entries);
    for (const [index, entry] of opened.entries.entries()) {
      if (collector.wants(entry.name)) await collector.read(entry, fileName, entryShares[index]!);
    }
  }
  return collector.result();
}
