import type { PgTable } from 'drizzle-orm/pg-core';
import type { wallets } from '../ledger/tables';
import type { BulkWrite } from './bulk-write';
import type { Statement } from './changes';
import type { Queries } from './database';
import type { Find } from './lookups';

export type LockedWallet = Readonly<typeof wallets.$inferSelect>;

/** Reads inside the operation's transaction. */
export interface Reader {
  readonly now: Date;
  readonly db: Queries;
  find: Find;
}

export interface LockedReader extends Reader {
  wallet(userId: string): Promise<LockedWallet>;
}

/** Collects writes. They commit together if `decide` returns, and none does if it throws. */
export interface Books {
  readonly now: Date;
  /** As it stood when the operation locked it. Throws for a wallet that it did not lock. */
  wallet(userId: string): LockedWallet;
  insert<Table extends PgTable>(table: Table, row: Table['$inferInsert']): void;
  /** Runs after all inserts. */
  writeBulk<Row>(bulk: BulkWrite<Row>, row: Row): void;
  /** Runs last. Build the statement, and do not await it. */
  write(statement: Statement): void;
  /** Runs a step, and drops only that step's writes if it throws. */
  attempt<Result>(step: () => Result): Result;
}

/** Lock, load, decide, write. It may run more than once before it commits, so it has no other effects. */
export interface Operation<Loaded, Result> {
  /** Each lane has a queue of its own, so that a rush in one cannot hold up another. */
  lane: string;
  /** Other things to lock, before any wallet: a phone number, a company's budget. */
  names?: string[];
  wallets: string[];
  /** Finds further wallets to lock. It runs under the names' locks only, so `load` must read again. */
  moreWallets?(reader: Reader): Promise<string[]>;
  load(reader: LockedReader): Promise<Loaded>;
  decide(books: Books, loaded: Loaded): Result;
}

/** A gift and a sign-up both take this, so that neither misses the other. */
export function phoneLock(phone: string): string {
  return `phone:${phone}`;
}
