import { isAxiosError } from 'axios';

import type { Schemas } from './types';

type Problem = Schemas['Problem'];

/** `network_error`: no response, as on a timeout. `unexpected_response`: no problem details. */
export type ApiErrorCode = Problem['code'] | 'network_error' | 'unexpected_response';

export type RevocationCode = 'member_removed' | 'shop_deleted';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status; 0 without a response. */
    readonly status: number,
    message: string,
    readonly fieldErrors: NonNullable<Problem['errors']> = [],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Converts an axios error and returns any other value unchanged. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | null>(error)) return error;
  if (!error.response) return new ApiError('network_error', 0, error.message);
  const { status, data } = error.response;
  const code = data?.code ?? 'unexpected_response';
  return new ApiError(code, status, data?.detail ?? error.message, data?.errors);
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns the code when `error` says that the device must erase the shop, otherwise null. */
export function getRevocationCode(error: unknown): RevocationCode | null {
  if (!(error instanceof ApiError)) return null;
  return error.code === 'member_removed' || error.code === 'shop_deleted' ? error.code : null;
}
