import {indexDecisionsByEntity} from '../decisions/decisionLookup';
import {isChangedSinceApproval} from '../decisions/decisionStatus';
import {summarizeRecovery} from '../recovery/summarizeRecovery';
import type {AssumptionValues, ConsumerGroup, Decision, Topic} from '../schemas';
import {createEntityLookup} from '../workspace/workspaceData';
import type {EntityLookup, ResidentData} from '../workspace/workspaceData';
import {createGroupFinding, createTopicFinding} from './findings';
import type {Finding} from './findings';
import {compareForReview} from './reviewOrder';

/** Everything besides the record itself that its finding depends on. */
export type FindingContext = {
  assumptions: AssumptionValues;
  lookup: EntityLookup;
  decisionsByEntityId: ReadonlyMap<string | null, readonly Decision[]>;
};

/** Returns the findings of `topics` and `groups`, unsorted. */
export function deriveFindings(
  topics: readonly Topic[],
  groups: readonly ConsumerGroup[],
  {assumptions, lookup, decisionsByEntityId}: FindingContext,
): Finding[] {
  function hasOutdatedApproval(entityId: string): boolean {
    const decisions = decisionsByEntityId.get(entityId);
    return decisions !== undefined && isChangedSinceApproval(entityId, decisions, lookup);
  }

  const findings: Finding[] = [];
  for (const topic of topics) {
    findings.push(createTopicFinding(topic, assumptions, hasOutdatedApproval(topic.id)));
  }
  for (const group of groups) {
    const recovery = summarizeRecovery(group, lookup, assumptions, 'current');
    findings.push(createGroupFinding(group, recovery, hasOutdatedApproval(group.id)));
  }
  return findings;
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
  const findings = deriveFindings(data.topics, data.groups, {
    assumptions: data.assumptions,
    lookup: createEntityLookup(data),
    decisionsByEntityId: indexDecisionsByEntity(data.decisions),
  });
  return findings.sort(compareForReview);
}
