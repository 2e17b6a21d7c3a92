import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { SectionHeader } from '@/components/ui';
import { useMember } from '@/hooks/useShop';
import type { TeamMember } from '@/hooks/useTeam';

import { MemberRow } from './MemberRow';
import { MemberSheets } from './MemberSheets';

export function MemberList({ members }: { members: TeamMember[] }): ReactElement {
  const { t } = useTranslation();
  const { id: ownId } = useMember();
  const memberSheet = useTargetSheet<TeamMember>();
  const hasOtherOwner = members.some(({ id, role }) => id !== ownId && role === 'owner');

  const renderRow = (member: TeamMember): ReactElement => {
    const isSelf = member.id === ownId;
    const hasActions = !isSelf || hasOtherOwner;
    return (
      <MemberRow
        key={member.id}
        member={member}
        isSelf={isSelf}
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
