import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {getCatchUpAt} from '../../../domain/incidents/incident';
import type {IncidentProgress} from '../../../domain/incidents/progress';
import {ceilWithTolerance} from '../../../domain/tolerance';
import {formatClockTime, formatDate} from '../../../presentation/dateFormatting';
import {formatCompactNumber, formatNumber} from '../../../presentation/formatting';
import {formatWholeMinutes} from '../../../presentation/incidents/progressText';
import type {Tone} from '../../../presentation/palette';
import {CURRENT_LABEL} from '../../../presentation/recovery/chartSeries';
import {formatVerdict} from '../../../presentation/recovery/verdictText';
import type {Figure} from '../result/FigureRow';
import {createVerdictFigure} from '../result/resultFigures';

function createCatchUpFigure(
  {verdict, forecast}: IncidentProgress,
  color: Tone,
  now: Date,
): Figure {
  if (forecast === null) {
    return {
      label: CURRENT_LABEL,
      ...createVerdictFigure(verdict),
      caption: '',
      color: formatVerdict(verdict).tone,
    };
  }
  const catchUpAt = getCatchUpAt(forecast);
  const remainingSeconds = differenceInSeconds(catchUpAt, now);
  const remainingText =
    remainingSeconds > 0 ? `In ${formatWholeMinutes(remainingSeconds)}` : 'Not confirmed yet';
  return {
    label: 'Caught up at',
    text: formatClockTime(catchUpAt, now),
    parts: [{amount: format(catchUpAt, 'HH:mm'), unit: ''}],
    caption:
      remainingSeconds > 0 && !isSameDay(catchUpAt, now)
        ? `On ${formatDate(catchUpAt, now)}`
        : remainingText,
    color,
  };
}

function createDrainedFigure({
  incident,
  drainedFraction,
  peakLag,
}: IncidentProgress): Figure | null {
  if (incident === null || drainedFraction === null) {
    return null;
  }
  // Rounding down shows 100% only without any lag.
  const amount = formatNumber(100 - ceilWithTolerance((1 - drainedFraction) * 100));
  return {
    label: 'Drained',
    text: `${amount}%`,
    parts: [{amount, unit: '%'}],
    caption: `Of a peak of ${formatCompactNumber(peakLag)}`,
    color: 'default',
  };
}

export function listProgressFigures(progress: IncidentProgress, tone: Tone, now: Date): Figure[] {
  return [createCatchUpFigure(progress, tone, now), createDrainedFigure(progress)].filter(
    figure => figure !== null,
  );
}
