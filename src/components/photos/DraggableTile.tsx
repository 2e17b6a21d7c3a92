import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { findPhotoIndex, getPhotoOffset, type PhotoGrid, type Point } from './photoGrid';

const LONG_PRESS_MS = 250;
const LIFTED_SCALE = 1.08;
const TIMING = { duration: MOTION_DURATION_MS };

interface DraggableTileProps {
  grid: PhotoGrid;
  /** The tile's cell, which changes while a tile is dragged over the grid. */
  index: number;
  photoCount: number;
  testID: string;
  /** Called when the drag starts, and whenever the tile reaches another cell. */
  onDragOver: (index: number) => void;
  onDrop: (index: number) => void;
  children: ReactNode;
}

export function DraggableTile({
  grid,
  index,
  photoCount,
  testID,
  onDragOver,
  onDrop,
  children,
}: DraggableTileProps): ReactElement {
  const { x, y } = getPhotoOffset(grid, index);
  const offsetX = useSharedValue(x);
  const offsetY = useSharedValue(y);
  const dragOrigin = useSharedValue<Point | null>(null);
  const targetIndex = useSharedValue(index);

  useEffect(() => {
    if (dragOrigin.get() !== null) return;
    offsetX.set(withTiming(x, TIMING));
    offsetY.set(withTiming(y, TIMING));
    // `onDrop` changes with the render that follows a drop, which moves the tile into its cell.
  }, [x, y, onDrop, dragOrigin, offsetX, offsetY]);

  const drag = Gesture.Pan()
    .withTestId(testID)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragOrigin.set({ x, y });
      targetIndex.set(index);
      scheduleOnRN(onDragOver, index);
    })
    .onUpdate(({ translationX, translationY }) => {
      const origin = dragOrigin.get();
      if (origin === null) return;
      const offset = { x: origin.x + translationX, y: origin.y + translationY };
      offsetX.set(offset.x);
      offsetY.set(offset.y);
      const nearestIndex = findPhotoIndex(grid, offset, photoCount);
      if (nearestIndex !== targetIndex.get()) scheduleOnRN(onDragOver, nearestIndex);
      targetIndex.set(nearestIndex);
    })
    .onEnd(() => {
      dragOrigin.set(null);
      scheduleOnRN(onDrop, targetIndex.get());
    });

  const style = useAnimatedStyle(() => {
    const isDragged = dragOrigin.get() !== null;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: withTiming(isDragged ? LIFTED_SCALE : 1, TIMING) },
      ],
    };
  });
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, style]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
