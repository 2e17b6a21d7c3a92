import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

// A shorter wait goes unnoticed, and a placeholder would only flash.
const VISIBLE_WAIT_MS = 200;

/** A placeholder block; `className` sets its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-surface', className)} />;
}

interface SkeletonRowsProps {
  rowCount?: number;
  hasPhoto?: boolean;
}

export function SkeletonRows({ rowCount = 6, hasPhoto }: SkeletonRowsProps): ReactElement {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="min-h-[60px] flex-row items-center gap-3 border-b border-border px-gutter py-2.5"
        >
          {hasPhoto ? <Skeleton className="h-14 w-14" /> : null}
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-4 w-14" />
        </View>
      ))}
    </View>
  );
}

/** Fades its placeholder in once the wait has become noticeable. */
export function LoadingState({
  children = <SkeletonRows />,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withDelay(
        VISIBLE_WAIT_MS,
        withTiming(1, { duration: MOTION_DURATION_MS }),
        ReduceMotion.Never,
      ),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={fadeStyle}>
      {children}
    </Animated.View>
  );
}
