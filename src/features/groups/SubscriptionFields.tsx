import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import type {UseFieldArrayReturn} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {ConsumerGroup} from '../../domain/schemas';
import {formatNumber} from '../../presentation/formatting';
import {usePagedItems} from '../../records/usePagedItems';
import type {WorkspaceQueries} from '../../store/types';
import {Button} from '../../ui/controls/Button';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {Banner} from '../../ui/layout/Banner';
import {CardList} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {CheckboxRow} from '../../ui/layout/ListRow';
import {Section} from '../../ui/layout/Section';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {SPACING} from '../../ui/theme';
import {EMPTY_SUBSCRIPTION_VALUES, hasMeasurements} from './groupForm';
import type {GroupFormValues} from './groupForm';
import {TopicField} from './TopicField';

export type SubscriptionArray = UseFieldArrayReturn<GroupFormValues, 'subscriptions'>;

type SubscriptionFieldsProps = {
  queries: WorkspaceQueries;
  storedGroup: ConsumerGroup | undefined;
  subscriptionArray: SubscriptionArray;
};

const INITIAL_TOPIC_COUNT = 4;

function SubscriptionSection({
  queries,
  storedGroup,
  subscriptionArray,
  index,
}: SubscriptionFieldsProps & {index: number}): ReactNode {
  const requestConfirmation = useConfirmation();
  const {control} = useFormContext<GroupFormValues>();
  const path = `subscriptions.${index}` as const;
  const topicName = useWatch({control, name: `${path}.topicName`});
  const {field: retiredField} = useController({control, name: `${path}.isRetired`});
  const {field: storedNameField} = useController({control, name: `${path}.storedTopicName`});
  const storedName = storedNameField.value;
  const isMeasured = hasMeasurements(
    storedGroup?.subscriptions.find(item => item.topicName === storedName),
  );
  const topicCount = subscriptionArray.fields.length;

  function requestRemoval(): void {
    const removeTopic = (): void => subscriptionArray.remove(index);
    if (isMeasured) {
      requestConfirmation({
        title: 'Remove this topic from the group?',
        message: `Saving then discards the group’s snapshots, stalls and per-partition values of ${storedName}.`,
        actions: [{label: 'Remove topic', variant: 'danger', onPress: removeTopic}],
      });
    } else {
      removeTopic();
    }
  }

  const nameFields = (
    <>
      <TopicField name={`${path}.topicName`} queries={queries} />
      {isMeasured && topicName?.trim() !== storedName && (
        <Banner
          tone="medium"
          title={`Keeps the values measured on ${storedName}`}
          message="If this is another topic, discard its snapshots, stalls and per-partition values."
          action={{label: 'Discard', onPress: () => storedNameField.onChange(null)}}
        />
      )}
    </>
  );
  if (topicCount === 1) {
    return nameFields;
  }
  return (
    <Section
      title={`Topic ${formatNumber(index + 1)} of ${formatNumber(topicCount)}`}
      action={{
        label: 'Remove',
        accessibilityLabel: `Remove topic ${index + 1}`,
        onPress: requestRemoval,
      }}
    >
      <CardList>
        <Column gap="sm" style={styles.name}>
          {nameFields}
        </Column>
        <NumberFieldRow
          name={`${path}.produceRate`}
          label="Produce rate"
          kind="decimal"
          unit="msgs/s"
          placeholder="Unknown"
        />
        <NumberFieldRow
          name={`${path}.lag`}
          label="Lag"
          kind="integer"
          unit="msgs"
          placeholder="Unknown"
        />
        <CheckboxRow
          title="No longer read"
          isChecked={retiredField.value}
          onChange={retiredField.onChange}
        />
      </CardList>
    </Section>
  );
}

/** With one topic, this is only its name: its lag and produce rate are among the group's values. */
export function SubscriptionFields(props: SubscriptionFieldsProps): ReactNode {
  const {fields, insert} = props.subscriptionArray;
  const {visibleItems, showMoreRow} = usePagedItems(fields, INITIAL_TOPIC_COUNT);
  // A topic that is added after the visible ones would be hidden.
  const insertionIndex = Math.min(
    fields.length,
    Math.max(INITIAL_TOPIC_COUNT, visibleItems.length) - 1,
  );
  return (
    <>
      {visibleItems.map((field, index) => (
        <SubscriptionSection key={field.id} {...props} index={index} />
      ))}
      {showMoreRow}
      <Button
        label="Add another topic"
        variant="secondary"
        icon={Plus}
        onPress={() => insert(insertionIndex, EMPTY_SUBSCRIPTION_VALUES)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
