import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Section } from '@/components/ui';
import { useOpenConflicts } from '@/hooks/useConflicts';

import { getConflictsHref } from './conflictRoutes';

export function ConflictNotice(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { data } = useOpenConflicts();
  const first = data?.conflicts[0];
  if (!first) return null;

  const count = data.saleConflictCount + data.refundConflictCount;
  const text =
    count > 1
      ? {
          title: t('sales.conflicts.manyNotice', { count }),
          message: t('sales.conflicts.manyNoticeHint'),
        }
      : {
          title: t(`sales.conflicts.${first.kind}Notice`),
          message: t(`sales.conflicts.${first.kind}NoticeHint`, { number: first.saleNumber }),
        };
  return (
    <Section className="pt-1">
      <Notice
        {...text}
        tone="danger"
        onPress={() => router.push(getConflictsHref(data.conflicts))}
      />
    </Section>
  );
}
