import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';
import {useServices} from '../../services/ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the clock's time, and re-renders periodically while the screen is focused. */
export function useCurrentTime(): Date {
  const {clock} = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const intervalId = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused]);

  return clock.getCurrentTime();
}
