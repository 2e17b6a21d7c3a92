import type { CountEntry } from '@/db/queries/inventoryCounts';
import type { CountOutcome, InventoryCount } from '@/db/schema';
import type { Formatter } from '@/domain/format';
import { joinFacts } from '@/domain/joinFacts';
import { sumCents } from '@/domain/money';
import { t } from '@/i18n';
import type { PrintJob } from '@/platform/printer';

import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderTable,
  type TableColumn,
} from './blocks';
import { renderDocument, type DocumentShop } from './layout';

/** In the order of the report and the result screen: discrepancies first. */
export const COUNT_OUTCOMES: CountOutcome[] = ['missing', 'misplaced', 'unknown', 'found'];

interface InventoryCountReport {
  shop: DocumentShop;
  count: InventoryCount;
  memberName: string;
  entries: CountEntry[];
}

/** Says what the records held for the entry: a location and container, or that it had left. */
export function describeRecord(entry: CountEntry): string {
  const { item, wasActive, outcome, locationName, containerName } = entry;
  if (!item) return t('inventoryCount.record.noItem');
  if (wasActive) return joinFacts(locationName, containerName);
  return t(
    outcome === 'misplaced' ? 'inventoryCount.record.lost' : 'inventoryCount.record.notInStock',
  );
}

export function describeCorrections({ movedItemCount, removedItemCount }: InventoryCount): string {
  const sentences = [
    movedItemCount > 0 && t('inventoryCount.moved', { count: movedItemCount }),
    removedItemCount > 0 && t('inventoryCount.removed', { count: removedItemCount }),
  ];
  return sentences.filter(Boolean).join(' ') || t('inventoryCount.noCorrections');
}

export function renderInventoryCountReport(
  { shop, count, memberName, entries }: InventoryCountReport,
  { formatMoney, formatCount, formatDateTime }: Formatter,
): PrintJob {
  const groups = COUNT_OUTCOMES.map((outcome) => ({
    label: t(`inventoryCount.outcomes.${outcome}`),
    rows: entries.filter((entry) => entry.outcome === outcome),
  }));
  const valueHeader = t('inventoryCount.report.value');
  const entryColumns: TableColumn<CountEntry>[] = [
    { header: t('inventoryCount.report.sku'), kind: 'code', getCell: ({ item }) => item?.sku },
    { header: t('inventoryCount.report.item'), getCell: ({ item, key }) => item?.title ?? key },
    { header: t('inventoryCount.report.record'), getCell: describeRecord },
    {
      header: valueHeader,
      kind: 'amount',
      getCell: ({ priceCents }) => priceCents !== null && formatMoney(priceCents),
    },
  ];
  const groupColumns: TableColumn<(typeof groups)[number]>[] = [
    { header: t('inventoryCount.result'), getCell: ({ label }) => label },
    {
      header: t('inventoryCount.report.items'),
      kind: 'amount',
      getCell: ({ rows }) => formatCount(rows.length),
    },
    {
      header: valueHeader,
      kind: 'amount',
      getCell: ({ rows }) => formatMoney(sumCents(rows.map(({ priceCents }) => priceCents ?? 0))),
    },
  ];

  const { scopeName, createdAt, completedAt } = count;
  const body = [
    renderFacts([
      { label: t('inventoryCount.report.scope'), value: scopeName },
      { label: t('inventoryCount.report.member'), value: memberName },
      { label: t('inventoryCount.report.started'), value: formatDateTime(createdAt) },
      {
        label: t('inventoryCount.finished'),
        value: completedAt ? formatDateTime(completedAt) : t('inventoryCount.report.notFinished'),
      },
    ]),
    renderTable(groupColumns, groups),
    renderSection(
      t('inventoryCount.report.corrections'),
      renderParagraph(describeCorrections(count)),
    ),
    ...groups
      .filter(({ rows }) => rows.length > 0)
      .map(({ label, rows }) => renderSection(label, renderTable(entryColumns, rows))),
  ];
  return renderDocument({ shop, title: t('inventoryCount.title'), body });
}
