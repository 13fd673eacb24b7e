import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { BUGS, urlOf } from './bugs.js';

/** Runs the simulation once with each bug planted, and fails unless it reports every one. */

const SIMULATION = [
  ...['--import', new URL('register.js', import.meta.url).href, '--import', 'tsx'],
  fileURLToPath(new URL('../main.ts', import.meta.url)),
  ...['--seed', '1', '--operations', '1000'],
];

for (const [name, bug] of Object.entries(BUGS))
  if (readFileSync(urlOf(bug), 'utf8').split(bug.right).length !== 2) {
    console.error(`Cannot plant ${name}: ${bug.file} does not hold "${bug.right}" exactly once.`);
    process.exit(2);
  }

for (const name of Object.keys(BUGS)) {
  const { stdout, stderr } = spawnSync(process.execPath, SIMULATION, {
    env: { ...process.env, PLANTED_BUG: name },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  // Only a finding counts. A run that merely crashes has caught nothing.
  const findings = ['Audit', 'Model', 'Reply'].flatMap(
    (check) => new RegExp(`^${check}: .*`, 'm').exec(stdout) ?? [],
  );
  if (findings.length > 0) {
    console.log([`Caught ${name}`, ...findings].join('\n  '));
  } else {
    console.error(`Missed ${name}\n${stdout}${stderr}`);
    process.exitCode = 1;
  }
}
