import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';

import { useKeepShop } from './useKeepShop';

export function DeletionNotice({ scheduledAt }: { scheduledAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const canCancel = useAccess().isAllowedForRole('deleteShop');
  const { keepShop } = useKeepShop();
  return (
    <Notice
      tone="danger"
      icon="trash-2"
      title={t('settings.deletion.scheduledTitle', { date: formatDate(scheduledAt, 'long') })}
      message={canCancel ? undefined : t('settings.deletion.askOwner')}
      action={canCancel ? { label: t('settings.deletion.cancel'), onPress: keepShop } : undefined}
    />
  );
}
