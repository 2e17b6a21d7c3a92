import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import type { Item } from '@/db/schema';
import { useUploadStatus } from '@/hooks/usePhotos';

import { FullPhoto } from './FullPhoto';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

const ASPECT_RATIO = 3 / 2;

/** The item's photos, edge to edge. A tap opens them on the full screen. */
export function PhotoCarousel({ item }: { item: Pick<Item, 'title' | 'photoIds'> }): ReactElement {
  const { t } = useTranslation();
  const { title, photoIds } = item;
  const uploadStatus = useUploadStatus(photoIds);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (photoIds.length === 0) {
    return (
      <View className="min-h-32 items-center justify-center gap-2 bg-surface">
        <Icon name="tag" size={28} tone="muted" />
        <Text variant="caption">{t('photos.none')}</Text>
      </View>
    );
  }
  return (
    <View className="w-full bg-surface" style={{ aspectRatio: ASPECT_RATIO }}>
      <PhotoPager
        photoIds={photoIds}
        onIndexChange={setVisibleIndex}
        renderPage={(photoId, index) => (
          <Pressable
            role="button"
            aria-label={t('photos.photoLabel', { position: index + 1, total: photoIds.length })}
            accessibilityHint={t('photos.zoomHint')}
            onPress={() => setViewerIndex(index)}
            className="flex-1 active:opacity-80"
          >
            <FullPhoto photoId={photoId} />
          </Pressable>
        )}
      />
      {photoIds.length > 1 ? (
        <View aria-hidden pointerEvents="none" className="absolute inset-x-0 bottom-3 items-center">
          <View className="flex-row gap-1.5 rounded-full bg-background px-2 py-1.5">
            {photoIds.map((photoId, index) => (
              <View
                key={photoId}
                className={clsx(
                  'h-1.5 w-1.5 rounded-full bg-foreground',
                  index !== visibleIndex && 'opacity-25',
                )}
              />
            ))}
          </View>
        </View>
      ) : null}
      {uploadStatus ? (
        <Badge
          icon={uploadStatus === 'failed' ? 'alert-circle' : 'upload-cloud'}
          tone={uploadStatus === 'failed' ? 'warning' : 'neutral'}
          label={t(`photos.upload.${uploadStatus}`)}
          className="absolute left-5 top-3"
        />
      ) : null}
      {viewerIndex === null ? null : (
        <PhotoViewer
          title={title}
          photoIds={photoIds}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
