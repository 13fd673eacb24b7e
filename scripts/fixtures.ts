import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDatabase, startPostgres } from '@voucher/sandbox/testing/postgres';
import { postgresProgram } from '@voucher/sandbox/testing/programs';
import { FIXTURES, type Contents } from '@voucher/sandbox/testing/releases/saved';
import { fillScheme } from '@voucher/sandbox/testing/releases/scenario';
import { START_TIME, startWorld, type World } from '@voucher/sandbox/testing/world';
import { StartUpError, explainFailure } from '@voucher/server/production/start-up-error';
import { ROOT, run } from './run';

/** Writes what this release stores, on a server and on a phone, for later releases' tests to open. */

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const folder = join(FIXTURES, version);

/** Plain statements, without the commands that only psql runs, so that any driver can load it. */
function dump(databaseUrl: string): string {
  const flags = ['--inserts', '--no-owner', '--no-privileges'];
  return execFileSync(postgresProgram('pg_dump'), [...flags, databaseUrl], { encoding: 'utf8' })
    .replace(/^(\\(un)?restrict |--|SET transaction_timeout).*$/gm, '')
    .replace(/\n{2,}/g, '\n');
}

function saveDatabase({ sandbox }: World, databaseUrl: string, contents: Contents): void {
  const empty = Object.keys(contents.rowCounts).filter((table) => !contents.rowCounts[table]);
  if (empty.length > 0)
    throw new StartUpError(
      `No row is in ${empty.join(', ')}. Add a step to apps/sandbox/src/testing/releases/scenario.ts.`,
    );

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(join(folder, 'sandbox'), { recursive: true });
  writeFileSync(join(folder, 'database.sql'), dump(databaseUrl));
  writeFileSync(join(folder, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
  // The time is in contents.json.
  sandbox.data.save({ clockOffsetMs: 0 });
  for (const file of ['sandbox.json', 'bank.jsonl'])
    copyFileSync(join(sandbox.data.path, file), join(folder, 'sandbox', file));
}

await explainFailure(async () => {
  const postgres = await startPostgres();
  const databaseUrl = await createDatabase(postgres.url);
  const world = await startWorld({ databaseUrl, frozenAt: START_TIME });
  try {
    saveDatabase(world, databaseUrl, await fillScheme(world));
  } finally {
    await world.close();
    await postgres.close();
  }

  const { ok, output } = await run(
    'npm test -w apps/mobile -- --selectProjects ios --testMatch "**/testing/saveState.tsx"',
    { RELEASE: version },
  );
  if (!ok) throw new StartUpError(`${output}\nThe app's state was not saved.`);
  console.log(`Wrote ${folder}`);
});
