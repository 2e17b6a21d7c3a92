import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, HeroCard, Section } from '@/components/ui';
import type { OpenDay } from '@/db/queries/registerDay';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { CashSection, MethodSection, MovementSection } from './RegisterSections';

interface OpenDaySummaryProps {
  day: OpenDay;
  onCashIn: () => void;
  onCashOut: () => void;
}

export function OpenDaySummary({ day, onCashIn, onCashOut }: OpenDaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime, formatDateTime } = useFormatters();
  const { opening, totals } = day;
  const formatOpeningTime = useToday() === opening.businessDate ? formatTime : formatDateTime;
  return (
    <>
      <Section>
        <HeroCard
          label={t('register.expectedCash')}
          value={formatMoney(totals.expectedCashCents)}
          caption={t('register.openSince', {
            time: formatOpeningTime(opening.createdAt),
            count: day.sales.length,
          })}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="plus"
            label={t('register.kinds.in')}
            onPress={onCashIn}
          />
          <Button
            variant="secondary"
            icon="minus"
            label={t('register.kinds.out')}
            onPress={onCashOut}
          />
        </ButtonRow>
      </Section>
      <CashSection totals={totals} />
      <MethodSection totals={totals} />
      <MovementSection movements={day.movements.filter(({ kind }) => kind !== 'opening')} />
    </>
  );
}
