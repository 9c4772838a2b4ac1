import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {DocumentContent} from '../../../domain/documentContent';
import {getPercentage, getProgress} from '../../../domain/position';
import {getRemainingMs} from '../../../domain/readingTime';
import {useFormatters} from '../../../i18n/useFormatters';
import {useSettings} from '../../../store/AppContext';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {getWordIndex} from '../domain/wordCursor';

/** Both values are rounded inside their selectors, so that most words cause no render. */
export function usePlaybackProgress(player: RsvpPlayer, content: DocumentContent) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const wpm = useSettings(state => state.rsvpWpm);
  const percentage = useStore(player, ({cursor}) =>
    getPercentage(getProgress(getWordIndex(cursor), content.wordCount)),
  );
  const remainingSeconds = useStore(player, ({cursor}) =>
    Math.ceil(
      getRemainingMs(content, cursor.block, getWordIndex(cursor), wpm, cursor.words) / 1000,
    ),
  );
  return {
    percentage,
    timeLeft: t('time.left', {duration: formatDuration(remainingSeconds * 1000)}),
  };
}
