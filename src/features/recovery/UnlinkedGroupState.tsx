import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ConsumerGroup} from '../../domain/schemas';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import {ALERT_DETAILS} from '../../presentation/findings/findingLabels';
import {ALERT_STYLES} from '../../records/alertStyles';
import {Button} from '../../ui/controls/Button';
import {EmptyState} from '../../ui/layout/EmptyState';

type UnlinkedGroupStateProps = {
  group: ConsumerGroup;
  /** Undefined when the workspace has no linked group. */
  onOpenPicker: (() => void) | undefined;
};

export function UnlinkedGroupState({group, onOpenPicker}: UnlinkedGroupStateProps): ReactNode {
  const navigation = useAppNavigation();
  const [topicName] = listTopicNames(group);
  return (
    <EmptyState
      {...ALERT_STYLES.unlinkedTopic}
      title={ALERT_DETAILS.unlinkedTopic.label}
      message={`${group.groupId} reads ${topicName}, which is not in this workspace. Recovery needs its partition count.`}
    >
      <Button
        label="Add the topic"
        onPress={() => navigation.navigate('TopicEditor', {initialName: topicName})}
      />
      <Button
        label="Edit group"
        variant="secondary"
        onPress={() => navigation.navigate('GroupEditor', {recordId: group.id})}
      />
      {onOpenPicker && (
        <Button label="Choose another group" variant="text" onPress={onOpenPicker} />
      )}
    </EmptyState>
  );
}
