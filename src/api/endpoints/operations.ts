import type { ApiClient } from '../client';
import type { ResponseBody, Schemas } from '../types';

export function getBackupStatus(api: ApiClient): Promise<Schemas['BackupStatus']> {
  return api.request({ url: '/backups/status' });
}

export function getPublicConfig(api: ApiClient): Promise<ResponseBody<'/config', 'get'>> {
  return api.requestAnonymously({ url: '/config' });
}
