import type { Draw, Lot } from '@voucher/core';
import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';

const openLots: Lookup<Lot> = {
  name: 'open lots',
  text: `select user_id as key, id, kind, face, used, reserved, refunded, created_at "createdAt"
         from lots where user_id = any($1::uuid[]) and open`,
};

const draws: Lookup<Draw> = {
  name: 'draws',
  text: `select record_id as key, lot_id "lotId", -amount amount
         from entries where record_id = any($1::uuid[]) and account = 'wallet' and amount < 0 order by line`,
};

/** The lots that have something left. */
export function loadLots({ find }: Pick<Reader, 'find'>, userId: string): Promise<Lot[]> {
  return find(openLots, userId);
}

/** What a payment or gift took from each lot. */
export function loadDraws({ find }: Pick<Reader, 'find'>, recordId: string): Promise<Draw[]> {
  return find(draws, recordId);
}
