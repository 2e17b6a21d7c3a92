import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyValueRow } from '@/components/ui';
import type { ItemDetail } from '@/db/queries/itemDetail';
import { joinFacts } from '@/domain/joinFacts';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';

type Fact = [label: string, value: string | null];

function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View>
      {facts.map(([label, value]) =>
        value ? <KeyValueRow key={label} label={label} value={value} /> : null,
      )}
    </View>
  );
}

/** What a customer asks about. */
export function MainFacts({ detail }: { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const { brand, size, condition, removalReason } = detail.item;
  const placementNames = [detail.locationName, detail.containerName].map(
    (name) => name && shortenName(name),
  );
  const singleField = brand ? 'brand' : 'size';
  return (
    <FactRows
      facts={[
        [
          t('inventory.detail.removalReason'),
          removalReason && t(`inventory.remove.reasons.${removalReason}`),
        ],
        [
          t(`inventory.detail.${brand && size ? 'brandAndSize' : singleField}`),
          joinFacts(brand, size),
        ],
        [t('inventory.detail.condition'), t(`itemEditor.conditions.${condition}`)],
        [t('inventory.detail.placement'), joinFacts(...placementNames)],
      ]}
    />
  );
}

/** What the shop records. */
export function RecordFacts({ detail }: { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { costCents, barcode, intakeDate } = detail.item;
  return (
    <FactRows
      facts={[
        [t('catalog.categories.field'), detail.categoryName && shortenName(detail.categoryName)],
        [t('inventory.detail.cost'), costCents === null ? null : formatMoney(costCents)],
        [t('inventory.detail.barcode'), barcode],
        [t('inventory.detail.intakeDate'), formatDate(intakeDate, 'medium')],
      ]}
    />
  );
}
