import { MAX_FILE_BYTES } from '@warmread/contracts';

import type { ExportFile } from '../exportFile';
import type { Progress } from '../progress';
import { Refusal } from '../refusal';
import { streamBase64 } from './decode';
import { likeliestFirst, mayBeExport } from './fileNames';
import { trimZip } from './trimZip';
import { listTextEntries, type Entry } from './zip';

/** A zip's first bytes in base64: `PK\x03`, or `PK\x05` when it has no entries. */
const ZIP_START = /^UEs[DF]/;

/** The share of reading a zip that passes before anything is inflated. */
const LISTING_SHARE = 0.15;

export interface OpenedFile {
  /** The file itself or, for a zip, its text files with the likeliest chat first. */
  entries: Entry[];
  /** What is left of the file's progress for reading them. */
  progress: Progress;
}

async function orUnreadable<T>(read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch {
    throw new Refusal('unreadable');
  }
}

/** Checks a file's size and extension, and only then reads it. */
export async function openFile(file: ExportFile, progress: Progress): Promise<OpenedFile> {
  const name = file.name ?? '';
  const size = await orUnreadable(() => file.size());
  if (size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
  if (size > 0 && !mayBeExport(name)) throw new Refusal('unsupportedFormat');

  // Android fails to copy an empty file, which would make it look unreadable.
  const base64 = size === 0 ? '' : await orUnreadable(() => file.readBase64());
  if (!ZIP_START.test(base64.slice(0, 4))) {
    return { entries: [{ name, stream: streamBase64(base64) }], progress };
  }
  const bytes = await trimZip(base64, progress.part(0, LISTING_SHARE));
  return {
    entries: likeliestFirst(await listTextEntries(bytes)),
    progress: progress.part(LISTING_SHARE, 1),
  };
}
