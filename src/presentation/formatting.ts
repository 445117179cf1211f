import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from '../domain/cluster/units';

// Formatting avoids Intl, whose features and output differ between iOS and Android on Hermes.

export const UNKNOWN_VALUE_TEXT = '–';

const MINUS_SIGN = '−';
const SECONDS_PER_MINUTE = 60;

/** Formats with thousands separators and without trailing zeros: "1,250.5". */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  // Most numbers are small counts, and rounding and grouping are slow on Hermes.
  if (Number.isInteger(value) && value >= 0 && value < 1000) {
    return String(value);
  }
  const roundedMagnitude = Number(Math.abs(value).toFixed(maxFractionDigits));
  const [integerDigits = '', fractionDigits] = String(roundedMagnitude).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = value < 0 && roundedMagnitude > 0 ? MINUS_SIGN : '';
  return fractionDigits ? `${sign}${groupedDigits}.${fractionDigits}` : `${sign}${groupedDigits}`;
}

export function formatOptionalNumber(value: number | null): string {
  return value === null ? UNKNOWN_VALUE_TEXT : formatNumber(value);
}

/** Formats a difference with its sign: "+4", "−4", "0". */
export function formatDelta(value: number, maxFractionDigits = 2): string {
  const text = formatNumber(value, maxFractionDigits);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

/** Divides `value` by 1,000 per suffix until its rounded magnitude is below 1,000. */
function formatScaled(value: number, suffixes: string[], maxFractionDigits: number): string {
  let scaledValue = value;
  let suffixIndex = 0;
  while (
    Number(Math.abs(scaledValue).toFixed(maxFractionDigits)) >= 1000 &&
    suffixIndex < suffixes.length - 1
  ) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  return `${formatNumber(scaledValue, maxFractionDigits)}${suffixes[suffixIndex]}`;
}

/** Formats for narrow columns and chart axes: "950", "3.6M". */
export function formatCompactNumber(value: number): string {
  return formatScaled(value, ['', 'K', 'M', 'B', 'T'], 1);
}

/** Formats for a table column of about five characters: "0.04", "120", "3.6M". */
export function formatTableNumber(value: number | null): string {
  return value === null || value < 100 ? formatOptionalNumber(value) : formatCompactNumber(value);
}

/** Formats in decimal units: "90.72 TB". */
export function formatBytes(byteCount: number): string {
  return formatScaled(byteCount, [' B', ' kB', ' MB', ' GB', ' TB', ' PB', ' EB'], 2);
}

/** Formats a fraction: 0.7 gives "70%". */
export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100, 1)}%`;
}

/** A rate that two decimals would round by over 5% is given per hour or per day: "10 msgs/h". */
export function formatMessageRate(messagesPerSecond: number): string {
  const magnitude = Math.abs(messagesPerSecond);
  if (magnitude === 0 || magnitude >= 0.1) {
    return `${formatNumber(messagesPerSecond)} msgs/s`;
  }
  if (magnitude * SECONDS_PER_HOUR >= 0.1) {
    return `${formatNumber(messagesPerSecond * SECONDS_PER_HOUR)} msgs/h`;
  }
  const dailyText = formatNumber(messagesPerSecond * SECONDS_PER_DAY);
  return `${dailyText === '0' ? '<0.01' : dailyText} msgs/d`;
}

/** Formats a count with its noun: "1 topic", "1,200 topics". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins as an English list: "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Returns "a, b, c and 4 more" when `items` has more than `maxItemCount` entries. */
export function formatTruncatedList(items: readonly string[], maxItemCount: number): string {
  const omittedCount = items.length - maxItemCount;
  return formatList(
    omittedCount > 0
      ? [...items.slice(0, maxItemCount), `${formatNumber(omittedCount)} more`]
      : items,
  );
}

const MAX_DAY_COUNT = 9_999;

export type DurationPart = {amount: string; unit: string};

/** `minorUnitCount` is split into major units of `ratio` minor units and a remainder. */
function splitUnits(
  minorUnitCount: number,
  ratio: number,
  majorUnit: string,
  minorUnit: string,
): DurationPart[] {
  const majorPart = {amount: formatNumber(Math.floor(minorUnitCount / ratio)), unit: majorUnit};
  const remainder = minorUnitCount % ratio;
  return remainder === 0 ? [majorPart] : [majorPart, {amount: String(remainder), unit: minorUnit}];
}

/** Returns the parts of "45 s", "8.6 min", "60 min", "2 h 10 min", "3 d 4 h" or "400 d". */
export function splitDuration(seconds: number): DurationPart[] {
  if (seconds > 0 && seconds < 0.5) {
    return [{amount: '<1', unit: 's'}];
  }
  if (Math.round(seconds) < SECONDS_PER_MINUTE) {
    return [{amount: formatNumber(seconds, 0), unit: 's'}];
  }
  const minuteCount = Math.round(seconds / SECONDS_PER_MINUTE);
  if (minuteCount < 100) {
    return [{amount: formatNumber(seconds / SECONDS_PER_MINUTE, 1), unit: 'min'}];
  }
  if (minuteCount < 48 * 60) {
    return splitUnits(minuteCount, 60, 'h', 'min');
  }
  const dayCount = Math.round(seconds / SECONDS_PER_DAY);
  if (dayCount < 30) {
    return splitUnits(Math.round(seconds / SECONDS_PER_HOUR), 24, 'd', 'h');
  }
  return [
    {
      amount: dayCount > MAX_DAY_COUNT ? `>${formatNumber(MAX_DAY_COUNT)}` : formatNumber(dayCount),
      unit: 'd',
    },
  ];
}

function joinDurationParts(parts: readonly DurationPart[]): string {
  return parts.map(part => `${part.amount} ${part.unit}`).join(' ');
}

export function formatDuration(seconds: number): string {
  return joinDurationParts(splitDuration(seconds));
}

/** A negative `retentionHours` means unlimited retention. */
export function formatRetention(retentionHours: number | null): string {
  if (retentionHours === null) {
    return UNKNOWN_VALUE_TEXT;
  }
  if (retentionHours < 0) {
    return 'Unlimited';
  }
  // A setting keeps its hours at a length where an estimate is rounded to days.
  return retentionHours >= 48 && retentionHours <= MAX_DAY_COUNT * 24
    ? joinDurationParts(splitUnits(Math.round(retentionHours), 24, 'd', 'h'))
    : formatDuration(retentionHours * SECONDS_PER_HOUR);
}
