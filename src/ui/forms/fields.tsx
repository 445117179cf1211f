import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {Icon} from '../controls/Icon';
import {Input} from '../controls/Input';
import type {InputProps} from '../controls/Input';
import {MutedText, Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Column} from '../layout/flex';
import {createStyleHook, createSurfaceStyle, RADIUS, SPACING} from '../theme';

export function FieldError({message}: {message: string | undefined}): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <Text role="alert" variant="secondary" color="critical">
        {message}
      </Text>
    )
  );
}

type FieldProps = {label: string; error?: string; hint?: string};

/** Puts a visible label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      <Text variant="secondaryStrong" color="muted" style={styles.label}>
        {label}
      </Text>
      {children}
      {(error ?? hint) !== undefined && (
        <Column style={styles.message}>
          {error === undefined ? <MutedText>{hint}</MutedText> : <FieldError message={error} />}
        </Column>
      )}
    </Column>
  );
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'hasError'>;

export function TextField({error, hint, ...inputProps}: TextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={error} hint={hint}>
      <Input {...inputProps} hasError={error !== undefined} />
    </Field>
  );
}

type SelectButtonProps = {
  /** The accessible name is "`label`: `value`". */
  label: string;
  value: string | null;
  placeholder?: string;
  /** Renders `value` as a topic name, group id or column name. */
  isName?: boolean;
  hasError?: boolean;
  onPress: () => void;
};

/** The closed state of a dropdown. `onPress` opens a `PickerSheet`. */
export function SelectButton({
  label,
  value,
  placeholder = 'Choose',
  isName = false,
  hasError = false,
  onPress,
}: SelectButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={() => onPress()}
      style={[styles.select, hasError && styles.invalidSelect]}
    >
      <Text
        variant={isName && value !== null ? 'mono' : 'body'}
        color={value === null ? 'muted' : 'default'}
        numberOfLines={1}
        ellipsizeMode="middle"
        isFlexible
      >
        {value ?? placeholder}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  label: {paddingHorizontal: SPACING.xs, paddingVertical: 7},
  message: {paddingHorizontal: SPACING.xs, paddingTop: 6},
  select: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    ...createSurfaceStyle(colors, RADIUS.control),
  },
  invalidSelect: {borderWidth: 2, borderColor: colors.tones.critical.fill},
}));
