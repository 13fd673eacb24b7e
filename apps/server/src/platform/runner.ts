import type { Pool } from 'pg';
import type { Clock } from './clock';
import type { Operation } from './operation';
import { runTogether, type AnyOperation, type Outcome } from './transaction';

const MAX_GROUP_SIZE = 100;
const TRANSACTIONS_PER_LANE = 2;

/** The one way in which money moves. It resolves once the operation's writes are committed. */
export interface Runner {
  run<Loaded, Result>(operation: Operation<Loaded, Result>): Promise<Result>;
}

interface Waiting {
  operation: AnyOperation;
  /** Its names and wallets. */
  claims: string[];
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Lane {
  queue: Waiting[];
  transactions: number;
}

/**
 * Operations that arrive while their lane is busy commit together, which shares the round trips
 * and the disk flush. None waits for company: on a quiet server each runs alone, at once.
 */
export function createRunner(pool: Pool, clock: Clock): Runner {
  const lanes = new Map<string, Lane>();
  // The database's locks keep the books right. This only keeps a group from waiting on one of them.
  const claimed = new Set<string>();
  let isScheduled = false;

  function schedule(): void {
    if (isScheduled) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      for (const lane of lanes.values()) dispatch(lane);
    });
  }

  function dispatch(lane: Lane): void {
    while (lane.transactions < TRANSACTIONS_PER_LANE) {
      const group: Waiting[] = [];
      lane.queue = lane.queue.filter((waiting) => {
        if (group.length === MAX_GROUP_SIZE || waiting.claims.some((claim) => claimed.has(claim)))
          return true;
        for (const claim of waiting.claims) claimed.add(claim);
        group.push(waiting);
        return false;
      });
      if (group.length === 0) return;

      lane.transactions++;
      void commit(lane, group).finally(() => {
        for (const { claims } of group) for (const claim of claims) claimed.delete(claim);
        lane.transactions--;
        schedule();
      });
    }
  }

  async function commit(lane: Lane, group: Waiting[]): Promise<void> {
    let outcomes: Outcome[];
    try {
      outcomes = await runTogether(
        pool,
        clock,
        group.map(({ operation }) => operation),
      );
    } catch (error) {
      if (group.length === 1) return group[0]!.reject(error);
      // Halving finds a bad operation without failing its neighbours. If the commit did happen and
      // only its reply was lost, each operation finds its own key or status and moves nothing.
      const middle = group.length >> 1;
      await commit(lane, group.slice(0, middle));
      return commit(lane, group.slice(middle));
    }
    lane.queue.unshift(...group.filter((_, index) => outcomes[index] === 'deferred'));
    outcomes.forEach((outcome, index) => {
      if (outcome === 'deferred') return;
      if ('refused' in outcome) group[index]!.reject(outcome.refused);
      else group[index]!.resolve(outcome.result);
    });
  }

  return {
    run: <Loaded, Result>(operation: Operation<Loaded, Result>) =>
      new Promise<Result>((resolve, reject) => {
        if (!lanes.has(operation.lane)) lanes.set(operation.lane, { queue: [], transactions: 0 });
        const claims = [...(operation.names ?? []), ...operation.wallets];
        lanes.get(operation.lane)!.queue.push({ operation, claims, resolve, reject });
        schedule();
      }),
  };
}
