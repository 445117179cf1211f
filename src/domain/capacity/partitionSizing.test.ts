import {buildAssumptions, buildGroup, buildTopic} from '../../../test/support/builders';
import {formatGroupDescription, importText} from '../../../test/support/importText';
import {createSlowestGroupFinder, sizePartitions} from './partitionSizing';

// 40,000 msgs/s of 1.2 kB.
const TOPIC = buildTopic({peakMBps: 48, messageSizeBytes: 1_200});

function sizeTopic(topic, groups, assumptionOverrides = {}) {
  const lookup = {
    getTopic: () => topic,
    getCluster: () => undefined,
    listTopicGroups: () => groups,
  };
  return sizePartitions(
    topic,
    createSlowestGroupFinder(lookup)(topic.id),
    buildAssumptions(assumptionOverrides),
  );
}

test('40,000 msgs/s of 1.2 kB need 7 partitions for producers and 39 for consumers of 1,500 msgs/s', () => {
  expect(sizeTopic(TOPIC, [buildGroup({perConsumerRate: 1_500})])).toMatchObject({
    producerPartitionCount: 7,
    requiredCount: 39,
    isDecidedByConsumers: true,
  });
});

test('producers decide when the consumers are fast', () => {
  expect(sizeTopic(TOPIC, [buildGroup({perConsumerRate: 20_000})])).toMatchObject({
    requiredCount: 7,
    isDecidedByConsumers: false,
  });
});

test('the slowest group decides', () => {
  const groups = [
    buildGroup({perConsumerRate: 9_000}),
    buildGroup({id: 'group-2', groupId: 'mailer', perConsumerRate: 1_500}),
  ];

  expect(sizeTopic(TOPIC, groups).consumerSizing.groupId).toBe('mailer');
});

test('growth applies to the consumers too', () => {
  expect(
    sizeTopic(TOPIC, [buildGroup({perConsumerRate: 1_500})], {growthPercent: 100}).requiredCount,
  ).toBe(77);
});

test('consumers size nothing without a message rate', () => {
  expect(sizeTopic(buildTopic(), [buildGroup()]).consumerSizing).toBeNull();
});

test('a rate that is only a lower bound sizes nothing', async () => {
  const snapshots = [0, 1].map(
    minute =>
      `2027-01-09T02:0${minute}:00Z\n${formatGroupDescription([{offset: 6_000 * (minute + 1), lag: 0}])}`,
  );
  const {groups} = await importText(snapshots.join('\n'), {topics: [TOPIC]});

  expect(sizeTopic(TOPIC, groups)).toMatchObject({consumerSizing: null, requiredCount: 7});
});
