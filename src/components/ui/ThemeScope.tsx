import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: THEME_COLORS.light });

/** Returns the tokens for props that take a color value instead of a class name. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** A view whose descendants resolve class names and `useTheme` against `colorScheme`. */
export function ThemeScope({ colorScheme, ...viewProps }: ThemeScopeProps): ReactElement {
  const theme = useMemo(() => ({ colorScheme, colors: THEME_COLORS[colorScheme] }), [colorScheme]);
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(theme.colors).map(([token, color]) => [`--color-${token}`, color]),
        ),
      ),
    [theme],
  );
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={variables} />
    </ThemeContext>
  );
}
