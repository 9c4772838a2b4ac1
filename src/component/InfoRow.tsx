import {StyleSheet, View} from 'react-native';
import {spacing} from '../design-system/tokens';
import {useRowLayout} from './hooks/useRowLayout';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface InfoRowProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A row of a `RowGroup` that only explains. */
export function InfoRow({icon, title, message}: InfoRowProps) {
  const {hasIcon} = useRowLayout();
  return (
    <View style={styles.row}>
      {hasIcon && <Icon name={icon} color="accent" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg},
  texts: {flex: 1, gap: spacing.xs},
});
