import type { Page, TopUpUse } from '@voucher/core/api';
import { and, desc, eq, inArray, min, sql } from 'drizzle-orm';
import { gifts } from '../gifts/tables';
import { entries } from '../ledger/tables';
import { merchants } from '../merchants/tables';
import { payments } from '../payments/tables';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { onWire } from '../platform/wire';

/** The payments and gifts that have taken from a top-up's lot, and have not given it back. */
export async function readUses(
  db: Queries,
  lotId: string,
  cursor: string | undefined,
): Promise<Page<TopUpUse>> {
  const taken = sql<number>`-sum(${entries.amount}) filter (where ${entries.account} = 'wallet')`;
  const takenAt = min(entries.createdAt);
  const draws = db
    .select({
      id: entries.recordId,
      amount: taken.as('taken'),
      reserved: sql<boolean>`sum(${entries.amount}) = 0`.as('is_reserved'),
      createdAt: takenAt.as('taken_at'),
    })
    .from(entries)
    .where(
      and(
        eq(entries.lotId, lotId),
        inArray(entries.account, ['wallet', 'reserved']),
        sql`${entries.movement} not in ('topUp', 'cancelTopUp', 'refund')`,
      ),
    )
    .groupBy(entries.recordId)
    .having(and(sql`${taken} > 0`, beyondCursor(cursor, takenAt, entries.recordId)))
    .orderBy(desc(takenAt), desc(entries.recordId))
    .limit(PAGE_ROWS)
    .as('draws');

  const rows = await db
    .select({
      id: draws.id,
      amount: draws.amount,
      reserved: draws.reserved,
      createdAt: sql`${draws.createdAt}`.mapWith(entries.createdAt),
      kind: sql<TopUpUse['kind']>`case when ${gifts.id} is null then 'payment' else 'gift' end`,
      counterparty: sql<string>`coalesce(${merchants.name}, ${gifts.recipientName})`,
    })
    .from(draws)
    .leftJoin(payments, eq(payments.id, draws.id))
    .leftJoin(merchants, eq(merchants.id, payments.merchantId))
    .leftJoin(gifts, eq(gifts.id, draws.id))
    .orderBy(desc(draws.createdAt), desc(draws.id));
  return toPage(rows, ({ createdAt }) => createdAt, onWire);
}
