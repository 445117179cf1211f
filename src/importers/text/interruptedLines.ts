import {formatNumber} from '../../presentation/formatting';
import type {Line} from './scanLines';

/** The start of a message of log4j, SLF4J or librdkafka. */
const LOG_START_PATTERN =
  /\[20\d\d-\d\d-\d\d[ T]\d\d:\d\d[\d:,.]*\] [A-Z]{4}|SLF4J[:(]|%\d\|\d{10}/;
const STACK_TRACE_PATTERN =
  /^\s+(?:at \S+\(|\.\.\. \d+ more)|^(?:Caused by: )?[\w.]+(?:Exception|Error)\b/;
/** A log message that follows a prompt or a log collector's prefix interrupts nothing. */
const PROMPT_END_PATTERN = /(?:^|[$#>%|])\s*$/;

/** A quick test that is true for any text that has a log message. */
export function mayHaveLogMessage(text: string): boolean {
  return text.includes('[20') || text.includes('SLF4J') || text.includes('%');
}

/** Returns the index of a log message that starts inside a line of output, or -1. */
function findInterruption(lineText: string): number {
  const index = mayHaveLogMessage(lineText) ? lineText.search(LOG_START_PATTERN) : -1;
  return index === -1 || PROMPT_END_PATTERN.test(lineText.slice(0, index)) ? -1 : index;
}

/**
 * A tool logs to stderr, so a message can start in the middle of a line of output. The returned
 * visitor passes such a line to `visitLine` as a truncated one. It omits the rest of that line,
 * which follows the message and could be mistaken for a whole row.
 */
export function handleInterruptedLines(
  visitLine: (line: Line) => void,
  startsOutput: (lineText: string) => boolean,
  addWarning: (warning: string) => void,
): (line: Line) => void {
  let remainderLineNumber = 0;

  return line => {
    const {text, lineNumber} = line;
    if (lineNumber === remainderLineNumber && !startsOutput(text)) {
      if (LOG_START_PATTERN.test(text) || STACK_TRACE_PATTERN.test(text)) {
        remainderLineNumber += 1;
      }
      return;
    }
    const index = findInterruption(text);
    if (index === -1) {
      visitLine(line);
      return;
    }
    remainderLineNumber = lineNumber + 1;
    addWarning(
      `A log message interrupts line ${formatNumber(lineNumber)}, so the rest of that line is left out. Run the command again with 2>/dev/null.`,
    );
    visitLine({text: text.slice(0, index).trimEnd(), lineNumber, mayBeTruncated: true});
  };
}
