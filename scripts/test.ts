import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { chromiumPath, ensureKoreanFont, postgresProgram } from '@voucher/sandbox/testing/programs';
import { explainFailure } from '@voucher/server/production/start-up-error';
import { ROOT, run } from './run';

const REPORTS = join(ROOT, '.cache/reports');
/** Compilers make much short-lived garbage, which a larger young generation collects less often. */
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

interface Tally {
  passed: number;
  failed: number;
}

interface Step {
  name: string;
  command: string;
  env?: NodeJS.ProcessEnv;
  /** Reads the runner's own report. Only tests count as passed; any failed step counts as failed. */
  tally?: () => Tally;
}

const reportPath = (name: string): string => join(REPORTS, `${name}.json`);

function jestStyleTally(name: string): Tally {
  const report = JSON.parse(readFileSync(reportPath(name), 'utf8'));
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

function playwrightTally(): Tally {
  const { stats } = JSON.parse(readFileSync(reportPath('playwright'), 'utf8'));
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky };
}

/** The longest come first, so that the lanes end together. */
const STEPS: Step[] = [
  {
    name: 'browser tests',
    command: 'npx playwright test --reporter=list,json',
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath('playwright') },
    tally: playwrightTally,
  },
  {
    name: 'Android and iOS bundles',
    // Each further worker would load and warm up Babel again.
    command: 'npm run export:native -w apps/mobile -- --max-workers=1',
  },
  {
    name: 'unit and database tests',
    command: `npx vitest run --maxWorkers=2 --reporter=default --reporter=json --outputFile="${reportPath('vitest')}"`,
    tally: () => jestStyleTally('vitest'),
  },
  {
    name: 'component tests',
    command: `npm test -w apps/mobile -- --json --outputFile="${reportPath('jest')}"`,
    tally: () => jestStyleTally('jest'),
  },
  { name: 'lint', command: 'npm run lint' },
  { name: 'types', command: 'npm run typecheck' },
];

function tallyOf(step: Step, ok: boolean): Tally {
  try {
    const { passed, failed } = step.tally?.() ?? { passed: 0, failed: 0 };
    return { passed, failed: Math.max(failed, ok ? 0 : 1) };
  } catch {
    // The runner died before it wrote its report.
    return { passed: 0, failed: 1 };
  }
}

async function runSteps(): Promise<Tally> {
  const total = { passed: 0, failed: 0 };
  const waiting = STEPS.values();

  async function lane(): Promise<void> {
    for (const step of waiting) {
      console.log(`start ${step.name}`);
      const startedAt = performance.now();
      const { ok, output } = await run(step.command, { NODE_OPTIONS, ...step.env });
      const { passed, failed } = tallyOf(step, ok);
      total.passed += passed;
      total.failed += failed;

      const seconds = Math.round((performance.now() - startedAt) / 1000);
      if (failed) console.log(output);
      const tests = step.tally ? `${passed + failed} tests, ` : '';
      console.log(`${failed ? 'FAIL ' : 'ok   '} ${step.name} (${tests}${seconds} s)`);
    }
  }

  // Two of the steps keep two cores busy each, so more lanes would only slow them.
  const lanes = availableParallelism() >= 4 ? 3 : 2;
  await Promise.all(Array.from({ length: lanes }, lane));
  return total;
}

await explainFailure(async () => {
  // One at a time and before any step, since apt cannot run twice at once.
  postgresProgram('initdb');
  chromiumPath();
  ensureKoreanFont();
  rmSync(REPORTS, { recursive: true, force: true });
  mkdirSync(REPORTS, { recursive: true });

  const { passed, failed } = await runSteps();
  console.log(`\n${passed} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
});
