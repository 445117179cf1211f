import type {Cluster, Placement, Topic} from '../schemas';
import type {Scenario} from '../workspace/workspaceData';
import {calculateSizeGrowthRate, sumPartitionSizes} from './partitionLoads';
import type {PartitionLoad} from './partitionLoads';
import {resolveStoragePolicy} from './storagePolicy';
import type {StoragePolicy} from './storagePolicy';

/** A part of a size that is proportional to the traffic, up to `maxBytes`. */
export type SizeTerm = {byteCount: number; maxBytes: number};

/**
 * - `rate`: the steady size follows from a mean rate and the retention.
 * - `constant`: a compacted or idle partition keeps its measured size.
 * - `unbounded`: it has traffic and no retention limit.
 * - `steady`: two measurements show that it has stopped growing.
 * - `measured`: its rate or retention is unknown, so it is assumed to be steady.
 * - `peak`: only the peak rate is known, which gives an upper bound.
 */
export type SizeBasis = 'rate' | 'constant' | 'unbounded' | 'steady' | 'measured' | 'peak';

/** The size of one replica over time. */
export type PartitionSize = {
  basis: SizeBasis;
  /** The measured size, else the steady size. */
  currentBytes: number;
  /** `Infinity` for an unbounded partition. */
  steadyBytes: number;
  /** Applies until the size reaches `steadyBytes`. */
  growthBytesPerSecond: number;
  /** The size to plan for. An unbounded partition has its measured size here. */
  terms: SizeTerm[];
};

export type EstimatePartitionSize = (load: PartitionLoad) => PartitionSize | null;

/** A topic that grows by less than this fraction in one retention period is steady. */
const MAX_STEADY_GROWTH = 0.05;

export function sumSizeTerms(terms: readonly SizeTerm[], trafficFactor = 1): number {
  return terms.reduce(
    (sum, term) => sum + Math.min(term.byteCount * trafficFactor, term.maxBytes),
    0,
  );
}

/** Kafka deletes whole segments, so a partition holds up to one segment beyond its retention. */
function estimateFromRate(
  basis: 'rate' | 'peak',
  bytesPerSecond: number | null,
  measuredBytes: number | null,
  policy: StoragePolicy,
): PartitionSize | null {
  if (bytesPerSecond === 0) {
    return createSteadySize('constant', measuredBytes ?? 0, measuredBytes ?? 0, measuredBytes ?? 0);
  }
  if (bytesPerSecond === null || policy.retentionSeconds === null) {
    return null;
  }
  const terms = [
    {byteCount: bytesPerSecond * policy.retentionSeconds, maxBytes: policy.retentionBytes},
    {byteCount: bytesPerSecond * policy.segmentSeconds, maxBytes: policy.segmentBytes},
  ];
  const steadyBytes = sumSizeTerms(terms);
  const currentBytes = measuredBytes ?? steadyBytes;
  if (currentBytes === Infinity) {
    return null;
  }
  const isUnbounded = steadyBytes === Infinity;
  return {
    basis: isUnbounded ? 'unbounded' : basis,
    currentBytes,
    steadyBytes,
    growthBytesPerSecond: bytesPerSecond,
    terms: isUnbounded ? [{byteCount: currentBytes, maxBytes: Infinity}] : terms,
  };
}

function createSteadySize(
  basis: SizeBasis,
  currentBytes: number,
  byteCount: number,
  maxBytes: number,
): PartitionSize {
  return {
    basis,
    currentBytes,
    steadyBytes: Math.min(byteCount, maxBytes),
    growthBytesPerSecond: 0,
    terms: [{byteCount, maxBytes}],
  };
}

/** Returns the factor by which a retention change scales a steady size, or null if it has none. */
function calculateRetentionFactor(
  currentPolicy: StoragePolicy,
  policy: StoragePolicy,
): number | null {
  if (policy.retentionSeconds === currentPolicy.retentionSeconds) {
    return 1;
  }
  const factor = (policy.retentionSeconds ?? NaN) / (currentPolicy.retentionSeconds ?? NaN);
  return Number.isFinite(factor) && currentPolicy.retentionSeconds !== Infinity ? factor : null;
}

/** The returned function gives null for a partition whose size is neither measured nor derivable. */
export function createSizeEstimator(
  topic: Topic,
  placement: Placement | undefined,
  cluster: Cluster | undefined,
  scenario: Scenario,
): EstimatePartitionSize {
  if (topic.cleanupPolicy === 'compact') {
    return ({sizeBytes}) =>
      sizeBytes === null ? null : createSteadySize('constant', sizeBytes, sizeBytes, sizeBytes);
  }
  const currentPolicy = resolveStoragePolicy(topic, cluster, 'current');
  const policy =
    scenario === 'current' ? currentPolicy : resolveStoragePolicy(topic, cluster, scenario);
  const retentionFactor = calculateRetentionFactor(currentPolicy, policy);
  const sizes = placement?.sizes ?? null;
  const growthRate = calculateSizeGrowthRate(sizes, topic.partitions);
  const growthRatePerByte =
    growthRate && growthRate / (sumPartitionSizes(sizes, topic.partitions) ?? Infinity);
  const isSteady =
    growthRatePerByte === 0 ||
    (growthRatePerByte ?? Infinity) * (currentPolicy.retentionSeconds ?? Infinity) <
      MAX_STEADY_GROWTH;

  /** Net growth equals the mean rate only while retention has deleted nothing yet. */
  function findFillRate(sizeBytes: number): number | null {
    const rate = growthRatePerByte ? growthRatePerByte * sizeBytes : null;
    const size = estimateFromRate('rate', rate, sizeBytes, currentPolicy);
    return size !== null && size.steadyBytes > sizeBytes ? rate : null;
  }

  /** Metrics can cover a quiet period, but the retained data was written within the retention time. */
  function calculateMinMeanRate(sizeBytes: number): number {
    const {retentionSeconds, segmentBytes} = currentPolicy;
    // A tiered topic keeps a segment beyond its local retention until it is uploaded.
    return retentionSeconds && !topic.remoteStorageEnabled
      ? (sizeBytes - segmentBytes) / retentionSeconds
      : 0;
  }

  function scaleMeasuredSize(sizeBytes: number): PartitionSize | null {
    // The data of a partition at its size limit spans an unknown part of its retention time.
    const isAtSizeLimit = sizeBytes >= currentPolicy.retentionBytes;
    const isScalable =
      !isAtSizeLimit ||
      (retentionFactor === 1 && policy.retentionBytes <= currentPolicy.retentionBytes);
    return retentionFactor === null || !isScalable
      ? null
      : createSteadySize(
          isSteady ? 'steady' : 'measured',
          sizeBytes,
          sizeBytes * retentionFactor,
          policy.retentionBytes + policy.segmentBytes,
        );
  }

  return ({sizeBytes, meanBytesPerSecond, peakBytesPerSecond}) =>
    sizeBytes === null
      ? (estimateFromRate('rate', meanBytesPerSecond, null, policy) ??
        estimateFromRate('peak', peakBytesPerSecond, null, policy))
      : (estimateFromRate(
          'rate',
          meanBytesPerSecond === null
            ? findFillRate(sizeBytes)
            : Math.max(meanBytesPerSecond, calculateMinMeanRate(sizeBytes)),
          sizeBytes,
          policy,
        ) ?? scaleMeasuredSize(sizeBytes));
}
