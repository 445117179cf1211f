import {addSeconds} from 'date-fns/addSeconds';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {estimateRecovery} from '../../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {findUnconfirmedLag} from '../../../domain/recovery/smallLag';
import type {StalledPartition, Verdict} from '../../../domain/recovery/verdict';
import {
  MAX_COMMIT_INTERVAL_SECONDS,
  MAX_FETCH_WAIT_SECONDS,
} from '../../../domain/snapshots/thresholds';
import {formatClockTime} from '../../../presentation/dateFormatting';
import {formatScoredFields} from '../../../presentation/findings/findingLabels';
import {formatDuration, formatTruncatedList} from '../../../presentation/formatting';
import {PLATE_IDS} from '../../../presentation/plateIds';
import type {PlateId} from '../../../presentation/plateIds';
import {
  getObservedStallSeconds,
  getSnapshotWaitSeconds,
} from '../../../presentation/recovery/nextSnapshotText';
import {
  describePartitions,
  formatMember,
  formatOffset,
  formatTopicNames,
} from '../../../presentation/recovery/partitionText';
import {hasOldSnapshot} from '../../../presentation/recovery/timeText';

export type StepAction =
  | {kind: 'openPlate'; plateId: PlateId}
  | {kind: 'importSnapshot'}
  | {kind: 'enterValues'}
  | {kind: 'editTopic'; topicName: string}
  | {kind: 'retireTopics'; topicNames: string[]};

/** Something to check, measure or enter, as opposed to a change that a plan can try. */
export type NextStep = {title: string; description: string; action: StepAction};

const DAILY_PEAK_STEP: NextStep = {
  title: 'Plan for the daily peak',
  description: 'Try more consumers or a higher rate',
  action: {kind: 'enterValues'},
};

function createStallStep(
  [stall, ...otherStalls]: readonly StalledPartition[],
  topicCount: number,
): NextStep | null {
  if (stall === undefined) {
    return null;
  }
  const action = {kind: 'openPlate', plateId: PLATE_IDS.stalledPartitions} as const;
  const offsetText = `stuck at ${formatOffset(stall.offset)}`;
  const partitionText = describePartitions([stall], topicCount);
  const hosts = new Set(
    [stall, ...otherStalls].flatMap(({member}) => (member ? formatMember(member) : [])),
  );
  if (hosts.size === 0) {
    return {
      title: 'Find out why nothing reads it',
      description: `${partitionText} · ${offsetText}`,
      action,
    };
  }
  const hostsText = formatTruncatedList(Array.from(hosts), 2);
  return otherStalls.length === 0
    ? {title: 'Check its consumer', description: `${hostsText} · ${offsetText}`, action}
    : {
        title: hosts.size === 1 ? 'Check their consumer' : 'Check their consumers',
        description: hostsText,
        action,
      };
}

function createSnapshotStep(title: string, description: string): NextStep {
  return {title, description, action: {kind: 'importSnapshot'}};
}

/** A client that was set to commit once a minute can give the same output as a default one. */
function findCommitIntervalStep({workload, plan, verdict}: RecoveryEstimate): NextStep | null {
  if (workload.observation === null || verdict.drain === null) {
    return null;
  }
  const observation = {...workload.observation, commitSeconds: MAX_COMMIT_INTERVAL_SECONDS};
  return estimateRecovery({...workload, observation}, plan).verdict.drain === null
    ? createSnapshotStep(
        'Confirm with a later snapshot',
        'The rate can be far off if it commits only once a minute',
      )
    : null;
}

/** Gives the clock time of the snapshot that the verdict asks for. */
function findScheduledStep({state, startedAt}: Verdict, now: Date): NextStep | null {
  const waitSeconds = getSnapshotWaitSeconds(state);
  if (waitSeconds === null || startedAt === null) {
    return null;
  }
  const dueAt = addSeconds(startedAt, waitSeconds);
  const minuteCount = Math.ceil(differenceInSeconds(dueAt, now) / 60);
  if (minuteCount <= 0) {
    return createSnapshotStep('Take a snapshot now', 'Enough time has passed since the last');
  }
  const dueMinute = roundToNearestMinutes(dueAt, {roundingMethod: 'ceil'});
  return createSnapshotStep(
    `Take a snapshot at ${formatClockTime(dueMinute, now)}`,
    `In ${formatDuration(minuteCount * 60)}, or any time after`,
  );
}

