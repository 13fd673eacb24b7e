import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@voucher/core/api';
import { newCardNumber } from '@voucher/sandbox/card-terminal/network';
import { newPhone, type LinkedAccount, type User } from '@voucher/sandbox/client/index';
import { insertShop, type Shop } from '@voucher/sandbox/shops';
import type { Offer } from './model/arithmetic';
import type { Scheme } from './scheme';
import type { Stage } from './stage';

const RESIDENTS = 8;
const SHOPS = 2;
const OPENING_BUDGET = 50_000;

export const RIGHT_NAME = '홍길동';

export type TownShop = Shop & { offers: Offer[]; mallKey: string };

export interface AskedGift {
  name: string;
  phone: string;
  amount: number;
}

export interface AskedPayment {
  shop: TownShop;
  /** The price less the promotion, as the model works it out. */
  amount: number;
  day: number;
  isCancelled?: boolean;
}

export interface Swipe {
  message: RouteInput<'POST /card-network/authorize'>['body'];
  payment: AskedPayment;
}

/** A user, with what they asked for and were granted, by record id. */
export interface Resident {
  user: User;
  account: LinkedAccount;
  openingBankBalance: number;
  cardNumber: string;
  topUps: Map<string, { face: number; discountBps: number }>;
  payments: Map<string, AskedPayment>;
  /** Those of the payments that the card made. */
  swipes: Map<string, Swipe>;
  gifts: Map<string, AskedGift & { isTakenBack?: boolean }>;
  /** The top-up of each accepted cancel or refund. */
  payBacks: string[];
}

export interface Company {
  id: string;
  bought: number;
  /** The confirmed ones. */
  lists: Map<string, { occasion: string; gifts: AskedGift[] }>;
}

/** Few people, so that their requests collide. */
export interface Town {
  residents: Resident[];
  /** Those who signed up while gifts were sent to them. They only receive. */
  newcomers: Resident[];
  /** The number that signs up next. */
  awaitedPhone: string;
  isAwaitedSigningUp?: boolean;
  shops: TownShop[];
  company: Company;
}

export async function moveIn({ client }: Stage, phone = newPhone()): Promise<Resident> {
  const user = await client.signUp({ name: RIGHT_NAME, phone });
  const account = await user.account();
  const openingBankBalance = await client.bankBalance(account);
  const cardNumber = newCardNumber();
  await user.call('POST /cards', { body: { ...user.money(), cardNumber } });
  const asked = {
    topUps: new Map(),
    payments: new Map(),
    swipes: new Map(),
    gifts: new Map(),
    payBacks: [],
  };
  return { user, account, openingBankBalance, cardNumber, ...asked };
}

async function openShop(
  stage: Stage,
  { operator }: Scheme,
  { user, account }: Resident,
): Promise<TownShop> {
  const shop = await insertShop(stage.sandbox.context, user, { payoutAccountId: account.id });
  const body = { merchantCode: shop.merchantCode, mallUrl: 'https://mall.example/' };
  const { key } = await operator.call('POST /operator/malls', { body });
  return { ...shop, offers: [], mallKey: key };
}

async function foundCompany({ operator }: Scheme): Promise<Company> {
  const { id } = await operator.call('POST /operator/companies', { body: { name: randomUUID() } });
  await operator.call('POST /operator/companies/:id/budget', {
    params: { id },
    body: { idempotencyKey: randomUUID(), amount: OPENING_BUDGET },
  });
  return { id, bought: OPENING_BUDGET, lists: new Map() };
}

export async function foundTown(stage: Stage, scheme: Scheme): Promise<Town> {
  const residents = await Promise.all(Array.from({ length: RESIDENTS }, () => moveIn(stage)));
  const shops = await Promise.all(
    residents.slice(0, SHOPS).map((owner) => openShop(stage, scheme, owner)),
  );
  const company = await foundCompany(scheme);
  return { residents, newcomers: [], awaitedPhone: newPhone(), shops, company };
}
