import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamMember } from '@/hooks/useTeam';
import { Badge, Icon, IconTile, PressableArea, Text } from '@/components/ui';

import { useLastSyncText } from './useLastSyncText';

interface MemberRowProps {
  member: TeamMember;
  isSelf: boolean;
  onPress?: () => void;
}

/** The badges follow the name, which leaves the row's full width to the email address. */
export function MemberRow({ member, isSelf, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const getLastSyncText = useLastSyncText();
  const { displayName: name, email, role, isReadOnly, lastSyncedAt } = member;
  return (
    <PressableArea
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-border px-gutter py-2.5"
    >
      <IconTile icon="user" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {isSelf ? t('team.you', { name }) : name}
          </Text>
          <Badge label={t(`common.roles.${role}`)} />
          {isReadOnly ? <Badge tone="warning" label={t('team.readOnly')} /> : null}
        </View>
        {email ? (
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        ) : null}
        {isSelf ? null : <Text variant="caption">{getLastSyncText(lastSyncedAt)}</Text>}
      </View>
      {onPress ? <Icon name="chevron-right" size={18} tone="muted" /> : null}
    </PressableArea>
  );
}
