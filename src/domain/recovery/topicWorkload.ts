import type {Cluster, Subscription, Topic} from '../schemas';
import {countTopicPartitions, RATE_FRACTION_DIGITS} from '../snapshots/applySnapshots';
import type {MemberMeasurement} from '../snapshots/measureMembers';
import type {PartitionReading} from '../snapshots/measureTopic';
import {sumBy} from '../sumBy';
import type {PartitionRun, TopicWorkload} from './recoveryTypes';
import {estimateMessageSizeBytes, getRetentionLimits} from './retentionLimits';

export type OwnedReading = {
  reading: PartitionReading;
  owner: MemberMeasurement;
  isStalled: boolean;
};

/** A lag or produce rate by partition. A partition without an entry has `defaultValue`. */
type Distribution = {
  total: number | null;
  values: ReadonlyMap<number, number>;
  defaultValue: number;
  unknownCount: number;
};

type KnownValue = [partition: number, value: number | null];

const NO_VALUES: ReadonlyMap<number, number> = new Map();

/** A stored total is rounded, so a smaller difference is not an edit. */
const MAX_ROUNDING_ERROR = 10 ** -RATE_FRACTION_DIGITS;

export function isEditedTotal(total: number | null, measuredTotal: number): boolean {
  return total !== null && Math.abs(total - measuredTotal) > MAX_ROUNDING_ERROR;
}

function splitEvenly(total: number | null, partitionCount: number, unknownCount = 0): Distribution {
  return {total, values: NO_VALUES, defaultValue: (total ?? 0) / partitionCount, unknownCount};
}

/** Splits `total` in the proportions of `entries`, or evenly without them. */
function distributeTotal(
  total: number | null,
  entries: readonly KnownValue[],
  partitionCount: number,
): Distribution {
  const knownEntries = entries.filter(
    (entry): entry is [number, number] => entry[1] !== null && entry[0] < partitionCount,
  );
  const knownTotal = sumBy(knownEntries, ([, value]) => value);
  const unknownCount = knownEntries.length === 0 ? 0 : partitionCount - knownEntries.length;
  if (knownEntries.length === 0 || (knownTotal === 0 && total)) {
    return splitEvenly(total, partitionCount, unknownCount);
  }
  const values = new Map(knownEntries);
  if (total !== null && total !== knownTotal) {
    values.forEach((value, partition) => values.set(partition, (value / knownTotal) * total));
  }
  return {total: total ?? knownTotal, values, defaultValue: 0, unknownCount};
}

function listStoredValues(record: Record<string, number | null> | null): KnownValue[] {
  return record === null
    ? []
    : Object.entries(record).map(([partition, value]) => [Number(partition), value]);
}

function distributeLag(
  {lag, partitionLags}: Subscription,
  readings: readonly OwnedReading[],
  partitionCount: number,
): Distribution {
  const entries = partitionLags
    ? listStoredValues(partitionLags)
    : readings.map(({reading: {row}}): KnownValue => [row.partition, row.lag]);
  return distributeTotal(lag, entries, partitionCount);
}

function distributeProduceRate(
  {produceRate, partitionProduceRates}: Subscription,
  readings: readonly OwnedReading[],
  partitionCount: number,
): Distribution {
  const measuredEntries = readings
    .filter(({reading}) => reading.produceRate !== null)
    .map(({reading}): KnownValue => [reading.row.partition, reading.produceRate]);
  if (measuredEntries.length === 0) {
    return distributeTotal(produceRate, listStoredValues(partitionProduceRates), partitionCount);
  }
  // The stored total is older than a partial measurement, so it does not scale it.
  const isEdited =
    measuredEntries.length === partitionCount &&
    isEditedTotal(
      produceRate,
      sumBy(measuredEntries, ([, rate]) => rate),
    );
  return distributeTotal(isEdited ? produceRate : null, measuredEntries, partitionCount);
}

/** Returns one run for each partition with values of its own, and one for each gap between them. */
function listRuns(
  topicName: string,
  partitionCount: number,
  lags: Distribution,
  rates: Distribution,
  readings: readonly OwnedReading[],
): PartitionRun[] {
  function createRun(firstPartition: number, count: number, owned?: OwnedReading): PartitionRun {
    const produceRate = rates.values.get(firstPartition) ?? rates.defaultValue;
    return {
      topicName,
      firstPartition,
      partitionCount: count,
      lag: lags.values.get(firstPartition) ?? lags.defaultValue,
      currentProduceRate: produceRate,
      produceRate,
      owner: owned?.owner ?? null,
      isStalled: owned?.isStalled ?? false,
    };
  }

  if (readings.length + lags.values.size + rates.values.size === 0) {
    return [createRun(0, partitionCount)];
  }
  const readingsByPartition = new Map(readings.map(owned => [owned.reading.row.partition, owned]));
  const knownPartitions = Array.from(
    new Set([...readingsByPartition.keys(), ...lags.values.keys(), ...rates.values.keys()]),
  ).sort((left, right) => left - right);
  const runs: PartitionRun[] = [];
  let nextPartition = 0;
  for (const partition of knownPartitions) {
    if (partition > nextPartition) {
      runs.push(createRun(nextPartition, partition - nextPartition));
    }
    runs.push(createRun(partition, 1, readingsByPartition.get(partition)));
    nextPartition = partition + 1;
  }
  if (partitionCount > nextPartition) {
    runs.push(createRun(nextPartition, partitionCount - nextPartition));
  }
  return runs;
}

/** Per-partition values give the proportions; the subscription's totals give the scale. */
export function createTopicWorkload(
  subscription: Subscription,
  topic: Topic | null,
  cluster: Cluster | undefined,
  readings: readonly OwnedReading[],
): TopicWorkload {
  const {topicName, snapshots, lag, produceRate, partitionLags, partitionProduceRates} =
    subscription;
  const knownCount = countTopicPartitions(snapshots, topic?.partitions);
  const partitionCount = knownCount || 1;
  // Stored distributions cannot be placed without a partition count.
  const isEven =
    knownCount === 0 || (readings.length === 0 && !partitionLags && !partitionProduceRates);
  const lags = isEven
    ? splitEvenly(lag, partitionCount)
    : distributeLag(subscription, readings, partitionCount);
  const rates = isEven
    ? splitEvenly(produceRate, partitionCount)
    : distributeProduceRate(subscription, readings, partitionCount);
  return {
    topicName,
    topic,
    partitionCount: knownCount || null,
    lag: lags.total,
    produceRate: rates.total,
    runs: listRuns(topicName, partitionCount, lags, rates, readings),
    hasLagDistribution: lags.values.size > 0,
    hasRateDistribution: rates.values.size > 0,
    unknownLagCount:
      knownCount === 0
        ? listStoredValues(partitionLags).filter(([, value]) => value === null).length
        : lags.unknownCount,
    unknownRateCount: rates.unknownCount,
    retention: getRetentionLimits(topic, cluster),
    messageSizeBytes: topic && estimateMessageSizeBytes(topic, rates.total),
  };
}
