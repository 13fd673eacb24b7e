import type { BankAccount, ParsedInput } from '@voucher/core/api';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { refuse } from '../platform/refused';
import { topUps } from '../top-ups/tables';
import { transfers } from '../transfers/tables';
import { loadAccounts, ownAccount, toBankAccount, updateAccount, usableAccount } from './records';

export function changeAccount(
  { runner }: Context,
  userId: string,
  { params: { id }, body }: ParsedInput<'PATCH /bank-accounts/:id'>,
): Promise<BankAccount> {
  return runner.run({
    lane: 'bankAccounts',
    wallets: [userId],
    load: ({ db }) => loadAccounts(db, userId),
    decide(books, accounts) {
      const account = body.isDefault ? usableAccount(accounts, id) : ownAccount(accounts, id);
      const { nickname = account.nickname, isDefault: preferred = account.preferred } = body;
      if (body.isDefault)
        for (const former of accounts.filter((each) => each.preferred))
          updateAccount(books, former.id, { preferred: false });
      updateAccount(books, id, { nickname, preferred });

      const changed = { ...account, nickname, preferred };
      return toBankAccount(changed, preferred ? [changed] : accounts);
    },
  });
}

export function deleteAccount({ runner }: Context, userId: string, id: string): Promise<void> {
  return runner.run({
    lane: 'bankAccounts',
    wallets: [userId],
    load: ({ db }) =>
      Promise.all([
        loadAccounts(db, userId),
        db
          .select({ id: transfers.id })
          .from(transfers)
          // A literal, so that the runner's generic plan can use the index on pending transfers.
          .where(and(eq(transfers.accountId, id), sql`${transfers.status} = 'Pending'`))
          .limit(1),
        db
          .select({ id: topUps.id })
          .from(topUps)
          .where(
            and(eq(topUps.userId, userId), eq(topUps.accountId, id), eq(topUps.status, 'Held')),
          ),
      ]),
    decide(books, [accounts, [underWay], [held]]) {
      ownAccount(accounts, id);
      if (underWay || held) refuse('ACCOUNT_IN_USE');
      updateAccount(books, id, { deletedAt: books.now });
    },
  });
}
