import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import { startRuntime } from '../../../src/services/runtime';
import { chatFile, chatText } from './chatFile';

export const NOW = new Date('2026-04-01T12:00:00.000Z');

/** The phone's key-value storage. Each call is a spy, so a test can count it or make it fail. */
export function createStorage(stored = {}) {
  const data = new Map(Object.entries(stored));
  const call = act => vi.fn(argument => Promise.resolve(argument).then(act));
  return {
    data,
    getAllKeys: call(() => [...data.keys()]),
    getMany: call(keys => Object.fromEntries(keys.map(key => [key, data.get(key) ?? null]))),
    setMany: call(entries => Object.entries(entries).forEach(([key, text]) => data.set(key, text))),
    removeMany: call(keys => keys.forEach(key => data.delete(key))),
  };
}

/** Starts the app without its screens. Launching again on the same storage is a restart. */
export async function launch(storage = createStorage(), services = {}) {
  const runtime = await startRuntime({
    storage,
    files: { sample: () => chatFile(chatText({ names: ['Sam', 'Robin'] })) },
    now: () => NOW,
    newId: randomUUID,
    ...services,
  });
  return { ...runtime, storage };
}
