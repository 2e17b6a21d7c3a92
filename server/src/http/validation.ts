import type { z } from 'zod';
import { createValidationError } from '../errors.js';
import { findUnsafeInput } from './inputScan.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function assertSafeInput(value: unknown): void {
  const fieldError = findUnsafeInput(value);
  if (fieldError) throw createValidationError([fieldError]);
}

/** Parses `value`, or throws a 422 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => ({ field: path.join('.') || 'body', message })),
  );
}
