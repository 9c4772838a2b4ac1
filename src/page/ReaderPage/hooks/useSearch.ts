import {useEffect, useState} from 'react';
import {createCheckpoint} from '../../../domain/checkpoint';
import {searchDocument, type SearchResult} from '../domain/searchDocument';
import {useReaderSession} from './ReaderContext';

const DEBOUNCE_MS = 200;

export type SearchState =
  {status: 'idle' | 'searching' | 'failed'} | ({status: 'ready'; query: string} & SearchResult);

const SEARCHING: SearchState = {status: 'searching'};

/** Searches for `query` once typing pauses. Also returns a function that retries. */
export function useSearch(query: string): [SearchState, () => void] {
  const {content} = useReaderSession();
  const [state, setState] = useState<SearchState>({status: 'idle'});
  const [attemptCount, setAttemptCount] = useState(0);
  const trimmedQuery = query.trim();

  useEffect(() => {
    if (trimmedQuery === '') {
      setState({status: 'idle'});
      return;
    }
    const signal = {aborted: false};
    const settle = (nextState: SearchState) => !signal.aborted && setState(nextState);
    const timer = setTimeout(() => {
      const checkpoint = createCheckpoint({
        signal,
        // Progress is reported only by a search that outlasts a time slice.
        onProgress: () => settle(SEARCHING),
      });
      searchDocument(content, trimmedQuery, checkpoint).then(
        result => settle({status: 'ready', query: trimmedQuery, ...result}),
        () => settle({status: 'failed'}),
      );
    }, DEBOUNCE_MS);
    return () => {
      signal.aborted = true;
      clearTimeout(timer);
    };
  }, [attemptCount, content, trimmedQuery]);

  return [state, () => setAttemptCount(count => count + 1)];
}
