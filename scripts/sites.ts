import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { SITES } from '@voucher/sandbox/cli/sites';
import { StartUpError } from '@voucher/server/production/start-up-error';
import { ROOT, run } from './run';

const STAMPS = join(ROOT, '.cache/sites');
const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm|ttf|otf)$/;

const WORKSPACES = { app: 'apps/mobile', console: 'apps/console', sandbox: 'apps/sandbox' };
type Site = keyof typeof SITES;

function filesUnder(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skipped) : path;
    });
}

function sourceHash(site: Site): string {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const folder of [WORKSPACES[site], 'packages/core'])
    for (const file of filesUnder(join(ROOT, folder), NOT_SOURCE).sort())
      hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function compress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  // The highest quality takes a minute on the fonts, for a tenth less.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

async function buildSite(site: Site): Promise<void> {
  const stamp = join(STAMPS, site);
  const hash = sourceHash(site);
  if (existsSync(SITES[site]) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  console.error(`Building ${WORKSPACES[site]}…`);
  rmSync(stamp, { force: true });
  rmSync(SITES[site], { recursive: true, force: true });
  const { ok, output } = await run(`npm run build -w ${WORKSPACES[site]}`, {
    NODE_ENV: 'production',
  });
  if (!ok) throw new StartUpError(`${output}\n${WORKSPACES[site]} did not build.`);

  const files = filesUnder(SITES[site]).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, hash);
}

/** Builds the web app, the back office and the sandbox page, each only if its sources changed. */
export async function buildSites(): Promise<void> {
  await Promise.all((Object.keys(SITES) as Site[]).map(buildSite));
}
