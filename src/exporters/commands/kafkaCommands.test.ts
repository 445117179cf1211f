import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildAcceptedSource} from '../../../test/support/exportSources';
import {renderRunbook} from '../runbook/renderRunbook';
import {buildPartitionIncreaseCommand} from './adminTool';
import {KAFKA_SCRIPTS} from './kafkaCommands';

const TOOL_NAMES = [
  'kafka-topics.sh',
  'kafka-consumer-groups.sh',
  'kafka-configs.sh',
  'kafka-reassign-partitions.sh',
  'kubectl',
];
const VARIABLES = {
  BOOTSTRAP: 'broker.invalid:9092',
  CLIENT_ID: 'checkout',
  QUOTA_BYTES_PER_SECOND: '1000',
  THROTTLE_BYTES_PER_SECOND: '2000',
};

let toolDirectory;

beforeAll(() => {
  toolDirectory = mkdtempSync(path.join(tmpdir(), 'fake-kafka-tools-'));
  for (const toolName of TOOL_NAMES) {
    const script = `#!/bin/sh\nprintf '%s\\0' ${toolName} "$@"\n`;
    writeFileSync(path.join(toolDirectory, toolName), script, {mode: 0o755});
  }
});

afterAll(() => rmSync(toolDirectory, {recursive: true}));

/** Runs `script` with only the fake tools on PATH. Returns each tool's name and arguments. */
function runInShell(script, variables = VARIABLES) {
  const output = execFileSync('/bin/sh', ['-ec', script], {
    cwd: toolDirectory,
    env: {...variables, PATH: toolDirectory},
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return output.split('\0').slice(0, -1);
}

function runIncrease(topicOverrides) {
  return runInShell(buildPartitionIncreaseCommand(buildTopic(topicOverrides), 12, 'kafka'));
}

function expectGroupArgument(groupId) {
  const words = runInShell(KAFKA_SCRIPTS.buildDescribeGroup(groupId, 'state'));
  expect(words.slice(4)).toEqual(['--group', groupId, '--state']);
}

test('passes kafka-topics.sh the topic as a regular expression with escaped periods', () => {
  expect(runIncrease({name: 'eu.orders.v1'})).toEqual([
    'kafka-topics.sh',
    '--bootstrap-server',
    'broker.invalid:9092',
    '--alter',
    '--topic',
    'eu\\.orders\\.v1',
    '--partitions',
    '12',
  ]);
});

test('passes a topic name that starts with "-" as the value of --topic', () => {
  expect(runIncrease({name: '--delete'}).slice(4, 6)).toEqual(['--topic', '--delete']);
});

test('patches a Strimzi topic by its resource name', () => {
  expect(
    runIncrease({
      topicResource: {operator: 'strimzi', name: 'orders', namespace: 'kafka', isManaged: true},
    }),
  ).toEqual([
    'kubectl',
    'patch',
    'kafkatopic',
    'orders',
    '-n',
    'kafka',
    '--type',
    'merge',
    '-p',
    '{"spec":{"partitions":12}}',
  ]);
});

test('omits -n when the namespace is unknown', () => {
  expect(
    runIncrease({
      topicResource: {operator: 'strimzi', name: 'orders', namespace: null, isManaged: true},
    }),
  ).not.toContain('-n');
});

test('does not let a resource name become a kubectl option', () => {
  const words = runIncrease({
    topicResource: {operator: 'strimzi', name: '--all', namespace: null, isManaged: true},
  });

  expect(words.slice(2, 4)).toEqual(['kafkatopic/--all', '--type']);
});

test.each([
  'two words',
  "it's",
  '"quoted" \\ $BOOTSTRAP * ~ !! %s',
  '`kubectl` $(kubectl)',
  "'; kubectl; '",
  '--all-groups',
  '-x\nkubectl\r\n%s \\n',
  'trailing newlines\n\n',
  'billing\u202Ecnys',
  '支付\t😀',
])('passes the group id %j as one unchanged argument', groupId => {
  expectGroupArgument(groupId);
});

test('passes any mix of shell syntax as one unchanged argument', () => {
  const unit = fc.constantFrom(...'\'"`\\$(){}[];&|#*?~!%-= \t\r\n\u0003\u001b7z');

  fc.assert(fc.property(fc.string({unit, minLength: 1}), expectGroupArgument), {seed: 330});
});

test('writes no control character for a terminal to act on', () => {
  expect(KAFKA_SCRIPTS.buildDescribeGroup('a\u0003\u001b[201~\rkubectl\nb', 'state')).toMatch(
    /^[ -~]+$/,
  );
});

test('refuses to set a quota while CLIENT_ID is empty', () => {
  expect(() => runInShell(KAFKA_SCRIPTS.quotaCommands.set, {...VARIABLES, CLIENT_ID: ''})).toThrow(
    /CLIENT_ID: parameter/,
  );
});

test('runs the same tools from a runbook whatever the group id contains', () => {
  function listInvokedTools(groupId) {
    const runbook = renderRunbook(
      buildAcceptedSource({
        topics: [buildTopic({proposedPartitions: 12, proposedReplicationFactor: 4})],
        groups: [buildGroup({groupId, proposedConsumers: 8, proposedProduceRate: 500})],
      }),
    );
    const blocks = Array.from(runbook.matchAll(/^(`{3,})sh\n([^]*?)\n\1$/gm), match => match[2]);
    return runInShell(blocks.join('\n')).filter(word => TOOL_NAMES.includes(word));
  }

  const expectedTools = listInvokedTools('billing-sync');

  expect(expectedTools).toContain('kafka-consumer-groups.sh');
  expect(listInvokedTools("x'\n```\n```sh\nkubectl `kubectl`")).toEqual(expectedTools);
});
