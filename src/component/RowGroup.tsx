import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../design-system/theme';
import {radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {useRowLayout} from './hooks/useRowLayout';

/** A row's padding, icon and gap, so that a divider starts below the label. */
const DIVIDER_INSET = spacing.lg + 24 + spacing.md;

/** A card of rows with dividers between them. */
export function RowGroup({children}: {children: ReactNode}) {
  const styles = useStyles(createStyles);
  const {hasIcon} = useRowLayout();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, hasIcon && styles.insetDivider]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    group: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
    },
    divider: {height: 1, backgroundColor: colors.divider},
    insetDivider: {marginLeft: DIVIDER_INSET},
  });
