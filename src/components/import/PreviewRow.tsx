import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemStatusBadge } from '@/components/inventory/ItemStatusBadge';
import { Badge, ListRow, Text } from '@/components/ui';
import type { PlannedConsignor, PlannedItem } from '@/db/imports/batches';
import type { ImportPreview } from '@/db/imports/previewImport';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';
import { describeProblem } from '@/import/describeProblem';
import type { Problem } from '@/import/RowReader';

export type PreviewTab = 'records' | 'added' | 'problems';

type ReferenceKind = keyof ImportPreview['newNames'];

export type PreviewEntry =
  | { type: 'item'; planned: PlannedItem }
  | { type: 'consignor'; planned: PlannedConsignor }
  | { type: 'remainder'; count: number }
  | { type: 'reference'; kind: ReferenceKind; name: string }
  | { type: 'problem'; problem: Problem };

const REFERENCE_ICONS = {
  locations: 'map-pin',
  consignors: 'user',
  categories: 'folder',
  containers: 'archive',
} as const;

export function listPreviewEntries(preview: ImportPreview, tab: PreviewTab): PreviewEntry[] {
  if (tab === 'problems') return preview.problems.map((problem) => ({ type: 'problem', problem }));
  if (tab === 'added') {
    return (Object.keys(REFERENCE_ICONS) as ReferenceKind[]).flatMap((kind) =>
      preview.newNames[kind].map((name) => ({ type: 'reference', kind, name })),
    );
  }
  const entries = [
    ...preview.items.map((planned) => ({ type: 'item', planned }) as const),
    ...preview.consignors.map((planned) => ({ type: 'consignor', planned }) as const),
  ];
  const count = preview.recordCount - entries.length;
  return count > 0 ? [...entries, { type: 'remainder', count }] : entries;
}

function ProblemRow({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, rowName, column, isLeftOut } = problem;
  return (
    <View className="gap-1 border-b border-border px-gutter py-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1" numberOfLines={2}>
          {joinFacts(t('import.preview.row', { rowNumber }), rowName)}
        </Text>
        <Badge
          tone={isLeftOut ? 'danger' : 'warning'}
          label={t(isLeftOut ? 'import.preview.leftOutBadge' : 'import.preview.importedBadge')}
        />
      </View>
      <Text variant="caption">{joinFacts(column, describeProblem(problem))}</Text>
    </View>
  );
}

export function PreviewRow({ entry }: { entry: PreviewEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  switch (entry.type) {
    case 'item': {
      const { item, categoryPath, consignorName } = entry.planned;
      const { title, sku, size, priceCents, status = 'draft' } = item;
      return (
        <ListRow
          title={title}
          caption={joinFacts(sku, size, categoryPath.at(-1), consignorName)}
          amount={typeof priceCents === 'number' ? formatMoney(priceCents) : undefined}
          badge={
            status === 'in_stock' ? null : (
              <ItemStatusBadge item={{ status, reservedUntil: null }} />
            )
          }
        />
      );
    }
    case 'consignor': {
      const { name, email, phone, adjustmentId, balanceCents } = entry.planned;
      const amount = adjustmentId ? formatMoney(balanceCents) : undefined;
      return (
        <ListRow
          title={name ?? ''}
          caption={joinFacts(email, phone)}
          amount={amount}
          amountTone={balanceCents < 0 ? 'danger' : undefined}
        />
      );
    }
    case 'reference': {
      const caption = t(`import.preview.newKinds.${entry.kind}`);
      return <ListRow icon={REFERENCE_ICONS[entry.kind]} title={entry.name} caption={caption} />;
    }
    case 'remainder':
      return (
        <Text variant="caption" className="py-4 text-center">
          {t('import.preview.more', { count: entry.count })}
        </Text>
      );
    case 'problem':
      return <ProblemRow problem={entry.problem} />;
  }
}
