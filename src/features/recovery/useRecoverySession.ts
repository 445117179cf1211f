import {useMemo, useState} from 'react';
import {estimateRecovery} from '../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {getProposedPlan, listChangedFields} from '../../domain/recovery/recoveryPlan';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import type {Workload} from '../../domain/recovery/workload';
import type {ConsumerGroup} from '../../domain/schemas';
import type {WorkspaceQueries} from '../../store/types';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {createDragPreview} from './dragPreview';
import type {DragPreview} from './dragPreview';
import {hasUnsavedEdits} from './usePlanDrafts';
import type {PlanDrafts} from './usePlanDrafts';
import {useWorkload} from './useWorkload';

/** What the result card and every segment share for the selected group. */
export type RecoverySession = {
  queries: WorkspaceQueries;
  workload: Workload;
  currentEstimate: RecoveryEstimate;
  /** Of the stored proposal with the unsaved edits. It is `currentEstimate` without either. */
  estimate: RecoveryEstimate;
  isUnsaved: boolean;
  /** Null when none of the group's topics has a daily curve. */
  setFollowsCurve: ((followsCurve: boolean) => void) | null;
  dragPreview: DragPreview;
  changePlan: (changes: Partial<RecoveryPlan>) => void;
  /** Shows `changes` in the result without storing them. Null ends that. */
  previewPlan: (changes: Partial<RecoveryPlan> | null) => void;
};

export function useRecoverySession(
  group: ConsumerGroup,
  queries: WorkspaceQueries,
  drafts: PlanDrafts,
): RecoverySession {
  const [dragPreview] = useState(createDragPreview);
  const {workload, setFollowsCurve} = useWorkload(group, queries);
  const currentEstimate = useMemo(
    () => estimateRecovery(workload, workload.currentPlan),
    [workload],
  );
  const savedPlan = useMemo(() => getProposedPlan(workload), [workload]);
  const edits = drafts.getEdits(group.id);
  const estimate = useMemo(() => {
    const plan = {...savedPlan, ...edits};
    return listChangedFields(plan, workload.currentPlan).length === 0
      ? currentEstimate
      : estimateRecovery(workload, plan);
  }, [workload, currentEstimate, savedPlan, edits]);

  const changePlan = useStableCallback((changes: Partial<RecoveryPlan>) =>
    drafts.setDraft(group.id, {...estimate.plan, ...changes}, savedPlan),
  );
  const previewPlan = useStableCallback((changes: Partial<RecoveryPlan> | null) =>
    dragPreview.setEstimate(changes && estimateRecovery(workload, {...estimate.plan, ...changes})),
  );
  return useMemo(
    () => ({
      queries,
      workload,
      currentEstimate,
      estimate,
      isUnsaved: hasUnsavedEdits(estimate.plan, savedPlan),
      setFollowsCurve,
      dragPreview,
      changePlan,
      previewPlan,
    }),
    [
      queries,
      workload,
      currentEstimate,
      estimate,
      savedPlan,
      setFollowsCurve,
      dragPreview,
      changePlan,
      previewPlan,
    ],
  );
}
