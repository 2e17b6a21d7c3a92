import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { useOpenLabels } from '@/components/labels/useOpenLabels';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  PercentageField,
  Screen,
  StackHeader,
  useGoBack,
  useToast,
} from '@/components/ui';
import type { UnsoldDecision } from '@/db/mutations/contracts';
import type { ContractDetail } from '@/db/queries/contractDetail';
import type { Item } from '@/db/schema';
import { getContractStatus } from '@/domain/contract';
import { calculateReducedPrice } from '@/domain/priceReduction';
import { shortenName } from '@/domain/shortenName';
import { useDecideUnsoldItems } from '@/hooks/useContracts';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { parseReductionPct } from './contractSchemas';
import { ItemSelectionList, type ItemRowText } from './ItemSelectionList';
import { UnsoldRuleField } from './UnsoldRuleField';
import { useContractErrorMessage } from './useContractErrorMessage';
import { useItemSelection } from './useItemSelection';

const DEFAULT_REDUCTION_TEXT = '25';

interface DecisionRequest {
  itemIds: string[];
  decision: UnsoldDecision;
}

function NothingToDecide({ isClosed }: { isClosed: boolean }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon={isClosed ? 'check' : 'clock'}
      tone={isClosed ? 'success' : 'neutral'}
      title={t(isClosed ? 'contracts.unsold.closedTitle' : 'contracts.unsold.runningTitle')}
      message={t(isClosed ? 'contracts.unsold.closedMessage' : 'contracts.unsold.runningMessage')}
      actions={<Button label={t('common.actions.done')} onPress={goBack} />}
    />
  );
}

export function UnsoldItemsScreen({ detail }: { detail: ContractDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const openLabels = useOpenLabels();
  const { formatMoney, formatPercentage } = useFormatters();
  const { contract, content, undecidedItems } = detail;
  const undecidedIds = undecidedItems.map(({ id }) => id);
  const selection = useItemSelection(undecidedItems, undecidedIds);
  const [rule, setRule] = useState(contract.unsoldRule);
  const [reductionText, setReductionText] = useState(DEFAULT_REDUCTION_TEXT);
  const confirmSheet = useTargetSheet<DecisionRequest>();
  const mutation = useDecideUnsoldItems();
  const errorMessage = useContractErrorMessage(mutation.error);

  const status = getContractStatus({ ...contract, undecidedItemCount: undecidedIds.length }, today);
  const isReduction = rule === 'reduce_price';
  const reductionPct = parseReductionPct(reductionText);
  const reduction: UnsoldDecision | null =
    reductionPct === null ? null : { rule: 'reduce_price', reductionPct };
  const decision = isReduction ? reduction : { rule };
  const selectedIds = selection.selectedItems.map(({ id }) => id);
  const request = confirmSheet.target;

  const decideItems = (input: DecisionRequest): void => {
    const { itemIds } = input;
    const reprint = {
      label: t('contracts.detail.printLabels'),
      onPress: () => openLabels(itemIds),
    };
    const finishDecision = (): void => {
      confirmSheet.sheetProps.onClose();
      selection.setSelectedIds(undecidedIds);
      showToast(t(`contracts.unsold.done.${rule}`, { count: itemIds.length }), {
        action: isReduction ? reprint : undefined,
      });
    };
    mutation.mutate({ ...input, id: contract.id }, { onSuccess: finishDecision });
  };

  const getRowText = ({ sku, priceCents }: Item, isSelected: boolean): ItemRowText => {
    if (priceCents === null) return { caption: sku };
    const price = formatMoney(priceCents);
    if (!isReduction || !isSelected || reductionPct === null)
      return { caption: sku, amount: price };
    const amount = formatMoney(calculateReducedPrice(priceCents, reductionPct));
    return { caption: sku, amount, previousAmount: price };
  };

  return (
    <Screen
      layout="fixed"
      header={<StackHeader backLabel={contract.number} title={t('contracts.unsoldItems')} />}
      actions={
        status === 'expired' && (
          <Button
            label={t(`contracts.unsold.actions.${rule}`, { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0 || decision === null}
            onPress={() => decision && confirmSheet.open({ itemIds: selectedIds, decision })}
          />
        )
      }
    >
      {status === 'expired' ? (
        <ItemSelectionList selection={selection} getRowText={getRowText}>
          <UnsoldRuleField
            label={t('contracts.unsold.actionLabel')}
            hint={t('contracts.unsold.agreed', {
              clause: t(`contracts.unsoldClauses.${contract.unsoldRule}`),
            })}
            value={rule}
            onChange={setRule}
          />
          {isReduction ? (
            <PercentageField
              label={t('contracts.unsold.reduction')}
              value={reductionText}
              onChangeText={setReductionText}
              onSubmit={Keyboard.dismiss}
              error={reductionPct === null ? t('contracts.unsold.reductionInvalid') : undefined}
            />
          ) : null}
        </ItemSelectionList>
      ) : (
        <NothingToDecide isClosed={status === 'closed'} />
      )}
      <ConfirmSheet
        {...confirmSheet.sheetProps}
        title={t('contracts.unsold.confirmTitle', {
          action: t(`contracts.unsold.actions.${rule}`, { count: request?.itemIds.length ?? 0 }),
        })}
        message={t(`contracts.unsold.confirmMessages.${rule}`, {
          name: shortenName(content.parties.consignorName),
          reduction: formatPercentage(reductionPct ?? 0),
        })}
        confirmLabel={t(`contracts.unsoldRules.${rule}`)}
        isLoading={mutation.isPending}
        error={errorMessage}
        onConfirm={() => request && decideItems(request)}
        onClosed={mutation.reset}
      />
    </Screen>
  );
}
