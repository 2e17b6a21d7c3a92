import { CURRENCY_CODES } from '@/domain/currency';
import { memoize } from '@/domain/memoize';
import { normalizeSearchText } from '@/domain/text';

import {
  HEADERS_BY_KIND,
  listFields,
  MULTI_COLUMN_FIELDS,
  type ImportField,
  type ImportKind,
} from './fields';

export interface Column {
  /** Null when the column is not imported. */
  field: ImportField | null;
  /** The other system's location to which a price or quantity column applies. */
  store?: string;
}

interface HeaderMatch extends Column {
  /** Index in the field's header list; the lowest wins among columns of one field. */
  rank: number;
}

export const HEADER_SEARCH_ROW_COUNT = 30;

/** Square's `Current Quantity Soho` and `Price Soho`, and Loyverse's `In stock [Soho]`. */
const STORE_HEADER_PATTERNS = [/^(.+?) ?\[(.+)\]$/, /^(current quantity|price) (.+)$/i];
const NUMBER_CELL_PATTERN = /^[\s$€£]*\d[\d.,\s$€£]*$/;
const UNIT_PATTERN = new RegExp(
  `\\(.*\\)|\\[.*\\]|\\b(in |en )?(${CURRENCY_CODES.join('|')}|euros?)\\b|\\b(in|en) [€%]`,
  'gi',
);

/** Ignores case, accents, punctuation and units: `Prix d'achat (€)` gives `prixdachat`. */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header.replace(UNIT_PATTERN, '')).replace(/[^a-z0-9#]/g, '');
}

const getMatchesByHeader = memoize(
  (kind: ImportKind) =>
    new Map<string, HeaderMatch>(
      listFields(kind).flatMap((field) =>
        (HEADERS_BY_KIND[kind][field] ?? '')
          .split('|')
          .map((header, rank) => [normalizeHeader(header), { field, rank }] as const),
      ),
    ),
);

function matchHeader(header: string, kind: ImportKind): HeaderMatch | undefined {
  const matches = getMatchesByHeader(kind);
  const match = matches.get(normalizeHeader(header));
  if (match?.field === 'consignor' && header.includes('%')) {
    return { field: 'consignorShare', rank: 0 };
  }
  if (match && !header.includes('[')) {
    // `Price (new)` ranks below `Price`.
    return header.includes('(') ? { ...match, rank: match.rank + 0.5 } : match;
  }
  for (const pattern of STORE_HEADER_PATTERNS) {
    const [, name = '', store = ''] = pattern.exec(header.trim()) ?? [];
    const field = matches.get(normalizeHeader(name))?.field;
    const isStoreField = field === 'price' || field === 'quantity';
    if (isStoreField && normalizeHeader(store) !== '') return { field, store, rank: Infinity };
  }
  return match;
}

/** A price's suffix names a store only if that store has a quantity: `Price retail` names none. */
function matchHeaders(headers: readonly string[], kind: ImportKind): (HeaderMatch | undefined)[] {
  const matches = headers.map((header) => matchHeader(header, kind));
  const stores = matches.map((match) => match?.field === 'quantity' && match.store);
  return matches.map((match) =>
    match?.store && !stores.includes(match.store) ? { ...match, store: undefined } : match,
  );
}

/** Orders the columns of one field, such as the parts of an address. */
export function getHeaderRank(header: string, kind: ImportKind): number {
  return matchHeader(header, kind)?.rank ?? 0;
}

export function countKnownHeaders(row: readonly string[], kind: ImportKind): number {
  return new Set(row.flatMap((header) => matchHeader(header, kind)?.field ?? [])).size;
}

/** Also true for a row of only rules or unit signs. */
export function isBlankRow(row: readonly string[]): boolean {
  return row.every((cell) => /^[\s`~_=*$€£%-]*$/.test(cell));
}

/** Returns the row with the most known headers, else the first with several values. */
export function findHeaderIndex(rows: readonly string[][]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => {
    const valueCount = row.filter((cell) => cell.trim() !== '').length;
    const knownCount = Math.max(
      countKnownHeaders(row, 'items'),
      countKnownHeaders(row, 'consignors'),
    );
    // In the data row `Shelf,20`, the title only coincides with a header.
    const isDataRow = knownCount === 1 && row.some((cell) => NUMBER_CELL_PATTERN.test(cell));
    return (isDataRow ? 0 : 2 * knownCount) + Math.min(valueCount, 2) / 2;
  });
  return scores.indexOf(Math.max(...scores));
}

export function detectKind(headers: readonly string[]): ImportKind {
  const hasPrice = headers.some((header) => matchHeader(header, 'items')?.field === 'price');
  const isConsignorList =
    !hasPrice && countKnownHeaders(headers, 'consignors') > countKnownHeaders(headers, 'items');
  return isConsignorList ? 'consignors' : 'items';
}

export function matchColumns(headers: readonly string[], kind: ImportKind): Column[] {
  const matches = matchHeaders(headers, kind);
  const columns = matches.map((match, index): Column => {
    if (!match?.field) return { field: null };
    const isOutranked = matches.some(
      (other, otherIndex) =>
        other?.field === match.field &&
        other.store === match.store &&
        (other.rank < match.rank || (other.rank === match.rank && otherIndex < index)),
    );
    const isUsed = !isOutranked || MULTI_COLUMN_FIELDS.includes(match.field);
    return isUsed ? { field: match.field, store: match.store } : { field: null };
  });

  // A list without a title column describes its items in "Description".
  const descriptionIndex = headers.findIndex((header) =>
    /^(description|beschreibung)$/.test(normalizeHeader(header)),
  );
  const needsTitle = kind === 'items' && !columns.some(({ field }) => field === 'title');
  if (needsTitle && descriptionIndex >= 0) columns[descriptionIndex] = { field: 'title' };
  return columns;
}

/** Assigns `field` to one column and takes it from the others, unless it joins several. */
export function assignColumn(
  columns: readonly Column[],
  columnIndex: number,
  field: ImportField | null,
): Column[] {
  if (columns[columnIndex]?.field === field) return [...columns];
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field);
  return columns.map((column, index) => {
    if (index === columnIndex) return { field };
    return isExclusive && column.field === field ? { field: null } : column;
  });
}
