import {groupByKeys} from '../../domain/groupByKey';
import type {
  Change,
  ChangeOutcome,
  ConsumerGroup,
  Decision,
  ProposalOrigin,
} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {compareCodeUnits} from '../../domain/text';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {
  findExportedDecision,
  includesVersion1Target,
  isVersion1Applied,
  isVersion1Open,
  isVersion1Reached,
  listVersion1Candidates,
  listVersion1Changes,
  listVersion1Proposals,
} from './decisionCoverage';
import type {Version1Change, Version1Decision, Version1Entities} from './decisionCoverage';
import {findDraftedName, inferTextBases} from './decisionText';
import type {Version1Tables} from './schemas';

type MigrationContext = {
  entities: Version1Entities;
  /** The merged group of each version 1 group record. */
  groupsByVersion1Id: ReadonlyMap<string, ConsumerGroup>;
};

/** The decision that stays in force on one value, with the version 1 change that it decided. */
type Holder = {decision: Version1Decision; proposal: Version1Change};

/** Where the records of a merged group disagree, a disposition that withholds the command wins. */
const MERGE_PRECEDENCE = {rejected: 3, deferred: 2, accepted: 1, proposed: 0};

function convertChange(
  change: Version1Change,
  fallbackName: string,
  context: MigrationContext,
): Change {
  const {entityType, entityId, field, currentValue, proposedValue} = change;
  const group = context.groupsByVersion1Id.get(entityId);
  const subject = {
    entityType,
    entityId: group?.id ?? entityId,
    entityName: group?.groupId ?? context.entities.topics.get(entityId)?.name ?? fallbackName,
  };
  if (group === undefined || field !== 'produceRate') {
    return {...subject, topicValues: [], field, currentValue, proposedValue};
  }
  // A version 1 rate was that of one topic, so the group's other topics keep theirs.
  const changedTopicName = context.entities.groups.get(entityId)?.topicName;
  const topicValues = group.subscriptions
    .filter(({isRetired}) => !isRetired)
    .map(({topicName, produceRate}) =>
      topicName === changedTopicName
        ? {topicName, currentValue, proposedValue}
        : {topicName, currentValue: produceRate ?? 0, proposedValue: produceRate ?? 0},
    );
  return {
    ...subject,
    topicValues,
    field,
    currentValue:
      currentValue === null ? null : sumBy(topicValues, value => value.currentValue ?? 0),
    proposedValue: sumBy(topicValues, value => value.proposedValue),
  };
}

/** A count that was planned for one topic must not remove members that serve the others. */
function survivesMerge(proposal: Version1Change, context: MigrationContext): boolean {
  const group = context.groupsByVersion1Id.get(proposal.entityId);
  const {proposedValue} = convertChange(proposal, '', context);
  switch (proposal.field) {
    case 'partitions':
    case 'replicationFactor':
      return true;
    case 'consumers':
      return (
        group?.proposedConsumers === proposedValue && !isVersion1Reached(proposal, group.consumers)
      );
    case 'perConsumerRate':
      return (
        group?.proposedPerConsumerRate === proposedValue &&
        !isVersion1Reached(proposal, group.perConsumerRate)
      );
    case 'produceRate':
      return group?.proposedProduceRate === proposedValue;
  }
}

/** Version 1 never scaled a group down for a per-topic record, even for its only remaining one. */
function isIgnoredScaleDown(
  {entityId, field, proposedValue}: Version1Change,
  {entities, groupsByVersion1Id}: MigrationContext,
): boolean {
  const record = entities.groups.get(entityId);
  if (field !== 'consumers' || record === undefined) {
    return false;
  }
  const isPerTopic =
    record.kafkaGroupId !== null || record.groupId !== groupsByVersion1Id.get(entityId)?.groupId;
  const memberCount = Math.max(record.consumers ?? 0, record.snapshot?.totalMemberCount ?? 0);
  return isPerTopic && proposedValue < memberCount;
}

function getMergedKey({entityId, field}: Version1Change, context: MigrationContext): string {
  return `${field} ${context.groupsByVersion1Id.get(entityId)?.id ?? entityId}`;
}

/**
 * Returns true when `other` keeps `acceptance` from giving `proposal` a command. Version 1 did not
 * store when a decision was deferred, so a deferral counts as the later one unless the acceptance
 * was logged after it on the same record.
 */
function overridesAcceptance(
  other: Version1Decision,
  acceptance: Version1Decision,
  proposal: Version1Change,
): boolean {
  const isSameRecord = other.entityId === acceptance.entityId;
  return other.disposition === 'deferred'
    ? !isSameRecord || Date.parse(other.createdAt) >= Date.parse(acceptance.createdAt)
    : other.disposition === 'rejected' && !isSameRecord && other.entityId === proposal.entityId;
}

function findDecisionInForce(
  proposal: Version1Change,
  decisions: readonly Version1Decision[],
  entities: Version1Entities,
): Version1Decision | null {
  const candidates = listVersion1Candidates(proposal, decisions, entities);
  const exported = findExportedDecision(candidates, entities);
  return exported?.disposition === 'accepted'
    ? (candidates.find(other => overridesAcceptance(other, exported, proposal)) ?? exported)
    : exported;
}

