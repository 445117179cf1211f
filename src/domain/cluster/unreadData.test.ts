import {buildGroup, buildTopic} from '../../../test/support/builders';
import {importText} from '../../../test/support/importText';
import {
  buildHourlyMeans,
  buildTraffic,
  buildTrafficSummary,
} from '../../../test/support/trafficBuilders';
import {createDecisionLookup} from '../decisions/decisionLookup';
import {createCluster} from '../schemas';
import {createEntityLookup} from '../workspace/workspaceData';
import {findEndangeredData} from './unreadData';

/** The default group is one hour behind: 3,600,000 messages at 1,000 msgs/s, on 8 partitions. */
function isEndangered(topicFields, groupFields = {}, clusterFields = {}) {
  const topic = buildTopic(topicFields);
  const groups = [buildGroup(groupFields)];
  const lookup = createEntityLookup({
    topics: [topic],
    groups,
    clusters: [createCluster(clusterFields)],
  });
  return findEndangeredData(topic, {...lookup, listTopicGroups: () => groups}) !== undefined;
}

function buildDailyTraffic(nightRate) {
  return buildTraffic({messagesIn: buildTrafficSummary(buildHourlyMeans(1_000, nightRate))});
}

test.each([
  ['the lag is older than the new retention', {proposedRetentionHours: 0.5}, {}],
  [
    'one partition has all of the lag',
    {proposedRetentionHours: 6},
    {partitionLags: {0: 3_600_000, 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0, 7: 0}},
  ],
  [
    'the lag may date from the quiet hours',
    {proposedRetentionHours: 6, traffic: buildDailyTraffic(100)},
    {},
  ],
  ['the produce rate is unknown', {proposedRetentionHours: 72}, {produceRate: null}],
  ['the lag is unknown', {proposedRetentionHours: 72}, {lag: null}],
  [
    '450 MB are unread in a partition of 400 MB',
    {proposedRetentionBytes: 400e6, messageSizeBytes: 1_000},
    {},
  ],
])('finds unread data at risk when %s', (_condition, topicFields, groupFields) => {
  expect(isEndangered(topicFields, groupFields)).toBe(true);
});

test.each([
  ['the lag is younger than the new retention', {proposedRetentionHours: 6}, {}],
  ['there is no lag', {proposedRetentionHours: 1}, {lag: 0, produceRate: null}],
  [
    'the topic is idle at night, but receives the lag within a day',
    {proposedRetentionHours: 72, traffic: buildDailyTraffic(0)},
    {},
  ],
  [
    '450 MB are unread in a partition of 500 MB',
    {proposedRetentionBytes: 500e6, messageSizeBytes: 1_000},
    {},
  ],
  ['the retention increases', {proposedRetentionHours: 200}, {lag: null}],
])('finds none when %s', (_condition, topicFields, groupFields) => {
  expect(isEndangered(topicFields, groupFields)).toBe(false);
});

test("treats a retention above the cluster's default as an increase", () => {
  expect(
    isEndangered(
      {retentionHours: null, proposedRetentionHours: 48},
      {lag: null},
      {defaultRetentionHours: 24},
    ),
  ).toBe(false);
});

describe('a topic without a member, in a group that still reads another', () => {
  /** `logs` receives 100 msgs/s, so its lag of 43,200,000 is five days old. */
  function formatSnapshot(time, addedCount) {
    return `2027-01-01T${time}Z
GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID
billing payments 0 ${addedCount} ${addedCount} 0 member-1 /192.0.2.1 client-1
billing logs 0 0 ${43_200_000 + addedCount} ${43_200_000 + addedCount} - - -
`;
  }

  test.each([
    [72, true],
    [144, false],
  ])('at a retention of %d h, endangered is %s', async (proposedRetentionHours, expected) => {
    const data = await importText(
      formatSnapshot('10:00:00', 0) + formatSnapshot('10:01:00', 6_000),
    );
    const topic = {...data.topics.find(({name}) => name === 'logs'), proposedRetentionHours};

    expect(findEndangeredData(topic, createDecisionLookup(data)) !== undefined).toBe(expected);
  });
});
