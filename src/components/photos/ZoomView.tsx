import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

import type { PageSize } from './PhotoPager';

const STEP_SCALE = 2.5;
const MAX_SCALE = 5;
const MIN_ZOOMED_SCALE = 1.05;
const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomViewProps {
  size: PageSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content by pinch or double tap, and pans it while zoomed. */
export function ZoomView({ size, isZoomed, onZoomChange, children }: ZoomViewProps): ReactElement {
  const { width, height } = size;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1, TIMING));
      offsetX.set(withTiming(0, TIMING));
      offsetY.set(withTiming(0, TIMING));
    } else if (scale.get() < MIN_ZOOMED_SCALE) {
      scale.set(withTiming(STEP_SCALE, TIMING));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const panBy = (changeX: number, changeY: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      panBy(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() >= MIN_ZOOMED_SCALE));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => onZoomChange(!isZoomed));
  // In a race, a drag cancels the tap; otherwise two quick drags would count as a double tap.
  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ width, height }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
