const WORD_JOINER = '\u2060';

/** For an amount inside a sentence, where a line could otherwise break after its sign. */
export function attachSign(signedAmount: string): string {
  return signedAmount.replace(/^[-+]/, (sign) => sign + WORD_JOINER);
}
