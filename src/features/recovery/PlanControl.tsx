import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {parseTypedNumber} from '../../domain/parseNumber';
import type {PlanField} from '../../domain/recovery/planValues';
import {createCountSchema, createRateSchema} from '../../domain/schemas/fields';
import {Text} from '../../ui/controls/Text';
import {FieldError} from '../../ui/forms/fields';
import {formatFieldNumber} from '../../ui/forms/numberField';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useIsLargeText} from '../../ui/theme';
import {stepValue} from './controlScales';
import type {ControlScale} from './controlScales';
import {PlanSlider} from './PlanSlider';
import {formatPlanValue, PLAN_FIELD_DETAILS} from './planText';
import {Stepper} from './Stepper';

/** The text in the focused stepper. While it has an `error`, the plan has `initialValue`. */
export type TypedEntry = {field: PlanField; text: string; initialValue: number; error?: string};

type PlanControlProps = {
  field: PlanField;
  value: number;
  currentValue: number;
  scale: ControlScale;
  typedEntry: TypedEntry | null;
  onChange: (field: PlanField, value: number, isDragging?: boolean) => void;
  onTypedEntryChange: (entry: TypedEntry | null) => void;
};

function UnmemoizedPlanControl({
  field,
  value,
  currentValue,
  scale,
  typedEntry,
  onChange,
  onTypedEntryChange,
}: PlanControlProps): ReactNode {
  const {label, isRate} = PLAN_FIELD_DETAILS[field];
  const isLargeText = useIsLargeText();

  function changeText(text: string): void {
    const schema = isRate
      ? createRateSchema(label)
      : createCountSchema(label, scale.maximum, scale.minimum);
    const {data, error} = schema.safeParse(parseTypedNumber(text));
    const initialValue = typedEntry?.initialValue ?? value;
    onChange(field, data ?? initialValue);
    onTypedEntryChange({field, text, initialValue, error: error?.issues[0]?.message});
  }

  return (
    <Column style={styles.control}>
      <Row gap="sm" justify="space-between" isWrapping={isLargeText}>
        <Column style={styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="muted" isNumeric>
            Now {formatPlanValue(field, currentValue)}
          </Text>
        </Column>
        <Stepper
          label={label}
          text={typedEntry?.text ?? formatFieldNumber(Number(value.toFixed(2)))}
          inputMode={isRate ? 'decimal' : 'numeric'}
          hasError={typedEntry?.error !== undefined}
          canDecrease={value > scale.minimum}
          canIncrease={value < scale.maximum}
          onStep={direction => onChange(field, stepValue(scale, value, direction))}
          onChangeText={changeText}
          onBlur={() => onTypedEntryChange(null)}
        />
      </Row>
      {typedEntry?.error !== undefined && (
        <Column style={styles.error}>
          <FieldError message={typedEntry.error} />
        </Column>
      )}
      <PlanSlider
        field={field}
        value={value}
        scale={scale}
        onChange={(sliderValue, isDragging) => onChange(field, sliderValue, isDragging)}
      />
    </Column>
  );
}

export const PlanControl = memo(UnmemoizedPlanControl);

const styles = StyleSheet.create({
  control: {paddingHorizontal: SPACING.lg, paddingTop: 10},
  label: {flexShrink: 1},
  error: {paddingTop: SPACING.sm},
});
