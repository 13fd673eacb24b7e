import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '@voucher/server';
import type { Books } from '@voucher/server/platform/operation';
import { createClient, type Client, type User } from '../client';
import { writeUnlocked } from './write';
import { startSandbox, type Sandbox, type SandboxOptions } from '../sandbox';
import { insertShop, type Shop, type ShopPlan } from '../shops';

const ERROR_LEVEL = 50;

/** A Tuesday morning, far from the end of a day or a month. */
export const START_TIME = new Date('2026-03-10T10:00:00+09:00');

export type WorldOptions = Omit<SandboxOptions, 'dataDir' | 'log'>;

/** A throw-away sandbox, and a client for it. */
export interface World extends Client, Pick<Sandbox, 'url' | 'context' | 'advance' | 'close'> {
  sandbox: Sandbox;
  db: Sandbox['context']['db'];
  /** Every line that the server has logged. Errors are printed too. */
  logs: string[];
  now(): Date;
  /** Moves the clock forwards or back, and runs the jobs that are then due. */
  setTime(time: Date | string): Promise<void>;
  runJobs(): Promise<void>;
  /** Commits writes that need no lock. */
  write(decide: (books: Books) => void): Promise<void>;
  /** Without `owner`, a new user owns it. */
  addShop(plan?: ShopPlan & { owner?: User }): Promise<Shop>;
  /** What the audit finds wrong with the books. */
  auditProblems(): Promise<string[]>;
}

/** `prepare` may fill the data directory before the sandbox opens it. */
export async function startWorld(
  options: WorldOptions,
  prepare?: (dataDir: string) => Promise<void>,
): Promise<World> {
  const logs: string[] = [];
  function write(line: string): void {
    logs.push(line);
    if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
  }
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-data-'));
  await prepare?.(dataDir);
  const sandbox = await startSandbox({ ...options, dataDir, log: createLog({ write }, 'debug') });
  const { url, context, clock, advance } = sandbox;
  const client = createClient({ url });

  return {
    ...client,
    sandbox,
    url,
    context,
    db: context.db,
    logs,
    advance,
    now: clock.now,
    setTime: (time) => advance(new Date(time).getTime() - clock.now().getTime()),
    runJobs: () => advance(0),
    write: (decide) => writeUnlocked(context, decide),
    addShop: async ({ owner, ...plan } = {}) =>
      insertShop(context, owner ?? (await client.signUp({ name: '김사장' })), plan),
    auditProblems: async () =>
      (await client.control<{ problems: string[] }>('GET /audit')).problems,
    async close() {
      await sandbox.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
