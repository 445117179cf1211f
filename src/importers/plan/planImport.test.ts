import {readFileSync} from 'node:fs';
import {
  buildAssumptions,
  buildEvidence,
  buildGroup,
  buildTopic,
  TEST_TIMESTAMP,
} from '../../../test/support/builders';
import {importAfter, importText} from '../../../test/support/importText';
import {groupSchema, topicSchema} from '../../domain/schemas';

test.each(['topics.csv', 'groups.csv', 'planning.json', 'traffic.csv'])(
  'turns examples/%s into valid records without errors or warnings',
  async fileName => {
    const {plan, topics, groups} = await importAfter(
      readFileSync('examples/topics.csv'),
      readFileSync(`examples/${fileName}`),
    );

    expect(plan).toMatchObject({rowErrors: [], warnings: []});
    expect(topicSchema.array().parse(topics)).toEqual(topics);
    expect(groupSchema.array().parse(groups)).toEqual(groups);
  },
);

describe('Merge', () => {
  test('keeps stored values that have no column or an empty cell', async () => {
    const {topics} = await importText('name,partitions,owner\norders.v1,12,', {
      topics: [buildTopic()],
    });

    expect(topics).toEqual([buildTopic({partitions: 12})]);
  });

  test('counts added, updated and resulting records', async () => {
    const topics = [
      buildTopic(),
      buildTopic({id: 'topic-2', name: 'same'}),
      buildTopic({id: 'topic-3', name: 'other'}),
    ];

    const {plan} = await importText('name,partitions\norders.v1,12\nsame,8\nnew,1', {topics});

    expect(plan.summaries.topic).toEqual({
      addedCount: 1,
      updatedCount: 1,
      deletedNames: [],
      resultingCount: 4,
    });
  });

  test('updates a group from a file without a topic column', async () => {
    const {groups} = await importText('group_id,lag\nbilling-sync,5', {
      topics: [buildTopic()],
      groups: [buildGroup()],
    });

    expect(groups).toEqual([buildGroup({lag: 5})]);
  });

  test('applies only the assumptions that the file has', async () => {
    const text = JSON.stringify({
      topics: [{name: 'a', partitions: 1}],
      assumptions: {growthPercent: 50},
    });

    const {assumptions} = await importText(text, {
      assumptions: buildAssumptions({minReplication: 2}),
    });

    expect(assumptions).toEqual(buildAssumptions({minReplication: 2, growthPercent: 50}));
  });
});

describe('row errors', () => {
  test('rejects a new topic without a partition count', async () => {
    const {plan} = await importText('name,owner\norders.v1,a-team\nnew,b-team', {
      topics: [buildTopic()],
    });

    expect(plan.rowErrors).toMatchObject([
      {name: 'new', message: 'A new topic needs a partition count.'},
    ]);
  });

  test('rejects a new group without a topic', async () => {
    const {plan} = await importText('group_id,lag\nbilling,5');

    expect(plan.rowErrors).toMatchObject([{message: 'A new group needs a topic.'}]);
  });

  test.each(['partitions', 'proposed_partitions'])(
    'rejects %s above maxPartitionsPerTopic',
    async header => {
      const {plan} = await importText(`name,${header}\norders.v1,1001`, {topics: [buildTopic()]});

      expect(plan.rowErrors[0].message).toContain('1,001 partitions is above the limit of 1,000.');
    },
  );

  test('accepts a stored partition count above a lowered limit', async () => {
    const assumptions = buildAssumptions({maxPartitionsPerTopic: 4});

    const {plan} = await importText('name,partitions\norders.v1,8', {
      topics: [buildTopic()],
      assumptions,
    });

    expect(plan.rowErrors).toEqual([]);
  });

  test("applies the file's own partition limit", async () => {
    const document = {
      topics: [{name: 'a', partitions: 2000}],
      assumptions: {maxPartitionsPerTopic: 2000},
    };

    const {topics} = await importText(JSON.stringify(document));

    expect(topics).toHaveLength(1);
  });

  test('rejects lag on a partition that the same file does not give the topic', async () => {
    const document = {
      topics: [{name: 'a', partitions: 2}],
      groups: [{groupId: 'g', topicName: 'a', partitionLags: {1: 5, 2: 5}}],
    };

    const {plan} = await importText(JSON.stringify(document));

    expect(plan.rowErrors[0].message).toContain('partition 2, but its topic has 2 partitions');
  });

  test('writes nothing when every row is invalid', async () => {
    const {plan} = await importText('name,partitions\na,abc');

    expect(plan.changes).toEqual({});
  });

  test('records the counts of accepted and failed rows', async () => {
    const {imports} = await importText(
      'name,partitions\na,1\nb,abc\nc,',
      {},
      {fileName: 'topics.csv'},
    );

    expect(imports).toMatchObject([
      {
        fileName: 'topics.csv',
        kind: 'topicsCsv',
        rowsOk: 1,
        rowsFailed: 2,
        importedAt: TEST_TIMESTAMP,
      },
    ]);
  });
});

