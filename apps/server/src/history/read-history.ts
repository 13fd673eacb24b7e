import { monthPeriod } from '@voucher/core';
import type { HistoryItem, Page, ParsedInput } from '@voucher/core/api';
import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';

type Filter = ParsedInput<'GET /history'>['query'];

/** One kind of row. `r` is the record, and `rows` ends in a where clause that names its user. */
interface Source {
  type: HistoryItem['type'];
  time: SQL;
  /** kind, recordId, counterparty, bankCode, channel, amount, bankAmount, status */
  columns: SQL;
  rows: SQL;
}

const ACCOUNT = sql`left join bank_accounts a on a.id = r.account_id`;
const CREATED = sql`r.created_at`;

function sourcesOf(userId: string, { place }: Filter, now: Date): Source[] {
  const payments: Source = {
    type: 'Payment',
    time: CREATED,
    columns: sql`'payment', r.id, (select name from merchants where id = r.merchant_id), null, r.channel, r.amount, null::bigint, r.status`,
    rows: sql`payments r where r.user_id = ${userId} and ${place ? sql`(r.channel = 'Online') = ${place === 'Online'}` : sql`true`}`,
  };
  if (place) return [payments];
  return [
    payments,
    {
      type: 'TopUp',
      time: CREATED,
      columns: sql`'topUp', r.id, a.masked_number, a.bank_code, null, r.face_amount, r.charged_amount, r.status`,
      rows: sql`top_ups r ${ACCOUNT} where r.user_id = ${userId}`,
    },
    {
      type: 'Gift',
      time: CREATED,
      columns: sql`'giftSent', r.id, r.recipient_name, null, null, r.amount, null::bigint,
        case when r.status = 'Sent' and r.expires_at <= ${now.toISOString()} then 'Expired' else r.status end`,
      rows: sql`gifts r where r.sender_id = ${userId}`,
    },
    {
      type: 'Gift',
      time: sql`r.claimed_at`,
      columns: sql`'giftReceived', r.id, r.sender_name, null, null, r.amount, null::bigint, r.status`,
      rows: sql`gifts r where r.recipient_user_id = ${userId} and r.status = 'Claimed'`,
    },
    {
      type: 'Refund',
      time: CREATED,
      columns: sql`r.kind, r.source_id, coalesce(a.masked_number, ''), a.bank_code, null, r.face_amount, r.amount, r.status`,
      rows: sql`payouts r ${ACCOUNT} where r.user_id = ${userId} and r.kind <> 'settlement'`,
    },
  ];
}

/** Takes a page from each source's own index and merges them, so a deep page costs what the first does. */
export async function readHistory(
  db: Queries,
  userId: string,
  filter: Filter,
  now: Date,
): Promise<Page<HistoryItem>> {
  const period = filter.month && monthPeriod(filter.month);
  const pages = sourcesOf(userId, filter, now)
    .filter(({ type }) => type === (filter.type ?? type))
    .map(({ type, time, columns, rows }) => {
      const inMonth = period
        ? sql`${time} >= ${period.start.toISOString()} and ${time} < ${period.end.toISOString()}`
        : sql`true`;
      return sql`(select r.id, ${time}, ${type}::text, ${columns} from ${rows}
        and ${inMonth} and ${beyondCursor(filter.cursor, time, sql`r.id`)}
        order by ${time} desc, r.id desc limit ${PAGE_ROWS})`;
    });
  if (pages.length === 0) return { items: [], nextCursor: null };

  const { rows } = await db.execute<HistoryItem>(sql`
    select * from (${sql.join(pages, sql` union all `)})
      as history (id, "createdAt", type, kind, "recordId", counterparty, "bankCode", channel, amount, "bankAmount", status)
    order by "createdAt" desc, id desc limit ${PAGE_ROWS}`);
  return toPage(
    rows,
    (row) => new Date(row.createdAt),
    (row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }),
  );
}
