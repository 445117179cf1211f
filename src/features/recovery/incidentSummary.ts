import {measureProgress} from '../../domain/incidents/progress';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {SnapshotTotals} from '../../domain/schemas';
import {formatClockTime, formatZonedTime} from '../../presentation/dateFormatting';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {describePlanDelay} from '../../presentation/incidents/progressText';
import {describeLatestChange} from '../../presentation/incidents/timelineText';
import {findDifferenceCause} from '../../presentation/recovery/differenceCause';
import {formatTopicNames} from '../../presentation/recovery/partitionText';
import {listPlanChanges} from '../../presentation/recovery/planText';
import {describeSlowestMember} from '../../presentation/recovery/slowMemberText';
import {
  describeExpiry,
  formatCatchUpTime,
  formatTarget,
} from '../../presentation/recovery/timeText';
import {describeVerdict, formatVerdict} from '../../presentation/recovery/verdictText';
import type {WorkspaceQueries} from '../../store/types';
import {describeEvenSplit, describeLagAge} from './estimateText';
import {listPlanNotices} from './planNotices';
import type {RecoverySession} from './useRecoverySession';

type SummarySource = Pick<RecoverySession, 'currentEstimate' | 'estimate'> & {
  queries: Pick<WorkspaceQueries, 'listTopicGroups'>;
};

function describeResult({verdict, idleConsumerCount}: RecoveryEstimate, now: Date): string {
  const catchUpTime = formatCatchUpTime(verdict, now);
  const expiryText = describeExpiry(verdict, now);
  const verdictText = describeVerdict(verdict);
  const {message = ''} = formatVerdict(verdict);
  return [
    verdictText,
    !verdictText.includes(message) && message,
    catchUpTime && `Caught up at ${catchUpTime}.`,
    expiryText && `${expiryText}.`,
    idleConsumerCount > 0 && `${formatCount(idleConsumerCount, 'idle consumer')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a few plain lines for a chat channel, whose readers may be in other time zones. */
export function buildIncidentSummary(
  {currentEstimate, estimate, queries}: SummarySource,
  now: Date,
  history: readonly SnapshotTotals[] = [],
): string {
  const {workload, plan, verdict} = estimate;
  const topicsText = formatTopicNames(workload.topics.map(topic => topic.topicName));
  const slowMemberText = describeSlowestMember(workload);
  const cause = slowMemberText
    ? `${slowMemberText}.`
    : findDifferenceCause(currentEstimate)?.sentence;
  const delayText = describePlanDelay(measureProgress(currentEstimate, history, now));
  const facts = [
    workload.lag === null
      ? 'Lag unknown'
      : `Lag ${verdict.hasUnknownPartitions ? 'at least ' : ''}${formatNumber(workload.lag)} msgs`,
    describeLagAge(workload, now),
    `Target ${formatTarget(verdict)}`,
  ];
  return [
    `${workload.group.groupId} on ${topicsText}, ${formatZonedTime(now)}`,
    facts.filter(Boolean).join(' · '),
    describeLatestChange(history, time => formatClockTime(time, now)),
    `Now: ${describeResult(currentEstimate, now)}`,
    delayText && `Progress: ${delayText}`,
    cause && `Cause: ${cause}`,
    verdict.isPlan && `Plan: ${listPlanChanges(workload, plan).join(', ')}`,
    verdict.isPlan && `With the plan: ${describeResult(estimate, now)}`,
    ...listPlanNotices(estimate, queries).map(({title, message = ''}) =>
      `Note: ${title}. ${message}`.trim(),
    ),
    `${describeEvenSplit(workload) ?? ''} ${SHORT_DISCLAIMER}`.trim(),
  ]
    .filter(Boolean)
    .join('\n');
}
