import {memo} from 'react';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {addOmittedChanges, listOmittedChanges} from '../../domain/recovery/omittedChanges';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import type {TopicWorkload} from '../../domain/recovery/recoveryTypes';
import {getProposedRetentionLimits} from '../../domain/recovery/retentionLimits';
import type {Change} from '../../domain/schemas';
import {attachUnits} from '../../domain/text';
import {listLinkedTopics} from '../../domain/workspace/subscriptions';
import {describeChangeInContext} from '../../presentation/decisions/changeText';
import {formatCount, formatOptionalNumber} from '../../presentation/formatting';
import {formatTopicNames} from '../../presentation/recovery/partitionText';
import {saveRecoveryPlan} from '../../store/commands/saveRecoveryPlan';
import {useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {showSuccessToast} from '../../ui/overlays/toast';
import {useIsLargeText} from '../../ui/theme';
import {describeOtherGroups} from './planNotices';
import type {RecoverySession} from './useRecoverySession';

type PlanActionsProps = {
  session: RecoverySession;
  isDisabled: boolean;
  /** Replaces Save as the primary action. */
  onShare: (() => void) | undefined;
  onSaved: (plan: RecoveryPlan) => void;
};

/** A topic's proposal may serve its capacity or another group. Raising it takes nothing away. */
function describeDiscardedProposal(
  {topic, retention}: TopicWorkload,
  plan: RecoveryPlan,
): string | null {
  if (topic === null) {
    return null;
  }
  const partitionCount = plan.partitionCounts.get(topic.id) ?? topic.partitions;
  const discardsPartitions = hasPartitionDecrease(topic)
    ? partitionCount > topic.partitions
    : partitionCount < (topic.proposedPartitions ?? 0);
  if (discardsPartitions) {
    return `The proposed partition count of ${topic.name} is ${formatOptionalNumber(topic.proposedPartitions)}. This plan has ${formatCount(partitionCount, 'partition')}.`;
  }
  const proposed = getProposedRetentionLimits(topic, retention);
  const planned = plan.retentionLimits.get(topic.id);
  return proposed && (proposed.hours !== planned?.hours || proposed.bytes !== planned.bytes)
    ? `${topic.name} has another proposed retention than this plan.`
    : null;
}

function describeOmittedChanges(changes: readonly Change[], groupRecordId: string): string {
  const lines = changes.map(
    change => `•\u00a0${attachUnits(describeChangeInContext(change, groupRecordId))}`,
  );
  return [
    `This plan leaves out ${formatCount(changes.length, 'accepted change')}:`,
    lines.join('\n'),
    'A withdrawn change leaves the runbook and needs a new decision.',
  ].join('\n\n');
}

function UnmemoizedPlanActions({
  session,
  isDisabled,
  onShare,
  onSaved,
}: PlanActionsProps): ReactNode {
  const {workload, estimate, queries, isUnsaved, changePlan} = session;
  const {group, topics} = workload;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();

  const {runAction: savePlan, isPending} = useAsyncAction(
    'Could not save the plan',
    async (plan: RecoveryPlan, onSuccess?: () => void) => {
      await saveRecoveryPlan(store, group.id, plan);
      onSaved(plan);
      showSuccessToast(
        'Saved as proposed',
        describeOtherGroups(group, listLinkedTopics(group, queries), queries),
      );
      onSuccess?.();
    },
  );

  function confirmReplacements(plan: RecoveryPlan, onSuccess?: () => void): void {
    const [firstTopic, ...otherTopics] = topics.filter(
      topic => describeDiscardedProposal(topic, plan) !== null,
    );
    if (!firstTopic?.topic) {
      savePlan(plan, onSuccess);
      return;
    }
    const sentences = [
      describeDiscardedProposal(firstTopic, plan),
      describeOtherGroups(group, [firstTopic.topic], queries),
      otherTopics.length > 0 &&
        `It also replaces the proposals of ${formatTopicNames(otherTopics.map(topic => topic.topicName))}.`,
    ];
    requestConfirmation({
      title: 'Replace the topic’s proposal?',
      message: sentences.filter(Boolean).join(' '),
      actions: [{label: 'Replace and save', onPress: () => savePlan(plan, onSuccess)}],
    });
  }

  function requestSave(onSuccess?: () => void): void {
    Keyboard.dismiss();
    const {plan} = estimate;
    const omittedChanges = listOmittedChanges(plan, workload, queries);
    if (omittedChanges.length === 0) {
      confirmReplacements(plan, onSuccess);
      return;
    }

    function keepOmittedChanges(): void {
      const combinedPlan = addOmittedChanges(plan, omittedChanges, workload);
      changePlan(combinedPlan);
      confirmReplacements(combinedPlan, onSuccess);
    }

    requestConfirmation({
      title: 'Keep what was accepted?',
      message: describeOmittedChanges(omittedChanges, group.id),
      actions: [
        {label: 'Keep and save', onPress: keepOmittedChanges},
        {
          label: 'Withdraw and save',
          variant: 'danger',
          onPress: () => confirmReplacements(plan, onSuccess),
        },
      ],
    });
  }

  function openDecisionEditor(): void {
    if (navigation.isFocused()) {
      navigation.navigate('DecisionEditor', {entity: {entityType: 'group', entityId: group.id}});
    }
  }

  return (
    <ButtonRow>
      <Button
        label="Log decision"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={isUnsaved ? () => requestSave(openDecisionEditor) : openDecisionEditor}
      />
      {onShare ? (
        <Button
          label={isLargeText ? 'Share' : 'Share summary'}
          accessibilityLabel="Share summary"
          onPress={onShare}
        />
      ) : (
        <Button
          label={isLargeText ? 'Save' : 'Save as proposed'}
          accessibilityLabel="Save as proposed"
          isDisabled={isDisabled || isPending}
          onPress={isUnsaved ? requestSave : () => showSuccessToast('No unsaved changes')}
        />
      )}
    </ButtonRow>
  );
}

export const PlanActions = memo(UnmemoizedPlanActions);
