/** Orders strings by UTF-16 code unit, so that the result never depends on the locale. */
export function compareCodeUnits(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Orders names for display: letter case only breaks a tie. */
export function compareNames(left: string, right: string): number {
  return compareCodeUnits(left.toLowerCase(), right.toLowerCase()) || compareCodeUnits(left, right);
}

/** Shortens `text` to at most `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Embeddings, overrides and isolates, which reorder the text that follows them. */
export const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

/** Replaces each bidirectional control with its escape, `\u202e`, which is also valid in JSON. */
export function revealBidiControls(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, control => `\\u${control.charCodeAt(0).toString(16)}`);
}

/** Joins each number to its unit, and the parts of "2 h 10 min", with no-break spaces. */
export function attachUnits(text: string): string {
  return text
    .replace(/(\d) (?=(msgs|ms|s|min|h|d|[kKMGT]i?B)\b)/g, '$1\u00A0')
    .replace(/(\u00A0[dh]) (?=\d)/g, '$1\u00A0');
}
