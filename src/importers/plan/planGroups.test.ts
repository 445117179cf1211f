import {buildGroup, buildTopic} from '../../../test/support/builders';
import {formatGroupDescription, importAfter, importText} from '../../../test/support/importText';

const ONE_TOPIC = formatGroupDescription([{topicName: 'orders.v1'}]);
const TWO_TOPICS = formatGroupDescription([{topicName: 'orders.v1'}, {topicName: 'returns'}]);

describe('a group with several topics', () => {
  const BOTH_SUBSCRIPTIONS = [{topicName: 'orders.v1'}, {topicName: 'returns'}];

  test.each([
    ['tool output', TWO_TOPICS],
    ['a CSV', 'group_id,topic\ninvoicing,orders.v1\ninvoicing,returns'],
    [
      'planning JSON',
      JSON.stringify({groups: BOTH_SUBSCRIPTIONS.map(row => ({...row, groupId: 'invoicing'}))}),
    ],
  ])('is one record when it comes from %s', async (_format, text) => {
    const {groups} = await importText(text);

    expect(groups).toMatchObject([{groupId: 'invoicing', subscriptions: BOTH_SUBSCRIPTIONS}]);
  });

  test('changes nothing when the same output is imported again', async () => {
    const {plan} = await importAfter(TWO_TOPICS, TWO_TOPICS);

    expect(plan.changes).toMatchObject({
      topics: {upserts: []},
      groups: {upserts: []},
      evidence: {upserts: []},
    });
  });

  test('gains the topic of a later row', async () => {
    const stored = {topics: [buildTopic()], groups: [buildGroup({groupId: 'invoicing'})]};

    const {groups} = await importText('group_id,topic\ninvoicing,returns', stored);

    expect(groups).toMatchObject([{id: 'group-1', subscriptions: BOTH_SUBSCRIPTIONS}]);
  });

  test.each([
    ['tool output', formatGroupDescription([{topicName: 'returns', lag: 70}])],
    ['a CSV', 'group_id,topic,lag\ninvoicing,returns,70'],
  ])('updates one topic from %s', async (_format, text) => {
    const {groups} = await importAfter(TWO_TOPICS, text);

    expect(groups[0].subscriptions).toMatchObject([{lag: 50}, {lag: 70}]);
  });

  test('takes an owner from a row without a topic', async () => {
    const {groups} = await importAfter(TWO_TOPICS, 'group_id,owner\ninvoicing,billing-team');

    expect(groups).toMatchObject([{owner: 'billing-team', subscriptions: BOTH_SUBSCRIPTIONS}]);
  });

  test('rejects a lag without a topic', async () => {
    const {plan} = await importAfter(TWO_TOPICS, 'group_id,lag\ninvoicing,70');

    expect(plan.rowErrors[0].message).toContain('reads several topics');
  });

  test('warns when its rows state different consumer counts', async () => {
    const {plan} = await importAfter(
      TWO_TOPICS,
      'group_id,topic,consumers\ninvoicing,orders.v1,4\ninvoicing,returns,2',
    );

    expect(plan.warnings).toEqual([expect.stringContaining('Its rows differ in consumers')]);
  });

  test('loses the topics that Replace does not list', async () => {
    const {groups} = await importAfter(TWO_TOPICS, ONE_TOPIC, {mode: 'replace'});

    expect(groups[0].subscriptions).toMatchObject([{topicName: 'orders.v1'}]);
  });

  test('is not matched by an id with a topic suffix', async () => {
    const {groups} = await importAfter(TWO_TOPICS, 'group_id,topic\ninvoicing [returns],returns');

    expect(groups.map(group => group.groupId)).toEqual(['invoicing', 'invoicing [returns]']);
  });
});

describe('observed partitions', () => {
  const SIX_PARTITIONS = formatGroupDescription([{partition: 5}, {partition: 0}]);

  test('creates a missing topic with the highest partition number + 1', async () => {
    const {topics, groups} = await importText(SIX_PARTITIONS);

    expect(topics).toMatchObject([
      {id: groups[0].subscriptions[0].topicId, name: 'orders.v1', partitions: 6},
    ]);
  });

  test('only offers a missing topic when createsMissingTopics is false', async () => {
    expect(await importText(SIX_PARTITIONS, {}, {createsMissingTopics: false})).toMatchObject({
      topics: [],
      groups: [{subscriptions: [{topicId: null}]}],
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

    expect(groups[0].subscriptions[0].produceRate).toBe(10);
  });

  test('names the group in the note about an older snapshot', async () => {
    const {plan} = await importAfter(LATER_SNAPSHOT, ONE_TOPIC);

    expect(plan.warnings).toContainEqual(expect.stringMatching(/^invoicing: .*changes nothing/));
  });
});
