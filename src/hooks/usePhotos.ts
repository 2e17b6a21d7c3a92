import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';

import type { PhotoVariant } from '@/api/endpoints/photos';
import { useSession } from '@/components/providers/SessionProvider';
import { listPendingUploads } from '@/db/queries/photoFiles';
import { items, photoFiles, photos } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';
import { useSyncStatus } from './useSyncStatus';

export type UploadStatus = 'waiting' | 'failed';

/** The URI of the photo's file; undefined while it loads, and null while it is unavailable. */
export function usePhotoUri(
  photoId: string | undefined,
  variant: PhotoVariant,
): string | null | undefined {
  const { photoStore } = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { data, refetch } = useQuery({
    queryKey: ['photoUri', photoId, variant],
    queryFn: () => (photoId === undefined ? null : photoStore.getUri(photoId, variant)),
    enabled: photoId !== undefined,
    // A photo from another device becomes available with its row.
    meta: { tableNames: [getTableName(photos)] },
    staleTime: (query) => (query.state.data ? Infinity : 0),
  });
  const isMissing = data === null;
  useEffect(() => {
    if (isOnline && isMissing) void refetch({ cancelRefetch: false });
  }, [isOnline, isMissing, refetch]);
  return data;
}

/** Null when all of `photoIds` are on the server. */
export function useUploadStatus(photoIds: readonly string[]): UploadStatus | null {
  const { data = [] } = useLocalQuery({
    key: ['pendingUploads'],
    tables: [photoFiles, items],
    query: listPendingUploads,
  });
  const uploads = data.filter(({ id }) => photoIds.includes(id));
  if (uploads.length === 0) return null;
  return uploads.some(({ attempts }) => attempts > 0) ? 'failed' : 'waiting';
}
