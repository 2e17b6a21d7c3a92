import { and, or, sql, type SQL } from 'drizzle-orm';

import { hasFewRows } from '../hasFewRows';
import type { Db } from '../localDatabase';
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
export async function matchSaleSearch(db: Db, text: string): Promise<SQL | undefined> {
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
  const numberIds = selectIdsByNumber(text.trim());
  const hasNumber = numberIds && sql`${sales.id} in (${numberIds})`;
  const hasLine = (condition: SQL | undefined): SQL =>
    sql`exists (select 1 from ${saleLines} where ${saleLines.saleId} = ${sales.id} and ${condition})`;
  // No index serves one or two letters, but they are frequent, so a page fills early.
  if (phrases.length === 0) return hasNumber ?? hasLine(hasShortTerms);

  const hits = sql`select rowid from sale_line_search where sale_line_search match ${phrases.join(' ')}`;
  if (!(await hasFewRows(db, hits))) {
    // The unary plus keeps SQLite from looking up every hit for each sale.
    return or(hasNumber, hasLine(and(sql`+${saleLines}.rowid in (${hits})`, hasShortTerms)));
  }
  const lineIds = sql`select ${saleLines.saleId} from ${saleLines}
    where ${and(sql`${saleLines}.rowid in (${hits})`, hasShortTerms)}`;
  return sql`${sales.id} in (${numberIds ? sql`${numberIds} union all ${lineIds}` : lineIds})`;
}
