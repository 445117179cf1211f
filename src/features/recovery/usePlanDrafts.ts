import {useState} from 'react';
import {getPlanValues, listChangedFields} from '../../domain/recovery/planValues';
import type {PlanValues} from '../../domain/recovery/planValues';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {findLinkedTopic} from '../../domain/workspace/workspaceData';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {formatList} from '../../presentation/formatting';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';

export type PlanDrafts = {
  /** Returns the stored proposal with the unsaved edits applied. */
  getDraft: (group: ConsumerGroup, topic: Topic) => PlanValues;
  setDraft: (group: ConsumerGroup, topic: Topic, plan: RecoveryPlan) => void;
  hasUnsavedEdits: (group: ConsumerGroup, topic: Topic) => boolean;
  /** Removes the edits that `savedPlan` contains. Edits made during the save remain. */
  clearSavedEdits: (group: ConsumerGroup, savedPlan: RecoveryPlan) => void;
};

/** Only edited fields are kept, so that the others follow changes made on other screens. */
type PlanEdits = Partial<RecoveryPlan>;

function extractEdits(plan: RecoveryPlan, savedValues: PlanValues): PlanEdits {
  return Object.fromEntries(
    listChangedFields(plan, savedValues).map(field => [field, plan[field]]),
  );
}

/** Keeps the unsaved plan of every group, and asks before closing the workspace discards one. */
export function usePlanDrafts(lookup: EntityLookup): PlanDrafts {
  const [editsByRecordId, setEditsByRecordId] = useState(new Map<string, PlanEdits>());

  function getDraft(group: ConsumerGroup, topic: Topic): PlanValues {
    const draft = {...getPlanValues(group, topic, 'proposed'), ...editsByRecordId.get(group.id)};
    return {...draft, partitionCount: Math.max(draft.partitionCount, topic.partitions)};
  }

  function setDraft(group: ConsumerGroup, topic: Topic, plan: RecoveryPlan): void {
    const edits = extractEdits(plan, getPlanValues(group, topic, 'proposed'));
    setEditsByRecordId(previous => new Map(previous).set(group.id, edits));
  }

  function hasUnsavedEdits(group: ConsumerGroup, topic: Topic): boolean {
    return (
      listChangedFields(getDraft(group, topic), getPlanValues(group, topic, 'proposed')).length > 0
    );
  }

  function clearSavedEdits(group: ConsumerGroup, savedPlan: RecoveryPlan): void {
    setEditsByRecordId(previous => {
      const edits = extractEdits({...savedPlan, ...previous.get(group.id)}, savedPlan);
      return new Map(previous).set(group.id, edits);
    });
  }

  const unsavedGroupIds = Array.from(editsByRecordId.keys()).flatMap(recordId => {
    const group = lookup.getGroup(recordId);
    const topic = group && findLinkedTopic(group, lookup);
    return group && topic && hasUnsavedEdits(group, topic) ? [group.groupId] : [];
  });
  useDiscardConfirmation(
    unsavedGroupIds.length > 0,
    `Your recovery plan for ${formatList(unsavedGroupIds)} has not been saved.`,
  );

  return {getDraft, setDraft, hasUnsavedEdits, clearSavedEdits};
}
