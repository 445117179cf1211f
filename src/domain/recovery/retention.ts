import {MIN_SIGNIFICANT_LAG, TRANSACTION_MARKER_LAG} from '../snapshots/thresholds';
import {exceedsLimit} from '../tolerance';
import {planDailyCurve} from './dailyCurve';
import {findCurveLoadExpiry, findLoadExpiry, selectEarlierExpiry} from './loadExpiry';
import type {Expiry} from './loadExpiry';
import {createLimitLookup} from './partitionLimits';
import type {PartitionLimits} from './partitionLimits';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, PartitionRun} from './recoveryTypes';
import type {Workload} from './workload';

// Kafka deletes by partition. A partition's age is that of its oldest unread message.

export type OldPartition = {
  topicName: string;
  partition: number;
  ageSeconds: number;
  retentionSeconds: number;
};

export type RetentionOutlook = {
  /** The first time at which any partition's age reaches its retention. */
  expiry: Expiry | null;
  /** The partition that is furthest past `MAX_SAFE_AGE_RATIO` of its retention. */
  oldPartition: OldPartition | null;
  /** A topic with a backlog and a size limit, but no byte rate. Its deadline is unknown. */
  unsizedTopicName: string | null;
  /** The topics with an expiry or an old partition. */
  endangeredTopicNames: string[];
};

const MAX_SAFE_AGE_RATIO = 0.8;

/** A lag of 1 or less has no age. Null when the produce rate is 0, which leaves it unknown. */
export function calculateAgeSeconds({lag, currentProduceRate}: PartitionRun): number | null {
  if (lag <= TRANSACTION_MARKER_LAG) {
    return 0;
  }
  const ageSeconds = lag / currentProduceRate;
  return Number.isFinite(ageSeconds) ? ageSeconds : null;
}

/** A cheap test: no partition gets older than its present age plus the drain time. */
function isFarFromLimits(
  {shares, drain}: ConsumerLoad,
  getLimits: (run: PartitionRun) => PartitionLimits,
): boolean {
  const drainSeconds = drain?.kind === 'drains' ? drain.drainSeconds : Infinity;
  return shares.every(({run}) => {
    const {seconds, messageCount, lacksMessageSize} = getLimits(run);
    const maxAgeSeconds = (calculateAgeSeconds(run) ?? 0) + drainSeconds;
    return (
      !lacksMessageSize &&
      messageCount === Infinity &&
      maxAgeSeconds <= seconds * MAX_SAFE_AGE_RATIO
    );
  });
}

export function assessRetention(
  workload: Workload,
  plan: RecoveryPlan,
  loads: readonly ConsumerLoad[],
): RetentionOutlook {
  const getLimits = createLimitLookup(workload, plan);
  const plannedCurve = planDailyCurve(workload, plan);
  const curves = plannedCurve &&
    workload.dailyCurve && {planned: plannedCurve, past: workload.dailyCurve};
  const outlook: RetentionOutlook = {
    expiry: null,
    oldPartition: null,
    unsizedTopicName: null,
    endangeredTopicNames: [],
  };
  let maxAgeRatio = MAX_SAFE_AGE_RATIO;

  function addExpiry(expiry: Expiry | null): void {
    if (expiry !== null) {
      outlook.expiry = selectEarlierExpiry(outlook.expiry, expiry);
      outlook.endangeredTopicNames.push(expiry.topicName);
    }
  }

  function assessPresentAge(run: PartitionRun): void {
    const {topicName, firstPartition: partition} = run;
    const limits = getLimits(run);
    const ageSeconds = calculateAgeSeconds(run) ?? 0;
    const retentionSeconds = Math.min(limits.seconds, limits.messageCount / run.currentProduceRate);
    if (ageSeconds === 0 || !exceedsLimit(ageSeconds / retentionSeconds, MAX_SAFE_AGE_RATIO)) {
      return;
    }
    outlook.endangeredTopicNames.push(topicName);
    if (ageSeconds / retentionSeconds > maxAgeRatio) {
      maxAgeRatio = ageSeconds / retentionSeconds;
      outlook.oldPartition = {topicName, partition, ageSeconds, retentionSeconds};
    }
    if (!exceedsLimit(retentionSeconds, ageSeconds)) {
      const limitKind = retentionSeconds === limits.seconds ? 'time' : 'size';
      addExpiry({deadlineSeconds: 0, topicName, partition, limitKind});
    }
  }

  for (const load of loads) {
    if (!load.curve && isFarFromLimits(load, getLimits)) {
      continue;
    }
    for (const {run} of load.shares) {
      // On a quiet partition, a few uncommitted messages would look hours old.
      if (!load.keepsUp || run.lag >= MIN_SIGNIFICANT_LAG) {
        assessPresentAge(run);
      }
      if (!load.keepsUp && run.lag > TRANSACTION_MARKER_LAG && getLimits(run).lacksMessageSize) {
        outlook.unsizedTopicName ??= run.topicName;
      }
    }
    if (curves && load.curve) {
      addExpiry(findCurveLoadExpiry(load, curves, getLimits));
    } else if (!load.keepsUp && load.consumeRate !== null) {
      addExpiry(findLoadExpiry(load, load.consumeRate, getLimits));
    }
  }
  return outlook;
}
