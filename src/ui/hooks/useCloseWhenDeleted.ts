import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStableCallback} from './useStableCallback';

/** Calls `closeScreen` when the screen is focused although its subject no longer exists. */
export function useCloseWhenDeleted(isDeleted: boolean, closeScreen: () => void): void {
  const close = useStableCallback(closeScreen);
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        close();
      }
    }, [isDeleted, close]),
  );
}
