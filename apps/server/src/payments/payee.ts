import type { Refusal } from '@voucher/core';
import type { Payee } from '@voucher/core/api';
import type { merchants } from '../merchants/tables';
import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';
import { refuse } from '../platform/refused';

/** A merchant, with all that a payment needs to know of it. */
export interface Shop extends Payee, Pick<typeof merchants.$inferSelect, 'ownerId' | 'status'> {
  /** The owner and the active staff. */
  memberIds: string[];
}

const iso = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function shopsBy(column: string, type: string): Lookup<Shop> {
  return {
    name: `shops by ${column}`,
    text: `select ${column} as key, id, merchant_code "merchantCode", name, category, address, owner_id "ownerId", status,
             to_json(array(select user_id from employees where merchant_id = m.id and status = 'Active')) "memberIds",
             to_json(array(select json_build_object('id', id, 'merchantId', merchant_id, 'title', title, 'benefitType', benefit_type,
                                    'value', value, 'startsAt', ${iso('starts_at')}, 'endsAt', ${iso('ends_at')})
                           from promotions where merchant_id = m.id and starts_at <= $2 and ends_at > $2)) promotions
           from merchants m where ${column} = any($1::${type}[])`,
  };
}

const shopsByCode = shopsBy('merchant_code', 'text');
const shopsById = shopsBy('id', 'uuid');

export type ShopAddress = { merchantCode: string } | { merchantId: string };

export async function loadShop(
  { find }: Pick<Reader, 'find'>,
  address: ShopAddress,
): Promise<Shop> {
  const [shop] = await ('merchantCode' in address
    ? find(shopsByCode, address.merchantCode)
    : find(shopsById, address.merchantId));
  return shop ?? refuse('MERCHANT_NOT_FOUND');
}

export function checkPayee(shop: Shop, userId: string): Refusal | null {
  if (shop.status !== 'Approved') return { code: 'MERCHANT_UNAVAILABLE' };
  // An owner who paid their own shop would turn the discount into cash.
  return shop.ownerId === userId ? { code: 'OWN_MERCHANT' } : null;
}
