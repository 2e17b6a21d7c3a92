import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessGuard } from '@/components/access/AccessGuard';
import { RequestSheet } from '@/components/auth/RequestSheet';
import { useKeepShop } from '@/components/settings/useKeepShop';
import {
  Button,
  Card,
  IconTile,
  Notice,
  Screen,
  StackHeader,
  Text,
  useDisclosure,
} from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShop';
import { useScheduleShopDeletion } from '@/hooks/useShopSettings';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const CONSEQUENCES = [
  { key: 'gracePeriod', icon: 'clock' },
  { key: 'data', icon: 'trash-2' },
  { key: 'team', icon: 'users' },
] as const;

function ConsequenceList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4 pt-1">
      {CONSEQUENCES.map(({ key, icon }) => (
        <View key={key} className="flex-row items-start gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text variant="strong">{t(`settings.deletion.consequences.${key}.title`)}</Text>
            <Text variant="caption">{t(`settings.deletion.consequences.${key}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

function DeleteShopScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { name: shopName, deletionScheduledAt } = useShop();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const scheduleDeletion = useScheduleShopDeletion();
  const { keepShop, isPending } = useKeepShop();
  const confirmSheet = useDisclosure();

  const actions = deletionScheduledAt ? (
    <Button
      label={t('settings.deletion.cancel')}
      isDisabled={!isOnline}
      isLoading={isPending}
      onPress={keepShop}
    />
  ) : (
    <Button
      variant="danger"
      label={t('settings.deletion.title')}
      isDisabled={!isOnline}
      onPress={confirmSheet.open}
    />
  );

  return (
    <Screen
      layout="form"
      header={<StackHeader title={t('settings.deletion.title')} backLabel={t('settings.title')} />}
      actions={actions}
    >
      {isOnline ? null : (
        <Notice tone="warning" icon="wifi-off" title={t('settings.deletion.offline')} />
      )}
      {deletionScheduledAt ? (
        <Notice
          tone="danger"
          icon="trash-2"
          title={t('settings.deletion.scheduledTitle', {
            date: formatDate(deletionScheduledAt, 'long'),
          })}
          message={t('settings.deletion.scheduledMessage')}
        />
      ) : null}
      <Card onPress={() => router.push('/export')}>
        <Text variant="strong">{t('settings.deletion.exportTitle')}</Text>
        <Text variant="caption">{t('settings.deletion.exportMessage')}</Text>
      </Card>
      <ConsequenceList />
      <RequestSheet
        {...confirmSheet.sheetProps}
        isDestructive
        title={t('settings.deletion.confirmTitle', { shopName: shortenName(shopName) })}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        mutation={scheduleDeletion}
        input={undefined}
      />
    </Screen>
  );
}

export default function DeleteShopRoute(): ReactElement {
  return (
    <AccessGuard action="deleteShop">
      <DeleteShopScreen />
    </AccessGuard>
  );
}
