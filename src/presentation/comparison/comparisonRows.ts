import type {SizingLimit} from '../../domain/cluster/brokerSizing';
import {getChangeKey} from '../../domain/decisions/entityChanges';
import type {Verdict} from '../../domain/recovery/verdict';
import type {Change, ChangeField} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {getChangeText} from '../decisions/changeText';
import {
  formatDelta,
  formatDuration,
  formatNumber,
  formatOptionalNumber,
  formatPercent,
  UNKNOWN_VALUE_TEXT,
} from '../formatting';
import {getFigureSeconds} from '../recovery/verdictFigure';
import {formatVerdict} from '../recovery/verdictText';

/** One figure in both scenarios, formatted for display. A text that does not apply is empty. */
export type ComparisonRow = {
  metric: ChangeField | SizingLimit | 'drainTime' | 'headroom' | 'movedKeys' | 'partitionReplicas';
  label: string;
  currentText: string;
  proposedText: string;
  deltaText: string;
  isChanged: boolean;
  /** The key of the proposed change that the row shows. */
  changeKey?: string;
};

const GIGABYTE = {symbol: 'GB', byteCount: 1e9};
const DISK_UNITS = [
  {symbol: 'PB', byteCount: 1e15},
  {symbol: 'TB', byteCount: 1e12},
  GIGABYTE,
  {symbol: 'MB', byteCount: 1e6},
  {symbol: 'kB', byteCount: 1e3},
];

const MAX_LABEL_NAME_LENGTH = 40;
const RATE_UNIT = ' msgs/s';
/** A rate with eight digits is wider than its column. */
const MIN_COMPACT_RATE = 10_000_000;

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

/** Moves "msgs/s" to the label, unless a value is small enough to have another unit. */
function shareRateUnit(row: ComparisonRow): ComparisonRow {
  const texts = [row.currentText, row.proposedText, row.deltaText].filter(
    text => text !== '' && text !== UNKNOWN_VALUE_TEXT,
  );
  return texts.length === 0 || texts.some(text => !text.endsWith(RATE_UNIT))
    ? row
    : {
        ...row,
        label: `${row.label},${RATE_UNIT}`,
        currentText: row.currentText.replace(RATE_UNIT, ''),
        proposedText: row.proposedText.replace(RATE_UNIT, ''),
        deltaText: row.deltaText.replace(RATE_UNIT, ''),
      };
}

type FieldValue = Change['currentValue'];

function formatFieldValue(field: ChangeField, value: FieldValue): string {
  if (value === null) {
    return UNKNOWN_VALUE_TEXT;
  }
  const text = getChangeText(field).formatValue(value);
  return typeof value === 'number' && value >= MIN_COMPACT_RATE && text.endsWith(RATE_UNIT)
    ? `${formatNumber(value / 1e6, 3)}M${RATE_UNIT}`
    : text;
}

/** Only two different quantities have a delta. A negative value is an unlimited retention. */
function formatFieldDelta(
  field: ChangeField,
  currentValue: FieldValue,
  proposedValue: FieldValue,
): string {
  if (typeof currentValue !== 'number' || typeof proposedValue !== 'number') {
    return '';
  }
  const delta = proposedValue - currentValue;
  return delta === 0 || Math.min(currentValue, proposedValue) < 0
    ? ''
    : `${delta < 0 ? '−' : '+'}${formatFieldValue(field, Math.abs(delta))}`;
}

export function createFieldRow(
  field: ChangeField,
  currentValue: FieldValue,
  proposedValue: FieldValue = currentValue,
): ComparisonRow {
  return shareRateUnit({
    metric: field,
    label: getChangeText(field).label,
    currentText: formatFieldValue(field, currentValue),
    proposedText: formatFieldValue(field, proposedValue),
    deltaText: formatFieldDelta(field, currentValue, proposedValue),
    isChanged: currentValue !== proposedValue,
  });
}

export function createChangeRow(change: Change): ComparisonRow {
  const row = createFieldRow(change.field, change.currentValue, change.proposedValue);
  row.changeKey = getChangeKey(change);
  return row;
}

/** Names the topic of a change that appears among the figures of the group `entityId`. */
export function getChangeLabel(change: Change, entityId: string): string {
  const {label} = getChangeText(change.field);
  return change.entityId === entityId
    ? label
    : `${label} of ${truncateText(change.entityName, MAX_LABEL_NAME_LENGTH)}`;
}

/** Both columns of a figure include the assumed growth, so its label says so. */
function addGrowthToLabel(label: string, growthPercent: number): string {
  return growthPercent === 0 ? label : `${label} with ${formatNumber(growthPercent)}% growth`;
}

/** Both values share one unit, which the label names. */
export function createDiskRow(
  currentBytes: number | null,
  proposedBytes: number | null,
  growthPercent: number,
): ComparisonRow {
  const maxBytes = Math.max(currentBytes ?? 0, proposedBytes ?? 0);
  const unit = DISK_UNITS.find(({byteCount}) => maxBytes >= byteCount) ?? GIGABYTE;
  const label = addGrowthToLabel('Disk at peak', growthPercent);
  return createNumberRow(
    'disk',
    (currentBytes ?? proposedBytes) === null ? label : `${label}, ${unit.symbol}`,
    currentBytes === null ? null : currentBytes / unit.byteCount,
    proposedBytes === null ? null : proposedBytes / unit.byteCount,
  );
}

/** The delta is in percentage points. */
export function createHeadroomRow(
  currentFraction: number | null,
  proposedFraction: number | null,
  growthPercent: number,
): ComparisonRow {
  const isChanged = currentFraction !== proposedFraction;
  const hasDelta = isChanged && currentFraction !== null && proposedFraction !== null;
  return {
    metric: 'headroom',
    label: addGrowthToLabel('Headroom', growthPercent),
    currentText: currentFraction === null ? UNKNOWN_VALUE_TEXT : formatPercent(currentFraction),
    proposedText: proposedFraction === null ? UNKNOWN_VALUE_TEXT : formatPercent(proposedFraction),
    deltaText: hasDelta ? formatDelta((proposedFraction - currentFraction) * 100, 1) : '',
    isChanged,
  };
}

export function createMovedKeysRow(movedKeyFraction: number): ComparisonRow {
  return {
    metric: 'movedKeys',
    label: 'Keys moved',
    currentText: '',
    proposedText: formatPercent(movedKeyFraction),
    deltaText: '',
    isChanged: true,
  };
}

/** Returns null for a range and for a lower bound, which have no difference. */
function getExactDrainSeconds(verdict: Verdict): number | null {
  return verdict.isLowerBound || verdict.minDrainSeconds !== null
    ? null
    : getFigureSeconds(verdict);
}

function formatDrainDelta(current: Verdict, proposed: Verdict): string {
  const currentSeconds = getExactDrainSeconds(current);
  const proposedSeconds = getExactDrainSeconds(proposed);
  if (currentSeconds === null || proposedSeconds === null) {
    return '';
  }
  const deltaSeconds = proposedSeconds - currentSeconds;
  return `${deltaSeconds < 0 ? '−' : '+'}${formatDuration(Math.abs(deltaSeconds))}`;
}

export function createDrainRow(current: Verdict, proposed: Verdict): ComparisonRow {
  const currentText = formatVerdict(current).figure;
  const proposedText = formatVerdict(proposed).figure;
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
