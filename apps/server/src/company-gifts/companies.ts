import { nameKey } from '@voucher/core';
import type { Company, Page, ParsedInput, RouteReply } from '@voucher/core/api';
import { and, desc, eq, max, min, ne, sql, type SQL } from 'drizzle-orm';
import { leg, post } from '../ledger/post';
import { logAction, logActionIn } from '../operators/action-log';
import type { Operator } from '../operators/guard';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { newId } from '../platform/ids';
import { PAGE_ROWS, beyondCursor, toPage } from '../platform/paging';
import { found, refuse } from '../platform/refused';
import { budgetPayments, companies, giftLists } from './tables';

const LATEST = 20;

const bought = sql<number>`(select coalesce(sum(amount), 0) from budget_payments where company_id = companies.id)`;

/** The ledger's figure, less what confirmed lists have yet to send. One statement, so one snapshot. */
const budget = sql<number>`
  (select coalesce(sum(amount), 0) from entries where account = 'company' and owner_id = companies.id)
  - (select coalesce(sum(amount - sent_amount), 0) from gift_lists where company_id = companies.id and status = 'Sending')`;

async function pageOfCompanies(db: Queries, condition: SQL): Promise<Page<Company>> {
  const { id, name, createdAt } = companies;
  const rows = await db
    .select({ id, name, createdAt, bought, budget })
    .from(companies)
    .where(condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_ROWS);
  return toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}

export function listCompanies(db: Queries, cursor?: string): Promise<Page<Company>> {
  return pageOfCompanies(db, beyondCursor(cursor, companies.createdAt, companies.id));
}

export async function readCompany(db: Queries, id: string): Promise<Company> {
  return found((await pageOfCompanies(db, eq(companies.id, id))).items[0]);
}

export async function readCompanyDetail(
  db: Queries,
  id: string,
): Promise<RouteReply<'GET /operator/companies/:id'>> {
  const company = await readCompany(db, id);
  const occasions = await db
    .select({ name: min(giftLists.occasion) })
    .from(giftLists)
    .where(and(eq(giftLists.companyId, id), ne(giftLists.status, 'Reading')))
    .groupBy(giftLists.occasionKey)
    .orderBy(desc(max(giftLists.createdAt)))
    .limit(LATEST);
  const payments = await db
    .select()
    .from(budgetPayments)
    .where(eq(budgetPayments.companyId, id))
    .orderBy(desc(budgetPayments.createdAt), desc(budgetPayments.id))
    .limit(LATEST);
  return {
    ...company,
    occasions: occasions.map(({ name }) => name!),
    payments: payments.map((payment) => ({
      ...payment,
      createdAt: payment.createdAt.toISOString(),
    })),
  };
}

export function addCompany(
  { db, clock }: Context,
  { operatorId }: Operator,
  name: string,
): Promise<Company> {
  const [id, at] = [newId(), clock.now()];
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(companies)
      .values({ id, name, nameKey: nameKey(name), createdAt: at })
      .onConflictDoNothing();
    if (rowCount === 0) refuse('COMPANY_EXISTS');
    await logAction(transaction, {
      operatorId,
      action: 'addCompany',
      subjectId: id,
      details: { company: name },
      at,
    });
    return readCompany(transaction, id);
  });
}

export async function addBudget(
  { db, runner }: Context,
  { operatorId }: Operator,
  companyId: string,
  payment: ParsedInput<'POST /operator/companies/:id/budget'>['body'],
): Promise<Company> {
  const { idempotencyKey, amount, note } = payment;
  const { name } = await readCompany(db, companyId);
  await runner.run({
    lane: 'budgets',
    names: [`budget payment:${idempotencyKey}`],
    wallets: [],
    load: async (reader) =>
      reader.db
        .select()
        .from(budgetPayments)
        .where(eq(budgetPayments.idempotencyKey, idempotencyKey)),
    decide(books, [earlier]) {
      if (earlier) {
        const isRepeat = earlier.companyId === companyId && earlier.amount === amount;
        return isRepeat ? undefined : refuse('KEY_REUSED');
      }
      const id = newId();
      books.insert(budgetPayments, { ...payment, id, companyId, createdAt: books.now });
      post(books, id, 'buyBudget', [
        leg('companyPayments', companyId, -amount),
        leg('company', companyId, amount),
      ]);
      logActionIn(books, {
        operatorId,
        action: 'addBudget',
        subjectId: companyId,
        details: { company: name, amount, ...(note && { note }) },
      });
    },
  });
  return readCompany(db, companyId);
}
