import type { UploadPart } from '@/platform/files';

import type { ApiClient } from '../client';
import type { ResponseBody } from '../types';

const UPLOAD_TIMEOUT_MS = 120_000;

export type PhotoVariant = 'full' | 'thumbnail';

export function getPhotoUrlPath(photoId: string, variant: PhotoVariant): string {
  return `/photos/${photoId}?size=${variant}`;
}

export function uploadPhoto(
  api: ApiClient,
  { id, itemId, file }: { id: string; itemId: string; file: UploadPart },
  signal: AbortSignal,
): Promise<ResponseBody<'/photos'>> {
  const data = new FormData();
  data.append('id', id);
  data.append('itemId', itemId);
  // The DOM typing omits the `{ uri, name, type }` part that React Native's FormData accepts.
  data.append('file', file as Blob);
  const headers = { 'Content-Type': 'multipart/form-data' };
  const timeout = UPLOAD_TIMEOUT_MS;
  return api.request({ method: 'POST', url: '/photos', data, headers, signal, timeout });
}

/** Rejects when the photo is not available. Like any request, it renews an expired token. */
export function checkPhoto(api: ApiClient, photoId: string, signal: AbortSignal): Promise<void> {
  return api.request({ method: 'HEAD', url: getPhotoUrlPath(photoId, 'thumbnail'), signal });
}
