import { fileURLToPath } from 'node:url';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import type { Config } from './config';
import { createPool, drizzleOn } from './database';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(
  config: Pick<Config, 'database'>,
  migrationsFolder: string = MIGRATIONS,
): Promise<void> {
  const pool = createPool(config.database);
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrate'))");
    await applyMigrations(drizzleOn(client) as NodePgDatabase, { migrationsFolder });
    await client.query("select pg_advisory_unlock(hashtext('migrate'))");
  } finally {
    client.release();
    await pool.end();
  }
}
