import type {ReactNode} from 'react';
import {StyleSheet, Text as NativeText} from 'react-native';
import type {TextProps as NativeTextProps} from 'react-native';
import {COMPACT_FONT_SCALE, createStyleHook, TYPOGRAPHY} from '../theme';
import type {ForegroundColor} from '../theme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  /** Uses tabular digits. */
  isNumeric?: boolean;
  /** Limits system text scaling, for fixed-size areas. */
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
};

export function Text({
  variant = 'body',
  color = 'default',
  align,
  isNumeric = false,
  isCompact = false,
  isFlexible = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        align && styles[align],
        isNumeric && styles.numeric,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

/** Supporting text below a title or a control. */
export function MutedText(props: TextProps): ReactNode {
  return <Text variant="secondary" color="muted" {...props} />;
}

export function CaptionText(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}

/** A topic name or group id on one line. */
export function NameText(props: TextProps): ReactNode {
  return <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" {...props} />;
}

/** Characters of `monoTitle` that fit between the buttons of a header. */
const MAX_LARGE_TITLE_LENGTH = 16;

/** A topic name or group id in a header. A long one is smaller, so that more of it shows. */
export function NameTitle({name, ...textProps}: TextProps & {name: string}): ReactNode {
  const variant = name.length > MAX_LARGE_TITLE_LENGTH ? 'mono' : 'monoTitle';
  return (
    <NameText variant={variant} isCompact style={styles.nameTitle} {...textProps}>
      {name}
    </NameText>
  );
}

const useColorStyles = createStyleHook(({text, textMuted, onAccent, tones}) => ({
  default: {color: text},
  muted: {color: textMuted},
  onAccent: {color: onAccent},
  accent: {color: tones.accent.text},
  neutral: {color: tones.neutral.text},
  low: {color: tones.low.text},
  medium: {color: tones.medium.text},
  high: {color: tones.high.text},
  critical: {color: tones.critical.text},
}));

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: {flexShrink: 1},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  numeric: {fontVariant: ['tabular-nums']},
  flexible: {flex: 1},
  nameTitle: {lineHeight: TYPOGRAPHY.monoTitle.lineHeight},
});
