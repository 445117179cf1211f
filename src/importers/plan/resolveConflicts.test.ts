import {buildTopic} from '../../../test/support/builders';
import {importText} from '../../../test/support/importText';

describe('a name in two clusters', () => {
  const TEXT = 'Cluster,Topic,Partitions\nprod,orders.v1,24\nstaging,orders.v1,3\nprod,returns,6';

  test('is a question', async () => {
    expect((await importText(TEXT)).plan.openQuestions).toHaveLength(1);
  });

  test.each([
    [0, 24],
    [1, 3],
  ])('with the answer %i has %i partitions', async (optionIndex, partitions) => {
    const {topics} = await importText(TEXT, {}, {conflictOptionIndexes: {0: optionIndex}});

    expect(topics).toContainEqual(expect.objectContaining({name: 'orders.v1', partitions}));
  });

  test('is not listed as deleted before the answer', async () => {
    const {plan} = await importText(TEXT, {topics: [buildTopic()]}, {mode: 'replace'});

    expect(plan.summaries.topic.deletedNames).toEqual([]);
  });
});

describe('a partition count below the stored one', () => {
  const STORED_TOPIC = buildTopic({partitions: 8, replicationFactor: 3});

  function importLowerCount(options) {
    return importText(
      'name,partitions,rf\norders.v1,2,1\nreturns,6,3',
      {topics: [STORED_TOPIC]},
      options,
    );
  }

  test('is a question', async () => {
    expect((await importLowerCount({})).plan.openQuestions).toHaveLength(1);
  });

  test.each(['merge', 'replace'])(
    'leaves the whole topic unchanged when declined in %s',
    async mode => {
      const {topics} = await importLowerCount({mode, keepsStoredTopics: true});

      expect(topics).toContainEqual(STORED_TOPIC);
    },
  );

  test('is saved when accepted', async () => {
    const {topics} = await importLowerCount({keepsStoredTopics: false});

    expect(topics).toContainEqual({...STORED_TOPIC, partitions: 2, replicationFactor: 1});
  });
});

test.each([
  ['prod', 0],
  ['staging', 1],
])(
  'a resource in namespace %s has %i conflicts with one stored from prod',
  async (namespace, expectedCount) => {
    const topicResource = {operator: 'strimzi', name: 'orders', namespace: 'prod', isManaged: true};
    const manifest = `apiVersion: kafka.strimzi.io/v1beta2\nkind: KafkaTopic\nmetadata:\n  name: orders\n  namespace: ${namespace}\nspec:\n  partitions: 12\n`;

    const {plan} = await importText(manifest, {
      topics: [buildTopic({name: 'orders', topicResource})],
    });

    expect(plan.storedConflicts).toHaveLength(expectedCount);
  },
);
