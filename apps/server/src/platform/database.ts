import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';

const CONNECT_TIMEOUT_MS = 10_000;
/** A new connection has to prepare its statements again, while a payment waits. */
const IDLE_TIMEOUT_MS = 240_000;

/** The pool, or one transaction. */
export type Db = Omit<NodePgDatabase, '$client'>;
export type Queries = Pick<Db, 'select' | 'selectDistinct' | 'selectDistinctOn' | 'execute'>;

export interface Connection {
  query<Row extends pg.QueryResultRow>(
    config: pg.QueryConfig | string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

// Counts and sums of won stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createPool(config: Config['database'], log?: Logger): pg.Pool {
  const pool = new pg.Pool({
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    ...config,
  });
  // Without listeners, a database restart would end the process. The queries under way fail by themselves.
  pool.on('error', (error) => log?.warn({ err: error }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function drizzleOn(connection: Connection): Db {
  return drizzle({ client: connection as pg.Pool, casing: 'snake_case' });
}
