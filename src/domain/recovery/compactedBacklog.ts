// Compaction removes records but keeps their offsets, and never reaches the end of a log. A rate
// that was measured in the backlog of such a topic falls by an unknown factor before it is drained.

import type {MemberMeasurement} from '../snapshots/measureMembers';
import {countUnreadMessages, hasCommitted} from '../snapshots/measureTopic';
import type {PartitionReading} from '../snapshots/measureTopic';
import {exceedsTraffic, MAX_COMMIT_LAG_SECONDS} from '../snapshots/thresholds';
import type {ConsumerLoad} from './recoveryTypes';
import type {LoadInput} from './tooEarlyCause';

function hasReadBacklog(reading: PartitionReading): boolean {
  const {earlierRow, produceRate} = reading;
  return (
    hasCommitted(reading) &&
    produceRate !== null &&
    exceedsTraffic(countUnreadMessages(earlierRow), produceRate, MAX_COMMIT_LAG_SECONDS)
  );
}

function hasDrainTime({drain}: ConsumerLoad): boolean {
  return drain?.kind === 'drains' && drain.drainSeconds > 0;
}

/** Returns the members whose rates give `loads` a drain time. A new assignment uses all of them. */
function listRateSources(input: LoadInput): MemberMeasurement[] {
  const drainingLoads = input.loads.filter(hasDrainTime);
  if (input.usesObservedAssignment) {
    return drainingLoads.flatMap(({shares}) => shares[0]?.run.owner ?? []);
  }
  return drainingLoads.length === 0 ? [] : (input.workload.observation?.members ?? []);
}

/**
 * Returns a compacted topic whose backlog gave `loads` their rate, so that their drain time is a
 * minimum. A lower rate that the plan sets is taken as the real one.
 */
export function findCompactedBacklog(input: LoadInput): string | null {
  const {topics, currentPlan} = input.workload;
  const compactedNames = new Set(
    topics.flatMap(({topic, topicName}) =>
      topic?.cleanupPolicy?.includes('compact') ? topicName : [],
    ),
  );
  const setsLowerRate = (input.plan.perConsumerRate ?? 0) < (currentPlan.perConsumerRate ?? 0);
  if (compactedNames.size === 0 || setsLowerRate) {
    return null;
  }
  const reading = listRateSources(input)
    .flatMap(({readings}) => readings)
    .find(item => compactedNames.has(item.topicName) && hasReadBacklog(item));
  return reading?.topicName ?? null;
}
