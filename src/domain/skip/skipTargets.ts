import type {BacklogSkip, ConsumerGroup, SkipTarget, Snapshot} from '../schemas';
import {subtractOffsets} from '../snapshots/offsets';
import {indexSnapshotRows} from '../snapshots/snapshotRows';
import type {SnapshotRow} from '../snapshots/snapshotRows';
import {getLatestSnapshot} from '../workspace/subscriptions';

export function getPartitionKey(topicName: string, partition: number): string {
  return `${topicName}:${partition}`;
}

/** Returns the messages between the committed offset of `row` and `target`. Null is unknown. */
export function countRemainingMessages(
  target: SkipTarget,
  row: SnapshotRow | undefined,
): number | null {
  const count = subtractOffsets(target.offset, row?.currentOffset ?? null);
  return count === null ? null : Math.max(0, count);
}

/** Pairs each target with its partition's row in the latest snapshot. */
function listTargetRows(
  {targets}: BacklogSkip,
  {subscriptions}: ConsumerGroup,
): {target: SkipTarget; row: SnapshotRow | undefined}[] {
  const rowsByTopicName = new Map(
    subscriptions.map(subscription => {
      const snapshot = getLatestSnapshot(subscription);
      return [subscription.topicName, snapshot && indexSnapshotRows(snapshot)];
    }),
  );
  return targets.map(target => ({
    target,
    row: rowsByTopicName.get(target.topicName)?.get(target.partition),
  }));
}

/** Returns the targets that the commits of `group` have not reached. */
export function listPendingTargets(skip: BacklogSkip, group: ConsumerGroup): SkipTarget[] {
  return listTargetRows(skip, group)
    .filter(({target, row}) => countRemainingMessages(target, row) !== 0)
    .map(({target}) => target);
}

/** True after a topic was renamed or recreated. Kafka would move such an offset to the log's end. */
export function hasTargetOutsideLog(skip: BacklogSkip, group: ConsumerGroup): boolean {
  return listTargetRows(skip, group).some(
    ({target, row}) =>
      row === undefined || (subtractOffsets(target.offset, row.logEndOffset) ?? 0) > 0,
  );
}

/**
 * Removes the snapshots of `topicName` that precede `skip`, once the last one shows it as applied.
 * The jump of the committed offsets would otherwise be measured as the consumers' rate.
 */
export function removeSnapshotsBeforeSkip(
  snapshots: Snapshot[],
  topicName: string,
  skip: BacklogSkip | null,
): Snapshot[] {
  const targets = skip?.targets.filter(target => target.topicName === topicName) ?? [];
  if (targets.length === 0) {
    return snapshots;
  }
  const firstAppliedIndex = snapshots
    .map(indexSnapshotRows)
    .findIndex(rows =>
      targets.every(target => !countRemainingMessages(target, rows.get(target.partition))),
    );
  return snapshots.slice(Math.max(0, firstAppliedIndex));
}
