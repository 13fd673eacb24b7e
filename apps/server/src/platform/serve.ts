import {
  problem,
  routes,
  type Access,
  type Api,
  type ParsedInput,
  type Route,
  type RouteName,
  type RouteReply,
} from '@voucher/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Callers } from '../guards';
import type { Context } from './context';
import type { Job } from './jobs';
import { createRateLimit } from './rate-limit';
import { createRightOfWay } from './right-of-way';

export type Guard<Caller> = (context: Context, request: FastifyRequest) => Promise<Caller>;
export type Guards = { [Kind in Access]: Guard<Callers[Kind]> };

export type Call<Name extends RouteName> = ParsedInput<Name> & {
  caller: Callers[Api[Name]['access']];
  request: FastifyRequest;
  /** For a status other than 200, and for sending a download. */
  reply: FastifyReply;
};

export type Serve = <Name extends RouteName>(
  name: Name,
  handler: (call: Call<Name>) => Promise<RouteReply<Name>>,
) => void;

export interface Feature {
  routes(serve: Serve, context: Context): void;
  jobs?: Job[];
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: unknown;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function schemaOf(path: string, route: Route): FastifySchema {
  const { access, reply, download } = route;
  const success = reply
    ? { 200: reply }
    : download
      ? { 200: z.unknown().describe(download) }
      : { 204: z.null() };
  return {
    summary: route.summary,
    description: route.upload && `Takes multipart/form-data: ${route.upload}`,
    tags: [path.split('/')[1]!],
    security: access === 'public' ? [] : [{ [access === 'device' ? 'user' : access]: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...success,
      ...(route.mayBePending && { 202: reply }),
      default: {
        description: 'A refusal',
        content: { 'application/problem+json': { schema: problem } },
      },
    },
  };
}

/** Serves routes from the table in core, each behind the guard that the table names. */
export async function createServe(
  http: FastifyInstance,
  context: Context,
  guards: Guards,
): Promise<Serve> {
  const limitRate = await createRateLimit(http, context);
  const takeTurn = createRightOfWay();
  http.decorateRequest('caller');

  return (name, handler) => {
    const route: Route = routes[name];
    const [method, path] = name.split(' ') as [string, string];
    const guard = guards[route.access];
    const admit = async (request: FastifyRequest): Promise<void> => {
      await takeTurn(route.priority);
      request.caller = await guard(context, request);
      await limitRate(request, route.access);
    };

    http.route({
      method,
      url: `/api${path}`,
      schema: schemaOf(path, route),
      // A stranger's body is not even read, unless the body is what is signed.
      [route.access === 'cardNetwork' ? 'preValidation' : 'onRequest']: admit,
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        reply.header('cache-control', 'no-store');
        const answer = await handler({ params, query, body, caller, request, reply } as Call<
          typeof name
        >);
        if (route.reply) return answer;
        return route.download ? reply : reply.code(204).send(null);
      },
      onResponse(request, reply, done) {
        request.log.info(
          { route: name, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
          'answered',
        );
        done();
      },
    });
  };
}
