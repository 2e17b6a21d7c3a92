import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableArea, ProgressBar, Section, Text } from '@/components/ui';

export interface Bar {
  key: string;
  name: string;
  /** Muted, before the amount. */
  detail?: string;
  amount: string;
  /** Sets the bar's length, relative to the highest value of the list. */
  value: number;
  onPress: () => void;
}

export function BarList({ bars }: { bars: Bar[] }): ReactElement {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Section>
      <View>
        {bars.map(({ key, name, detail, amount, value, onPress }) => (
          <PressableArea
            key={key}
            aria-label={[name, detail, amount].filter(Boolean).join(', ')}
            onPress={onPress}
            className="min-h-12 justify-center gap-1.5 py-2"
          >
            <View className="flex-row items-center gap-3">
              <Text variant="strong" numberOfLines={2} className="flex-1">
                {name}
              </Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
              <Text variant="amount">{amount}</Text>
            </View>
            <View aria-hidden>
              <ProgressBar tone="primary" label={name} ratio={value / maxValue} />
            </View>
          </PressableArea>
        ))}
      </View>
    </Section>
  );
}
