import { disturb } from './disturb';
import { modelProblems } from './model/compare';
import { OPERATIONS } from './operations';
import type { Turn } from './operations/turn';
import { randomFor } from './random';
import { foundScheme, type Scheme } from './scheme';
import { openStage, type Stage } from './stage';
import { foundTown } from './town';
import { windDown } from './wind-down';

const AT_ONCE_IN_A_TOWN = 20;
/** New people come after this many, so that a check reads a bounded number of records. */
const OPERATIONS_A_TOWN = 1000;
/** Towns that live side by side share the cost of restarts, job runs and the audit. */
const TOWNS_AT_ONCE = 10;

export interface Report {
  operations: number;
  /** How often each operation was accepted, and each disturbance was made. */
  counts: Record<string, number>;
  problems: string[];
}

export interface Plan {
  databaseUrl: string;
  /** Fixes the choices and the faults. The order in which racing requests arrive can still differ. */
  seed: string;
  operations: number;
  onProgress?(report: Report): void;
}

function count({ counts }: Report, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

async function operate(report: Report, turn: Omit<Turn, 'resident'>): Promise<void> {
  const { name, run } = turn.random.pick(OPERATIONS);
  try {
    if (await run({ ...turn, resident: turn.random.pick(turn.town.residents) }))
      count(report, name);
  } catch (error) {
    report.problems.push(`Reply: to ${name}, ${String(error)}`);
  }
}

/** Founds towns, runs their operations in rounds, winds them down and checks them. */
async function liveThrough(
  stage: Stage,
  scheme: Scheme,
  plan: Plan,
  report: Report,
): Promise<void> {
  const start = report.operations;
  const end = Math.min(plan.operations, start + OPERATIONS_A_TOWN * TOWNS_AT_ONCE);
  const towns = await Promise.all(
    Array.from({ length: Math.ceil((end - start) / OPERATIONS_A_TOWN) }, () =>
      foundTown(stage, scheme),
    ),
  );

  for (let round = 0; report.operations < end; round++) {
    const random = randomFor(plan.seed, 'before', report.operations);
    for (const name of await disturb({ stage, scheme, towns }, round, random)) count(report, name);
    const length = Math.min(AT_ONCE_IN_A_TOWN * towns.length, end - report.operations);
    await Promise.all(
      Array.from({ length }, (_, index) => {
        const town = towns[index % towns.length]!;
        return operate(report, {
          stage,
          scheme,
          town,
          random: randomFor(plan.seed, report.operations++),
        });
      }),
    );
  }

  await windDown(stage, scheme, towns);
  const [audit, ...models] = await Promise.all([
    stage.client.control<{ problems: string[] }>('GET /audit'),
    ...towns.map((town) => modelProblems(stage, scheme, town)),
  ]);
  report.problems.push(
    ...audit.problems.map((problem) => `Audit: ${problem}`),
    ...models.flat().map((problem) => `Model: ${problem}`),
  );
}

/** Stops after the first check that finds something wrong. */
export async function simulate(plan: Plan): Promise<Report> {
  const report: Report = { operations: 0, counts: {}, problems: [] };
  const stage = await openStage(plan.databaseUrl);
  try {
    const scheme = await foundScheme(stage);
    while (report.operations < plan.operations && report.problems.length === 0) {
      await liveThrough(stage, scheme, plan, report);
      plan.onProgress?.(report);
    }
    return report;
  } finally {
    await stage.close();
  }
}
