import type { ApiClient } from '../client';
import type { RequestBody, ResponseBody } from '../types';

export function replaceReservations(
  api: ApiClient,
  data: RequestBody<'/reservations', 'put'>,
  signal: AbortSignal,
): Promise<ResponseBody<'/reservations', 'put'>> {
  return api.request({ method: 'PUT', url: '/reservations', data, signal });
}
