import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, ThemeScope, useTheme } from '@/components/ui';

import { FullPhoto } from './FullPhoto';
import { PhotoPager } from './PhotoPager';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  title: string;
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

/** The photos on the full screen, with zoom. */
export function PhotoViewer({
  title,
  photoIds,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope colorScheme={colorScheme} className="flex-1">
          <View
            onAccessibilityEscape={onClose}
            className="flex-1 bg-background"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center justify-between px-gutter py-2">
              <IconButton icon="x" label={t('common.actions.close')} onPress={onClose} />
              <Text variant="label" tone="foreground" aria-live="polite">
                {t('photos.position', { position: visibleIndex + 1, total: photoIds.length })}
              </Text>
              <IconButton
                icon={isZoomed ? 'zoom-out' : 'zoom-in'}
                label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            </View>
            <PhotoPager
              photoIds={photoIds}
              initialIndex={initialIndex}
              isSwipeEnabled={!isZoomed}
              onIndexChange={setVisibleIndex}
              renderPage={(photoId, index, size) => (
                <ZoomView
                  size={size}
                  isZoomed={isZoomed && index === visibleIndex}
                  onZoomChange={setIsZoomed}
                >
                  <FullPhoto isZoomable photoId={photoId} />
                </ZoomView>
              )}
            />
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
