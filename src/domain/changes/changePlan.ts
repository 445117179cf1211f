import {findCoveringDecision, listDecisionChanges} from '../decisions/decisionCoverage';
import type {Change, Decision, Disposition} from '../schemas';
import {compareCodeUnits} from '../text';
import {createEntityLookup} from '../workspaceData';
import type {EntityLookup, WorkspaceData} from '../workspaceData';
import {CHANGE_BLOCKER_DETAILS, findChangeBlocker} from './changeBlockers';
import type {ChangeBlocker} from './changeBlockers';
import {listGroupChanges, listTopicChanges} from './entityChanges';

export type PlannedChange = Change & {
  entityName: string;
  disposition: Disposition | 'undecided';
  /** The owner of `decision`; empty for an undecided change. */
  owner: string;
  /** The latest decision that covers the change. */
  decision: Decision | null;
  /** User-visible text without a final period. Null when the change may run. */
  exclusionReason: string | null;
};

/** Maps the id of each entity to the decisions that include one of its changes. */
function indexDecisionsByChangedEntity(
  decisions: readonly Decision[],
  lookup: EntityLookup,
): Map<string, Decision[]> {
  const decisionsByEntityId = new Map<string, Decision[]>();
  for (const decision of decisions) {
    const entityIds = new Set(listDecisionChanges(decision, lookup).map(({entityId}) => entityId));
    entityIds.forEach(entityId => {
      const entityDecisions = decisionsByEntityId.get(entityId) ?? [];
      entityDecisions.push(decision);
      decisionsByEntityId.set(entityId, entityDecisions);
    });
  }
  return decisionsByEntityId;
}

function getExclusionReason(
  blocker: ChangeBlocker | null,
  decision: Decision | null,
): string | null {
  if (blocker !== null) {
    return CHANGE_BLOCKER_DETAILS[blocker].label;
  }
  return decision?.disposition === 'rejected' ? 'The change was rejected' : null;
}

/**
 * Returns every proposed change that is not yet applied: topics by name, then groups by group id,
 * each in field order.
 */
export function buildChangePlan(data: WorkspaceData): PlannedChange[] {
  const lookup = createEntityLookup(data);
  const decisionsByEntityId = indexDecisionsByChangedEntity(data.decisions, lookup);

  function planChange(
    change: Change,
    entityName: string,
    blocker: ChangeBlocker | null,
  ): PlannedChange {
    const candidates = decisionsByEntityId.get(change.entityId) ?? [];
    const decision = findCoveringDecision(change, candidates, lookup);
    return {
      entityType: change.entityType,
      entityId: change.entityId,
      field: change.field,
      currentValue: change.currentValue,
      proposedValue: change.proposedValue,
      entityName,
      disposition: decision?.disposition ?? 'undecided',
      owner: decision?.owner ?? '',
      decision,
      exclusionReason: getExclusionReason(blocker, decision),
    };
  }

  const topicChanges = data.topics.flatMap(topic =>
    listTopicChanges(topic).map(change =>
      planChange(change, topic.name, findChangeBlocker(change, topic)),
    ),
  );
  const groupChanges = data.groups.flatMap(group =>
    listGroupChanges(group).map(change => planChange(change, group.groupId, null)),
  );
  return topicChanges.sort(comparePlannedChanges).concat(groupChanges.sort(comparePlannedChanges));
}

function comparePlannedChanges(left: PlannedChange, right: PlannedChange): number {
  return (
    compareCodeUnits(left.entityName, right.entityName) || compareCodeUnits(left.field, right.field)
  );
}

/** Returns true for the changes that the runbook has commands for. */
export function isRunnableChange(change: PlannedChange): boolean {
  return change.disposition === 'accepted' && change.exclusionReason === null;
}
