import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useStableCallback} from '../../../ui/hooks/useStableCallback';

/** While the screen is focused, Android's Back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void): void {
  // Subscribing again on each render would put this listener ahead of an open dialog's.
  const handleBack = useStableCallback(onBack);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }, [handleBack]),
  );
}
