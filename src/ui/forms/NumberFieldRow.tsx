import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Input} from '../controls/Input';
import type {InputProps} from '../controls/Input';
import {CaptionText, Text} from '../controls/Text';
import {Column} from '../layout/flex';
import {SPACING} from '../theme';
import {FieldError} from './fields';
import {ROW_PADDING, ValueColumns} from './ValueColumns';

type NumberFieldRowProps = {
  /** Field name in the enclosing `FormProvider`. */
  name: string;
  /** Adds a second input, for the proposed value. */
  proposedName?: string;
  /** A field whose error depends on this value. It is validated after each change of it. */
  dependentName?: string;
  label: string;
  /** Replaces the visible label. */
  labelControl?: ReactNode;
  kind: 'integer' | 'decimal';
  unit?: string;
  placeholder?: string;
  hint?: string;
  /** An error on the proposed value that does not block Save. */
  proposalError?: string;
};

/** One row of a `CardList`: a label beside one or two number inputs. */
function UnmemoizedNumberFieldRow({
  name,
  proposedName,
  dependentName,
  label,
  labelControl,
  kind,
  unit,
  placeholder,
  hint,
  proposalError,
}: NumberFieldRowProps): ReactNode {
  const {
    field,
    fieldState: {error},
  } = useController<Record<string, string>>({name, rules: {deps: dependentName}});
  const hasProposal = proposedName !== undefined;
  const labelContent =
    hasProposal && unit !== undefined ? (
      <>
        <Text>{label}</Text>
        <CaptionText>{unit}</CaptionText>
      </>
    ) : (
      label
    );
  return (
    <Column gap="xs" style={styles.row}>
      <ValueColumns label={labelControl ?? labelContent}>
        <Input
          ref={field.ref}
          label={label}
          kind={kind}
          unit={hasProposal ? undefined : unit}
          placeholder={placeholder}
          value={field.value}
          onChangeText={field.onChange}
          hasError={error !== undefined}
          style={styles.input}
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
      <FieldError message={error?.message} />
      {hasProposal && <ProposalError name={proposedName} fallbackMessage={proposalError} />}
      {hint !== undefined && !error && <CaptionText>{hint}</CaptionText>}
    </Column>
  );
}

export const NumberFieldRow = memo(UnmemoizedNumberFieldRow);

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

type ProposalErrorProps = {name: string; fallbackMessage: string | undefined};

function ProposalError({name, fallbackMessage}: ProposalErrorProps): ReactNode {
  const {errors} = useFormState<Record<string, string>>({name});
  return <FieldError message={errors[name]?.message ?? fallbackMessage} />;
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.sm},
  input: {flex: 1},
});
