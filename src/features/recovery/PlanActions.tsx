import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import type {Topic} from '../../domain/schemas';
import {formatCount, formatOptionalNumber} from '../../presentation/formatting';
import {saveRecoveryPlan} from '../../store/commands/saveRecoveryPlan';
import {useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {showSuccessToast} from '../../ui/overlays/toast';
import {useIsLargeText} from '../../ui/theme';
import {describeOtherGroups} from './planText';

type PlanActionsProps = {
  recordId: string;
  topic: Topic;
  plan: RecoveryPlan;
  otherGroupIds: readonly string[];
  hasUnsavedEdits: boolean;
  isDisabled: boolean;
  onSaved: (plan: RecoveryPlan) => void;
};

/** The topic's proposal may serve its capacity or another group. Raising it takes nothing away. */
function discardsPartitionProposal(topic: Topic, partitionCount: number): boolean {
  return hasPartitionDecrease(topic)
    ? partitionCount > topic.partitions
    : topic.proposedPartitions !== null && partitionCount < topic.proposedPartitions;
}

export function PlanActions({
  recordId,
  topic,
  plan,
  otherGroupIds,
  hasUnsavedEdits,
  isDisabled,
  onSaved,
}: PlanActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();

  const {runAction: savePlan, isPending} = useAsyncAction(
    'Could not save the plan',
    async (onSuccess?: () => void) => {
      await saveRecoveryPlan(store, recordId, plan);
      onSaved(plan);
      showSuccessToast('Saved as proposed', describeOtherGroups(otherGroupIds));
      onSuccess?.();
    },
  );

  function requestSave(onSuccess?: () => void): void {
    Keyboard.dismiss();
    if (!discardsPartitionProposal(topic, plan.partitionCount)) {
      savePlan(onSuccess);
      return;
    }
    const sentences = [
      `The proposed partition count of ${topic.name} is ${formatOptionalNumber(topic.proposedPartitions)}.`,
      `This plan has ${formatCount(plan.partitionCount, 'partition')}.`,
      describeOtherGroups(otherGroupIds),
    ];
    requestConfirmation({
      title: 'Replace the topic’s proposal?',
      message: sentences.join(' ').trim(),
      actions: [{label: 'Replace and save', onPress: () => savePlan(onSuccess)}],
    });
  }

  function openDecisionEditor(): void {
    if (navigation.isFocused()) {
      navigation.navigate('DecisionEditor', {entity: {entityType: 'group', entityId: recordId}});
    }
  }

  return (
    <ButtonRow>
      <Button
        label="Log decision"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={hasUnsavedEdits ? () => requestSave(openDecisionEditor) : openDecisionEditor}
      />
      <Button
        label={isLargeText ? 'Save' : 'Save as proposed'}
        accessibilityLabel="Save as proposed"
        isDisabled={isDisabled || isPending}
        onPress={hasUnsavedEdits ? requestSave : () => showSuccessToast('No unsaved changes')}
      />
    </ButtonRow>
  );
}
