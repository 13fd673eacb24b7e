import type { HistoryItem } from '@voucher/core/api';
import type { User } from '@voucher/sandbox/client/index';

/** Every page. One request brings what twenty reads of single records would. */
export async function readHistory(user: User, type?: HistoryItem['type']): Promise<HistoryItem[]> {
  const items: HistoryItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await user.call('GET /history', { query: { type, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
