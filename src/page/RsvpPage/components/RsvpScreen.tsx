import {useCallback} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import {useLoad} from '../../../component/hooks/useLoad';
import {Screen} from '../../../component/Screen';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {TopBar} from '../../../component/TopBar';
import {useStyles} from '../../../design-system/useTheme';
import type {WordCursor} from '../domain/wordCursor';
import {useRsvpPlayer} from '../hooks/useRsvpPlayer';
import {createControlStyles} from '../styles/controlStyles';
import {FinishedView} from './FinishedView';
import {PausedControls} from './PausedControls';
import {PausedSentence} from './PausedSentence';
import {PlayingOverlay} from './PlayingOverlay';
import {Receding} from './Receding';
import {RsvpTopBar} from './RsvpTopBar';
import {WordStage} from './WordStage';

export function RsvpScreen({
  initialCursor,
  ...loadedDocument
}: LoadedDocument & {initialCursor: WordCursor}) {
  const {document, content} = loadedDocument;
  const styles = useStyles(createControlStyles);
  const player = useRsvpPlayer(loadedDocument, initialCursor);
  const status = useStore(player, state => state.status);
  const [outline] = useLoad(useCallback(() => content.loadOutline(), [content]));
  const headings = outline.status === 'ready' ? outline.value.headings : [];
  const isPlaying = status === 'playing';

  if (status === 'finished') {
    return (
      <Screen>
        <TopBar leadingAction="close" title={document.title} />
        <FinishedView
          wordCount={content.wordCount}
          onReadAgain={() => player.getState().moveToWord(0)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Receding isHidden={isPlaying}>
        <RsvpTopBar document={document} player={player} headings={headings} />
      </Receding>
      <View style={[layoutStyles.column, styles.aboveWord]}>
        {!isPlaying && <PausedSentence player={player} />}
      </View>
      <WordStage player={player} />
      <View style={styles.belowWord} />
      <Receding isHidden={isPlaying}>
        <PausedControls player={player} content={content} />
      </Receding>
      {isPlaying && <PlayingOverlay player={player} content={content} />}
    </Screen>
  );
}
