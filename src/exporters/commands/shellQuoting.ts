const PLAIN_WORD_PATTERN = /^[\w.-]+$/;
const CONTROL_CHARACTER_PATTERN = /[^ -~\u0080-\uffff]/;
const ASCII_NON_WORD_PATTERN = /[^\w\u0080-\uffff]/g;

export function wrapInSingleQuotes(value: string): string {
  return `'${value.replace(/'/g, "'\\''")}'`;
}

/**
 * A terminal acts on a pasted control character even inside quotes, and a line break would let
 * part of `value` pass for a command of its own, so printf produces them from octal escapes.
 */
function encodeWithPrintf(value: string): string {
  // Command substitution strips trailing newlines, so those stay literal.
  const body = value.replace(/\n+$/, '');
  const trailingNewlines = value.slice(body.length);
  const encodedBody = body.replace(
    ASCII_NON_WORD_PATTERN,
    character => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
  const suffix = trailingNewlines === '' ? '' : wrapInSingleQuotes(trailingNewlines);
  return `"$(printf '${encodedBody}')"${suffix}`;
}

/** Returns a POSIX shell word that expands to exactly `value`. */
export function quoteShellArgument(value: string): string {
  if (PLAIN_WORD_PATTERN.test(value)) {
    return value;
  }
  return CONTROL_CHARACTER_PATTERN.test(value)
    ? encodeWithPrintf(value)
    : wrapInSingleQuotes(value);
}
