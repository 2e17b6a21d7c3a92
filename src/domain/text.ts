/** Lower-case characters that Unicode does not decompose, and the punctuation of phone keyboards. */
const SUBSTITUTIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};
const SUBSTITUTION_PATTERN = new RegExp(`[${Object.keys(SUBSTITUTIONS).join('')}]`, 'g');

/** Folds case, accents and whitespace. Apply it to both the indexed text and the query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SUBSTITUTION_PATTERN, (character) => SUBSTITUTIONS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized words of `query`; none for a blank query. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter((term) => term !== '');
}
