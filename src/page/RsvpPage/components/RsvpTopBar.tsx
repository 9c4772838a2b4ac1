import {useStore} from 'zustand';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import type {OutlineHeading} from '../../../domain/documentContent';
import {TopBar} from '../../../component/TopBar';
import {findIndexByWord} from '../../../domain/position';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {getWordIndex} from '../domain/wordCursor';

interface RsvpTopBarProps extends Pick<LoadedDocument, 'document'> {
  player: RsvpPlayer;
  headings: OutlineHeading[];
}

export function RsvpTopBar({document, player, headings}: RsvpTopBarProps) {
  const heading = useStore(
    player,
    ({cursor}) => headings[findIndexByWord(headings, getWordIndex(cursor))],
  );
  return <TopBar leadingAction="close" title={document.title} subtitle={heading?.title} />;
}
