import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../services/ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

function getIntervalIndex(time: Date): number {
  return Math.floor(time.getTime() / REFRESH_INTERVAL_MS);
}

/**
 * Returns the clock's time. It re-renders once per `REFRESH_INTERVAL_MS` while the screen is
 * focused, and catches up on focus. `useIsFocused` would also re-render the screen that is left.
 */
export function useCurrentTime(): Date {
  const {clock} = useServices();
  const navigation = useNavigation();
  const now = clock.getCurrentTime();
  const [, setIntervalIndex] = useState(getIntervalIndex(now));

  useEffect(() => {
    function refreshTime(): void {
      if (navigation.isFocused()) {
        setIntervalIndex(getIntervalIndex(clock.getCurrentTime()));
      }
    }

    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribeFromFocus = navigation.addListener('focus', refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [clock, navigation]);

  return now;
}
