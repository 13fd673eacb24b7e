import type { Lookup } from '../platform/lookups';
import type { Reader } from '../platform/operation';

/** Who is registered with a number. The answer stands only under the number's lock. */
export interface Holder {
  userId: string;
  name: string;
}

/** By phone number. */
export type Holders = ReadonlyMap<string, Holder>;

const holders: Lookup<Holder & { key: string }> = {
  name: 'holders of numbers',
  text: `select phone as key, id "userId", name from users where phone = any($1::text[]) and name is not null`,
};

export async function loadHolders({ find }: Reader, phones: readonly string[]): Promise<Holders> {
  const rows = await Promise.all(phones.map((phone) => find(holders, phone)));
  return new Map(rows.flat().map((holder) => [holder.key, holder]));
}

/** For an operation's `moreWallets`. */
export async function holderWallets(reader: Reader, phones: readonly string[]): Promise<string[]> {
  return [...(await loadHolders(reader, phones)).values()].map(({ userId }) => userId);
}
