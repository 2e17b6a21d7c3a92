import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

export const CHART_HEIGHT = 184;
const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;

/** Leaves room for the marker on the last point. */
const PLOT_RIGHT_INSET = 7;
const AXIS_CHARACTER_WIDTH = 7.5;
const AXIS_GAP = 8;
const AMOUNT_TICK_COUNT = 3;
/** The amount axis spans at least this many major units, so that its ticks are whole amounts. */
const MIN_AXIS_MAJOR_UNITS = 10;

interface ChartInput {
  width: number;
  /** Null where there is nothing to draw, such as a day to come. */
  currentCents: (number | null)[];
  previousCents: (number | null)[];
  minorUnitsPerMajor: number;
  formatAmount: (amountCents: number) => string;
}

export interface ChartLayout {
  plotLeft: number;
  plotRight: number;
  amountTicks: { amountCents: number; label: string; y: number }[];
  currentPath: string;
  areaPath: string;
  previousPath: string;
  getX: (index: number) => number;
  getY: (amountCents: number) => number;
  /** The index of the point nearest to `x`, which may lie outside the series. */
  getNearestIndex: (x: number) => number;
}

export function estimateLabelWidth(label: string): number {
  return label.length * AXIS_CHARACTER_WIDTH;
}

/** The amount axis always includes zero. */
export function calculateChartLayout(input: ChartInput): ChartLayout {
  const { width, currentCents, previousCents, minorUnitsPerMajor, formatAmount } = input;
  const amountsCents = [...currentCents, ...previousCents].map((cents) => cents ?? 0);
  const minCents = Math.min(0, ...amountsCents);
  const maxCents = Math.max(
    0,
    minCents + MIN_AXIS_MAJOR_UNITS * minorUnitsPerMajor,
    ...amountsCents,
  );
  const yScale = scaleLinear([minCents, maxCents], [PLOT_BOTTOM, PLOT_TOP]).nice(AMOUNT_TICK_COUNT);
  const amountTicks = yScale.ticks(AMOUNT_TICK_COUNT).map((amountCents) => ({
    amountCents,
    label: formatAmount(amountCents),
    y: yScale(amountCents),
  }));

  const plotLeft =
    Math.max(...amountTicks.map(({ label }) => estimateLabelWidth(label))) + AXIS_GAP;
  const plotRight = width - PLOT_RIGHT_INSET;
  const xScale = scaleLinear([0, currentCents.length - 1], [plotLeft, plotRight]);

  const getPointX = (_cents: number | null, index: number): number => xScale(index);
  const getPointY = (cents: number | null): number => yScale(cents ?? 0);
  const isDefined = (cents: number | null): boolean => cents !== null;
  const drawLine = line(getPointX, getPointY).defined(isDefined);
  return {
    plotLeft,
    plotRight,
    amountTicks,
    currentPath: drawLine(currentCents) ?? '',
    areaPath: area(getPointX, yScale(0), getPointY).defined(isDefined)(currentCents) ?? '',
    previousPath: drawLine(previousCents) ?? '',
    getX: xScale,
    getY: yScale,
    getNearestIndex: (x) => Math.round(xScale.invert(x)),
  };
}

/** Picks evenly spaced labels that do not overlap. Steps of 7 keep days on one weekday. */
export function listLabeledIndexes(labels: string[], plotWidth: number): number[] {
  const labelWidth = Math.max(...labels.map(estimateLabelWidth)) + 2 * AXIS_GAP;
  const minStep = Math.ceil(labelWidth / (plotWidth / Math.max(1, labels.length - 1)));
  const step = labels.length > 24 ? Math.ceil(minStep / 7) * 7 : minStep;
  return [...labels.keys()].filter((index) => index % step === 0);
}
