import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
} from '../../../test/support/builders';
import {dumpDatabase} from '../../../test/support/databaseFaults';
import {buildAcceptedDecision, buildChange} from '../../../test/support/decisionBuilders';
import {openTestWorkspace, reopenWorkspace} from '../../../test/support/testWorkspace';
import {DuplicateNameError} from '../errors';

function upsertTopics(store, ...upserts) {
  return store.runCommand(() => ({topics: {upserts}}));
}

describe('runCommand', () => {
  test.each([
    ['peakMBps', {topics: {upserts: [buildTopic({peakMBps: NaN})]}}],
    ['lag', {groups: {upserts: [buildGroup({lag: Infinity})]}}],
    ['title', {decisions: {upserts: [buildDecision({title: ''})]}}],
    ['text', {evidence: {upserts: [buildEvidence({text: 'x'.repeat(2_001)})]}}],
    ['entityId', {evidence: {upserts: [buildEvidence({entityId: 'missing'})]}}],
    ['targetUtilization', {assumptions: buildAssumptions({targetUtilization: 0})}],
    ['workspaceId', {topics: {upserts: [buildTopic({workspaceId: 'workspace-2'})]}}],
  ])('stores nothing when %s is invalid', async (fieldName, changes) => {
    const {store, services} = await openTestWorkspace({topics: [buildTopic()]});
    const expectedRows = await dumpDatabase(services);

    await expect(store.runCommand(() => changes)).rejects.toThrow(fieldName);

    expect(await dumpDatabase(services)).toEqual(expectedRows);
  });

  test.each([
    ['NUL', 'before\u0000after'],
    ['a lone surrogate', 'half \uD83D pair'],
    ['a leading U+FFFD', '\uFFFD{"a":1}'],
    ['SQL', "'); DROP TABLE records; --"],
  ])('preserves text with %s across a restart', async (_description, notes) => {
    const {store, services} = await openTestWorkspace();

    await upsertTopics(store, buildTopic({notes}));

    expect((await reopenWorkspace(services)).getQueries().getTopic('topic-1').notes).toBe(notes);
  });

  test('lets two topics exchange names', async () => {
    const {store} = await openTestWorkspace({
      topics: [buildTopic({name: 'a'}), buildTopic({id: 'topic-2', name: 'b'})],
    });

    await upsertTopics(store, buildTopic({name: 'b'}), buildTopic({id: 'topic-2', name: 'a'}));

    expect(
      store
        .getQueries()
        .listTopicFindings()
        .map(({id}) => id),
    ).toEqual(['topic-2', 'topic-1']);
  });

  test.each([
    ['before', [buildTopic({id: 'topic-2', name: 'a'}), buildTopic({name: 'a'})]],
    ['after', [buildTopic({name: 'a'}), buildTopic({id: 'topic-2', name: 'a'})]],
  ])('rejects a new topic %s a changed one that keeps the same name', async (_order, topics) => {
    const {store} = await openTestWorkspace({topics: [buildTopic({name: 'a'})]});

    await expect(upsertTopics(store, ...topics)).rejects.toBeInstanceOf(DuplicateNameError);
  });

  test('writes only the changed record', async () => {
    const {store, services} = await openTestWorkspace({
      topics: [buildTopic()],
      groups: [buildGroup()],
    });
    const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');

    await upsertTopics(store, buildTopic({partitions: 12}));

    expect(JSON.stringify(executeBatch.mock.calls[0])).not.toContain('group-1');
  });

  test('does not start a transaction for empty changes', async () => {
    const {store, services} = await openTestWorkspace();
    const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');

    await upsertTopics(store);

    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('sets updatedAt of the workspace', async () => {
    const {store, services} = await openTestWorkspace();
    services.clock.setCurrentTime(new Date('2027-02-01T00:00:00.000Z'));

    await upsertTopics(store, buildTopic());

    expect(store.getQueries().getWorkspace().updatedAt).toBe('2027-02-01T00:00:00.000Z');
  });

  test('notifies a subscriber after the commit', async () => {
    const {store} = await openTestWorkspace();
    const listener = jest.fn(() => store.getQueries().listTopicFindings().length);
    store.subscribe(listener);

    await upsertTopics(store, buildTopic(), buildTopic({id: 'topic-2', name: 'returns'}));

    expect(listener).toHaveLastReturnedWith(2);
  });

  test('leaves earlier queries unchanged', async () => {
    const {store} = await openTestWorkspace({topics: [buildTopic()]});
    const earlierQueries = store.getQueries();

    await upsertTopics(store, buildTopic({partitions: 12}));

    expect(earlierQueries.getTopic('topic-1').partitions).toBe(8);
  });
});

describe("the changedSinceApproval alert of a change that a group's decision holds", () => {
  async function editApprovedProposal() {
    const {store} = await openTestWorkspace({
      topics: [buildTopic({proposedPartitions: 12})],
      groups: [buildGroup()],
      decisions: [
        buildAcceptedDecision([buildChange('partitions', 8, 12)], {
          entityType: 'group',
          entityId: 'group-1',
        }),
      ],
    });
    await upsertTopics(store, buildTopic({proposedPartitions: 16}));
    return store;
  }

  test('appears on the topic when its proposal changes', async () => {
    const store = await editApprovedProposal();

    expect(store.getQueries().getFinding('topic-1').alerts).toEqual(['changedSinceApproval']);
  });

  test('disappears when the decision is deleted', async () => {
    const store = await editApprovedProposal();

    await store.runCommand(() => ({decisions: {deletedIds: ['decision-1']}}));

    expect(store.getQueries().getFinding('topic-1').alerts).toEqual([]);
  });
});

describe("a group's finding", () => {
  test('equals a recomputed one after only proposals of its topic change', async () => {
    const {store, services} = await openTestWorkspace({
      topics: [buildTopic({partitions: 2})],
      groups: [buildGroup()],
    });

    await upsertTopics(
      store,
      buildTopic({partitions: 2, proposedPartitions: 12, proposedRetentionHours: 0.01}),
    );

    expect(store.getQueries().getFinding('group-1')).toEqual(
      (await reopenWorkspace(services)).getQueries().getFinding('group-1'),
    );
  });

  test('follows a current value of its topic', async () => {
    const {store} = await openTestWorkspace({
      topics: [buildTopic({partitions: 4})],
      groups: [buildGroup({consumers: 4})],
    });

    await upsertTopics(store, buildTopic({partitions: 3}));

    expect(store.getQueries().getFinding('group-1').recovery.idleConsumerCount).toBe(1);
  });
});

describe('queries', () => {
  test('list decisions newest first', async () => {
    const newerDecision = buildDecision({id: 'decision-0', createdAt: '2027-02-01T00:00:00.000Z'});
    const {store} = await openTestWorkspace({decisions: [buildDecision(), newerDecision]});

    expect(store.getQueries().listDecisions()).toEqual([newerDecision, buildDecision()]);
  });

  test('list the groups of a topic by groupId', async () => {
    const auditGroup = buildGroup({id: 'group-2', groupId: 'audit'});
    const unlinkedGroup = buildGroup({
      id: 'group-3',
      groupId: 'other',
      topicId: null,
      topicName: 'returns',
    });
    const {store} = await openTestWorkspace({
      topics: [buildTopic()],
      groups: [buildGroup(), auditGroup, unlinkedGroup],
    });

    expect(store.getQueries().listTopicGroups('topic-1')).toEqual([auditGroup, buildGroup()]);
  });
});
