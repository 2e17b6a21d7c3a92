import tokens from './themeTokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type ThemeColors = typeof tokens.colors.light;
export type ColorToken = keyof ThemeColors;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = tokens.colors;
export const FONT_FAMILIES = tokens.fontFamilies;
export const LAYOUT = tokens.layout;
export const MOTION_DURATION_MS = 180;
