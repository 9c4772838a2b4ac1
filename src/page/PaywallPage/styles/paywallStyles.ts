import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {radius, spacing} from '../../../design-system/tokens';

const MAX_PAYWALL_WIDTH = 480;
/** About the height of the two cards, so that little moves when the prices arrive. */
const OFFERS_PLACEHOLDER_HEIGHT = 296;

export const createPaywallStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {
      maxWidth: MAX_PAYWALL_WIDTH,
      gap: spacing.lg,
      paddingBottom: spacing.xl,
    },
    centeredContent: {flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * spacing.xxxl},
    hero: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs},
    heroText: {alignSelf: 'stretch', textAlign: 'center'},
    badge: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      padding: spacing.sm,
      borderWidth: 3,
      borderColor: colors.background,
      borderRadius: radius.pill,
      backgroundColor: colors.success,
    },
    offers: {gap: spacing.md},
    offersPlaceholder: {minHeight: OFFERS_PLACEHOLDER_HEIGHT},
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
    },
    featuredCard: {padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.accent},
    cardHeader: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    cardTitles: {flexGrow: 1, flexShrink: 1},
    links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
    link: {flexShrink: 1, paddingHorizontal: spacing.sm},
    finePrint: {gap: spacing.sm},
  });
