import {useImperativeHandle, useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {TextInput, View} from 'react-native';
import type {StyleProp, TextInputInstance, TextInputProps, ViewStyle} from 'react-native';
import {useSelectOnFocus} from '../hooks/useSelectOnFocus';
import {
  createStyleHook,
  createSurfaceStyle,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '../theme';
import {MutedText} from './Text';

const VERBATIM_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

const KEYBOARD_PROPS = {
  /** Prose. */
  text: {autoCapitalize: 'sentences'},
  /** Owners, file names and search terms. */
  verbatim: VERBATIM_PROPS,
  /** Topic names, group ids and tool output, in monospace. */
  code: VERBATIM_PROPS,
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
} satisfies Record<string, TextInputProps>;

export type InputProps = Omit<TextInputProps, 'style'> & {
  /** The accessible name. `Input` draws no visible label. */
  label: string;
  kind?: keyof typeof KEYBOARD_PROPS;
  unit?: string;
  hasError?: boolean;
  /** Gives a `multiline` input the minimum height of a single line. */
  isShort?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
};

export function Input({
  label,
  kind = 'text',
  unit,
  hasError = false,
  isShort = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = kind === 'integer' || kind === 'decimal';
  const {inputRef, selectTextOnFocus, selectText} = useSelectOnFocus(
    inputProps.value ?? '',
    isNumber,
  );
  useImperativeHandle<TextInputInstance | null, TextInputInstance | null>(
    ref,
    () => inputRef.current,
    [inputRef],
  );
  return (
    <View
      style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox, style]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        selectTextOnFocus={selectTextOnFocus}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        {...KEYBOARD_PROPS[kind]}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          selectText();
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          kind === 'code' && styles.code,
          isNumber && styles.number,
          unit !== undefined && styles.inputBeforeUnit,
          inputProps.multiline && styles.multiline,
          isShort && styles.short,
        ]}
      />
      {unit !== undefined && (
        <MutedText isCompact style={styles.unit}>
          {unit}
        </MutedText>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    ...createSurfaceStyle(colors, RADIUS.control),
  },
  focusedBox: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
  invalidBox: {
    borderColor: colors.tones.critical.fill,
    boxShadow: `0 0 0 1px ${colors.tones.critical.fill}`,
  },
  // No lineHeight: on iOS it moves single-line text off center.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  code: {...TYPOGRAPHY.mono, lineHeight: undefined},
  number: {textAlign: 'right', fontVariant: ['tabular-nums'], paddingLeft: SPACING.xs},
  inputBeforeUnit: {paddingRight: 6},
  multiline: {minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top'},
  short: {minHeight: MIN_TOUCH_SIZE},
  unit: {flexShrink: 0, paddingRight: SPACING.md},
}));
