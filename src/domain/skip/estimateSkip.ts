import {estimateRecovery} from '../recovery/estimateRecovery';
import type {RecoveryEstimate} from '../recovery/estimateRecovery';
import {getProposedPlan} from '../recovery/recoveryPlan';
import type {PartitionRun} from '../recovery/recoveryTypes';
import type {Workload} from '../recovery/workload';
import type {BacklogSkip} from '../schemas';
import type {MemberMeasurement} from '../snapshots/measureMembers';
import type {PartitionReading} from '../snapshots/measureTopic';
import {sumBy} from '../sumBy';
import type {Scenario} from '../workspace/workspaceData';
import {countRemainingMessages, getPartitionKey} from './skipTargets';

/** Returns the messages that `skip` still removes from each partition, by `getPartitionKey`. */
export function indexSkippedCounts(
  {observation}: Workload,
  {targets}: BacklogSkip,
): Map<string, number> {
  const rowsByKey = new Map(
    observation?.readings.map(({topicName, row}) => [
      getPartitionKey(topicName, row.partition),
      row,
    ]),
  );
  return new Map(
    targets.map(target => {
      const key = getPartitionKey(target.topicName, target.partition);
      return [key, countRemainingMessages(target, rowsByKey.get(key)) ?? 0];
    }),
  );
}

/** What a member read while it was blocked says nothing about its speed afterwards. */
function discardMeasurement(owner: MemberMeasurement): MemberMeasurement {
  return {
    ...owner,
    rates: null,
    readings: owner.readings.map(reading => ({...reading, earlierRow: null})),
  };
}

/** Returns `workload` just after `skip`. A stalled partition resumes if it moves and has an owner. */
function applySkip(workload: Workload, skip: BacklogSkip): Workload {
  const {observation, currentPlan, isRateLowerBound} = workload;
  if (observation === null) {
    return workload;
  }
  const skippedCounts = indexSkippedCounts(workload, skip);

  function getSkippedCount(topicName: string, partition: number): number {
    return skippedCounts.get(getPartitionKey(topicName, partition)) ?? 0;
  }

  function isResumed({topicName, row, stall}: PartitionReading): boolean {
    return stall !== null && row.member !== null && getSkippedCount(topicName, row.partition) > 0;
  }

  const resumedOwners = new Map(
    observation.members
      .filter(owner => owner.readings.some(isResumed))
      .map(owner => [owner, discardMeasurement(owner)]),
  );

  function updateRun(run: PartitionRun): PartitionRun {
    const skippedCount = getSkippedCount(run.topicName, run.firstPartition);
    const resumedOwner = run.owner && resumedOwners.get(run.owner);
    return {
      ...run,
      lag: Math.max(0, run.lag - skippedCount),
      owner: resumedOwner ?? run.owner,
      isStalled: run.isStalled && !(resumedOwner && skippedCount > 0),
    };
  }

  const topics = workload.topics.map(topic => {
    const runs = topic.runs.map(updateRun);
    return {...topic, runs, lag: topic.lag && sumBy(runs, run => run.lag * run.partitionCount)};
  });
  const readings = observation.readings.map(reading =>
    isResumed(reading) ? {...reading, stall: null} : reading,
  );
  return {
    ...workload,
    topics,
    lag: workload.lag && sumBy(topics, topic => topic.lag),
    observation: {...observation, readings},
    currentPlan:
      resumedOwners.size > 0 && isRateLowerBound
        ? {...currentPlan, perConsumerRate: null}
        : currentPlan,
  };
}

/** Estimates the recovery after `skip`, with the stored proposals if `scenario` is `proposed`. */
export function estimateSkip(
  workload: Workload,
  skip: BacklogSkip,
  scenario: Scenario,
): RecoveryEstimate {
  const skipped = applySkip(workload, skip);
  const estimate = estimateRecovery(
    skipped,
    scenario === 'proposed' ? getProposedPlan(skipped) : skipped.currentPlan,
  );
  return {...estimate, verdict: {...estimate.verdict, isPlan: true}};
}
