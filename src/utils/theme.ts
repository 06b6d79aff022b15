import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export * from './colors';
export * from './fonts';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
};
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, full: 999 };
export const shadow = {
  card: { boxShadow: '0 1px 3px rgba(20, 32, 42, 0.04)' },
  floating: { boxShadow: '0 6px 20px rgba(20, 32, 42, 0.18)' },
};
export const MIN_TOUCH_SIZE = 44;

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
export const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current palette, built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightSheet = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkSheet = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkSheet : lightSheet;
  };
}

/** `reduced` is the fade that replaces movement under Reduce Motion. */
export const MOTION_MS = { enter: 260, exit: 200, message: 150, reduced: 120 };
