import { APP_ID } from '@warmread/contracts';
import { Platform } from 'react-native';
import { CachesDirectoryPath, mkdir, TemporaryDirectoryPath, unlink } from 'react-native-fs';

export interface ScratchFile {
  path: string;
  /** Never rejects, and is safe to call twice. */
  remove: () => Promise<void>;
}

/** The one folder for the app's temporary files. */
export interface Scratch {
  /** Has `write` make a file at a new path. If it fails, nothing of the file stays. */
  add: (name: string, write: (path: string) => Promise<void>) => Promise<ScratchFile>;
}

/** `unlink` rejects for a missing path. What it fails to delete goes at the next launch. */
export function removeQuietly(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

/** Starts by deleting what an earlier run left behind, if it was killed during an import. */
export function createScratch({ newId }: { newId: () => string }): Scratch {
  const root = `${CachesDirectoryPath}/scratch`;
  // Where iOS puts its copy of a picked file. The directory's path ends with a slash.
  const pickerInbox = `${TemporaryDirectoryPath}${APP_ID}-Inbox`;
  const leftovers = Platform.OS === 'ios' ? [root, pickerInbox] : [root];
  const swept = Promise.all(leftovers.map(removeQuietly));

  return {
    async add(name, write) {
      // A share that started the app can get here while the sweep is still running.
      await swept;
      const folder = `${root}/${newId()}`;
      const file = { path: `${folder}/${name}`, remove: () => removeQuietly(folder) };
      try {
        await mkdir(folder);
        await write(file.path);
        return file;
      } catch (error) {
        await file.remove();
        throw error;
      }
    },
  };
}
