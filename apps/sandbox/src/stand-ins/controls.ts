import { typedDigits } from '@voucher/core';
import { phone } from '@voucher/core/api';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendProblem } from '../problems';
import type { StandInBank } from './bank';
import { bankFault, smsFault } from './faults';
import type { StandInSms } from './sms';

const INBOX_PAGE_SIZE = 1000;
const ACCOUNT_PATH = '/bank/accounts/:bankCode/:accountNumber';

const accountId = z.object({
  bankCode: z.string(),
  accountNumber: z.string().transform((typed) => typedDigits(typed) ?? typed),
});
const accountChange = z
  .object({ holderName: z.string(), balance: z.int().min(0), closed: z.boolean() })
  .partial();

/** The routes under /sandbox/api that look into the stand-ins and make them misbehave. */
export function serveStandInControls(
  api: FastifyInstance,
  { bank, sms }: { bank: StandInBank; sms: StandInSms },
): void {
  api.get('/sms', async ({ query }) => {
    const wanted = z.object({ phone: phone.optional() }).parse(query);
    return { items: sms.inbox(wanted.phone).slice(0, INBOX_PAGE_SIZE) };
  });
  api.post('/sms/faults', async ({ body }) => (sms.fault = smsFault.parse(body)));

  api.get(
    ACCOUNT_PATH,
    async ({ params }, reply) =>
      bank.records.account(accountId.parse(params)) ??
      sendProblem(reply, 404, {
        code: 'NOT_FOUND',
        title: 'The bank opens an account at its first holder check, and this one has had none.',
      }),
  );
  api.patch(ACCOUNT_PATH, async ({ params, body }) =>
    bank.records.changeAccount(accountId.parse(params), accountChange.parse(body)),
  );

  api.get('/bank/faults', async () => ({
    items: [...bank.faults.values()].filter(({ count }) => count > 0),
  }));
  api.post('/bank/faults', async ({ body }) => {
    const fault = bankFault.parse(body);
    bank.faults.set(fault.operation, fault);
    return fault;
  });
  api.delete('/faults', async (_request, reply) => {
    bank.faults.clear();
    bank.endDelays();
    sms.fault = undefined;
    return reply.code(204).send();
  });
}
