import type { Feature } from '../platform/serve';
import { addAccount } from './add';
import { changeAccount, deleteAccount } from './change';
import { loadAccounts, toBankAccount } from './records';

export const bankAccountsFeature: Feature = {
  routes(serve, context) {
    serve('GET /bank-accounts', async ({ caller }) => {
      const accounts = await loadAccounts(context.db, caller.userId);
      return {
        items: accounts.map((account) => toBankAccount(account, accounts)),
        nextCursor: null,
      };
    });
    serve('POST /bank-accounts', ({ caller, body }) => addAccount(context, caller.userId, body));
    serve('PATCH /bank-accounts/:id', (call) => changeAccount(context, call.caller.userId, call));
    serve('DELETE /bank-accounts/:id', ({ caller, params }) =>
      deleteAccount(context, caller.userId, params.id),
    );
  },
};
