import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, readStoreQr } from '@voucher/core';
import { createLog, createServer as createProductServer, systemClock } from '@voucher/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createClient } from './client';
import { DEMO_OPERATOR, DEMO_PEOPLE } from './demo/people';
import { startSandbox } from './sandbox';
import { createDatabase } from './testing/postgres';

const root = mkdtempSync(join(tmpdir(), 'voucher-test-'));
afterAll(() => rmSync(root, { recursive: true }));

describe('on the embedded database, with demo data', () => {
  const options = { dataDir: join(root, 'embedded'), demoData: true };
  let sandbox, client;
  async function start() {
    sandbox = await startSandbox(options);
    client = createClient({ url: sandbox.url });
  }
  beforeAll(start);
  afterAll(() => sandbox.close());

  test('the demo data leaves the clock at real time and the inbox empty', async () => {
    expect(sandbox.data.state.clockOffsetMs).toBe(0);
    expect(await client.control('GET /sms')).toEqual({ items: [] });
  });

  test('each demo shop has a QR that carries its code', async () => {
    const { items } = await client.control('GET /merchants');
    expect(items.map(({ qrCode }) => readStoreQr(qrCode).merchantCode)).toEqual(
      items.map(({ merchantCode }) => merchantCode),
    );
    expect(items.filter(({ hasPromotion }) => hasPromotion)).toHaveLength(3);
    expect(new Set(items.map(({ district }) => district)).size).toBeGreaterThan(3);
  });

  test('the demo shopper has a top-up to cancel and one to refund', async () => {
    const shopper = await client.signIn(DEMO_PEOPLE.shopper);
    const { items } = await shopper.call('GET /history', { query: { type: 'TopUp' } });
    const topUps = await Promise.all(
      items.map(({ recordId }) => shopper.call('GET /top-ups/:id', { params: { id: recordId } })),
    );
    expect(topUps.map(({ action }) => action.kind)).toEqual(['cancel', 'refund']);
  });

  test('the demo operator can sign in', async () => {
    expect((await client.send('POST /operator/session', { body: DEMO_OPERATOR })).status).toBe(200);
  });

  test('the clock refuses to go back', async () => {
    await expect(
      client.control('POST /clock', { body: { advanceSeconds: -1 } }),
    ).rejects.toMatchObject({ problem: { status: 400, field: 'advanceSeconds' } });
  });

  test('a second sandbox on the same data is refused', async () => {
    await expect(startSandbox(options)).rejects.toThrow('Another sandbox is using the data');
    expect(await client.call('GET /health')).toEqual({ ok: true });
  });

  test('wallets, bank balances and the clock survive a restart', async () => {
    const user = await client.signUp();
    await user.topUp(100_000);
    const account = await user.account();
    const { now } = await client.control('POST /clock', { body: { advanceSeconds: 86_400 } });
    const shops = await client.control('GET /merchants');

    await sandbox.close();
    await start();

    const again = await client.signIn(user, user.deviceSecret);
    await again.pay(shops.items[0], 3000);
    expect((await again.wallet()).balance).toBe(97_000);
    expect(await client.bankBalance(account)).toBe(4_910_000);
    expect(sandbox.clock.now().getTime()).toBeGreaterThan(Date.parse(now));
    expect(sandbox.data.state.clockOffsetMs).toBe(DAY_MS);
    expect(await client.control('GET /merchants')).toEqual(shops);
    expect(await client.control('GET /audit')).toEqual({ ok: true, problems: [] });
  });

  test('prepared statements work again after the connection is replaced', async () => {
    const pool = sandbox.context.db.$client;
    const statement = { name: 'again', text: 'select 1 as one' };
    await pool.query(statement);
    (await pool.connect()).release(true);
    expect((await pool.query(statement)).rows).toEqual([{ one: 1 }]);
  });
});

describe('on PostgreSQL', () => {
  test('a sandbox database refuses production mode', async () => {
    const sandbox = await startSandbox({ dataDir: root, databaseUrl: await createDatabase() });
    await sandbox.close();
    const config = { ...sandbox.config, mode: 'production' };
    await expect(
      createProductServer({ config, clock: systemClock, log: createLog() }),
    ).rejects.toThrow('This is a sandbox database');
  });

  test('a port in use is named, and the data is left unlocked', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    const { port } = other.address();
    const options = { dataDir: root, databaseUrl: await createDatabase(), port };

    await expect(startSandbox(options)).rejects.toThrow(`Port ${port} is in use`);
    await once(other.close(), 'close');
    await (await startSandbox(options)).close();
  });

  test('it listens on loopback only, and refuses an unknown Host name', async () => {
    const sandbox = await startSandbox({ dataDir: root, databaseUrl: await createDatabase() });
    async function statusAs(host) {
      const sent = get(`${sandbox.url}/sandbox/api/sms`, { headers: { host }, agent: false });
      const [response] = await once(sent, 'response');
      return response.resume().statusCode;
    }
    const { address } = sandbox.http.server.address();
    const statuses = await Promise.all(
      ['localhost:3000', '127.0.0.1', 'elsewhere.example', 'localhost.example'].map(statusAs),
    );
    await sandbox.close();

    expect(address).toBe('127.0.0.1');
    expect(statuses).toEqual([200, 200, 403, 403]);
  });
});
