import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, useDisclosure } from '@/components/ui';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { useLocations } from '@/hooks/useLocations';
import { useOtherMembers } from '@/hooks/useTeam';

interface SinglePlanButtonProps {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Names the consequences first when the shop has more than the single plan allows. */
export function SinglePlanButton({
  onPress,
  ...buttonProps
}: SinglePlanButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const otherMembers = useOtherMembers();
  const locations = useLocations().data;
  // A press before both have loaded would skip the confirmation.
  if (!otherMembers || !locations) return null;

  const otherMemberCount = otherMembers.length;
  const hasSeveralLocations = locations.length > 1;
  const exceedsPlan = otherMemberCount > 0 || hasSeveralLocations;
  return (
    <>
      <Button {...buttonProps} variant="secondary" onPress={exceedsPlan ? sheet.open : onPress} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={t('plan.downgrade.title')}
        message={t('plan.downgrade.message')}
        confirmLabel={t('plan.downgrade.confirm')}
        onConfirm={() => {
          deferAction(onPress);
          sheet.close();
        }}
        onClosed={runDeferredAction}
      >
        {otherMemberCount > 0 ? (
          <Notice icon="users" title={t('plan.downgrade.members', { count: otherMemberCount })} />
        ) : null}
        {hasSeveralLocations ? (
          <Notice
            icon="map-pin"
            title={t('plan.downgrade.locations')}
            message={t('plan.downgrade.locationsDetail')}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
