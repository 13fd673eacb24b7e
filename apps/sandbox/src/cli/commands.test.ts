import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { callerOf, createClient, withToken } from '../client';
import { DEMO_OPERATOR, DEMO_PEOPLE } from '../demo/people';
import { startStandIns } from '../stand-ins/start';
import { GATEWAY_KEY, command, productionEnv, startCommand } from '../testing/command';
import { createDatabase } from '../testing/postgres';

/** The command as it is packaged: one bundle, in which a library may miss files of its own. */

const root = mkdtempSync(join(tmpdir(), 'voucher-test-'));
afterAll(() => rmSync(root, { recursive: true }));

test('--help lists every command, and a wrong one is refused', async () => {
  const { code, stdout } = await command(['--help']);
  expect(code).toBe(0);
  for (const name of ['sandbox', 'serve', 'migrate', 'add-operator', 'remove-operator', 'audit'])
    expect(stdout).toMatch(new RegExp(`^  ${name} `, 'm'));

  expect(await command(['sevre'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Add --help'),
  });
});

describe('with no arguments', () => {
  let sandbox, client;
  beforeAll(async () => {
    sandbox = await startCommand([], { PORT: '0', DATA_DIR: join(root, 'one'), DATABASE_URL: '' });
    client = createClient({ url: sandbox.url });
  });
  afterAll(async () => expect(await sandbox.stop('SIGINT')).toBe(0));

  test('it serves the sandbox, where the demo shopper tops up, pays and gifts', async () => {
    const shopper = await client.signIn(DEMO_PEOPLE.shopper);
    const before = (await shopper.wallet()).balance;
    await shopper.topUp(10_000);
    const { amount } = await shopper.pay((await client.control('GET /merchants')).items[0], 3000);
    await shopper.gift(DEMO_PEOPLE.friend, 5000);

    expect((await shopper.wallet()).balance).toBe(before + 10_000 - amount - 5000);
    for (const path of ['/api/docs/', '/api/docs/static/swagger-ui.css'])
      expect((await fetch(sandbox.url + path)).status, path).toBe(200);
  });

  test('it sends pushes', async () => {
    const user = await client.signUp();
    const to = 'ExponentPushToken[packaged]';
    await user.call('POST /devices', { body: { token: to } });
    await user.topUp(10_000);

    await expect
      .poll(async () => (await client.control('GET /push')).items, { timeout: 60_000 })
      .toContainEqual(expect.objectContaining({ to }));
  });

  test('it reads gift lists in CSV and XLSX', async () => {
    const { accessToken } = await client.call('POST /operator/session', { body: DEMO_OPERATOR });
    const operator = callerOf((route, input) =>
      client.transport(route, withToken(input, accessToken)),
    );
    const { id } = await operator.call('POST /operator/companies', { body: { name: '한빛상사' } });
    const rows = [
      ['이름', '휴대폰', '금액'],
      ['홍길동', '010-2345-6789', 5000],
    ];

    for (const file of [rows.join('\n'), await writeExcelFile(rows).toBuffer()]) {
      const form = new FormData();
      form.append('file', new Blob([file]), '명단');
      const input = { params: { id }, query: { occasion: '설' }, form };
      const list = await operator.call('POST /operator/companies/:id/gift-lists', input);
      expect(list).toMatchObject({ giftCount: 1, amount: 5000 });
    }
  });

  test('a second sandbox says that the port is in use', async () => {
    const { port } = new URL(sandbox.url);
    const variables = { DATA_DIR: join(root, 'two'), DATABASE_URL: await createDatabase() };
    expect(await command([`--port=${port}`], variables)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(new RegExp(`^Port ${port} is in use.*\n$`)),
    });
  });
});

describe('in production', () => {
  let standIns, env;
  beforeAll(async () => {
    standIns = await startStandIns({ dataDir: join(root, 'bank'), key: GATEWAY_KEY });
    env = productionEnv(await createDatabase(), standIns.url);
  });
  afterAll(() => standIns.close());

  test('migrate makes the tables and can be repeated, and audit passes on them', async () => {
    const done = { code: 0, stdout: 'The database is up to date.\n' };
    expect(await command(['migrate'], env)).toMatchObject(done);
    expect(await command(['migrate'], env)).toMatchObject(done);
    expect(await command(['audit'], env)).toMatchObject({ code: 0 });
  });

  test('an added operator signs in with the printed password, until removed', async () => {
    const server = await startCommand(['serve'], env);
    const client = createClient({ url: server.url });
    const { stdout } = await command(['add-operator', 'reviewer'], env);
    const body = { username: 'reviewer', password: stdout.trim().split('\n').at(-1) };
    const { accessToken } = await client.call('POST /operator/session', { body });
    const readRates = async () =>
      (await client.transport('GET /operator/rates', withToken({}, accessToken))).status;
    expect(await readRates()).toBe(200);

    expect(await command(['remove-operator', 'reviewer'], env)).toMatchObject({ code: 0 });

    expect(await readRates()).toBe(401);
    const { problem } = await client.send('POST /operator/session', { body });
    expect(problem.code).toBe('WRONG_OPERATOR_PASSWORD');
    await server.stop();
  });

  test('removing an unknown operator fails, and says so', async () => {
    expect(await command(['remove-operator', 'nobody'], env)).toMatchObject({
      code: 1,
      stderr: 'There is no operator nobody.\n',
    });
  });
});
