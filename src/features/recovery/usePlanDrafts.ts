import {useMemo, useState} from 'react';
import {getProposedPlan, listChangedFields} from '../../domain/recovery/recoveryPlan';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import {createWorkload} from '../../domain/recovery/workload';
import {formatList} from '../../presentation/formatting';
import type {WorkspaceQueries} from '../../store/types';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';

/** Only edited fields are kept, so that the others follow changes made on other screens. */
export type PlanEdits = Partial<RecoveryPlan>;

export type PlanDrafts = {
  getEdits: (recordId: string) => PlanEdits | undefined;
  setDraft: (recordId: string, plan: RecoveryPlan, savedPlan: RecoveryPlan) => void;
  /** Removes the edits that `savedPlan` contains. Edits made during the save remain. */
  clearSavedEdits: (recordId: string, savedPlan: RecoveryPlan) => void;
};

function extractEdits(plan: RecoveryPlan, savedPlan: RecoveryPlan): PlanEdits {
  const fields = listChangedFields(plan, savedPlan);
  const isProduceRateExpected = plan.isProduceRateExpected && fields.includes('produceRate');
  return {...Object.fromEntries(fields.map(field => [field, plan[field]])), isProduceRateExpected};
}

/** A replaced consumer and an expected rate change no setting, so they have nothing to save. */
export function hasUnsavedEdits(plan: RecoveryPlan, savedPlan: RecoveryPlan): boolean {
  return listChangedFields(plan, savedPlan).some(
    field =>
      field !== 'replacesSlowConsumers' && !(field === 'produceRate' && plan.isProduceRateExpected),
  );
}

/** Keeps the unsaved plan of every group, and asks before closing the workspace discards one. */
export function usePlanDrafts(queries: WorkspaceQueries): PlanDrafts {
  const [editsByRecordId, setEditsByRecordId] = useState(new Map<string, PlanEdits>());

  const unsavedGroupIds = useMemo(
    () =>
      Array.from(editsByRecordId).flatMap(([recordId, edits]) => {
        const group = queries.getGroup(recordId);
        const savedPlan =
          group && getProposedPlan(createWorkload(group, queries, queries.getAssumptions()));
        return savedPlan && hasUnsavedEdits({...savedPlan, ...edits}, savedPlan)
          ? group.groupId
          : [];
      }),
    [editsByRecordId, queries],
  );
  useDiscardConfirmation(
    unsavedGroupIds.length > 0,
    `Your recovery plan for ${formatList(unsavedGroupIds)} has not been saved.`,
  );

  return {
    getEdits: recordId => editsByRecordId.get(recordId),
    setDraft(recordId, plan, savedPlan) {
      setEditsByRecordId(previous =>
        new Map(previous).set(recordId, extractEdits(plan, savedPlan)),
      );
    },
    clearSavedEdits(recordId, savedPlan) {
      setEditsByRecordId(previous => {
        const plan = {...savedPlan, ...previous.get(recordId)};
        return new Map(previous).set(
          recordId,
          extractEdits(plan, {...savedPlan, replacesSlowConsumers: false}),
        );
      });
    },
  };
}
