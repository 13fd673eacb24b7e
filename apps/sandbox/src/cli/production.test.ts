import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@voucher/server';
import { createPool, drizzleOn } from '@voucher/server/platform/database';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../client';
import { DEMO_OPERATOR, DEMO_PEOPLE } from '../demo/people';
import { insertShop } from '../shops';
import { spawnStandIns } from '../testing/child';
import {
  GATEWAY_KEY,
  command,
  productionEnv,
  runProgram as run,
  startCommand,
} from '../testing/command';
import { createDatabase, startPostgres } from '../testing/postgres';
import { postgresProgram } from '../testing/programs';

/** The built command in production mode, with its database and its gateways in other processes. */

const PATIENTLY = { timeout: 60_000, interval: 100 };
const dataDir = mkdtempSync(join(tmpdir(), 'voucher-test-'));
let postgres, standIns, env, server, client;

const clientOf = ({ url }) => createClient({ url, controlsUrl: standIns.url });
const faultsWaiting = async () => (await client.control('GET /bank/faults')).items.length;

async function metricsOf({ lines }) {
  const { metricsPort } = JSON.parse(lines.find((line) => line.includes('"Ready"')));
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

beforeAll(async () => {
  [postgres, standIns] = await Promise.all([
    startPostgres(),
    spawnStandIns({ dataDir, key: GATEWAY_KEY }),
  ]);
  env = { ...productionEnv(await createDatabase(postgres.url), standIns.url), METRICS_PORT: '0' };
  server = await startCommand(['serve'], env);
  client = clientOf(server);
});

afterAll(async () => {
  await server?.stop();
  await Promise.all([standIns.stop(), postgres.close()]);
  rmSync(dataDir, { recursive: true });
});

test('it refuses to start without its settings, and prints no stack', async () => {
  const { code, stderr } = await command(['serve'], { SECRET_KEY: env.SECRET_KEY });
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Production cannot start:\n( {2}\w+ is not set\n){6}$/);
});

test('it says when its port is in use', async () => {
  const { port } = new URL(server.url);
  const { code, stderr } = await command(['serve'], { ...env, PORT: port });
  expect(code).toBe(1);
  expect(stderr).toContain(`Port ${port} is in use`);
});

test('it has no sandbox route, web app, public metrics or demo account', async () => {
  for (const path of ['/', '/sandbox/', '/sandbox/api/sms', '/sandbox/api/audit', '/metrics'])
    expect((await fetch(server.url + path)).status, path).toBe(404);
  expect((await fetch(`${server.url}/sandbox/api/clock`, { method: 'POST' })).status).toBe(404);

  const { problem } = await client.send('POST /operator/session', { body: DEMO_OPERATOR });
  expect(problem.code).toBe('WRONG_OPERATOR_PASSWORD');
  const shopper = await client.verifyPhone(DEMO_PEOPLE.shopper.phone);
  expect((await shopper.call('GET /me')).step).toBe('profile');
});

test('every reply carries the security headers, refusals too', async () => {
  const { status, headers } = await client.send('GET /wallet');
  expect(status).toBe(401);
  expect(Object.fromEntries(headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('a user tops up, pays a shop and gifts', async () => {
  const [owner, user] = [await client.signUp({ name: '김사장' }), await client.signUp()];
  const pool = createPool({ connectionString: env.DATABASE_URL, max: 1 });
  const shop = await insertShop({ db: drizzleOn(pool), clock: systemClock }, owner, {});
  await pool.end();

  await user.topUp(100_000);
  await user.pay(shop, 12_000);
  await user.gift(owner, 20_000);

  expect((await user.wallet()).balance).toBe(68_000);
  expect((await owner.wallet()).balance).toBe(20_000);
  expect(await client.bankBalance(await user.account())).toBe(4_910_000);
  const metrics = await metricsOf(server);
  expect(metrics).toMatch(/_count\{method="POST",route="\/api\/payments",status="20\d"\} 1\n/);
  expect(metrics).toContain('voucher_pending_transfers{measure="count"} 0');
});

test('it rides out a database restart, and finishes the top-up that was at the bank', async () => {
  const user = await client.signUp();
  const body = { ...user.money(), accountId: (await user.account()).id, faceAmount: 50_000 };
  await client.bankFault('delay', { delayMs: 60_000 });
  const underWay = user.send('POST /top-ups', { body });
  await expect.poll(faultsWaiting, PATIENTLY).toBe(0);

  await postgres.stop();
  await client.clearFaults();
  const statuses = [(await underWay).status, (await client.send('GET /health')).status];
  const metrics = await metricsOf(server);
  await postgres.start();
  // Production's clock cannot be moved, so the transfer's lease is ended in place of waiting it out.
  await run(postgresProgram('psql'), [
    '-c',
    'update transfers set due_at = now()',
    env.DATABASE_URL,
  ]);

  expect(statuses).toEqual([500, 503]);
  expect(metrics).toContain('process_cpu_seconds_total');
  await expect
    .poll(async () => (await user.send('POST /top-ups', { body })).body?.status, PATIENTLY)
    .toBe('Completed');
  expect(await client.call('GET /health')).toEqual({ ok: true });
  expect((await user.wallet()).balance).toBe(50_000);
  expect(await client.bankBalance(await user.account())).toBe(4_955_000);
});

test.each([1, 2])('with %i worker(s), a shutdown finishes the request under way', async (count) => {
  const closing = await startCommand(['serve'], { ...env, WORKERS: String(count) });
  const user = await clientOf(closing).signUp();
  await user.account();
  expect(await metricsOf(closing)).toContain('route="/api/bank-accounts"');
  await client.bankFault('delay', { delayMs: 60_000 });
  const underWay = user.topUp(10_000);
  await expect.poll(faultsWaiting, PATIENTLY).toBe(0);

  const exitCode = closing.stop('SIGTERM');
  await expect.poll(() => closing.lines.join(), PATIENTLY).toContain('Finishing the requests');
  await client.clearFaults();

  expect((await underWay).status).toBe('Completed');
  expect(await exitCode).toBe(0);
});

test('a backup restores whole, and the audit names what the bank did after it', async () => {
  const user = await client.signUp();
  await user.topUp(30_000);
  const dump = join(dataDir, 'backup.dump');
  const restoredEnv = { ...env, DATABASE_URL: await createDatabase(postgres.url) };
  const steps = [
    await run(postgresProgram('pg_dump'), ['--format=custom', `--file=${dump}`, env.DATABASE_URL]),
    await run(postgresProgram('pg_restore'), [`--dbname=${restoredEnv.DATABASE_URL}`, dump]),
    await command(['audit'], restoredEnv),
  ];
  expect(steps).toMatchObject([{ code: 0 }, { code: 0 }, { code: 0 }]);

  const restored = await startCommand(['serve'], restoredEnv);
  const again = await clientOf(restored).signIn(user, user.deviceSecret);
  const { balance } = await again.wallet();
  await restored.stop();
  expect(balance).toBe(30_000);

  await user.topUp(20_000);
  const lastRecord = readFileSync(join(dataDir, 'bank.jsonl'), 'utf8').trim().split('\n').at(-1);
  const { transferId } = JSON.parse(lastRecord).transfer;
  expect(await command(['audit'], restoredEnv)).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(transferId),
  });
});
