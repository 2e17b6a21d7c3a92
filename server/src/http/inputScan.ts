import type { FieldError } from '../errors.js';

const MAX_NESTING_DEPTH = 12;

function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/**
 * Finds the first part of parsed JSON that PostgreSQL cannot store (NUL, an unpaired surrogate)
 * or that is nested deeply enough to overflow the stack of a recursive consumer.
 */
export function findUnsafeInput(value: unknown, path: string[] = []): FieldError | undefined {
  const describeError = (message: string): FieldError => ({
    field: path.join('.') || 'body',
    message,
  });

  if (typeof value === 'string' && !isStorableText(value)) {
    return describeError('contains a NUL character or an unpaired surrogate');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (path.length >= MAX_NESTING_DEPTH) {
    return describeError(`is nested deeper than ${MAX_NESTING_DEPTH} levels`);
  }
  for (const [key, child] of Object.entries(value)) {
    const fieldError = findUnsafeInput(key, path) ?? findUnsafeInput(child, [...path, key]);
    if (fieldError) return fieldError;
  }
  return undefined;
}
