import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  query?: string;
  stack?: string;
}

/**
 * Keeps an allowlist of an error's properties. Drizzle's message lists the bound parameters and
 * PostgreSQL's `detail` repeats the row, and either may hold an IBAN or a password hash.
 */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error, message: 'Non-error value thrown' };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
