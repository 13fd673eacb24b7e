import type { HistoryItem } from '@voucher/core/api';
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

/** Gives what was asked with its final status. A record that only one side knows is a problem. */
export function withStatus<Asked>(
  { problems }: Tally,
  asked: Map<string, Asked>,
  listed: HistoryItem[],
): (Asked & Pick<HistoryItem, 'id' | 'status'>)[] {
  for (const { id, kind } of listed)
    if (!asked.has(id)) problems.push(`Nobody was told of ${kind} ${id}`);
  return [...asked].flatMap(([id, each]) => {
    const items = listed.filter((item) => item.id === id);
    if (items.length !== 1) problems.push(`Record ${id} is listed ${items.length} times`);
    return items.map(({ status }) => ({ ...each, id, status }));
  });
}
