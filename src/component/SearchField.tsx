import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Theme} from '../design-system/theme';
import {radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onQueryChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({label, query, onQueryChange, autoFocus}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextField
        variant="plain"
        role="searchbox"
        label={label}
        value={query}
        onChangeText={onQueryChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceVariant,
    },
    input: {flex: 1, minWidth: 0, marginRight: spacing.sm},
  });
