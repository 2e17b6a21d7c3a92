import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/domain/joinFacts';
import { Button, Text } from '@/components/ui';
import type { DescribedChange } from '@/db/queries/changeSubjects';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useFormatters';
import { canDiscardChange } from '@/hooks/useSyncChanges';
import { useSyncNow, useSyncStatus } from '@/hooks/useSyncStatus';

interface ChangeRowProps {
  change: DescribedChange;
  onDiscard: (change: DescribedChange) => void;
  onDismiss: (change: DescribedChange) => void;
}

/** The screen on which the outcome of a conflicting change can be checked. */
function getRecordHref({ entity, entityId, payload, code }: DescribedChange): Href | null {
  if (entity === 'sale') return `/sales/${entityId}`;
  if (entity === 'refund') return `/sales/${String(payload.saleId)}`;
  if (entity === 'payout') return `/payouts/${entityId}`;
  if (entity === 'item' && code !== 'row_deleted') return `/items/${entityId}`;
  return null;
}

function NextSteps({ change, onDiscard, onDismiss }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const syncNow = useSyncNow();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const canManagePlan = useAccess().isAllowedForRole('managePlan');
  const isRejected = change.status === 'rejected';
  const needsUpgrade = change.code === 'plan_expired' || change.code === 'plan_limit';
  const recordHref = isRejected ? null : getRecordHref(change);
  const secondary = { isCompact: true, variant: 'secondary' } as const;
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {needsUpgrade && canManagePlan ? (
        <Button isCompact label={t('sync.upgrade')} onPress={() => router.push('/plan')} />
      ) : null}
      {recordHref ? (
        <Button {...secondary} label={t('sync.review')} onPress={() => router.push(recordHref)} />
      ) : null}
      {isRejected ? (
        <Button
          {...secondary}
          label={t('common.actions.retry')}
          isDisabled={!isOnline}
          onPress={() => void syncNow()}
        />
      ) : (
        <Button {...secondary} label={t('sync.dismiss')} onPress={() => onDismiss(change)} />
      )}
      {canDiscardChange(change) ? (
        <Button {...secondary} label={t('sync.discard.action')} onPress={() => onDiscard(change)} />
      ) : null}
    </View>
  );
}

/** A queued change and, unless it is still waiting, what happened to it and the next steps. */
export function ChangeRow(props: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { change } = props;
  const { status, code, subject, amountCents } = change;
  const entityName = t(`sync.entities.${change.entity}`);
  const isRejected = status === 'rejected';
  return (
    <View className="gap-1.5 border-b border-border px-gutter py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {subject ?? entityName}
          </Text>
          <Text variant="caption">
            {joinFacts(
              subject && entityName,
              t(`sync.operations.${change.isRefresh ? 'refresh' : change.op}`),
              formatDateTime(change.createdAt),
            )}
          </Text>
        </View>
        {amountCents === null ? null : <Text variant="amount">{formatMoney(amountCents)}</Text>}
      </View>
      {status !== 'pending' && code ? (
        <Text tone={isRejected ? 'danger' : 'foreground'}>{t(`sync.reasons.${code}`)}</Text>
      ) : null}
      {isRejected && !canDiscardChange(change) ? (
        <Text variant="caption">
          {t(change.entity === 'consignor' ? 'sync.consignorKept' : 'sync.paymentKept')}
        </Text>
      ) : null}
      {status === 'pending' ? null : <NextSteps {...props} />}
    </View>
  );
}
