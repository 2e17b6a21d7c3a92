import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

export interface PageSize {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  photoIds: string[];
  initialIndex?: number;
  isSwipeEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (photoId: string, index: number, size: PageSize) => ReactElement;
}

/** Fills its parent with one page per photo, and loads only the pages next to the visible one. */
export function PhotoPager({
  photoIds,
  initialIndex,
  isSwipeEnabled = true,
  onIndexChange,
  renderPage,
}: PhotoPagerProps): ReactElement {
  const [size, setSize] = useState<PageSize>({ width: 0, height: 0 });
  const { width, height } = size;
  return (
    <View
      testID="photo-pager"
      className="flex-1"
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {width > 0 ? (
        <FlatList
          horizontal
          pagingEnabled
          data={photoIds}
          keyExtractor={(photoId) => photoId}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderPage(item, index, size)}</View>
          )}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          scrollEnabled={isSwipeEnabled}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / width);
            onIndexChange(Math.min(photoIds.length - 1, Math.max(0, index)));
          }}
        />
      ) : null}
    </View>
  );
}
