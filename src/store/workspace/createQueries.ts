import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {countFindings} from '../../domain/findings/findings';
import {sortForReview} from '../../domain/findings/reviewOrder';
import {groupByKey} from '../../domain/groupByKey';
import type {Decision, ImportRecord, Workspace} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {getEvidenceRowId} from '../tables';
import type {WorkspaceQueries, WorkspaceSummary} from '../types';
import {findFinding} from './findingList';
import type {WorkspaceState} from './workspaceState';

const EMPTY_LIST: readonly never[] = [];

/** Returns a function that calls `compute` on first use and then returns the same result. */
function memoizeResult<Result extends object>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}

/** Newest first. The decisions of one bulk action share a timestamp and sort by title. */
function compareDecisions(left: Decision, right: Decision): number {
  return (
    compareCodeUnits(right.createdAt, left.createdAt) ||
    compareCodeUnits(left.title, right.title) ||
    compareCodeUnits(right.id, left.id)
  );
}

function compareImports(left: ImportRecord, right: ImportRecord): number {
  return compareCodeUnits(right.importedAt, left.importedAt) || compareCodeUnits(right.id, left.id);
}

/** Each list is computed on first use, so a commit costs nothing for screens that are hidden. */
export function createQueries(workspace: Workspace, state: WorkspaceState): WorkspaceQueries {
  const {findingsByName} = state;
  const listTopicFindings = memoizeResult(() =>
    findingsByName.filter(finding => finding.entityType === 'topic'),
  );
  const listGroupFindings = memoizeResult(() =>
    findingsByName.filter(finding => finding.entityType === 'group'),
  );
  const getGroupsByTopicId = memoizeResult(() =>
    groupByKey(
      listGroupFindings().map(finding => finding.group),
      group => group.topicId,
    ),
  );

  return {
    getWorkspace: () => workspace,
    getAssumptions: () => state.assumptions,
    getTopic: id => state.topics.get(id),
    getGroup: id => state.groups.get(id),
    getDecision: id => state.decisions.get(id),
    getFinding(id) {
      const topic = state.topics.get(id);
      if (topic !== undefined) {
        return findFinding(findingsByName, {entityType: 'topic', name: topic.name});
      }
      const group = state.groups.get(id);
      return group && findFinding(findingsByName, {entityType: 'group', name: group.groupId});
    },
    getFindingCounts: memoizeResult(() => countFindings(findingsByName)),
    getWorkspaceData: memoizeResult(() => ({
      workspace,
      assumptions: state.assumptions,
      topics: listTopicFindings().map(finding => finding.topic),
      groups: listGroupFindings().map(finding => finding.group),
      evidence: state.evidence.listValues().flat(),
      decisions: state.decisions.listValues(),
      imports: state.imports.listValues(),
    })),
    findTopicByName(name) {
      const finding = findFinding(findingsByName, {entityType: 'topic', name});
      return finding?.entityType === 'topic' ? finding.topic : undefined;
    },
    findGroupByGroupId(groupId) {
      const finding = findFinding(findingsByName, {entityType: 'group', name: groupId});
      return finding?.entityType === 'group' ? finding.group : undefined;
    },
    listTopicFindings,
    listGroupFindings,
    listReviewFindings: memoizeResult(() => sortForReview(findingsByName)),
    listTopicGroups: topicId => getGroupsByTopicId().get(topicId) ?? EMPTY_LIST,
    listEntityEvidence: entityId =>
      (state.evidence.get(getEvidenceRowId(entityId)) ?? EMPTY_LIST)
        .filter(entry => entry.entityId === entityId)
        .reverse()
        .sort((left, right) => compareCodeUnits(right.addedAt, left.addedAt)),
    listEntityDecisions: entityId =>
      state.decisionsByEntityId.get(entityId)?.slice().sort(compareDecisions) ?? EMPTY_LIST,
    listDecisions: memoizeResult(() => state.decisions.listValues().sort(compareDecisions)),
    listImports: memoizeResult(() => state.imports.listValues().sort(compareImports)),
  };
}

/** `queries` must have been created from `state`. */
export function summarizeWorkspace(
  state: WorkspaceState,
  queries: WorkspaceQueries,
): WorkspaceSummary {
  return {
    ...queries.getWorkspace(),
    topicCount: state.topics.size,
    groupCount: state.groups.size,
    openDecisionCount: state.decisions.listValues().filter(isOpenDecision).length,
    bandCounts: queries.getFindingCounts().bandCounts,
  };
}
