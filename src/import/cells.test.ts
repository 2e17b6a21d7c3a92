import { findDateOrder, parseDateCell } from './dateCells';
import { parseNumberCell } from './numberCells';

it.each([
  ['12,50 €', ',', 1250],
  ['$1,085.00', '.', 108_500],
  ['1.234', ',', 123_400],
  ['12.500', '.', 1250],
  ['1.234', '.', null],
  ['12,-', ',', 1200],
  ['-€12.00', '.', -1200],
  ['€ -12,00', ',', -1200],
  ['(12.00)', '.', -1200],
  ['1.25000E+03', '.', 125_000],
  ['10-12', '.', null],
])('reads %s with the decimal separator %s as %s', (text, separator, expectedCents) => {
  expect(parseNumberCell(text, 2, separator)).toBe(expectedCents);
});

it.each([
  ['2024-02-01T10:00:00Z', '2024-02-01'],
  ['20240201', '2024-02-01'],
  ['1.2.24', '2024-02-01'],
  ['2/1/2024 3:04 PM', '2024-02-01'],
  ['Feb 1, 2024', '2024-02-01'],
  ['1er février 2024', '2024-02-01'],
  ['01-Feb-24', '2024-02-01'],
  ['2/1/99', '1999-02-01'],
  ['45323', '2024-02-01'],
  ['2024-02-30', null],
  ['week 5 2024', null],
])('reads the month-first date %s as %s', (text, expectedDate) => {
  expect(parseDateCell(text, 'monthFirst')).toBe(expectedDate);
});

it.each([
  ['01/02/2024', 'ambiguous'],
  ['25/03/2024', 'dayFirst'],
  ['03/25/2024', 'monthFirst'],
  ['03/03/2024', undefined],
])('finds the order of %s to be %s', (text, expectedOrder) => {
  expect(findDateOrder(text)).toBe(expectedOrder);
});
