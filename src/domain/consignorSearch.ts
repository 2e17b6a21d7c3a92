import { normalizeSearchText, splitSearchTerms } from './text';

interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

/** Keeps the consignors whose name, email or phone number contain every word of `query`. */
export function filterConsignors<Entry extends Contact>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return entries;
  return entries.filter(({ name, phone, email }) => {
    const text = normalizeSearchText([name, email, phone, phone?.replace(/\D/g, '')].join(' '));
    return terms.every((term) => text.includes(term));
  });
}
