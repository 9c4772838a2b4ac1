import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Theme} from '../design-system/theme';
import {MAX_CONTENT_WIDTH, radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {useAnnouncement} from './hooks/useAnnouncement';
import {useIsShortWindow} from './hooks/useIsShortWindow';
import {useMeasuredHeight} from './hooks/useMeasuredHeight';
import {Icon, type IconName} from './Icon';
import {PageIllustration} from './PageIllustration';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

const ICON_CIRCLE_SIZE = 88;
/** The padding above and below the content, and the gap below the picture. */
const VERTICAL_SPACING = 2 * spacing.lg + spacing.xl;

interface StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Shows the page illustration, at this size or smaller. */
  illustrationSize?: number;
  /** Colors the icon and announces the title to a screen reader. */
  isError?: boolean;
  /** The next steps, stacked at full width. */
  children?: ReactNode;
}

/** The layout of empty, error and finished states. The picture gets only the height left over. */
export function StatusView({
  title,
  message,
  icon,
  illustrationSize,
  isError = false,
  children,
}: StatusViewProps) {
  const styles = useStyles(createStyles);
  const hasTwoColumns = useIsShortWindow() && children !== undefined;
  const [viewportHeight = Infinity, onViewportLayout] = useMeasuredHeight();
  const [bodyHeight = 0, onBodyLayout] = useMeasuredHeight();
  const freeHeight = viewportHeight - bodyHeight - VERTICAL_SPACING;
  const hasPicture = !hasTwoColumns && freeHeight >= ICON_CIRCLE_SIZE;
  useAnnouncement(isError ? title : null);

  return (
    <ScrollView
      onLayout={onViewportLayout}
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      {hasPicture && illustrationSize !== undefined && (
        <PageIllustration size={Math.min(illustrationSize, freeHeight)} />
      )}
      {hasPicture && icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color={isError ? 'danger' : 'accent'} />
        </View>
      )}
      <View onLayout={onBodyLayout} style={[styles.body, hasTwoColumns && styles.twoColumnBody]}>
        <View style={styles.texts}>
          <Text role="heading" variant="title" style={layoutStyles.centeredText}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" style={layoutStyles.centeredText}>
              {message}
            </Text>
          )}
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
    },
    iconCircle: {
      width: ICON_CIRCLE_SIZE,
      height: ICON_CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    body: {width: '100%', alignItems: 'center', justifyContent: 'center', gap: spacing.xl},
    twoColumnBody: {maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row', gap: spacing.xxl},
    texts: {width: '100%', maxWidth: 340, flexShrink: 1, gap: spacing.sm},
    actions: {width: '100%', maxWidth: 326, flexShrink: 1, gap: spacing.md},
  });
