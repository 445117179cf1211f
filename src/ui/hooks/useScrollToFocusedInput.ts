import {useCallback, useEffect} from 'react';
import type {RefObject} from 'react';
import {Keyboard, TextInput} from 'react-native';
import type {ScrollViewInstance} from 'react-native';
import {calculateInputScrollOffset} from './inputScrollOffset';

/**
 * Scrolls to the focused input when the keyboard opens: a ScrollView on iOS keeps its offset when
 * `KeyboardAvoidingView` shrinks it. Call the returned function after each size change too.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollViewInstance | null>,
): () => void {
  const scrollToFocusedInput = useCallback(() => {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    const scrollView = scrollViewRef.current;
    const content = scrollView?.getInnerViewRef();
    if (!input || !scrollView || !content?.contains(input)) {
      return;
    }
    const offset = calculateInputScrollOffset({
      input: input.getBoundingClientRect(),
      viewport: scrollView.getBoundingClientRect(),
      contentTop: content.getBoundingClientRect().top,
    });
    if (offset !== null) {
      scrollView.scrollTo({y: offset});
    }
  }, [scrollViewRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return scrollToFocusedInput;
}