function findSnapshotStep(estimate: RecoveryEstimate, now: Date): NextStep | null {
  const {verdict, missingInputs, workload} = estimate;
  if (hasOldSnapshot(verdict, now)) {
    return createSnapshotStep('Take a new snapshot', 'The group may have changed since this one');
  }
  const snapshot = workload.observation?.snapshot;
  if (verdict.state.kind === 'noConsumers' && snapshot && !snapshot.earlierMemberIds) {
    return createSnapshotStep(
      'Confirm with a later snapshot',
      'Flink and Spark commit without members',
    );
  }
  switch (verdict.state.kind) {
    case 'stalled':
      return getObservedStallSeconds(verdict.state.stalls) < MAX_FETCH_WAIT_SECONDS
        ? createSnapshotStep(
            'Confirm with a later snapshot',
            'Some sinks commit only every few minutes',
          )
        : null;
    case 'possiblyStalled':
      return createSnapshotStep(
        'Take another snapshot',
        'A consumer may be between two commits or fetches',
      );
    case 'tooEarly':
      return verdict.state.cause === 'unknownOwners'
        ? createSnapshotStep(
            'Import output that names the consumers',
            'Two snapshots from kafka-consumer-groups or rpk',
          )
        : createSnapshotStep('Take a later snapshot', 'A longer interval shows the trend');
    case 'smallLag':
    case 'meetsTarget':
      return findUnconfirmedLag(estimate) === null
        ? findCommitIntervalStep(estimate)
        : createSnapshotStep(
            'Confirm with a later snapshot',
            'A small lag can hide a slight overload',
          );
    default:
      if (estimate.compactedTopicName !== null) {
        return createSnapshotStep(
          'Keep taking snapshots',
          `${estimate.compactedTopicName} is compacted, so the rate can still fall`,
        );
      }
      if (verdict.state.kind === 'unknownPartitions' && workload.observation === null) {
        return createSnapshotStep(
          'Measure with two snapshots',
          'They give every partition’s lag and rate',
        );
      }
      return workload.observation !== null &&
        (verdict.hasUnknownPartitions || missingInputs.includes('produceRate'))
        ? createSnapshotStep('Take another snapshot', 'Rates need two that list every partition')
        : findCommitIntervalStep(estimate);
  }
}

function createTopicStep(
  topicName: string | null | undefined,
  title: string,
  description: string,
): NextStep | null {
  return topicName ? {title, description, action: {kind: 'editTopic', topicName}} : null;
}

/** Without a rate, no suggestion can say how many consumers to start. */
export function findStartStep({verdict, missingInputs}: RecoveryEstimate): NextStep | null {
  if (
    verdict.state.kind !== 'noConsumers' ||
    (missingInputs.length === 0 && verdict.drain !== null)
  ) {
    return null;
  }
  return {
    title: 'Start the consumers',
    description:
      missingInputs.length > 0
        ? `Enter the ${formatScoredFields(missingInputs)} to see how many`
        : 'Nothing reads this group’s topics',
    action: {kind: 'enterValues'},
  };
}

/** Lists the steps for the group as it runs now. */
export function listNextSteps(estimate: RecoveryEstimate, now: Date): NextStep[] {
  const {verdict, workload, retention} = estimate;
  const unreadNames = workload.unreadTopics.flatMap(topic =>
    topic.needsConfirmation ? topic.topicName : [],
  );
  const unlinkedName = workload.topics.find(({topic}) => topic === null)?.topicName;
  const unknownRetentionTopic = workload.topics.find(
    ({topic, lag, retention: limits}) =>
      lag &&
      limits.hours === null &&
      topic?.retentionHours === null &&
      topic.cleanupPolicy !== 'compact',
  );
  const steps: (NextStep | null)[] = [
    verdict.state.kind === 'stalled'
      ? createStallStep(verdict.state.stalls, verdict.topicCount)
      : null,
    findScheduledStep(verdict, now) ?? findSnapshotStep(estimate, now),
    verdict.state.kind === 'fallsBehindAgain' ? DAILY_PEAK_STEP : null,
    unreadNames.length === 0
      ? null
      : {
          title: `No longer read: ${formatTopicNames(unreadNames)}`,
          description: 'Left out of the estimate. Confirm only if no listener has crashed.',
          action: {kind: 'retireTopics', topicNames: unreadNames},
        },
    createTopicStep(
      unlinkedName,
      'Add the missing topic',
      `The estimate needs the partition count of ${unlinkedName}`,
    ),
    createTopicStep(
      retention.unsizedTopicName,
      'Enter the message size',
      `${retention.unsizedTopicName} has a size limit, so its deadline is unknown`,
    ),
    verdict.state.kind === 'keepingUp' || verdict.state.kind === 'smallLag'
      ? null
      : createTopicStep(
          unknownRetentionTopic?.topicName,
          'Add the topic’s retention',
          `See whether unread data of ${unknownRetentionTopic?.topicName} expires`,
        ),
  ];
  return steps.filter(step => step !== null);
}
