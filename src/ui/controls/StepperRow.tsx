import {memo, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {createCountSchema, createRateSchema} from '../../domain/schemas/fields';
import {formatNumber} from '../../presentation/formatting';
import {FieldError} from '../forms/fields';
import {createNumberFieldSchema, formatFieldNumber} from '../forms/numberField';
import {Column, Row} from '../layout/flex';
import {SPACING, useIsLargeText} from '../theme';
import {roundControlValue, stepValue} from './controlScale';
import type {ControlScale} from './controlScale';
import {Slider} from './Slider';
import {Stepper} from './Stepper';
import {CaptionText, Text} from './Text';

/** The text in the focused stepper. While it has an `error`, the value is `initialValue`. */
type TypedEntry = {text: string; value: number; initialValue: number; error?: string};

export type StepperRowProps = {
  label: string;
  /** The line below the label. A function receives the value, also during a drag. */
  caption?: string | ((value: number) => string);
  kind: 'integer' | 'decimal';
  /** Spoken after the slider's value. */
  unit?: string;
  value: number;
  scale: ControlScale;
  hasSlider?: boolean;
  onChange: (value: number) => void;
  /** Called at each step of a drag, and with null at its end. `onChange` gets only the last value. */
  onDrag?: (value: number | null) => void;
  /** Called when the typed text becomes invalid, and when it no longer is. */
  onErrorChange?: (hasError: boolean) => void;
};

/** One row of a `CardList`: a number that can be stepped, typed or dragged. */
function UnmemoizedStepperRow({
  label,
  caption,
  kind,
  unit = '',
  value,
  scale,
  hasSlider = true,
  onChange,
  onDrag,
  onErrorChange,
}: StepperRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const [lastEntry, setLastEntry] = useState<TypedEntry | null>(null);
  const shownValue = dragValue ?? value;
  // A value from another source, such as Reset, replaces the typed text.
  const entry = lastEntry?.value === shownValue ? lastEntry : null;
  const hasError = entry?.error !== undefined;

  useEffect(() => {
    if (!hasError) {
      return undefined;
    }
    onErrorChange?.(true);
    return () => onErrorChange?.(false);
  }, [hasError, onErrorChange]);

  function changeText(text: string): void {
    const schema =
      kind === 'integer'
        ? createCountSchema(label, scale.maximum, scale.minimum)
        : createRateSchema(label)
            .min(scale.minimum, `${label} must be at least ${formatNumber(scale.minimum)}.`)
            .max(scale.maximum, `${label} must be at most ${formatNumber(scale.maximum)}.`);
    const {data, error} = createNumberFieldSchema(schema).safeParse(text);
    const initialValue = entry?.initialValue ?? value;
    setLastEntry({
      text,
      value: data ?? initialValue,
      initialValue,
      error: error?.issues[0]?.message,
    });
    onChange(data ?? initialValue);
  }

  function changeValue(changedValue: number): void {
    setLastEntry(null);
    onChange(changedValue);
  }

  function trackDrag(draggedValue: number | null): void {
    setDragValue(draggedValue);
    onDrag?.(draggedValue);
  }

  return (
    <Column style={[styles.row, !hasSlider && styles.rowWithoutSlider]}>
      <Row gap="sm" justify="space-between" isWrapping={isLargeText}>
        <Column style={styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          {caption !== undefined && (
            <CaptionText isNumeric>
              {typeof caption === 'string' ? caption : caption(shownValue)}
            </CaptionText>
          )}
        </Column>
        <Stepper
          label={label}
          text={entry?.text ?? formatFieldNumber(roundControlValue(shownValue))}
          inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
          hasError={hasError}
          canDecrease={shownValue > scale.minimum}
          canIncrease={shownValue < scale.maximum}
          onStep={direction => changeValue(stepValue(scale, value, direction))}
          onChangeText={changeText}
          onBlur={() => setLastEntry(null)}
        />
      </Row>
      {hasError && (
        <Column style={styles.error}>
          <FieldError message={entry.error} />
        </Column>
      )}
      {hasSlider && (
        <Slider
          label={label}
          value={shownValue}
          valueText={`${formatNumber(shownValue, 4)} ${unit}`.trim()}
          scale={scale}
          onDrag={trackDrag}
          onChange={changeValue}
        />
      )}
    </Column>
  );
}

export const StepperRow = memo(UnmemoizedStepperRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingTop: 10},
  rowWithoutSlider: {paddingBottom: 10},
  label: {flexShrink: 1},
  error: {paddingTop: SPACING.sm},
});
