import assert from 'node:assert/strict';
import type { Outcome } from '@voucher/sandbox/client/index';
import type { Random } from '../random';
import type { Scheme } from '../scheme';
import type { Stage } from '../stage';
import type { Resident, Town } from '../town';

const RECENT = 3;

export interface Turn {
  stage: Stage;
  scheme: Scheme;
  town: Town;
  resident: Resident;
  random: Random;
}

/** Gives the id of the record that it made or changed, or nothing if it was refused or had no target. */
export type Operation = (turn: Turn) => Promise<string | undefined>;

export function recordIdOf({ status, body, problem }: Outcome<{ id: string }>): string | undefined {
  if (status >= 500 || [400, 401, 404].includes(status))
    throw new Error(`Unexpected ${JSON.stringify(problem)}`);
  return (body ?? (problem.record as { id: string } | undefined))?.id;
}

/** Sometimes sends a request twice at once and then once more. All must name the same record. */
export async function sendCopies(
  random: Random,
  send: () => Promise<Outcome<{ id: string }>>,
): Promise<string | undefined> {
  if (!random.chance(0.2)) return recordIdOf(await send());
  const ids = [...(await Promise.all([send(), send()])), await send()].map(recordIdOf);
  // A refusal that leaves the key free may be followed by a success, but never the other way.
  for (const id of ids) assert(!id || id === ids.at(-1), `One key was answered with ${ids.join()}`);
  return ids.at(-1);
}

export function recent(random: Random, records: Map<string, unknown>): string | undefined {
  return random.pick([...records.keys()].slice(-RECENT));
}
