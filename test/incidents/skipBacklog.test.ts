import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {estimateSkip} from '../../src/domain/skip/estimateSkip';
import {planSkip} from '../../src/domain/skip/planSkip';
import {createExportSource} from '../../src/exporters/exportSource';
import {listSteps} from '../../src/exporters/runbook/listSteps';
import {saveGroup} from '../../src/store/commands/groups';
import {buildCluster} from '../support/clusterBuilders';
import {exportText, listLoggedStatuses, logDecision} from '../support/decisionActions';
import {openIncidentWorkspace} from '../support/incidentActions';
import {GROUP_HEADER} from '../support/kafkaSamples';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';
import {readWorkspaceData} from '../support/testWorkspace';

/** After 60 s its committed offset is 1,012,000, and its log ends at 2,006,000. */
const BACKLOGGED = {lag: 1_000_000, produceRate: 100, consumeRate: 200};
const CAUGHT_UP = {member: 2, lag: 50, produceRate: 100, consumeRate: 100};
const PARTITIONS = [BACKLOGGED, CAUGHT_UP, {...BACKLOGGED, member: 3}];

/** Keeps 60,000 messages of each backlogged partition. */
const KEEP_10_MINUTES = {mode: 'keepRecent', keptMinutes: 10};

async function importGroup(partitions = PARTITIONS, records = {}) {
  const workspace = await openIncidentWorkspace('billing', records);
  await workspace.importAt(
    60,
    [0, 60].map(seconds => formatSnapshotAt(seconds, partitions)).join('\n'),
  );
  return workspace;
}

async function decideSkip({store, getGroup, getWorkload}, disposition = 'accepted', fields = {}) {
  const recordId = getGroup().id;
  await saveGroup(store, {
    recordId,
    fields: {proposedSkip: planSkip(getWorkload(), KEEP_10_MINUTES), ...fields},
  });
  return logDecision(store, recordId, {disposition});
}

async function loadSteps({store}) {
  const source = createExportSource(await readWorkspaceData(store), formatCaptureTime(60));
  return listSteps(source.changes, source);
}

/** Imports the offsets at 15:05. The logs of partitions 0 and 2 end at `logEndOffset`. */
function importOffsets(workspace, [firstOffset, lastOffset], logEndOffset = 2_030_000) {
  const formatRow = (partition, offset, end) =>
    `billing orders ${partition} ${offset} ${end} ${end - offset} member-${partition + 1} /192.0.2.${partition + 1} client`;
  return workspace.importAt(
    300,
    [
      formatCaptureTime(300),
      GROUP_HEADER,
      formatRow(0, firstOffset, logEndOffset),
      formatRow(1, 1_030_000, 1_030_050),
      formatRow(2, lastOffset, logEndOffset),
    ].join('\n'),
  );
}

describe('planning', () => {
  test('keeps the last minutes, and leaves out a partition with less lag', async () => {
    const {getWorkload} = await importGroup();

    expect(planSkip(getWorkload(), KEEP_10_MINUTES)).toEqual({
      capturedAt: formatCaptureTime(60),
      messageCount: 1_868_000,
      targets: [
        {topicName: 'orders', partition: 0, offset: 1_946_000},
        {topicName: 'orders', partition: 2, offset: 1_946_000},
      ],
    });
  });

  test('drains the kept messages at the net rate', async () => {
    const workload = (await importGroup()).getWorkload();

    const {verdict} = estimateSkip(workload, planSkip(workload, KEEP_10_MINUTES), 'current');

    expect(verdict.drain).toEqual({kind: 'drains', drainSeconds: 600});
  });

  test('skips everything up to the log ends of the snapshot', async () => {
    const {targets} = planSkip((await importGroup()).getWorkload(), {mode: 'everything'});

    expect(targets.map(({offset}) => offset)).toEqual([2_006_000, 1_006_050, 2_006_000]);
  });

  describe('a blocking message', () => {
    const BLOCKED = [{member: 2, lag: 2_000_000, produceRate: 100}, BACKLOGGED];
    const buildRequest = offset => ({
      mode: 'blockingMessage',
      topicName: 'orders',
      partition: 0,
      offset,
    });

    test('loses the messages from the committed offset through it', async () => {
      expect(
        planSkip((await importGroup(BLOCKED)).getWorkload(), buildRequest(1_000_004)),
      ).toMatchObject({
        messageCount: 5,
        targets: [{topicName: 'orders', partition: 0, offset: 1_000_005}],
      });
    });

    test.each([999_999, 3_006_000])(
      'cannot be at the read or unwritten offset %d',
      async offset => {
        expect(
          planSkip((await importGroup(BLOCKED)).getWorkload(), buildRequest(offset)),
        ).toBeNull();
      },
    );

    test('lets its partition drain at the rate of the other consumers', async () => {
      const workload = (await importGroup(BLOCKED)).getWorkload();

      const {verdict} = estimateSkip(
        workload,
        planSkip(workload, buildRequest(1_005_999)),
        'current',
      );

      expect(verdict).toMatchObject({state: {kind: 'missesTarget'}, drain: {drainSeconds: 20_000}});
    });
  });
});

