import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
} from '../../../test/support/builders';
import {buildTopicWithReplicas} from '../../../test/support/clusterBuilders';
import {buildTopics} from '../../../test/support/decisionBuilders';
import {addDecisions, buildExportSource} from '../../../test/support/exportSources';
import {renderReport} from './renderReport';

const INCREASED_TOPIC = buildTopic({partitions: 6, proposedPartitions: 8});

function renderSectionHtml(title, records) {
  return renderReport(buildExportSource(records))
    .match(/<section[^]*?<\/section>/g)
    .find(section => section.includes(`<h2>${title}</h2>`));
}

/** Matches a cell's hidden copy of its column title, which has at most one nested `div`. */
const REPEATED_HEADER_PATTERN = /<div class="repeated-header">[^]*?(<\/div>)+/g;

function renderSectionText(title, records) {
  return renderSectionHtml(title, records)
    .replace(REPEATED_HEADER_PATTERN, '')
    .replace(/(<[^>]*>|&ensp;|\s)+/g, ' ');
}

test('forbids scripts and requests with a Content-Security-Policy', () => {
  expect(renderReport(buildExportSource())).toContain(
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
  );
});

test('leads with the summary and the sign-off', () => {
  const titles = renderReport(buildExportSource({topics: [INCREASED_TOPIC]})).match(
    /(?<=<h2>)[^<]*/g,
  );

  expect(titles.slice(0, 3)).toEqual(['Summary', 'Sign-off', 'Findings']);
});

test('gives the range of replica counts of a topic whose partitions differ', () => {
  const topics = [buildTopicWithReplicas([[1, 2, 3], [1]])];

  expect(renderSectionText('Findings', {topics})).toContain('2 partitions · 1 to 3 replicas');
});

describe('summary', () => {
  const records = {
    topics: [
      buildTopic({partitions: 6}),
      buildTopic({id: 'topic-2', name: 'audit', replicationFactor: 1}),
    ],
    groups: [buildGroup({produceRate: 3_000})],
  };

  test('shows the risk distribution', () => {
    expect(renderSectionText('Summary', records)).toContain('1 critical 1 medium 1 alert only');
  });

  test('counts alerts', () => {
    expect(renderSectionText('Summary', records)).toContain('Single replica: 1');
  });
});

test('states the growth assumption', () => {
  const assumptions = buildAssumptions({growthPercent: 50});

  expect(renderSectionText('Assumptions', {assumptions})).toContain('Growth on peak 50%');
});

describe('findings', () => {
  const records = {
    topics: [buildTopic({partitions: 6})],
    evidence: [buildEvidence({sourceFile: 'peaks.csv'})],
  };

  test.each([
    ['score', '40 Medium'],
    ['reason', 'Needs 8 partitions, has 6.'],
    ['owner', 'payments-team'],
    ['evidence', 'peaks.csv, 2027-01-09 03:00 UTC Peak of 50 MB/s during the November sale.'],
    ['headroom', 'headroom −16%'],
    ['disk', 'disk at peak 90.72 TB'],
  ])('shows the %s of a topic', (_field, expectedText) => {
    expect(renderSectionText('Findings', records)).toContain(expectedText);
  });

  test('draws no green score for a record that needs data', () => {
    const topics = [buildTopic({peakMBps: null})];

    expect(renderReport(buildExportSource({topics}))).not.toMatch(/class="\w+ tone-low"/);
  });

  test('lists a record that has only an alert after any number of healthy ones', () => {
    const topics = [
      ...buildTopics(130),
      buildTopic({id: 'last', name: 'zones', replicationFactor: 1}),
    ];
    const assumptions = buildAssumptions({minReplication: 1});

    expect(renderSectionText('Findings', {topics, assumptions})).toContain('zones');
  });

  test('gives a healthy record one line without its evidence', () => {
    const text = renderSectionText('Other topics and groups', {...records, topics: [buildTopic()]});

    expect(text).toMatch(/0 Low orders\.v1 [^.]*\. payments-team $/);
  });

  test('says how many findings it omits and which file has them', () => {
    const topics = buildTopics(130, {partitions: 6});

    expect(renderSectionText('Findings', {topics})).toMatch(
      /omits 30 findings\. It lists 100 of 130\..*peak-season-2027-01-09-workspace\.json/,
    );
  });
});

describe('comparison', () => {
  test.each([
    ['risk change', '40 Medium → 0 Low'],
    ['disposition', 'Partitions 6 → 8 +2 Accepted'],
    ['moved keys', 'Keys moved 75%'],
  ])('shows the %s of a partition increase', (_field, expectedText) => {
    const records = addDecisions({topics: [INCREASED_TOPIC]});

    expect(renderSectionText('Current against proposed', records)).toContain(expectedText);
  });

  test('draws no green risk for a record that needs data', () => {
    const topics = [{...INCREASED_TOPIC, peakMBps: null}];

    expect(renderSectionHtml('Current against proposed', {topics})).not.toContain('tone-low');
  });

  test('warns about a partition decrease', () => {
    const topics = [buildTopic({proposedPartitions: 4})];

    expect(renderSectionText('Current against proposed', {topics})).toContain(
      'Excluded. Kafka cannot reduce partitions.',
    );
  });
});

describe('drain charts', () => {
  const records = {
    topics: [buildTopic()],
    groups: [
      buildGroup({consumers: 3, proposedConsumers: 5}),
      buildGroup({id: 'group-2', groupId: 'archiver'}),
    ],
  };

  test('draws one chart for each group with a proposal', () => {
    expect(renderSectionHtml('Lag recovery', records).match(/role="img"/g)).toHaveLength(1);
  });

  test('states the drain time of the slowest consumer', () => {
    expect(renderSectionText('Lag recovery', records)).toContain(
      'billing-sync As it runs now 3 h Misses the target by 2 h. With this plan 60 min',
    );
  });

  test('says why a group with an unknown value has no chart', () => {
    const groups = [buildGroup({proposedConsumers: 8, lag: null})];

    expect(renderSectionText('Lag recovery', {...records, groups})).toContain(
      'No chart: the group needs data.',
    );
  });
});

describe('decision log', () => {
  test('labels a decision whose entity was removed', () => {
    expect(renderSectionText('Decision log', {decisions: [buildDecision()]})).toContain(
      'Entity removed',
    );
  });

  test('shows the approved change of a decision whose proposal changed', () => {
    const records = {
      ...addDecisions({topics: [INCREASED_TOPIC]}),
      topics: [{...INCREASED_TOPIC, proposedPartitions: 12}],
    };

    expect(renderSectionText('Decision log', records)).toContain(
      'Partitions from 6 to 8 · Changed since approval Accepted Changed since approval',
    );
  });

  test.each(['word '.repeat(2_000), 'line\n'.repeat(100)])(
    'says when it shortens rationale %#',
    rationale => {
      expect(
        renderSectionText('Decision log', {decisions: [buildDecision({rationale})]}),
      ).toContain('Shortened. The workspace JSON has the full text.');
    },
  );
});

describe('sign-off', () => {
  test('lists the accepted changes and no others', () => {
    const records = {
      ...addDecisions({topics: [INCREASED_TOPIC]}),
      groups: [buildGroup({proposedConsumers: 8})],
    };

    const text = renderSectionText('Sign-off', records);

    expect(text).toContain(
      'orders.v1 Partitions from 6 to 8. Moves 75% of keys Cannot be undone sre-team',
    );
    expect(text).not.toContain('billing-sync');
  });

  test('has lines for the approver', () => {
    expect(renderSectionText('Sign-off', {})).toContain('Approver Signature Date');
  });
});
