import {listDecisionStates} from '../../domain/decisions/changeStatus';
import type {ChangeState, ChangeStatus} from '../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../domain/decisions/decisionLookup';
import {isEntityRemoved} from '../../domain/decisions/entities';
import type {ChangedEntityType, Decision} from '../../domain/schemas';
import type {Tone} from '../palette';
import {CHANGE_BLOCKER_DETAILS} from './changeText';

export const ENTITY_TYPE_LABELS: Record<ChangedEntityType, string> = {
  topic: 'Topic',
  group: 'Group',
  cluster: 'Cluster',
};

export type StatusText = {label: string; tone: Tone};

export const STATUS_TEXTS: Record<ChangeStatus, StatusText> = {
  undecided: {label: 'Undecided', tone: 'neutral'},
  proposed: {label: 'Proposed', tone: 'accent'},
  deferred: {label: 'Deferred', tone: 'medium'},
  accepted: {label: 'Accepted', tone: 'low'},
  rejected: {label: 'Rejected', tone: 'neutral'},
  excluded: {label: 'Excluded', tone: 'critical'},
  applied: {label: 'Applied', tone: 'neutral'},
  outdated: {label: 'Changed since approval', tone: 'high'},
  withdrawn: {label: 'Withdrawn', tone: 'neutral'},
  superseded: {label: 'Superseded', tone: 'medium'},
  entityRemoved: {label: 'Entity removed', tone: 'neutral'},
};

const REJECTED_STATUS_TEXTS: Partial<Record<ChangeStatus, StatusText>> = {
  applied: {label: 'Applied despite rejection', tone: 'high'},
  outdated: {label: 'Changed since rejection', tone: 'neutral'},
};

export function getStatusText({status, decision}: ChangeState): StatusText {
  const rejectedText = decision?.disposition === 'rejected' && REJECTED_STATUS_TEXTS[status];
  return rejectedText || STATUS_TEXTS[status];
}

export type StatusSummary = StatusText & {status: ChangeStatus};

/**
 * Returns each status among the changes of `decision` that differs from its disposition. The
 * label counts the changes when it does not apply to all: "Applied: 1 of 2".
 */
export function summarizeDecisionStatuses(
  decision: Decision,
  lookup: DecisionLookup,
): StatusSummary[] {
  const states = listDecisionStates(decision, lookup);
  const summaries = new Map<ChangeStatus, StatusSummary>();
  for (const state of states) {
    const {label, tone} = getStatusText(state);
    const count = states.filter(({status}) => status === state.status).length;
    const countText = count === states.length ? '' : `: ${count} of ${states.length}`;
    summaries.set(state.status, {status: state.status, label: label + countText, tone});
  }
  summaries.delete(decision.disposition);
  if (isEntityRemoved(decision, lookup)) {
    summaries.set('entityRemoved', {status: 'entityRemoved', ...STATUS_TEXTS.entityRemoved});
  }
  return Array.from(summaries.values());
}

/** Returns the cause or time of a status, as a sentence without its period. */
export function describeStatusDetail(
  {blocker, outcome}: ChangeState,
  formatTime: (timestamp: string) => string,
): string | null {
  if (outcome === null) {
    return blocker && CHANGE_BLOCKER_DETAILS[blocker].label;
  }
  if (outcome.kind === 'superseded') {
    return `By “${outcome.decisionTitle}”`;
  }
  if (outcome.kind === 'applied' && outcome.liftedAt !== null) {
    return `Lifted ${formatTime(outcome.liftedAt)}`;
  }
  return outcome.occurredAt && formatTime(outcome.occurredAt);
}
