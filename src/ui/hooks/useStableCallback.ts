import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`, so that a memoized
 * child does not re-render for a new event handler. It must not be called during a render.
 */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
