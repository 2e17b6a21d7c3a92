import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The small line above the title. */
  overline?: string;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2 px-gutter pb-4 pt-3">
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} className="min-h-4">
          {overline}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
