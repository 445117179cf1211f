import {parseWithSeparator} from '../../../domain/parseNumber';
import type {DecimalSeparator} from '../../../domain/parseNumber';
import {parsePointValue} from './points';

/** `unit` is a `UnitKind`, the text of a unit that the app does not know, or empty. */
export type Suffix = {factor: number; unit: string};

const NO_SUFFIX: Suffix = {factor: 1, unit: ''};

const SIZE_PREFIX_FACTORS: Record<string, number> = {
  '': 1,
  n: 1e-9,
  µ: 1e-6,
  m: 1e-3,
  k: 1e3,
  K: 1e3,
  M: 1e6,
  G: 1e9,
  T: 1e12,
  Ki: 2 ** 10,
  Mi: 2 ** 20,
  Gi: 2 ** 30,
  Ti: 2 ** 40,
};
const COUNT_PREFIX_FACTORS: Record<string, number> = {
  k: 1e3,
  K: 1e3,
  M: 1e6,
  Mil: 1e6,
  G: 1e9,
  B: 1e9,
  Bil: 1e9,
  T: 1e12,
  Tri: 1e12,
};

/** Grafana 7.0 writes "MBs" and "Mbps". */
const SIZE_PATTERN = /^([KMGT]i|[nµmkKMGT]?)(B|b|bit)(?:\/s|\/sec|s|ps)?$/;
const COUNT_PATTERN = /^(?:(Mil|Bil|Tri|[kKMGBT])(?:\s+|$|(?=\/s$)))?(.*)$/;
const MESSAGE_UNIT_PATTERN = /^(?:msgs?|messages)(?:\/s|\/sec)?$/;

const QUANTITY_PATTERN = /^(-?\d(?:[\d.,'’\s]*\d)?(?:[eE][-+]?\d+)?)\s*(.*)$/;
const GAP_PATTERN = /^(?:|-|null|undefined|nan|n\/a|no data|[-+]?(?:inf|infinity|∞))$/i;

/** Reads the text after a number, such as "MiB/s" or "K msg/s". It is case-sensitive. */
function parseSuffix(suffixText: string): Suffix {
  const [, sizePrefix, sizeUnit] = SIZE_PATTERN.exec(suffixText) ?? [];
  if (sizePrefix !== undefined) {
    return {
      factor: (SIZE_PREFIX_FACTORS[sizePrefix] ?? 1) / (sizeUnit === 'B' ? 1 : 8),
      unit: 'bytes',
    };
  }
  const [, countPrefix = '', unitText = ''] = COUNT_PATTERN.exec(suffixText) ?? [];
  const factor = COUNT_PREFIX_FACTORS[countPrefix] ?? 1;
  if (MESSAGE_UNIT_PATTERN.test(unitText)) {
    return {factor, unit: 'messages'};
  }
  return {factor, unit: unitText === '/s' ? '' : unitText};
}

/** Returns the unit that `legend` ends with, as in "orders in (MB/s)". */
export function parseLegendSuffix(legend: string): Suffix {
  const suffixText = /[\s([]([a-z]{1,8}\/(?:s|sec|m|min|h))[)\]]?$/i.exec(legend)?.[1];
  return suffixText === undefined ? NO_SUFFIX : parseSuffix(suffixText);
}

/** Returns null unless `cell` starts with a number. */
export function splitQuantity(cell: string): {numberText: string; suffixText: string} | null {
  const [, numberText, suffixText = ''] = QUANTITY_PATTERN.exec(cell.trim()) ?? [];
  return numberText === undefined ? null : {numberText, suffixText};
}

export function isQuantityOrGap(cell: string): boolean {
  return splitQuantity(cell) !== null || GAP_PATTERN.test(cell.trim());
}

/** Returns a function that reads a cell. It gives NaN for a gap, and null for other text. */
export function createQuantityParser(
  decimalSeparator: DecimalSeparator,
): (cell: string) => {value: number; unit: string} | null {
  const suffixesByText = new Map<string, Suffix>();

  function parseNumberText(text: string): number | null {
    const value = decimalSeparator === '.' ? Number(text) : NaN;
    return Number.isNaN(value) ? parseWithSeparator(text, decimalSeparator) : value;
  }

  return cell => {
    const rawValue = decimalSeparator === '.' ? Number(cell) : NaN;
    if (rawValue > 0) {
      return {value: parsePointValue(rawValue), unit: ''};
    }
    const quantity = splitQuantity(cell);
    if (quantity === null) {
      return GAP_PATTERN.test(cell.trim()) ? {value: NaN, unit: ''} : null;
    }
    const suffix = suffixesByText.get(quantity.suffixText) ?? parseSuffix(quantity.suffixText);
    suffixesByText.set(quantity.suffixText, suffix);
    const value = parseNumberText(quantity.numberText);
    return value === null
      ? null
      : {value: parsePointValue(value * suffix.factor), unit: suffix.unit};
  };
}
