import { newPhone, type LinkedAccount, type User } from '@voucher/sandbox/client/index';
import { signInOperator, type Operator } from '@voucher/sandbox/client/operator';
import { insertShop, type Shop } from '@voucher/sandbox/shops';
import type { Stage } from './stage';

const RESIDENTS = 8;
const SHOPS = 2;

/** A user, with what they asked for and were told. Amounts are the asked ones, by record id. */
export interface Resident {
  user: User;
  account: LinkedAccount;
  openingBankBalance: number;
  topUps: Map<string, number>;
  payments: Map<string, { amount: number; shop: Shop }>;
  gifts: Map<string, { amount: number; to?: Resident }>;
  /** The top-up of each accepted cancel or refund. */
  payBacks: string[];
}

/** Few people, so that their requests collide. */
export interface Town {
  residents: Resident[];
  shops: Shop[];
  operator: Operator;
  unregisteredPhone: string;
}

export async function foundTown({ client, sandbox: { context } }: Stage): Promise<Town> {
  async function moveIn(): Promise<Resident> {
    const user = await client.signUp();
    const account = await user.account();
    const openingBankBalance = await client.bankBalance(account);
    const told = { topUps: new Map(), payments: new Map(), gifts: new Map(), payBacks: [] };
    return { user, account, openingBankBalance, ...told };
  }
  const residents = await Promise.all(Array.from({ length: RESIDENTS }, moveIn));
  const shops = await Promise.all(
    residents
      .slice(0, SHOPS)
      .map(({ user, account }) => insertShop(context, user, { payoutAccountId: account.id })),
  );
  const operator = await signInOperator({ context, transport: client.transport });
  return { residents, shops, operator, unregisteredPhone: newPhone() };
}
