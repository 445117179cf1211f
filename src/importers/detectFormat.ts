import type {IncrementalTask} from '../tasks/runTask';
import {JSON_SYNTAXES, LINE_SYNTAXES} from './formats';
import {countKnownHeaders} from './formats/spreadsheet/columnMapping';
import type {LineSyntax} from './formats/types';
import {findUnsupportedOutputError} from './formats/unsupportedOutput';
import type {ImportError} from './ImportError';
import type {OutputRecognizer} from './text/decoration/linePrefixes';
import {isJsonStart} from './text/jsonDocuments';
import {scanLines} from './text/scanLines';

/** Every signature is within this many leading characters of its line. */
const SIGNATURE_LENGTH = 1_000;
const MAX_SEARCHED_LINE_COUNT = 20_000;

/** Matches a common key column, and captures the delimiter after it. */
const KEY_COLUMN_PATTERN =
  /(?:^"?topic|(?:^|[,;\t])"?(?:name|topic[ _]?name|group[ _]?id|consumer[ _]?group))"?([,;\t])/i;
const JSON_LINE_PATTERN = /^\s*["{[]/;

type DetectedFormat =
  | {kind: 'json' | 'spreadsheet'}
  | {kind: 'toolOutput'; lineSyntax: LineSyntax}
  | {kind: 'unsupported'; error: ImportError};

function findLineSyntax(lineText: string): LineSyntax | undefined {
  return LINE_SYNTAXES.find(format => format.isSignatureLine(lineText));
}

const MARKERS = [
  ...LINE_SYNTAXES.flatMap(syntax => syntax.markers),
  ...JSON_SYNTAXES.map(syntax => syntax.marker),
];

export const TOOL_OUTPUT_RECOGNIZER: OutputRecognizer = {
  hasMarker: text => MARKERS.some(marker => text.includes(marker)),
  isSignatureLine: lineText => isJsonStart(lineText) || findLineSyntax(lineText) !== undefined,
};

function detectSignature(lineText: string): DetectedFormat | null {
  if (isJsonStart(lineText)) {
    return {kind: 'json'};
  }
  const lineSyntax = findLineSyntax(lineText);
  if (lineSyntax) {
    return {kind: 'toolOutput', lineSyntax};
  }
  const error = findUnsupportedOutputError(lineText);
  return error ? {kind: 'unsupported', error} : null;
}

/** Requires a row below the header, because a sentence can list column names too. */
function isSpreadsheetStart(headerText: string, rowText: string): boolean {
  const delimiter = KEY_COLUMN_PATTERN.exec(headerText)?.[1];
  return (
    delimiter !== undefined &&
    rowText.includes(delimiter) &&
    detectSignature(rowText.slice(0, rowText.indexOf(delimiter))) === null &&
    countKnownHeaders(headerText.split(delimiter)) > 1
  );
}

/** Returns the format of the first supported output in `text`. The default is a spreadsheet. */
export function* detectFormat(text: string): IncrementalTask<DetectedFormat> {
  let detectedFormat: DetectedFormat = {kind: 'spreadsheet'};
  let headerCandidate = '';
  yield* scanLines(text, line => {
    const lineText = line.text.slice(0, SIGNATURE_LENGTH);
    // A spreadsheet takes precedence, because one of its cells can quote tool output.
    const format: DetectedFormat | null = isSpreadsheetStart(headerCandidate, lineText)
      ? {kind: 'spreadsheet'}
      : detectSignature(lineText);
    headerCandidate = format === null ? lineText : '';
    detectedFormat = format ?? detectedFormat;
    const isSupported = format !== null && format.kind !== 'unsupported';
    return isSupported || line.lineNumber >= MAX_SEARCHED_LINE_COUNT;
  });
  return detectedFormat;
}

/** True when `text` has tool output that is not inside a JSON string. */
export function* hasToolOutputOutsideJson(text: string): IncrementalTask<boolean> {
  let hasToolOutput = false;
  yield* scanLines(text, line => {
    const lineText = line.text.slice(0, SIGNATURE_LENGTH);
    hasToolOutput = !JSON_LINE_PATTERN.test(lineText) && findLineSyntax(lineText) !== undefined;
    return hasToolOutput || line.lineNumber >= MAX_SEARCHED_LINE_COUNT;
  });
  return hasToolOutput;
}
