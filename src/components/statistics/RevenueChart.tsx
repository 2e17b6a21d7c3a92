import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import type { Statistics } from '@/db/statistics';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';

import { calculateChartLayout, CHART_HEIGHT } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { useChartPoints, type ChartPoint } from './useChartPoints';

/** A finger that first moves this far vertically scrolls the page instead. */
const DRAG_THRESHOLD = 8;
const TOOLTIP_GAP = 10;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TooltipProps {
  point: ChartPoint;
  x: number;
  width: number;
  plotLeft: number;
}

/** Positioned on the side of the point where the plot is wider, so that neither covers the other. */
function Tooltip({ point, x, width, plotLeft }: TooltipProps): ReactElement {
  const isLeftOfPoint = x > (plotLeft + width) / 2;
  return (
    <View
      pointerEvents="none"
      className={clsx('absolute top-0', isLeftOfPoint ? 'items-end' : 'items-start')}
      style={
        isLeftOfPoint
          ? { left: 0, right: width - x + TOOLTIP_GAP }
          : { left: x + TOOLTIP_GAP, right: 0 }
      }
    >
      <View className="max-w-full rounded-chip bg-primary px-2.5 py-1.5">
        <Text variant="strong" tone="primary-foreground">
          {point.amount}
        </Text>
        <Text variant="caption" tone="primary-foreground">
          {point.facts.join('\n')}
        </Text>
      </View>
    </View>
  );
}

/** A screen reader adjusts it like a slider, one point at a time. */
export function RevenueChart({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatters();
  const { fractionDigits } = useShop();
  const points = useChartPoints(statistics);
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const currentCents = points.map((point) => point.revenueCents);
  const lastIndex = currentCents.filter((cents) => cents !== null).length - 1;
  const clampIndex = (index: number): number => Math.min(lastIndex, Math.max(0, index));
  const selectedIndex = chosenIndex === null ? null : clampIndex(chosenIndex);
  const announcedIndex = selectedIndex ?? 0;
  const point = points[announcedIndex];
  const layout = calculateChartLayout({
    width,
    currentCents,
    previousCents: points.map(({ previousRevenueCents }) => previousRevenueCents),
    minorUnitsPerMajor: 10 ** fractionDigits,
    formatAmount: formatWholeMoney,
  });

  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setChosenIndex(layout.getNearestIndex(x)));
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = clampIndex(layout.getNearestIndex(x));
      setChosenIndex(index === selectedIndex ? null : index);
    });

  return (
    <View
      accessible
      role="slider"
      aria-label={t('statistics.chart.label')}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={announcedIndex}
      aria-valuetext={point && [point.amount, ...point.facts].join(', ')}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setChosenIndex(announcedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 ? (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View pointerEvents="box-only" collapsable={false} className="absolute inset-0">
            <ChartPlot
              width={width}
              layout={layout}
              points={points}
              lastIndex={lastIndex}
              selectedIndex={selectedIndex}
            />
          </View>
        </GestureDetector>
      ) : null}
      {point && selectedIndex !== null ? (
        <Tooltip
          point={point}
          x={layout.getX(selectedIndex)}
          width={width}
          plotLeft={layout.plotLeft}
        />
      ) : null}
    </View>
  );
}
