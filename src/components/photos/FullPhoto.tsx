import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { usePhotoUri } from '@/hooks/usePhotos';

interface FullPhotoProps {
  photoId: string;
  /** Never crops the photo, and decodes it at its full size. */
  isZoomable?: boolean;
}

/** Fills its parent. Shows the thumbnail until the full-size file is on the device. */
export function FullPhoto({ photoId, isZoomable }: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const thumbnailUri = usePhotoUri(photoId, 'thumbnail');
  const fullUri = usePhotoUri(photoId, 'full');
  const [isPortrait, setIsPortrait] = useState(false);
  const uri = fullUri ?? thumbnailUri;
  if (uri) {
    return (
      <Image
        aria-hidden
        accessibilityLabel=""
        source={{ uri }}
        // Covering a wide frame would crop half of a portrait photo.
        contentFit={isZoomable || isPortrait ? 'contain' : 'cover'}
        onLoad={({ source }) => setIsPortrait(source.height > source.width)}
        cachePolicy="memory"
        allowDownscaling={!isZoomable}
        style={StyleSheet.absoluteFill}
      />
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
