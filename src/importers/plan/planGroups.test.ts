import {buildGroup, buildTopic} from '../../../test/support/builders';
import {formatGroupDescription, importAfter, importText} from '../../../test/support/importText';

const ONE_TOPIC = formatGroupDescription([{topicName: 'orders.v1'}]);
const TWO_TOPICS = formatGroupDescription([{topicName: 'orders.v1'}, {topicName: 'returns'}]);

describe('record per topic', () => {
  test("stores a group on one topic under Kafka's id", async () => {
    const {groups} = await importText(ONE_TOPIC);

    expect(groups).toMatchObject([{groupId: 'invoicing', kafkaGroupId: null}]);
  });

  test('stores a group on two topics as two records', async () => {
    const {groups} = await importText(TWO_TOPICS);

    expect(groups).toMatchObject([
      {groupId: 'invoicing [orders.v1]', kafkaGroupId: 'invoicing'},
      {groupId: 'invoicing [returns]', kafkaGroupId: 'invoicing'},
    ]);
  });

  test('changes nothing when the same output is imported again', async () => {
    const {plan} = await importAfter(TWO_TOPICS, TWO_TOPICS);

    expect(plan.changes).toMatchObject({
      topics: {upserts: []},
      groups: {upserts: []},
      evidence: {upserts: []},
    });
  });

  test.each([
    ['both topics', TWO_TOPICS],
    ['only the second topic', formatGroupDescription([{topicName: 'returns'}])],
  ])('renames the stored record when later output lists %s', async (_topics, laterText) => {
    const stored = {topics: [buildTopic()], groups: [buildGroup({groupId: 'invoicing'})]};

    const {groups} = await importText(laterText, stored);

    expect(groups).toMatchObject([
      {id: 'group-1', groupId: 'invoicing [orders.v1]', kafkaGroupId: 'invoicing'},
      {groupId: 'invoicing [returns]'},
    ]);
  });

  test.each([
    ['tool output', formatGroupDescription([{topicName: 'returns', lag: 70}])],
    ["a CSV with Kafka's id", 'group_id,topic,lag\ninvoicing,returns,70'],
    ['a CSV with the per-topic id', 'group_id,lag\ninvoicing [returns],70'],
  ])('updates one per-topic record from %s', async (_format, text) => {
    const {groups} = await importAfter(TWO_TOPICS, text);

    expect(groups).toMatchObject([
      {groupId: 'invoicing [orders.v1]', lag: 50},
      {groupId: 'invoicing [returns]', lag: 70},
    ]);
  });

  test("derives Kafka's id from a per-topic id in a CSV", async () => {
    const {groups} = await importText('group_id,topic\ninvoicing [returns],returns');

    expect(groups).toMatchObject([{groupId: 'invoicing [returns]', kafkaGroupId: 'invoicing'}]);
  });

  test("restores Kafka's id when Replace leaves one topic", async () => {
    const {groups} = await importAfter(TWO_TOPICS, ONE_TOPIC, {mode: 'replace'});

    expect(groups).toMatchObject([{groupId: 'invoicing', kafkaGroupId: null}]);
  });

  test('keeps group ids unique when another record has the per-topic id', async () => {
    const stored = {groups: [buildGroup({groupId: 'invoicing [returns]', topicName: 'other'})]};

    const {groups} = await importText(TWO_TOPICS, stored);

    expect(groups.map(group => group.groupId)).toEqual([
      'invoicing [orders.v1]',
      'invoicing [returns]',
      'invoicing [returns] (2)',
    ]);
  });
});

describe('observed partitions', () => {
  const SIX_PARTITIONS = formatGroupDescription([{partition: 5}, {partition: 0}]);

  test('creates a missing topic with the highest partition number + 1', async () => {
    const {topics, groups} = await importText(SIX_PARTITIONS);

    expect(topics).toMatchObject([{id: groups[0].topicId, name: 'orders.v1', partitions: 6}]);
  });

  test('only offers a missing topic when createsMissingTopics is false', async () => {
    expect(await importText(SIX_PARTITIONS, {}, {createsMissingTopics: false})).toMatchObject({
      topics: [],
      groups: [{topicId: null}],
      plan: {missingTopicNames: ['orders.v1']},
    });
  });

  test.each([
    [4, 6],
    [8, 8],
  ])('changes a stored count of %d to %d', async (partitions, expected) => {
    const {topics} = await importText(SIX_PARTITIONS, {topics: [buildTopic({partitions})]});

    expect(topics[0].partitions).toBe(expected);
  });

  test('clears a proposed increase that the snapshot shows as applied', async () => {
    const stored = {topics: [buildTopic({partitions: 4, proposedPartitions: 6})]};

    const {topics} = await importText(SIX_PARTITIONS, stored);

    expect(topics[0].proposedPartitions).toBeNull();
  });

  test('rejects a group whose partitions exceed maxPartitionsPerTopic', async () => {
    const {plan} = await importText(formatGroupDescription([{partition: 1000}]));

    expect(plan.rowErrors[0].message).toContain('above the limit of 1,000');
  });
});

describe('snapshots', () => {
  const LATER_SNAPSHOT = formatGroupDescription([{offset: 700}]);

  test('names an unnamed group with options.groupId', async () => {
    const text = ONE_TOPIC.replace('GROUP ', '').replace('invoicing ', '');

    const {groups} = await importText(text, {}, {groupId: 'typed'});

    expect(groups).toMatchObject([{groupId: 'typed'}]);
  });

  test('asks for the interval between two imports without timestamps', async () => {
    const {plan} = await importAfter(ONE_TOPIC, LATER_SNAPSHOT);

    expect(plan.needsInterval).toBe(true);
  });

  test('measures rates over options.intervalSeconds', async () => {
    const {groups} = await importAfter(ONE_TOPIC, LATER_SNAPSHOT, {intervalSeconds: 60});

    expect(groups[0].produceRate).toBe(10);
  });

  test('names the group in the note about an older snapshot', async () => {
    const {plan} = await importAfter(LATER_SNAPSHOT, ONE_TOPIC);

    expect(plan.warnings).toContainEqual(expect.stringMatching(/^invoicing: .*changes nothing/));
  });
});
