import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SITES } from '@voucher/sandbox/cli/sites';
import { COMMAND, PACKAGE } from '@voucher/sandbox/testing/command';
import { buildCommand } from './command';
import { ROOT } from './run';

const MIGRATIONS = 'apps/server/migrations';

/**
 * Tests run the command as a scheme installs it. It gets a folder of its own, with empty sites,
 * since the browser tests may be rebuilding the real ones.
 */
export async function setup(): Promise<void> {
  const folder = fileURLToPath(PACKAGE);
  rmSync(folder, { recursive: true, force: true });
  for (const site of Object.values(SITES))
    mkdirSync(join(folder, relative(ROOT, site)), { recursive: true });
  cpSync(join(ROOT, MIGRATIONS), join(folder, MIGRATIONS), { recursive: true });
  await buildCommand(dirname(fileURLToPath(COMMAND)));
}
