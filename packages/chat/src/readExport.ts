import type { Chat } from './chat';
import type { ExportFile, ReadOptions } from './exportFile';
import { findChat } from './files/findChat';
import { parseChat } from './parsing/parseChat';
import { createProgress } from './progress';

/** On Hermes, getting from base64 to text takes about this share of an import. */
const DECODING_SHARE = 0.7;

/**
 * Reads the chat in the picked or shared files. Rejects with a `Refusal`, or with whatever
 * `options.pause` threw.
 */
export async function readExport(
  files: readonly ExportFile[],
  options: ReadOptions = {}
): Promise<Chat> {
  const progress = createProgress(options.pause);
  const found = await findChat(files, progress.part(0, DECODING_SHARE));
  return parseChat(found, progress.part(DECODING_SHARE, 1), options.dateOrder);
}
