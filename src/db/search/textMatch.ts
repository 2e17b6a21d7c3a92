import { sql, type SQL } from 'drizzle-orm';

import { normalizeBarcode } from '@/domain/barcode';
import { splitSearchTerms } from '@/domain/text';

import { itemSearchIndex, itemSearchTexts } from './tables';

const TRIGRAM_LENGTH = 3;

export interface TextMatch {
  /** A FROM clause that contains `itemSearchTexts` and is read in the order of `sequence`. */
  source: SQL;
  sequence: SQL;
  /** Selects the matching rows of `source`. */
  sourceCondition: SQL;
  /** Tests one row of `itemSearchTexts` without the full-text index. */
  residualCondition: SQL;
  /** The cheapest SELECT that has one row per match. */
  countingQuery: SQL;
}

function parseTerms(text: string): string[] {
  // A barcode is stored without its hyphens and padding. The expansion of a UPC-E is not applied,
  // because the same digits may be part of a SKU.
  const barcode = normalizeBarcode(text);
  const query = /^\d+$/.test(barcode) && barcode.length < text.length ? barcode : text;
  return [...new Set(splitSearchTerms(query.replaceAll('\0', ' ')))];
}

function buildSubstringTests(terms: string[]): SQL[] {
  return terms.map((term) => sql`instr(${itemSearchTexts.text}, ${term})`);
}

/** Returns the SQL that finds every word of `text` as a substring; null when it has no word. */
export function buildTextMatch(text: string): TextMatch | null {
  const terms = parseTerms(text);
  if (terms.length === 0) return null;
  const residualCondition = sql.join(buildSubstringTests(terms), sql` and `);

  // The trigram index cannot find a shorter term. With only such terms, the texts are scanned.
  const indexedTerms = terms.filter((term) => [...term].length >= TRIGRAM_LENGTH);
  if (indexedTerms.length === 0) {
    return {
      source: sql`${itemSearchTexts}`,
      sequence: sql`${itemSearchTexts.sequence}`,
      sourceCondition: residualCondition,
      residualCondition,
      countingQuery: sql`select 1 from ${itemSearchTexts} where ${residualCondition}`,
    };
  }

  const phrases = indexedTerms.map((term) => `"${term.replaceAll('"', '""')}"`).join(' ');
  const phraseCondition = sql`${itemSearchIndex} match ${phrases}`;
  const source = sql`${itemSearchIndex} cross join ${itemSearchTexts} on ${itemSearchTexts.sequence} = ${itemSearchIndex.rowid}`;
  const sourceCondition = sql`${phraseCondition} and ${residualCondition}`;
  return {
    source,
    sequence: sql`${itemSearchIndex.rowid}`,
    sourceCondition,
    residualCondition,
    countingQuery:
      indexedTerms.length === terms.length
        ? sql`select 1 from ${itemSearchIndex} where ${phraseCondition}`
        : sql`select 1 from ${source} where ${sourceCondition}`,
  };
}
