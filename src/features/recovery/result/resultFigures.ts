import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import type {Verdict} from '../../../domain/recovery/verdict';
import {formatDuration, splitDuration} from '../../../presentation/formatting';
import {CURRENT_LABEL, PLAN_LABEL} from '../../../presentation/recovery/chartSeries';
import {
  formatDrain,
  hasDistinctEstimates,
  isChangedByCurve,
} from '../../../presentation/recovery/drainText';
import {getObservedStallSeconds} from '../../../presentation/recovery/nextSnapshotText';
import {
  formatCatchUpTime,
  formatTimeAfterStart,
  getSecondsToExpiry,
} from '../../../presentation/recovery/timeText';
import {getFigureSeconds} from '../../../presentation/recovery/verdictFigure';
import {formatVerdict} from '../../../presentation/recovery/verdictText';
import type {Figure} from './FigureRow';

export function createVerdictFigure(verdict: Verdict): Pick<Figure, 'text' | 'parts'> {
  const text = formatVerdict(verdict).figure;
  const seconds = getFigureSeconds(verdict);
  if (verdict.drain === null && verdict.minDrainSeconds !== null) {
    return {text, parts: [{amount: '', unit: '≥'}, ...splitDuration(verdict.minDrainSeconds)]};
  }
  if (seconds === null) {
    const isRangeToNever = verdict.minDrainSeconds !== null && verdict.state.kind !== 'stalled';
    return {text, parts: [{amount: isRangeToNever ? 'Never' : text, unit: ''}]};
  }
  if (verdict.isLowerBound) {
    return {
      text,
      parts: [{amount: '', unit: '≥'}, ...splitDuration(verdict.minDrainSeconds ?? seconds)],
    };
  }
  const prefixParts = verdict.minDrainSeconds === null ? [] : [{amount: '', unit: '≤'}];
  return {text, parts: [...prefixParts, ...splitDuration(seconds)]};
}

function describeStallStart(verdict: Verdict, now: Date): string | null {
  if (verdict.state.kind !== 'stalled') {
    return null;
  }
  const startTime = formatTimeAfterStart(
    verdict,
    -getObservedStallSeconds(verdict.state.stalls),
    now,
  );
  return startTime && `Since ${startTime} or earlier`;
}

/** Returns what qualifies the figure: the start of a stall, a range, or the even-load time. */
function describeQualifier(estimate: RecoveryEstimate, now: Date): string | null {
  const {verdict, aggregate} = estimate;
  if (verdict.drain !== null && verdict.minDrainSeconds !== null && !verdict.isLowerBound) {
    return `At best ${formatDuration(verdict.minDrainSeconds)}`;
  }
  if (isChangedByCurve(verdict)) {
    return 'With the daily curve';
  }
  return hasDistinctEstimates(estimate)
    ? `At even load ${formatDrain(aggregate)}`
    : describeStallStart(verdict, now);
}

function describeCatchUp({verdict}: RecoveryEstimate, now: Date): string {
  const catchUpTime = formatCatchUpTime(verdict, now);
  return catchUpTime === null ? '' : `Caught up at ${catchUpTime}`;
}

function createExpiryFigure(verdict: Verdict, now: Date): Figure | null {
  const seconds = getSecondsToExpiry(verdict, now);
  if (seconds === null || verdict.expiry === null) {
    return null;
  }
  const {deadlineSeconds, limitKind} = verdict.expiry;
  const time = seconds === 0 ? null : formatTimeAfterStart(verdict, deadlineSeconds, now);
  return {
    label: seconds === 0 ? 'Unread data expires' : 'Unread data expires in',
    text: seconds === 0 ? 'Now' : formatDuration(seconds),
    parts: seconds === 0 ? [{amount: 'Now', unit: ''}] : splitDuration(seconds),
    caption:
      time === null
        ? `By ${limitKind} limit`
        : `${time.includes(', ') ? 'On' : 'At'} ${time}${limitKind === 'size' ? ', by size limit' : ''}`,
    color: seconds === 0 ? 'critical' : 'default',
  };
}

function createCatchUpFigure(verdict: Verdict, now: Date): Figure | null {
  const text = formatCatchUpTime(verdict, now);
  if (text === null) {
    return null;
  }
  const [time = text, date] = text.split(', ').reverse();
  const caption = date === undefined ? '' : `On ${date}`;
  return {
    label: 'Caught up at',
    text,
    parts: [{amount: time, unit: ''}],
    caption,
    color: 'default',
  };
}

/** The current state comes first. Beside it is the plan, else the expiry, else the clock time. */
export function listResultFigures(
  currentEstimate: RecoveryEstimate,
  estimate: RecoveryEstimate,
  now: Date,
): Figure[] {
  const {verdict, workload} = currentEstimate;
  const {isPlan} = estimate.verdict;
  const planFigure: Figure | null = isPlan
    ? {
        label: estimate.plan.isProduceRateExpected ? 'At the expected rate' : PLAN_LABEL,
        ...createVerdictFigure(estimate.verdict),
        caption: describeQualifier(estimate, now) ?? describeCatchUp(estimate, now),
        color: 'accent',
      }
    : null;
  const secondFigure = planFigure ?? createExpiryFigure(verdict, now);
  const currentFigure: Figure = {
    label: isPlan || workload.observation !== null ? CURRENT_LABEL : 'Time to drain',
    ...createVerdictFigure(verdict),
    caption:
      describeQualifier(currentEstimate, now) ??
      (secondFigure ? describeCatchUp(currentEstimate, now) : ''),
    color: formatVerdict(verdict).tone,
  };
  return [currentFigure, secondFigure ?? createCatchUpFigure(verdict, now)].filter(
    figure => figure !== null,
  );
}
