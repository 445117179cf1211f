import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** Returns the height that the keyboard covers at the bottom of the window. */
export function useKeyboardInset(): number {
  const frame = useSafeAreaFrame();
  const [keyboardTop, setKeyboardTop] = useState(0);

  useEffect(() => {
    const subscriptions = [
      // `endCoordinates.height` is not used because it excludes Android's navigation bar.
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        setKeyboardTop(endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS also reports a hidden keyboard as `screenY` 0.
  return keyboardTop === 0 ? 0 : Math.max(0, frame.y + frame.height - keyboardTop);
}
