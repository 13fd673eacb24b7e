import { checkExpectedAmount, type Refusal } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { logAction } from '../operators/action-log';
import type { Operator } from '../operators/guard';
import type { Context } from '../platform/context';
import { ensure, found } from '../platform/refused';
import { readCompany } from './companies';
import { loadList } from './lists';
import { review, takeNumbers, type StoredList } from './occasions';
import { companies, giftLists } from './tables';

function checkList(
  { giftCount, amount }: StoredList,
  expectedAmount: number,
  budget: number,
): Refusal | null {
  if (giftCount === 0) return { code: 'NOTHING_TO_SEND' };
  if (amount > budget) return { code: 'OVER_BUDGET', details: { shortfall: amount - budget } };
  return checkExpectedAmount(expectedAmount, amount);
}

/** Sets aside the list's whole amount and its numbers. A job then sends it. */
export async function confirmList(
  { db, clock }: Context,
  { operatorId }: Operator,
  id: string,
  expectedAmount: number,
): Promise<void> {
  const { companyId } = await loadList(db, id);
  // A refusal is returned and not thrown, so that the preview keeps what the review found.
  const objection = await db.transaction(async (transaction) => {
    // Only this lowers a budget, so a company's confirmations taking turns keeps it from going negative.
    await transaction
      .select()
      .from(companies)
      .where(eq(companies.id, companyId))
      .for('no key update');
    const [stored] = await transaction
      .select()
      .from(giftLists)
      .where(eq(giftLists.id, id))
      .for('no key update');
    if (found(stored).status !== 'Draft') return null;

    const list = await review(transaction, stored!);
    const company = await readCompany(transaction, companyId);
    const refusal = checkList(list, expectedAmount, company.budget);
    if (refusal) return refusal;

    const at = clock.now();
    await takeNumbers(transaction, list, at);
    await transaction.update(giftLists).set({ status: 'Sending' }).where(eq(giftLists.id, id));
    const details = {
      company: company.name,
      title: list.occasion,
      count: list.giftCount,
      amount: list.amount,
    };
    await logAction(transaction, {
      operatorId,
      action: 'sendGiftList',
      subjectId: id,
      details,
      at,
    });
    return null;
  });
  ensure(objection);
}
