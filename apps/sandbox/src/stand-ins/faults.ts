import { z } from 'zod';

const count = z.int().min(0).default(1);

export const bankFault = z
  .object({
    mode: z.enum(['decline', 'drop-request', 'drop-reply', 'delay', 'in-progress', 'unavailable']),
    count,
    operation: z.enum(['transfer', 'inquiry', 'holder']).default('transfer'),
    reason: z.enum(['declined', 'limit', 'funds', 'closedAccount']).default('declined'),
    /** By default longer than the server waits for an answer. */
    delayMs: z.int().min(0).max(3_600_000).default(8000),
  })
  .refine(
    ({ mode, operation }) => operation === 'transfer' || !['decline', 'in-progress'].includes(mode),
    { path: ['mode'], message: 'Only a transfer can be declined or in progress' },
  );
export type BankFault = z.output<typeof bankFault>;

export const smsFault = z.object({ mode: z.enum(['refused', 'unavailable', 'drop-reply']), count });
export type SmsFault = z.output<typeof smsFault>;

/** Uses up one of the times that a fault was asked for. */
export function takeFault<Fault extends { count: number }>(fault?: Fault): Fault | undefined {
  if (!fault?.count) return undefined;
  fault.count -= 1;
  return fault;
}
