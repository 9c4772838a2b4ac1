import {type ReactNode, useMemo} from 'react';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from './libraryThemes';
import {createTheme, type ThemeOptions} from './theme';
import {ThemeContext} from './useTheme';

export function ThemeProvider({
  name,
  textScale,
  dyslexiaFont,
  children,
}: ThemeOptions & {children: ReactNode}) {
  const theme = useMemo(
    () => createTheme({name, textScale, dyslexiaFont}),
    [name, textScale, dyslexiaFont],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
