import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionSheet, TextLink, useDisclosure } from '@/components/ui';

import { ITEM_SORTS } from './criteriaParams';
import { useCriteriaParams } from './useCriteriaParams';

/** The sort and the list's own `action`. */
export function ListToolbar({ action }: { action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useCriteriaParams();
  const sortSheet = useDisclosure();
  const { sort = 'newest' } = params;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-b border-border px-gutter">
      <TextLink
        icon="sliders"
        tone="muted"
        label={t(`inventory.sort.${sort}`)}
        onPress={sortSheet.open}
        className="mr-auto shrink"
      />
      {action}
      <OptionSheet
        {...sortSheet.sheetProps}
        title={t('inventory.sort.title')}
        options={ITEM_SORTS.map((value) => ({ value, label: t(`inventory.sort.${value}`) }))}
        value={sort}
        onChange={(value) => setParams({ sort: value })}
      />
    </View>
  );
}
