import { z } from 'zod';
import type { Gateway } from './gateway';

const account = z.object({ bankCode: z.string(), accountNumber: z.string() });
const transferId = z.string().min(1).max(20);
const direction = z.enum(['withdraw', 'deposit']);
const transferRefusal = z.enum(['funds', 'limit', 'closedAccount', 'declined']);
export type TransferRefusal = z.infer<typeof transferRefusal>;

const transferOutcome = z.union([
  z.object({ outcome: z.literal('refused'), reason: transferRefusal }),
  z.object({ outcome: z.enum(['done', 'unavailable', 'inProgress', 'duplicate', 'notFound']) }),
]);

/** The bank protocol: each operation's request and reply. */
export const bankProtocol = {
  holder: {
    request: account.extend({ askerName: z.string(), askerBirthDate: z.iso.date() }),
    reply: z.union([
      z.object({ outcome: z.literal('found'), holderName: z.string() }),
      z.object({ outcome: z.enum(['noAccount', 'closedAccount', 'unavailable']) }),
    ]),
  },
  transfer: {
    request: account.extend({ transferId, direction, amount: z.int().min(1) }),
    reply: transferOutcome,
  },
  inquiry: { request: z.object({ transferId }), reply: transferOutcome },
  /** The transfers that the bank has done, a page at a time. */
  statement: {
    request: z.object({ cursor: z.string().nullable() }),
    reply: z.object({
      items: z.array(z.object({ transferId, direction, amount: z.int() })),
      nextCursor: z.string().nullable(),
    }),
  },
};

export type BankOperation = keyof typeof bankProtocol;
export type BankRequest<Name extends BankOperation> = z.infer<
  (typeof bankProtocol)[Name]['request']
>;
export type BankReply<Name extends BankOperation> = z.infer<(typeof bankProtocol)[Name]['reply']>;

/** Null means unknown, never failed. */
export type Bank = <Name extends BankOperation>(
  operation: Name,
  request: BankRequest<Name>,
) => Promise<BankReply<Name> | null>;

export function createBank(gateway: Gateway): Bank {
  return <Name extends BankOperation>(operation: Name, request: BankRequest<Name>) =>
    gateway(
      operation,
      request,
      bankProtocol[operation].reply as z.ZodType as z.ZodType<BankReply<Name>>,
    );
}
