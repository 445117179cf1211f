import type {RichText, RunbookBlock} from './types';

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

function escapeInlineSyntax(text: string): string {
  return joinLines(text).replace(INLINE_SYNTAX_PATTERN, '\\$&');
}

function formatCodeSpan(text: string): string {
  const fence = createFence(text, 1);
  const padding = fence.length > 1 ? ' ' : '';
  return `${fence}${padding}${joinLines(text)}${padding}${fence}`;
}

function formatCodeBlock(content: string, language: string): string {
  const fence = createFence(content, 3);
  return `${fence}${language}\n${content}\n${fence}`;
}

/** User text must not start a line, where it could open a block. */
export function formatMarkdownText(spans: RichText): string {
  return spans
    .map(({text, isCode}) => (isCode ? formatCodeSpan(text) : escapeInlineSyntax(text)))
    .join('');
}

export function formatMarkdownBlock(block: RunbookBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return formatMarkdownText(block.text);
    case 'list':
      return block.items.map(item => `- ${formatMarkdownText(item)}`).join('\n');
    case 'commands':
      return formatCodeBlock(block.commands.join('\n'), 'sh');
    case 'listing':
      return formatCodeBlock(block.text, block.language);
    case 'file':
      return `Attached file: ${formatCodeSpan(block.file.fileName)}`;
  }
}
