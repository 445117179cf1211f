import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '../overlays/ConfirmationProvider';

type LeaveScreen = (navigate?: () => void) => void;

/**
 * Asks before Back or a swipe discards unsaved input. Returns the function that leaves without the
 * question after a save or delete; its `navigate` parameter defaults to `navigation.goBack`.
 */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  message = 'Your changes on this screen have not been saved.',
): LeaveScreen {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({data}) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    requestConfirmation({
      title: 'Discard changes?',
      message,
      actions: [
        {label: 'Discard', variant: 'danger', onPress: () => navigation.dispatch(data.action)},
      ],
      cancelLabel: 'Keep editing',
    });
  });

  return (navigate = navigation.goBack) => {
    // The user can leave while a save is pending; navigating again would close another screen.
    if (navigation.isFocused()) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}
