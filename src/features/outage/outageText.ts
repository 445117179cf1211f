import {addSeconds} from 'date-fns/addSeconds';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {SECONDS_PER_DAY} from '../../domain/cluster/units';
import {
  findPeakLag,
  hasOverloadedPartition,
  startsWithBacklog,
} from '../../domain/outage/estimateOutage';
import type {OutageEstimate, OutagePlan} from '../../domain/outage/estimateOutage';
import type {OutageOptions} from '../../domain/outage/outageOptions';
import {findFirstOverload} from '../../domain/recovery/dailyCurve';
import {getDrainSeconds, isOverTarget} from '../../domain/recovery/drainFormula';
import {sumBy} from '../../domain/sumBy';
import {truncateText} from '../../domain/text';
import {formatClockTime} from '../../presentation/dateFormatting';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {
  formatCompactNumber,
  formatCount,
  formatDuration,
  formatMessageRate,
  formatNumber,
} from '../../presentation/formatting';
import type {HeadlineFigure} from '../../presentation/headlineFigure';
import type {Tone} from '../../presentation/palette';
import {formatDrain} from '../../presentation/recovery/drainText';
import {describeTrafficPeriod} from '../../presentation/traffic/trafficText';

export type OutageVerdict = {title: string; message: string; tone: Tone};

/** Beyond this, a clock time says nothing. */
const MAX_CLOCK_SECONDS = 365 * SECONDS_PER_DAY;

export function getRestartTime({startMs, durationSeconds}: OutagePlan): Date {
  return addSeconds(startMs, durationSeconds);
}

/** Rounds as `formatDuration` does, so that the clock time agrees with the delay beside it. */
function findCatchUpTime({plan, drain}: OutageEstimate): Date | null {
  const seconds = getDrainSeconds(drain);
  return seconds > MAX_CLOCK_SECONDS
    ? null
    : roundToNearestMinutes(addSeconds(getRestartTime(plan), seconds));
}

export function describeCatchUpDelay({drain}: OutageEstimate): string {
  return drain.kind === 'drains'
    ? `${formatDuration(drain.drainSeconds)} after the restart`
    : 'Lag keeps growing';
}

function describeTarget(estimate: OutageEstimate): Omit<OutageVerdict, 'message'> {
  const {drain, model} = estimate;
  const {targetSeconds} = model.workload;
  if (drain.kind === 'neverDrains') {
    return {title: 'Never catches up', tone: 'critical'};
  }
  if (isOverTarget(drain, targetSeconds)) {
    return {
      title: `Misses the ${formatDuration(targetSeconds)} target by ${formatDuration(drain.drainSeconds - targetSeconds)}`,
      tone: 'high',
    };
  }
  return {title: `Meets the ${formatDuration(targetSeconds)} target`, tone: 'low'};
}

/** Returns why an estimate without an expiry is still not safe. */
function describeCaveat(
  estimate: OutageEstimate,
  unknownRetentionTopicName: string | null,
): string | null {
  const {verdict, missingInputs} = estimate.model.currentEstimate;
  const {state, drain} = verdict;
  if (state.kind === 'stalled' || state.kind === 'possiblyStalled') {
    return 'Only if the restart ends its present stall.';
  }
  const isGrowthUnknown = drain === null || missingInputs.includes('produceRate');
  if (isGrowthUnknown && startsWithBacklog(estimate)) {
    return 'Only if its present lag does not grow until the start.';
  }
  return unknownRetentionTopicName === null
    ? null
    : `It is unknown when ${truncateText(unknownRetentionTopicName, 60)} deletes data.`;
}

/** It is green only when nothing can expire and the consumers then stay caught up. */
export function formatOutageVerdict(
  estimate: OutageEstimate,
  unknownRetentionTopicName: string | null,
): OutageVerdict {
  const {plan, drain, expiry, loads} = estimate;
  const startTime = new Date(plan.startMs);
  const {title, tone} = describeTarget(estimate);
  if (expiry?.deadlineSeconds === 0) {
    return {
      title: 'Data expires before the start',
      message: `The present lag takes ${truncateText(expiry.topicName, 60)} past its ${expiry.limitKind} limit.`,
      tone: 'critical',
    };
  }
  if (expiry !== null) {
    return {
      title: `Data expires from ${formatClockTime(addSeconds(startTime, expiry.deadlineSeconds), startTime)}`,
      message: `${truncateText(expiry.topicName, 60)} reaches its ${expiry.limitKind} limit ${formatDuration(expiry.deadlineSeconds)} after the start.`,
      tone: 'critical',
    };
  }
  if (drain.kind === 'neverDrains') {
    return {
      title,
      message: hasOverloadedPartition(estimate)
        ? 'More consumers won’t help. Raise their rate or add partitions.'
        : 'Add consumers or raise their rate.',
      tone,
    };
  }
  const overloadSeconds = findFirstOverload(loads);
  const caveat = describeCaveat(estimate, unknownRetentionTopicName);
  const sentences = [
    caveat ?? `No data expires${overloadSeconds === null ? '' : ' before it catches up'}.`,
    overloadSeconds !== null &&
      `Traffic exceeds a consumer again at ${formatClockTime(addSeconds(getRestartTime(plan), overloadSeconds), startTime)}.`,
  ];
  const hasCaveat = caveat !== null || overloadSeconds !== null;
  return {
    title,
    message: sentences.filter(Boolean).join(' '),
    tone: tone === 'low' && hasCaveat ? 'medium' : tone,
  };
}

