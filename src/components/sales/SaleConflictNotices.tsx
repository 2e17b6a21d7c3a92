import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getConflictHref } from '@/components/conflicts/conflictRoutes';
import { Notice } from '@/components/ui';
import type { SaleDetail } from '@/db/queries/saleDetail';
import { useAccess } from '@/hooks/useAccess';

/** One notice for each line of the sale that was sold or refunded twice. */
export function SaleConflictNotices({ lines, refunds }: SaleDetail): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const canResolve = useAccess().isAllowedForRole('resolveConflict');
  const conflicts = [
    ...lines.map((line) => ({ ...line, kind: 'sale' as const, saleLine: line })),
    ...refunds.flatMap((refund) =>
      refund.lines.map((line) => ({ ...line, kind: 'refund' as const })),
    ),
  ].filter(({ conflictStatus }) => conflictStatus === 'open');

  return (
    <>
      {conflicts.map(({ id, kind, saleLine }) => (
        <Notice
          key={id}
          tone="danger"
          title={t(`sales.conflicts.${kind}Notice`)}
          message={canResolve ? saleLine.titleSnapshot : t('sales.conflicts.staffHint')}
          onPress={
            canResolve ? () => router.push(getConflictHref({ kind, lineId: id })) : undefined
          }
        />
      ))}
    </>
  );
}
