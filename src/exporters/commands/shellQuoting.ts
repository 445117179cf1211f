import {strToU8} from 'fflate';
import {BIDI_CONTROL_PATTERN} from '../../domain/text';

const PLAIN_WORD_PATTERN = /^[\w.-]+$/;
const CONTROL_CHARACTER_PATTERN = /[^ -~\u0080-\uffff]/;
const ASCII_NON_WORD_PATTERN = /[^\w\u0080-\uffff]/g;

export function wrapInSingleQuotes(value: string): string {
  return `'${value.replace(/'/g, "'\\''")}'`;
}

function encodeOctalBytes(character: string): string {
  return Array.from(strToU8(character), byte => `\\${byte.toString(8).padStart(3, '0')}`).join('');
}

/**
 * A terminal acts on a pasted control character even inside quotes, a line break would let part of
 * `value` pass for a command of its own, and a bidirectional control reorders the command on
 * screen, so printf produces them from octal escapes.
 */
function encodeWithPrintf(value: string): string {
  // Command substitution strips trailing newlines, so those stay literal.
  const body = value.replace(/\n+$/, '');
  const trailingNewlines = value.slice(body.length);
  const encodedBody = body
    .replace(ASCII_NON_WORD_PATTERN, encodeOctalBytes)
    .replace(BIDI_CONTROL_PATTERN, encodeOctalBytes);
  const suffix = trailingNewlines === '' ? '' : wrapInSingleQuotes(trailingNewlines);
  return `"$(printf '${encodedBody}')"${suffix}`;
}

/** Returns a POSIX shell word that expands to exactly `value`. */
export function quoteShellArgument(value: string): string {
  if (PLAIN_WORD_PATTERN.test(value)) {
    return value;
  }
  return CONTROL_CHARACTER_PATTERN.test(value) || value.search(BIDI_CONTROL_PATTERN) >= 0
    ? encodeWithPrintf(value)
    : wrapInSingleQuotes(value);
}
