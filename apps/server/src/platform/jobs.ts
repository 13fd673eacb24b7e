import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';

/** Every server runs every job, so a job must be safe to run twice at once. The tables are the queues. */
export interface Job {
  name: string;
  /** How long to rest when there is nothing to do. */
  everyMs: number;
  /** Does one bounded piece of the work that is due. True means that it did some, and there may be more. */
  run(context: Context): Promise<boolean>;
}

export interface Jobs {
  start(): void;
  /** Runs every job until none has anything due. */
  runDue(): Promise<void>;
  /** Waits for the pieces under way. */
  stop(): Promise<void>;
}

export function createJobs(context: Context, jobs: readonly Job[]): Jobs {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);
  const lastRuns = new Map<Job, Promise<boolean>>();
  let loops: Promise<void>[] = [];

  // Runs take turns, so that `runDue` does not return while the loop still holds leased work.
  function runOnce(job: Job): Promise<boolean> {
    const run = (): Promise<boolean> => job.run(context);
    const next = lastRuns.get(job)?.then(run, run) ?? run();
    lastRuns.set(job, next);
    return next;
  }

  async function loop(job: Job): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      const didWork = await runOnce(job).catch((error: unknown) =>
        context.log.error({ err: error, job: job.name }, 'A job failed'),
      );
      if (!didWork) await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    start: () => void (loops = jobs.map(loop)),
    async runDue() {
      for (let didWork = true; didWork;) {
        didWork = false;
        for (const job of jobs) while (await runOnce(job)) didWork = true;
      }
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
