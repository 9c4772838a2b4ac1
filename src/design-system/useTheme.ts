import {createContext, useContext} from 'react';
import {createTheme, type Theme} from './theme';

export const ThemeContext = createContext(
  createTheme({name: 'paper', textScale: 1, dyslexiaFont: false}),
);

const stylesByTheme = new WeakMap<Theme, Map<unknown, unknown>>();

export const useTheme = (): Theme => useContext(ThemeContext);

/** Calls a style factory once per theme, however many components use it. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const stylesByFactory = stylesByTheme.get(theme) ?? new Map<unknown, unknown>();
  stylesByTheme.set(theme, stylesByFactory);
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
  }
  return stylesByFactory.get(createStyles) as Styles;
}
