import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { TEXT_TONE_CLASSES, type TextTone } from './tones';

// Styles that are already large scale less, as the system's own text styles do.
const VARIANTS = {
  hero: { className: 'font-display text-hero', tone: 'foreground', maxScale: 1.2 },
  title: { className: 'font-display text-title uppercase', tone: 'foreground', maxScale: 1.3 },
  heading: { className: 'font-display text-heading', tone: 'foreground', maxScale: 1.5 },
  amount: { className: 'font-display text-amount', tone: 'foreground', maxScale: 1.8 },
  body: { className: 'font-body text-body', tone: 'foreground', maxScale: 2 },
  strong: { className: 'font-strong text-body', tone: 'foreground', maxScale: 2 },
  button: { className: 'font-strong text-button uppercase', tone: 'foreground', maxScale: 1.6 },
  caption: { className: 'font-body text-caption', tone: 'muted', maxScale: 2 },
  captionStrong: { className: 'font-strong text-caption', tone: 'foreground', maxScale: 2 },
  label: { className: 'font-strong text-label uppercase', tone: 'muted', maxScale: 2 },
  small: { className: 'font-strong text-small', tone: 'foreground', maxScale: 2 },
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      {...textProps}
      className={clsx(defaults.className, TEXT_TONE_CLASSES[tone ?? defaults.tone], className)}
      style={variant === 'amount' ? [TABULAR_STYLE, style] : style}
    />
  );
}
