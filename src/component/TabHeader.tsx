import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../design-system/tokens';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

/** The large title of a tab, with optional trailing controls. */
export function TabHeader({title, children}: {title: string; children?: ReactNode}) {
  return (
    <View style={[layoutStyles.column, styles.header]}>
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: {flexShrink: 1},
});
