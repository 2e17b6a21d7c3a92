export type StatusTone = 'neutral' | 'success' | 'warning' | 'danger';

export const TEXT_TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'primary-foreground': 'text-primary-foreground',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
} as const;

export type TextTone = keyof typeof TEXT_TONE_CLASSES;

interface StatusStyle {
  fillClass: string;
  textTone: TextTone;
  captionTone: TextTone;
}

export const STATUS_STYLES: Record<StatusTone, StatusStyle> = {
  neutral: { fillClass: 'bg-surface', textTone: 'foreground', captionTone: 'muted' },
  success: { fillClass: 'bg-success-fill', textTone: 'success', captionTone: 'success' },
  warning: { fillClass: 'bg-warning-fill', textTone: 'warning', captionTone: 'warning' },
  danger: { fillClass: 'bg-danger-fill', textTone: 'danger', captionTone: 'danger' },
};
