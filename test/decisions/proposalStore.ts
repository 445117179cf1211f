import {summarizeDecisionStatuses} from '../../src/presentation/decisions/decisionText';
import {saveTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {buildGroup, buildTopic} from '../support/builders';
import {openTestWorkspace} from '../support/testWorkspace';

/** Opens a workspace that proposes 6 → 12 partitions and 3 → 6 consumers. */
export async function openStore({topic, group} = {}) {
  const {store} = await openTestWorkspace({
    topics: [buildTopic({partitions: 6, proposedPartitions: 12, ...topic})],
    groups: [buildGroup({consumers: 3, proposedConsumers: 6, ...group})],
  });
  return store;
}

export function editTopic(store, fields) {
  return saveTopic(store, {recordId: 'topic-1', fields});
}

export function importGroupValue(store, columnName, value) {
  return importText(store, `group_id,topic,${columnName}\nbilling-sync,orders.v1,${value}\n`);
}

export function getDecision(store, recordId) {
  return store.getQueries().getDecision(recordId);
}

export function listStatusLabels(store, recordId) {
  return summarizeDecisionStatuses(getDecision(store, recordId), store.getQueries()).map(
    ({label}) => label,
  );
}