describe('proposals', () => {
  test.each([
    [10, 12],
    [12, null],
    [16, null],
  ])(
    'importing %d partitions leaves a proposed increase to 12 as %p',
    async (partitions, expected) => {
      const stored = {topics: [buildTopic({proposedPartitions: 12})]};

      const {topics} = await importText(`name,partitions\norders.v1,${partitions}`, stored);

      expect(topics[0].proposedPartitions).toBe(expected);
    },
  );

  test('clears a proposed consumer count that the group has passed', async () => {
    const {groups} = await importText('group_id,consumers\nbilling-sync,9', {
      groups: [buildGroup({proposedConsumers: 8})],
    });

    expect(groups[0].proposedConsumers).toBeNull();
  });

  test.each([1000, null])(
    'keeps a proposed throttle when the stored produce rate was %p',
    async produceRate => {
      const stored = {groups: [buildGroup({produceRate, proposedProduceRate: 500})]};

      const {groups} = await importText('group_id,produce_rate\nbilling-sync,3000', stored);

      expect(groups[0].proposedProduceRate).toBe(500);
    },
  );

  test('stores an imported proposal that equals the current value as null', async () => {
    const {topics} = await importText('name,partitions,proposed_partitions\na,6,6');

    expect(topics[0].proposedPartitions).toBeNull();
  });
});

describe('links', () => {
  test('links a new group to its stored topic', async () => {
    const {groups} = await importText('group_id,topic\ng,orders.v1', {topics: [buildTopic()]});

    expect(groups[0].subscriptions[0].topicId).toBe('topic-1');
  });

  test('stores a group whose topic is missing as unlinked', async () => {
    const {groups} = await importText('group_id,topic\ng,absent');

    expect(groups[0].subscriptions).toMatchObject([{topicId: null, topicName: 'absent'}]);
  });

  test('links an unlinked group when its topic is imported', async () => {
    const {topics, groups} = await importText('name,partitions\norders.v1,6', {
      groups: [buildGroup({topicId: null})],
    });

    expect(groups[0].subscriptions[0].topicId).toBe(topics[0].id);
  });
});

describe('evidence', () => {
  const CSV = 'name,partitions\norders.v1,12';

  test.each([
    ['added', []],
    ['changed', [buildTopic()]],
  ])('gives each %s record its source text and file name', async (_change, storedTopics) => {
    const {topics, evidence} = await importText(
      CSV,
      {topics: storedTopics},
      {fileName: 'topics.csv'},
    );

    expect(evidence).toMatchObject([
      {entityType: 'topic', entityId: topics[0].id, text: 'orders.v1,12', sourceFile: 'topics.csv'},
    ]);
  });

  test('adds none when the same file is imported twice', async () => {
    const {evidence} = await importAfter(CSV, CSV);

    expect(evidence).toHaveLength(1);
  });

  test('adds none when the same file reverts an edit', async () => {
    const entry = buildEvidence({text: 'orders.v1,12', sourceFile: 'input.txt'});
    const stored = {topics: [buildTopic({partitions: 3})], evidence: [entry]};

    expect(await importText(CSV, stored)).toMatchObject({
      topics: [{partitions: 12}],
      evidence: [entry],
    });
  });

  test('truncates the source text to 2,000 characters', async () => {
    const {evidence} = await importText(`name,partitions,notes\na,1,${'x'.repeat(3000)}`);

    expect(evidence[0].text).toHaveLength(2000);
  });
});
