import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {IncidentProgress} from '../../domain/incidents/progress';
import {isGreenVerdict} from '../../domain/recovery/verdict';
import type {Incident, IncidentEnd} from '../../domain/schemas';
import {formatClockTime} from '../dateFormatting';
import {formatDuration} from '../formatting';
import type {Tone} from '../palette';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';
import {formatVerdict} from '../recovery/verdictText';
import {END_DETAILS, END_TITLES} from './timelineText';

export type ProgressStatus = {title: string; message: string; tone: Tone; plateId: PlateId};

/** A smaller difference from the plan or the target is within the error of a measurement. */
const MIN_DIFFERENCE_SECONDS = 60;

export function formatWholeMinutes(seconds: number): string {
  return formatDuration(Math.max(1, Math.round(Math.abs(seconds) / 60)) * 60);
}

/** Returns "13 min behind the plan", or null without a forecast to compare. */
export function describePlanDelay({planDelaySeconds}: IncidentProgress): string | null {
  if (planDelaySeconds === null) {
    return null;
  }
  return Math.abs(planDelaySeconds) < MIN_DIFFERENCE_SECONDS
    ? 'as planned'
    : `${formatWholeMinutes(planDelaySeconds)} ${planDelaySeconds > 0 ? 'behind' : 'ahead of'} the plan`;
}

/** The group caught up at some time before the snapshot that shows it. */
function describeRecovery({endedAt}: IncidentEnd, {targetAt}: Incident, now: Date): string {
  const marginSeconds = differenceInSeconds(targetAt, endedAt);
  const targetText = `the ${formatClockTime(targetAt, now)} target`;
  return Math.abs(marginSeconds) < MIN_DIFFERENCE_SECONDS
    ? `Measured at ${targetText}.`
    : `Measured ${formatWholeMinutes(marginSeconds)} ${marginSeconds > 0 ? 'before' : 'after'} ${targetText}.`;
}

/** The tone is `low` only if the verdict is green. Any other verdict keeps its own words. */
export function describeProgress(progress: IncidentProgress, now: Date): ProgressStatus {
  const {incident, end, verdict, snapshots, hasTargetPassed} = progress;
  const {title, message, tone, plateId} = formatVerdict(verdict);
  const isGreen = isGreenVerdict(verdict);
  const hasNoWarning = isGreen || verdict.state.kind === 'smallLag';
  if (incident === null) {
    return snapshots.length < 2 && (hasNoWarning || verdict.state.kind === 'needsData')
      ? {
          title: 'No progress to show yet',
          message: 'It takes two snapshots, a minute apart.',
          tone: 'neutral',
          plateId: PLATE_IDS.ratesFromSnapshots,
        }
      : {
          title,
          message: message ?? 'An incident starts when snapshots show a backlog.',
          tone,
          plateId,
        };
  }
  if (end !== null) {
    const endText = `${END_TITLES[end.reason]} ${end.reason === 'recovered' ? 'by' : 'at'} ${formatClockTime(end.endedAt, now)}`;
    if (!hasNoWarning) {
      return {title, message: `${endText}.`, tone, plateId};
    }
    return end.reason === 'recovered'
      ? {title: endText, message: describeRecovery(end, incident, now), tone, plateId}
      : {title: endText, message: `${END_DETAILS[end.reason]}.`, tone: 'neutral', plateId};
  }
  const targetTime = formatClockTime(incident.targetAt, now);
  const delayText = describePlanDelay(progress);
  if (hasTargetPassed) {
    const passedText = `The ${targetTime} target has passed`;
    return hasNoWarning
      ? {
          title: passedText,
          message: 'A new snapshot will show whether it was met.',
          tone: 'medium',
          plateId,
        }
      : {title, message: `${passedText}.`, tone, plateId};
  }
  const targetText = `The target is ${targetTime}.`;
  if (isGreen && verdict.targetAt === undefined) {
    return {
      title: 'The lag was typed in',
      message: `A new snapshot will show whether it meets the ${targetTime} target.`,
      tone: 'medium',
      plateId,
    };
  }
  if (isGreen) {
    return {
      title: delayText ? `On target, ${delayText}` : 'On target',
      message: targetText,
      tone,
      plateId,
    };
  }
  return {
    title,
    message: message ?? (delayText ? `Running ${delayText}. ${targetText}` : targetText),
    tone,
    plateId,
  };
}
