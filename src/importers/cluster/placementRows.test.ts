import {parseInput, parseLines} from '../../../test/support/kafkaSamples';

const HEADER =
  'Topic: orders\tTopicId: 3ipIfxjARfS0Dq1slfP7lw\tPartitionCount: 2\tReplicationFactor: 3\tConfigs: min.insync.replicas=2';
const FIRST_ROW = '\tTopic: orders\tPartition: 0\tLeader: 11\tReplicas: 11,1,112\tIsr: 11,1,112';

function parseSecondRow(rowEnd) {
  return parseLines(HEADER, FIRST_ROW, `\tTopic: orders\tPartition: 1\t${rowEnd}`).topics[0]
    .placement;
}

test('keeps the replica order, the leader and the in-sync replicas', () => {
  expect(parseSecondRow('Leader: 1\tReplicas: 112,11,1\tIsr: 1')).toEqual({
    replicas: [
      [11, 1, 112],
      [112, 11, 1],
    ],
    leaders: [11, 1],
    inSyncReplicas: [[11, 1, 112], [1]],
    runningReassignments: [],
  });
});

test.each(['none', '-1'])('reads the leader "%s" as offline', leaderText => {
  expect(
    parseSecondRow(`Leader: ${leaderText}\tReplicas: 1,11,112\tIsr: \tElr: 1`).leaders[1],
  ).toBe(-1);
});

test('keeps a running reassignment', () => {
  const placement = parseSecondRow(
    'Leader: 1\tReplicas: 4,11,112,1\tIsr: 1,11,112\tAdding Replicas: 4\tRemoving Replicas: 1',
  );

  expect(placement.runningReassignments).toEqual([
    {partition: 1, addingReplicas: [4], removingReplicas: [1]},
  ]);
});

test('reads the placement and brokers of kcat JSON', () => {
  const partition = {partition: 0, leader: 2, replicas: [{id: 2}, {id: 1}], isrs: [{id: 2}]};
  const parsed = parseInput(
    JSON.stringify({
      originating_broker: {id: 2},
      brokers: [{id: 2}],
      topics: [{topic: 'orders', partitions: [partition]}],
    }),
  );

  expect(parsed).toMatchObject({
    brokers: [{id: 2}],
    topics: [{placement: {replicas: [[2, 1]], inSyncReplicas: [[2]]}}],
  });
});

test('reads an offline partition in kcat text', () => {
  const parsed = parseLines(
    '  topic "orders" with 1 partitions:',
    '    partition 0, leader -1, replicas: 1,2, isrs: 1, Broker: Leader not available',
  );

  expect(parsed.topics[0].placement).toMatchObject({leaders: [-1], inSyncReplicas: [[1]]});
});

test('reads the replicas of rpk, which prints no in-sync replicas', () => {
  const parsed = parseLines(
    '$ rpk topic describe orders -p',
    'PARTITION  LEADER  EPOCH  REPLICAS  LOG-START-OFFSET  HIGH-WATERMARK',
    '0          2       7      [0 1 2]   0                 90',
  );

  expect(parsed.topics[0].placement).toMatchObject({
    replicas: [[0, 1, 2]],
    leaders: [2],
    inSyncReplicas: [null],
  });
});

const DAMAGES = {
  'cut at any width': (text, width) => text.replace(/^.*$/gm, line => line.slice(0, width)),
  'wrapped at any width': (text, width) =>
    text.replace(new RegExp(`(.{${width}})(?=.)`, 'g'), '$1\n'),
  'ended at any character': (text, width) => text.slice(0, text.length - 100 + width),
};

const SHORT_HEADER =
  'Topic:orders PartitionCount:2 ReplicationFactor:3 Configs:retention.ms=86400000';
const KCAT_ROW = '    partition 0, leader 11, replicas: 11,1,112, isrs: 11,1,112';

describe.each([
  ['kafka-topics', [SHORT_HEADER, FIRST_ROW, FIRST_ROW.replace(': 0', ': 1'), ''].join('\n')],
  [
    'kcat',
    [
      'Metadata for all topics (from broker 11: kafka-11.example.test:9092/11):',
      '  topic "orders" with 2 partitions:',
      KCAT_ROW,
      KCAT_ROW.replace(' 0,', ' 1,'),
      '',
    ].join('\n'),
  ],
])('a healthy description from %s', (_tool, text) => {
  test.each(Object.entries(DAMAGES))(
    'gives whole lists or none when it is %s',
    (_damage, damageText) => {
      const lists = Array.from({length: 55}, (_, index) => parseInput(damageText(text, 45 + index)))
        .flatMap(parsed => parsed.topics)
        .flatMap(({placement}) =>
          placement ? [...placement.replicas, ...placement.inSyncReplicas] : [],
        );

      expect(new Set(lists.filter(Boolean).map(String))).toEqual(new Set(['11,1,112']));
    },
  );
});
