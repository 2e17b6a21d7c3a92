import type { ApiClient } from '../client';
import type { ResponseBody } from '../types';

export function listSignedInDevices(api: ApiClient): Promise<ResponseBody<'/devices', 'get'>> {
  return api.request({ method: 'GET', url: '/devices' });
}
