import type {ConsumerGroup, GroupFields, GroupSnapshot} from '../../domain/schemas';
import {formatCount, formatNumber} from '../../presentation/formatting';
import type {ParsedGroup, ParsedSnapshot} from '../types';
import {calculateIntervalSeconds, isStalled, listPartitionDeltas} from './compareSnapshots';
import {describeUnusableInterval, measureRates} from './measureRates';
import type {RateMeasurement} from './measureRates';
import {getSnapshotOrder, isSubsetOf} from './snapshotOrder';

export type SnapshotContext = {
  importedAt: string;
  /** Typed by the user. It applies only where source timestamps give no interval. */
  intervalSeconds: number | null;
  /** The topic's known partition count, which reveals rows that the snapshot lacks. */
  topicPartitionCount?: number;
};

export type SnapshotMerge = {
  /** A patch of the stored group. A null value clears the stored one. */
  fields: Partial<GroupFields>;
  /** User-visible explanations. They do not name the group. */
  notes: string[];
  /** True when two snapshots would give rates if the context had `intervalSeconds`. */
  needsInterval: boolean;
};

/** The snapshot to measure from, and its distance according to source timestamps. */
type Baseline = {snapshot: ParsedSnapshot; intervalSeconds: number | null};

type Comparison = {measurement: RateMeasurement | null; notes: string[]; needsInterval: boolean};

const OLDER_SNAPSHOT_NOTE = 'This snapshot is older than the stored one, so it changes nothing.';
const OLDER_OFFSETS_NOTE =
  'This snapshot has lower offsets than the stored one, so it counts as older and changes nothing. If offsets were reset, paste it with the output of date -u above it.';

function inferPartitionCount(snapshot: ParsedSnapshot | null): number {
  const lastPartition = snapshot?.partitions[snapshot.partitions.length - 1];
  return lastPartition ? lastPartition.partition + 1 : 0;
}

/** Prefers the input's own earlier snapshot. An import time never determines the interval. */
function selectBaseline(
  parsedGroup: ParsedGroup,
  snapshot: ParsedSnapshot,
  earlierStored: GroupSnapshot | null,
): Baseline | null {
  const {previousSnapshot} = parsedGroup;
  if (previousSnapshot) {
    const intervalSeconds =
      parsedGroup.intervalSeconds ?? calculateIntervalSeconds(previousSnapshot, snapshot);
    // The same output pasted twice would otherwise read as a group with every partition stalled.
    const isDuplicate = !intervalSeconds && isSubsetOf(previousSnapshot, snapshot);
    if (!isDuplicate) {
      return {snapshot: previousSnapshot, intervalSeconds};
    }
  }
  if (!earlierStored) {
    return null;
  }
  return {
    snapshot: earlierStored,
    intervalSeconds: earlierStored.hasSourceTimestamp
      ? calculateIntervalSeconds(earlierStored, snapshot)
      : null,
  };
}

function compareWithBaseline(
  baseline: Baseline | null,
  snapshot: ParsedSnapshot,
  typedIntervalSeconds: number | null,
  partitionCount: number,
): Comparison {
  const intervalSeconds = baseline?.intervalSeconds ?? typedIntervalSeconds;
  if (baseline === null || intervalSeconds === null) {
    return {measurement: null, notes: [], needsInterval: baseline !== null};
  }
  const intervalNote = describeUnusableInterval(intervalSeconds);
  if (intervalNote !== null) {
    return {measurement: null, notes: [intervalNote], needsInterval: false};
  }
  const deltas = listPartitionDeltas(baseline.snapshot, snapshot);
  const measurement = measureRates(deltas, intervalSeconds, partitionCount);
  return {measurement, notes: measurement.notes, needsInterval: false};
}

/** Returns the stored stalls whose committed offset has still not moved in `snapshot`. */
function listContinuingStalls(stored: GroupSnapshot | null, snapshot: ParsedSnapshot): number[] {
  if (stored === null || stored.stalledPartitions.length === 0) {
    return [];
  }
  const storedStalls = new Set(stored.stalledPartitions);
  return listPartitionDeltas(stored, snapshot)
    .filter(delta => storedStalls.has(delta.later.partition) && isStalled(delta))
    .map(delta => delta.later.partition);
}

