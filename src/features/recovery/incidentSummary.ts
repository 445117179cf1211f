import {format} from 'date-fns/format';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {listChangedFields} from '../../domain/recovery/planValues';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import type {ConsumerGroup} from '../../domain/schemas';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {formatDuration} from '../../presentation/formatting';
import {describeDrain} from '../../presentation/recovery/drainText';
import {describeEvenSplit, describeLag, formatRecoveryTime} from './estimateDetails';
import {listWarnings} from './notices';
import {formatPlanValue, PLAN_FIELD_DETAILS} from './planText';
import {createVerdict} from './verdict';

type IncidentSummaryInput = {
  group: ConsumerGroup;
  estimate: RecoveryEstimate;
  currentEstimate: RecoveryEstimate;
  recoveryTargetMinutes: number;
  now: Date;
};

/** Returns "Meets the target (drains in 20 min, caught up at 03:20)". */
function describeResult(estimate: RecoveryEstimate, targetMinutes: number, now: Date): string {
  const {aggregate, assignment, isLowerBound, workload} = estimate;
  const {title} = createVerdict(estimate, targetMinutes);
  // These verdicts already state the drain result.
  if (workload.lag === 0 || assignment.kind !== aggregate.kind) {
    return title;
  }
  const recoveryTime = isLowerBound ? null : formatRecoveryTime(estimate, now);
  const timeText = recoveryTime === null ? '' : `, caught up at ${recoveryTime}`;
  return `${title} (${describeDrain(assignment, isLowerBound)}${timeText})`;
}

/** Returns "Consumers 4 → 8" for each field that differs. */
function listPlanChanges(currentPlan: RecoveryPlan, plan: RecoveryPlan): string[] {
  return listChangedFields(currentPlan, plan).map(
    field =>
      `${PLAN_FIELD_DETAILS[field].label} ${formatPlanValue(field, currentPlan[field])} → ${formatPlanValue(field, plan[field])}`,
  );
}

/** Returns a few plain lines for a chat channel, whose readers may be in other time zones. */
export function buildIncidentSummary({
  group,
  estimate,
  currentEstimate,
  recoveryTargetMinutes,
  now,
}: IncidentSummaryInput): string {
  const changes = listPlanChanges(currentEstimate.plan, estimate.plan);
  const warningTitles = listWarnings(estimate, group).map(({title}) => title);
  return [
    `${group.groupId} on ${group.topicName}, ${format(now, "d MMM HH:mm 'UTC'xxx")}`,
    `${describeLag(group, now)} · Target ${formatDuration(recoveryTargetMinutes * 60)}`,
    `Now: ${describeResult(currentEstimate, recoveryTargetMinutes, now)}`,
    changes.length > 0 && `Plan: ${changes.join(', ')}`,
    changes.length > 0 && `With the plan: ${describeResult(estimate, recoveryTargetMinutes, now)}`,
    warningTitles.length > 0 && `Note: ${warningTitles.join(' · ')}`,
    `${describeEvenSplit(estimate) ?? ''} ${SHORT_DISCLAIMER}`.trim(),
  ]
    .filter(Boolean)
    .join('\n');
}
