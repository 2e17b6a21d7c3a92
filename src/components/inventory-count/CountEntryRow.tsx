import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/photos/ItemThumbnail';
import { Badge, IconTile, ListRow } from '@/components/ui';
import type { CountEntry } from '@/db/queries/inventoryCounts';
import { describeRecord } from '@/documents/inventoryCountReport';
import { joinFacts } from '@/domain/joinFacts';
import { useFormatters } from '@/hooks/useFormatters';

import { OUTCOME_TONES } from './outcomeTones';

interface CountEntryRowProps {
  entry: CountEntry;
  onPress?: () => void;
}

export function CountEntryRow({ entry, onPress }: CountEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { item, outcome, priceCents, containerName } = entry;
  // Only a misplaced item can be recorded at another location.
  const isAtLocation = outcome === 'found' || outcome === 'missing';
  return (
    <ListRow
      leading={item ? <ItemThumbnail item={item} /> : <IconTile icon="help-circle" size="medium" />}
      title={item?.title ?? entry.key}
      caption={joinFacts(item?.sku, isAtLocation ? containerName : describeRecord(entry))}
      amount={priceCents === null ? undefined : formatMoney(priceCents)}
      badge={
        outcome && (
          <Badge tone={OUTCOME_TONES[outcome]} label={t(`inventoryCount.outcomes.${outcome}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
