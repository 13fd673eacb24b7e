import { readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run';

const { bin, dependencies, name } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

export const COMMAND = join(ROOT, bin[name]);

/** Builds the package's command as plain JavaScript. */
export async function buildCommand(outdir = dirname(COMMAND)): Promise<void> {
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
}
