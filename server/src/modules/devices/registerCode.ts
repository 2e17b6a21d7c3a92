const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Bijective base 26: 1 is A, 26 is Z, 27 is AA. */
export function formatRegisterCode(sequence: number): string {
  if (sequence === 0) return '';
  const prefix = formatRegisterCode(Math.floor((sequence - 1) / ALPHABET.length));
  return prefix + ALPHABET.charAt((sequence - 1) % ALPHABET.length);
}

export function parseRegisterCode(registerCode: string): number {
  return [...registerCode].reduce(
    (sequence, letter) => sequence * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}
