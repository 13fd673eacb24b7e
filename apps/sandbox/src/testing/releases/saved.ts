import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Tokens } from '@voucher/core/api';
import { createPool } from '@voucher/server/platform/database';
import type { Person } from '../../client';
import { openDataDirectory } from '../../data-directory';
import { startEmbeddedDatabase } from '../../embedded-database';
import { startWorld, type World, type WorldOptions } from '../world';

/** Holds a folder for each release, with the data that it stored. */
export const FIXTURES = join(import.meta.dirname, '../../../../../fixtures');

export type SavedUser = Person & { deviceSecret: string; tokens: Tokens; balance: number };

/** What a test must know to use a saved database. */
export interface Contents {
  savedAt: string;
  rowCounts: Record<string, number>;
  users: Record<'shopper' | 'waiting' | 'held' | 'owner', SavedUser>;
  operator: { username: string; password: string };
  merchantCode: string;
  card: { cardNumber: string };
  mall: { key: string; paymentRequestId: string };
  invited: { name: string; phone: string };
  pendingTopUpId: string;
  heldPaymentId: string;
}

export function readContents(release: string): Contents {
  return JSON.parse(readFileSync(join(FIXTURES, release, 'contents.json'), 'utf8'));
}

export async function countRows({ db }: World): Promise<Record<string, number>> {
  const { rows } = await db.execute<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  const counts: Record<string, number> = {};
  for (const { name } of rows) counts[name] = (await db.execute(`select from "${name}"`)).rowCount!;
  return counts;
}

async function restore(release: string, dataDir: string, databaseUrl?: string): Promise<void> {
  const data = await openDataDirectory(dataDir, databaseUrl);
  cpSync(join(FIXTURES, release, 'sandbox'), data.path, { recursive: true });
  await data.release();

  const embedded = databaseUrl ? null : await startEmbeddedDatabase(join(data.path, 'database'));
  const pool = createPool(embedded?.connection ?? { connectionString: databaseUrl, max: 1 });
  await pool.query(readFileSync(join(FIXTURES, release, 'database.sql'), 'utf8'));
  await pool.end();
  await embedded?.close();
}

/** Starts today's server on a copy of what `release` stored, with the clock stopped where it was. */
export function openRelease(release: string, options: WorldOptions): Promise<World> {
  return startWorld(
    { ...options, inMemory: false, frozenAt: new Date(readContents(release).savedAt) },
    (dataDir) => restore(release, dataDir, options.databaseUrl),
  );
}
