import {isDecrease} from '../decisions/changeDirection';
import {getChangeState} from '../decisions/changeStatus';
import type {DecisionLookup} from '../decisions/decisionLookup';
import {isOpenDecision} from '../decisions/decisionStatus';
import {listChanges} from '../decisions/entityChanges';
import {findProposalOrigin, recordProposalOrigins} from '../decisions/proposalOrigins';
import {createTopic} from '../schemas';
import type {AssumptionValues, Change, Decision, Topic} from '../schemas';
import {planBulkProposal} from './bulkProposal';
import {createSlowestGroupFinder} from './partitionSizing';

export type RevisionAction = 'resize' | 'withdraw';

type CapacityChange = Change<'partitions' | 'replicationFactor'>;

/** A bulk edit of the proposals of one topic. */
export type ProposalRevision = {
  topic: Topic;
  revisedTopic: Topic;
  /** A null `revisedValue` withdraws the change. */
  edits: {change: CapacityChange; revisedValue: number | null}[];
  /** The open decisions that hold an edited change, and will follow it. */
  decisions: Decision[];
  /** False when an edited proposal was typed or imported. */
  isOwnProposal: boolean;
};

function listCapacityChanges(topic: Topic): CapacityChange[] {
  return listChanges('topic', topic).filter(
    change => change.field === 'partitions' || change.field === 'replicationFactor',
  );
}

/** An increase can be revised until it is accepted or rejected, unless a recovery plan needs it. */
function isRevisable(change: CapacityChange, lookup: DecisionLookup): boolean {
  const {decision} = getChangeState(change, lookup);
  return (
    !isDecrease(change) &&
    (decision === null || isOpenDecision(decision)) &&
    !findProposalOrigin(change, lookup)?.groupRecordId
  );
}

function planRevision(
  topic: Topic,
  action: RevisionAction,
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): ProposalRevision | null {
  const changes = listCapacityChanges(topic).filter(change => isRevisable(change, lookup));
  if (changes.length === 0) {
    return null;
  }
  const unproposedTopic = {...topic, proposedPartitions: null, proposedReplicationFactor: null};
  const [sizing] =
    action === 'resize'
      ? planBulkProposal([unproposedTopic], assumptions, createSlowestGroupFinder(lookup)).proposals
      : [];
  const isOwn = (change: Change): boolean => findProposalOrigin(change, lookup) !== undefined;
  const edits = changes
    .map(change => ({change, revisedValue: sizing?.[change.field] ?? null}))
    .filter(({change, revisedValue}) =>
      // A typed value may have a reason to be larger than required.
      action === 'withdraw' || isOwn(change)
        ? revisedValue !== change.proposedValue
        : (revisedValue ?? 0) > change.proposedValue,
    );
  if (edits.length === 0) {
    return null;
  }
  const revisedTopic = createTopic(topic);
  for (const {change, revisedValue} of edits) {
    revisedTopic[
      change.field === 'partitions' ? 'proposedPartitions' : 'proposedReplicationFactor'
    ] = revisedValue;
  }
  return {
    topic,
    revisedTopic: recordProposalOrigins(revisedTopic, topic, null),
    edits,
    decisions: Array.from(
      new Set(edits.flatMap(({change}) => getChangeState(change, lookup).decision ?? [])),
    ),
    isOwnProposal: edits.every(({change}) => isOwn(change)),
  };
}

/** `resize` sets each proposal to what the assumptions now require, which may be no change. */
export function planProposalRevisions(
  topics: readonly Topic[],
  action: RevisionAction,
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): ProposalRevision[] {
  return topics.flatMap(topic => planRevision(topic, action, lookup, assumptions) ?? []);
}
