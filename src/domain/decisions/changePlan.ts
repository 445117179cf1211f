import type {Change, Decision, Disposition} from '../schemas';
import {compareCodeUnits} from '../text';
import {createEntityLookup} from '../workspace/workspaceData';
import type {EntityLookup, ResidentData} from '../workspace/workspaceData';
import {findChangeBlocker} from './changeBlockers';
import type {ChangeBlocker} from './changeBlockers';
import {findCoveringDecision, listDecisionChanges} from './decisionCoverage';
import {listGroupChanges, listTopicChanges} from './entityChanges';

export type PlannedChange = Change & {
  entityName: string;
  disposition: Disposition | 'undecided';
  /** The owner of `decision`; empty for an undecided change. */
  owner: string;
  /** The latest decision that covers the change. */
  decision: Decision | null;
  /** Null when the change may run. */
  exclusion: ChangeBlocker | 'rejected' | null;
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

/**
 * Returns every proposed change that is not yet applied: topics by name, then groups by group id,
 * each in field order.
 */
export function buildChangePlan(data: ResidentData): PlannedChange[] {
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
      exclusion: blocker ?? (decision?.disposition === 'rejected' ? 'rejected' : null),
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
  return change.disposition === 'accepted' && change.exclusion === null;
}
