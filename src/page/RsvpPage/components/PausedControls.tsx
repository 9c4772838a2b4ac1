import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../../component/IconButton';
import {ProgressBar} from '../../../component/ProgressBar';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {DocumentContent} from '../../../domain/documentContent';
import {useFormatters} from '../../../i18n/useFormatters';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {getWordIndex} from '../domain/wordCursor';
import {usePlaybackProgress} from '../hooks/usePlaybackProgress';
import {useWordAnnouncement} from '../hooks/useWordAnnouncement';
import {createControlStyles} from '../styles/controlStyles';
import {WpmStepper} from './WpmStepper';

export function PausedControls({player, content}: {player: RsvpPlayer; content: DocumentContent}) {
  const {t} = useTranslation();
  const styles = useStyles(createControlStyles);
  const {formatPercentage} = useFormatters();
  const {percentage, timeLeft} = usePlaybackProgress(player, content);
  const {cursor, play, stepWord, stepSentence} = useStore(player);
  const isAtStart = getWordIndex(cursor) === 0;
  const isAtEnd = getWordIndex(cursor) >= content.wordCount - 1;
  useWordAnnouncement(player);

  return (
    <View style={[layoutStyles.column, styles.controls]}>
      <ProgressBar progress={percentage / 100} label={t('rsvp.progress')} />
      <View style={styles.captions}>
        <Text aria-hidden variant="caption" color="textSecondary">
          {formatPercentage(percentage)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {timeLeft}
        </Text>
      </View>
      <View style={styles.buttonGroups}>
        <View style={styles.transport}>
          <IconButton
            icon="skip-previous"
            iconSize={28}
            label={t('rsvp.previousSentence')}
            disabled={isAtStart}
            onPress={() => stepSentence(-1)}
          />
          <IconButton
            icon="chevron-left"
            iconSize={28}
            label={t('rsvp.previousWord')}
            disabled={isAtStart}
            onPress={() => stepWord(-1)}
          />
          <IconButton
            icon="play"
            iconSize={36}
            color="onAccent"
            label={t('rsvp.play')}
            onPress={play}
            style={styles.playButton}
          />
          <IconButton
            icon="chevron-right"
            iconSize={28}
            label={t('rsvp.nextWord')}
            disabled={isAtEnd}
            onPress={() => stepWord(1)}
          />
          <IconButton
            icon="skip-next"
            iconSize={28}
            label={t('rsvp.nextSentence')}
            disabled={isAtEnd}
            onPress={() => stepSentence(1)}
          />
        </View>
        <WpmStepper />
      </View>
    </View>
  );
}
