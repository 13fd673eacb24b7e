import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';
import { isoText } from './wire';

/** A prepared statement that writes many rows at once. */
export interface BulkWrite<Row> {
  queryFor(rows: readonly Row[]): QueryConfig;
}

interface Field {
  type: string;
  default?: unknown;
}

function parameterOf(value: unknown): unknown {
  return value instanceof Date ? isoText(value) : value;
}

/** Each field goes as one array, which PostgreSQL reads several times faster than rows of JSON. */
function prepare<Row>(
  name: string,
  fields: [key: string, field: Field][],
  statement: (given: string) => string,
): BulkWrite<Row> {
  const arrays = fields.map(([, { type }], index) => `$${index + 1}::${type}[]`);
  const text = statement(
    `unnest(${arrays.join()}) as given(${fields.map(([key]) => `"${key}"`).join()})`,
  );
  return {
    queryFor: (rows) => ({
      name,
      text,
      values: fields.map(([key, field]) =>
        rows.map((row) => parameterOf(row[key as keyof Row] ?? field.default)),
      ),
    }),
  };
}

/** `types` has each field's SQL type. The statement selects from `given`, which holds the rows. */
export function bulkWrite<Row>(
  name: string,
  types: Record<keyof Row, string>,
  statement: (given: string) => string,
): BulkWrite<Row> {
  const fields = Object.entries<string>(types).map(([key, type]): [string, Field] => [
    key,
    { type },
  ]);
  return prepare(name, fields, statement);
}

/** `around` makes the insert part of a larger statement. */
export function bulkInsert<Table extends PgTable>(
  table: Table,
  around = (insert: string): string => insert,
): BulkWrite<Table['$inferInsert']> {
  const name = getTableName(table);
  const fields = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated && !column.generatedIdentity)
    .map(([key, column]): [string, Field] => [
      key,
      { type: column.getSQLType(), default: column.default },
    ]);
  const columns = fields.map(([key]) => `"${toSnakeCase(key)}"`).join();
  return prepare(`insert into ${name}`, fields, (given) =>
    around(`insert into "${name}" (${columns}) select * from ${given}`),
  );
}
