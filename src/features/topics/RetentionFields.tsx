import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {Text} from '../../ui/controls/Text';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {ROW_PADDING} from '../../ui/forms/ValueColumns';
import {Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import type {TopicFormValues} from './topicForm';

const RETENTION_MODES = [
  {value: 'limited', label: 'Time limit'},
  {value: 'unlimited', label: 'Unlimited'},
  {value: 'compacted', label: 'Compact'},
] as const;

export function RetentionFields(): ReactNode {
  const {getFieldState, resetField} = useFormContext<TopicFormValues>();
  const {field} = useController<TopicFormValues, 'retentionMode'>({name: 'retentionMode'});
  const isLimited = field.value === 'limited';

  function selectMode(mode: TopicFormValues['retentionMode']): void {
    // An error in the hidden hours input would block Save with no visible cause.
    if (getFieldState('retentionHours').invalid) {
      resetField('retentionHours');
    }
    field.onChange(mode);
  }

  return (
    <>
      {isLimited ? (
        <NumberFieldRow
          name="retentionHours"
          label="Retention"
          kind="decimal"
          unit="hours"
          placeholder="Unknown"
        />
      ) : (
        <Row justify="space-between" gap="sm" style={styles.summary}>
          <Text>Retention</Text>
          <Text color="muted">
            {field.value === 'unlimited' ? 'Never deleted' : 'Latest value per key'}
          </Text>
        </Row>
      )}
      <View style={styles.modes}>
        <SegmentedControl
          label="Retention mode"
          options={RETENTION_MODES}
          value={field.value}
          onChange={selectMode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {minHeight: 62, paddingHorizontal: ROW_PADDING},
  modes: {paddingHorizontal: ROW_PADDING, paddingBottom: SPACING.md},
});
