import {applyTopicProposal, planBulkProposal} from '../../domain/capacity/bulkProposal';
import {createSlowestGroupFinder} from '../../domain/capacity/partitionSizing';
import {planProposalRevisions} from '../../domain/capacity/proposalRevisions';
import type {RevisionAction} from '../../domain/capacity/proposalRevisions';
import {applyDecisionEdit, createProposedFields} from '../../domain/decisions/decisionRules';
import {findAdoptingDecision} from '../../domain/decisions/decisionScope';
import {createPendingLookup} from '../../domain/decisions/pendingLookup';
import {recordProposalOrigins} from '../../domain/decisions/proposalOrigins';
import type {RecordChanges} from '../../domain/workspace/workspaceData';
import {mapItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {CommandContext, Commit, WorkspaceStore} from '../types';
import {createDecisionContext} from '../workspace/decisionContext';

export type BulkProposalOptions = {
  topicIds: readonly string[];
  /** Also creates a proposed decision for each changed topic that has none. */
  logsDecisions: boolean;
};

function* buildProposalChanges(
  {topicIds, logsDecisions}: BulkProposalOptions,
  commandContext: CommandContext,
): IncrementalTask<RecordChanges> {
  const {queries} = commandContext;
  const {proposals} = planBulkProposal(
    topicIds.flatMap(id => queries.getTopic(id) ?? []),
    queries.getAssumptions(),
    createSlowestGroupFinder(queries),
  );
  const topics = yield* mapItems(proposals, proposal =>
    recordProposalOrigins(applyTopicProposal(proposal), proposal.topic, null),
  );
  const lookup = createPendingLookup(queries, {
    topics: new Map(topics.map(topic => [topic.id, topic])),
  });
  const context = {...createDecisionContext(commandContext), lookup};
  const undecidedTopics = topics.filter(
    ({id}) => logsDecisions && findAdoptingDecision(id, lookup) === undefined,
  );
  const decisions = yield* mapItems(undecidedTopics, ({id}) => {
    const fields = createProposedFields({entityType: 'topic', entityId: id}, lookup);
    return applyDecisionEdit({fields}, context);
  });
  return {topics: {upserts: topics}, decisions: {upserts: decisions.flat()}};
}

/** Plans against the stored topics, so a repeated call changes nothing. */
export function saveBulkProposal(
  store: WorkspaceStore,
  options: BulkProposalOptions,
): Promise<Commit | null> {
  return store.runCommand(context => runTaskInSlices(buildProposalChanges(options, context)));
}

/** Resizes or withdraws the proposals of `topicIds` that are neither accepted nor rejected. */
export function saveProposalRevisions(
  store: WorkspaceStore,
  topicIds: readonly string[],
  action: RevisionAction,
): Promise<Commit | null> {
  return store.runCommand(async ({queries}) => {
    const revisions = await runTaskInSlices(
      mapItems(
        topicIds.flatMap(id => queries.getTopic(id) ?? []),
        topic => planProposalRevisions([topic], action, queries, queries.getAssumptions()),
      ),
    );
    return {topics: {upserts: revisions.flat().map(({revisedTopic}) => revisedTopic)}};
  });
}
