import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, MOTION_DURATION_MS } from '@/constants/theme';

import { ButtonRow } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope, useTheme } from './ThemeScope';
import { useSheetPresence } from './useSheetPresence';

const SLIDE_DISTANCE = 96;

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** As on `Screen`. A `fixed` sheet takes the full height, for a list that scrolls itself. */
  layout?: 'form' | 'scroll' | 'fixed';
  actions?: ReactNode;
  /** Called once the sheet has left the screen: the moment to open a system picker or share sheet. */
  onClosed?: () => void;
  children?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isMounted = useSheetPresence(props.isOpen, props.onClosed);
  return isMounted ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isOpen,
  onClose,
  title,
  layout = 'form',
  actions,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }));
    if (!isOpen) Keyboard.dismiss();
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope
        colorScheme={colorScheme}
        className="flex-1"
        pointerEvents={isOpen ? 'auto' : 'none'}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + LAYOUT.gutter }]}
        >
          <Animated.View
            style={[styles.panel, layout === 'fixed' && styles.fullHeight, panelStyle]}
          >
            <View
              onAccessibilityEscape={onClose}
              className="shrink grow rounded-t-control border-t border-border bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-start gap-2 pb-1 pl-gutter pr-2 pt-3">
                <Text role="heading" variant="heading" numberOfLines={3} className="my-2 flex-1">
                  {title}
                </Text>
                <IconButton
                  variant="plain"
                  icon="x"
                  label={t('common.actions.close')}
                  onPress={onClose}
                />
              </View>
              {layout === 'fixed' ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  <View className={layout === 'form' ? 'gap-4 px-gutter pb-4' : 'pb-4'}>
                    {children}
                  </View>
                </ScrollView>
              )}
              {actions ? (
                <View className="px-gutter pb-3 pt-2">
                  <ButtonRow>{actions}</ButtonRow>
                </View>
              ) : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: LAYOUT.readableWidth },
  fullHeight: { flexGrow: 1 },
});
