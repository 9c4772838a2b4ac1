import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {type Edge, SafeAreaView} from 'react-native-safe-area-context';
import type {Theme} from '../design-system/theme';
import {useStyles} from '../design-system/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** False when a tab bar or a toolbar handles the bottom inset. */
  hasBottomInset?: boolean;
}

const UPPER_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({children, hasBottomInset = true}: ScreenProps) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView edges={hasBottomInset ? undefined : UPPER_EDGES} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: colors.background}});
