import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { usePhotoUri } from '@/hooks/usePhotos';

const BACKDROP_BLUR_RADIUS = 40;

interface FullPhotoProps {
  photoId: string;
  isZoomable?: boolean;
  /** Fills the space beside the photo with a blurred copy. */
  hasBackdrop?: boolean;
}

/** Shows the whole photo, uncropped, and its thumbnail until the full-size file is on the device. */
export function FullPhoto({ photoId, isZoomable, hasBackdrop }: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const thumbnailUri = usePhotoUri(photoId, 'thumbnail');
  const fullUri = usePhotoUri(photoId, 'full');
  const uri = fullUri ?? thumbnailUri;
  if (uri) {
    return (
      <>
        {hasBackdrop ? (
          <Image
            aria-hidden
            accessibilityLabel=""
            source={{ uri: thumbnailUri ?? uri }}
            blurRadius={BACKDROP_BLUR_RADIUS}
            cachePolicy="memory"
            style={styles.backdrop}
          />
        ) : null}
        <Image
          aria-hidden
          accessibilityLabel=""
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          // Zooming magnifies the decoded bitmap.
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      </>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-2 px-gutter">
      <Icon name={uri === null ? 'cloud-off' : 'image'} size={32} tone="muted" />
      {uri === null ? (
        <Text variant="caption" className="text-center">
          {t('photos.unavailable')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The blur fades at the edges, so they lie outside the parent, which clips them.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
});
