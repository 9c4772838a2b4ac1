import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {configureFonts, DefaultTheme as basePaperTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from './theme';
import {fontFamily} from './tokens';

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const {surface} = colors;
  return {
    ...basePaperTheme,
    dark: isDark,
    fonts: configureFonts({config: {fontFamily: fontFamily.sans}}),
    colors: {
      ...basePaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
