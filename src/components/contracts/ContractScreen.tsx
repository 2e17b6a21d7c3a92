import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { useOpenLabels } from '@/components/labels/useOpenLabels';
import { Button, IconButton, Screen, StackHeader, Text, useDisclosure } from '@/components/ui';
import type { ContractDetail } from '@/db/queries/contractDetail';
import { renderContract } from '@/documents/contract';
import { getContractStatus, getDaysUntilImminentEnd } from '@/domain/contract';
import { useDocumentActions, type DocumentSource } from '@/hooks/useDocumentActions';
import { useDocumentFormatter } from '@/hooks/useLocalization';
import { useToday } from '@/hooks/useToday';

import { ContractMenu } from './ContractMenu';
import { DraftNotices, UnsoldNotice } from './ContractNotices';
import { ContractPreview } from './ContractPreview';
import { ContractStatusBadge } from './ContractStatusBadge';
import { SignContractSheet } from './SignContractSheet';

export function ContractScreen({ detail }: { detail: ContractDetail }): ReactElement {
  const { t } = useTranslation();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const today = useToday();
  const formatter = useDocumentFormatter(detail.contract.localization);
  const openLabels = useOpenLabels();
  const signSheet = useDisclosure();
  const { sharePdf, print, isSharing, isPrinting } = useDocumentActions();
  const { contract, content, undecidedItems } = detail;
  const state = { endDate: contract.endDate, undecidedItemCount: undecidedItems.length };
  const status = getContractStatus(state, today);
  const isExpired = status === 'expired';
  const hasItems = content.items.length > 0;
  const document: DocumentSource = {
    name: t('contracts.document.fileName', { number: contract.number }),
    render: () => renderContract(detail, formatter),
  };

  const nextStepButton = {
    draft: (
      <Button
        label={t('contracts.detail.markSigned')}
        isDisabled={!hasItems}
        onPress={guardAction('manageContracts', signSheet.open)}
      />
    ),
    signed: (
      <Button
        label={t('contracts.detail.printLabels')}
        onPress={() => openLabels(undecidedItems.map(({ id }) => id))}
      />
    ),
    expired: (
      <Button
        label={t('contracts.detail.decide')}
        onPress={guardAction('manageContracts', () =>
          router.push(`/contracts/${contract.id}/unsold`),
        )}
      />
    ),
    closed: null,
  }[status];

  return (
    <Screen
      layout="fixed"
      header={
        <>
          <StackHeader
            actions={
              <>
                <IconButton
                  icon="printer"
                  label={t('documents.print')}
                  isDisabled={!hasItems || isPrinting}
                  onPress={() => print(document)}
                />
                <ContractMenu contract={contract} />
              </>
            }
          />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-gutter pb-3">
            <Text role="heading" variant="title">
              {contract.number}
            </Text>
            <ContractStatusBadge state={state} today={today} />
          </View>
        </>
      }
      actions={
        <>
          <Button
            variant="secondary"
            icon="share"
            collapsedIcon={nextStepButton ? 'share' : undefined}
            label={t('documents.sharePdf')}
            isDisabled={!hasItems}
            isLoading={isSharing}
            onPress={() => sharePdf(document)}
          />
          {nextStepButton}
        </>
      }
    >
      <ContractPreview
        detail={detail}
        notices={
          <>
            {status === 'draft' ? <DraftNotices detail={detail} /> : null}
            {isExpired || getDaysUntilImminentEnd(state, today) !== null ? (
              <UnsoldNotice detail={detail} isExpired={isExpired} />
            ) : null}
          </>
        }
      />
      <SignContractSheet {...signSheet.sheetProps} detail={detail} />
    </Screen>
  );
}
