import { readPhone, tidyLine, typedDigits } from '@voucher/core';
import type { Page, ParsedInput, ReviewedMerchant } from '@voucher/core/api';
import { and, asc, desc, eq, like, or, type SQL } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import { logActionIn } from '../operators/action-log';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found, refuse } from '../platform/refused';
import { users } from '../sign-in/tables';
import { merchantLock } from './access';
import { toMerchant, type MerchantRow } from './records';
import { licences, merchants } from './tables';

const DECISIONS = {
  approve: {
    from: 'Pending',
    to: 'Approved',
    ko: '가맹점 신청이 승인됐어요.',
    en: 'is approved as a merchant.',
  },
  reject: {
    from: 'Pending',
    to: 'Rejected',
    ko: '가맹점 신청이 반려됐어요.',
    en: 'was not approved.',
  },
  suspend: {
    from: 'Approved',
    to: 'Suspended',
    ko: '가맹점 이용이 정지됐어요.',
    en: 'is suspended.',
  },
  restore: {
    from: 'Suspended',
    to: 'Approved',
    ko: '가맹점 정지가 풀렸어요.',
    en: 'can take payments again.',
  },
} as const;

interface Review {
  operatorId: string;
  id: string;
  decision: keyof typeof DECISIONS;
  reason?: string;
  lat?: number;
  lng?: number;
}

async function readMerchants(
  db: Queries,
  where: SQL | undefined,
  cursor?: string,
  isQueue = false,
): Promise<Page<ReviewedMerchant>> {
  const { id, createdAt } = merchants;
  const direction = isQueue ? asc : desc;
  const rows = await db
    .select({
      id,
      merchant: merchants,
      ownerName: users.name,
      ownerPhone: users.phone,
      licenceType: licences.mediaType,
    })
    .from(merchants)
    .innerJoin(users, eq(users.id, merchants.ownerId))
    .leftJoin(licences, eq(licences.merchantId, id))
    .where(and(where, beyondCursor(cursor, createdAt, id, isQueue ? 'oldestFirst' : 'newestFirst')))
    .orderBy(direction(createdAt), direction(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.merchant.createdAt,
    ({ merchant, ...rest }) => ({ ...toMerchant(merchant), ...rest }),
  );
}

function matching(db: Queries, search: string): SQL | undefined {
  const { phone } = readPhone(search);
  const digits = typedDigits(search) ?? '';
  const byShop = or(
    like(merchants.name, `${tidyLine(search).replace(/[\\%_]/g, '\\$&')}%`),
    eq(merchants.bizRegNo, digits),
    eq(merchants.merchantCode, digits),
  );
  if (!phone) return byShop;
  // Some registration numbers also read as mobile numbers. With `in`, no index could serve the `or`.
  const owner = db.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  return or(byShop, eq(merchants.ownerId, owner));
}

export function findMerchants(
  db: Queries,
  { status, search, cursor }: ParsedInput<'GET /operator/merchants'>['query'],
): Promise<Page<ReviewedMerchant>> {
  return readMerchants(
    db,
    and(status && eq(merchants.status, status), search ? matching(db, search) : undefined),
    cursor,
    status === 'Pending',
  );
}

export async function review(
  { runner, db }: Context,
  { operatorId, id, decision, reason, ...position }: Review,
): Promise<ReviewedMerchant> {
  const { from, to, ko, en } = DECISIONS[decision];
  await runner.run({
    lane: 'merchants',
    names: [merchantLock(id)],
    wallets: [],
    load: async (reader) =>
      found((await reader.db.select().from(merchants).where(eq(merchants.id, id)))[0]),
    decide(books, { status, name, ownerId, lat }) {
      if (status !== from) refuse('MERCHANT_STATUS_CHANGED');
      if (decision === 'approve' && (position.lat ?? lat) === null) refuse('POSITION_REQUIRED');
      const change: Partial<MerchantRow> = {
        ...position,
        status: to,
        rejectReason: to === 'Rejected' ? reason : null,
        suspendReason: to === 'Suspended' ? reason : null,
      };
      books.write((writer) => writer.update(merchants).set(change).where(eq(merchants.id, id)));
      logActionIn(books, {
        operatorId,
        action: `${decision}Merchant`,
        subjectId: id,
        details: { merchant: name, ...(reason && { reason }) },
      });
      notify(books, ownerId, {
        type: 'Notice',
        subject: 'application',
        subjectId: id,
        text: { ko: `${name} ${ko}`, en: `${name} ${en}` },
      });
    },
  });
  return found((await readMerchants(db, eq(merchants.id, id))).items[0]);
}
