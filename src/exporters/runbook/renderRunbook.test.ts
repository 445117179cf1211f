import {buildGroup, buildTopic} from '../../../test/support/builders';
import {
  addDecisions,
  buildAcceptedSource,
  buildExportSource,
} from '../../../test/support/exportSources';
import {renderRunbook} from './renderRunbook';

const INCREASED_TOPIC = buildTopic({proposedPartitions: 16});

function renderAccepted(topics, groups = []) {
  return renderRunbook(buildAcceptedSource({topics, groups}));
}

function listStepTitles(runbook) {
  return Array.from(runbook.matchAll(/^## Step \d+: (.*)$/gm), match => match[1]);
}

describe('scope', () => {
  test.each(['proposed', 'deferred', 'rejected'])('has no command for a %s change', disposition => {
    const records = addDecisions({topics: [INCREASED_TOPIC]}, {disposition});

    expect(renderRunbook(buildExportSource(records))).not.toContain('```');
  });

  test('names an accepted change whose proposal changed, instead of running it', () => {
    const records = {
      ...addDecisions({topics: [INCREASED_TOPIC]}),
      topics: [buildTopic({proposedPartitions: 32})],
    };

    const runbook = renderRunbook(buildExportSource(records));

    expect(listStepTitles(runbook)).toEqual([]);
    expect(runbook).toContain('Changed since approval: `orders.v1`. Partitions from 8 to 16.');
  });

  test('has nothing to run once the change is applied', () => {
    const records = {
      ...addDecisions({topics: [INCREASED_TOPIC]}),
      topics: [buildTopic({partitions: 16})],
    };

    expect(renderRunbook(buildExportSource(records))).toContain('There is nothing to run');
  });

  test.each([
    [{proposedPartitions: 4}, 'Kafka cannot reduce partitions'],
    [{name: '__consumer_offsets', proposedPartitions: 60}, 'This topic is internal to Kafka'],
  ])('gives the reason instead of a step for the accepted change %j', (overrides, reason) => {
    const runbook = renderAccepted([buildTopic(overrides)]);

    expect(listStepTitles(runbook)).toEqual([]);
    expect(runbook).toContain(reason);
  });
});

describe('a change of every kind', () => {
  const runbook = renderAccepted(
    [buildTopic({proposedPartitions: 16, proposedReplicationFactor: 4})],
    [
      buildGroup({id: 'group-2', groupId: 'archiver', proposedConsumers: 2}),
      buildGroup({proposedConsumers: 16, proposedPerConsumerRate: 600, proposedProduceRate: 500}),
    ],
  );

  test('throttles first, adds partitions before consumers and removes capacity last', () => {
    expect(listStepTitles(runbook)).toEqual([
      'Throttle the producers of `orders.v1` to 500 msgs/s',
      'Raise `orders.v1` from 8 to 16 partitions',
      'Scale `billing-sync` from 4 to 16 consumers',
      'Raise each consumer of `billing-sync` to 600 msgs/s',
      'Change the replication factor of `orders.v1` from 3 to 4',
      'Scale `archiver` from 4 to 2 consumers',
    ]);
  });

  test.each([/Owner:\*\* sre-team/, /Check before/, /Check after/, /To undo|Cannot be undone/])(
    'has %s in each of the 6 steps',
    pattern => {
      const steps = runbook.split('\n## Step ').slice(1);

      expect(steps.filter(step => pattern.test(step))).toHaveLength(6);
    },
  );
});

describe('partition increase', () => {
  test('checks auto.offset.reset of each consuming group before --alter', () => {
    const groups = [buildGroup(), buildGroup({id: 'group-2', groupId: 'archiver'})];

    const [textBeforeAlter] = renderAccepted([INCREASED_TOPIC], groups).split('--alter');

    expect(textBeforeAlter).toMatch(/`auto\.offset\.reset`.*`archiver`, `billing-sync`/);
  });

  test('states the permanent effects before any command', () => {
    const [textBeforeCommands] = renderAccepted([INCREASED_TOPIC]).split('```');

    expect(textBeforeCommands).toContain('Kafka cannot remove partitions. About 50% of keys move');
  });

  test('uses kubectl patch instead of --alter for a Strimzi topic', () => {
    const runbook = renderAccepted([
      {
        ...INCREASED_TOPIC,
        topicResource: {operator: 'strimzi', name: 'orders', namespace: 'kafka', isManaged: true},
      },
    ]);

    expect(runbook).toContain(
      `kubectl patch kafkatopic orders -n kafka --type merge -p '{"spec":{"partitions":16}}'`,
    );
    expect(runbook).not.toContain('--alter');
  });
});

describe.each([{proposedPartitions: 16}, {proposedReplicationFactor: 4}])(
  'kubectl patch for %j',
  proposal => {
    const topic = buildTopic({
      ...proposal,
      topicResource: {operator: 'strimzi', name: 'orders', namespace: null, isManaged: true},
    });
    const textBeforePatch = renderAccepted([topic]).split('kubectl patch kafkatopic')[0];

    test('follows a check of the kubectl context', () => {
      expect(textBeforePatch).toContain('kubectl config current-context');
    });

    test('follows a note about an unknown namespace', () => {
      expect(textBeforePatch).toContain('The namespace is unknown');
    });
  },
);

describe('replication change', () => {
  const runbook = renderAccepted([
    buildTopic({replicationFactor: 2, proposedReplicationFactor: 3}),
  ]);

  test('lists the reassignment steps without broker ids', () => {
    expect(runbook).toMatch(/"replicas":\[BROKER_IDS\][^]*--execute[^]*--verify/);
  });

  test('states the disk that the added replicas need', () => {
    expect(runbook).toContain('up to 30.24 TB');
  });
});

describe('drain estimate', () => {
  test('is that of the slowest consumer', () => {
    const runbook = renderAccepted([buildTopic()], [buildGroup({proposedConsumers: 7})]);

    expect(runbook).toContain('Drains in 60 min');
  });

  test('ignores a partition increase that a later decision rejected', () => {
    const topics = [INCREASED_TOPIC];
    const groups = [buildGroup({proposedConsumers: 8})];
    const [, groupAcceptance] = addDecisions({topics, groups}).decisions;
    const [topicRejection] = addDecisions(
      {topics},
      {disposition: 'rejected', decidedAt: '2027-01-09T04:00:00.000Z'},
    ).decisions;

    const source = buildExportSource({
      topics,
      groups,
      decisions: [groupAcceptance, topicRejection],
    });

    expect(renderRunbook(source)).toContain('Drains in 20 min');
  });

  test('says when the accepted changes do not drain the lag', () => {
    const group = buildGroup({produceRate: 3_000, proposedConsumers: 7});

    expect(renderAccepted([buildTopic()], [group])).toContain('Never drains');
  });
});

describe('produce rate', () => {
  test('checks the throttled rate afterwards', () => {
    const runbook = renderAccepted([buildTopic()], [buildGroup({proposedProduceRate: 400})]);

    expect(runbook).toMatch(/Check after.*Expect at most 400 msgs\/s/);
  });

  test.each([0, 400])('ends with a reminder to lift a limit of %d', proposedProduceRate => {
    const runbook = renderAccepted([buildTopic()], [buildGroup({proposedProduceRate})]);

    expect(runbook).toMatch(/## When the lag has drained[^]*- Undo step 1: /);
  });

  test('has no reminder for a higher rate', () => {
    const runbook = renderAccepted([buildTopic()], [buildGroup({proposedProduceRate: 1_500})]);

    expect(runbook).not.toContain('When the lag has drained');
  });

  test('gives a topic one throttle at the lowest rate that its groups accepted', () => {
    const groups = [
      buildGroup({proposedProduceRate: 400}),
      buildGroup({id: 'group-2', groupId: 'archiver', proposedProduceRate: 700}),
    ];

    expect(listStepTitles(renderAccepted([buildTopic()], groups))).toEqual([
      'Throttle the producers of `orders.v1` to 400 msgs/s',
    ]);
  });

  test.each([
    [0, 'Pause the producers of `orders.v1`'],
    [1_500, 'Let the producers of `orders.v1` rise to 1,500 msgs/s'],
  ])('sets no quota for a rate of %d', (proposedProduceRate, expectedTitle) => {
    const runbook = renderAccepted([buildTopic()], [buildGroup({proposedProduceRate})]);

    expect(listStepTitles(runbook)).toEqual([expectedTitle]);
    expect(runbook).not.toContain('producer_byte_rate');
  });
});
