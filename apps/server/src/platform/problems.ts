import type { Refusal } from '@voucher/core';
import { refusals } from '@voucher/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refused } from './refused';

export function sendProblem(
  reply: FastifyReply,
  { code, details }: Refusal,
  record?: object,
): FastifyReply {
  const [status, title] = refusals[code];
  return reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify({ ...details, code, status, title, record }));
}

function refusalFor(error: FastifyError): Refusal {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field =
      issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return { code: 'INVALID_REQUEST', details: { field, detail: `${field}: ${issue.message}` } };
  }
  if (error.statusCode === 413) return { code: 'TOO_LARGE' };
  if (error.statusCode && error.statusCode < 500) {
    const field = error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'request';
    return { code: 'INVALID_REQUEST', details: { field, detail: error.message } };
  }
  return { code: 'SERVER_ERROR' };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof Refused) return void sendProblem(reply, error.refusal, error.record);
  const refusal = refusalFor(error);
  if (refusal.code === 'SERVER_ERROR')
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  sendProblem(reply, refusal);
}
