const CONTROL_CHARACTERS_PATTERN = /[^ -~\u00a0-\u2027\u202a-\uffff]+/g;
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&|~#$]/g;

function joinLines(text: string): string {
  return text.replace(CONTROL_CHARACTERS_PATTERN, ' ');
}

/** Returns a run of backticks that is longer than any in `content`. */
function createFence(content: string, minLength: number): string {
  let fence = '`'.repeat(minLength);
  while (content.includes(fence)) {
    fence += '`';
  }
  return fence;
}

/** Escapes inline syntax. The result must not start a line, where it could open a block. */
export function escapeMarkdown(text: string): string {
  return joinLines(text).replace(INLINE_SYNTAX_PATTERN, '\\$&');
}

export function formatCodeSpan(text: string): string {
  const fence = createFence(text, 1);
  const padding = fence.length > 1 ? ' ' : '';
  return `${fence}${padding}${joinLines(text)}${padding}${fence}`;
}

export function formatCodeBlock(lines: readonly string[], language = 'sh'): string {
  const content = lines.join('\n');
  const fence = createFence(content, 3);
  return `${fence}${language}\n${content}\n${fence}`;
}
