import type {ReactNode} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {FieldError} from '../fields';
import {Input} from '../Input';
import type {InputProps} from '../Input';
import {Column, Row} from '../layout';
import {Text} from '../Text';
import {SPACING, useIsLargeText} from '../theme';

type NumberFieldRowProps = {
  /** Field name in the enclosing `FormProvider`. */
  name: string;
  /** Adds a second input, for the proposed value. */
  proposedName?: string;
  label: string;
  kind: 'integer' | 'decimal';
  unit?: string;
  placeholder?: string;
  hint?: string;
  /** An error on the proposed value that does not block Save. */
  proposalError?: string;
};

/** One row of a `CardList`: a label beside one or two number inputs. */
export function NumberFieldRow({
  name,
  proposedName,
  label,
  kind,
  unit,
  placeholder,
  hint,
  proposalError,
}: NumberFieldRowProps): ReactNode {
  const {errors} = useFormState<Record<string, string>>();
  const hasProposal = proposedName !== undefined;
  return (
    <Column gap="xs" style={styles.row}>
      <ValueColumns label={label} detail={hasProposal ? unit : undefined}>
        <FormNumberInput
          name={name}
          label={label}
          kind={kind}
          unit={hasProposal ? undefined : unit}
          placeholder={placeholder}
        />
        {hasProposal && (
          <FormNumberInput
            name={proposedName}
            label={`Proposed ${label.toLowerCase()}`}
            kind={kind}
            placeholder="Same"
            hasError={proposalError !== undefined}
          />
        )}
      </ValueColumns>
      <FieldError message={errors[name]?.message} />
      {hasProposal && <FieldError message={errors[proposedName]?.message ?? proposalError} />}
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

function FormNumberInput({name, hasError, ...inputProps}: InputProps & {name: string}): ReactNode {
  const {field, fieldState} = useController<Record<string, string>>({name});
  return (
    <Input
      {...inputProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      hasError={hasError || fieldState.invalid}
      style={styles.input}
    />
  );
}

type ValueColumnsProps = {label: string; detail?: string; children: ReactNode};

function ValueColumns({label, detail, children}: ValueColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" isWrapping={isLargeText}>
      <Column style={isLargeText ? styles.fullWidth : styles.label}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Row gap="sm" style={isLargeText ? styles.fullWidth : styles.values}>
        {children}
      </Row>
    </Row>
  );
}

type DerivedValueRowProps = {label: string; currentText: string; proposedText: string};

/** A read-only row that lines up with the inputs of a `NumberFieldRow`. */
export function DerivedValueRow({
  label,
  currentText,
  proposedText,
}: DerivedValueRowProps): ReactNode {
  const isChanged = proposedText !== currentText;
  return (
    <Column accessible style={styles.derivedRow}>
      <ValueColumns label={label}>
        <Text variant="secondary" align="right" isNumeric isFlexible>
          {currentText}
        </Text>
        <Text
          variant={isChanged ? 'secondaryStrong' : 'secondary'}
          color={isChanged ? 'default' : 'muted'}
          align="right"
          isNumeric
          isFlexible
        >
          {isChanged ? proposedText : 'Same'}
        </Text>
      </ValueColumns>
    </Column>
  );
}

/** A section whose title row also has the "Current" and "Proposed" column headings. */
export function ProposalSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column>
      <Row gap="sm" style={styles.headings}>
        <Text
          role="heading"
          variant="secondaryStrong"
          color="muted"
          isCompact
          isFlexible
          style={styles.title}
        >
          {title}
        </Text>
        <Row aria-hidden gap="sm" style={styles.values}>
          {['Current', 'Proposed'].map(heading => (
            <Text
              key={heading}
              variant="secondaryStrong"
              color="muted"
              align="right"
              isCompact
              isFlexible
            >
              {heading}
            </Text>
          ))}
        </Row>
      </Row>
      {children}
    </Column>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  row: {paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.sm},
  derivedRow: {paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md},
  headings: {minHeight: 32, paddingHorizontal: ROW_PADDING + 1},
  title: {marginLeft: SPACING.xs - ROW_PADDING - 1},
  label: {flex: 1},
  values: {width: '62%', maxWidth: 184},
  fullWidth: {width: '100%'},
  input: {flex: 1},
});
