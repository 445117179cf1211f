import {createShares, hasUnconfirmedDrain, markAsUnknown} from '../recovery/consumerLoad';
import {listCurvePartitions} from '../recovery/dailyCurve';
import type {DailyCurve} from '../recovery/dailyCurve';
import {getDrainSeconds} from '../recovery/drainFormula';
import type {RecoveryEstimate} from '../recovery/estimateRecovery';
import {NO_LIMITS} from '../recovery/partitionLimits';
import type {ConsumerLoad, PartitionRun, TopicWorkload} from '../recovery/recoveryTypes';
import {projectPartitionLags} from '../traffic/curveExpiry';

// Follows the group as it runs now, from its lag to the start of an outage.

/** Returns the lag of each partition of `run`. */
export type LagLookup = (run: PartitionRun) => number;

/** The partitions of a larger topic keep their runs, and get the mean lag of each. */
const MAX_SPLIT_PARTITION_COUNT = 1_000;

const CONSTANT_TRAFFIC: DailyCurve = {
  clock: () => ({hour: 0, endSeconds: Infinity}),
  factorsByTopicName: new Map(),
};

/** Gives each partition its own run, because its consumer decides how its lag changes. */
export function splitRuns(topic: TopicWorkload): TopicWorkload {
  if (topic.partitionCount === null || topic.partitionCount > MAX_SPLIT_PARTITION_COUNT) {
    return topic;
  }
  const runs = topic.runs.flatMap(run =>
    Array.from({length: run.partitionCount}, (_, index) => ({
      ...run,
      firstPartition: run.firstPartition + index,
      partitionCount: 1,
    })),
  );
  return {...topic, runs};
}

function getRunKey({
  topicName,
  firstPartition,
}: Pick<PartitionRun, 'topicName' | 'firstPartition'>): string {
  return `${firstPartition} ${topicName}`;
}

/** Returns the lag of each share's partitions. At an unknown rate, it stays as it is. */
function projectShareLags(load: ConsumerLoad, curve: DailyCurve, seconds: number): number[] {
  const {shares, consumeRate, drain} = load;
  if (consumeRate === null || drain === null) {
    return shares.map(({run}) => run.lag);
  }
  // A load that follows a daily curve can fall behind again after it has drained.
  if (load.curve === undefined && getDrainSeconds(drain) <= seconds) {
    return shares.map(() => 0);
  }
  const partitionSets = listCurvePartitions(shares, curve, curve, () => NO_LIMITS);
  return projectPartitionLags(partitionSets, consumeRate, curve.clock, seconds);
}

/** Returns the lag of each partition of `run` if nothing reads it. */
function projectUnreadLag(run: PartitionRun, curve: DailyCurve, seconds: number): number {
  const partitionSets = listCurvePartitions(
    createShares([run]).shares,
    curve,
    curve,
    () => NO_LIMITS,
  );
  return projectPartitionLags(partitionSets, 0, curve.clock, seconds)[0] ?? run.lag;
}

/** Returns the lags that `estimate` predicts `seconds` after its lag was measured. */
export function projectBacklog({loads, workload}: RecoveryEstimate, seconds: number): LagLookup {
  const curve = workload.dailyCurve ?? CONSTANT_TRAFFIC;
  // A possible stall lasts until the restart too, although the estimate still drains it.
  const stalledRunKeys = new Set(
    workload.observation?.readings.flatMap(({stall, topicName, row}) =>
      stall === null ? [] : getRunKey({topicName, firstPartition: row.partition}),
    ),
  );
  const lagsByRunKey = new Map<string, number>();
  for (const load of loads) {
    const confirmedLoad = hasUnconfirmedDrain(load, workload.targetSeconds)
      ? markAsUnknown(load)
      : load;
    const lags = projectShareLags(confirmedLoad, curve, seconds);
    load.shares.forEach(({run, partitionCount}, index) => {
      const lag = stalledRunKeys.has(getRunKey(run))
        ? projectUnreadLag(run, curve, seconds)
        : (lags[index] ?? 0);
      const shareLag = lag * partitionCount * load.consumerCount;
      lagsByRunKey.set(getRunKey(run), (lagsByRunKey.get(getRunKey(run)) ?? 0) + shareLag);
    });
  }
  return run => (lagsByRunKey.get(getRunKey(run)) ?? 0) / run.partitionCount;
}
