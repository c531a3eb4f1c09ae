import type { Database } from '../database';
import type { Subscription } from './store';

/**
 * What a subscription's readings count against: the first of the subscriptions that led to it, so
 * that changing plan brings no fresh quota. Null once another has taken over from it.
 */
export async function subjectOf(
  database: Database,
  { id, replaces }: Subscription
): Promise<string | null> {
  const linkWhere = (column: 'id' | 'replaces', value: string) =>
    database
      .selectFrom('subscription_links')
      .select('subject')
      .where(column, '=', value)
      .executeTakeFirst();

  if (await linkWhere('replaces', id)) return null;
  const known = await linkWhere('id', id);
  if (known) return known.subject;
  if (!replaces) return id;

  const subject = (await linkWhere('id', replaces))?.subject ?? replaces;
  await database
    .insertInto('subscription_links')
    .values({ id, replaces, subject })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return subject;
}
