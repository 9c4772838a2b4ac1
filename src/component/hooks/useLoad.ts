import {useCallback, useEffect, useState} from 'react';

export type LoadState<Value> =
  {status: 'loading'} | {status: 'ready'; value: Value} | {status: 'failed'; error: unknown};

const LOADING = {status: 'loading'} as const;

/** Calls `load`, which must be memoized, and again when it changes or on `reload`. */
export function useLoad<Value>(load: () => Promise<Value>): [LoadState<Value>, () => void] {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{load: unknown; state: LoadState<Value>} | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (state: LoadState<Value>) => isCurrent && setResult({load, state});
    load().then(
      value => settle({status: 'ready', value}),
      (error: unknown) => settle({status: 'failed', error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, load]);

  const reload = useCallback(() => {
    setResult(null);
    setAttemptCount(count => count + 1);
  }, []);

  return [result?.load === load ? result.state : LOADING, reload];
}
