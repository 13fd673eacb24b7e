import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { transfers } from '../transfers/tables';

/** Compares our transfers with the bank's statement, in both directions. A Pending one may be either way. */
export async function auditBank({ db, bank }: Context): Promise<string[]> {
  // Read first: whatever was done by now is in any statement that follows.
  const done = await db
    .select({ id: transfers.id })
    .from(transfers)
    .where(eq(transfers.status, 'Done'));
  const unconfirmed = new Set(done.map(({ id }) => id));
  const problems: string[] = [];

  let cursor: string | null = null;
  do {
    const page: Awaited<ReturnType<typeof bank<'statement'>>> = await bank('statement', { cursor });
    if (!page) return ['The bank did not give its statement.'];
    const ids = page.items.map(({ transferId }) => transferId);
    const rows = await db
      .select()
      .from(transfers)
      .where(sql`${transfers.id} = any(${sql.param(ids)})`);
    const ours = new Map(rows.map((row) => [row.id, row]));

    for (const { transferId, direction, amount } of page.items) {
      unconfirmed.delete(transferId);
      const transfer = ours.get(transferId);
      if (
        transfer?.direction !== direction ||
        transfer.amount !== amount ||
        transfer.status === 'Refused'
      ) {
        problems.push(
          `The bank made a transfer that the books do not show: ${transferId}, ${direction}, ${amount}`,
        );
      }
    }
    cursor = page.nextCursor;
  } while (cursor !== null);

  return [
    ...problems,
    ...[...unconfirmed].map((id) => `The books show a transfer that the bank did not make: ${id}`),
  ];
}
