// npm runs this after every install too, but only a package needs the build: `npm pack`,
// `npm publish`, or the install that npm runs in its own clone of a git address.
import { spawnSync } from 'node:child_process';

const { npm_command: command, _PACOTE_NO_PREPARE_: gitAddress } = process.env;

if (gitAddress || command === 'pack' || command === 'publish') {
  // `npm pack` prints the tarball's name, and nothing else, on standard output.
  const stdio = ['ignore', 2, 2];
  for (const args of [['scripts/install.js'], ['--import', 'tsx', 'scripts/pack.ts']])
    if (spawnSync(process.execPath, args, { stdio }).status !== 0) process.exit(1);
}
