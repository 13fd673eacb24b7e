import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { RefusedError } from './client/http';

export function sendProblem(
  reply: FastifyReply,
  status: number,
  problem: { code: string; title: string; field?: string },
): FastifyReply {
  return reply
    .code(status)
    .type('application/problem+json')
    .send({ status, ...problem });
}

/** The error handler of the sandbox's own routes, which parse their input with zod. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ZodError) {
    const { path, message } = error.issues[0]!;
    const field = path.join('.') || 'body';
    return sendProblem(reply, 400, { code: 'INVALID_REQUEST', title: message, field });
  }
  if (error instanceof RefusedError) return sendProblem(reply, error.problem.status, error.problem);
  const status = error.statusCode ?? 500;
  if (status >= 500) request.log.error(error);
  const code = status >= 500 ? 'SERVER_ERROR' : 'INVALID_REQUEST';
  return sendProblem(reply, status, { code, title: error.message });
}
