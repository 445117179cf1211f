import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {countFindings} from '../../domain/findings/findings';
import type {Finding} from '../../domain/findings/findings';
import {findLastTimeoutAt} from '../../domain/incidents/incident';
import {CLUSTER_ID} from '../../domain/schemas';
import type {Decision} from '../../domain/schemas';
import {compareCodeUnits, compareNames} from '../../domain/text';
import {mapTables, RESIDENT_TABLE_IDS} from '../../domain/workspace/tables';
import type {RecordLists, ResidentTableId, StoredRecord} from '../../domain/workspace/tables';
import type {WorkspaceQueries, WorkspaceSummary} from '../types';
import {memoizeResult} from './memoizeResult';
import type {WorkspaceView} from './workspaceView';

const EMPTY_LIST: readonly never[] = [];

/** Newest first. The decisions of one bulk action share a timestamp and sort by title. */
function compareDecisions(left: Decision, right: Decision): number {
  return (
    compareCodeUnits(right.createdAt, left.createdAt) ||
    compareCodeUnits(left.title, right.title) ||
    compareCodeUnits(right.id, left.id)
  );
}

function indexByName<F extends Finding>(findings: readonly F[]): Map<string, F> {
  const findingsByName = new Map<string, F>();
  findings.forEach(finding => findingsByName.set(finding.name, finding));
  return findingsByName;
}

/** Each list and index is computed on first use, so a commit costs nothing for hidden screens. */
export function createQueries(view: WorkspaceView): WorkspaceQueries {
  const {workspace, assumptions, records, findings, getGroupsByTopicId} = view;
  const listTopicFindings = memoizeResult(() =>
    findings.filter(finding => finding.entityType === 'topic'),
  );
  const listGroupFindings = memoizeResult(() =>
    findings.filter(finding => finding.entityType === 'group'),
  );
  const getTopicFindingsByName = memoizeResult(() => indexByName(listTopicFindings()));
  const getGroupFindingsByName = memoizeResult(() => indexByName(listGroupFindings()));

  return {
    getWorkspace: () => workspace,
    getAssumptions: () => assumptions,
    getTopic: id => records.topics.get(id),
    getGroup: id => records.groups.get(id),
    getCluster: () => records.clusters.get(CLUSTER_ID),
    getDecision: id => records.decisions.get(id),
    hasRecord: (tableId, id) => records[tableId].has(id),
    getFinding: id => findings.find(finding => finding.id === id),
    getFindingCounts: memoizeResult(() => countFindings(findings)),
    getResidentData: memoizeResult(() => ({
      workspace,
      assumptions,
      ...mapTables<RecordLists<ResidentTableId>>(RESIDENT_TABLE_IDS, tableId =>
        Array.from<StoredRecord>(records[tableId].values()),
      ),
    })),
    findTopicByName: name => getTopicFindingsByName().get(name)?.topic,
    findGroupByGroupId: groupId => getGroupFindingsByName().get(groupId)?.group,
    listTopics: memoizeResult(() => Array.from(records.topics.values())),
    listTopicFindings,
    listGroupFindings,
    listReviewFindings: () => findings,
    listTopicGroups: topicId =>
      getGroupsByTopicId()
        .get(topicId)
        ?.slice()
        .sort((left, right) => compareNames(left.groupId, right.groupId)) ?? EMPTY_LIST,
    listEntityDecisions: entityId =>
      view.decisionsByEntityId.get(entityId)?.slice().sort(compareDecisions) ?? EMPTY_LIST,
    listDecisions: memoizeResult(() =>
      Array.from(records.decisions.values()).sort(compareDecisions),
    ),
  };
}

/** `queries` must have been created from `view`. */
export function summarizeWorkspace(
  view: WorkspaceView,
  queries: WorkspaceQueries = createQueries(view),
): WorkspaceSummary {
  const {topics, groups, decisions} = view.records;
  return {
    ...view.workspace,
    topicCount: topics.size,
    groupCount: groups.size,
    openDecisionCount: Array.from(decisions.values()).filter(isOpenDecision).length,
    bandCounts: queries.getFindingCounts().bandCounts,
    incidentTimeoutAt: findLastTimeoutAt(groups.values()),
  };
}
