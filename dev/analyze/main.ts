import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { readExport, Refusal, type Chat, type ExportFile, type Sender } from '@warmread/chat';
import { readingModeSchema } from '@warmread/contracts';

import { describeChat, payloadFor } from './report';

const USAGE = 'Usage: npm run -s analyze -- FILE... [--self NAME] [--payload full|statsOnly]';
const EXIT = { refused: 1, misused: 2 };

function readArguments() {
  try {
    const { positionals: files, values } = parseArgs({
      allowPositionals: true,
      options: { self: { type: 'string' }, payload: { type: 'string' } },
    });
    const mode = readingModeSchema.optional().safeParse(values.payload);
    if (!mode.success) throw new Error(`There is no payload "${values.payload}".`);
    if (files.length === 0) throw new Error('Name at least one file.');
    return { files, selfName: values.self, mode: mode.data };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(EXIT.misused);
  }
}

/** npm runs a script in the project's root, and notes in INIT_CWD where it was called. */
function fileAt(file: string): ExportFile {
  const location = path.resolve(process.env.INIT_CWD ?? '.', file);
  return {
    name: path.basename(location),
    size: async () => (await stat(location)).size,
    readBase64: () => readFile(location, 'base64'),
  };
}

function findSelf(chat: Chat, name: string | undefined): Sender | null {
  const index = name === undefined ? 0 : chat.names.indexOf(name.trim().normalize('NFC'));
  return index === 0 || index === 1 ? index : null;
}

const { files, selfName, mode } = readArguments();

async function analyze(file: string): Promise<object> {
  try {
    const chat = await readExport([fileAt(file)]);
    const self = findSelf(chat, selfName);
    if (self === null) {
      console.error(`${file}: "${selfName}" is neither "${chat.names.join('" nor "')}".`);
      process.exitCode = EXIT.misused;
      return { file, error: 'unknownSelf' };
    }
    return mode ? payloadFor(chat, self, mode) : { file, ...(await describeChat(chat, self)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    process.exitCode ??= EXIT.refused;
    return { file, error: error.code };
  }
}

for (const file of files) console.log(JSON.stringify(await analyze(file)));
