import {isLogLine} from './scanLines';

export type SourceTimestamp = {
  /** Unix time. With `unresolvedZone`, it is off by that zone's unknown offset. */
  epochMs: number;
  /** Null when the UTC offset is known; otherwise the zone as printed, which may be empty. */
  unresolvedZone: string | null;
  /** The zone as printed, when `epochMs` assumes the most common of its meanings. */
  assumedZone?: string;
};

/** `startIndex` is the position of the date in its text. */
type CalendarDate = {year: number; month: number; day: number; startIndex: number};

const MAX_TIMESTAMP_LENGTH = 80;
const MILLISECONDS_PER_MINUTE = 60_000;

/** English, German, French, Spanish, Portuguese, Italian, Dutch, Swedish, Polish and Russian. */
const MONTH_PATTERNS = [
  /^(jan|jän|ene|gen|sty|янв)/,
  /^(feb|fév|fev|lut|фев)/,
  /^(mar|mär|mrt|maa|мар)/,
  /^(apr|avr|abr|kwi|апр)/,
  /^(may|mai|mag|mei|maj|ма[йя])/,
  /^(jun|juin|giu|cze|июн)/,
  /^(jul|juil|lug|lip|июл)/,
  /^(aug|aoû|ago|sie|авг)/,
  /^(sep|set|wrz|сен)/,
  /^(oct|okt|out|ott|paź|окт)/,
  /^(nov|lis|ноя)/,
  /^(dec|dez|déc|dic|gru|дек)/,
];

/** CST and IST are absent because each names several zones. */
const UTC_OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  Z: 0,
  UTC: 0,
  GMT: 0,
  WET: 0,
  WEST: 1,
  BST: 1,
  CET: 1,
  CEST: 2,
  EET: 2,
  SAST: 2,
  EEST: 3,
  MSK: 3,
  HKT: 8,
  AWST: 8,
  JST: 9,
  KST: 9,
  AEST: 10,
  AEDT: 11,
  NZST: 12,
  NZDT: 13,
  EDT: -4,
  EST: -5,
  CDT: -5,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
};

/** These also name the zones of Manila, Dhaka, Havana, Sydney and Kuala Lumpur. */
const AMBIGUOUS_ZONES = ['PST', 'BST', 'CDT', 'EST', 'MST'];

const EPOCH_SECONDS_PATTERN = /^\s*[12]\d{9}$/;
/** The end of a line: time, optional AM or PM, optional zone name and offset, optional year. */
const TIME_PATTERN =
  /(\d{1,2}):([0-5]\d):([0-5]\d(?:[.,]\d+)?)(?: ?([AaPp])[Mm]\b)?,? ?\(?([A-Z]{0,5})([+-]\d\d(?::?\d\d)?)?\)?(?: (\d{4}))?[\]=*# -]*$/;
const YEAR_FIRST_PATTERN = /(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D{1,8}$/;
const DAY_FIRST_PATTERN = /\b(\d{1,2})\.? (?:de )?([^\d\s]+) (?:de )?(?:(\d{4})\D{1,5})?$/;
const MONTH_FIRST_PATTERN = /([^\d\s]+) (\d{1,2}),? (?:(\d{4}),? )?$/;

/** At most a weekday and separator characters precede the date on a line of its own. */
const STANDALONE_PREFIX_PATTERN = /^[[=*# -]*\S* ?$/;
/** "Every 2.0s: " and its translations. */
const WATCH_HEADER_PATTERN = /^\s*(?:\S+ +){1,2}\d+[.,]\d ?s ?:/;

function findMonth(name: string | undefined): number {
  const lowercaseName = name?.toLowerCase() ?? '';
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(lowercaseName)) + 1;
}

/** Reads the date that ends `text`. Dates such as 06/03/2026 are ambiguous and give null. */
function parseCalendarDate(text: string, trailingYear: string | undefined): CalendarDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return {
      year: Number(year),
      month: Number(month),
      day: Number(day),
      startIndex: yearFirst.index,
    };
  }
  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  if (dayFirst) {
    const [, day, month, year = trailingYear] = dayFirst;
    return {
      year: Number(year),
      month: findMonth(month),
      day: Number(day),
      startIndex: dayFirst.index,
    };
  }
  const monthFirst = MONTH_FIRST_PATTERN.exec(text);
  if (monthFirst) {
    const [, month, day, year = trailingYear] = monthFirst;
    return {
      year: Number(year),
      month: findMonth(month),
      day: Number(day),
      startIndex: monthFirst.index,
    };
  }
  return null;
}

function getUtcOffsetMinutes(zoneName: string, numericOffset: string | undefined): number | null {
  if (numericOffset === undefined) {
    const offsetHours = UTC_OFFSET_HOURS_BY_ZONE[zoneName];
    return offsetHours === undefined ? null : offsetHours * 60;
  }
  const digits = numericOffset.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return numericOffset.startsWith('-') ? -minutes : minutes;
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  return meridiem === undefined ? hour : (hour % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0);
}

function matchTrailingTimestamp(text: string): {timestamp: SourceTimestamp; prefix: string} | null {
  const rawTail = text.slice(-MAX_TIMESTAMP_LENGTH);
  if (!rawTail.includes(':')) {
    return null;
  }
  const tail = rawTail.replace(/\s+/g, ' ');
  const time = TIME_PATTERN.exec(tail);
  const date = time && parseCalendarDate(tail.slice(0, time.index), time[7]);
  if (!time || !date) {
    return null;
  }
  const [, hour, minute, second = '', meridiem, zoneName = '', numericOffset] = time;
  const hour24 = convertTo24Hour(Number(hour), meridiem);
  const clockReading = new Date(
    Date.UTC(date.year, date.month - 1, date.day, hour24, Number(minute)),
  );
  const isValidDate =
    date.year >= 2000 &&
    date.year < 3000 &&
    clockReading.getUTCMonth() === date.month - 1 &&
    clockReading.getUTCDate() === date.day;
  if (!isValidDate) {
    return null;
  }
  const offsetMinutes = getUtcOffsetMinutes(zoneName, numericOffset);
  const epochMs =
    clockReading.getTime() +
    Math.round(Number(second.replace(',', '.')) * 1000) -
    (offsetMinutes ?? 0) * MILLISECONDS_PER_MINUTE;
  const timestamp: SourceTimestamp = {
    epochMs,
    unresolvedZone: offsetMinutes === null ? zoneName : null,
  };
  if (numericOffset === undefined && AMBIGUOUS_ZONES.includes(zoneName)) {
    timestamp.assumedZone = zoneName;
  }
  return {timestamp, prefix: tail.slice(0, date.startIndex)};
}

/** Reads a timestamp that is joined to a table row, which Kafka 3.8 and 3.9 do not terminate. */
export function parseJoinedTimestamp(rowText: string): SourceTimestamp | null {
  return matchTrailingTimestamp(rowText)?.timestamp ?? null;
}

/** Reads the output of `date` or a `watch` header. A time in a log line or a sentence gives null. */
export function parseTimestampLine(text: string): SourceTimestamp | null {
  if (EPOCH_SECONDS_PATTERN.test(text)) {
    return {epochMs: Number(text) * 1000, unresolvedZone: null};
  }
  const match = matchTrailingTimestamp(text);
  if (match === null || isLogLine(text)) {
    return null;
  }
  const isStandalone =
    text.trimStart().length <= MAX_TIMESTAMP_LENGTH && STANDALONE_PREFIX_PATTERN.test(match.prefix);
  return isStandalone || WATCH_HEADER_PATTERN.test(text) ? match.timestamp : null;
}
