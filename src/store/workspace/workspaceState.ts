import type {Finding} from '../../domain/findings/findings';
import {deriveFindings, rescoreFinding} from '../../domain/findings/workspaceFindings';
import {groupByKey} from '../../domain/groupByKey';
import {DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import type {
  Assumptions,
  ConsumerGroup,
  Decision,
  Evidence,
  ImportRecord,
  Topic,
} from '../../domain/schemas';
import {listUpsertedRows} from '../tables';
import type {RowChanges} from '../tables';
import {upsertFindings} from './findingList';
import {ImmutableMap} from './ImmutableMap';

/** One immutable version of a workspace's typed records and of what is derived from them. */
export type WorkspaceState = {
  assumptions: Assumptions;
  topics: ImmutableMap<Topic>;
  groups: ImmutableMap<ConsumerGroup>;
  evidence: ImmutableMap<Evidence[]>;
  decisions: ImmutableMap<Decision>;
  imports: ImmutableMap<ImportRecord>;
  decisionsByEntityId: ReadonlyMap<string | null, readonly Decision[]>;
  findingsByName: readonly Finding[];
};

export function createEmptyState(workspaceId: string): WorkspaceState {
  return {
    assumptions: {workspaceId, ...DEFAULT_ASSUMPTIONS},
    topics: ImmutableMap.createEmpty(),
    groups: ImmutableMap.createEmpty(),
    evidence: ImmutableMap.createEmpty(),
    decisions: ImmutableMap.createEmpty(),
    imports: ImmutableMap.createEmpty(),
    decisionsByEntityId: new Map(),
    findingsByName: [],
  };
}

/** Returns the ids of the entities whose findings depend on a changed topic or decision. */
function collectDependentIds(state: WorkspaceState, changes: RowChanges): Set<string> {
  const dependentIds = new Set<string>();
  function addDecisionEntity(decision: Decision | undefined): void {
    if (decision !== undefined && decision.entityId !== null) {
      dependentIds.add(decision.entityId);
    }
  }

  changes.decisions.forEach((decision, id) => {
    addDecisionEntity(decision);
    addDecisionEntity(state.decisions.get(id));
  });
  if (changes.topics.size > 0) {
    for (const group of state.groups.listValues()) {
      if (group.topicId !== null && changes.topics.has(group.topicId)) {
        dependentIds.add(group.id);
      }
    }
    // A group's decision can cover a topic that the group no longer consumes.
    for (const decision of state.decisions.listValues()) {
      if (decision.decidedChanges?.some(change => changes.topics.has(change.entityId))) {
        addDecisionEntity(decision);
      }
    }
  }
  return dependentIds;
}

/** Returns the findings of `state` without those of deleted and renamed records. */
function removeObsoleteFindings(state: WorkspaceState, changes: RowChanges): readonly Finding[] {
  const obsoleteIds = new Set<string>();
  changes.topics.forEach((topic, id) => {
    const storedTopic = state.topics.get(id);
    if (storedTopic !== undefined && storedTopic.name !== topic?.name) {
      obsoleteIds.add(id);
    }
  });
  changes.groups.forEach((group, id) => {
    const storedGroup = state.groups.get(id);
    if (storedGroup !== undefined && storedGroup.groupId !== group?.groupId) {
      obsoleteIds.add(id);
    }
  });
  return obsoleteIds.size === 0
    ? state.findingsByName
    : state.findingsByName.filter(finding => !obsoleteIds.has(finding.id));
}

/** Returns the state after `changes`. Only the affected findings are recomputed. */
export function applyRowChanges(state: WorkspaceState, changes: RowChanges): WorkspaceState {
  const assumptions = changes.assumptions.get(state.assumptions.workspaceId) ?? state.assumptions;
  const topics = state.topics.applyChanges(changes.topics);
  const groups = state.groups.applyChanges(changes.groups);
  const decisions = state.decisions.applyChanges(changes.decisions);
  const decisionsByEntityId =
    decisions === state.decisions
      ? state.decisionsByEntityId
      : groupByKey(decisions.listValues(), decision => decision.entityId);

  const affectedTopics = listUpsertedRows(changes.topics);
  const affectedGroups = listUpsertedRows(changes.groups);
  collectDependentIds(state, changes).forEach(id => {
    const topic = topics.get(id);
    const group = groups.get(id);
    if (topic !== undefined && !changes.topics.has(id)) {
      affectedTopics.push(topic);
    }
    if (group !== undefined && !changes.groups.has(id)) {
      affectedGroups.push(group);
    }
  });
  const affectedFindings = deriveFindings(affectedTopics, affectedGroups, {
    assumptions,
    lookup: {getTopic: id => topics.get(id), getGroup: id => groups.get(id)},
    decisionsByEntityId,
  });

  let retainedFindings = removeObsoleteFindings(state, changes);
  if (assumptions !== state.assumptions) {
    retainedFindings = retainedFindings.map(finding => rescoreFinding(finding, assumptions));
  }

  return {
    assumptions,
    topics,
    groups,
    evidence: state.evidence.applyChanges(changes.evidence),
    decisions,
    imports: state.imports.applyChanges(changes.imports),
    decisionsByEntityId,
    findingsByName: upsertFindings(retainedFindings, affectedFindings),
  };
}
