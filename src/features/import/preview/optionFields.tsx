import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ImportMode} from '../../../importers/plan/types';
import {formatCount} from '../../../presentation/formatting';
import {SegmentedControl} from '../../../ui/controls/SegmentedControl';
import {MutedText} from '../../../ui/controls/Text';
import {TextField} from '../../../ui/forms/fields';
import type {TextFieldProps} from '../../../ui/forms/fields';
import {Card} from '../../../ui/layout/Card';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {SPACING} from '../../../ui/theme';
import {formatNames} from '../importText';

const MODE_OPTIONS = [
  {value: 'merge', label: 'Merge'},
  {value: 'replace', label: 'Replace'},
] as const;

type QuestionProps = Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;

export function GroupIdField(props: QuestionProps): ReactNode {
  return (
    <TextField
      label="Group id"
      hint="This output does not name the group."
      kind="code"
      {...props}
    />
  );
}

export function IntervalField(props: QuestionProps): ReactNode {
  return (
    <TextField
      label="Time between the two snapshots"
      hint="Timestamps are missing. Leave this empty to import the lag without rates."
      kind="integer"
      unit="seconds"
      {...props}
    />
  );
}

type MissingTopicsFieldProps = {
  names: readonly string[];
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function MissingTopicsField({names, ...checkboxProps}: MissingTopicsFieldProps): ReactNode {
  const description = checkboxProps.isChecked
    ? `${formatNames(names)}, with the partitions that the groups report.`
    : 'A group without its topic is unlinked and left out of Recovery.';
  return (
    <Card>
      <CheckboxRow
        title={`Create ${formatCount(names.length, 'missing topic')}`}
        description={description}
        {...checkboxProps}
      />
    </Card>
  );
}

export function OutcomeText({text}: {text: string}): ReactNode {
  return (
    <MutedText aria-live="polite" style={styles.outcome}>
      {text}
    </MutedText>
  );
}

type ModeFieldProps = {value: ImportMode; onChange: (mode: ImportMode) => void};

export function ModeField(props: ModeFieldProps): ReactNode {
  return <SegmentedControl label="Import mode" options={MODE_OPTIONS} {...props} />;
}

const styles = StyleSheet.create({outcome: {paddingHorizontal: SPACING.xs}});
