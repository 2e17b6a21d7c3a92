import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { ActionSheet, Icon, Text, useDisclosure, useTheme, useToast } from '@/components/ui';
import { LIMITS } from '@/constants/limits';

import type { PhotoSource } from './useAddPhotos';

interface AddPhotoTileProps {
  source: PhotoSource;
  photoCount: number;
  size: number;
}

export function AddPhotoTile({ source, photoCount, size }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const sheet = useDisclosure();
  const limit = LIMITS.maxPhotosPerItem;
  const reportLimit = (): void => showToast(t('photos.limitReached', { limit }), { isError: true });
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('photos.addWithCount', { photoCount, limit })}
        aria-busy={source.isBusy}
        disabled={source.isBusy}
        onPress={photoCount < limit ? sheet.open : reportLimit}
        className="items-center justify-center gap-1 border border-dashed border-muted active:opacity-60"
        style={{ width: size, height: size }}
      >
        {source.isBusy ? (
          <ActivityIndicator aria-hidden color={colors.foreground} />
        ) : (
          <Icon name="camera" />
        )}
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t('photos.position', { position: photoCount, total: limit })}
        </Text>
      </Pressable>
      <ActionSheet
        {...sheet.sheetProps}
        title={t('photos.add')}
        actions={[
          { icon: 'camera', label: t('photos.take'), onPress: source.takePhoto },
          {
            icon: 'image',
            label: t('photos.pick'),
            onPress: () => source.pickPhotos(limit - photoCount),
          },
        ]}
      />
    </>
  );
}
