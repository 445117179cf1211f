import type {GroupFields} from '../../domain/schemas';
import {formatDuration} from '../../presentation/formatting';
import {
  calculatePerConsumerRate,
  calculateRate,
  hasOffsetDecrease,
  isStalled,
  MIN_BACKLOG_SECONDS,
} from './compareSnapshots';
import type {PartitionDelta} from './compareSnapshots';

export const MIN_INTERVAL_SECONDS = 30;
const MAX_INTERVAL_SECONDS = 3_600;

export type RateMeasurement = {
  fields: Partial<Pick<GroupFields, 'produceRate' | 'partitionProduceRates' | 'perConsumerRate'>>;
  stalledPartitions: number[];
  /** User-visible reasons for each rate that is absent from `fields`. */
  notes: string[];
};

export function isUsableInterval(intervalSeconds: number): boolean {
  return intervalSeconds >= MIN_INTERVAL_SECONDS && intervalSeconds <= MAX_INTERVAL_SECONDS;
}

/** Returns the user-visible reason why `intervalSeconds` gives no rates, or null if it does. */
export function describeUnusableInterval(intervalSeconds: number): string | null {
  if (isUsableInterval(intervalSeconds)) {
    return null;
  }
  // The interval is rounded away from the limit, so that the two never display as equal.
  return intervalSeconds < MIN_INTERVAL_SECONDS
    ? `The snapshots are ${Math.floor(intervalSeconds)} s apart. Rates and stalls need at least ${MIN_INTERVAL_SECONDS} s, because offsets are committed about every 5 s.`
    : `The snapshots are ${formatDuration(Math.ceil(intervalSeconds / 60) * 60)} apart. Rates and stalls need at most ${formatDuration(MAX_INTERVAL_SECONDS)}, because a longer average hides the current load.`;
}

function describeMissingProduceRate(deltas: PartitionDelta[], isComplete: boolean): string {
  if (hasOffsetDecrease(deltas, 'producedCount')) {
    return 'No produce rate: a log-end offset decreased between the snapshots.';
  }
  return isComplete
    ? 'No produce rate: the log-end offsets are too far apart for the interval.'
    : 'No produce rate: some partitions have no log-end offset in one of the snapshots.';
}

function describeMissingConsumerRate(deltas: PartitionDelta[]): string {
  if (hasOffsetDecrease(deltas, 'consumedCount')) {
    return 'No rate per consumer: a committed offset decreased between the snapshots.';
  }
  if (deltas.every(delta => delta.later.memberId === null)) {
    return deltas.some(delta => (delta.consumedCount ?? 0) > 0)
      ? 'No rate per consumer: offsets advanced, but the output names no consumers. Check the consumer count.'
      : 'No rate per consumer: the output names no consumers.';
  }
  if (deltas.some(delta => delta.later.memberId !== delta.earlier.memberId)) {
    return 'No rate per consumer: partitions moved between consumers.';
  }
  return `No rate per consumer: none advanced with more than ${MIN_BACKLOG_SECONDS} s of backlog, and a caught-up consumer's rate is not its capacity.`;
}

/** Derives rates and stalls from the `deltas` of a topic with `partitionCount` partitions. */
export function measureRates(
  deltas: PartitionDelta[],
  intervalSeconds: number,
  partitionCount: number,
): RateMeasurement {
  const fields: RateMeasurement['fields'] = {};
  const notes: string[] = [];

  // A sum over some of the partitions would understate the load and the drain time.
  const isComplete = deltas.filter(delta => delta.producedCount !== null).length === partitionCount;
  const produceRate = isComplete ? calculateRate(deltas, 'producedCount', intervalSeconds) : null;
  if (produceRate === null) {
    notes.push(describeMissingProduceRate(deltas, isComplete));
  } else {
    fields.produceRate = roundRate(produceRate);
    fields.partitionProduceRates = Object.fromEntries(
      deltas.map(delta => [delta.later.partition, (delta.producedCount ?? 0) / intervalSeconds]),
    );
  }

  const perConsumerRate = calculatePerConsumerRate(deltas, intervalSeconds);
  if (perConsumerRate === null) {
    notes.push(describeMissingConsumerRate(deltas));
  } else {
    fields.perConsumerRate = roundRate(perConsumerRate);
  }

  const stalledPartitions = deltas.filter(isStalled).map(delta => delta.later.partition);
  return {fields, stalledPartitions, notes};
}

/** Editors show a stored rate in full. Four decimals keep one message per hour above 0. */
function roundRate(rate: number): number {
  return Number(rate.toFixed(4));
}
