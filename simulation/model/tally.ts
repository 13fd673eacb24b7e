import type { Scheme } from '../scheme';
import type { Town } from '../town';

/** Where one town's money should be. Wallets and changes at the bank are by user id. */
export interface Tally {
  scheme: Scheme;
  town: Town;
  wallets: Map<string, number>;
  banks: Map<string, number>;
  problems: string[];
}

export function add<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}
