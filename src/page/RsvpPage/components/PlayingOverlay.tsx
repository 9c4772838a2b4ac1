import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../../component/Icon';
import {ProgressBar} from '../../../component/ProgressBar';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {DocumentContent} from '../../../domain/documentContent';
import {useSettings} from '../../../store/AppContext';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {usePlaybackProgress} from '../hooks/usePlaybackProgress';
import {createControlStyles} from '../styles/controlStyles';

/** During playback the whole screen is the Pause button. */
export function PlayingOverlay({player, content}: {player: RsvpPlayer; content: DocumentContent}) {
  const {t} = useTranslation();
  const styles = useStyles(createControlStyles);
  const insets = useSafeAreaInsets();
  const wpm = useSettings(state => state.rsvpWpm);
  const {percentage, timeLeft} = usePlaybackProgress(player, content);
  return (
    <Pressable
      role="button"
      aria-label={t('rsvp.pause')}
      onPress={player.getState().pause}
      style={[styles.playingOverlay, {paddingBottom: insets.bottom}]}>
      <View aria-hidden style={[layoutStyles.column, styles.controls]}>
        <ProgressBar progress={percentage / 100} style={styles.quietProgress} />
        <View style={styles.captions}>
          <Text variant="barLabel" color="textSecondary" style={layoutStyles.fill}>
            {t('rsvp.speedShort', {wpm})}
          </Text>
          <Icon name="pause" color="textSecondary" />
          <Text variant="barLabel" color="textSecondary" style={styles.trailingCaption}>
            {timeLeft}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
