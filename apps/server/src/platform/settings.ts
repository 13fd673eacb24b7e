import { StartUpError } from '../production/start-up-error';
import type { Context } from './context';
import type { Queries } from './database';
import { settings } from './tables';

export type Settings = typeof settings.$inferSelect;

export async function readSettings(db: Queries): Promise<Settings> {
  const [row] = await db.select().from(settings);
  return row!;
}

/** A database remembers its first mode and key, so that play money and real money never meet. */
export async function claimDatabase({ db, config, keys }: Context): Promise<void> {
  const keyCheck = keys.fingerprint('keyCheck', '');
  await db.insert(settings).values({ mode: config.mode, keyCheck }).onConflictDoNothing();
  const stored = await readSettings(db);
  if (stored.mode !== config.mode) {
    throw new StartUpError(
      `This is a ${stored.mode} database, and cannot be served in ${config.mode} mode.`,
    );
  }
  if (stored.keyCheck !== keyCheck) {
    throw new StartUpError(
      'This database was set up with another secret key. Start the server with that key.',
    );
  }
}
