import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDenial } from '@/components/access/UpgradePromptProvider';
import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { Button, useToast } from '@/components/ui';
import { hasCode, useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';
import { useCreateInvite } from '@/hooks/useTeam';

const PLAN_ERROR_CODES = ['plan_limit', 'plan_expired'] as const;

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const showDenial = useShowDenial();
  const { guardAction } = useUpgradePrompt();
  const getErrorMessage = useAuthErrorMessage();
  const createInvite = useCreateInvite();

  const onError = (error: Error): void => {
    const reason = PLAN_ERROR_CODES.find((code) => hasCode(error, code));
    if (reason) showDenial({ action: 'inviteMember', reason });
    else showToast(getErrorMessage(error), { isError: true });
  };

  return (
    <Button
      icon="user-plus"
      label={t('team.invite.create')}
      isLoading={createInvite.isPending}
      onPress={guardAction('inviteMember', () => createInvite.mutate(undefined, { onError }))}
    />
  );
}
