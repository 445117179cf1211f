import {indexDecisionsByEntity, listDecisionEntityIds} from '../../domain/decisions/decisionLookup';
import type {Finding} from '../../domain/findings/findings';
import {compareForReview, mergeForReview} from '../../domain/findings/reviewOrder';
import {deriveFindings, rescoreFinding} from '../../domain/findings/workspaceFindings';
import type {FindingContext} from '../../domain/findings/workspaceFindings';
import {CLUSTER_ID} from '../../domain/schemas';
import type {Assumptions, ConsumerGroup, Decision, Workspace} from '../../domain/schemas';
import {hasSameCurrentValues} from '../../domain/workspace/currentValues';
import {indexGroupsByTopicId} from '../../domain/workspace/subscriptions';
import {mapTables, RESIDENT_TABLE_IDS} from '../../domain/workspace/tables';
import type {ResidentTableId, StoredRecord, TableRecords} from '../../domain/workspace/tables';
import type {ResidentData} from '../../domain/workspace/workspaceData';
import {mapItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {memoizeResult} from './memoizeResult';
import type {ChangedRecordMaps, ChangedRecords} from './resolveChanges';

type RecordMaps = {[Id in ResidentTableId]: ReadonlyMap<string, TableRecords[Id]>};

/** The decoded rows of the tinybase store at one revision, with the risk derived from them. */
export type WorkspaceView = {
  workspace: Workspace;
  assumptions: Assumptions;
  records: RecordMaps;
  decisionsByEntityId: ReadonlyMap<string | null, readonly Decision[]>;
  /** Built on first use, and kept until a group changes. */
  getGroupsByTopicId: () => ReadonlyMap<string, readonly ConsumerGroup[]>;
  /** In Review order. */
  findings: readonly Finding[];
};

export type ViewChanges = Partial<Pick<WorkspaceView, 'workspace' | 'assumptions'>> & {
  records: ChangedRecordMaps<ResidentTableId>;
};

function indexById(records: readonly StoredRecord[]): Map<string, StoredRecord> {
  const recordsById = new Map<string, StoredRecord>();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

function applyChangedRecords(
  records: ReadonlyMap<string, StoredRecord>,
  changedRecords: ChangedRecords<StoredRecord>,
): ReadonlyMap<string, StoredRecord> {
  if (changedRecords.size === 0) {
    return records;
  }
  // `new Map(records)` allocates an array for each entry on Hermes.
  const result = new Map<string, StoredRecord>();
  records.forEach((record, id) => result.set(id, record));
  changedRecords.forEach((record, id) =>
    record === undefined ? result.delete(id) : result.set(id, record),
  );
  return result;
}

function createGroupIndex(groups: RecordMaps['groups']): WorkspaceView['getGroupsByTopicId'] {
  return memoizeResult(() => indexGroupsByTopicId(Array.from(groups.values())));
}

function createFindingContext({
  assumptions,
  records,
  decisionsByEntityId,
}: Omit<WorkspaceView, 'findings'>): FindingContext {
  return {
    assumptions,
    lookup: {
      getTopic: id => records.topics.get(id),
      getGroup: id => records.groups.get(id),
      getCluster: () => records.clusters.get(CLUSTER_ID),
    },
    decisionsByEntityId,
  };
}

/** Returns the ids of the changed topics and groups, and of those whose findings depend on a change. */
function collectAffectedIds(
  {records, getGroupsByTopicId}: WorkspaceView,
  changes: ViewChanges['records'],
): Set<string> {
  const affectedIds = new Set([...changes.topics.keys(), ...changes.groups.keys()]);
  function addDecisionEntity(decision: Decision | undefined): void {
    if (decision !== undefined) {
      listDecisionEntityIds(decision).forEach(entityId => affectedIds.add(entityId));
    }
  }

  if (changes.clusters.size > 0) {
    return new Set([...affectedIds, ...records.topics.keys(), ...records.groups.keys()]);
  }
  changes.decisions.forEach((decision, id) => {
    addDecisionEntity(decision);
    addDecisionEntity(records.decisions.get(id));
  });
  changes.topics.forEach((topic, id) => {
    const previousTopic = records.topics.get(id);
    // A group's finding ignores the proposals of its topics.
    if (!topic || !previousTopic || !hasSameCurrentValues(topic, previousTopic)) {
      getGroupsByTopicId()
        .get(id)
        ?.forEach(group => affectedIds.add(group.id));
    }
  });
  return affectedIds;
}

export function* createView(data: ResidentData): IncrementalTask<WorkspaceView> {
  const records = mapTables<RecordMaps>(RESIDENT_TABLE_IDS, tableId => indexById(data[tableId]));
  const view = {
    workspace: data.workspace,
    assumptions: data.assumptions,
    records,
    decisionsByEntityId: indexDecisionsByEntity(data.decisions),
    getGroupsByTopicId: createGroupIndex(records.groups),
  };
  const findings = yield* deriveFindings(data.topics, data.groups, createFindingContext(view));
  return {...view, findings};
}

/** Returns the view after `changes`. Only the affected findings are recomputed. */
export function* updateView(
  previousView: WorkspaceView,
  changes: ViewChanges,
): IncrementalTask<WorkspaceView> {
  const {workspace = previousView.workspace, assumptions = previousView.assumptions} = changes;
  const records = mapTables<RecordMaps>(RESIDENT_TABLE_IDS, tableId =>
    applyChangedRecords(previousView.records[tableId], changes.records[tableId]),
  );
  const decisionsByEntityId =
    changes.records.decisions.size === 0
      ? previousView.decisionsByEntityId
      : indexDecisionsByEntity(Array.from(records.decisions.values()));
  const getGroupsByTopicId =
    changes.records.groups.size === 0
      ? previousView.getGroupsByTopicId
      : createGroupIndex(records.groups);
  const view = {workspace, assumptions, records, decisionsByEntityId, getGroupsByTopicId};

  yield 0;
  const affectedIds = collectAffectedIds(previousView, changes.records);
  if (assumptions.recoveryTargetMinutes !== previousView.assumptions.recoveryTargetMinutes) {
    records.groups.forEach(group => affectedIds.add(group.id));
  }
  const idList = Array.from(affectedIds);
  const affectedFindings = yield* deriveFindings(
    idList.map(id => records.topics.get(id)).filter(topic => topic !== undefined),
    idList.map(id => records.groups.get(id)).filter(group => group !== undefined),
    createFindingContext(view),
  );
  let otherFindings = previousView.findings.filter(finding => !affectedIds.has(finding.id));
  if (assumptions !== previousView.assumptions) {
    otherFindings = yield* mapItems(otherFindings, finding => rescoreFinding(finding, assumptions));
    otherFindings.sort(compareForReview);
  }
  return {...view, findings: mergeForReview(otherFindings, affectedFindings)};
}
