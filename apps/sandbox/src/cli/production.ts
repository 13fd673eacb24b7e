import { randomBytes } from 'node:crypto';
import { audit as auditBooks, type Context } from '@voucher/server';
import * as accounts from '@voucher/server/operators/accounts';
import { migrateProduction, openServer } from '@voucher/server/production/open';
import { serveProduction } from '@voucher/server/production/serve';
import { readSettings } from '@voucher/server/production/settings';
import { StartUpError } from '@voucher/server/production/start-up-error';
import { SITES } from './sites';

async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const server = await openServer(readSettings(process.env));
  return work(server.context).finally(server.close);
}

/** Prints the reason without a stack, and without the values that a failed query would quote. */
function explain(error: Error): never {
  throw new StartUpError(((error.cause ?? error) as Error).message);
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
  await withContext((context) =>
    accounts.addOperator(context, { username, password }).catch(explain),
  );
  console.log(`Added ${username}. The password is shown only this once:\n${password}`);
}

export async function removeOperator(username: string): Promise<void> {
  await withContext((context) => accounts.removeOperator(context, username).catch(explain));
  console.log(`Removed ${username}.`);
}

export async function audit(): Promise<void> {
  const { ok, problems } = await withContext(auditBooks);
  console.log(ok ? 'The books are right.' : problems.join('\n'));
  process.exitCode = ok ? 0 : 1;
}
