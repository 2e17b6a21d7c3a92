import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { Button, ListRow, Screen, Section, StackHeader, Text } from '@/components/ui';
import { describeFileError, FILE_LIMITS } from '@/import/describeProblem';

const FACTS = [
  ['sources', 'columns'],
  ['codes', 'tag'],
  ['balances', 'users'],
  ['preview', 'eye'],
] as const;

interface FileStepProps {
  isReading: boolean;
  error: Error | null;
  onPick: () => void;
}

export function FileStep({ isReading, error, onPick }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const backLabel = usePreviousScreenName();
  return (
    <Screen
      header={<StackHeader backLabel={backLabel} title={t('import.title')} />}
      error={error ? describeFileError(error) : undefined}
      actions={
        <Button
          icon="upload"
          label={t('import.start.choose')}
          isLoading={isReading}
          onPress={() => onPick()}
        />
      }
    >
      <Section className="pb-3">
        <Text tone="muted">{t('import.start.intro')}</Text>
      </Section>
      {FACTS.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`import.start.${name}.title`)}
          caption={t(`import.start.${name}.caption`)}
        />
      ))}
      <Section className="pt-4">
        <Text variant="caption">{t('import.start.limits', FILE_LIMITS)}</Text>
      </Section>
    </Screen>
  );
}
