import { z } from 'zod';

/** Every error code of the API with its HTTP status. Clients branch on the code. */
const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_identity_token: 401,
  https_required: 403,
  shop_required: 403,
  shop_deleted: 403,
  member_removed: 403,
  role_forbidden: 403,
  plan_limit: 403,
  plan_expired: 403,
  not_found: 404,
  email_taken: 409,
  email_unverified: 409,
  already_member: 409,
  last_owner: 409,
  device_taken: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_request: 422,
  invalid_invite_code: 422,
  invalid_reset_code: 422,
  invalid_receipt: 422,
  incorrect_password: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem', description: 'Problem details (RFC 9457).' });

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(detail);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const detail = fieldErrors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError('invalid_request', detail, fieldErrors);
}
