import {useWindowDimensions, View} from 'react-native';
import {useIsShortWindow} from '../../../component/hooks/useIsShortWindow';
import {Icon} from '../../../component/Icon';
import {PageIllustration} from '../../../component/PageIllustration';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {createPaywallStyles} from '../styles/paywallStyles';

/** On a shorter screen the illustration shrinks or goes, so that the first price is in view. */
const MIN_TALL_SCREEN_HEIGHT = 700;

interface HeroProps {
  title: string;
  message: string;
  hasCheckMark?: boolean;
}

export function Hero({title, message, hasCheckMark = false}: HeroProps) {
  const styles = useStyles(createPaywallStyles);
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.hero}>
      {!isShortWindow && (
        <View>
          <PageIllustration size={isTall ? 140 : 96} />
          {hasCheckMark && (
            <View style={styles.badge}>
              <Icon name="check-bold" size={20} color="onAccent" />
            </View>
          )}
        </View>
      )}
      <Text role="heading" variant="title" style={styles.heroText}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.heroText}>
        {message}
      </Text>
    </View>
  );
}
