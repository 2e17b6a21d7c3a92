import type { Response } from 'supertest';

/** `403 plan_limit` for an error, and the bare status for a success. */
export async function getOutcome(request: PromiseLike<Response>) {
  const { status, body } = await request;
  return status < 400 ? String(status) : `${status} ${body.code}`;
}
