import {formatNumber} from '../../presentation/formatting';
import {runPasses} from '../../tasks/passes';
import type {Pass} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import type {RowSource} from '../types';

/** A topic header that lists throttled replicas can have several hundred thousand characters. */
export const MAX_LINE_LENGTH = 1_000_000;

/** The characters in one step of a pass. The driver reads the clock after each step. */
const STEP_LENGTH = 1_000;

const LOG_LINE_PATTERN =
  /^\s*(?:\[\d{4}-\d\d-\d\d[ T][^\]]*\] ?\S|%\d\|)|(?:^|[\s["=])(?:TRACE|DEBUG|INFO|WARN|WARNING|ERROR|FATAL|SLF4J)[\s\]:"]|\blevel"?[:=]/;
const LOG_MARKER_SEARCH_LENGTH = 80;

export type Line = {
  /** The line without trailing whitespace. Indentation is kept. */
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

/** kcat prints all of its JSON on one line, so JSON is exempt. */
function assertLineLength(lineText: string, lineNumber: number): void {
  if (lineText.length > MAX_LINE_LENGTH && !/^\s*[[{]/.test(lineText.slice(0, 100))) {
    throw new ImportError(
      'tooLarge',
      `Line ${formatNumber(lineNumber)} has more than ${formatNumber(MAX_LINE_LENGTH)} characters.`,
      'Check that the file is a table or tool output, with one row on each line.',
    );
  }
}

/** Returns a pass that calls `visitLine` for each line of `text` that is not blank. */
function createLinePass(text: string, visitLine: LineVisitor): Pass {
  let startIndex = 0;
  let lineNumber = 0;

  return () => {
    const stepEndIndex = Math.min(startIndex + STEP_LENGTH, text.length);
    while (startIndex < stepEndIndex) {
      const breakIndex = text.indexOf('\n', startIndex);
      const endIndex = breakIndex === -1 ? text.length : breakIndex;
      const rawText = text.slice(startIndex, endIndex);
      startIndex = endIndex + 1;
      lineNumber += 1;
      assertLineLength(rawText, lineNumber);
      const lineText = rawText.trimEnd();
      const mayBeTruncated = breakIndex === -1 && lineText.length === rawText.length;
      if (lineText !== '' && visitLine({text: lineText, lineNumber, mayBeTruncated}) === true) {
        return 1;
      }
    }
    return startIndex >= text.length ? 1 : startIndex / text.length;
  };
}

export function scanLines(text: string, visitLine: LineVisitor): IncrementalTask<void> {
  return runPasses([createLinePass(text, visitLine)]);
}

/** Markdown joins the lines of a paragraph. Splits `line` again wherever `separatorPattern` matches. */
export function splitJoinedLines(line: Line, separatorPattern: RegExp): Line[] {
  return line.text.split(separatorPattern).map((segment, index, segments) => ({
    text: segment.trim(),
    lineNumber: line.lineNumber,
    mayBeTruncated: line.mayBeTruncated && index === segments.length - 1,
  }));
}

export function getRowSource({text, lineNumber}: Line): RowSource {
  return {lineNumber, sourceText: text.trim()};
}

/** For output in which the first part of a number cannot be told from a whole one. */
export function createWrappedLineError(lineNumber: number): ImportError {
  return new ImportError(
    'unreadable',
    `Line ${formatNumber(lineNumber)} is wrapped or cut off, so numbers may have lost digits.`,
    'Widen the terminal, or write the output to a file and import that.',
  );
}

export function createJoinedLineError(lineNumber: number): ImportError {
  return new ImportError(
    'unreadable',
    `Line ${formatNumber(lineNumber)} has several rows, so line breaks were lost.`,
    'Copy the output from the terminal or from a code block.',
  );
}
