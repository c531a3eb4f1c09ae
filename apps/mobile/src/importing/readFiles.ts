import { readExport, Refusal, type Chat, type ReadOptions } from '@warmread/chat';

import type { ChatFile } from '../native';

export interface ReadChat {
  chat: Chat;
  /** The same export with day and month swapped, when the file allows both. */
  swapped: Chat | null;
}

async function readSwapped(
  files: readonly ChatFile[],
  chat: Chat,
  pause: ReadOptions['pause']
): Promise<Chat | null> {
  if (chat.guessedDateOrder === null) return null;
  const dateOrder = chat.guessedDateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  try {
    return await readExport(files, { dateOrder, pause: pause && (() => pause(1)) });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Reads all that will be needed at once, so that the copies can go whatever the outcome. */
export async function readFiles(
  files: readonly ChatFile[],
  pause?: ReadOptions['pause']
): Promise<ReadChat> {
  try {
    const chat = await readExport(files, { pause });
    return { chat, swapped: await readSwapped(files, chat, pause) };
  } finally {
    await Promise.all(files.map(file => file.discard()));
  }
}
