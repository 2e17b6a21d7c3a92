import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { ActionSheet, Notice, Text } from '@/components/ui';
import { moveElement } from '@/domain/moveElement';
import type { EditorPhoto } from '@/hooks/useSaveItem';

import { AddPhotoTile } from './AddPhotoTile';
import { DraggableTile } from './DraggableTile';
import { PhotoTile } from './ItemThumbnail';
import { calculatePhotoGrid, getPhotoOffset } from './photoGrid';
import type { PhotoSource } from './useAddPhotos';

/** The content width of a common phone, used until the first layout. */
const INITIAL_WIDTH = 350;

interface PhotoEditorProps {
  photos: EditorPhoto[];
  source: PhotoSource;
  onChange: (photos: EditorPhoto[]) => void;
}

/** An item's photos in a grid. Dragging reorders them, and so does the menu that a tap opens. */
export function PhotoEditor({ photos, source, onChange }: PhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, links } = usePlatform();
  const menu = useTargetSheet<number>();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  // The release that ends a drag must not count as a press.
  const hasDraggedRef = useRef(false);
  const grid = calculatePhotoGrid(width);
  const total = photos.length;
  const shownPhotos = drag ? moveElement(photos, drag.fromIndex, drag.toIndex) : photos;
  const menuIndex = menu.target ?? 0;
  const moveMenuPhoto = (toIndex: number): void =>
    onChange(moveElement(photos, menuIndex, toIndex));

  return (
    <View className="gap-2">
      <View
        style={{ height: getPhotoOffset(grid, total - 1).y + grid.tileSize }}
        // A hidden screen reports a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <AddPhotoTile source={source} photoCount={total} size={grid.tileSize} />
        {photos.map((photo, index) => (
          <DraggableTile
            key={photo.id}
            testID={`photo-drag-${index}`}
            grid={grid}
            index={shownPhotos.indexOf(photo)}
            photoCount={total}
            onDragOver={(toIndex) => {
              hasDraggedRef.current = true;
              haptics.playFeedback('selection');
              setDrag({ fromIndex: index, toIndex });
            }}
            onDrop={(toIndex) => {
              setDrag(null);
              onChange(moveElement(photos, index, toIndex));
            }}
          >
            <Pressable
              role="button"
              aria-label={t('photos.photoLabel', { position: index + 1, total })}
              accessibilityHint={t('photos.optionsHint')}
              onPressIn={() => {
                hasDraggedRef.current = false;
              }}
              onPress={() => {
                if (!hasDraggedRef.current) menu.open(index);
              }}
              className="active:opacity-80"
            >
              <PhotoTile
                photoId={photo.id}
                temporaryUri={photo.temporaryUri}
                badgePhotoIds={[photo.id]}
                size={grid.tileSize}
              />
              {shownPhotos[0] === photo ? (
                <View className="absolute bottom-0 left-0 bg-primary px-1.5 py-0.5">
                  <Text variant="small" tone="primary-foreground" maxFontSizeMultiplier={1.2}>
                    {t('photos.cover')}
                  </Text>
                </View>
              ) : null}
            </Pressable>
          </DraggableTile>
        ))}
      </View>
      {total > 1 ? <Text variant="caption">{t('photos.reorderHint')}</Text> : null}
      {source.problem === 'failed' ? <Notice tone="danger" title={t('photos.addFailed')} /> : null}
      {source.problem === 'denied' ? (
        <Notice
          tone="warning"
          icon="camera-off"
          title={t('photos.cameraDenied')}
          message={t('photos.cameraDeniedMessage')}
          action={{ label: t('photos.openSettings'), onPress: () => void links.openSettings() }}
        />
      ) : null}
      <ActionSheet
        {...menu.sheetProps}
        title={t('photos.photoLabel', { position: menuIndex + 1, total })}
        actions={[
          menuIndex > 0 && {
            icon: 'star',
            label: t('photos.makeCover'),
            onPress: () => moveMenuPhoto(0),
          },
          menuIndex > 1 && {
            icon: 'arrow-left',
            label: t('photos.moveEarlier'),
            onPress: () => moveMenuPhoto(menuIndex - 1),
          },
          menuIndex < total - 1 && {
            icon: 'arrow-right',
            label: t('photos.moveLater'),
            onPress: () => moveMenuPhoto(menuIndex + 1),
          },
          {
            icon: 'trash-2',
            label: t('photos.delete'),
            isDestructive: true,
            onPress: () => onChange(photos.filter((_photo, index) => index !== menuIndex)),
          },
        ]}
      />
    </View>
  );
}
