import { applyKeypadKey, BACKSPACE_KEY } from './keypadInput';

describe('applyKeypadKey', () => {
  it.each([
    ['appends a digit', '4', '2', '42'],
    ['replaces a leading zero', '0', '5', '5'],
    ['prefixes a leading separator with zero', '', ',', '0,'],
    ['ignores a second separator', '4,2', ',', '4,2'],
    ['ignores a digit beyond fractionDigits', '4,25', '1', '4,25'],
    ['ignores a digit beyond the largest amount', '999999', '9', '999999'],
    ['deletes the last character', '4,', BACKSPACE_KEY, '4'],
  ])('%s', (_title, text, key, expectedText) => {
    expect(applyKeypadKey(text, key, { decimalSeparator: ',', fractionDigits: 2 })).toBe(
      expectedText,
    );
  });
});
