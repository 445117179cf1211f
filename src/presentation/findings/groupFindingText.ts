import type {Alert} from '../../domain/findings/alerts';
import type {GroupFinding} from '../../domain/findings/findings';
import type {ConsumerGroup} from '../../domain/schemas';
import {listUnlinkedTopicNames} from '../../domain/workspace/subscriptions';
import {formatCount, formatDuration, formatNumber} from '../formatting';
import {formatDrain, hasDistinctEstimates} from '../recovery/drainText';
import {describePartitions, formatTopicNames} from '../recovery/partitionText';
import {describeExpiry} from '../recovery/timeText';
import {describeVerdict, formatVerdict} from '../recovery/verdictText';
import {formatScoredFields} from './findingLabels';

function describeSlowMembers({slowMembers, perConsumerRate}: ConsumerGroup): string | false {
  const [slowMember] = slowMembers;
  if (slowMember === undefined || !perConsumerRate) {
    return false;
  }
  return slowMembers.length === 1
    ? `One consumer is at ${formatNumber(Math.max(1, (100 * slowMember.rate) / perConsumerRate), 0)}% speed.`
    : `${formatNumber(slowMembers.length)} consumers are slow.`;
}

export function describeMissingGroupData({
  recovery: {missingInputs, verdict},
}: GroupFinding): string {
  if (missingInputs.length > 0) {
    return `Missing ${formatScoredFields(missingInputs)}.`;
  }
  return verdict.state.kind === 'unknownDeadline'
    ? `Missing the message size of ${verdict.state.topicName}.`
    : 'Missing the lag or rate of some partitions.';
}

export function listGroupReasons(finding: GroupFinding): string[] {
  const {group, recovery} = finding;
  const {verdict, aggregate, idleConsumerCount, missingInputs} = recovery;
  return [
    describeVerdict(verdict),
    // An incident's target can be later than that of the score.
    verdict.state.kind === 'meetsTarget' &&
      finding.risk.factors.includes('overTarget') &&
      `The score allows only ${formatDuration(recovery.scoredTargetSeconds)}.`,
    describeSlowMembers(group) ||
      (hasDistinctEstimates(recovery) && `At even load ${formatDrain(aggregate)}.`),
    idleConsumerCount > 0 && `${formatCount(idleConsumerCount, 'idle consumer')}.`,
    missingInputs.length > 0 &&
      verdict.state.kind !== 'needsData' &&
      describeMissingGroupData(finding),
  ].filter(reason => reason !== false);
}

export function describeGroupAlert(
  alert: Alert,
  {group, recovery}: GroupFinding,
  now: Date,
): string | undefined {
  const {verdict} = recovery;
  switch (alert) {
    case 'dataExpires':
      return verdict.expiry === null
        ? undefined
        : `${describeExpiry(verdict, now)}. ${describePartitions([verdict.expiry], verdict.topicCount)} reaches its ${verdict.expiry.limitKind} limit first.`;
    case 'stalledPartition':
    case 'needsSnapshot':
      return formatVerdict(verdict).message;
    case 'noActiveConsumers':
      return 'The group has no members. If a job such as Flink reads without joining it, a later snapshot shows its commits.';
    case 'nearRetention':
      return 'Unread data on a partition is older than 80% of its retention.';
    case 'missesIncidentTarget':
      return `It has less time left than the ${formatDuration(recovery.scoredTargetSeconds)} that the score allows.`;
    case 'slowestConsumerOverTarget':
      return 'The score assumes even load, but one consumer has more than its share.';
    case 'busyHoursOverload':
      return 'By the daily curve, it is in time only while traffic is low.';
    case 'unreadTopic':
      return `The latest snapshot shows no consumer on ${formatTopicNames(recovery.unreadTopicNames)}. A crashed listener looks the same.`;
    case 'unlinkedTopic':
      return `Add ${formatTopicNames(listUnlinkedTopicNames(group))} to plan this group's recovery.`;
    default:
      return undefined;
  }
}
