import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheet } from '@/components/auth/RequestSheet';
import { ActionSheet, Notice, useDisclosure, type SheetControlProps } from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useMember } from '@/hooks/useShop';
import { useChangeRole, useRemoveMember, type TeamMember } from '@/hooks/useTeam';

import { useLastSyncText } from './useLastSyncText';

/** The actions on one member, and their confirmations. */
export function MemberSheets({
  member,
  ...sheetProps
}: SheetControlProps & { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const getLastSyncText = useLastSyncText();
  const isSelf = useMember().id === member.id;
  const changeRole = useChangeRole();
  const removeMember = useRemoveMember();
  const roleSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const { id, displayName } = member;
  const name = shortenName(displayName);
  const nextRole = member.role === 'owner' ? 'staff' : 'owner';
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={displayName}
        actions={[
          { icon: 'key', label: t(`team.role.${nextRole}.action`), onPress: roleSheet.open },
          !isSelf && {
            icon: 'user-minus',
            label: t('team.remove.action'),
            isDestructive: true,
            onPress: removeSheet.open,
          },
        ]}
      />
      <RequestSheet
        {...roleSheet.sheetProps}
        title={t(`team.role.${nextRole}.title`, { name })}
        message={t(`team.role.${nextRole}.message`)}
        confirmLabel={t(`team.role.${nextRole}.action`)}
        successMessage={t('team.role.changed')}
        mutation={changeRole}
        input={{ id, role: nextRole }}
      />
      <RequestSheet
        {...removeSheet.sheetProps}
        isDestructive
        title={t('team.remove.title', { name })}
        message={t('team.remove.message')}
        confirmLabel={t('team.remove.confirm')}
        successMessage={t('team.remove.done', { name })}
        mutation={removeMember}
        input={id}
      >
        <Notice
          icon="refresh-cw"
          title={getLastSyncText(member.lastSyncedAt)}
          message={t('team.remove.unsyncedWarning')}
        />
      </RequestSheet>
    </>
  );
}
