import { randomInt, randomUUID } from 'node:crypto';
import type { Confirmation, MoneyCall, RouteReply } from '@voucher/core/api';
import type { AccountId } from '../stand-ins/bank-records';
import type { Device } from './device';

export interface Person {
  name: string;
  phone: string;
  birthDate: string;
  password: string;
}

export type LinkedAccount = RouteReply<'POST /bank-accounts'> & AccountId;

/** A signed-up user on an enrolled device. */
export interface User extends Device, Person {
  id: string;
  auth: Confirmation;
  /** A fresh key and the password, to spread into a money call's body. */
  money(): MoneyCall;
  wallet(): Promise<RouteReply<'GET /wallet'>>;
  addAccount(account?: Partial<AccountId>): Promise<LinkedAccount>;
  /** The first account that `addAccount` linked. One is linked if there is none. */
  account(): Promise<LinkedAccount>;
  topUp(faceAmount: number, account?: { id: string }): Promise<RouteReply<'POST /top-ups'>>;
  pay(shop: { merchantCode: string }, price: number): Promise<RouteReply<'POST /payments'>>;
  gift(
    to: Pick<Person, 'name' | 'phone'>,
    amount: number,
    message?: string,
  ): Promise<RouteReply<'POST /gifts'>>;
}

export function userOf(device: Device, person: Person & { id: string }): User {
  const { call, deviceSecret } = device;
  const auth = { method: 'password', credential: person.password, deviceSecret } as const;
  const money = (): MoneyCall => ({ idempotencyKey: randomUUID(), auth });
  let firstAccount: LinkedAccount | undefined;

  const addAccount: User['addAccount'] = async (wanted) => {
    const body = { bankCode: '004', accountNumber: String(randomInt(1e11, 9e11)), ...wanted };
    const linked = { ...(await call('POST /bank-accounts', { body })), ...body };
    firstAccount ??= linked;
    return linked;
  };
  const account: User['account'] = async () => firstAccount ?? addAccount();

  return {
    ...device,
    ...person,
    auth,
    money,
    addAccount,
    account,
    wallet: () => call('GET /wallet'),
    topUp: async (faceAmount, from) =>
      call('POST /top-ups', {
        body: { ...money(), accountId: (from ?? (await account())).id, faceAmount },
      }),
    pay: ({ merchantCode }, price) =>
      call('POST /payments', { body: { ...money(), merchantCode, price } }),
    gift: ({ name, phone }, amount, message) =>
      call('POST /gifts', {
        body: { ...money(), recipientName: name, recipientPhone: phone, amount, message },
      }),
  };
}
