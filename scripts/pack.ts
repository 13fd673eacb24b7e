import { readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { explainFailure } from '@voucher/server/production/start-up-error';
import { build } from 'esbuild';
import { ROOT } from './run';
import { buildSites } from './sites';

/** Builds what the package holds: the three sites, and the command as plain JavaScript. */

const { bin, dependencies, name } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const outdir = join(ROOT, dirname(bin[name]));

await explainFailure(buildSites);
rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: {
    main: join(ROOT, 'apps/sandbox/src/cli/main.ts'),
    // The server starts this one as a child process, by its file name.
    'xlsx-process': join(ROOT, 'apps/server/src/company-gifts/reading/xlsx-process.js'),
  },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These load native code or files of their own, so they are installed beside the bundle.
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
