import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BankAccount } from '@voucher/core/api';
import { useState } from 'react';
import { bankAccountsQuery } from '@/api/bankAccounts';

export interface AccountChoice {
  query: UseQueryResult<BankAccount[]>;
  /** Undefined while the list loads, and when no account is usable. */
  account: BankAccount | undefined;
  choose(id: string): void;
  /** Opens the form. The account added there becomes the choice. */
  add(): void;
}

/** One of the user's verified accounts: the one picked, or else `initialId`, or else the default. */
export function useAccountChoice(initialId?: string | null): AccountChoice {
  const navigation = useNavigation();
  const query = useQuery(bankAccountsQuery);
  const [picked, setPicked] = useState<{ id?: string; idsBeforeAdding?: string[] }>({});

  const usable = query.data?.filter(({ verified }) => verified) ?? [];
  const account =
    usable.find(({ id }) => picked.idsBeforeAdding?.includes(id) === false) ??
    usable.find(({ id }) => id === (picked.id ?? initialId)) ??
    usable.find(({ isDefault }) => isDefault);

  return {
    query,
    account,
    choose: (id) => setPicked({ id }),
    add() {
      setPicked({ id: account?.id, idsBeforeAdding: usable.map(({ id }) => id) });
      navigation.navigate('AddBankAccount');
    },
  };
}
