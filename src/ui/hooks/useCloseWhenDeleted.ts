import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStableCallback} from './useStableCallback';

/** Calls `closeScreen` when the screen is focused although its subject no longer exists. */
export function useCloseWhenDeleted(isDeleted: boolean, closeScreen: () => void): void {
  const isFocused = useIsFocused();
  const close = useStableCallback(closeScreen);
  useEffect(() => {
    if (isDeleted && isFocused) {
      close();
    }
  }, [isDeleted, isFocused, close]);
}
