import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While the screen is focused, Android's Back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void): void {
  // Subscribing again on each render would put this listener ahead of an open dialog's.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackRef.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );
}
