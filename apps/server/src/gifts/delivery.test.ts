import { DAY_MS } from '@voucher/core';
import { and, eq, sum } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { leg, post } from '../ledger/post';
import { entries } from '../ledger/tables';
import { newId } from '../platform/ids';
import { phoneLock } from '../platform/operation';
import { newPhone, useWorld } from '../testing/harness';
import { sendCompanyGift } from './delivery';
import { holderWallets, loadHolders } from './holders';

const world = await useWorld();

/** Buys exactly the budget that the gifts need, and sends them in one operation. */
function sendAsCompany(company, recipients) {
  const phones = recipients.map(({ phone }) => phone);
  return world.context.runner.run({
    lane: 'test',
    names: phones.map(phoneLock),
    wallets: [],
    moreWallets: (reader) => holderWallets(reader, phones),
    load: (reader) => loadHolders(reader, phones),
    decide(books, holders) {
      const budget = 1000 * recipients.length;
      post(books, newId(), 'buyBudget', [
        leg('companyPayments', company.id, -budget),
        leg('company', company.id, budget),
      ]);
      for (const { name, phone } of recipients)
        sendCompanyGift(
          books,
          company,
          { id: newId(), recipientName: name, recipientPhone: phone, amount: 1000, message: '' },
          holders,
        );
    },
  });
}

test("a company's gifts are claimed like a user's, and the rest return to its budget", async () => {
  const company = { id: newId(), name: '한빛상사' };
  const budget = async () => {
    const inBudget = and(eq(entries.account, 'company'), eq(entries.ownerId, company.id));
    return Number(
      (
        await world.db
          .select({ won: sum(entries.amount) })
          .from(entries)
          .where(inBudget)
      )[0].won,
    );
  };
  const member = await world.signUp();
  const strangers = Array.from({ length: 450 }, () => ({ name: '박철수', phone: newPhone() }));
  await sendAsCompany(company, [member, { name: '다른 이름', phone: member.phone }, ...strangers]);

  const { items } = await member.call('GET /new-gifts');
  expect(items).toMatchObject([{ senderId: null, senderName: '한빛상사', unspent: 1000 }]);
  expect((await (await world.signUp(strangers[0])).wallet()).balance).toBe(1000);
  expect(await budget()).toBe(1000);

  await world.advance(30 * DAY_MS);
  expect(await budget()).toBe(450_000);
});
