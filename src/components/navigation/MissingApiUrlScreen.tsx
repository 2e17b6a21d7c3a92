import type { ReactElement } from 'react';
import { StyleSheet, Text, useColorScheme, View } from 'react-native';

import { LAYOUT, THEME_COLORS } from '@/constants/theme';

/** Replaces the whole app, fonts and catalogue included. Its reader is whoever made the build. */
export function MissingApiUrlScreen(): ReactElement {
  const colors = THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Text role="heading" style={[styles.title, { color: colors.foreground }]}>
        This build has no server
      </Text>
      <Text role="alert" style={[styles.message, { color: colors.muted }]}>
        Set EXPO_PUBLIC_API_URL to the https:// address of the Relot server and build again.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: LAYOUT.gutter,
  },
  title: { fontSize: 24, fontWeight: '700', textAlign: 'center' },
  message: { maxWidth: 320, fontSize: 15, lineHeight: 22, textAlign: 'center' },
});
