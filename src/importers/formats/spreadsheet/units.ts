/** A value in this unit × `multiplier` ÷ `divisor` is the value in the stored unit. */
export type Unit = {
  label: string;
  pattern: RegExp;
  multiplier: number;
  divisor: number;
  /** For "thousand msgs/s", the unit "msgs/s". */
  unscaledUnit?: Unit;
};

type Scale = {label: string; pattern: RegExp; factor: number};

/** Lowercases `text` and removes its punctuation: "Peak (MB/s)" gives "peakmbpers". */
export function normalizeLabel(text: string): string {
  return text
    .toLowerCase()
    .replace(/\//g, 'per')
    .replace(/[\s_.,:#*`"'()[\]-]/g, '');
}

/** `spellings` is a regular expression that matches normalized labels. */
function createUnit(label: string, spellings: string, multiplier: number, divisor = 1): Unit {
  return {label, pattern: new RegExp(`^(in)?(${spellings})$`), multiplier, divisor};
}

const THOUSAND: Scale = {label: 'thousand', pattern: /^(k|thousands?)\b/i, factor: 1e3};
/** A lowercase "m" can mean minutes. */
const MILLION: Scale = {
  label: 'million',
  pattern: /^(M|[Mm](illions?|io)|MILLIONS?)\b/,
  factor: 1e6,
};

/** `scale` replaces any scale that `unit` has. */
function scaleUnit(unit: Unit, {label, factor}: Scale): Unit {
  const unscaledUnit = unit.unscaledUnit ?? unit;
  return {
    ...unscaledUnit,
    label: `${label} ${unscaledUnit.label}`,
    multiplier: unscaledUnit.multiplier * factor,
    unscaledUnit,
  };
}

const PER_SECOND = '(ps|(per)?(s|secs?|second))(in)?';
const MESSAGES = '(msgs?|messages?|rec|records?|events?)';
// The lookahead keeps the plural "s" from being read as seconds.
const BYTES = 'byte(s|(?=p))';

export const THROUGHPUT_UNITS = [
  createUnit('MB/s', `(mb|m(ega)?${BYTES})${PER_SECOND}`, 1),
  createUnit('MiB/s', `mib${PER_SECOND}`, 2 ** 20, 1e6),
  createUnit('Mbit/s', `m(ega)?bits?${PER_SECOND}`, 1, 8),
  createUnit('kB/s', `(kb|k(ilo)?${BYTES})${PER_SECOND}`, 1, 1e3),
  createUnit('KiB/s', `kib${PER_SECOND}`, 2 ** 10, 1e6),
  createUnit('kbit/s', `k(ilo)?bits?${PER_SECOND}`, 1, 8e3),
  createUnit('GB/s', `(gb|g(iga)?${BYTES})${PER_SECOND}`, 1e3),
  createUnit('GiB/s', `gib${PER_SECOND}`, 2 ** 30, 1e6),
  createUnit('Gbit/s', `g(iga)?bits?${PER_SECOND}`, 1e3, 8),
  createUnit('bytes/s', `(b|${BYTES})${PER_SECOND}`, 1, 1e6),
  createUnit('bit/s', `bit(s|(?=p))${PER_SECOND}`, 1, 8e6),
];

export const SIZE_UNITS = [
  createUnit('bytes', 'b|bytes?', 1),
  createUnit('kB', 'kb|k(ilo)?bytes?', 1e3),
  createUnit('KiB', 'kib', 2 ** 10),
  createUnit('MB', 'mb|m(ega)?bytes?', 1e6),
  createUnit('MiB', 'mib', 2 ** 20),
  createUnit('GB', 'gb|g(iga)?bytes?', 1e9),
  createUnit('GiB', 'gib', 2 ** 30),
  createUnit('TB', 'tb|t(era)?bytes?', 1e12),
  createUnit('TiB', 'tib', 2 ** 40),
];

export const DURATION_UNITS = [
  createUnit('hours', 'h|hrs?|hours?', 1),
  createUnit('days', 'd|days?', 24),
  createUnit('weeks', 'w|wks?|weeks?', 168),
  createUnit('years', 'y|yrs?|years?', 365 * 24),
  createUnit('minutes', 'mins?|minutes?', 1, 60),
  createUnit('seconds', 's|secs?|seconds?', 1, 3_600),
  createUnit('milliseconds', 'ms|millis|milliseconds?', 1, 3_600_000),
];

const MESSAGES_PER_SECOND = createUnit('msgs/s', `(${MESSAGES}|(?=p))${PER_SECOND}|[mter]ps`, 1);
const MESSAGE_COUNT = createUnit('messages', `${MESSAGES}|offsets`, 1);

export const MESSAGE_RATE_UNITS = [
  MESSAGES_PER_SECOND,
  createUnit('msgs/min', `(${MESSAGES}(per)?|per)(min|minute)|[mter]pm`, 1, 60),
  createUnit('msgs/h', `(${MESSAGES}(per)?|per)(h|hr|hour)`, 1, 3_600),
  createUnit('msgs/day', `(${MESSAGES}(per)?|per)(d|day)`, 1, 86_400),
  scaleUnit(MESSAGES_PER_SECOND, THOUSAND),
];

export const MESSAGE_COUNT_UNITS = [
  MESSAGE_COUNT,
  scaleUnit(MESSAGE_COUNT, THOUSAND),
  scaleUnit(MESSAGE_COUNT, MILLION),
];

export const ALL_UNITS = [
  ...THROUGHPUT_UNITS,
  ...SIZE_UNITS,
  ...DURATION_UNITS,
  ...MESSAGE_RATE_UNITS,
  ...MESSAGE_COUNT_UNITS,
];

export function countsMessages(units: readonly Unit[]): boolean {
  return units === MESSAGE_RATE_UNITS || units === MESSAGE_COUNT_UNITS;
}

export function findScale(text: string): Scale | undefined {
  return [THOUSAND, MILLION].find(({pattern}) => pattern.test(text));
}

/** "Mbps", "Mb/s" and "kb per second" mean bits by convention, but people write them for bytes too. */
export function hasAmbiguousByteUnit(text: string): boolean {
  return /[KMG]b(ps|(?![a-z]))|(^|[^a-zA-Z])([kmg]?b(ps| ?\/| per)|[KMG]?BPS)/.test(text);
}

/**
 * Returns the one of `units` that the whole of `text` names. A unit of messages can have a scale, as
 * in "K msg/s". A scale without a unit applies to `defaultUnit`.
 */
export function findUnit(
  text: string,
  units: readonly Unit[],
  defaultUnit: Unit | null = null,
): Unit | null {
  const label = normalizeLabel(text);
  const plainUnit = units.find(unit => unit.pattern.test(label)) ?? null;
  const scale = plainUnit === null && countsMessages(units) ? findScale(text) : undefined;
  if (scale === undefined) {
    return plainUnit;
  }
  const unitText = text.replace(scale.pattern, '');
  const unit = normalizeLabel(unitText) === '' ? defaultUnit : findUnit(unitText, units);
  return unit && scaleUnit(unit, scale);
}
