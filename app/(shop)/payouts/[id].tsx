import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { StatementEntryList } from '@/components/payouts/StatementEntryList';
import { StatementSummary } from '@/components/payouts/StatementSummary';
import { VoidPayoutSheet } from '@/components/payouts/VoidPayoutSheet';
import {
  ActionSheet,
  IconButton,
  QueryState,
  Screen,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import { renderStatement } from '@/documents/statement';
import { useFormatters } from '@/hooks/useFormatters';
import { useStatement } from '@/hooks/usePayouts';

function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatters = useFormatters();
  const query = useStatement(id);
  const menuSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const statement = query.data;

  if (!statement) {
    return (
      <Screen header={<StackHeader />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { payout } = statement;
  const menuButton = (
    <IconButton
      icon="more-horizontal"
      label={t('common.actions.moreActions')}
      onPress={menuSheet.open}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={<StackHeader title={t('payouts.statement.screenTitle')} actions={menuButton} />}
      actions={
        <DocumentButtons
          name={t('payouts.statement.fileName', {
            date: payout.businessDate,
            name: payout.parties.consignorName,
          })}
          render={() => renderStatement(statement, formatters)}
        />
      }
    >
      <StatementEntryList
        query={query}
        entries={statement.entries}
        header={<StatementSummary statement={statement} onVoid={voidSheet.open} />}
      />
      <ActionSheet
        {...menuSheet.sheetProps}
        title={t('payouts.statement.title')}
        actions={[
          {
            icon: 'user',
            label: t('payouts.statement.openConsignor'),
            onPress: () => router.push(`/consignors/${payout.consignorId}`),
          },
          !statement.voidAdjustment && {
            icon: 'slash',
            label: t('payouts.void.action'),
            caption: t('payouts.void.actionCaption'),
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      <VoidPayoutSheet {...voidSheet.sheetProps} payout={payout} />
    </Screen>
  );
}

export default function StatementRoute(): ReactElement {
  return (
    <AccessGuard action="viewConsignors">
      <StatementScreen />
    </AccessGuard>
  );
}
