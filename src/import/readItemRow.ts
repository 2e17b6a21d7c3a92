import { LIMITS } from '@/constants/limits';
import type { Item } from '@/db/schema';
import { normalizeBarcode } from '@/domain/barcode';
import { convertToBasisPoints, FULL_BASIS_POINTS } from '@/domain/money';

import { matchCondition, matchRemovalReason, matchStatus, matchVariantWord } from './itemWords';
import { readConsignorIdentity, type ConsignorIdentity } from './readConsignorRow';
import type { RowReader } from './RowReader';
import type { Table, TableRow } from './Table';

type CopiedField =
  | 'title'
  | 'brand'
  | 'size'
  | 'condition'
  | 'priceCents'
  | 'costCents'
  | 'commissionPct'
  | 'notes'
  | 'removalReason'
  | 'removedDate';

export interface ItemRecord {
  /** What all copies of the row share. */
  fields: Pick<Item, CopiedField> & {
    status: Exclude<Item['status'], 'sold'>;
    intakeDate?: string;
  };
  sku: string | null;
  barcode: string | null;
  quantity: number;
  categoryPath: string[];
  location: string | null;
  container: string | null;
  containerCode: string | null;
  consignor: ConsignorIdentity | null;
}

/** What Excel makes of a long number, after which its last digits are lost. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
/** A Sold column can hold a date, an amount or a yes or no. */
const UNSOLD_PATTERN = /^(|n|no|non|nein|false|faux|falsch|\D?0([.,]0+)? ?\D?)$/i;
/** A barcode in a column that is formatted as numbers with decimals. */
const DECIMAL_BARCODE_PATTERN = /^\d{11,14}[.,]0+$/;
const INHERITED_FIELDS = ['title', 'vendor', 'brand', 'category', 'status', 'variantName'];

/**
 * Returns a function that completes each variant row from its product's first row. That function
 * returns null for a row that is no item: a further image, or a Sortly `Folder` entry.
 */
export function createVariantResolver(table: Table): (row: TableRow) => TableRow | null {
  const productRows = new Map<string, TableRow>();
  return (row) => {
    if (table.getText(row, 'entryType').toLowerCase() === 'folder') return null;
    const handle = table.getText(row, 'handle');
    if (handle === '') return row;
    const productRow = productRows.get(handle);
    if (!productRow || table.getText(row, 'title') !== '') {
      productRows.set(handle, row);
      return row;
    }
    const variantFields = ['variant', 'sku', 'price', 'barcode'] as const;
    if (variantFields.every((field) => table.getText(row, field) === '')) return null;
    const cells = [...row.cells];
    table.settings.columns.forEach(({ field }, index) => {
      if (INHERITED_FIELDS.includes(field ?? '')) cells[index] ||= productRow.cells[index] ?? '';
    });
    return { ...row, cells };
  };
}

function readTitleAndSize(reader: RowReader): Pick<Item, 'title' | 'size'> {
  const { table } = reader.context;
  const titleParts = [table.getText(reader.row, 'title')];
  const variantNames = table.listTexts(reader.row, 'variantName');
  let size = table.getText(reader.row, 'size');
  table.listTexts(reader.row, 'variant').forEach((variant, index) => {
    if (variant === '' || matchVariantWord(variant) === 'default') return;
    if (size === '' && matchVariantWord(variantNames[index] ?? '') === 'size') size = variant;
    else titleParts.push(variant);
  });
  if (titleParts[0] === '') reader.report('title', 'missingName');
  return {
    title: reader.limitLength('title', titleParts.join(' – ')),
    size: reader.limitLength('size', size) || null,
  };
}

