export const BACKSPACE_KEY = 'backspace';

const MAX_DIGIT_COUNT = 8;

interface KeypadFormat {
  decimalSeparator: string;
  fractionDigits: number;
}

/** Returns `text` after pressing `key`: a digit, the decimal separator or `BACKSPACE_KEY`. */
export function applyKeypadKey(
  text: string,
  key: string,
  { decimalSeparator, fractionDigits }: KeypadFormat,
): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const [wholePart = '', fractionPart] = text.split(decimalSeparator);
  if (key === decimalSeparator) {
    return fractionPart === undefined ? `${wholePart || '0'}${key}` : text;
  }
  if (fractionPart !== undefined) return fractionPart.length < fractionDigits ? text + key : text;
  if (wholePart === '0') return key;
  return wholePart.length + fractionDigits < MAX_DIGIT_COUNT ? text + key : text;
}
