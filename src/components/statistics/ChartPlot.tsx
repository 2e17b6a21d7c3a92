import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { FONT_FAMILIES } from '@/constants/theme';

import {
  CHART_HEIGHT,
  estimateLabelWidth,
  listLabeledIndexes,
  PLOT_BOTTOM,
  type ChartLayout,
} from './chartLayout';
import type { ChartPoint } from './useChartPoints';

const AXIS_FONT_SIZE = 12;

interface ChartPlotProps {
  width: number;
  layout: ChartLayout;
  points: ChartPoint[];
  /** The last point that has a revenue. */
  lastIndex: number;
  selectedIndex: number | null;
}

export function ChartPlot({
  width,
  layout,
  points,
  lastIndex,
  selectedIndex,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { plotLeft, plotRight, getX, getY } = layout;
  const textProps = {
    fill: colors.muted,
    fontSize: AXIS_FONT_SIZE,
    fontFamily: FONT_FAMILIES.body,
  };
  const axisLabels = points.map((point) => point.axisLabel);
  const locatePoint = (index: number): { cx: number; cy: number } => ({
    cx: getX(index),
    cy: getY(points[index]?.revenueCents ?? 0),
  });
  const selection = selectedIndex === null ? null : locatePoint(selectedIndex);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {layout.amountTicks.map(({ amountCents, label, y }) => (
        <G key={amountCents}>
          <Line x1={plotLeft} x2={plotRight} y1={y} y2={y} stroke={colors.border} />
          <Text {...textProps} x={0} y={y + AXIS_FONT_SIZE / 3}>
            {label}
          </Text>
        </G>
      ))}
      {listLabeledIndexes(axisLabels, plotRight - plotLeft).map((index) => {
        const isAtEnd = getX(index) + estimateLabelWidth(axisLabels[index] ?? '') / 2 > width;
        return (
          <Text
            {...textProps}
            key={index}
            x={isAtEnd ? width : getX(index)}
            y={CHART_HEIGHT - AXIS_FONT_SIZE / 2}
            textAnchor={isAtEnd ? 'end' : 'middle'}
          >
            {axisLabels[index]}
          </Text>
        );
      })}
      <Path d={layout.areaPath} fill={colors.accent} fillOpacity={0.1} />
      <Path d={layout.previousPath} fill="none" stroke={colors.muted} strokeDasharray="3 4" />
      <Path
        d={layout.currentPath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {lastIndex < points.length - 1 ? (
        <Circle {...locatePoint(lastIndex)} r={4} fill={colors.accent} />
      ) : null}
      {selection ? (
        <G stroke={colors.foreground}>
          <Line x1={selection.cx} x2={selection.cx} y1={selection.cy} y2={PLOT_BOTTOM} />
          <Circle {...selection} r={5} strokeWidth={2.5} fill={colors.background} />
        </G>
      ) : null}
    </Svg>
  );
}
