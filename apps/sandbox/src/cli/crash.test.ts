import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { audit } from '@voucher/server';
import { openServer } from '@voucher/server/production/open';
import { readSettings } from '@voucher/server/production/settings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient, request } from '../client';
import { insertShop } from '../shops';
import { spawnStandIns } from '../testing/child';
import { GATEWAY_KEY, productionEnv, startCommand } from '../testing/command';
import { createDatabase } from '../testing/postgres';

/** Two production servers share a database, and are killed in the middle of money calls. */

const PATIENTLY = { timeout: 60_000, interval: 100 };
const KILLS = 20;
const USERS = 20;
// Each user then pays four times, which stays under the fraud rule on bursts of payments.
const USERS_AT_ONCE = 4;
const VISITS_EACH = (KILLS * USERS_AT_ONCE) / USERS;
const CALLS_A_VISIT = 5;
const dataDir = mkdtempSync(join(tmpdir(), 'voucher-test-'));
const servers = [];
const acknowledged = { top_ups: [], payouts: [], payments: [], gifts: [] };
let standIns, env, observer, onCall;
let turn = 0;
let unanswered = 0;

const startServer = () => startCommand(['serve'], env);
const rowsOf = async (query) => (await observer.context.db.execute(query)).rows;

/** Takes the servers in turn, and repeats an unanswered call, key and all, on the other one. */
async function transport(route, input) {
  const first = turn++ % 2;
  if (input?.body?.idempotencyKey) onCall?.(first);
  const sendTo = (index) => request(`${servers[index].url}/api`, route, input);
  if (servers[first].process.killed) return sendTo(1 - first);
  return sendTo(first).catch(() => {
    unanswered++;
    return sendTo(1 - first);
  });
}

/** Production's clock cannot be moved, so leases are ended in place of waiting them out. */
function endLeases() {
  return rowsOf(`update transfers set due_at = now() where status = 'Pending' returning id`);
}

async function topUp(user, faceAmount) {
  const made = await user.topUp(faceAmount);
  acknowledged.top_ups.push(made.id);
  if (made.status !== 'Completed')
    await expect
      .poll(async () => {
        await endLeases();
        return (await user.call('GET /top-ups/:id', { params: { id: made.id } })).status;
      }, PATIENTLY)
      .toBe('Completed');
  return made;
}

async function visit(user, shop, friend) {
  await topUp(user, 20_000);
  const { id } = await topUp(user, 10_000);
  const { payouts } = await user.call('POST /top-ups/:id/cancel', {
    params: { id },
    body: user.money(),
  });
  acknowledged.payouts.push(...payouts.map((payout) => payout.id));
  acknowledged.payments.push((await user.pay(shop, 3000)).id);
  acknowledged.gifts.push((await user.gift(friend, 5000)).id);
}

/** Kills the server that gets the given money call, while or just after it works on it, and restarts it. */
async function crashAt(callNumber, delayMs) {
  let calls = 0;
  const index = await new Promise((resolve) => {
    onCall = (target) => calls++ === callNumber && resolve(target);
  });
  if (delayMs > 0) await sleep(delayMs);
  await servers[index].stop('SIGKILL');
  expect(servers[index].process.signalCode).toBe('SIGKILL');
  servers[index] = await startServer();
}

beforeAll(async () => {
  standIns = await spawnStandIns({ dataDir, key: GATEWAY_KEY, latencyMs: 30 });
  env = { ...productionEnv(await createDatabase(), standIns.url), DATABASE_POOL_SIZE: '4' };
  servers.push(...(await Promise.all([startServer(), startServer()])));
  observer = await openServer(readSettings(env));
});

afterAll(async () => {
  await Promise.all([...servers.map((server) => server.stop('SIGKILL')), observer?.close()]);
  await standIns?.stop();
  rmSync(dataDir, { recursive: true });
});

test('servers killed under load lose no money call and run none twice', async () => {
  const client = createClient({ url: servers[0].url, controlsUrl: standIns.url, transport });
  const friend = await client.signUp({ name: '김사장' });
  const shop = await insertShop(observer.context, friend, {});
  const users = await Promise.all(Array.from({ length: USERS }, () => client.signUp()));
  await Promise.all(users.map((user) => user.account()));

  for (let kill = 0; kill < KILLS; kill++) {
    const from = (kill * USERS_AT_ONCE) % USERS;
    await Promise.all([
      crashAt(kill % (USERS_AT_ONCE * CALLS_A_VISIT), [0, 15, 40][kill % 3]),
      ...users.slice(from, from + USERS_AT_ONCE).map((user) => visit(user, shop, friend)),
    ]);
  }
  await expect.poll(endLeases, PATIENTLY).toEqual([]);

  expect(unanswered).toBeGreaterThan(0);
  for (const [table, ids] of Object.entries(acknowledged)) {
    const stored = (await rowsOf(`select id from ${table}`)).map(({ id }) => id);
    expect(stored.sort(), table).toEqual(ids.sort());
  }
  expect(await rowsOf('select distinct status from payouts')).toEqual([{ status: 'Paid' }]);
  for (const user of users) {
    expect((await user.wallet()).balance).toBe(VISITS_EACH * (20_000 - 3000 - 5000));
    expect(await client.bankBalance(await user.account())).toBe(5_000_000 - VISITS_EACH * 18_000);
  }
  expect((await friend.wallet()).balance).toBe(USERS * VISITS_EACH * 5000);
  expect(await audit(observer.context)).toMatchObject({ ok: true, problems: [] });
}, 480_000);
