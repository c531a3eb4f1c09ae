import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from './recordStore';

/** A small record that is read once, lives in a store, and is saved whenever it changes. */
export async function openSetting<T extends object>(
  records: RecordStore,
  name: string,
  schema: z.ZodType<T>,
  initial: T
): Promise<StoreApi<T>> {
  const key = `settings/${name}`;
  const [stored] = await records.read([key], schema);
  const store = createStore<T>(() => stored ?? initial);
  store.subscribe(state => void records.write({ [key]: state }));
  return store;
}
