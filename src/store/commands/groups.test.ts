import {
  buildEvidence,
  buildGroup,
  buildSubscription,
  buildTopic,
} from '../../../test/support/builders';
import {openTestWorkspace, readWorkspaceData} from '../../../test/support/testWorkspace';
import {DuplicateNameError} from '../errors';
import {deleteGroup, saveGroup} from './groups';

const TOPICS = [buildTopic(), buildTopic({id: 'topic-2', name: 'returns'})];

async function patchStoredGroup(group, fields) {
  const {store} = await openTestWorkspace({topics: TOPICS, groups: [group]});
  await saveGroup(store, {recordId: group.id, fields});
  return store.getQueries().getGroup(group.id);
}

describe('saveGroup', () => {
  test.each([
    ['orders.v1', 'topic-1'],
    ['missing', null],
  ])('gives a new group on the topic %s the topicId %s', async (topicName, expectedTopicId) => {
    const {store} = await openTestWorkspace({topics: TOPICS});

    await saveGroup(store, {
      fields: {groupId: 'billing', subscriptions: [buildSubscription({topicName})]},
    });

    expect(store.getQueries().findGroupByGroupId('billing').subscriptions[0].topicId).toBe(
      expectedTopicId,
    );
  });

  test('relinks the group when topicName changes', async () => {
    const group = await patchStoredGroup(buildGroup(), {
      subscriptions: [buildSubscription({topicName: 'returns'})],
    });

    expect(group.subscriptions[0].topicId).toBe('topic-2');
  });

  test('rejects a new group whose groupId is in use', async () => {
    const {store} = await openTestWorkspace({topics: TOPICS, groups: [buildGroup()]});

    const result = saveGroup(store, {
      fields: {groupId: 'billing-sync', subscriptions: [buildSubscription()]},
    });

    await expect(result).rejects.toBeInstanceOf(DuplicateNameError);
  });

  test.each([
    ['proposedConsumers', 4],
    ['proposedPerConsumerRate', 500],
    ['proposedProduceRate', 1_000],
  ])('stores %s as null when it equals the current value', async (field, currentValue) => {
    const group = await patchStoredGroup(buildGroup(), {[field]: currentValue});

    expect(group[field]).toBeNull();
  });
});

test('deleteGroup deletes the group with its evidence', async () => {
  const {store} = await openTestWorkspace({
    topics: TOPICS,
    groups: [buildGroup()],
    evidence: [buildEvidence({entityType: 'group', entityId: 'group-1'})],
  });

  await deleteGroup(store, 'group-1');

  expect(await readWorkspaceData(store)).toMatchObject({groups: [], evidence: []});
});
