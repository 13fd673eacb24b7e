import { DAY_MS, MINUTE_MS, SECOND_MS } from '@voucher/core';
import { modelProblems } from './model';
import { OPERATIONS } from './operations';
import { randomFor, type Random } from './random';
import { openStage, type Stage } from './stage';
import { foundTown, type Town } from './town';
import { windDown } from './wind-down';

const AT_ONCE = 20;
/** New people come after this many, so that a check reads a bounded number of records. */
const OPERATIONS_A_TOWN = 1000;
const ROUNDS_A_RESTART = 12;
const BANK_FAULTS = [
  'decline',
  'drop-request',
  'drop-reply',
  'in-progress',
  'unavailable',
] as const;
const JUMPS_MS = [20 * MINUTE_MS, DAY_MS, DAY_MS, 8 * DAY_MS];

const WEIGHTED = Object.entries(OPERATIONS).flatMap(([name, { weight, run }]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);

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

async function disturb(stage: Stage, report: Report, round: number, random: Random): Promise<void> {
  if (round % ROUNDS_A_RESTART === ROUNDS_A_RESTART - 1) {
    await stage.restart();
    count(report, 'restart');
  }
  const jumps = random.chance(0.25);
  if (jumps) count(report, 'clockJump');
  await stage.sandbox.advance(jumps ? random.pick(JUMPS_MS) : 10 * SECOND_MS);
  if (random.chance(0.6)) {
    await stage.client.bankFault(random.pick(BANK_FAULTS), { count: random.between(1, 2) });
    count(report, 'bankFault');
  }
}

async function operate(town: Town, report: Report, random: Random): Promise<void> {
  const { name, run } = random.pick(WEIGHTED);
  try {
    if (await run({ town, random, resident: random.pick(town.residents) })) count(report, name);
  } catch (error) {
    report.problems.push(`${name}: ${String(error)}`);
  }
}

/** Stops after the first town in which something is wrong. */
export async function simulate({
  databaseUrl,
  seed,
  operations,
  onProgress,
}: Plan): Promise<Report> {
  const report: Report = { operations: 0, counts: {}, problems: [] };
  const stage = await openStage(databaseUrl);
  try {
    while (report.operations < operations && report.problems.length === 0) {
      const town = await foundTown(stage);
      const end = Math.min(operations, report.operations + OPERATIONS_A_TOWN);
      while (report.operations < end) {
        const round = report.operations / AT_ONCE;
        await disturb(stage, report, round, randomFor(seed, 'round', round));
        await Promise.all(
          Array.from({ length: Math.min(AT_ONCE, end - report.operations) }, () =>
            operate(town, report, randomFor(seed, report.operations++)),
          ),
        );
      }
      await windDown(stage, town);
      const audit = await stage.client.control<{ problems: string[] }>('GET /audit');
      report.problems.push(
        ...audit.problems.map((problem) => `Audit: ${problem}`),
        ...(await modelProblems(stage, town)).map((problem) => `Model: ${problem}`),
      );
      onProgress?.(report);
    }
    return report;
  } finally {
    await stage.close();
  }
}
