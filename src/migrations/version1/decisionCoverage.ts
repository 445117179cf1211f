import type {Version1Tables} from './schemas';

// How format version 1 derived the decision of a change. It is released: never edit these rules,
// or share them with the current ones.

export type Version1Decision = Version1Tables['decisions'][number];
export type Version1Change = NonNullable<Version1Decision['decidedChanges']>[number];

export type Version1Entities = {
  topics: ReadonlyMap<string | null, Version1Tables['topics'][number]>;
  groups: ReadonlyMap<string | null, Version1Tables['groups'][number]>;
};

const DISPOSITION_PRECEDENCE = {rejected: 3, deferred: 2, accepted: 1, proposed: 0};
const RELATIVE_TOLERANCE = 1e-11;

export function isVersion1Open({disposition}: Version1Decision): boolean {
  return disposition === 'proposed' || disposition === 'deferred';
}

/** Returns the proposals on the entity's own fields. */
export function listVersion1Proposals(
  entityId: string | null,
  entities: Version1Entities,
): Version1Change[] {
  const topic = entities.topics.get(entityId);
  const group = entities.groups.get(entityId);
  const changes: Version1Change[] = [];
  function addChange(
    field: Version1Change['field'],
    currentValue: number | null,
    proposedValue: number | null,
  ): void {
    if (entityId !== null && proposedValue !== null && proposedValue !== currentValue) {
      changes.push({
        entityType: topic ? 'topic' : 'group',
        entityId,
        field,
        currentValue,
        proposedValue,
      });
    }
  }

  if (topic) {
    addChange('partitions', topic.partitions, topic.proposedPartitions);
    addChange('replicationFactor', topic.replicationFactor, topic.proposedReplicationFactor);
  } else if (group) {
    addChange('consumers', group.consumers, group.proposedConsumers);
    addChange('perConsumerRate', group.perConsumerRate, group.proposedPerConsumerRate);
    addChange('produceRate', group.produceRate, group.proposedProduceRate);
  }
  return changes;
}

/** A group's decision also applied to its topic's partition count. */
function listCoveredProposals(
  {entityId}: Version1Decision,
  entities: Version1Entities,
): Version1Change[] {
  const topicId = entities.groups.get(entityId)?.topicId ?? null;
  return listVersion1Proposals(entityId, entities).concat(
    listVersion1Proposals(topicId, entities).filter(({field}) => field === 'partitions'),
  );
}

export function listVersion1Changes(
  decision: Version1Decision,
  entities: Version1Entities,
): Version1Change[] {
  return isVersion1Open(decision)
    ? listCoveredProposals(decision, entities)
    : (decision.decidedChanges ?? []);
}

export function includesVersion1Target(
  changes: readonly Version1Change[],
  target: Version1Change,
): boolean {
  return changes.some(
    ({entityId, field, proposedValue}) =>
      entityId === target.entityId &&
      field === target.field &&
      proposedValue === target.proposedValue,
  );
}

export function isVersion1Reached(
  {field, currentValue, proposedValue}: Version1Change,
  value: number | null,
): boolean {
  if (value === null) {
    return false;
  }
  const isDecrease = currentValue === null ? field === 'produceRate' : proposedValue < currentValue;
  const shortfall = isDecrease ? value - proposedValue : proposedValue - value;
  return shortfall <= RELATIVE_TOLERANCE * Math.min(value, proposedValue);
}

export function isVersion1Applied(
  change: Version1Change,
  {topics, groups}: Version1Entities,
): boolean {
  const {entityId, field} = change;
  const value =
    field === 'partitions' || field === 'replicationFactor'
      ? topics.get(entityId)?.[field]
      : groups.get(entityId)?.[field];
  return isVersion1Reached(change, value ?? null);
}

/** Any new proposal on its entity outdated a whole decision, as did withdrawing an accepted one. */
function isCurrent(decision: Version1Decision, entities: Version1Entities): boolean {
  if (!entities.topics.has(decision.entityId) && !entities.groups.has(decision.entityId)) {
    return false;
  }
  const changes = listVersion1Changes(decision, entities);
  const proposals = listCoveredProposals(decision, entities);
  return (
    proposals.every(proposal => includesVersion1Target(changes, proposal)) &&
    (decision.disposition !== 'accepted' ||
      changes.every(
        change => isVersion1Applied(change, entities) || includesVersion1Target(proposals, change),
      ))
  );
}

function compareLatestFirst(left: Version1Decision, right: Version1Decision): number {
  return (
    Date.parse(right.decidedAt ?? right.createdAt) - Date.parse(left.decidedAt ?? left.createdAt) ||
    DISPOSITION_PRECEDENCE[right.disposition] - DISPOSITION_PRECEDENCE[left.disposition] ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt) ||
    (right.id < left.id ? -1 : 1)
  );
}

/** Returns the `decisions` that list `proposal` as not yet applied, latest first. */
export function listVersion1Candidates(
  proposal: Version1Change,
  decisions: readonly Version1Decision[],
  entities: Version1Entities,
): Version1Decision[] {
  return decisions
    .filter(decision =>
      includesVersion1Target(
        listVersion1Changes(decision, entities).filter(
          change => !isVersion1Applied(change, entities),
        ),
        proposal,
      ),
    )
    .sort(compareLatestFirst);
}

/** Returns the one of `candidates` whose disposition was exported, or null for "undecided". */
export function findExportedDecision(
  candidates: readonly Version1Decision[],
  entities: Version1Entities,
): Version1Decision | null {
  let hasLaterRejection = false;
  for (const decision of candidates) {
    if (isCurrent(decision, entities)) {
      return hasLaterRejection && decision.disposition === 'accepted' ? null : decision;
    }
    hasLaterRejection ||= decision.disposition === 'rejected';
  }
  return null;
}
