import {View} from 'react-native';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {Icon} from '../../../component/Icon';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {createPaywallStyles} from '../styles/paywallStyles';

const TONE_ICONS = {
  information: {name: 'information-outline', color: 'accent'},
  waiting: {name: 'clock-outline', color: 'accent'},
  error: {name: 'alert-circle-outline', color: 'danger'},
} as const;

export type NoticeTone = keyof typeof TONE_ICONS;

/** A result or a warning, which a screen reader announces when it appears. */
export function Notice({message, tone}: {message: string; tone: NoticeTone}) {
  const styles = useStyles(createPaywallStyles);
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.notice}>
      <Icon {...TONE_ICONS[tone]} size={20} />
      <Text variant="label" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}