function findOutcome(
  change: Version1Change,
  decision: Version1Decision,
  holder: Holder | undefined,
  {entities}: MigrationContext,
): ChangeOutcome | null {
  const {entityId, field} = change;
  if (!entities.topics.has(entityId) && !entities.groups.has(entityId)) {
    return {kind: 'entityRemoved', occurredAt: null};
  }
  if (isVersion1Applied(change, entities)) {
    return {kind: 'applied', occurredAt: null, liftedAt: null};
  }
  if (holder && includesVersion1Target([holder.proposal], change)) {
    return holder.decision === decision
      ? null
      : {kind: 'superseded', occurredAt: null, decisionTitle: holder.decision.title};
  }
  const hasProposal = listVersion1Proposals(entityId, entities).some(
    proposal => proposal.field === field,
  );
  return {kind: hasProposal ? 'outdated' : 'withdrawn', occurredAt: null};
}

function convertDecision(
  decision: Version1Decision,
  holdersByKey: ReadonlyMap<string, Holder>,
  context: MigrationContext,
): Decision {
  const group = context.groupsByVersion1Id.get(decision.entityId ?? '');
  const entityName =
    decision.entityId &&
    (group?.groupId ??
      context.entities.topics.get(decision.entityId)?.name ??
      findDraftedName(decision));
  const entries = listVersion1Changes(decision, context.entities)
    .map(change => {
      const ownName = change.entityId === decision.entityId ? entityName : null;
      return {
        change: convertChange(change, ownName ?? `Deleted ${change.entityType}`, context),
        outcome: findOutcome(
          change,
          decision,
          holdersByKey.get(getMergedKey(change, context)),
          context,
        ),
      };
    })
    .filter(({outcome}) => !isVersion1Open(decision) || outcome?.kind !== 'outdated');
  return {
    id: decision.id,
    workspaceId: decision.workspaceId,
    title: decision.title,
    rationale: decision.rationale,
    ...inferTextBases(
      decision,
      entries.map(({change}) => change),
    ),
    entityType: decision.entityType,
    entityId: group?.id ?? decision.entityId,
    entityName,
    disposition: decision.disposition,
    owner: decision.owner,
    createdAt: decision.createdAt,
    decidedAt: decision.decidedAt,
    entries,
  };
}

export type MigratedDecisions = {
  decisions: Decision[];
  /** Attributes a partition proposal to the group whose decision holds it. */
  originsByTopicId: ReadonlyMap<string, ProposalOrigin[]>;
};

/** Gives each change to the one decision that version 1 exported for it, or that overrides it. */
export function* migrateDecisions(
  tables: Version1Tables,
  groupsByVersion1Id: MigrationContext['groupsByVersion1Id'],
): IncrementalTask<MigratedDecisions> {
  const entities = {
    topics: new Map(tables.topics.map(topic => [topic.id, topic])),
    groups: new Map(tables.groups.map(group => [group.id, group])),
  };
  const context = {entities, groupsByVersion1Id};
  const decisionsByEntityId = groupByKeys(tables.decisions, decision =>
    Array.from(new Set(listVersion1Changes(decision, entities).map(({entityId}) => entityId))),
  );

  const holdersByKey = new Map<string, Holder>();
  const originsByTopicId = new Map<string, ProposalOrigin[]>();
  function assignHolder(proposal: Version1Change, decision: Version1Decision): void {
    const {entityId, field, proposedValue} = proposal;
    const key = getMergedKey(proposal, context);
    const rival = holdersByKey.get(key)?.decision;
    if (!rival || MERGE_PRECEDENCE[decision.disposition] > MERGE_PRECEDENCE[rival.disposition]) {
      holdersByKey.set(key, {decision, proposal});
    }
    const group = groupsByVersion1Id.get(decision.entityId ?? '');
    if (group && field === 'partitions') {
      originsByTopicId.set(entityId, [{field, proposedValue, groupRecordId: group.id}]);
    }
  }

  // Sorted, so that a tie between the records of a merged group does not depend on the row order.
  const changedEntities = Array.from(decisionsByEntityId).sort(([left], [right]) =>
    compareCodeUnits(left, right),
  );
  yield* visitItems(changedEntities, ([entityId, entityDecisions]) =>
    listVersion1Proposals(entityId, entities).forEach(proposal => {
      const decision = findDecisionInForce(proposal, entityDecisions, entities);
      const gainsCommand =
        decision?.disposition === 'accepted' && isIgnoredScaleDown(proposal, context);
      if (decision && !gainsCommand && survivesMerge(proposal, context)) {
        assignHolder(proposal, decision);
      }
    }),
  );
  const decisions: Decision[] = [];
  yield* visitItems(tables.decisions, decision =>
    decisions.push(convertDecision(decision, holdersByKey, context)),
  );
  return {decisions, originsByTopicId};
}
