import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { ApiError, type problemSchema } from '../errors.js';

/** The shape of the errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) return undefined;
  if (clientError.status === 413) {
    return new ApiError('payload_too_large', `body exceeds ${clientError.limit} bytes`);
  }
  if (clientError.status === 415) {
    return new ApiError('unsupported_media_type', 'body has an unsupported charset or encoding');
  }
  // The parser's own message quotes the body, which may hold a password.
  if (clientError.type === 'entity.parse.failed') {
    return new ApiError('malformed_request', 'body is not a valid JSON object');
  }
  return new ApiError('malformed_request', 'path or body cannot be decoded');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  const apiError = toApiError(error);
  if (!apiError) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) return next(error);

  const { status, code, message, fieldErrors } =
    apiError ?? new ApiError('internal_error', 'The request failed; see the server log');
  const problem: z.infer<typeof problemSchema> = {
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).type('application/problem+json').json(problem);
};
