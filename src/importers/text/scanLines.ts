import {formatNumber} from '../../presentation/formatting';
import {runPasses} from '../../tasks/passes';
import type {Pass} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';

/** A topic header that lists throttled replicas can have several hundred thousand characters. */
const MAX_LINE_LENGTH = 1_000_000;

// Hermes tests these two patterns much faster than their alternation.
/** Any character outside printable ASCII, or one of >, ` and |. */
const DECORATION_CHARACTER_PATTERN = /[^a-{ -=?-_}~\t\r]/;
const DECORATION_PREFIX_PATTERN = /^(?:&gt;|\[|\d{4}-|\d\d:)/;

const ESCAPE_CHARACTER = '\u001b';
const ANSI_SEQUENCE_PATTERN = new RegExp(`${ESCAPE_CHARACTER}\\[[\\d;?]{0,32}[a-zA-Z]`, 'g');
const ZERO_WIDTH_PATTERN = /[\u200b\u2060\ufeff]/g;
const UNICODE_SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const CHAT_QUOTE_PATTERN = /^ {0,3}(?:(?:>|&gt;|•) ?){1,8}/;
/** The prefix that `docker compose logs`, `kubectl logs --timestamps` or a CI log adds. */
const LOG_PREFIX_PATTERN = /^(?:[\w.-]{1,64} {1,64}\| |\d{4}-\d\d-\d\dT[\d:]{8}\.\d{6,9}Z )/;
/** The prefix that Jenkins or `kubectl logs --prefix` adds. */
const CONSOLE_PREFIX_PATTERN =
  /^(?:\[\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z\]|\d\d:\d\d:\d\d |\[pod\/[\w./-]{1,320}\]) /;
const INLINE_CODE_PATTERN = /^`([^`]+)`\s*$/;
/** A row of a Markdown or Jira table. */
const TABLE_ROW_PATTERN = /^\|.*\|\s*$/;
/** A Jira tag counts only at either end of a line, because a name can contain the same text. */
const CODE_FENCE_PATTERN = /```|^\{(?:noformat|code(?::\w{1,20})?)\}|\{(?:noformat|code)\}\s*$/;
/** The text before, inside and after one fenced block. */
const MAX_SEGMENT_COUNT = 3;

const LOG_LINE_PATTERN =
  /^\s*(?:\[\d{4}-\d\d-\d\d[ T][^\]]*\] ?\S|%\d\|)|(?:^|[\s["=])(?:TRACE|DEBUG|INFO|WARN|WARNING|ERROR|FATAL|SLF4J)[\s\]:"]|\blevel"?[:=]/;
const LOG_MARKER_SEARCH_LENGTH = 80;

export type Line = {
  /** The line without terminal and chat decoration. Indentation is kept. */
  text: string;
  lineNumber: number;
  /** True when the text ends without a line break or other whitespace to prove it complete. */
  mayBeTruncated: boolean;
};

/** A visitor returns true to end the scan. */
type LineVisitor = (line: Line) => boolean | void;

export function isLogLine(text: string): boolean {
  return LOG_LINE_PATTERN.test(text.slice(0, LOG_MARKER_SEARCH_LENGTH));
}

export function splitTokens(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

function removeDecoration(rawText: string): string {
  const text = rawText
    .replace(ANSI_SEQUENCE_PATTERN, '')
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(UNICODE_SPACE_PATTERN, ' ')
    .replace(CHAT_QUOTE_PATTERN, '')
    .replace(LOG_PREFIX_PATTERN, '')
    .replace(CONSOLE_PREFIX_PATTERN, '')
    .replace(INLINE_CODE_PATTERN, '$1');
  return TABLE_ROW_PATTERN.test(text) ? text.replace(/\|/g, '  ') : text;
}

function mayHaveDecoration(rawText: string): boolean {
  return (
    DECORATION_CHARACTER_PATTERN.test(rawText) ||
    DECORATION_PREFIX_PATTERN.test(rawText) ||
    rawText.includes('{code') ||
    rawText.includes('{noformat}')
  );
}

/** kcat prints all of its JSON on one line, so JSON is exempt. */
function assertLineLength(lineText: string, lineNumber: number): void {
  if (lineText.length > MAX_LINE_LENGTH && !/^[\s>`]*[[{]/.test(lineText.slice(0, 100))) {
    throw new ImportError(
      'tooLarge',
      `Line ${formatNumber(lineNumber)} has more than ${formatNumber(MAX_LINE_LENGTH)} characters.`,
      'Check that the file is a table or tool output, with one row on each line.',
    );
  }
}

/** Returns a pass that calls `visitLine` for each line of `text` that is not blank. */
export function createLinePass(text: string, visitLine: LineVisitor): Pass {
  const lineBreak = text.includes('\n') ? '\n' : '\r';
  let startIndex = 0;
  let lineNumber = 0;

  function visitSegment(segment: string, hasLineBreak: boolean): boolean {
    const trimmedText = segment.trimEnd();
    const mayBeTruncated = !hasLineBreak && trimmedText.length === segment.length;
    return (
      trimmedText !== '' && visitLine({text: trimmedText, lineNumber, mayBeTruncated}) === true
    );
  }

  function visitNextLine(): boolean {
    const breakIndex = text.indexOf(lineBreak, startIndex);
    const endIndex = breakIndex === -1 ? text.length : breakIndex;
    const rawText = text.slice(startIndex, endIndex);
    startIndex = endIndex + 1;
    lineNumber += 1;
    assertLineLength(rawText, lineNumber);
    const hasLineBreak = breakIndex !== -1;
    if (!mayHaveDecoration(rawText)) {
      return visitSegment(rawText, hasLineBreak);
    }
    // Chat apps put a code fence on the same line as the first or the last line of output.
    const segments = removeDecoration(rawText).split(CODE_FENCE_PATTERN, MAX_SEGMENT_COUNT);
    return segments.some((segment, index) =>
      visitSegment(segment, hasLineBreak && index === segments.length - 1),
    );
  }

  return () => {
    while (text[startIndex] === lineBreak) {
      startIndex += 1;
      lineNumber += 1;
    }
    const hasEnded = visitNextLine() || startIndex >= text.length;
    return hasEnded ? 1 : startIndex / text.length;
  };
}

export function scanLines(text: string, visitLine: LineVisitor): IncrementalTask<void> {
  return runPasses([createLinePass(text, visitLine)]);
}
