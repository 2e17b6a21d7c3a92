import type { ApiClient } from '../client';
import type { RequestBody, ResponseBody } from '../types';

export function createShop(
  api: ApiClient,
  data: RequestBody<'/shops'>,
): Promise<ResponseBody<'/shops'>> {
  return api.request({ method: 'POST', url: '/shops', data });
}
