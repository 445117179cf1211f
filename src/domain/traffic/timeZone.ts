const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the wall clock's lead over UTC, in milliseconds, at the Unix time `timeMs`. */
export type UtcOffsetLookup = (timeMs: number) => number;

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** iOS applies the user's 12- or 24-hour setting whatever the options are, so both are read. */
const CLOCK_PATTERN = /(\d+):(\d+)\s*([AP]M)?/i;

const lookupsByTimeZone = new Map<string, UtcOffsetLookup | null>();

function readUtcOffsetMs(formatter: Intl.DateTimeFormat, timeMs: number): number {
  const date = new Date(timeMs);
  const text = formatter.format(date);
  const [, hourText, minuteText, meridiem] = CLOCK_PATTERN.exec(text) ?? [];
  const hour =
    meridiem === undefined
      ? Number(hourText) % 24
      : (Number(hourText) % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
  const weekday = WEEKDAY_NAMES.findIndex(name => text.includes(name));
  // -1, 0 or 1.
  const dayDifference = ((weekday - date.getUTCDay() + 8) % 7) - 1;
  return (
    dayDifference * MS_PER_DAY +
    (hour - date.getUTCHours()) * MS_PER_HOUR +
    (Number(minuteText) - date.getUTCMinutes()) * MS_PER_MINUTE
  );
}

/** Intl is slow on Hermes, so it is called once a day, except on a day whose offset changes. */
function createOffsetLookup(formatter: Intl.DateTimeFormat): UtcOffsetLookup {
  const offsetsByDayIndex = new Map<number, number | null>();
  return timeMs => {
    const dayIndex = Math.floor(timeMs / MS_PER_DAY);
    let dayOffsetMs = offsetsByDayIndex.get(dayIndex);
    if (dayOffsetMs === undefined) {
      const startOffsetMs = readUtcOffsetMs(formatter, dayIndex * MS_PER_DAY);
      const endOffsetMs = readUtcOffsetMs(formatter, (dayIndex + 1) * MS_PER_DAY);
      dayOffsetMs = startOffsetMs === endOffsetMs ? startOffsetMs : null;
      offsetsByDayIndex.set(dayIndex, dayOffsetMs);
    }
    return dayOffsetMs ?? readUtcOffsetMs(formatter, timeMs);
  };
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Returns null when the device does not know the IANA name `timeZone`. */
export function findUtcOffsetLookup(timeZone: string): UtcOffsetLookup | null {
  let lookup = lookupsByTimeZone.get(timeZone);
  if (lookup === undefined) {
    const formatter = createFormatter(timeZone);
    lookup = formatter && createOffsetLookup(formatter);
    lookupsByTimeZone.set(timeZone, lookup);
  }
  return lookup;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `wallClockMs` is a clock reading taken as UTC. */
export function getHourOfDay(wallClockMs: number): number {
  return Math.floor((wallClockMs % MS_PER_DAY) / MS_PER_HOUR);
}
