import type { ApiClient } from '../client';
import type { PullPage, RequestBody, ResponseBody, StoredChange } from '../types';

const SYNC_TIMEOUT_MS = 60_000;

export function registerDevice(
  api: ApiClient,
  data: RequestBody<'/devices'>,
  signal: AbortSignal,
): Promise<ResponseBody<'/devices'>> {
  return api.request({ method: 'POST', url: '/devices', data, signal });
}

export function pushChanges(
  api: ApiClient,
  data: Omit<RequestBody<'/sync/push'>, 'changes'> & { changes: StoredChange[] },
  signal: AbortSignal,
): Promise<ResponseBody<'/sync/push'>> {
  return api.request({ method: 'POST', url: '/sync/push', data, signal, timeout: SYNC_TIMEOUT_MS });
}

export function pullPage(
  api: ApiClient,
  since: string | undefined,
  signal: AbortSignal,
): Promise<PullPage> {
  return api.request({ url: '/sync/pull', params: { since }, signal, timeout: SYNC_TIMEOUT_MS });
}
