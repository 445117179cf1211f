import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useState} from 'react';
import type {ReactNode} from 'react';
import {TextInput} from 'react-native';
import {useCompactFontScale} from '../hooks/useCompactFontScale';
import {useSelectOnFocus} from '../hooks/useSelectOnFocus';
import {useStableCallback} from '../hooks/useStableCallback';
import {Row} from '../layout/flex';
import {
  COMPACT_FONT_SCALE,
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  TYPOGRAPHY,
  useColors,
} from '../theme';
import {IconButton} from './Button';

type StepperProps = {
  label: string;
  text: string;
  inputMode: 'numeric' | 'decimal';
  hasError: boolean;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

const CHARACTER_WIDTH = 10;
const MIN_VISIBLE_CHARACTER_COUNT = 5;
const MAX_VISIBLE_CHARACTER_COUNT = 10;

/** The text changes at each step of a drag, and the buttons do not. */
const StepButton = memo(IconButton);

export function Stepper({
  label,
  text,
  inputMode,
  hasError,
  canDecrease,
  canIncrease,
  onStep,
  onChangeText,
  onBlur,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useCompactFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const {inputRef, selectTextOnFocus, selectText} = useSelectOnFocus(text);
  const decreaseValue = useStableCallback(() => onStep(-1));
  const increaseValue = useStableCallback(() => onStep(1));
  const characterCount = Math.min(
    MAX_VISIBLE_CHARACTER_COUNT,
    Math.max(MIN_VISIBLE_CHARACTER_COUNT, text.length),
  );

  return (
    <Row style={[styles.stepper, isFocused && styles.focused, hasError && styles.invalid]}>
      <StepButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={!canDecrease}
        onPress={decreaseValue}
      />
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        inputMode={inputMode}
        returnKeyType="done"
        selectTextOnFocus={selectTextOnFocus}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          selectText();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, {width: characterCount * CHARACTER_WIDTH * fontScale}]}
      />
      <StepButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={!canIncrease}
        onPress={increaseValue}
      />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  stepper: {borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted},
  focused: {boxShadow: `0 0 0 2px ${colors.accent}`},
  invalid: {boxShadow: `0 0 0 2px ${colors.tones.critical.fill}`},
  // No lineHeight: on iOS it moves single-line text off center.
  input: {
    ...TYPOGRAPHY.bodyStrong,
    lineHeight: undefined,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
}));
