import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemLabelScreen } from '@/components/labels/ItemLabelScreen';

export default function LabelsRoute(): ReactElement {
  const { t } = useTranslation();
  const { itemIds = '' } = useLocalSearchParams<{ itemIds?: string }>();
  return <ItemLabelScreen title={t('labels.title')} itemIds={String(itemIds).split(',')} />;
}
