import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Icon} from '../../../component/Icon';
import {ListRow} from '../../../component/ListRow';
import {Text} from '../../../component/Text';
import type {Theme} from '../../../design-system/theme';
import {radius, SCREEN_MARGIN, spacing} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';
import {type LicenseEntry, type LicenseGroup, loadLicenses} from '../domain/licenses';

function LicenseRow({name, license, notice}: LicenseEntry) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        label={name}
        description={license}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </ListRow>
      {isExpanded && (
        <View style={styles.notice}>
          {notice.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="caption" color="textSecondary" accessibilityLanguage="en">
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

export function LicenseList({group}: {group: LicenseGroup}) {
  const styles = useStyles(createStyles);
  return (
    <FlatList
      data={loadLicenses()[group]}
      keyExtractor={entry => entry.name}
      renderItem={({item}) => <LicenseRow {...item} />}
      contentContainerStyle={styles.list}
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    list: {paddingBottom: spacing.lg},
    notice: {
      gap: spacing.sm,
      marginHorizontal: SCREEN_MARGIN,
      marginVertical: spacing.xs,
      padding: spacing.lg,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceVariant,
    },
  });
