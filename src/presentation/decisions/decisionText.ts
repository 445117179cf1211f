import type {DecisionStatus} from '../../domain/decisions/decisionStatus';
import type {Disposition} from '../../domain/schemas';

export const DISPOSITION_LABELS: Record<Disposition | 'undecided', string> = {
  proposed: 'Proposed',
  accepted: 'Accepted',
  rejected: 'Rejected',
  deferred: 'Deferred',
  undecided: 'Undecided',
};

/** The `current` status is not displayed, so its label is empty. */
export const DECISION_STATUS_LABELS: Record<DecisionStatus, string> = {
  current: '',
  entityRemoved: 'Entity removed',
  changedSinceApproval: 'Changed since approval',
  applied: 'Applied',
};
