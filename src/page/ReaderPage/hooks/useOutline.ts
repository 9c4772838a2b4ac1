import {useLoad} from '../../../component/hooks/useLoad';
import type {Outline} from '../../../domain/documentContent';
import {useReaderSession} from './ReaderContext';

const EMPTY_OUTLINE: Outline = {headings: [], pages: []};

export type OutlineState = ReturnType<typeof useOutline>;

/** Reading does not wait for the outline, which is empty until it has loaded. */
export function useOutline() {
  const [state, reload] = useLoad(useReaderSession().content.loadOutline);
  const outline = state.status === 'ready' ? state.value : EMPTY_OUTLINE;
  return {status: state.status, outline, reload};
}
