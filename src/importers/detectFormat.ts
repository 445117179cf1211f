import type {ImportError} from './ImportError';
import {isJsonStart} from './kafka/jsonDocuments';
import {LINE_FORMATS} from './kafka/parseToolOutput';
import type {LineFormat} from './kafka/parseToolOutput';
import {scanLines} from './kafka/scanLines';
import {findUnsupportedOutputError} from './kafka/unsupportedOutput';
import type {IncrementalTask} from './types';

/** Every signature is within this many leading characters of its line. */
const SIGNATURE_LENGTH = 1_000;
const MAX_SEARCHED_LINE_COUNT = 20_000;

/** A common key column. It determines the format before a cell that quotes tool output can. */
const SPREADSHEET_HEADER_PATTERN =
  /(?:^"?topic|(?:^|[,;\t])"?(?:name|topic[ _]?name|group[ _]?id))"?[,;\t]/i;

export type DetectedFormat =
  | {kind: 'json' | 'spreadsheet'}
  | {kind: 'toolOutput'; lineFormat: LineFormat}
  | {kind: 'unsupported'; error: ImportError};

function detectLineFormat(lineText: string): DetectedFormat | null {
  if (isJsonStart(lineText)) {
    return {kind: 'json'};
  }
  const lineFormat = LINE_FORMATS.find(format => format.isSignatureLine(lineText));
  if (lineFormat) {
    return {kind: 'toolOutput', lineFormat};
  }
  const error = findUnsupportedOutputError(lineText);
  if (error) {
    return {kind: 'unsupported', error};
  }
  return SPREADSHEET_HEADER_PATTERN.test(lineText) ? {kind: 'spreadsheet'} : null;
}

/** Returns the format of the first supported output in `text`. The default is a spreadsheet. */
export function* detectFormat(text: string): IncrementalTask<DetectedFormat> {
  let detectedFormat: DetectedFormat = {kind: 'spreadsheet'};
  yield* scanLines(text, line => {
    const format = detectLineFormat(line.text.slice(0, SIGNATURE_LENGTH));
    detectedFormat = format ?? detectedFormat;
    const isSupported = format !== null && format.kind !== 'unsupported';
    return isSupported || line.lineNumber >= MAX_SEARCHED_LINE_COUNT;
  });
  return detectedFormat;
}
