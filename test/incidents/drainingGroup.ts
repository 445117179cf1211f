import {openIncidentWorkspace} from '../support/incidentActions';
import {formatSnapshotAt} from '../support/mergeSnapshotText';

/** Drains at 400 msgs/s, so it is caught up 50 min after 15:00. */
export const DRAINING = {lag: 1_200_000, produceRate: 100, consumeRate: 500};

/** Opens a workspace and imports a snapshot of `partitions` at each time, in seconds after 15:00. */
export async function importSnapshots(partitions, ...times) {
  const workspace = await openIncidentWorkspace();
  for (const seconds of times) {
    await workspace.importAt(seconds, formatSnapshotAt(seconds, partitions));
  }
  return workspace;
}
