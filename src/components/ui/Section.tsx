import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';

/** Adds the gutter, and a gap between children. Rows bring their own gutter and go outside it. */
export function Section({ className, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} className={clsx('gap-3 px-gutter', className)} />;
}

interface SectionHeaderProps {
  title: string;
  /** A formatted figure at the end of the line, such as a day's total. */
  value?: string;
  action?: { label: string; onPress: () => void };
  /** Omits the gutter, inside a container that has one. */
  isFlush?: boolean;
}

export function SectionHeader({ title, value, action, isFlush }: SectionHeaderProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 bg-background',
        action ? 'pt-1' : 'pb-1.5 pt-5',
        !isFlush && 'px-gutter',
      )}
    >
      <Text role="heading" variant="label" className={clsx('flex-1', action && 'my-3')}>
        {title}
      </Text>
      {value ? (
        <Text variant="label" tone="foreground">
          {value}
        </Text>
      ) : null}
      {action ? <TextLink {...action} variant="label" className="justify-end" /> : null}
    </View>
  );
}
