import { createScanFilter } from './scanFilter';

function filterEvents(events: [data: string, timeMs: number][]) {
  const filterScan = createScanFilter();
  return events.flatMap(([data, timeMs]) => filterScan(data, timeMs) ?? []);
}

it('reports a code once for as long as it stays in view', () => {
  expect(filterEvents([0, 1000, 2000, 3000, 4000].map((timeMs) => ['A', timeMs]))).toEqual(['A']);
});

it('reports a code again after it has left the view', () => {
  expect(
    filterEvents([
      ['A', 0],
      ['A', 1500],
    ]),
  ).toEqual(['A', 'A']);
});

it('reports two alternating codes once each', () => {
  expect(
    filterEvents([
      ['A', 0],
      ['B', 50],
      ['A', 100],
      ['B', 150],
    ]),
  ).toEqual(['A', 'B']);
});

it('takes both forms of a UPC-A as one code', () => {
  expect(
    filterEvents([
      ['884912129741', 0],
      ['0884912129741', 50],
    ]),
  ).toEqual(['884912129741']);
});

it('ignores an event without data', () => {
  expect(
    filterEvents([
      ['', 0],
      [' ', 5000],
    ]),
  ).toEqual([]);
});
