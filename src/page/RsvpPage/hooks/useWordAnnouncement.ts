import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {getWord} from '../domain/wordCursor';

/** Speaks the word that a step moves to. Playback stays silent. */
export function useWordAnnouncement(player: RsvpPlayer): void {
  useEffect(
    () =>
      player.subscribe(({status, cursor}, previous) => {
        if (status === 'paused' && cursor !== previous.cursor) {
          const {start, end} = getWord(cursor);
          AccessibilityInfo.announceForAccessibility(cursor.block.text.slice(start, end));
        }
      }),
    [player],
  );
}
