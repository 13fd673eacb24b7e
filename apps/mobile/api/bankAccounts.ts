import { queryOptions } from '@tanstack/react-query';
import type { BankAccount, RouteInput } from '@voucher/core/api';
import { call } from './client';
import { keptOffline, queryClient } from './queryClient';

export const bankAccountsQuery = queryOptions({
  queryKey: ['bankAccounts'],
  queryFn: async () => (await call('GET /bank-accounts')).items,
  ...keptOffline,
});

/** Reads the list again after a failure too: a change whose reply was lost may have been made. */
function refreshingList<Reply>(change: Promise<Reply>): Promise<Reply> {
  return change.finally(() => queryClient.invalidateQueries(bankAccountsQuery));
}

export function addBankAccount(
  body: RouteInput<'POST /bank-accounts'>['body'],
): Promise<BankAccount> {
  return refreshingList(call('POST /bank-accounts', { body }));
}

export function changeBankAccount(
  id: string,
  body: RouteInput<'PATCH /bank-accounts/:id'>['body'],
): Promise<BankAccount> {
  return refreshingList(call('PATCH /bank-accounts/:id', { params: { id }, body }));
}

export function deleteBankAccount(id: string): Promise<void> {
  return refreshingList(call('DELETE /bank-accounts/:id', { params: { id } }));
}
