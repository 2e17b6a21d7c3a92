import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpgradePrompt } from '@/components/access/useUpgradePrompt';
import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { CashMovementSheet } from '@/components/register/CashMovementSheet';
import { ClosingRow } from '@/components/register/ClosingRow';
import { OpenDaySheet } from '@/components/register/OpenDaySheet';
import { OpenDaySummary } from '@/components/register/OpenDaySummary';
import {
  Button,
  Chip,
  ChipRow,
  Notice,
  PagedList,
  QueryScreen,
  Screen,
  Section,
  SectionHeader,
  StackHeader,
  Text,
  useDisclosure,
} from '@/components/ui';
import type { OpenDay } from '@/db/queries/registerDay';
import { useDeviceLocationId, useLocations } from '@/hooks/useLocations';
import { useClosings, useOpenDay } from '@/hooks/useRegister';

interface RegisterScreenProps {
  day: OpenDay | null;
}

function RegisterScreen({ day }: RegisterScreenProps): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  const { guardAction } = useUpgradePrompt();
  const router = useRouter();
  const { data: locations = [] } = useLocations();
  const deviceLocationId = useDeviceLocationId() ?? '';
  const [listedLocationId, setListedLocationId] = useState(deviceLocationId);
  const closings = useClosings(listedLocationId);
  const openSheet = useDisclosure();
  const cashInSheet = useDisclosure();
  const cashOutSheet = useDisclosure();

  const listHeader = (
    <>
      {day ? (
        <OpenDaySummary
          day={day}
          onCashIn={guardAction('manageCash', cashInSheet.open)}
          onCashOut={guardAction('manageCash', cashOutSheet.open)}
        />
      ) : (
        <Section>
          <Notice
            icon="inbox"
            title={t('register.closed.title')}
            message={t('register.closed.message')}
          />
        </Section>
      )}
      <SectionHeader title={t('register.history.title')} />
      {locations.length > 1 ? (
        <ChipRow>
          {locations.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === listedLocationId}
              onPress={() => setListedLocationId(id)}
            />
          ))}
        </ChipRow>
      ) : null}
    </>
  );

  const mainAction = day ? (
    <Button
      label={t('register.close.action')}
      onPress={guardAction('manageCash', () => router.push('/register/close'))}
    />
  ) : (
    <Button label={t('register.open.action')} onPress={guardAction('manageCash', openSheet.open)} />
  );

  return (
    <Screen
      layout="fixed"
      header={
        <StackHeader
          backLabel={backLabel}
          title={t('register.title')}
          actions={
            <Text variant="label" numberOfLines={1} className="max-w-[60%]">
              {locations.find(({ id }) => id === deviceLocationId)?.name}
            </Text>
          }
        />
      }
      actions={mainAction}
      areActionsAboveKeyboard={false}
    >
      <PagedList
        query={closings}
        rows={closings.data}
        keyExtractor={({ id }) => id}
        header={listHeader}
        renderRow={(closing) => <ClosingRow closing={closing} />}
        empty={
          <Text tone="muted" className="px-gutter pb-10 pt-1">
            {t('register.history.empty')}
          </Text>
        }
      />
      <OpenDaySheet {...openSheet.sheetProps} />
      <CashMovementSheet kind="in" {...cashInSheet.sheetProps} />
      <CashMovementSheet kind="out" {...cashOutSheet.sheetProps} />
    </Screen>
  );
}

export default function RegisterRoute(): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  return (
    <QueryScreen
      query={useOpenDay()}
      header={<StackHeader backLabel={backLabel} title={t('register.title')} />}
    >
      {({ day }) => <RegisterScreen day={day} />}
    </QueryScreen>
  );
}
