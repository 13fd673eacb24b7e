import { AFTER_RESET_LIMIT_WON, resetLimitEnd, type ResetAllowance } from '@voucher/core';
import type { Lookup } from '../platform/lookups';
import type { LockedReader, Reader } from '../platform/operation';

const spentSinceReset: Lookup<{ spent: number }> = {
  name: 'spent since reset',
  text: `select user_id as key,
           (select coalesce(sum(amount), 0) from payments
            where user_id = w.user_id and created_at >= password_reset_at and status in ('Approved', 'Held'))
           + (select coalesce(sum(amount), 0) from gifts
              where sender_id = w.user_id and created_at >= password_reset_at and status <> 'Returned') spent
         from wallets w where user_id = any($1::uuid[])`,
};

export async function readResetAllowance(
  { find, now }: Pick<Reader, 'find' | 'now'>,
  userId: string,
  passwordResetAt: Date | null,
): Promise<ResetAllowance> {
  const until = resetLimitEnd(passwordResetAt, now);
  if (!until) return null;
  const [row] = await find(spentSinceReset, userId);
  return { remaining: Math.max(0, AFTER_RESET_LIMIT_WON - row!.spent), until: until.toISOString() };
}

export async function loadResetAllowance(
  reader: LockedReader,
  userId: string,
): Promise<ResetAllowance> {
  return readResetAllowance(reader, userId, (await reader.wallet(userId)).passwordResetAt);
}
