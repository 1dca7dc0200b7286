import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type Logger } from 'pino';

/** Query parameters and the database's own wording can quote what users typed, so neither is logged. */
function describeError(error: Error & { code?: unknown }): object {
  const at = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (!(error instanceof DrizzleQueryError)) {
    return { type: error.name, code: error.code, message: error.message, at };
  }
  const { code, constraint } = Object(error.cause) as { code?: string; constraint?: string };
  return { type: 'QueryError', code, constraint, query: error.query, at };
}

export function createLog(level: string): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination({ sync: false }),
  );
}