/** Returns the membership fields. `hasAllRows` is false when members may be missing. */
function mergeMembership(
  storedGroup: ConsumerGroup | undefined,
  {groupState, consumers = null, assignor}: ParsedGroup,
  hasAllRows: boolean,
): Pick<SnapshotMerge, 'fields' | 'notes'> {
  const fields: Partial<GroupFields> = assignor ? {assignor} : {};
  const notes: string[] = [];
  if (groupState === 'empty') {
    fields.consumers = 0;
  } else if (groupState === 'rebalancing') {
    notes.push('The group is rebalancing, so its consumer count is not updated.');
  } else if (consumers !== null) {
    fields.consumers = hasAllRows ? consumers : Math.max(consumers, storedGroup?.consumers ?? 0);
  } else if (storedGroup?.consumers === 0 && groupState === 'stable') {
    // The group has members again, so the stored "no active consumers" is false.
    fields.consumers = null;
  } else if (storedGroup?.consumers) {
    notes.push('The output has no consumer count, so the stored one is kept.');
  }
  return {fields, notes};
}

/** Returns the changes that the snapshots in `parsedGroup` make to `storedGroup`. */
export function mergeSnapshot(
  storedGroup: ConsumerGroup | undefined,
  parsedGroup: ParsedGroup,
  context: SnapshotContext,
): SnapshotMerge {
  const {snapshot, groupState = 'unknown', lag = null} = parsedGroup;
  if (!snapshot) {
    return {fields: {}, notes: [], needsInterval: false};
  }
  const stored = storedGroup?.snapshot ?? null;
  const order = stored ? getSnapshotOrder(snapshot, stored) : 'newer';
  if (order === 'older') {
    const note = snapshot.capturedAt === null ? OLDER_OFFSETS_NOTE : OLDER_SNAPSHOT_NOTE;
    return {fields: {}, notes: [note], needsInterval: false};
  }

  const partitionCount = Math.max(
    inferPartitionCount(snapshot),
    context.topicPartitionCount ?? inferPartitionCount(stored),
  );
  const baseline = selectBaseline(parsedGroup, snapshot, order === 'newer' ? stored : null);
  const comparison = compareWithBaseline(
    baseline,
    snapshot,
    context.intervalSeconds,
    partitionCount,
  );
  const {measurement, needsInterval} = comparison;

  const hasSameState = groupState === 'unknown' || groupState === stored?.groupState;
  if (stored && order === 'identical' && hasSameState) {
    return storedGroup?.partitionProduceRates
      ? {fields: {}, notes: [], needsInterval: false}
      : addRatesToStoredSnapshot(stored, comparison);
  }

  const rowCount = snapshot.partitions.length;
  const {fields, notes} = mergeMembership(storedGroup, parsedGroup, rowCount === partitionCount);
  if (lag === null && storedGroup && storedGroup.lag !== null) {
    // Storing this snapshot would show the stored lag with a newer capture time.
    notes.push('The output has no lag for this group, so the stored lag is kept.');
    return {fields, notes, needsInterval: false};
  }
  if (rowCount < partitionCount) {
    notes.push(
      `The output lists ${formatNumber(rowCount)} of ${formatCount(partitionCount, 'partition')}, so the lag and the consumer count may be higher.`,
    );
  }

  fields.lag = lag;
  fields.partitionLags = parsedGroup.partitionLags ?? null;
  fields.snapshot = {
    capturedAt: snapshot.capturedAt ?? context.importedAt,
    hasSourceTimestamp: snapshot.capturedAt !== null,
    groupState,
    totalMemberCount: parsedGroup.totalMemberCount ?? null,
    partitions: snapshot.partitions,
    stalledPartitions: measurement?.stalledPartitions ?? listContinuingStalls(stored, snapshot),
  };
  if (stored && storedGroup?.partitionProduceRates) {
    // The skew that older snapshots showed does not describe this lag.
    fields.partitionProduceRates = null;
  }
  Object.assign(fields, measurement?.fields);
  return {
    fields,
    notes: notes.concat(comparison.notes, describeKeptRates(storedGroup, fields)),
    needsInterval,
  };
}

/** Handles a stored snapshot without rates that is imported again, possibly with a baseline. */
function addRatesToStoredSnapshot(
  stored: GroupSnapshot,
  {measurement, notes, needsInterval}: Comparison,
): SnapshotMerge {
  if (!measurement?.fields.partitionProduceRates) {
    return {fields: {}, notes, needsInterval};
  }
  const snapshot = {...stored, stalledPartitions: measurement.stalledPartitions};
  return {fields: {...measurement.fields, snapshot}, notes, needsInterval};
}

function describeKeptRates(
  storedGroup: ConsumerGroup | undefined,
  fields: Partial<GroupFields>,
): string[] {
  const notes: string[] = [];
  if (storedGroup && storedGroup.produceRate !== null && fields.produceRate === undefined) {
    notes.push('The stored produce rate is kept. It is older than this lag.');
  }
  if (storedGroup && storedGroup.perConsumerRate !== null && fields.perConsumerRate === undefined) {
    notes.push('The stored rate per consumer is kept. It is older than this lag.');
  }
  return notes;
}
