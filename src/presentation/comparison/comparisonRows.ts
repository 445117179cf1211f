import {calculateMovedKeyFraction} from '../../domain/capacity/capacity';
import type {ChangeField} from '../../domain/decisions/entityChanges';
import type {RecoverySummary} from '../../domain/recovery/summarizeRecovery';
import {CHANGE_FIELD_LABELS, isRateField} from '../decisions/changeText';
import {
  formatDelta,
  formatDuration,
  formatOptionalNumber,
  formatPercent,
  UNKNOWN_VALUE_TEXT,
} from '../formatting';
import {formatVerdict} from '../recovery/verdictText';

/** One figure in both scenarios, formatted for display. A text that does not apply is empty. */
export type ComparisonRow = {
  metric: ChangeField | 'drainTime' | 'headroom' | 'disk' | 'movedKeys' | 'partitionReplicas';
  label: string;
  currentText: string;
  proposedText: string;
  deltaText: string;
  isChanged: boolean;
};

const GIGABYTE = {symbol: 'GB', byteCount: 1e9};
const LARGER_DISK_UNITS = [
  {symbol: 'PB', byteCount: 1e15},
  {symbol: 'TB', byteCount: 1e12},
];

export function createNumberRow(
  metric: ComparisonRow['metric'],
  label: string,
  currentValue: number | null,
  proposedValue: number | null,
): ComparisonRow {
  const isChanged = currentValue !== proposedValue;
  const hasDelta = isChanged && currentValue !== null && proposedValue !== null;
  return {
    metric,
    label,
    currentText: formatOptionalNumber(currentValue),
    proposedText: formatOptionalNumber(proposedValue),
    deltaText: hasDelta ? formatDelta(proposedValue - currentValue) : '',
    isChanged,
  };
}

/** A null `proposedValue` falls back to `currentValue`. */
export function createFieldRow(
  field: ChangeField,
  currentValue: number | null,
  proposedValue: number | null,
): ComparisonRow {
  const label = `${CHANGE_FIELD_LABELS[field]}${isRateField(field) ? ', msgs/s' : ''}`;
  return createNumberRow(field, label, currentValue, proposedValue ?? currentValue);
}

/** Both values share one unit, which the label names. */
export function createDiskRow(
  currentBytes: number | null,
  proposedBytes: number | null,
): ComparisonRow {
  const maxBytes = Math.max(currentBytes ?? 0, proposedBytes ?? 0);
  const unit = LARGER_DISK_UNITS.find(({byteCount}) => maxBytes >= byteCount) ?? GIGABYTE;
  return createNumberRow(
    'disk',
    proposedBytes === null ? 'Disk at peak' : `Disk at peak, ${unit.symbol}`,
    currentBytes === null ? null : currentBytes / unit.byteCount,
    proposedBytes === null ? null : proposedBytes / unit.byteCount,
  );
}

/** The delta is in percentage points. */
export function createHeadroomRow(
  currentFraction: number | null,
  proposedFraction: number | null,
): ComparisonRow {
  const isChanged = currentFraction !== proposedFraction;
  const hasDelta = isChanged && currentFraction !== null && proposedFraction !== null;
  return {
    metric: 'headroom',
    label: 'Headroom',
    currentText: currentFraction === null ? UNKNOWN_VALUE_TEXT : formatPercent(currentFraction),
    proposedText: proposedFraction === null ? UNKNOWN_VALUE_TEXT : formatPercent(proposedFraction),
    deltaText: hasDelta ? formatDelta((proposedFraction - currentFraction) * 100, 1) : '',
    isChanged,
  };
}

export function createMovedKeysRow(currentCount: number, proposedCount: number): ComparisonRow {
  return {
    metric: 'movedKeys',
    label: 'Keys moved',
    currentText: '',
    proposedText: formatPercent(calculateMovedKeyFraction(currentCount, proposedCount)),
    deltaText: '',
    isChanged: true,
  };
}

/** Returns an empty text unless both drain times are exact: two lower bounds have no difference. */
function formatDrainDelta(current: RecoverySummary, proposed: RecoverySummary): string {
  if (
    current.verdict.drain?.kind !== 'drains' ||
    proposed.verdict.drain?.kind !== 'drains' ||
    current.verdict.isLowerBound ||
    proposed.verdict.isLowerBound
  ) {
    return '';
  }
  const deltaSeconds = proposed.verdict.drain.drainSeconds - current.verdict.drain.drainSeconds;
  return `${deltaSeconds < 0 ? '−' : '+'}${formatDuration(Math.abs(deltaSeconds))}`;
}

/** Uses the assignment estimate. */
export function createDrainRow(current: RecoverySummary, proposed: RecoverySummary): ComparisonRow {
  const currentText = formatVerdict(current.verdict).figure;
  const proposedText = formatVerdict(proposed.verdict).figure;
  const isChanged = currentText !== proposedText;
  return {
    metric: 'drainTime',
    label: 'Time to drain',
    currentText,
    proposedText,
    deltaText: isChanged ? formatDrainDelta(current, proposed) : '',
    isChanged,
  };
}
