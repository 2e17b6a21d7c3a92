import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGuard } from '@/components/access/AccessGuard';
import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { StatementEntryList } from '@/components/payouts/StatementEntryList';
import { StatementSummary } from '@/components/payouts/StatementSummary';
import { VoidPayoutSheet } from '@/components/payouts/VoidPayoutSheet';
import {
  ActionSheet,
  IconButton,
  QueryScreen,
  Screen,
  StackHeader,
  useDisclosure,
} from '@/components/ui';
import type { Statement } from '@/db/queries/statement';
import { renderStatement } from '@/documents/statement';
import { useDocumentFormatter } from '@/hooks/useLocalization';
import { useStatement } from '@/hooks/usePayouts';

interface StatementScreenProps {
  query: ReturnType<typeof useStatement>;
  statement: Statement;
}

function StatementScreen({ query, statement }: StatementScreenProps): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const { payout } = statement;
  const formatter = useDocumentFormatter(payout.localization);
  const menuSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const openVoidSheet = guardAction('recordPayout', voidSheet.open);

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
          render={() => renderStatement(statement, formatter)}
        />
      }
    >
      <StatementEntryList
        query={query}
        entries={statement.entries}
        header={<StatementSummary statement={statement} onVoid={openVoidSheet} />}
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
            onPress: openVoidSheet,
          },
        ]}
      />
      <VoidPayoutSheet {...voidSheet.sheetProps} payout={payout} />
    </Screen>
  );
}

export default function StatementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStatement(id);
  return (
    <AccessGuard action="viewConsignors">
      <QueryScreen query={query}>
        {(statement) => <StatementScreen query={query} statement={statement} />}
      </QueryScreen>
    </AccessGuard>
  );
}
