import type { Context } from '@voucher/server';
import type { Books } from '@voucher/server/platform/operation';

/** Commits writes that need no lock, such as made-up people. */
export function writeUnlocked<Result>(
  { runner }: Context,
  decide: (books: Books) => Result,
): Promise<Result> {
  return runner.run({ lane: 'unlocked', wallets: [], load: async () => undefined, decide });
}
