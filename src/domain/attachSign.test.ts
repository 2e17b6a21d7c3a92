import { attachSign } from './attachSign';

it.each([
  ['-€5.00', '-\u2060€5.00'],
  ['+€5.00', '+\u2060€5.00'],
  ['€0.00', '€0.00'],
])('prevents a line break after the sign of %s', (signedAmount, expected) => {
  expect(attachSign(signedAmount)).toBe(expected);
});
