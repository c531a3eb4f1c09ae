import { planSchema } from '@warmread/contracts';
import { z } from 'zod';
import type { KeyValueStore } from '../../apps/mobile/src/native';

const KEY = 'billing-stand-in';

const accountSchema = z.object({
  subscription: z
    .object({ plan: planSchema, expiresAtMs: z.number(), subscriberId: z.string() })
    .nullable(),
  pendingPlan: planSchema.nullable(),
});

/** What a store would remember about its customer. */
type Account = z.infer<typeof accountSchema>;
export type Subscription = NonNullable<Account['subscription']>;

interface StoreAccount {
  read: () => Promise<Account>;
  update: (change: Partial<Account>) => Promise<void>;
}

export function createStoreAccount(storage: KeyValueStore): StoreAccount {
  async function read(): Promise<Account> {
    const saved = (await storage.getMany([KEY]))[KEY];
    return saved
      ? accountSchema.parse(JSON.parse(saved))
      : { subscription: null, pendingPlan: null };
  }

  return {
    read,
    update: async change =>
      storage.setMany({ [KEY]: JSON.stringify({ ...(await read()), ...change }) }),
  };
}
