import { parseIban } from './iban';
import { convertToSepaText, findIbanProblem, formatEpcPayload } from './sepa';

it.each([
  'DE89370400440532013000',
  ' de89 3704 0044 0532 0130 00\n',
  'IBAN: DE89-3704-0044-0532-0130-00',
  'DE89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000',
])('parseIban reads %j', (text) => {
  expect(parseIban(text)).toBe('DE89370400440532013000');
});

it.each([
  [null, 'missing'],
  [' ', 'missing'],
  ['DE89370400440532013001', 'invalid'],
  ['TR330006100519786457841326', 'outsideSepa'],
  ['CH9300762011623852957', null],
])('findIbanProblem(%j) is %j', (iban, expectedProblem) => {
  expect(findIbanProblem(iban)).toBe(expectedProblem);
});

it.each([
  ['Jürgen Weiß', 'Juergen Weiss'],
  ['Hélène d’Œuvray', "Helene d'OEuvray"],
  ['Łukasz Sørensen', 'Lukasz Sorensen'],
  ['Мария Иванова', 'Mariya Ivanova'],
  ['<b>Tom & Co</b>', 'b Tom + Co /b'],
  ['Anna\nDE02120300000000202051', 'Anna DE02120300000000202051'],
  ['王芳', 'NOTPROVIDED'],
  ['ü'.repeat(200), 'ue'.repeat(35)],
])('convertToSepaText converts %j', (text, expectedText) => {
  expect(convertToSepaText(text, 70)).toBe(expectedText);
});

it('formatEpcPayload puts each value on its line', () => {
  const transfer = { name: 'Anna', iban: 'DE89370400440532013000', remittance: 'Payout P-1' };
  expect(formatEpcPayload({ ...transfer, amountCents: 123405 })).toBe(
    'BCD\n002\n1\nSCT\n\nAnna\nDE89370400440532013000\nEUR1234.05\n\n\nPayout P-1',
  );
});
