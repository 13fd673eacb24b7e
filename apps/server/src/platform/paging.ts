import { PAGE_SIZE, type Page } from '@voucher/core/api';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';
import { refuseField } from './refused';

/** Select this many: the extra row shows that there is a next page. */
export const PAGE_ROWS = PAGE_SIZE + 1;

/** The rows beyond a cursor, in a list ordered by time and id. */
export function beyondCursor(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): SQL {
  if (cursor === undefined) return sql`true`;
  const [, timeMs, lastId] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!isUuid(lastId)) refuseField('cursor', "Expected a page's nextCursor");
  const last = sql`(${new Date(Number(timeMs)).toISOString()}::timestamptz, ${lastId}::uuid)`;
  return order === 'newestFirst'
    ? sql`(${time}, ${id}) < ${last}`
    : sql`(${time}, ${id}) > ${last}`;
}

export function toPage<Row extends { id: string }, Item>(
  rows: Row[],
  timeOf: (row: Row) => Date,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null,
  };
}
