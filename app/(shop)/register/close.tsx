import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  EmptyState,
  FormMoneyField,
  FormTextField,
  Notice,
  QueryState,
  Screen,
  StackHeader,
  StatTile,
  StatTileRow,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { createMoneySchema, createTextSchema } from '@/components/ui/fieldSchemas';
import { LIMITS } from '@/constants/limits';
import { getDifferenceCents } from '@/domain/registerClosing';
import { useFormatters } from '@/hooks/useFormatters';
import { useCreateRegisterClosing, useOpenDay, useRegisterErrorMessage } from '@/hooks/useRegister';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface CountTilesProps {
  expectedCashCents: number;
  /** Null until a valid amount is typed. */
  countedCashCents: number | null;
}

function CountTiles({ expectedCashCents, countedCashCents }: CountTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const differenceCents =
    countedCashCents === null ? null : getDifferenceCents({ countedCashCents, expectedCashCents });
  const tone = differenceCents === 0 ? 'success' : 'warning';
  return (
    <StatTileRow>
      <StatTile
        isHalfWidth
        label={t('register.expectedCash')}
        value={formatMoney(expectedCashCents)}
      />
      <StatTile
        isHalfWidth
        label={t('register.difference')}
        value={differenceCents === null ? '–' : formatSignedMoney(differenceCents)}
        tone={differenceCents === null ? 'neutral' : tone}
      />
    </StatTileRow>
  );
}

export default function RegisterClosingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const openDay = useOpenDay();
  const createClosing = useCreateRegisterClosing();
  const error = useRegisterErrorMessage(createClosing.error);
  const schema = z.object({
    countedCashCents: createMoneySchema(formatters, t('register.close.required')),
    note: createTextSchema(LIMITS.maxNotesLength),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { countedCashCents: '', note: '' },
  });
  const countedText = useWatch({ control, name: 'countedCashCents' });
  const isOpen = !!openDay.data?.day;
  const isSaving = createClosing.isPending || createClosing.isSuccess;
  const { discardSheet, allowLeaving } = useLeaveGuard(formState.isDirty && isOpen);

  const submit = (): void =>
    void handleSubmit((values) =>
      createClosing.mutate(values, {
        onSuccess(closingId) {
          allowLeaving();
          router.replace(`/register/${closingId}`);
        },
      }),
    )();

  const closedState = isSaving ? null : (
    <EmptyState
      icon="inbox"
      title={t('register.closed.title')}
      message={t('register.errors.notOpen')}
    />
  );

  return (
    <Screen
      layout="form"
      header={<StackHeader variant="close" title={t('register.close.action')} />}
      error={error}
      actions={
        isOpen && (
          <Button label={t('register.close.submit')} isLoading={isSaving} onPress={submit} />
        )
      }
    >
      <QueryState query={openDay}>
        {({ day }) =>
          day ? (
            <>
              <FormMoneyField
                autoFocus
                control={control}
                name="countedCashCents"
                label={t('register.countedCash')}
                hint={t('register.close.hint')}
              />
              <CountTiles
                expectedCashCents={day.totals.expectedCashCents}
                countedCashCents={formatters.parseMoney(countedText)}
              />
              {isOnline ? null : (
                <Notice
                  icon="wifi-off"
                  title={t('register.close.offlineTitle')}
                  message={t('register.close.offlineMessage')}
                />
              )}
              <FormTextField
                multiline
                control={control}
                name="note"
                label={t('register.close.note')}
                placeholder={t('common.fields.optional')}
              />
              <Text variant="caption">{t('register.close.final')}</Text>
            </>
          ) : (
            closedState
          )
        }
      </QueryState>
      {discardSheet}
    </Screen>
  );
}
