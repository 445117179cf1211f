import {format} from 'date-fns/format';
import {DISCLAIMER} from '../../domain/disclaimer';
import {formatDuration} from '../../domain/formatting';
import {
  AGGREGATE_LABEL,
  ASSIGNMENT_LABEL,
  formatDrain,
  hasDistinctEstimates,
} from '../../domain/recovery/drainText';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {listChangedFields, PLAN_FIELDS} from '../../domain/recovery/planValues';
import type {ConsumerGroup} from '../../domain/schemas';
import {describeEstimateBasis, listEstimateDetails} from './estimateDetails';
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

function listDrainLines({estimate, currentEstimate}: IncidentSummaryInput): string[] {
  const {aggregate, assignment, isLowerBound} = estimate;
  const lines = hasDistinctEstimates(estimate)
    ? [
        `${ASSIGNMENT_LABEL}: ${formatDrain(assignment, isLowerBound)}`,
        `${AGGREGATE_LABEL}: ${formatDrain(aggregate, isLowerBound)}`,
      ]
    : [`Time to drain: ${formatDrain(assignment, isLowerBound)}`];
  if (listChangedFields(currentEstimate.plan, estimate.plan).length > 0) {
    lines.push(`Without this plan: ${formatDrain(currentEstimate.assignment, isLowerBound)}`);
  }
  return lines;
}

function listPlanLines({estimate, currentEstimate}: IncidentSummaryInput): string[] {
  return PLAN_FIELDS.map(field => {
    const currentText = formatPlanValue(field, currentEstimate.plan[field]);
    const planText = formatPlanValue(field, estimate.plan[field]);
    const valueText = planText === currentText ? planText : `${currentText} → ${planText}`;
    return `${PLAN_FIELD_DETAILS[field].label}: ${valueText}`;
  });
}

/** Returns plain text for a chat channel, whose readers may be in other time zones. */
export function buildIncidentSummary(input: IncidentSummaryInput): string {
  const {group, estimate, recoveryTargetMinutes, now} = input;
  const verdict = createVerdict(estimate, recoveryTargetMinutes);
  const paragraphs = [
    [
      `Recovery plan for ${group.groupId} on ${group.topicName}, ${format(now, "d MMM HH:mm 'UTC'xxx")}`,
      `${verdict.title} (target ${formatDuration(recoveryTargetMinutes * 60)})`,
      ...listDrainLines(input),
      ...listWarnings(estimate, group).map(({title, message = ''}) =>
        `${title}. ${message}`.trim(),
      ),
    ],
    [
      ...listPlanLines(input),
      ...listEstimateDetails(estimate, group, now).map(({label, value, note}) =>
        note === undefined ? `${label}: ${value}` : `${label}: ${value}. ${note}.`,
      ),
    ],
    [`${describeEstimateBasis(estimate)} ${DISCLAIMER}`],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}