describe('decision', () => {
  test.each(['proposed', 'deferred', 'rejected'])(
    'gives no command while it is %s',
    async disposition => {
      const workspace = await importGroup();

      await decideSkip(workspace, disposition);

      expect(await loadSteps(workspace)).toEqual([]);
    },
  );

  test.each([
    ['accepted', [1_946_000, 1_060_000], 2_030_000],
    ['applied', [1_946_000, 1_950_000], 2_030_000],
    ['excluded', [10, 10], 500],
  ])('is %s at the offsets %j', async (expectedStatus, offsets, logEndOffset) => {
    const workspace = await importGroup();
    const decisionId = await decideSkip(workspace);

    await importOffsets(workspace, offsets, logEndOffset);

    expect(listLoggedStatuses(workspace.store, decisionId)).toEqual([expectedStatus]);
  });

  test('is part of the plan that the report charts', async () => {
    const workspace = await importGroup();
    await decideSkip(workspace);

    expect(await exportText(workspace.store, 'report')).toContain(
      'This plan would meet the target',
    );
  });

  test('does not measure the skipped messages as consumed', async () => {
    const workspace = await importGroup();
    await decideSkip(workspace);

    await importOffsets(workspace, [1_950_000, 1_950_000]);

    // 80,000 messages at 200 − 100 msgs/s.
    expect((await workspace.loadProgress()).verdict.drain).toEqual({
      kind: 'drains',
      drainSeconds: 800,
    });
  });
});

describe('commands', () => {
  // A call with a file records its arguments and that file. Any other prints the file "committed".
  const FAKE_TOOL = `#!/bin/sh
for argument; do
  case $previous in --from-file | --to-file)
    printf '%s\\n' "$@" > arguments; cat "$argument" > applied; exit
  esac
  previous=$argument
done
cat committed
`;

  function runBlocks(blocks, committedText) {
    const directory = mkdtempSync(path.join(tmpdir(), 'skip-'));
    const writeFile = (name, content) =>
      writeFileSync(path.join(directory, name), content, {mode: 0o755});
    const readLines = name =>
      readFileSync(path.join(directory, name), 'utf8').split('\n').filter(Boolean);
    try {
      ['kafka-consumer-groups.sh', 'rpk'].forEach(name => writeFile(name, FAKE_TOOL));
      ['arguments', 'applied'].forEach(name => writeFile(name, ''));
      writeFile('committed', committedText);
      blocks.forEach(({file}) => file && writeFile(file.fileName, file.content));
      spawnSync('sh', ['-c', blocks.flatMap(block => block.commands ?? []).join('\n')], {
        cwd: directory,
        env: {PATH: `${directory}:/usr/bin:/bin`, BOOTSTRAP: 'broker:9092'},
      });
      return {
        toolArguments: readLines('arguments'),
        appliedLines: readLines('applied'),
        fileNames: readdirSync(directory),
      };
    } finally {
      rmSync(directory, {recursive: true});
    }
  }

  async function runSkip(
    committedText,
    {partitions = PARTITIONS, platform = null, fields = {}, restores = false} = {},
  ) {
    const workspace = await importGroup(partitions, {clusters: [{...buildCluster([]), platform}]});
    await decideSkip(workspace, 'accepted', fields);
    const [{checkBefore, action, checkAfter}] = await loadSteps(workspace);
    return runBlocks([...checkBefore, ...action, ...(restores ? checkAfter : [])], committedText);
  }

  const COMMITTED = 'orders,0,1020000\norders,1,1010000\norders,2,1020000\n';

  test('name only the intended partitions', async () => {
    expect((await runSkip(COMMITTED)).appliedLines).toEqual([
      'orders,0,1946000',
      'orders,2,1946000',
    ]);
  });

  test('do not rewind a partition that has passed its offset', async () => {
    expect((await runSkip('orders,0,1950000\norders,2,999999\n')).appliedLines).toEqual([
      'orders,2,1946000',
    ]);
  });

  test('apply nothing when the backup was refused', async () => {
    const refusal =
      "Error: Assignments can only be reset if the group 'billing' is inactive, but the current state is Stable.\n";

    expect((await runSkip(refusal)).toolArguments).toEqual([]);
  });

  test('restore only the intended partitions', async () => {
    expect((await runSkip(COMMITTED, {restores: true})).appliedLines).toEqual([
      'orders,0,1020000',
      'orders,2,1020000',
    ]);
  });

  test('read many offsets from an attached file', async () => {
    const partitions = Array.from({length: 60}, () => BACKLOGGED);
    const committedText = partitions.map((_, index) => `orders,${index},1020000\n`).join('');

    expect((await runSkip(committedText, {partitions})).appliedLines).toEqual(
      partitions.map((_, index) => `orders,${index},1946000`),
    );
  });

  test('use the file format of rpk on Redpanda', async () => {
    const committedText = [
      'TOPIC   PARTITION  CURRENT-OFFSET  LOG-START-OFFSET  LOG-END-OFFSET  LAG',
      'orders  0          1020000         0                 2010000         990000',
      'orders  1          1010000         0                 1010050         50',
      'orders  2          1950000         0                 2010000         60000',
    ].join('\n');

    expect(await runSkip(committedText, {platform: 'redpanda'})).toMatchObject({
      toolArguments: ['group', 'seek', 'billing', '--to-file', 'skip1-billing-150100-forward.txt'],
      appliedLines: ['orders 0 1946000'],
    });
  });

  test('pass a group id with shell syntax as text', async () => {
    const groupId = `it's $(touch created); "a" > created`;

    const {toolArguments, fileNames} = await runSkip(COMMITTED, {fields: {groupId}});

    expect(toolArguments.slice(0, 5)).toEqual([
      '--bootstrap-server',
      'broker:9092',
      '--group',
      groupId,
      '--reset-offsets',
    ]);
    expect(fileNames).not.toContain('created');
  });
});
