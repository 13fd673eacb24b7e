import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { answerError, sendProblem } from './problems';
import { compileSchemas } from './schemas';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

declare module 'fastify' {
  interface FastifyRequest {
    /** A signature covers the body as it was sent. */
    rawBody: string;
  }
}

export async function createHttp(
  { config, log }: Context,
  prepare?: (http: FastifyInstance) => Promise<void> | void,
): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies > 0 && ((_, hop) => hop < config.trustedProxies),
    frameworkErrors: answerError,
  });
  await prepare?.(http);
  await http.register(multipart);
  compileSchemas(http);
  http.setErrorHandler(answerError);
  http.all('/api/*', { schema: { hide: true } }, (_, reply) =>
    sendProblem(reply, { code: 'NOT_FOUND' }),
  );

  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.decorateRequest('rawBody', '');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      request.rawBody = body;
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );

  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gift Certificate Payment', version: '1' },
      servers: [{ url: '/api' }],
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer', description: "A user's access token" },
          operator: { type: 'http', scheme: 'bearer', description: "An operator's token" },
          mall: { type: 'http', scheme: 'bearer', description: "A mall's key" },
          cardNetwork: { type: 'apiKey', in: 'header', name: 'x-signature' },
        },
      },
    },
    transform: jsonSchemaTransform,
    hideUntagged: true,
  });
  await http.register(swaggerUi, { routePrefix: '/api/docs' });
  http.get('/api/openapi.json', async () => http.swagger());
  return http;
}
