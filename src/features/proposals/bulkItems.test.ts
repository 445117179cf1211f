import {buildTopic} from '../../../test/support/builders';
import {buildMeasuredGroup} from '../../../test/support/mergeSnapshotText';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {planBulkActions} from './bulkItems';

test('a topic that Kafka Streams reads has a warning, and is not selected', async () => {
  const topic = buildTopic({name: 'orders', partitions: 6});
  const group = buildMeasuredGroup([{member: 'app-StreamThread-1-consumer'}]);
  group.subscriptions[0].topicId = topic.id;
  const {store} = await openTestWorkspace({topics: [topic], groups: [group]});

  const [item] = planBulkActions(store.getQueries()).itemsByAction.propose;

  expect(item.describeEdits()).toContain('Kafka Streams application stops');
  expect(item.isPreselected).toBe(false);
});
