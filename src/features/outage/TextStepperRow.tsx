import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Stepper} from '../../ui/controls/Stepper';
import {CaptionText, Text} from '../../ui/controls/Text';
import {FieldError} from '../../ui/forms/fields';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useIsLargeText} from '../../ui/theme';

type TextStepperRowProps = {
  label: string;
  caption: string;
  value: number;
  formatValue: (value: number) => string;
  /** Returns null for invalid text. */
  parseText: (text: string) => number | null;
  stepValue: (value: number, direction: 1 | -1) => number;
  errorMessage: string;
  onChange: (value: number) => void;
};

/** A stepper for a value that is not shown as a plain number. Invalid text leaves it unchanged. */
export function TextStepperRow({
  label,
  caption,
  value,
  formatValue,
  parseText,
  stepValue,
  errorMessage,
  onChange,
}: TextStepperRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [lastEntry, setLastEntry] = useState<{text: string; value: number} | null>(null);
  // A value from another source, such as a step, replaces the typed text.
  const typedText = lastEntry?.value === value ? lastEntry.text : null;
  const hasError = typedText !== null && parseText(typedText) === null;

  function changeText(text: string): void {
    const typedValue = parseText(text) ?? value;
    setLastEntry({text, value: typedValue});
    onChange(typedValue);
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm" justify="space-between" isWrapping={isLargeText}>
        <Column isFlexible={!isLargeText}>
          <Text variant="bodyStrong">{label}</Text>
          <CaptionText>{caption}</CaptionText>
        </Column>
        <Stepper
          label={label}
          text={typedText ?? formatValue(value)}
          inputMode="decimal"
          hasError={hasError}
          canDecrease={stepValue(value, -1) !== value}
          canIncrease={stepValue(value, 1) !== value}
          onStep={direction => onChange(stepValue(value, direction))}
          onChangeText={changeText}
          onBlur={() => setLastEntry(null)}
        />
      </Row>
      <FieldError message={hasError ? errorMessage : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
