import {groupByKeys} from '../groupByKey';
import type {ConsumerGroup, Decision, Topic} from '../schemas';
import {indexGroupsByTopicId} from '../workspace/subscriptions';
import {createEntityLookup} from '../workspace/workspaceData';
import type {EntityLookup, ResidentData} from '../workspace/workspaceData';

export interface DecisionLookup extends EntityLookup {
  listTopics(): readonly Topic[];
  listTopicGroups(topicId: string): readonly ConsumerGroup[];
  /** Returns the decisions that are linked to the entity or list one of its changes. */
  listEntityDecisions(entityId: string): readonly Decision[];
}

/** Returns the distinct ids of the linked entity and of the changed ones. */
export function listDecisionEntityIds({entityId, entries}: Decision): string[] {
  const entityIds = entityId === null ? [] : [entityId];
  entries.forEach(({change}) => {
    if (!entityIds.includes(change.entityId)) {
      entityIds.push(change.entityId);
    }
  });
  return entityIds;
}

export function indexDecisionsByEntity(decisions: readonly Decision[]): Map<string, Decision[]> {
  return groupByKeys(decisions, listDecisionEntityIds);
}

export function createDecisionLookup(
  data: Pick<ResidentData, 'topics' | 'groups' | 'clusters' | 'decisions'>,
): DecisionLookup {
  const decisionsByEntityId = indexDecisionsByEntity(data.decisions);
  const groupsByTopicId = indexGroupsByTopicId(data.groups);
  return {
    ...createEntityLookup(data),
    listTopics: () => data.topics,
    listTopicGroups: topicId => groupsByTopicId.get(topicId) ?? [],
    listEntityDecisions: entityId => decisionsByEntityId.get(entityId) ?? [],
  };
}
