/** A value in this unit × `multiplier` ÷ `divisor` is the value in the stored unit. */
export type Unit = {label: string; pattern: RegExp; multiplier: number; divisor: number};

/** Lowercases `text` and removes its punctuation: "Peak (MB/s)" gives "peakmbpers". */
export function normalizeLabel(text: string): string {
  return text
    .toLowerCase()
    .replace(/\//g, 'per')
    .replace(/[\s_.,:#*"'()[\]-]/g, '');
}

/** `spellings` is a regular expression that matches normalized labels. */
function createUnit(label: string, spellings: string, multiplier: number, divisor = 1): Unit {
  return {label, pattern: new RegExp(`^(in)?(${spellings})$`), multiplier, divisor};
}

const PER_SECOND = '(ps|(per)?(s|sec|second))(in)?';
const MESSAGES = '(msgs?|messages?|records?|events?)';

export const THROUGHPUT_UNITS = [
  createUnit('MB/s', `(mb|mbytes?|megabytes?)${PER_SECOND}`, 1),
  createUnit('MiB/s', `mib${PER_SECOND}`, 2 ** 20, 1e6),
  createUnit('Mbit/s', `(mbits?|megabits?)${PER_SECOND}`, 1, 8),
  createUnit('kB/s', `(kb|kbytes?|kilobytes?)${PER_SECOND}`, 1, 1e3),
  createUnit('KiB/s', `kib${PER_SECOND}`, 2 ** 10, 1e6),
  createUnit('kbit/s', `(kbits?|kilobits?)${PER_SECOND}`, 1, 8e3),
  createUnit('GB/s', `(gb|gbytes?|gigabytes?)${PER_SECOND}`, 1e3),
  createUnit('GiB/s', `gib${PER_SECOND}`, 2 ** 30, 1e6),
  createUnit('Gbit/s', `(gbits?|gigabits?)${PER_SECOND}`, 1e3, 8),
  createUnit('bytes/s', `bytes${PER_SECOND}`, 1, 1e6),
];

export const DURATION_UNITS = [
  createUnit('hours', 'h|hrs?|hours?', 1),
  createUnit('days', 'd|days?', 24),
  createUnit('weeks', 'w|weeks?', 168),
  createUnit('minutes', 'mins?|minutes?', 1, 60),
  createUnit('seconds', 's|secs?|seconds?', 1, 3_600),
  createUnit('milliseconds', 'ms|millis|milliseconds?', 1, 3_600_000),
];

export const MESSAGE_RATE_UNITS = [
  createUnit('msgs/s', `${MESSAGES}?${PER_SECOND}|mps`, 1),
  createUnit('msgs/min', `(${MESSAGES}(per)?|per)(min|minute)`, 1, 60),
  createUnit('msgs/h', `(${MESSAGES}(per)?|per)(h|hr|hour)`, 1, 3_600),
  createUnit('msgs/day', `(${MESSAGES}(per)?|per)(d|day)`, 1, 86_400),
];

export const MESSAGE_COUNT_UNITS = [createUnit('messages', `${MESSAGES}|offsets`, 1)];

/** "Mbps", "Mb/s" and "gbps" mean bits by convention, but people often write them for bytes. */
export function hasAmbiguousByteUnit(text: string): boolean {
  return /[KMG]b(ps|\/s)|[kg]bps/.test(text);
}

export function findUnit(normalizedText: string, units: readonly Unit[]): Unit | undefined {
  return units.find(unit => unit.pattern.test(normalizedText));
}

const ALL_UNITS = [
  ...THROUGHPUT_UNITS,
  ...DURATION_UNITS,
  ...MESSAGE_RATE_UNITS,
  ...MESSAGE_COUNT_UNITS,
];

/** Detects a row below the header that has only units and placeholders: "-,(count),MB/s,days". */
export function isUnitsRow(cells: readonly string[]): boolean {
  return cells
    .map(cell => cell.trim())
    .every(cell => /^(-?|[([].*[)\]])$/.test(cell) || findUnit(normalizeLabel(cell), ALL_UNITS));
}

/** Appends `unitText` to `header`, if it is a known unit that `header` does not end with. */
export function appendUnit(header: string, unitText: string): string {
  const unit = findUnit(normalizeLabel(unitText), ALL_UNITS);
  const lastWord = header.split(/[\s_.([]/).pop() ?? '';
  return unit === undefined || unit.pattern.test(normalizeLabel(lastWord))
    ? header
    : `${header} ${unitText}`;
}
