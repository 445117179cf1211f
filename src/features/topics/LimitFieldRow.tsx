import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import {Input} from '../../ui/controls/Input';
import {CaptionText, MutedText} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {FieldError} from '../../ui/forms/fields';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {ROW_PADDING, ValueColumns} from '../../ui/forms/ValueColumns';
import {Column} from '../../ui/layout/flex';
import {CheckboxMark} from '../../ui/layout/ListRow';
import {SPACING} from '../../ui/theme';
import {convertToField} from './scaledField';
import type {FieldUnit} from './scaledField';
import type {TopicFormValues} from './topicForm';
import {UnitSelector} from './UnitSelector';

const UNLIMITED_TEXT = String(UNLIMITED_RETENTION);

type LimitFieldName = 'timeLimit' | 'proposedTimeLimit' | 'sizeLimit' | 'proposedSizeLimit';

type LimitFieldRowProps = {
  label: string;
  name: LimitFieldName;
  proposedName: LimitFieldName;
  unitName: 'timeUnitSize' | 'sizeUnitSize';
  units: readonly FieldUnit[];
  /** In hours or bytes. */
  storedValue: number | null | undefined;
  storedProposedValue: number | null | undefined;
  hint: string | undefined;
};

/** A current and a proposed retention limit, with their unit. */
function UnmemoizedLimitFieldRow({
  label,
  name,
  proposedName,
  unitName,
  units,
  storedValue,
  storedProposedValue,
  hint,
}: LimitFieldRowProps): ReactNode {
  const {field: unitField} = useController<TopicFormValues, typeof unitName>({name: unitName});
  const columns = [
    {
      ...useController<TopicFormValues, LimitFieldName>({name}),
      label,
      placeholder: '–',
      stored: storedValue,
    },
    {
      ...useController<TopicFormValues, LimitFieldName>({name: proposedName}),
      label: `Proposed ${label.toLowerCase()}`,
      placeholder: 'Same',
      stored: storedProposedValue,
    },
  ];
  type LimitColumn = (typeof columns)[number];

  function formatStored({stored}: LimitColumn, unitSize: number): string {
    return formatFieldNumber(convertToField(stored, unitSize));
  }

  /** A stored value is converted, and a number that the user has just typed takes the new unit. */
  function selectUnit(unitSize: number): void {
    const previousUnitSize = unitField.value;
    unitField.onChange(unitSize);
    columns.forEach(column => {
      const isStored = column.field.value === formatStored(column, previousUnitSize);
      column.field.onChange(isStored ? formatStored(column, unitSize) : column.field.value);
    });
  }

  function toggleUnlimited(column: LimitColumn): void {
    const limitedText =
      column.stored === UNLIMITED_RETENTION ? '' : formatStored(column, unitField.value);
    column.field.onChange(column.field.value === UNLIMITED_TEXT ? limitedText : UNLIMITED_TEXT);
  }

  const unitSelector = (
    <UnitSelector
      label={label}
      options={units.map(unit => ({label: unit.label, value: unit.size}))}
      value={unitField.value}
      onChange={selectUnit}
    />
  );
  return (
    <Column style={styles.row}>
      <ValueColumns label={unitSelector}>
        {columns.map(({field, fieldState, ...column}) => (
          <Input
            key={field.name}
            ref={field.ref}
            label={column.label}
            kind="decimal"
            placeholder={field.value === UNLIMITED_TEXT ? '∞' : column.placeholder}
            value={field.value === UNLIMITED_TEXT ? '' : field.value}
            onChangeText={field.onChange}
            hasError={fieldState.invalid}
            style={styles.input}
          />
        ))}
      </ValueColumns>
      {columns.map(({field, fieldState}) => (
        <FieldError key={field.name} message={fieldState.error?.message} />
      ))}
      <ValueColumns label={<MutedText>Unlimited</MutedText>}>
        {columns.map(column => (
          <Touchable
            key={column.field.name}
            role="checkbox"
            aria-label={`Unlimited ${column.label.toLowerCase()}`}
            aria-checked={column.field.value === UNLIMITED_TEXT}
            onPress={() => toggleUnlimited(column)}
            style={styles.checkbox}
          >
            <CheckboxMark isChecked={column.field.value === UNLIMITED_TEXT} />
          </Touchable>
        ))}
      </ValueColumns>
      {hint !== undefined && <CaptionText style={styles.hint}>{hint}</CaptionText>}
    </Column>
  );
}

export const LimitFieldRow = memo(UnmemoizedLimitFieldRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: ROW_PADDING, paddingTop: SPACING.sm},
  input: {flex: 1},
  checkbox: {flex: 1, alignItems: 'flex-end', paddingRight: SPACING.md},
  hint: {paddingBottom: SPACING.md},
});
