import {buildDecision, buildEvidence, buildGroup, buildTopic} from '../../../test/support/builders';
import {
  openTestWorkspace,
  readEvidence,
  readWorkspaceData,
  reopenWorkspace,
} from '../../../test/support/testWorkspace';
import {DuplicateNameError} from '../errors';
import {deleteTopic, saveTopic} from './topics';

describe('saveTopic', () => {
  test('stores a new topic in the database', async () => {
    const {store, services} = await openTestWorkspace();

    await saveTopic(store, {fields: {name: 'returns', partitions: 6}});

    const queries = (await reopenWorkspace(services)).getQueries();
    expect(queries.findTopicByName('returns')).toMatchObject({partitions: 6, peakMBps: null});
  });

  test('keeps the fields that the patch omits or leaves undefined', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic()]});

    await saveTopic(store, {recordId: 'topic-1', fields: {partitions: 12, owner: undefined}});

    expect(store.getQueries().getTopic('topic-1')).toEqual(buildTopic({partitions: 12}));
  });

  test('rejects an edit of a deleted topic', async () => {
    const {store} = await openTestWorkspace();

    const result = saveTopic(store, {recordId: 'topic-1', fields: {partitions: 12}});

    await expect(result).rejects.toThrow('recordId=topic-1');
  });

  test('stores one topic when the same new topic is saved twice at once', async () => {
    const {store} = await openTestWorkspace();
    const edit = {fields: {name: 'returns', partitions: 6}};

    await Promise.allSettled([saveTopic(store, edit), saveTopic(store, edit)]);

    expect(store.getQueries().listTopicFindings()).toHaveLength(1);
  });

  test('rejects a rename to the name of another topic', async () => {
    const {store} = await openTestWorkspace({
      topics: [buildTopic(), buildTopic({id: 'topic-2', name: 'returns'})],
    });

    const result = saveTopic(store, {recordId: 'topic-2', fields: {name: 'orders.v1'}});

    await expect(result).rejects.toBeInstanceOf(DuplicateNameError);
  });

  test.each([
    ['proposedPartitions', 8],
    ['proposedReplicationFactor', 3],
  ])('stores %s as null when it equals the current value', async (field, currentValue) => {
    const {store} = await openTestWorkspace({topics: [buildTopic()]});

    await saveTopic(store, {recordId: 'topic-1', fields: {[field]: currentValue}});

    expect(store.getQueries().getTopic('topic-1')[field]).toBeNull();
  });

  test('stores a proposed partition decrease', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic({partitions: 12})]});

    await saveTopic(store, {recordId: 'topic-1', fields: {proposedPartitions: 8}});

    expect(store.getQueries().getTopic('topic-1').proposedPartitions).toBe(8);
  });

  test('links an unlinked group when its topic is added', async () => {
    const {store} = await openTestWorkspace({groups: [buildGroup({topicId: null})]});

    await saveTopic(store, {fields: {name: 'orders.v1', partitions: 8}});

    const queries = store.getQueries();
    expect(queries.getGroup('group-1').subscriptions[0].topicId).toBe(
      queries.findTopicByName('orders.v1').id,
    );
  });

  test('links an unlinked group when a topic is renamed to its topicName', async () => {
    const {store} = await openTestWorkspace({
      topics: [buildTopic()],
      groups: [buildGroup({topicId: null, topicName: 'orders.v2'})],
    });

    await saveTopic(store, {recordId: 'topic-1', fields: {name: 'orders.v2'}});

    expect(store.getQueries().getGroup('group-1').subscriptions[0].topicId).toBe('topic-1');
  });

  test('updates topicName of the linked groups on a rename', async () => {
    const {store, services} = await openTestWorkspace({
      topics: [buildTopic()],
      groups: [buildGroup()],
    });

    await saveTopic(store, {recordId: 'topic-1', fields: {name: 'orders.v2'}});

    const queries = (await reopenWorkspace(services)).getQueries();
    expect(queries.getGroup('group-1').subscriptions[0]).toMatchObject({
      topicId: 'topic-1',
      topicName: 'orders.v2',
    });
  });

  test('rescores the linked groups when the partition count changes', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic()], groups: [buildGroup()]});

    await saveTopic(store, {recordId: 'topic-1', fields: {partitions: 2}});

    expect(store.getQueries().getFinding('group-1').risk.score).toBe(90);
  });

  test('lists added evidence before earlier evidence', async () => {
    const {store} = await openTestWorkspace({
      topics: [buildTopic()],
      evidence: [buildEvidence({text: 'Earlier'})],
    });
    const evidenceEdits = {added: [{text: 'Later', sourceFile: 'peak.csv'}], removedIds: []};

    await saveTopic(store, {recordId: 'topic-1', fields: {}, evidenceEdits});

    const evidence = await readEvidence(store, 'topic-1');
    expect(evidence.map(entry => entry.text)).toEqual(['Later', 'Earlier']);
  });

  test('deletes only the evidence in removedIds', async () => {
    const retainedEvidence = buildEvidence({id: 'evidence-2'});
    const {store, services} = await openTestWorkspace({
      topics: [buildTopic()],
      evidence: [buildEvidence(), retainedEvidence],
    });
    const evidenceEdits = {added: [], removedIds: ['evidence-1']};

    await saveTopic(store, {recordId: 'topic-1', fields: {}, evidenceEdits});

    expect(await readEvidence(await reopenWorkspace(services), 'topic-1')).toEqual([
      retainedEvidence,
    ]);
  });
});

describe('deleteTopic', () => {
  const groupEvidence = buildEvidence({id: 'evidence-2', entityType: 'group', entityId: 'group-1'});
  const records = {
    topics: [buildTopic()],
    groups: [buildGroup()],
    evidence: [buildEvidence(), groupEvidence],
    decisions: [buildDecision()],
  };

  test('keeps topicName on the groups that it unlinks', async () => {
    const {store} = await openTestWorkspace(records);

    await deleteTopic(store, 'topic-1', 'unlink');

    expect(store.getQueries().getGroup('group-1')).toEqual(buildGroup({topicId: null}));
  });

  test('deletes the linked groups when linkedGroupAction is "delete"', async () => {
    const {store} = await openTestWorkspace(records);

    await deleteTopic(store, 'topic-1', 'delete');

    expect(store.getQueries().listReviewFindings()).toEqual([]);
  });

  test('deletes the evidence of the topic', async () => {
    const {store} = await openTestWorkspace(records);

    await deleteTopic(store, 'topic-1', 'unlink');

    expect((await readWorkspaceData(store)).evidence).toEqual([groupEvidence]);
  });

  test('deletes the evidence of the deleted groups', async () => {
    const {store} = await openTestWorkspace(records);

    await deleteTopic(store, 'topic-1', 'delete');

    expect((await readWorkspaceData(store)).evidence).toEqual([]);
  });

  test('keeps the decisions about the topic', async () => {
    const {store} = await openTestWorkspace(records);

    await deleteTopic(store, 'topic-1', 'delete');

    expect(store.getQueries().listDecisions()).toEqual([buildDecision()]);
  });
});
