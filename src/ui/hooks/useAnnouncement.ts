import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak each new `message`. The alert and dialog roles do not, on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
