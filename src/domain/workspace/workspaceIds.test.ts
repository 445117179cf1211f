import {
  buildCreationContext,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
  TEST_TIMESTAMP,
  WORKSPACE_ID,
} from '../../../test/support/builders';
import {remapWorkspaceIds} from './workspaceIds';

const PARTITION_CHANGE = {
  entityType: 'topic',
  entityId: 'topic-1',
  field: 'partitions',
  currentValue: 8,
  proposedValue: 12,
};

function remapRecords(records) {
  return remapWorkspaceIds(buildWorkspaceData(records), buildCreationContext('new').createId);
}

test('leaves no old id in any record', () => {
  const importRecord = {
    id: 'import-1',
    workspaceId: WORKSPACE_ID,
    fileName: 'topics.csv',
    kind: 'topicsCsv',
    rowsOk: 1,
    rowsFailed: 0,
    importedAt: TEST_TIMESTAMP,
  };

  const data = remapRecords({
    topics: [buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence()],
    decisions: [buildDecision({decidedChanges: [PARTITION_CHANGE]})],
    imports: [importRecord],
  });

  expect(JSON.stringify(data)).not.toMatch(/(workspace|topic|group|evidence|decision|import)-1/);
});

test('keeps a group linked to its topic', () => {
  const {topics, groups} = remapRecords({topics: [buildTopic()], groups: [buildGroup()]});

  expect(groups[0].topicId).toBe(topics[0].id);
});

test('keeps an unlinked group unlinked', () => {
  expect(remapRecords({groups: [buildGroup({topicId: null})]}).groups[0].topicId).toBeNull();
});

test('keeps evidence attached to its entity', () => {
  const {topics, evidence} = remapRecords({topics: [buildTopic()], evidence: [buildEvidence()]});

  expect(evidence[0].entityId).toBe(topics[0].id);
});

test('keeps decidedChanges attached to their entity', () => {
  const {topics, decisions} = remapRecords({
    topics: [buildTopic()],
    decisions: [buildDecision({decidedChanges: [PARTITION_CHANGE]})],
  });

  expect(decisions[0].decidedChanges[0].entityId).toBe(topics[0].id);
});

test('gives every reference to one removed entity the same new id', () => {
  const {decisions} = remapRecords({
    decisions: [buildDecision(), buildDecision({id: 'decision-2'})],
  });

  expect(decisions.map(decision => decision.entityId)).toEqual(['new-3', 'new-3']);
});
