import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

interface RevenueComparisonProps {
  /** Null leaves the badge out. */
  changePct: number | null;
  caption: string;
}

/** The line under a revenue figure. */
export function RevenueComparison({ changePct, caption }: RevenueComparisonProps): ReactElement {
  const { formatPercentage } = useFormatters();
  return (
    <View accessible className="min-h-5 flex-row items-center gap-2">
      {changePct === null ? null : (
        <Badge
          tone={changePct > 0 ? 'success' : 'neutral'}
          label={(changePct > 0 ? '+' : '') + formatPercentage(changePct, 0)}
        />
      )}
      <Text variant="caption" className="shrink">
        {caption}
      </Text>
    </View>
  );
}
