import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useOpenConflicts } from '@/hooks/useConflicts';

import { getConflictsHref } from './conflictRoutes';

const KINDS = ['sale', 'refund'] as const;

export function ConflictChips(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { data } = useOpenConflicts();
  if (!data) return null;
  return (
    <>
      {KINDS.filter((kind) => data[`${kind}ConflictCount`] > 0).map((kind) => (
        <Chip
          key={kind}
          icon="alert-triangle"
          tone="danger"
          label={t(`sales.conflicts.${kind}Chip`, { count: data[`${kind}ConflictCount`] })}
          onPress={() =>
            router.push(getConflictsHref(data.conflicts.filter((entry) => entry.kind === kind)))
          }
        />
      ))}
    </>
  );
}
