import { sql } from 'kysely';

import type { Database } from './database';
import type { Model, ModelHealth } from './model';

export interface Health {
  status: 'ok' | 'degraded' | 'down';
  database: 'ok' | 'unreachable';
  model: ModelHealth;
}

/**
 * Trouble with the model's account is `degraded`, not `down`. Every instance shares it, and one
 * that was taken out of service would never make the call that shows it mended.
 */
export async function checkHealth(database: Database, model: Model): Promise<Health> {
  const modelHealth = model.health();
  try {
    await sql`select 1`.execute(database);
  } catch {
    return { status: 'down', database: 'unreachable', model: modelHealth };
  }
  return { status: modelHealth === 'ok' ? 'ok' : 'degraded', database: 'ok', model: modelHealth };
}
