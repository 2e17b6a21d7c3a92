import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { LAYOUT, THEME_COLORS } from '@/constants/theme';

/** Replaces the whole app, fonts and catalogue included. Its reader is whoever made the build. */
export function MissingApiUrlScreen(): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="alert" style={styles.message}>
        This build of Relot has no server. Set EXPO_PUBLIC_API_URL to its https:// address and build
        again.
      </Text>
    </View>
  );
}

const { background, foreground } = THEME_COLORS.light;

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: LAYOUT.gutter,
    backgroundColor: background,
  },
  message: { color: foreground, fontSize: 17, textAlign: 'center' },
});
