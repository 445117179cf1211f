import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 in a tab, where the tab bar already covers it. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}
