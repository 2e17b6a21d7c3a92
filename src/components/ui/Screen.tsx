import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePublishActionBarHeight } from './actionBarHeight';
import { ButtonRow } from './Button';
import { Notice } from './Notice';

// Leaves room for the hint or error below the focused field.
const FOCUSED_FIELD_CLEARANCE = 48;
// For a window without a status bar, whose top inset is 0.
const MIN_TOP_PADDING = 8;

interface ScreenProps {
  /**
   * `scroll` scrolls edge-to-edge content. `form` also adds the gutter and a gap between children.
   * `fixed` does not scroll, for content that does so itself.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons for the bottom bar, which stays above the keyboard. */
  actions?: ReactNode;
  /** Why the main action failed; shown in the bottom bar, where it cannot be scrolled away. */
  error?: string;
  /** `false` lets the keyboard cover a bar that holds only secondary actions. */
  areActionsAboveKeyboard?: boolean;
  /** In a tab, the tab layout has already applied the vertical safe area. */
  isTab?: boolean;
  /** Lifts the readable-width limit, for side-by-side layouts. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  header,
  actions,
  error,
  areActionsAboveKeyboard = true,
  isTab = false,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  usePublishActionBarHeight(actions ? actionBarHeight : 0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const columnClass = clsx('w-full self-center', !isFullWidth && 'max-w-readable');

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: isTab ? 0 : Math.max(insets.top, MIN_TOP_PADDING),
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className={columnClass}>{header}</View>
      {layout === 'fixed' ? (
        <View className={clsx('flex-1', columnClass)}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={actionBarHeight + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            className={clsx('grow pb-10', columnClass, layout === 'form' && 'gap-4 px-gutter pt-1')}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {actions ? (
        <KeyboardStickyView enabled={areActionsAboveKeyboard} offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-background"
            onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
          >
            <View className={clsx('gap-3 px-gutter py-3', columnClass)}>
              {error ? <Notice tone="danger" title={error} /> : null}
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
