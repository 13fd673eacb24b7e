import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';
import { bulkInsert, type BulkWrite } from './bulk-write';
import type { Db } from './database';

export type Statement = (db: Db) => { toSQL(): { sql: string; params: unknown[] } };

/** What an operation has decided to write. */
export type Change =
  | { table: PgTable; row: object }
  | { bulk: BulkWrite<unknown>; row: unknown }
  | { statement: Statement };

const inserts = new Map<PgTable, BulkWrite<unknown>>();

function insertInto(table: PgTable): BulkWrite<unknown> {
  if (!inserts.has(table)) inserts.set(table, bulkInsert(table));
  return inserts.get(table)!;
}

/** One query for each table's inserts, then one for each bulk write, then the statements in order. */
export function toQueries(changes: readonly Change[], db: Db): QueryConfig[] {
  const insertRows = new Map<BulkWrite<unknown>, unknown[]>();
  const bulkRows = new Map<BulkWrite<unknown>, unknown[]>();
  const statements: QueryConfig[] = [];
  const add = (groups: typeof bulkRows, write: BulkWrite<unknown>, row: unknown): void => {
    if (!groups.get(write)?.push(row)) groups.set(write, [row]);
  };

  for (const change of changes) {
    if ('table' in change) {
      add(insertRows, insertInto(change.table), change.row);
    } else if ('bulk' in change) {
      add(bulkRows, change.bulk, change.row);
    } else {
      const { sql, params } = change.statement(db).toSQL();
      statements.push({ text: sql, values: params });
    }
  }
  const grouped = [...insertRows, ...bulkRows].map(([write, rows]) => write.queryFor(rows));
  return [...grouped, ...statements];
}
