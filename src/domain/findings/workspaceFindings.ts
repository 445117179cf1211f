import {mapItems} from '../../tasks/passes';
import {runTask} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {indexDecisionsByEntity} from '../decisions/decisionLookup';
import {isChangedSinceApproval} from '../decisions/decisionStatus';
import {summarizeRecovery} from '../recovery/summarizeRecovery';
import type {AssumptionValues, ConsumerGroup, Decision, Topic} from '../schemas';
import {createEntityLookup} from '../workspace/workspaceData';
import type {EntityLookup, ResidentData} from '../workspace/workspaceData';
import {createGroupFinding, createTopicFinding} from './findings';
import type {Finding} from './findings';
import {compareForReview, mergeForReview} from './reviewOrder';

/** Everything besides the record itself that its finding depends on. */
export type FindingContext = {
  assumptions: AssumptionValues;
  lookup: EntityLookup;
  decisionsByEntityId: ReadonlyMap<string | null, readonly Decision[]>;
};

/** Returns the findings of `topics` and `groups`, in Review order. */
export function* deriveFindings(
  topics: readonly Topic[],
  groups: readonly ConsumerGroup[],
  {assumptions, lookup, decisionsByEntityId}: FindingContext,
): IncrementalTask<Finding[]> {
  function hasOutdatedApproval(entityId: string): boolean {
    const decisions = decisionsByEntityId.get(entityId);
    return decisions !== undefined && isChangedSinceApproval(entityId, decisions, lookup);
  }

  const topicFindings = yield* mapItems(topics, topic =>
    createTopicFinding(topic, assumptions, hasOutdatedApproval(topic.id)),
  );
  topicFindings.sort(compareForReview);
  const groupFindings = yield* mapItems(groups, group => {
    const recovery = summarizeRecovery(group, lookup, assumptions, 'current');
    return createGroupFinding(group, recovery, hasOutdatedApproval(group.id));
  });
  groupFindings.sort(compareForReview);
  yield 1;
  return mergeForReview(topicFindings, groupFindings);
}

/** Returns `finding` under other `assumptions`, which must have the same recovery target. */
export function rescoreFinding(finding: Finding, assumptions: AssumptionValues): Finding {
  const hasOutdatedApproval = finding.alerts.includes('changedSinceApproval');
  return finding.entityType === 'topic'
    ? createTopicFinding(finding.topic, assumptions, hasOutdatedApproval)
    : finding;
}

/** Computes every finding of `data` from scratch, in Review order. */
export function listWorkspaceFindings(data: ResidentData): Finding[] {
  return runTask(
    deriveFindings(data.topics, data.groups, {
      assumptions: data.assumptions,
      lookup: createEntityLookup(data),
      decisionsByEntityId: indexDecisionsByEntity(data.decisions),
    }),
  );
}
