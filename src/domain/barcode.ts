/** Returns the GS1 check digit for `digits`, the code without its last digit. */
export function calculateCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

function hasValidCheckDigit(code: string): boolean {
  return calculateCheckDigit(code.slice(0, -1)) === Number(code.slice(-1));
}

/** Restores the zeros that an 8-digit UPC-E suppresses; its seventh digit gives their position. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === 3) return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === 4) return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the one form in which a code is stored and looked up: trimmed and in upper case, with
 * UPC-E, and an EAN-13 or GTIN-14 that is a zero-padded shorter code, in their standard form.
 * Scanners disagree on these: iOS reports a UPC-A as an EAN-13 with a leading zero.
 */
export function normalizeBarcode(text: string): string {
  const code = text.trim().toUpperCase();

  // A typed ISBN or EAN keeps the spaces and hyphens that are printed under the bars.
  const digits = code.replace(/[ -]/g, '');
  const isGtin = /^\d{12,14}$/.test(digits) && hasValidCheckDigit(digits);
  if (isGtin) return digits.replace(/^0{1,2}(?=\d{12})/, '');

  if (/^0\d{12}$/.test(code)) return code.slice(1);
  // A spreadsheet that stores a UPC-A as a number drops its leading zero.
  if (/^\d{11}$/.test(code) && hasValidCheckDigit(code)) return `0${code}`;
  if (/^0\d{7}$/.test(code) && hasValidCheckDigit(expandUpcE(code))) return expandUpcE(code);
  return code;
}
