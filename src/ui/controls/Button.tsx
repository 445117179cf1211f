import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyleHook, getForegroundColor, RADIUS, SPACING, useColors} from '../theme';
import type {ForegroundColor} from '../theme';
import {Icon} from './Icon';
import type {IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'default',
  danger: 'critical',
  text: 'accent',
} as const;

export type ButtonVariant = keyof typeof LABEL_COLORS;

/** `accessibilityLabel` replaces a `label` that is ambiguous out of context, such as "Apply". */
export type Action = {label: string; accessibilityLabel?: string; onPress: () => void};

export type ButtonProps = Action & {
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(colors, labelColor)} />
      ) : (
        icon && <Icon icon={icon} color={labelColor} />
      )}
      <Text variant="bodyStrong" color={labelColor} align="center" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

/** A compact text action inside a card, banner or section title. */
export function LinkButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'accent',
}: Action & {color?: ForegroundColor}): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      <Text variant="secondaryStrong" color={color} align="right" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'default',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.accentMuted},
  neutral: {backgroundColor: colors.surfaceMuted},
  danger: {backgroundColor: colors.tones.critical.background},
  text: {backgroundColor: 'transparent'},
  iconButton: {alignItems: 'center'},
}));
