import { setTimeout as sleep } from 'node:timers/promises';
import { refusals, type RefusalCode } from '@voucher/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { answerError, sendProblem } from '../problems';
import { takeFault } from '../stand-ins/faults';

const callFault = z.object({
  /** As in `POST /payments`. Without it, any call. */
  route: z.string().optional(),
  mode: z.enum(['delay', 'delay-reply', 'drop-request', 'drop-reply', 'refuse']),
  count: z.int().min(0).default(1),
  delayMs: z.int().min(0).default(1000),
  code: z.enum(Object.keys(refusals) as RefusalCode[]).default('SERVER_ERROR'),
});
type CallFault = z.output<typeof callFault>;
export type CallFaultInput = z.input<typeof callFault>;

export interface SeenCall {
  route: string;
  idempotencyKey?: string;
}

function cut(request: FastifyRequest, reply: FastifyReply): void {
  reply.hijack();
  request.socket.destroy();
}

/** Puts a layer in front of the API that can delay, drop or refuse any call. */
export function interfereWithCalls(http: FastifyInstance): void {
  const faults = new Map<string | undefined, CallFault>();
  const met = new WeakMap<FastifyRequest, CallFault>();
  let seen: SeenCall[] = [];

  http.addHook('preValidation', async (request, reply) => {
    const url = request.routeOptions.url;
    if (!url?.startsWith('/api/')) return;
    const route = `${request.method} ${url.slice('/api'.length)}`;
    seen.push({ route, idempotencyKey: Object(request.body).idempotencyKey });

    const fault = takeFault(faults.get(route)) ?? takeFault(faults.get(undefined));
    if (!fault) return;
    met.set(request, fault);
    if (fault.mode === 'delay') await sleep(fault.delayMs);
    if (fault.mode === 'drop-request') cut(request, reply);
    if (fault.mode !== 'refuse') return;
    const [status, title] = refusals[fault.code];
    return sendProblem(reply, status, { code: fault.code, title });
  });

  http.addHook('onSend', async (request) => {
    const fault = met.get(request);
    if (fault?.mode === 'delay-reply') await sleep(fault.delayMs);
    if (fault?.mode === 'drop-reply') request.socket.destroy();
  });

  http.register(
    async (api) => {
      api.setErrorHandler(answerError);
      api.get('/calls', async () => ({ items: seen }));
      api.post('/calls/faults', async ({ body }) => {
        const fault = callFault.parse(body);
        faults.set(fault.route, fault);
        return fault;
      });
      api.delete('/calls', async (_request, reply) => {
        faults.clear();
        seen = [];
        return reply.code(204).send();
      });
    },
    { prefix: '/sandbox/api' },
  );
}
