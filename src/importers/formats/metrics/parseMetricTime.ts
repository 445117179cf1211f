import {truncateText} from '../../../domain/text';
import {ImportError} from '../../ImportError';

/** 2001-09-09 to 2286-11-20: the Unix times that have 13 digits. */
const MIN_TIME_MS = 1e12;
const MAX_TIME_MS = 1e13;

const EPOCH_PATTERN = /^\d{10}(?:\d{3})?(?:\.\d+)?$/;
const DAY_FIRST_PATTERN = /^(\d\d)\.(\d\d)\.(\d{4}),?/;
const DATE_TIME_PATTERN =
  /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d?):(\d\d)(:\d\d(?:\.\d{3})?)?[.\d]* ?(Z|[+-]\d\d:\d\d)?)?$/;

function matchDateTime(text: string): RegExpExecArray | null {
  return DATE_TIME_PATTERN.exec(text.trim().replace(DAY_FIRST_PATTERN, '$3-$2-$1'));
}

export function isZonelessTime(text: string): boolean {
  const match = matchDateTime(text);
  return match !== null && match[7] === undefined;
}

function convertEpochToMs(epoch: number): number {
  return Math.round(epoch < MIN_TIME_MS ? epoch * 1000 : epoch);
}

function parseTimeText(text: string): number {
  if (EPOCH_PATTERN.test(text.trim())) {
    return convertEpochToMs(Number(text));
  }
  const match = matchDateTime(text);
  if (match === null) {
    return NaN;
  }
  const [, year, month, day, hour = '0', minute = '00', seconds = ':00', zone = 'Z'] = match;
  return Date.parse(`${year}-${month}-${day}T${hour.padStart(2, '0')}:${minute}${seconds}${zone}`);
}

/**
 * Returns Unix milliseconds for epoch seconds, epoch milliseconds or a date and time. One without a
 * zone is taken as UTC. Throws `ImportError` for any other `value`.
 */
export function parseMetricTime(value: unknown): number {
  const timeMs = typeof value === 'number' ? convertEpochToMs(value) : parseTimeText(String(value));
  if (timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS) {
    return timeMs;
  }
  throw new ImportError(
    'unreadable',
    `The time "${truncateText(String(value), 40)}" is ambiguous or not valid.`,
    'Use the file as it was exported, with times such as 2026-11-17 10:00:00 or 1794906000000.',
  );
}

/** Returns a memoized `parseMetricTime`, for inputs that repeat each time text for every series. */
export function createCachedTimeParser(): (value: unknown) => number {
  const timesByValue = new Map<unknown, number>();
  return value => {
    let timeMs = timesByValue.get(value);
    if (timeMs === undefined) {
      timeMs = parseMetricTime(value);
      timesByValue.set(value, timeMs);
    }
    return timeMs;
  };
}
