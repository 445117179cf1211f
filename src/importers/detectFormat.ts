import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {JSON_SYNTAXES, LINE_SYNTAXES} from './formats';
import {countKnownHeaders} from './formats/spreadsheet/columnMapping';
import type {LineSyntax} from './formats/types';
import {findUnsupportedJsonError, findUnsupportedOutputError} from './formats/unsupportedOutput';
import type {ImportError} from './ImportError';
import type {OutputRecognizer} from './text/decoration/linePrefixes';
import {isJsonStart} from './text/jsonDocuments';
import {scanLines} from './text/scanLines';

/** Every signature is within this many leading characters of its line. */
const SIGNATURE_LENGTH = 1_000;
const MAX_SEARCHED_LINE_COUNT = 20_000;
/** Rows that lost their header have no marker, and are searched for in fewer lines. */
const MAX_UNMARKED_LINE_COUNT = 500;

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
  findMarkers: text => MARKERS.filter(marker => text.includes(marker)),
  isSignatureLine: lineText => isJsonStart(lineText) || findLineSyntax(lineText) !== undefined,
};

function detectSignature(lineText: string, syntaxes = LINE_SYNTAXES): DetectedFormat | null {
  if (isJsonStart(lineText)) {
    return {kind: 'json'};
  }
  const lineSyntax = syntaxes.find(syntax => syntax.isSignatureLine(lineText));
  return lineSyntax ? {kind: 'toolOutput', lineSyntax} : null;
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

/** Returns the format of the first supported output in `text`, and the line that identifies it. */
function* findFirstFormat(
  text: string,
): IncrementalTask<{format: DetectedFormat | null; lineNumber: number}> {
  let syntaxes = LINE_SYNTAXES;
  let format: DetectedFormat | null = null;
  let lineNumber = 0;
  let previousText = '';
  yield* scanLines(text, line => {
    const lineText = line.text.slice(0, SIGNATURE_LENGTH);
    lineNumber = line.lineNumber;
    if (lineNumber > MAX_UNMARKED_LINE_COUNT && syntaxes === LINE_SYNTAXES) {
      syntaxes = syntaxes.filter(({markers}) => markers.some(marker => text.includes(marker)));
    }
    // A spreadsheet takes precedence, because one of its cells can quote tool output.
    format = isSpreadsheetStart(previousText, lineText)
      ? {kind: 'spreadsheet'}
      : detectSignature(lineText, syntaxes);
    previousText = lineText;
    return format !== null || lineNumber >= MAX_SEARCHED_LINE_COUNT;
  });
  return {format, lineNumber};
}

/** A line of Terraform or YAML can start like JSON, so the text above it decides. */
function* findJsonRefusal(
  text: string,
  startLineNumber: number,
): IncrementalTask<ImportError | null> {
  const hasDocumentMarker = JSON_SYNTAXES.some(({marker}) => text.includes(marker));
  const precedingText = hasDocumentMarker ? '' : text.split('\n', startLineNumber - 1).join('\n');
  const error = findUnsupportedJsonError(text) ?? findUnsupportedOutputError(precedingText);
  return error === null || (yield* hasToolOutputOutsideJson(text)) ? null : error;
}

/** Returns the format of the first supported output in `text`. The default is a spreadsheet. */
export function* detectFormat(text: string): IncrementalTask<DetectedFormat> {
  const {format, lineNumber} = yield* scaleProgress(findFirstFormat(text), 0, 0.5);
  if (format !== null && format.kind !== 'json') {
    return format;
  }
  const error =
    format === null
      ? findUnsupportedOutputError(text)
      : yield* scaleProgress(findJsonRefusal(text, lineNumber), 0.5, 1);
  return error === null ? (format ?? {kind: 'spreadsheet'}) : {kind: 'unsupported', error};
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
