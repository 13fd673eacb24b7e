import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** A database error quotes the query's values, so only its cause's message and code are kept. */
function describeError(error: Error & { code?: unknown }): object {
  if (error instanceof DrizzleQueryError && error.cause)
    return { ...describeError(error.cause), query: error.query };
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Bodies, headers and query strings are never logged; `redact` is a second line of defence. */
export function createLog(
  destination?: DestinationStream,
  level: LevelWithSilent = 'info',
): Logger {
  return pino(
    { level, serializers: { err: describeError }, redact: ['req', 'body', 'headers', 'auth'] },
    destination,
  );
}
