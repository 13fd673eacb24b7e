import { systemClock } from '../platform/clock';
import { createLog } from '../platform/log';
import { migrate } from '../platform/migrate';
import { createServer, type Server, type ServerOptions } from '../server';
import type { Settings } from './settings';
import { explainDatabaseError } from './start-up-error';

export function migrateProduction({ config }: Settings): Promise<void> {
  return migrate(config).catch(explainDatabaseError);
}

export function openServer(
  { config, logLevel }: Settings,
  prepare?: ServerOptions['prepare'],
): Promise<Server> {
  const log = createLog(undefined, logLevel);
  return createServer({ config, clock: systemClock, log, prepare }).catch(explainDatabaseError);
}
