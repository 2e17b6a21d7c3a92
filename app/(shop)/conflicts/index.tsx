import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getConflictHref } from '@/components/conflicts/conflictRoutes';
import { joinFacts } from '@/domain/joinFacts';
import { Badge, EmptyState, ListRow, PagedList, Screen, StackHeader } from '@/components/ui';
import { getNetCents } from '@/domain/refund';
import { useOpenConflicts } from '@/hooks/useConflicts';
import { useFormatters } from '@/hooks/useFormatters';

export default function ConflictsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMoney, formatDate } = useFormatters();
  const query = useOpenConflicts();
  return (
    <Screen layout="fixed" header={<StackHeader title={t('sales.conflicts.title')} />}>
      <PagedList
        query={query}
        rows={query.data?.conflicts}
        keyExtractor={(conflict) => conflict.lineId}
        empty={
          <EmptyState
            icon="check"
            tone="success"
            title={t('sales.conflicts.emptyTitle')}
            message={t('sales.conflicts.emptyMessage')}
          />
        }
        renderRow={(conflict) => (
          <ListRow
            hasChevron
            title={conflict.line.titleSnapshot}
            caption={joinFacts(formatDate(conflict.createdAt, 'dayMonth'), conflict.saleNumber)}
            amount={formatMoney(getNetCents(conflict.line))}
            badge={<Badge tone="danger" label={t(`sales.conflicts.kinds.${conflict.kind}`)} />}
            onPress={() => router.push(getConflictHref(conflict))}
          />
        )}
      />
    </Screen>
  );
}
