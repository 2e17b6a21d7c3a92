import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemLabelScreen } from '@/components/labels/ItemLabelScreen';

export default function ItemLabelRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemLabelScreen title={t('labels.singleTitle')} itemIds={[id]} />;
}
