import type {RecoveryLookup} from '../recovery/workload';
import type {AssumptionValues, ConsumerGroup, SnapshotTotals} from '../schemas';
import type {CapturedTotals} from './capturedTotals';
import {appendHistory} from './history';
import {updateIncident} from './incident';

/** Adds `captures`, which are already applied to `group`, to its history and its incident. */
export function recordSnapshots(
  group: ConsumerGroup,
  captures: readonly CapturedTotals[],
  lookup: RecoveryLookup,
  assumptions: AssumptionValues,
): {group: ConsumerGroup; rows: SnapshotTotals[]} {
  const history = appendHistory(group, captures);
  const captureTimes = group.subscriptions
    .flatMap(({snapshots}) => snapshots[0]?.capturedAt ?? [])
    .concat(captures.map(({capturedAt}) => capturedAt))
    .sort();
  return {
    group: updateIncident(history.group, captureTimes, lookup, assumptions),
    rows: history.rows,
  };
}
