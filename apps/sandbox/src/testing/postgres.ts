import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { migrate } from '@voucher/server/platform/migrate';
import { isRoot, postgresProgram } from './programs';

const run = promisify(execFile);

export interface Postgres {
  /** Reaches the `postgres` database, through a socket in a private folder. */
  url: string;
  /** Cuts every connection, and keeps the data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its data. */
  close(): Promise<void>;
}

/** PostgreSQL will not run as root. */
function unprivilegedUser(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throw-away PostgreSQL. Unless `durable`, a commit does not wait for the disk. */
export async function startPostgres({
  durable = false,
  settings = {},
}: { durable?: boolean; settings?: Record<string, string | number> } = {}): Promise<Postgres> {
  const folder = await mkdtemp(join(tmpdir(), 'voucher-pg-'));
  const user = isRoot ? unprivilegedUser() : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, PGDATA: join(folder, 'data') } };

  const initdb = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8'];
  await run(postgresProgram('initdb'), [...initdb, '--no-sync'], options);
  const allSettings = {
    listen_addresses: '',
    unix_socket_directories: folder,
    max_connections: 300,
    ...(!durable && { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' }),
    ...settings,
  };
  await appendFile(
    join(folder, 'data/postgresql.conf'),
    Object.entries(allSettings)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const pgCtl = postgresProgram('pg_ctl');
  const control = async (...args: string[]): Promise<void> =>
    void (await run(pgCtl, args, options));
  // pg_ctl detaches the server, which would otherwise outlive an interrupted run.
  const stopOnExit = (): void => void execFile(pgCtl, ['stop', '--mode=immediate'], options);
  const start = async (): Promise<void> => {
    await control('start', '--log=log');
    process.once('exit', stopOnExit);
  };
  const stop = async (): Promise<void> => {
    process.off('exit', stopOnExit);
    await control('stop', '--mode=fast');
  };

  await start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${folder}`,
    start,
    stop,
    async close() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}

const TEMPLATE = 'migrated';

async function copyDatabase(
  serverUrl: string,
  template: string,
  name = `voucher_${randomUUID().replaceAll('-', '')}`,
): Promise<string> {
  const url = new URL(serverUrl);
  await run(postgresProgram('createdb'), [
    `--maintenance-db=${serverUrl}`,
    `--template=${template}`,
    name,
  ]);
  url.pathname = name;
  return url.href;
}

/** Makes an empty database, by default on the test run's own server, and returns its address. */
export function createDatabase(serverUrl = process.env.TEST_POSTGRES_URL!): Promise<string> {
  return copyDatabase(serverUrl, 'template1');
}

export async function createTemplate(serverUrl: string): Promise<void> {
  const connectionString = await copyDatabase(serverUrl, 'template1', TEMPLATE);
  await migrate({ database: { connectionString, max: 1 } });
}

/** Like `createDatabase`, with the tables already there. */
export function createMigratedDatabase(): Promise<string> {
  return copyDatabase(process.env.TEST_POSTGRES_URL!, TEMPLATE);
}
