import type { MoneyCall } from '@voucher/core/api';
import type { Context } from '../platform/context';
import { runKeyed, type KeyedResult, type RecordOperation } from '../platform/idempotency';
import type { Caller } from '../sign-in/guard';
import { confirm } from './confirm';

export interface MoneyOperation<Loaded, Made extends { id: string }> extends Omit<
  RecordOperation<Loaded, Made>,
  'request'
> {
  /** What the route's address says and its body does not, such as `['refund', topUpId]`. */
  target?: unknown;
}

/** Runs what a user asks for and confirms: key, lock, load, confirm, decide, write. */
export function runMoneyCall<Loaded, Made extends { id: string }>(
  context: Context,
  caller: Caller,
  { idempotencyKey, auth, ...contents }: MoneyCall,
  operation: MoneyOperation<Loaded, Made>,
): Promise<KeyedResult<Made>> {
  return runKeyed(
    context,
    {
      userId: caller.userId,
      key: idempotencyKey,
      admit: (books) => confirm(books, context.keys, caller, auth),
    },
    { request: [operation.target, contents], ...operation },
  );
}
