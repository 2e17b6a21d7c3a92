import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import type { Item } from '@/db/schema';
import { usePhotoUri, useUploadStatus } from '@/hooks/usePhotos';

const DEFAULT_SIZE = 56;

interface PhotoTileProps {
  photoId: string | undefined;
  /** Shown instead of the stored file, for a photo that is not saved yet. */
  temporaryUri?: string;
  size: number;
  /** The photos whose pending upload the tile's badge reports. */
  badgePhotoIds: readonly string[];
}

export function PhotoTile({
  photoId,
  temporaryUri,
  size,
  badgePhotoIds,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const storedUri = usePhotoUri(temporaryUri ? undefined : photoId, 'thumbnail');
  const uploadStatus = useUploadStatus(badgePhotoIds);
  const uri = temporaryUri ?? storedUri;
  const hasFailed = uploadStatus === 'failed';
  return (
    <View
      pointerEvents="none"
      className="items-center justify-center bg-surface"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image
          aria-hidden
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={photoId ? 'image' : 'tag'} size={Math.round(size * 0.38)} tone="muted" />
      )}
      {uploadStatus ? (
        <View
          accessible
          role="img"
          aria-label={t(`photos.upload.${uploadStatus}`)}
          className={clsx(
            'absolute right-0 top-0 p-1',
            hasFailed ? 'bg-warning-fill' : 'bg-primary',
          )}
        >
          <Icon
            name={hasFailed ? 'alert-circle' : 'upload-cloud'}
            size={12}
            tone={hasFailed ? 'warning' : 'primary-foreground'}
          />
        </View>
      ) : null}
    </View>
  );
}

interface ItemThumbnailProps {
  item: Pick<Item, 'photoIds'> & Partial<Pick<Item, 'id'>>;
  size?: number;
}

/** The item's cover photo, with a badge while any of its photos waits for upload. */
export function ItemThumbnail({ item, size = DEFAULT_SIZE }: ItemThumbnailProps): ReactElement {
  return <PhotoTile photoId={item.photoIds[0]} badgePhotoIds={item.photoIds} size={size} />;
}
