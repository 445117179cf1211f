import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {TextInput} from 'react-native';
import {IconButton} from '../../ui/controls/Button';
import {Row} from '../../ui/layout/flex';
import {
  COMPACT_FONT_SCALE,
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  TYPOGRAPHY,
  useColors,
} from '../../ui/theme';
import {useCompactFontScale} from './useCompactFontScale';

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
  const characterCount = Math.min(
    MAX_VISIBLE_CHARACTER_COUNT,
    Math.max(MIN_VISIBLE_CHARACTER_COUNT, text.length),
  );

  return (
    <Row style={[styles.stepper, isFocused && styles.focused, hasError && styles.invalid]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        inputMode={inputMode}
        returnKeyType="done"
        selectTextOnFocus
        cursorColor={colors.accent}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, {width: characterCount * CHARACTER_WIDTH * fontScale}]}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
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
