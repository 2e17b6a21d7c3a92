import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelScreen } from '@/components/labels/LabelScreen';
import { QueryScreen } from '@/components/ui';
import { useContainerSummary } from '@/hooks/useContainers';

export default function ContainerLabelScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useContainerSummary(id)}>
      {({ container: { code, name } }) => (
        <LabelScreen
          title={t('catalog.containers.showLabel')}
          labels={[{ code, title: name, price: null }]}
        />
      )}
    </QueryScreen>
  );
}
