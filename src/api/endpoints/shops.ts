import type { ApiClient } from '../client';
import type { RequestBody, ResponseBody } from '../types';

export function createShop(
  api: ApiClient,
  data: RequestBody<'/shops'>,
): Promise<ResponseBody<'/shops'>> {
  return api.request({ method: 'POST', url: '/shops', data });
}

export function verifySubscription(
  api: ApiClient,
  data: RequestBody<'/subscription/verify'>,
): Promise<ResponseBody<'/subscription/verify'>> {
  return api.request({ method: 'POST', url: '/subscription/verify', data });
}

export function scheduleShopDeletion(api: ApiClient): Promise<ResponseBody<'/shop/deletion'>> {
  return api.request({ method: 'POST', url: '/shop/deletion' });
}

export function cancelShopDeletion(
  api: ApiClient,
): Promise<ResponseBody<'/shop/deletion', 'delete'>> {
  return api.request({ method: 'DELETE', url: '/shop/deletion' });
}
