import {useEffect, useState} from 'react';

type AsyncState<Value> =
  | {status: 'loading'}
  | {status: 'loaded'; value: Value}
  | {status: 'failed'; error: unknown; retryLoad: () => void};

/** Calls `loadValue`, which must be memoized, on mount and on each retry. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncState<Value> {
  const [state, setState] = useState<AsyncState<Value>>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    function retryLoad(): void {
      setState({status: 'loading'});
      setAttemptCount(attemptCount + 1);
    }

    loadValue().then(
      value => setState({status: 'loaded', value}),
      (error: unknown) => {
        console.error(`Load failed: attemptCount=${attemptCount}`, error);
        setState({status: 'failed', error, retryLoad});
      },
    );
  }, [loadValue, attemptCount]);

  return state;
}
