/** A `>` before a digit is a comparison in a spreadsheet cell. */
const CHAT_QUOTE_PATTERN = /^ {0,3}(?:(?:>(?!\d)|&gt;|•) ?){1,8}/;
/** A Jira tag counts only at either end of a line, because a name can contain the same text. */
const CODE_FENCE_PATTERN =
  /^\s*(?:```|~~~)[a-z-]{0,20}\s*$|`{3,}|^\{(?:noformat|code(?::\w{1,20})?)\}|\{(?:noformat|code)\}\s*$|^\s*(?:<pre>|<code>)+|(?:<\/pre>|<\/code>|<br ?\/?>)+\s*$/;
const INLINE_CODE_PATTERN = /^`([^`]+)`\s*$/;
const EMPHASIS_PATTERN = /^\*\*(.+)\*\*$/;
const LINK_PATTERN = /^\[([^\]]+)\]\([^\s)]+\)$/;

const BOX_SEPARATOR_PATTERN = /[│┃║]/g;
const RULE_PATTERN = /^[\s|+:=\u2500-\u257f-]+$/;
const RULE_STROKE_PATTERN = /[-=]:? ?[|+]|[|+] ?:?[-=]|[─━═]/;
const OUTER_PIPES_PATTERN = /^\s*\|.*\|\s*$/;
/** Kafka's tools print their column names in capitals. */
const TOOL_HEADER_PATTERN = /^\s*[A-Z][A-Z -]*(?: \| [A-Z -]+){2,}\s*$/;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;

export function removeChatQuote(lineText: string): string {
  return lineText.replace(CHAT_QUOTE_PATTERN, '');
}

/**
 * Chat apps put a code fence on the same line as the first or the last line of output. That output
 * is the longest part of the line, and the rest is a remark.
 */
export function removeCodeMarkup(lineText: string): string {
  return lineText
    .split(CODE_FENCE_PATTERN)
    .reduce((longest, segment) => (segment.length > longest.length ? segment : longest))
    .replace(INLINE_CODE_PATTERN, '$1');
}

/** True for the line below a table's header, and for the borders of a drawn table. */
function isTableRule(lineText: string): boolean {
  return RULE_PATTERN.test(lineText) && RULE_STROKE_PATTERN.test(lineText);
}

function removeCellMarkup(cell: string): string {
  return cell
    .trim()
    .replace(EMPHASIS_PATTERN, '$1')
    .replace(LINK_PATTERN, '$1')
    .replace(/`([^`]*)`/g, '$1')
    .replace(/\\([|_*.-])/g, '$1');
}

/** The cells are joined by tabs, which delimit a spreadsheet and are whitespace in tool output. */
function convertTableRow(lineText: string): string {
  const trimmedText = lineText.trim();
  // Jira doubles the pipes of a header row.
  const rowText = /^\|\|.*\|\|$/.test(trimmedText)
    ? trimmedText.replaceAll('||', '|')
    : trimmedText;
  return rowText
    .replace(/^\||\|$/g, '')
    .split(CELL_SEPARATOR_PATTERN)
    .map(removeCellMarkup)
    .join('\t');
}

/**
 * Returns a function that converts the lines of Markdown, Jira and drawn tables, and returns other
 * lines unchanged. It must receive the lines in order.
 */
export function createTableConverter(): (lineText: string, nextLineText: string) => string {
  let isInTable = false;
  let isBelowPipes = false;

  return (rawText, nextLineText) => {
    if (isTableRule(rawText)) {
      return '';
    }
    const lineText = rawText.replace(BOX_SEPARATOR_PATTERN, '|');
    const hasPipe = lineText.includes('|');
    // A row of a pipe-delimited file can start and end with an empty cell.
    const startsTable =
      hasPipe &&
      (isTableRule(nextLineText) ||
        TOOL_HEADER_PATTERN.test(lineText) ||
        (!isBelowPipes && OUTER_PIPES_PATTERN.test(lineText)));
    isInTable = hasPipe && (isInTable || startsTable);
    isBelowPipes = hasPipe && !lineText.includes(' | ');
    return isInTable ? convertTableRow(lineText) : rawText;
  };
}
