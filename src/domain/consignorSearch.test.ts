import { filterConsignors } from './consignorSearch';

const ENTRIES = [
  { name: 'Zoë Müller', phone: '040 123 456', email: null },
  { name: 'Anna Weber', phone: null, email: 'anna@example.com' },
];

it.each([
  ['muller zoe', ['Zoë Müller']],
  ['040123', ['Zoë Müller']],
  ['anna@', ['Anna Weber']],
  ['null', []],
  ['  ', ['Zoë Müller', 'Anna Weber']],
])('finds %j', (query, expectedNames) => {
  expect(filterConsignors(ENTRIES, query).map(({ name }) => name)).toEqual(expectedNames);
});
