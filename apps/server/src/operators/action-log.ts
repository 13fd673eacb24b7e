import type { LoggedAction, OperatorAction, Page } from '@voucher/core/api';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db, Queries } from '../platform/database';
import { newId } from '../platform/ids';
import type { Books } from '../platform/operation';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { operatorActions, operators } from './tables';

interface Deed {
  operatorId: string;
  action: OperatorAction;
  subjectId?: string;
  details?: LoggedAction['details'];
}

function rowOf(
  { operatorId, action, subjectId, details = {} }: Deed,
  createdAt: Date,
): typeof operatorActions.$inferInsert {
  return { id: newId(), operatorId, action, subjectId, details, createdAt };
}

/** Give it the action's own transaction, so that neither commits without the other. */
export async function logAction(
  transaction: Pick<Db, 'insert'>,
  deed: Deed & { at: Date },
): Promise<void> {
  await transaction.insert(operatorActions).values(rowOf(deed, deed.at));
}

/** As `logAction`, for an operation of the runner. */
export function logActionIn(books: Books, deed: Deed): void {
  books.insert(operatorActions, rowOf(deed, books.now));
}

export async function listActions(db: Queries, cursor?: string): Promise<Page<LoggedAction>> {
  const { id, createdAt } = operatorActions;
  const rows = await db
    .select({ ...getTableColumns(operatorActions), operator: operators.username })
    .from(operatorActions)
    .innerJoin(operators, eq(operators.id, operatorActions.operatorId))
    .where(beyondCursor(cursor, createdAt, id))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}
