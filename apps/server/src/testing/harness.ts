import { createMigratedDatabase } from '@voucher/sandbox/testing/postgres';
import {
  START_TIME,
  startWorld,
  type World,
  type WorldOptions,
} from '@voucher/sandbox/testing/world';
import { afterAll, afterEach, expect } from 'vitest';

export * from '@voucher/sandbox/client/index';

/**
 * Gives a test file a server on a database of its own, with the clock stopped at `START_TIME`.
 * Await it at the top of the file. The books are audited after every test.
 */
export async function useWorld({
  embedded = process.env.TEST_DATABASE === 'embedded',
  ...options
}: WorldOptions & { embedded?: boolean } = {}): Promise<World> {
  const world = await startWorld({
    frozenAt: START_TIME,
    gatewayTimeoutMs: 15_000,
    ...(embedded ? { inMemory: true } : { databaseUrl: await createMigratedDatabase() }),
    ...options,
  });

  afterEach(async () => {
    await world.clearFaults();
    expect(await world.auditProblems(), 'the audit').toEqual([]);
  });
  afterAll(world.close);
  return world;
}
