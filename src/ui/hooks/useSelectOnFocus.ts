import {useRef} from 'react';
import type {RefObject} from 'react';
import {Platform} from 'react-native';
import type {TextInputInstance} from 'react-native';

type SelectOnFocus = {
  inputRef: RefObject<TextInputInstance | null>;
  selectTextOnFocus: boolean;
  /** To be called from `onFocus`. */
  selectText: () => void;
};

/**
 * Selects an input's `text` when it gets the focus. On Android, `selectTextOnFocus` selects again
 * at the next layout (`ReactEditText.onLayout`), so that the next key replaces what was typed.
 * Remove this hook once React Native no longer does that.
 */
export function useSelectOnFocus(text: string, isEnabled = true): SelectOnFocus {
  const inputRef = useRef<TextInputInstance>(null);
  const isAndroid = Platform.OS === 'android';
  return {
    inputRef,
    selectTextOnFocus: isEnabled && !isAndroid,
    selectText() {
      if (isEnabled && isAndroid) {
        inputRef.current?.setSelection(0, text.length);
      }
    },
  };
}
