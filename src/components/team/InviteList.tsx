import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestSheet } from '@/components/auth/RequestSheet';
import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { useCopyText } from '@/components/settings/useCopyText';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Section,
  SectionHeader,
  Text,
  useToast,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useRevokeInvite, type Invite } from '@/hooks/useTeam';

const CODE_GROUP_LENGTH = 5;

function formatInviteCode({ code }: Invite): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;
}

function InviteCard({ invite, onRevoke }: { invite: Invite; onRevoke: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const showToast = useToast();
  const copyText = useCopyText();
  const { name: shopName } = useShop();
  const code = formatInviteCode(invite);
  const date = useFormatters().formatDate(invite.expiresAt, 'medium');

  const shareCode = (): void => {
    sharing
      .shareText(t('team.invite.shareText', { shopName, code, date }))
      .catch(() => showToast(t('team.invite.shareFailed'), { isError: true }));
  };

  return (
    <Card>
      <View className="mb-3 flex-row items-start">
        <View className="flex-1">
          <Text selectable variant="heading">
            {code}
          </Text>
          <Text variant="caption">{t('team.invite.validUntil', { date })}</Text>
        </View>
        <IconButton
          variant="plain"
          icon="trash-2"
          label={t('team.invite.revokeCode', { code })}
          onPress={onRevoke}
        />
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="copy"
          label={t('team.invite.copy')}
          onPress={() => copyText(code)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="share"
          label={t('team.invite.share')}
          onPress={shareCode}
        />
      </ButtonRow>
    </Card>
  );
}

export function InviteList({ invites }: { invites: Invite[] }): ReactElement {
  const { t } = useTranslation();
  const revokeInvite = useRevokeInvite();
  const revokeSheet = useTargetSheet<Invite>();
  return (
    <>
      {invites.length > 0 ? (
        <>
          <SectionHeader title={t('team.invite.section')} />
          <Section className="pt-1">
            {invites.map((invite) => (
              <InviteCard
                key={invite.id}
                invite={invite}
                onRevoke={() => revokeSheet.open(invite)}
              />
            ))}
          </Section>
        </>
      ) : null}
      {revokeSheet.target ? (
        <RequestSheet
          {...revokeSheet.sheetProps}
          isDestructive
          title={t('team.invite.revokeTitle', { code: formatInviteCode(revokeSheet.target) })}
          message={t('team.invite.revokeMessage')}
          confirmLabel={t('team.invite.revoke')}
          successMessage={t('team.invite.revoked')}
          mutation={revokeInvite}
          input={revokeSheet.target.id}
        />
      ) : null}
    </>
  );
}
