import {buildTopic} from '../../../test/support/builders';
import {buildAcceptedSource, buildExportSource} from '../../../test/support/exportSources';
import {importText} from '../../../test/support/importText';
import {renderRunbook} from './renderRunbook';

const PENDING_TOPIC = buildTopic({
  isPendingCreation: true,
  proposedPartitions: 39,
  proposedRetentionHours: 24,
  minInSyncReplicas: 2,
});

test('an accepted topic is created with its proposed values', () => {
  expect(renderRunbook(buildAcceptedSource({topics: [PENDING_TOPIC]}))).toContain(
    '--create --topic orders.v1 --partitions 39 --replication-factor 3 --config retention.ms=86400000 --config min.insync.replicas=2\n',
  );
});

test('a topic that is not created yet is never altered', () => {
  expect(renderRunbook(buildAcceptedSource({topics: [PENDING_TOPIC]}))).not.toContain('--alter');
});

test('a topic without a decision has no create command', () => {
  expect(renderRunbook(buildExportSource({topics: [PENDING_TOPIC]}))).not.toContain('--create');
});

test('a setting that is edited after approval withdraws the create command', () => {
  const {decisions} = buildAcceptedSource({topics: [PENDING_TOPIC]}).data;

  const runbook = renderRunbook(
    buildExportSource({topics: [{...PENDING_TOPIC, replicationFactor: 2}], decisions}),
  );

  expect(runbook).not.toContain('--create');
});

test('fewer replicas than min.insync.replicas give no create command', () => {
  expect(
    renderRunbook(buildAcceptedSource({topics: [{...PENDING_TOPIC, replicationFactor: 1}]})),
  ).not.toContain('--create');
});

test.each([
  ['tool output', 'Topic: orders.v1\tPartitionCount: 39\tReplicationFactor: 3\tConfigs:\n', false],
  ['a spreadsheet', 'name,partitions\norders.v1,39\n', true],
])('after an import of %s that lists the topic', async (_description, text, isPendingCreation) => {
  const {topics} = await importText(text, {topics: [PENDING_TOPIC]});

  expect(topics).toMatchObject([{isPendingCreation}]);
});
