import type {SpreadsheetField} from './fields';
import {
  ALL_UNITS,
  countsMessages,
  DURATION_UNITS,
  findUnit,
  hasAmbiguousByteUnit,
  MESSAGE_COUNT_UNITS,
  normalizeLabel,
  SIZE_UNITS,
  THROUGHPUT_UNITS,
} from './units';
import type {Unit} from './units';

/** "thousand messages per second". */
const MAX_UNIT_WORD_COUNT = 4;

const SCALE_WORD_PATTERN = /^(k|m|mio|mn|bn|(thousand|[mb]illion|lakh)s?|x?1?000s?|1e\d)$/i;
const RATIO_WORD_PATTERN = /^(per|%|pct|percent|(hour|dai|week|year)ly|month(s|ly)?|\d+[a-z]*)$/i;

/** Splits "peakMBps (msgs/min)" into "peak", "MBps", "msgs", "per" and "min". */
function splitWords(text: string): string[] {
  const spacedText = text
    .replace(/['’]s\b/g, '')
    .replace(/\//g, ' per ')
    .replace(/([a-z])(?!B(?:ps|\b))([A-Z])/g, '$1 $2');
  return spacedText.match(/[a-z\d\u00c0-\u024f]+|%/gi) ?? [];
}

function isMessageWord(word: string): boolean {
  return findUnit(word, MESSAGE_COUNT_UNITS) !== null;
}

/** True when `text` has a word of any unit, scale or ratio, other than "messages". */
export function mentionsUnit(text: string): boolean {
  return splitWords(text).some(
    word =>
      SCALE_WORD_PATTERN.test(word) ||
      RATIO_WORD_PATTERN.test(word) ||
      (findUnit(word, ALL_UNITS) !== null && !isMessageWord(word)),
  );
}

/** Finds the longest run of `words` that names one of `units`. */
function findUnitInWords(
  words: readonly string[],
  units: readonly Unit[],
): {unit: Unit; otherWords: string[]} | null {
  const isCount = units === MESSAGE_COUNT_UNITS;
  for (let length = MAX_UNIT_WORD_COUNT; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const text = words.slice(start, start + length).join(' ');
      // A leading "Min" is a minimum, and "msgs" alone is no rate.
      const isOtherWord =
        (start === 0 && /^min$/i.test(text)) || (length === 1 && !isCount && isMessageWord(text));
      const unit = isOtherWord ? null : findUnit(text, units, isCount ? units[0] : null);
      if (unit !== null) {
        return {unit, otherWords: words.slice(0, start).concat(words.slice(start + length))};
      }
    }
  }
  return null;
}

/** True when `word` changes the meaning of a unit beside it, as "MB" does in "MB per minute". */
function contradictsUnit(word: string, units: readonly Unit[]): boolean {
  return (
    SCALE_WORD_PATTERN.test(word) ||
    /bits?$/i.test(word) ||
    findUnit(word, countsMessages(units) ? [...SIZE_UNITS, ...DURATION_UNITS] : units) !== null
  );
}

/** Separates an alias from the unit in a header without word boundaries, such as "retentiondays". */
function removeJoinedAlias(header: string, {aliases, units = []}: SpreadsheetField): string {
  const alias = aliases.find(
    name => header.toLowerCase().startsWith(name) && findUnit(header.slice(name.length), units),
  );
  return alias !== undefined && /^[a-z]+$/i.test(header) ? header.slice(alias.length) : header;
}

/**
 * Returns the unit of a column, whether its header was recognized or matched by the user. Null means
 * that `field` has no units, or that the user must choose: the header names no unit and none is
 * customary, or it names an ambiguous one, or one that `field` cannot have.
 */
export function resolveHeaderUnit(header: string, field: SpreadsheetField): Unit | null {
  const {units = [], requiresUnit} = field;
  const [storedUnit = null] = units;
  // The documented header has the stored unit in any letter case, also "peak_mbps".
  if (
    storedUnit === null ||
    header.toLowerCase().replace(/_/g, '') === normalizeLabel(field.header)
  ) {
    return storedUnit;
  }
  if (!requiresUnit && field.aliases.includes(normalizeLabel(header))) {
    return storedUnit;
  }
  const text = removeJoinedAlias(header, field);
  if (units === THROUGHPUT_UNITS && hasAmbiguousByteUnit(text)) {
    return null;
  }
  const match = findUnitInWords(splitWords(text), units);
  if (match !== null) {
    return match.otherWords.some(word => contradictsUnit(word, units)) ? null : match.unit;
  }
  const hasUnknownUnit = mentionsUnit(text) || /[([]/.test(text);
  return requiresUnit || hasUnknownUnit ? null : storedUnit;
}
