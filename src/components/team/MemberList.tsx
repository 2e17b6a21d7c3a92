import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { Badge, ListRow, SectionHeader } from '@/components/ui';
import { useMember } from '@/hooks/useShop';
import type { TeamMember } from '@/hooks/useTeam';

import { MemberSheets } from './MemberSheets';
import { useLastSyncText } from './useLastSyncText';

export function MemberList({ members }: { members: TeamMember[] }): ReactElement {
  const { t } = useTranslation();
  const getLastSyncText = useLastSyncText();
  const { id: ownId } = useMember();
  const memberSheet = useTargetSheet<TeamMember>();
  const hasOtherOwner = members.some(({ id, role }) => id !== ownId && role === 'owner');

  const renderRow = (member: TeamMember): ReactElement => {
    const isSelf = member.id === ownId;
    const hasActions = !isSelf || hasOtherOwner;
    return (
      <ListRow
        key={member.id}
        icon="user"
        title={isSelf ? t('team.you', { name: member.displayName }) : member.displayName}
        maxCaptionLineCount={5}
        caption={[!isSelf && getLastSyncText(member.lastSyncedAt), member.email]
          .filter(Boolean)
          .join('\n')}
        badge={
          <>
            <Badge label={t(`common.roles.${member.role}`)} />
            {member.isReadOnly ? <Badge tone="warning" label={t('team.readOnly')} /> : null}
          </>
        }
        hasChevron={hasActions}
        onPress={hasActions ? () => memberSheet.open(member) : undefined}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t('team.people')} />
      {members.map(renderRow)}
      {memberSheet.target ? (
        <MemberSheets {...memberSheet.sheetProps} member={memberSheet.target} />
      ) : null}
    </>
  );
}
