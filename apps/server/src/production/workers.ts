import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@voucher/core';
import type { Logger } from 'pino';
import { StartUpError } from './start-up-error';

export interface Running {
  port: number;
  /** Finishes the requests and jobs under way. */
  close(): Promise<void>;
}

function fork(): Promise<number> {
  return new Promise((resolve, reject) => {
    cluster
      .fork()
      .once('listening', ({ port }) => resolve(port))
      .once('exit', () => reject(new StartUpError('A worker process could not start.')));
  });
}

/** Runs this same command in several processes that share one port, and replaces any that dies. */
export async function startWorkers(count: number, log: Logger): Promise<Running> {
  // The first goes alone, so that a mistake in the settings is reported once.
  const port = await fork();
  await Promise.all(Array.from({ length: count - 1 }, fork));

  let isClosing = false;
  async function replace(worker: Worker): Promise<void> {
    log.error({ worker: worker.process.pid }, 'A worker process ended, and will be replaced');
    await sleep(SECOND_MS);
    if (!isClosing) cluster.fork();
  }
  cluster.on('exit', replace);

  return {
    port,
    async close() {
      isClosing = true;
      cluster.off('exit', replace);
      const workers = Object.values(cluster.workers!) as Worker[];
      for (const worker of workers) worker.process.kill('SIGTERM');
      await Promise.all(workers.map((worker) => once(worker, 'exit')));
    },
  };
}