function readCode(reader: RowReader, field: 'sku' | 'barcode', limit: number): string | null {
  // An apostrophe keeps a number as text in a spreadsheet, as does ="…".
  const code = reader.readValue(field, limit)?.replace(/^'(?=\d)|^="(.*)"$/, '$1');
  if (!code) return null;
  if (DECIMAL_BARCODE_PATTERN.test(code)) return code.replace(/[.,]0+$/, '');
  return SCIENTIFIC_NOTATION_PATTERN.test(code) ? reader.report(field, 'damagedCode') : code;
}

function readQuantity(reader: RowReader): number {
  const quantity = reader.readNumber('quantity', 0, 'invalidQuantity') ?? 1;
  if (quantity <= 0) reader.report('quantity', 'noStock');
  return quantity;
}

function readCategoryPath(reader: RowReader): string[] {
  const { table } = reader.context;
  const text = table.getText(reader.row, 'category');
  // Square lists all of an item's categories, separated by commas.
  const isList = table.getHeader('category').toLowerCase() === 'categories';
  return [
    ...(isList ? text.split(',')[0]! : text).split(table.isRelotExport ? '›' : /[>›;]/),
    table.getText(reader.row, 'subcategory'),
  ]
    .map((name) => reader.limitLength('category', name.trim()))
    .filter(Boolean);
}

function readCommissionPct(reader: RowReader): number | null {
  const { split } = reader.context.answers;
  const shopPct =
    reader.readPercentage('commission') ??
    (split === 'shop' ? reader.readPercentage('split') : null);
  const consignorPct =
    reader.readPercentage('consignorShare') ??
    (split === 'consignor' ? reader.readPercentage('split') : null);
  if (shopPct !== null || consignorPct === null) return shopPct;
  return (FULL_BASIS_POINTS - convertToBasisPoints(consignorPct)) / 100;
}

function readCondition(reader: RowReader): Item['condition'] {
  const text = reader.readValue('condition');
  if (text === null) return 'good';
  return matchCondition(text) ?? reader.report('condition', 'unknownCondition') ?? 'good';
}

function readStatusFields(
  reader: RowReader,
  priceCents: number | null,
): Pick<ItemRecord['fields'], 'status' | 'removalReason' | 'removedDate'> {
  const text = reader.readValue('status');
  const hasSoldDate = text === null && !UNSOLD_PATTERN.test(reader.readValue('soldDate') ?? '');
  const status = text === null ? 'in_stock' : matchStatus(text);
  if (!status) reader.report('status', 'unknownStatus');
  if (status === 'sold' || hasSoldDate) reader.report(hasSoldDate ? 'soldDate' : 'status', 'sold');

  if (status === 'removed' || status === 'returned_to_consignor') {
    const reason = matchRemovalReason(reader.readText('removalReason') ?? text ?? '') ?? 'other';
    const removalReason = status === 'removed' ? reason : null;
    return { status, removalReason, removedDate: reader.readDate('removedDate') };
  }
  const isDraft = status === 'draft' || priceCents === null;
  return { status: isDraft ? 'draft' : 'in_stock', removalReason: null, removedDate: null };
}

/** Returns null when the row is left out; `reader.problems` then has the causes. */
export function readItemRow(reader: RowReader): ItemRecord | null {
  if (!reader.validateShape()) return null;
  const readVendor = (meaning: string): string | null =>
    reader.context.answers.vendor === meaning ? reader.readValue('vendor') : null;
  const titleAndSize = readTitleAndSize(reader);
  const priceCents = reader.readAmount('price');
  const barcode = readCode(reader, 'barcode', LIMITS.maxBarcodeLength);
  const identity = readConsignorIdentity(
    reader,
    reader.readValue('consignor') ?? readVendor('consignor'),
  );
  const consignor = (identity.name ?? identity.account) ? identity : null;
  reader.validateCurrency();

  const record: ItemRecord = {
    fields: {
      ...titleAndSize,
      ...readStatusFields(reader, priceCents),
      priceCents,
      costCents: reader.readAmount('cost'),
      brand: reader.readText('brand') ?? readVendor('brand'),
      condition: readCondition(reader),
      commissionPct: consignor && readCommissionPct(reader),
      notes: reader.readText('notes', LIMITS.maxNotesLength) ?? '',
      intakeDate: reader.readDate('intakeDate') ?? undefined,
    },
    sku: readCode(reader, 'sku', LIMITS.maxNameLength),
    barcode: barcode && normalizeBarcode(barcode),
    quantity: readQuantity(reader),
    categoryPath: readCategoryPath(reader),
    location: reader.readText('location'),
    container: reader.readText('container'),
    containerCode: reader.readText('containerCode'),
    consignor,
  };
  return reader.isLeftOut ? null : record;
}
