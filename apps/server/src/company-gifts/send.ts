import { SECOND_MS, sumOf } from '@voucher/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { sendCompanyGift } from '../gifts/delivery';
import { holderWallets, loadHolders } from '../gifts/holders';
import type { Job } from '../platform/jobs';
import { phoneLock } from '../platform/operation';
import { loadList } from './lists';
import { rowsToSend } from './occasions';
import { companies, giftListRows, giftLists } from './tables';

/** A recipient who is paying at that moment waits for one part at most. */
const ROWS_A_PART = 250;

export const sendGiftLists: Job = {
  name: 'send company gifts',
  everyMs: SECOND_MS,
  async run({ db, runner }) {
    const [next] = await db
      .select({ list: giftLists, company: { id: companies.id, name: companies.name } })
      .from(giftLists)
      .innerJoin(companies, eq(companies.id, giftLists.companyId))
      .where(sql`${giftLists.status} = 'Sending'`)
      .orderBy(giftLists.createdAt)
      .limit(1);
    if (!next) return false;

    const { list, company } = next;
    const rows = await db
      .select()
      .from(giftListRows)
      .where(and(rowsToSend(list.id), gt(giftListRows.row, list.sentThroughRow)))
      .orderBy(giftListRows.row)
      .limit(ROWS_A_PART);
    const phones = rows.map(({ phone }) => phone);

    await runner.run({
      lane: 'companyGifts',
      names: [`gift list:${list.id}`, ...phones.map(phoneLock)],
      wallets: [],
      moreWallets: (reader) => holderWallets(reader, phones),
      load: (reader) => Promise.all([loadList(reader.db, list.id), loadHolders(reader, phones)]),
      decide(books, [current, holders]) {
        // Another server has sent this part.
        if (current.sentThroughRow !== list.sentThroughRow) return;

        for (const { giftId, name, phone, amount, message } of rows) {
          const gift = {
            id: giftId,
            recipientName: name,
            recipientPhone: phone,
            amount: amount!,
            message,
          };
          sendCompanyGift(books, company, gift, holders);
        }
        const sentCount = list.sentCount + rows.length;
        const progress = {
          sentCount,
          sentThroughRow: rows.at(-1)!.row,
          sentAmount: list.sentAmount + sumOf(rows, ({ amount }) => amount!),
          status: sentCount === list.giftCount ? ('Sent' as const) : list.status,
        };
        books.write((db) => db.update(giftLists).set(progress).where(eq(giftLists.id, list.id)));
      },
    });
    return true;
  },
};
