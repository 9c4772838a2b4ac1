import {StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {Theme} from '../../src/design-system/theme';
import {fontFamily, radius, spacing} from '../../src/design-system/tokens';
import {useStyles, useTheme} from '../../src/design-system/useTheme';

/** Like a real ad, it has a fixed size and ignores the app's language and text scale. */
export function PlaceholderBanner() {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View testID="ad-banner" style={styles.banner}>
      <View aria-hidden style={styles.picture}>
        <Svg width={34} height={34} viewBox="0 0 34 34">
          <Circle cx={23} cy={11} r={4} fill={colors.accent} opacity={0.7} />
          <Path d="M0 27 11 15l9 10 5-5 9 8v6H0Z" fill={colors.outline} opacity={0.6} />
        </Svg>
      </View>
      <View style={styles.texts}>
        <Text allowFontScaling={false} style={[styles.text, styles.title]}>
          Sample banner
        </Text>
        <Text allowFontScaling={false} style={styles.text}>
          Not personalized
        </Text>
      </View>
      <Text allowFontScaling={false} style={[styles.text, styles.badge]}>
        Ad
      </Text>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {
      width: 320,
      maxWidth: '88%',
      height: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceVariant,
    },
    picture: {overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.surface},
    texts: {flex: 1},
    text: {fontFamily: fontFamily.sans, fontSize: 12, lineHeight: 16, color: colors.textSecondary},
    title: {fontWeight: '700'},
    badge: {
      paddingHorizontal: 6,
      borderWidth: 1,
      borderRadius: spacing.xs,
      borderColor: colors.outline,
    },
  });
