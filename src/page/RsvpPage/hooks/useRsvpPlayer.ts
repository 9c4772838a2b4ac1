import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import {usePositionSaver} from '../../../component/hooks/usePositionSaver';
import {useServices, useStores} from '../../../store/AppContext';
import {createRsvpPlayer, type RsvpPlayer, type RsvpState} from '../domain/rsvpPlayer';
import {getWordIndex, type WordCursor} from '../domain/wordCursor';

/** Creates the player and ties it to the saved position, the app's life cycle and the screen lock. */
export function useRsvpPlayer(
  {document, content, onLoadError}: LoadedDocument,
  initialCursor: WordCursor,
): RsvpPlayer {
  const navigation = useNavigation();
  const {clock, keepAwake, isForeground} = useServices();
  const {settings} = useStores();
  const savePosition = usePositionSaver(document.id);
  const [player] = useState(() =>
    createRsvpPlayer({
      source: content,
      initialCursor,
      clock,
      getWpm: () => settings.getState().rsvpWpm,
      onLoadError,
    }),
  );
  const isPlaying = useStore(player, state => state.status === 'playing');

  useEffect(() => {
    const saveCursor = ({cursor}: RsvpState) =>
      savePosition({blockIndex: cursor.block.index, wordIndex: getWordIndex(cursor)});
    function pauseAndSave(): void {
      player.getState().pause();
      savePosition.flush();
    }
    saveCursor(player.getState());
    const subscriptions = [
      player.subscribe(saveCursor),
      isForeground.subscribe(pauseAndSave),
      navigation.addListener('blur', pauseAndSave),
      navigation.addListener('beforeRemove', pauseAndSave),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      pauseAndSave();
    };
  }, [isForeground, navigation, player, savePosition]);

  useEffect(() => {
    if (isPlaying) {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }
  }, [isPlaying, keepAwake]);

  return player;
}
