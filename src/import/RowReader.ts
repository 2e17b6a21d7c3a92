import { LIMITS } from '@/constants/limits';
import { hasOtherCurrencySign } from '@/domain/currencySigns';
import { parsePercentage } from '@/domain/money';
import type { PlainDate } from '@/domain/period';

import { findDateOrder, parseDateCell } from './dateCells';
import type { ImportField } from './fields';
import { isBlankRow } from './matchColumns';
import { AMBIGUOUS_NUMBER_PATTERN, parseNumberCell } from './numberCells';
import type { ImportShop } from './questions';
import type { Answers } from './settings';
import type { Table, TableRow } from './Table';

/** With these, the row is imported without the value. */
const WARNING_CAUSES = [
  'unknownCondition',
  'damagedCode',
  'duplicateBarcode',
  'barcodeTaken',
  'invalidIban',
] as const;

export type ProblemCause =
  | (typeof WARNING_CAUSES)[number]
  | 'missingName'
  | 'tooLong'
  | 'extraCells'
  | 'totalRow'
  | 'invalidAmount'
  | 'negativeAmount'
  | 'amountTooHigh'
  | 'ambiguousNumber'
  | 'otherCurrency'
  | 'invalidQuantity'
  | 'noStock'
  | 'tooManyItems'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'invalidPercentage'
  | 'unknownStatus'
  | 'sold'
  | 'duplicateSku'
  | 'skuTaken'
  | 'ambiguousConsignor'
  | 'duplicateConsignor';

export interface Problem {
  rowNumber: number;
  /** The row's title or name; empty when it has none. */
  rowName: string;
  /** The header; empty when the problem concerns the whole row. */
  column: string;
  value: string;
  cause: ProblemCause;
  /** The limit, the other row's number or the other item's title. */
  detail?: string | number;
  isLeftOut: boolean;
}

export interface ReadContext {
  table: Table;
  shop: ImportShop;
  answers: Answers;
}

const EMPTY_VALUE_PATTERN = /^(|[-–—?]|n\/?a|#n\/a|null|none|variable|variabel)$/i;
const TOTAL_PATTERN = /^((grand |sub)?totals?|totaux|sum|summe|gesamt(summe)?) ?:?$/i;
const SPLIT_AMOUNT_PATTERN = /^ ?[$€£]?\d+,\d{2}( ?€)?$/;
const MAX_QUOTED_VALUE_LENGTH = 40;

/** Reads one row's cells as typed values. A cell that fails gives null and adds a problem. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    readonly context: ReadContext,
    readonly row: TableRow,
  ) {}

  get isLeftOut(): boolean {
    return this.problems.some(({ isLeftOut }) => isLeftOut);
  }

  report(field: ImportField | null, cause: ProblemCause, detail?: string | number): null {
    const { table } = this.context;
    const text = field ? table.getText(this.row, field) : '';
    const isTruncated = text.length > MAX_QUOTED_VALUE_LENGTH;
    this.problems.push({
      rowNumber: this.row.rowNumber,
      rowName: table.getText(this.row, 'title') || table.getText(this.row, 'name'),
      column: field ? table.getHeader(field) : '',
      value: isTruncated ? `${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : text,
      cause,
      detail,
      isLeftOut: !WARNING_CAUSES.some((warningCause) => warningCause === cause),
    });
    return null;
  }

  /** False for a row of totals, and for one whose values have shifted out of their columns. */
  validateShape(): boolean {
    const { cells } = this.row;
    const firstValue = cells.find((cell) => cell.trim() !== '') ?? '';
    if (TOTAL_PATTERN.test(firstValue.trim())) this.report(null, 'totalRow');
    else if (this.hasShiftedCells()) this.report(null, 'extraCells');
    return !this.isLeftOut;
  }

  /** An unquoted `12,50` takes two cells, even when the cell pushed past the headers is blank. */
  private hasShiftedCells(): boolean {
    const { cells } = this.row;
    const { headers, settings } = this.context.table;
    if (cells.length <= headers.length) return false;
    const priceIndex = settings.columns.findIndex(({ field }) => field === 'price');
    const priceCells = cells.slice(priceIndex, priceIndex + 2).join(',');
    return !isBlankRow(cells.slice(headers.length)) || SPLIT_AMOUNT_PATTERN.test(priceCells);
  }

  validateCurrency(): void {
    const { currency } = this.context.shop;
    const text = this.readText('currency')?.toUpperCase();
    if (text && /^[A-Z]{3}$/.test(text) && text !== currency) {
      this.report('currency', 'otherCurrency', currency);
    }
  }

  limitLength(field: ImportField, text: string, limit: number = LIMITS.maxNameLength): string {
    if (text.length > limit) this.report(field, 'tooLong', limit);
    return text;
  }

  readText(field: ImportField, limit?: number): string | null {
    return this.limitLength(field, this.context.table.getText(this.row, field), limit) || null;
  }

  /** Like `readText`, with placeholders such as `n/a` read as empty. */
  readValue(field: ImportField, limit?: number): string | null {
    const text = this.readText(field, limit) ?? '';
    return EMPTY_VALUE_PATTERN.test(text) ? null : text;
  }

  readNumber(field: ImportField, fractionDigits: number, cause: ProblemCause): number | null {
    const text = this.readValue(field);
    if (text === null) return null;
    const { decimalSeparator } = this.context.answers;
    if (!decimalSeparator && AMBIGUOUS_NUMBER_PATTERN.test(text)) {
      return this.report(field, 'ambiguousNumber');
    }
    return parseNumberCell(text, fractionDigits, decimalSeparator) ?? this.report(field, cause);
  }

  readSignedAmount(field: ImportField): number | null {
    const { table, shop, answers } = this.context;
    const isOtherCurrency =
      answers.currencySign === 'otherCurrency' &&
      hasOtherCurrencySign(table.getText(this.row, field), shop.currency);
    if (isOtherCurrency) return this.report(field, 'invalidAmount');
    const cents = this.readNumber(field, shop.fractionDigits, 'invalidAmount');
    const isTooHigh = Math.abs(cents ?? 0) > LIMITS.maxAmountCents;
    return isTooHigh ? this.report(field, 'amountTooHigh') : cents;
  }

  readAmount(field: ImportField): number | null {
    const cents = this.readSignedAmount(field);
    return cents !== null && cents < 0 ? this.report(field, 'negativeAmount') : cents;
  }

  readDate(field: ImportField): PlainDate | null {
    const text = this.readValue(field);
    if (text === null) return null;
    const dateOrder = findDateOrder(text) ?? 'dayFirst';
    const resolvedOrder = dateOrder === 'ambiguous' ? this.context.answers.dateOrder : dateOrder;
    if (!resolvedOrder) return this.report(field, 'ambiguousDate');
    return parseDateCell(text, resolvedOrder) ?? this.report(field, 'invalidDate');
  }

  readPercentage(field: ImportField): number | null {
    const text = this.readValue(field);
    if (text === null) return null;
    return (
      parsePercentageCell(text, this.context.answers) ?? this.report(field, 'invalidPercentage')
    );
  }
}

/** Also reads `60/40` as its first part. */
export function parsePercentageCell(text: string, { percentScale }: Answers): number | null {
  const isFraction = percentScale === 'fraction' && !text.endsWith('%');
  if (!isFraction) return parsePercentage(text.replace(/ ?[/:] ?\d+ ?%?$/, ''));
  const basisPoints = parseNumberCell(text.replace(',', '.'), 4, '.');
  return basisPoints === null ? null : basisPoints / 100;
}
