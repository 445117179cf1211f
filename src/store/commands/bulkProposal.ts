import {applyTopicProposal, planBulkProposal} from '../../domain/capacity/bulkProposal';
import {createDecision} from '../../domain/decisions/decisionRules';
import {draftTopicDecision} from '../../presentation/decisions/decisionDraft';
import type {Commit, WorkspaceStore} from '../types';

export type BulkProposalOptions = {
  topicIds: readonly string[];
  /** Also creates a proposed decision for each changed topic. */
  logsDecisions: boolean;
};

/** Plans against the stored topics, so a repeated call changes nothing. */
export function saveBulkProposal(
  store: WorkspaceStore,
  {topicIds, logsDecisions}: BulkProposalOptions,
): Promise<Commit | null> {
  return store.runCommand(context => {
    const {queries} = context;
    const assumptions = queries.getAssumptions();
    const storedTopics = topicIds
      .map(id => queries.getTopic(id))
      .filter(topic => topic !== undefined);
    const topics = planBulkProposal(storedTopics, assumptions).proposals.map(applyTopicProposal);
    const decisions = (logsDecisions ? topics : []).map(topic =>
      createDecision(
        assumptions.workspaceId,
        draftTopicDecision(topic, assumptions),
        queries,
        context,
      ),
    );
    return {topics: {upserts: topics}, decisions: {upserts: decisions}};
  });
}
