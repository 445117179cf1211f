import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {attachUnits} from '../../domain/text';
import {Icon} from '../controls/Icon';
import type {IconComponent} from '../controls/Icon';
import {MutedText, NameText, Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {createStyleHook, SPACING} from '../theme';
import type {ForegroundColor} from '../theme';
import {Column, Row} from './flex';

type RowContentProps = {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Color of the title and the icon. */
  color?: ForegroundColor;
  /** Renders `title` as a topic name or group id. */
  isName?: boolean;
  /** A topic name or group id, on a line of its own below `title`. */
  entityName?: string;
  trailing?: ReactNode;
};

export function RowContent({
  title,
  description,
  icon,
  color,
  isName = false,
  entityName,
  trailing,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon icon={icon} color={color} />}
      <Column isFlexible>
        {isName ? (
          <NameText color={color}>{title}</NameText>
        ) : (
          <Text variant={description === undefined ? 'body' : 'bodyStrong'} color={color}>
            {title}
          </Text>
        )}
        {entityName !== undefined && <NameText variant="monoSmall">{entityName}</NameText>}
        {description !== undefined && <MutedText>{attachUnits(description)}</MutedText>}
      </Column>
      {trailing}
    </Row>
  );
}

/** A pressable row. `trailing` defaults to a chevron; pass null for none. */
export function ListRow({
  onPress,
  trailing = <Icon icon={ChevronRight} size={18} />,
  ...contentProps
}: RowContentProps & {onPress: () => void}): ReactNode {
  return (
    <Touchable
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps} trailing={trailing} />
    </Touchable>
  );
}

/** Decorative: the enclosing control has the checkbox role and state. */
export function CheckboxMark({isChecked}: {isChecked: boolean}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

type CheckboxRowProps = Omit<RowContentProps, 'trailing'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({isChecked, onChange, ...contentProps}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...contentProps} trailing={<CheckboxMark isChecked={isChecked} />} />
    </Touchable>
  );
}

type RadioRowProps = Pick<RowContentProps, 'title' | 'description'> & {
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a `radiogroup`. */
export function RadioRow({isSelected, onPress, ...contentProps}: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent
        {...contentProps}
        trailing={
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'muted'} />
        }
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: 10},
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: 7,
  },
  checkedCheckbox: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
