import {CLUSTER_ID} from '../schemas';
import type {Decision} from '../schemas';
import type {TableRecords} from '../workspace/tables';
import {listDecisionEntityIds} from './decisionLookup';
import type {DecisionLookup} from './decisionLookup';

/** The records that a command writes, by id. An undefined record is a deletion. */
export type PendingRecords = {
  [Id in 'topics' | 'groups' | 'clusters' | 'decisions']: Map<string, TableRecords[Id] | undefined>;
};

/** The workspace as it will be once the pending records are saved. */
export interface PendingLookup extends DecisionLookup {
  /** Adds `decision` to the pending records. */
  setDecision(decision: Decision): void;
}

function selectRecord<Row>(
  pendingRows: ReadonlyMap<string, Row | undefined>,
  id: string,
  storedRow: Row | undefined,
): Row | undefined {
  return pendingRows.has(id) ? pendingRows.get(id) : storedRow;
}

/** `listTopicGroups` of the result omits a group that only the pending records subscribe. */
export function createPendingLookup(
  storedLookup: DecisionLookup,
  {
    topics = new Map(),
    groups = new Map(),
    clusters = new Map(),
    decisions = new Map(),
  }: Partial<PendingRecords>,
): PendingLookup {
  const pendingIdsByEntityId = new Map<string, string[]>();

  function setDecision(decision: Decision): void {
    decisions.set(decision.id, decision);
    for (const entityId of listDecisionEntityIds(decision)) {
      const pendingIds = pendingIdsByEntityId.get(entityId) ?? [];
      if (!pendingIds.includes(decision.id)) {
        pendingIdsByEntityId.set(entityId, pendingIds.concat(decision.id));
      }
    }
  }

  decisions.forEach(decision => decision && setDecision(decision));
  return {
    setDecision,
    getTopic: id => selectRecord(topics, id, storedLookup.getTopic(id)),
    getGroup: id => selectRecord(groups, id, storedLookup.getGroup(id)),
    getCluster: () => selectRecord(clusters, CLUSTER_ID, storedLookup.getCluster()),
    listTopics: () =>
      storedLookup
        .listTopics()
        .filter(({id}) => !topics.has(id))
        .concat(Array.from(topics.values()).filter(topic => topic !== undefined)),
    listTopicGroups: topicId =>
      storedLookup
        .listTopicGroups(topicId)
        .flatMap(group => selectRecord(groups, group.id, group) ?? []),
    listEntityDecisions: entityId =>
      storedLookup
        .listEntityDecisions(entityId)
        .filter(({id}) => !decisions.has(id))
        .concat(pendingIdsByEntityId.get(entityId)?.flatMap(id => decisions.get(id) ?? []) ?? []),
  };
}
