import {estimateScenario} from '../../src/domain/recovery/summarizeRecovery';
import {createGroup} from '../../src/domain/schemas';
import {mergeToolRows} from '../../src/importers/plan/mergeToolRows';
import {buildAssumptions, buildTopic, TEST_TIMESTAMP, WORKSPACE_ID} from './builders';
import {formatGroupTable, GROUP_HEADER, parseLines} from './kafkaSamples';

const FIRST_CAPTURE_MS = Date.parse('2026-06-03T15:00:00Z');
const NEW_GROUP = createGroup({
  id: 'group-1',
  workspaceId: WORKSPACE_ID,
  groupId: 'billing',
  subscriptions: [],
});

export function formatCaptureTime(elapsedSeconds) {
  return new Date(FIRST_CAPTURE_MS + elapsedSeconds * 1000).toISOString();
}

/** Returns a timestamp `elapsedSeconds` after 15:00 UTC, and a table of `rows` below it. */
export function formatTimedTable(elapsedSeconds, ...rows) {
  return `${formatCaptureTime(elapsedSeconds)}\n${formatGroupTable(...rows)}`;
}

/**
 * Returns the output after `elapsedSeconds` for `partitions` with constant rates. Each has its
 * `lag` at 15:00 UTC and is numbered in order within its topic. A null `member` leaves it unassigned.
 */
export function formatSnapshotAt(elapsedSeconds, partitions, notice = '') {
  const countsByTopic = {};
  const rows = partitions.map(
    ({topic = 'orders', member = 1, lag = 0, produceRate = 0, consumeRate = 0}) => {
      countsByTopic[topic] = (countsByTopic[topic] ?? 0) + 1;
      const currentOffset = Math.round(1_000_000 + consumeRate * elapsedSeconds);
      const logEndOffset = Math.round(1_000_000 + lag + produceRate * elapsedSeconds);
      const memberCells = member === null ? '- - -' : `member-${member} /192.0.2.${member} client`;
      return `billing ${topic} ${countsByTopic[topic] - 1} ${currentOffset} ${logEndOffset} ${logEndOffset - currentOffset} ${memberCells}`;
    },
  );
  return [formatCaptureTime(elapsedSeconds), notice, GROUP_HEADER, ...rows].join('\n');
}

/** Parses `lines` and merges their only group into `storedGroup`. */
export function mergeLines(
  storedGroup,
  lines,
  {importedAt = TEST_TIMESTAMP, intervalSeconds = null, topicPartitionCount} = {},
) {
  const topicDrafts = new Map(
    topicPartitionCount
      ? [['orders', {record: buildTopic({partitions: topicPartitionCount})}]]
      : [],
  );
  const context = {timestamp: importedAt, options: {intervalSeconds}};
  const merge = mergeToolRows(
    storedGroup ?? NEW_GROUP,
    parseLines(...lines).groups,
    topicDrafts,
    context,
  );
  const [subscription] = merge.group.subscriptions;
  return {...merge, subscription, snapshot: subscription.snapshots.at(-1)};
}

/** Returns the group that importing `lines` into an empty workspace stores. */
export function buildImportedGroup(...lines) {
  return mergeLines(undefined, lines).group;
}

/** Returns the group after one import for each of `texts`. */
export function importInSequence(texts, storedGroup = undefined, context = {}) {
  return texts.reduce((group, text) => mergeLines(group, [text], context).group, storedGroup);
}

/** Returns the group after two snapshots of `partitions`, as `formatSnapshotAt` takes them. */
export function buildMeasuredGroup(partitions, intervalSeconds = 60) {
  return buildImportedGroup(
    formatSnapshotAt(0, partitions),
    formatSnapshotAt(intervalSeconds, partitions),
  );
}

/** Returns the estimate of the proposed scenario, on topics that have the group's partitions. */
export function estimateImportedGroup(group, topicOverrides = {}, cluster = undefined) {
  const subscriptions = group.subscriptions.map(item => ({...item, topicId: item.topicName}));
  function getTopic(name) {
    const {snapshots} = subscriptions.find(({topicName}) => topicName === name);
    const partitions = Math.max(...snapshots.map(snapshot => snapshot.partitions.length));
    return buildTopic({
      id: name,
      name,
      partitions,
      retentionHours: null,
      peakMBps: null,
      ...topicOverrides,
    });
  }
  return estimateScenario(
    {...group, subscriptions},
    {getTopic, getCluster: () => cluster},
    buildAssumptions(),
    'proposed',
  );
}
