import { randomBytes } from 'node:crypto';
import { audit as auditBooks, type Context } from '@voucher/server';
import { migrateProduction, openServer } from '@voucher/server/production/open';
import { serveProduction } from '@voucher/server/production/serve';
import { readSettings } from '@voucher/server/production/settings';
import { SITES } from './sites';

async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const server = await openServer(readSettings(process.env));
  return work(server.context).finally(server.close);
}

export function serve(): Promise<void> {
  return serveProduction(readSettings(process.env), SITES.console);
}

export async function migrate(): Promise<void> {
  await migrateProduction(readSettings(process.env));
  console.log('The database is up to date.');
}

export async function addOperator(username: string): Promise<void> {
  const password = randomBytes(18).toString('base64url');
  await withContext((context) => saveOperator(context, { username, password }));
  console.log(`Added ${username}. The password is shown only this once:\n${password}`);
}

export async function audit(): Promise<void> {
  const { ok, problems } = await withContext(auditBooks);
  console.log(ok ? 'The books are right.' : problems.join('\n'));
  process.exitCode = ok ? 0 : 1;
}
