import { filterOptions } from './options';

const options = [
  { value: 'zoe', label: 'Zoë Müller' },
  { value: 'anna', label: 'Anna Weber', caption: 'High Street' },
];

const findValues = (query: string) => filterOptions(options, query).map(({ value }) => value);

describe('filterOptions', () => {
  it('ignores case and accents', () => {
    expect(findValues('MULLER')).toEqual(['zoe']);
  });

  it('matches words in any order across label and caption', () => {
    expect(findValues('street anna')).toEqual(['anna']);
  });

  it('keeps every option for a blank query', () => {
    expect(findValues('  ')).toEqual(['zoe', 'anna']);
  });
});
