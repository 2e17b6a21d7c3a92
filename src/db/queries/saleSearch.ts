import { and, sql, type SQL } from 'drizzle-orm';

import { saleLines, sales } from '../schema';

const TRIGRAM_LENGTH = 3;
/** The length of the suffix in the index `sales_number_sequence`. */
const SEQUENCE_LENGTH = 6;
/** `A-000319`, `a319`, `#319` or `319`. */
const SALE_NUMBER_PATTERN = /^#?([a-z]{0,2})[-\s]?(\d+)$/i;
/** Keyboards differ in their apostrophes and quotes, so these separate terms. */
const TERM_SEPARATOR_PATTERN = /[\s\0'‘’"“”„]+/;

function selectIdsByNumber(text: string): SQL | undefined {
  const [, registerCode, digits] = SALE_NUMBER_PATTERN.exec(text) ?? [];
  if (digits === undefined) return undefined;
  const sequence = digits.replace(/^0+/, '').padStart(SEQUENCE_LENGTH, '0');
  return sql`select id from ${sales}
    where substr(number, -6) = ${sequence.slice(-SEQUENCE_LENGTH)}
      and number like ${`${registerCode || '%'}-${sequence}`}`;
}

/** Matches the sales whose number is `text`, or that have a line with every term of `text`. */
export function matchSaleSearch(text: string): SQL | undefined {
  const terms = text.split(TERM_SEPARATOR_PATTERN).filter((term) => term !== '');
  if (terms.length === 0) return undefined;

  const isIndexed = (term: string): boolean => Array.from(term).length >= TRIGRAM_LENGTH;
  const phrases = terms.filter(isIndexed).map((term) => `"${term}"`);
  const hasShortTerms = and(
    ...terms
      .filter((term) => !isIndexed(term))
      .map(
        (term) => sql`instr(lower(${saleLines.titleSnapshot} || ' ' ||
          coalesce(${saleLines.brandSnapshot}, '')), lower(${term})) > 0`,
      ),
  );
  const hasPhrases = sql`${saleLines}.rowid in
    (select rowid from sale_line_search where sale_line_search match ${phrases.join(' ')})`;

  const idSelects = [
    selectIdsByNumber(text.trim()),
    phrases.length > 0
      ? sql`select ${saleLines.saleId} from ${saleLines} where ${and(hasPhrases, hasShortTerms)}`
      : undefined,
  ].filter((select) => select !== undefined);
  if (idSelects.length > 0) return sql`${sales.id} in (${sql.join(idSelects, sql` union all `)})`;

  // No index serves one or two letters, but they are frequent, so a page fills early.
  return sql`exists
    (select 1 from ${saleLines} where ${saleLines.saleId} = ${sales.id} and ${hasShortTerms})`;
}
