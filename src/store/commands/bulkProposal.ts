import {applyTopicProposal, planBulkProposal} from '../../domain/capacity/bulkProposal';
import {createSlowestGroupFinder} from '../../domain/capacity/partitionSizing';
import {planProposalRevisions} from '../../domain/capacity/proposalRevisions';
import type {RevisionAction} from '../../domain/capacity/proposalRevisions';
import {applyDecisionEdit, createProposedFields} from '../../domain/decisions/decisionRules';
import {findAdoptingDecision} from '../../domain/decisions/decisionScope';
import {createPendingLookup} from '../../domain/decisions/pendingLookup';
import {recordProposalOrigins} from '../../domain/decisions/proposalOrigins';
import type {Commit, WorkspaceStore} from '../types';
import {createDecisionContext} from '../workspace/decisionContext';

export type BulkProposalOptions = {
  topicIds: readonly string[];
  /** Also creates a proposed decision for each changed topic that has none. */
  logsDecisions: boolean;
};

/** Plans against the stored topics, so a repeated call changes nothing. */
export function saveBulkProposal(
  store: WorkspaceStore,
  {topicIds, logsDecisions}: BulkProposalOptions,
): Promise<Commit | null> {
  return store.runCommand(commandContext => {
    const {queries} = commandContext;
    const storedTopics = topicIds.flatMap(id => queries.getTopic(id) ?? []);
    const topics = planBulkProposal(
      storedTopics,
      queries.getAssumptions(),
      createSlowestGroupFinder(queries),
    ).proposals.map(proposal =>
      recordProposalOrigins(applyTopicProposal(proposal), proposal.topic, null),
    );
    const lookup = createPendingLookup(queries, {
      topics: new Map(topics.map(topic => [topic.id, topic])),
    });
    const context = {...createDecisionContext(commandContext), lookup};
    const decisions = topics
      .filter(({id}) => logsDecisions && findAdoptingDecision(id, lookup) === undefined)
      .map(({id}) => createProposedFields({entityType: 'topic', entityId: id}, lookup))
      .flatMap(fields => applyDecisionEdit({fields}, context));
    return {topics: {upserts: topics}, decisions: {upserts: decisions}};
  });
}

/** Resizes or withdraws the proposals of `topicIds` that are neither accepted nor rejected. */
export function saveProposalRevisions(
  store: WorkspaceStore,
  topicIds: readonly string[],
  action: RevisionAction,
): Promise<Commit | null> {
  return store.runCommand(({queries}) => {
    const storedTopics = topicIds.flatMap(id => queries.getTopic(id) ?? []);
    const revisions = planProposalRevisions(
      storedTopics,
      action,
      queries,
      queries.getAssumptions(),
    );
    return {topics: {upserts: revisions.map(({revisedTopic}) => revisedTopic)}};
  });
}
