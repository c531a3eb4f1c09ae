import { MAX_FILE_BYTES } from '@warmread/contracts';
import { copyFile, moveFile, readFile, stat } from 'react-native-fs';

import type { ChatFile } from '../../files';
import { removeQuietly, type Scratch, type ScratchFile } from './scratch';

/** A file as the picker or a sender describes it. */
interface OutsideFile {
  uri: string;
  name: string | null;
  size: number | null;
}

/** The given name holds a contact's name and may hold slashes, so it is never part of a path. */
const COPY_NAME = 'export';

function readThroughCopy(file: OutsideFile, makeCopy: () => Promise<ScratchFile>): ChatFile {
  let copy: Promise<ScratchFile> | undefined;
  const copyPath = async (): Promise<string> => (await (copy ??= makeCopy())).path;

  return {
    name: file.name,
    async size() {
      // A declared size can be missing or wrong: it is believed only to spare a huge copy.
      if (file.size !== null && file.size > MAX_FILE_BYTES) return file.size;
      return (await stat(await copyPath())).size;
    },
    readBase64: async () => readFile(await copyPath(), 'base64'),
    async discard() {
      const made = await copy?.catch(() => undefined);
      await made?.remove();
    },
  };
}

/** A file that belongs to another app, as on Android. It is copied when first needed. */
export function borrowFile(file: OutsideFile, scratch: Scratch): ChatFile {
  return readThroughCopy(file, () => scratch.add(COPY_NAME, path => copyFile(file.uri, path)));
}

/** A copy that iOS's picker made for the app, in a folder that the system soon empties. */
export function adoptFile(file: OutsideFile, scratch: Scratch): ChatFile {
  // react-native-fs drops `file://` but decodes nothing.
  const source = decodeURIComponent(file.uri);
  const moved = readThroughCopy(file, () => scratch.add(COPY_NAME, path => moveFile(source, path)));

  return {
    ...moved,
    async discard() {
      await moved.discard();
      await removeQuietly(source);
    },
  };
}
