import JSZip from 'jszip';

import { Refusal } from '../refusal';
import type { ByteStream } from './decode';
import { isTextEntry } from './fileNames';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented, but missing from jszip's types. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** A file that may hold a chat, inside a zip or not. */
export interface Entry {
  name: string;
  stream: ByteStream;
}

/** Inflates a block at a time and only when asked, so that `take` can stop a zip that lies. */
function inflate(entry: JSZip.JSZipObject): ByteStream {
  return async (take, progress) => {
    const ready: { bytes: Uint8Array; percent: number }[] = [];
    const state = { ended: false, failed: false, wake: () => {} };
    const stream = entry.internalStream('uint8array');
    const finish = (failed: boolean) => () => {
      state.ended = true;
      state.failed ||= failed;
      state.wake();
    };
    stream.on('end', finish(false)).on('error', finish(true));
    stream.on('data', (bytes, { percent }) => {
      ready.push({ bytes, percent });
      stream.pause();
      state.wake();
    });

    while (!state.ended) {
      await new Promise<void>(resolve => {
        state.wake = resolve;
        stream.resume();
      });
      for (let next = ready.shift(); next; next = ready.shift()) {
        take(next.bytes);
        await progress.reach(next.percent / 100);
      }
    }
    if (state.failed) throw new Refusal('unreadable');
  };
}

/** The text files in a zip, none of them inflated yet. A cut or encrypted zip is unreadable. */
export async function listTextEntries(bytes: Uint8Array): Promise<Entry[]> {
  // jszip visits every byte in one go and asks for `length` at each. On Hermes, the inherited
  // getter would take most of that time.
  Object.defineProperty(bytes, 'length', { value: bytes.length });
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new Refusal('unreadable');
  });
  return zip
    .filter((path, entry) => !entry.dir && isTextEntry(path))
    .map(entry => ({ name: entry.name, stream: inflate(entry) }));
}
