import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Buffer } from 'node:buffer';

export const SAMPLE = readFileSync(path.join(__dirname, '../../../assets/sample-chat.txt'));

/** Files by path or content URI. */
export const files = new Map<string, Buffer>();
const folders = new Set<string>();

export function putFile(location, content) {
  files.set(location, Buffer.from(content));
}

/** The paths of the temporary files in the app's sandbox. */
export const copies = () => [...files.keys()].filter(file => /^\/(caches|tmp)\//.test(file));

function read(location) {
  if (!files.has(location)) throw new Error(`ENOENT: no such file, open '${location}'`);
  return files.get(location);
}

function copy(from, to) {
  if (!folders.has(path.dirname(to))) throw new Error(`ENOENT: no such folder, open '${to}'`);
  files.set(to, read(from));
}

export function unlink(target) {
  const inside = [...files.keys(), ...folders].filter(entry =>
    `${entry}/`.startsWith(`${target}/`)
  );
  if (inside.length === 0) throw new Error('File does not exist');
  for (const entry of inside) {
    files.delete(entry);
    folders.delete(entry);
  }
}

export function emptyDisk() {
  files.clear();
  folders.clear();
}

/** The native half of react-native-fs. */
export const fileSystem = {
  RNFSCachesDirectoryPath: '/caches',
  RNFSTemporaryDirectoryPath: '/tmp/',
  RNFSMainBundlePath: '/Warmread.app',
  mkdir: async folder => void folders.add(folder),
  stat: async location => ({ size: read(location).length }),
  readFile: async location => read(location).toString('base64'),
  readFileAssets: async name => read(`asset:${name}`).toString('base64'),
  copyFile: async (from, to) => copy(from, to),
  async moveFile(from, to) {
    copy(from, to);
    files.delete(from);
  },
  unlink: async target => unlink(target),
};
