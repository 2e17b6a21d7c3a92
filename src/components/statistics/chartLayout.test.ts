import { calculateChartLayout, listLabeledIndexes } from './chartLayout';

function layOut(currentCents: (number | null)[], previousCents: (number | null)[] = []) {
  const formatAmount = (amountCents: number) => String(amountCents / 100);
  return calculateChartLayout({
    width: 350,
    currentCents,
    previousCents,
    minorUnitsPerMajor: 100,
    formatAmount,
  });
}

function listTickLabels(...series: Parameters<typeof layOut>) {
  return layOut(...series).amountTicks.map(({ label }) => label);
}

it('has a readable axis without any sale', () => {
  expect(listTickLabels([0, 0, 0])).toEqual(['0', '5', '10']);
});

it('extends the axis past a single sale', () => {
  expect(listTickLabels([0, 4250, 0])).toEqual(['0', '20', '40', '60']);
});

it('extends the axis below zero for a day made negative by refunds', () => {
  expect(listTickLabels([8000, -6500, 0])).toEqual(['-100', '-50', '0', '50', '100']);
});

it('fits a previous period that was higher', () => {
  expect(listTickLabels([100, 100], [0, 30_000]).at(-1)).toBe('300');
});

it('ends the line at the last elapsed point', () => {
  expect(layOut([100, 200, null, null]).currentPath.split('L')).toHaveLength(2);
});

it('finds the point nearest to a touch', () => {
  const layout = layOut([1, 2, 3, 4, 5]);
  expect(layout.getNearestIndex(layout.getX(3) - 20)).toBe(3);
});

it('labels every seventh day of a month', () => {
  const labels = Array.from({ length: 30 }, (_, index) => String(index + 1));
  expect(listLabeledIndexes(labels, 300)).toEqual([0, 7, 14, 21, 28]);
});
