import {planBulkProposal} from '../../domain/capacity/bulkProposal';
import type {BulkProposal} from '../../domain/capacity/bulkProposal';
import {createSlowestGroupFinder} from '../../domain/capacity/partitionSizing';
import {planProposalRevisions} from '../../domain/capacity/proposalRevisions';
import type {ProposalRevision, RevisionAction} from '../../domain/capacity/proposalRevisions';
import {getChangeState} from '../../domain/decisions/changeStatus';
import {findAdoptingDecision} from '../../domain/decisions/decisionScope';
import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {listChanges} from '../../domain/decisions/entityChanges';
import {compareByName} from '../../domain/findings/reviewOrder';
import type {Decision, Topic} from '../../domain/schemas';
import {isKafkaStreamsGroup} from '../../domain/workspace/subscriptions';
import {STREAMS_PARTITION_WARNING} from '../../presentation/recovery/planText';
import type {WorkspaceQueries} from '../../store/types';
import {describeRevision, describeTopicProposal} from './proposalText';

export type BulkAction = 'propose' | RevisionAction;

/** One topic that a bulk action would change. */
export type BulkItem = {
  topic: Topic;
  /** Call it only for a visible row. */
  describeEdits: () => string;
  /** The open decisions that would follow the edit. */
  decisions: readonly Decision[];
  addsPartitions: boolean;
  isPreselected: boolean;
};

export type BulkPlan = Pick<BulkProposal, 'skippedCounts'> & {
  itemsByAction: Record<BulkAction, BulkItem[]>;
};

function createRevisionItem(revision: ProposalRevision): BulkItem {
  return {
    topic: revision.topic,
    describeEdits: () => describeRevision(revision),
    decisions: revision.decisions,
    addsPartitions: revision.edits.some(
      ({change, revisedValue}) => change.field === 'partitions' && revisedValue !== null,
    ),
    isPreselected: revision.isOwnProposal,
  };
}

/** Partitions for a topic that Kafka Streams reads are added only by an explicit choice. */
function addStreamsWarning(item: BulkItem, queries: WorkspaceQueries): BulkItem {
  return item.addsPartitions && queries.listTopicGroups(item.topic.id).some(isKafkaStreamsGroup)
    ? {
        ...item,
        describeEdits: () => `${item.describeEdits()}\n${STREAMS_PARTITION_WARNING}`,
        isPreselected: false,
      }
    : item;
}

/** A proposal for a topic that is not created yet edits its creation, which may be decided. */
function addCreationDecision(item: BulkItem, queries: WorkspaceQueries): BulkItem {
  const [creation] = item.topic.isPendingCreation ? listChanges('topic', item.topic) : [];
  const decision = creation && getChangeState(creation, queries).decision;
  if (!decision) {
    return item;
  }
  return isOpenDecision(decision)
    ? {...item, decisions: [decision]}
    : {
        ...item,
        describeEdits: () =>
          `${item.describeEdits()}\nIts creation is ${decision.disposition}, and would need a new decision`,
        isPreselected: false,
      };
}

/** Each list is sorted by topic name. */
export function planBulkActions(queries: WorkspaceQueries): BulkPlan {
  const assumptions = queries.getAssumptions();
  const topics = queries
    .listTopicFindings()
    .slice()
    .sort(compareByName)
    .map(finding => finding.topic);
  const {proposals, skippedCounts} = planBulkProposal(
    topics,
    assumptions,
    createSlowestGroupFinder(queries),
  );
  const proposalItems = proposals.map((proposal): BulkItem => {
    const decision = findAdoptingDecision(proposal.topic.id, queries);
    return {
      topic: proposal.topic,
      describeEdits: () => describeTopicProposal(proposal),
      decisions: decision ? [decision] : [],
      addsPartitions: proposal.partitions !== null,
      isPreselected: true,
    };
  });
  return {
    skippedCounts,
    itemsByAction: {
      propose: proposalItems.map(item =>
        addStreamsWarning(addCreationDecision(item, queries), queries),
      ),
      resize: planProposalRevisions(topics, 'resize', queries, assumptions).map(revision =>
        addStreamsWarning(createRevisionItem(revision), queries),
      ),
      withdraw: planProposalRevisions(topics, 'withdraw', queries, assumptions).map(
        createRevisionItem,
      ),
    },
  };
}
