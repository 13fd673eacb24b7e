import { AFTER_RESET_LIMIT_WON, resetLimitEnd, type Refusal } from '@voucher/core';
import type { Lookup } from '../platform/lookups';
import type { LockedReader } from '../platform/operation';

/** What can still be paid or gifted after a password reset; null when no limit applies. */
export type ResetAllowance = { leftWon: number; until: Date } | null;

const spentSinceReset: Lookup<{ spent: number }> = {
  name: 'spent since reset',
  text: `select user_id as key,
           (select coalesce(sum(amount), 0) from payments
            where user_id = w.user_id and created_at >= password_reset_at and status in ('Approved', 'Held'))
           + (select coalesce(sum(amount), 0) from gifts
              where sender_id = w.user_id and created_at >= password_reset_at and status <> 'Returned') spent
         from wallets w where user_id = any($1::uuid[])`,
};

export async function loadResetAllowance(
  reader: LockedReader,
  userId: string,
): Promise<ResetAllowance> {
  const until = resetLimitEnd((await reader.wallet(userId)).passwordResetAt, reader.now);
  if (!until) return null;
  const [row] = await reader.find(spentSinceReset, userId);
  return { leftWon: Math.max(0, AFTER_RESET_LIMIT_WON - row!.spent), until };
}

export function checkResetAllowance(allowance: ResetAllowance, amount: number): Refusal | null {
  return allowance && amount > allowance.leftWon
    ? {
        code: 'RESET_LIMIT',
        details: { remaining: allowance.leftWon, until: allowance.until.toISOString() },
      }
    : null;
}
