import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';

export function BrandMark(): ReactElement {
  return (
    <View className="h-14 w-14 items-center justify-center bg-primary">
      <Icon name="tag" size={28} tone="primary-foreground" />
    </View>
  );
}
