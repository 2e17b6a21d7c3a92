import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { TextTone } from './tones';

const MAX_FONT_SIZE = 52;
// The advance of the display font's widest digit, after tracking.
const CHARACTER_WIDTH_EM = 0.6;
const TRACKING_EM = -0.04;

interface HeroFigureProps {
  value: string;
  label?: string;
  caption?: string;
  tone?: TextTone;
  /** Rendered beside the figure, or below it when there is no room. */
  accessory?: ReactNode;
}

export function HeroFigure({
  value,
  label,
  caption,
  tone,
  accessory,
}: HeroFigureProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / (value.length * CHARACTER_WIDTH_EM));
  return (
    // A hidden screen reports a width of 0.
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text
          variant="hero"
          tone={tone}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, letterSpacing: fontSize * TRACKING_EM }}
        >
          {value}
        </Text>
        {accessory}
      </View>
      {caption ? (
        <Text variant="caption" className="mt-1">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