function describePeak(estimate: OutageEstimate, peakSeconds: number): string {
  if (startsWithBacklog(estimate)) {
    return `${formatCompactNumber(Math.round(estimate.startLag))} at the start`;
  }
  return peakSeconds === 0
    ? `${formatDuration(estimate.plan.durationSeconds)} behind`
    : `${formatDuration(peakSeconds)} after the restart`;
}

export function listOutageFigures(estimate: OutageEstimate, tone: Tone): HeadlineFigure[] {
  const {plan, drain} = estimate;
  const catchUpTime = findCatchUpTime(estimate);
  const dayCount = catchUpTime === null ? 0 : differenceInCalendarDays(catchUpTime, plan.startMs);
  const peak = findPeakLag(estimate);
  const [, amount = '', unit] =
    /^([\d.,]+)(\D)?$/.exec(formatCompactNumber(Math.ceil(peak.lag))) ?? [];
  return [
    {
      label:
        catchUpTime === null
          ? 'Caught up'
          : `Caught up ${dayCount > 0 ? `${format(catchUpTime, 'd MMM')} ` : ''}at`,
      amount: catchUpTime === null ? formatDrain(drain) : format(catchUpTime, 'HH:mm'),
      caption: describeCatchUpDelay(estimate),
      tone,
    },
    {
      label: drain.kind === 'drains' ? 'Peak lag' : 'Lag at the restart',
      amount,
      unit,
      caption: describePeak(estimate, peak.seconds),
    },
  ];
}

export function describeOutageBasis(estimate: OutageEstimate): string {
  const {curveSource, factorsByTopicName, workload} = estimate.model;
  const constantCount = workload.topics.length - factorsByTopicName.size;
  const meanRate = sumBy(workload.topics, topic =>
    sumBy(topic.runs, run => run.produceRate * run.partitionCount),
  );
  const trafficText =
    curveSource === null
      ? `Traffic is a constant ${formatMessageRate(meanRate)}`
      : `Traffic follows the daily curve from ${describeTrafficPeriod(curveSource)}${constantCount > 0 ? `, and is constant on ${formatCount(constantCount, 'topic')}` : ''}`;
  const lagText = startsWithBacklog(estimate)
    ? `As it runs now, the group has a lag of ${formatNumber(estimate.startLag, 0)} at the start`
    : 'The group starts without lag';
  return `${trafficText}. ${lagText}.`;
}

/** Returns a title and a few lines for a chat or a decision, whose readers may be in other zones. */
export function summarizeOutage(
  estimate: OutageEstimate,
  verdict: OutageVerdict,
  options: OutageOptions | null,
): {title: string; rationale: string} {
  const {model, plan} = estimate;
  const startTime = new Date(plan.startMs);
  const catchUpTime = findCatchUpTime(estimate);
  const lines = [
    `Down from ${format(startTime, "EEE d MMM yyyy HH:mm 'UTC'xxx")} to ${formatClockTime(getRestartTime(plan), startTime)}.`,
    `Afterwards: ${formatCount(plan.consumerCount, 'consumer')} of ${formatMessageRate(plan.perConsumerRate)}.`,
    `${estimate.drain.kind === 'drains' ? 'Peak lag' : 'Lag at the restart'}: ${formatNumber(findPeakLag(estimate).lag, 0)} msgs.`,
    catchUpTime &&
      `Caught up at ${formatClockTime(catchUpTime, startTime)}, ${describeCatchUpDelay(estimate)}.`,
    `${verdict.title}. ${verdict.message}`,
    options?.bestStart &&
      `A start at ${formatClockTime(new Date(options.bestStart.plan.startMs), startTime)} is caught up ${describeCatchUpDelay(options.bestStart)}.`,
    `${describeOutageBasis(estimate)} ${SHORT_DISCLAIMER}`,
  ];
  return {
    title: `Stop ${truncateText(model.workload.group.groupId, 60)} for ${formatDuration(plan.durationSeconds)} on ${format(startTime, "d MMM 'at' HH:mm")}`,
    rationale: lines.filter(Boolean).join('\n'),
  };
}
