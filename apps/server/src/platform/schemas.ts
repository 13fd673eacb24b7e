import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Compiled at its first use, so that start-up does not pay for every route. */
function lazily<Result>(
  schema: z.ZodType,
  make: (compiled: z.ZodType) => (data: unknown) => Result,
): (data: unknown) => Result {
  let run: ReturnType<typeof make> | undefined;
  return (data) => (run ??= make(z.compile(schema)))(data);
}

/** Checks requests and replies with zod's compiled parsers. A reply loses any field that its schema lacks. */
export function compileSchemas(http: FastifyInstance): void {
  http.setValidatorCompiler<z.ZodType>((route) =>
    lazily(route.schema, (schema) => validatorCompiler({ ...route, schema })),
  );
  http.setSerializerCompiler<z.ZodType>((route) =>
    lazily(route.schema, (schema) => (reply) => JSON.stringify(schema.parse(reply))),
  );
}
