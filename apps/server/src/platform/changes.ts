import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';
import type { Db } from './database';

/** A prepared statement that writes many rows, which it takes as one JSON array in `$1`. */
export interface BulkWrite<Row> {
  name: string;
  text: string;
  /** Only carries the type. */
  row?: Row;
}

export type Statement = (db: Db) => { toSQL(): { sql: string; params: unknown[] } };

/** What an operation has decided to write. */
export type Change =
  | { table: PgTable; row: object }
  | { bulk: BulkWrite<unknown>; row: unknown }
  | { statement: Statement };

const inserts = new Map<PgTable, BulkWrite<object> & { defaults: object }>();

function insertInto(table: PgTable): BulkWrite<object> & { defaults: object } {
  if (!inserts.has(table)) {
    const columns = Object.entries(getTableColumns(table)).filter(
      ([, column]) => !column.generated && !column.generatedIdentity,
    );
    const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
    const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
    inserts.set(table, {
      name: `insert into ${getTableName(table)}`,
      text: `insert into "${getTableName(table)}" (${names.join()}) select * from json_to_recordset($1) as given(${fields.join()})`,
      defaults: Object.fromEntries(
        columns
          .filter(([, column]) => column.hasDefault)
          .map(([key, column]) => [key, column.default]),
      ),
    });
  }
  return inserts.get(table)!;
}

/** One query for each table's inserts, then one for each bulk write, then the statements in order. */
export function toQueries(changes: readonly Change[], db: () => Db): QueryConfig[] {
  const insertRows = new Map<BulkWrite<unknown>, unknown[]>();
  const bulkRows = new Map<BulkWrite<unknown>, unknown[]>();
  const statements: QueryConfig[] = [];
  const add = (groups: typeof bulkRows, write: BulkWrite<unknown>, row: unknown): void => {
    if (!groups.get(write)?.push(row)) groups.set(write, [row]);
  };

  for (const change of changes) {
    if ('table' in change) {
      const insert = insertInto(change.table);
      add(insertRows, insert, { ...insert.defaults, ...change.row });
    } else if ('bulk' in change) {
      add(bulkRows, change.bulk, change.row);
    } else {
      const { sql, params } = change.statement(db()).toSQL();
      statements.push({ text: sql, values: params });
    }
  }
  const grouped = [...insertRows, ...bulkRows].map(([{ name, text }, rows]) => ({
    name,
    text,
    values: [JSON.stringify(rows)],
  }));
  return [...grouped, ...statements];
}
