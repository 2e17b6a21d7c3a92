import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { THEME_COLORS } from '@/constants/theme';

import { useSettings } from './SettingsProvider';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSettings((state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const { background } = THEME_COLORS[colorScheme];

  // Applies the preference to system pickers and dialogs too.
  useEffect(() => nativeColorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [colorScheme, background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope colorScheme={colorScheme} className="flex-1">
        {children}
      </ThemeScope>
    </NavigationThemeProvider>
  );
}
