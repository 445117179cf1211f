import {formatCount} from '../presentation/formatting';
import {runPasses} from '../tasks/passes';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {combineRecords, isEmptyResult} from './combineRecords';
import {IMPORT_FORMATS, JSON_SYNTAXES, LINE_SYNTAXES} from './formats';
import type {LineReader, LineSyntax, Reader} from './formats/types';
import {ImportError} from './ImportError';
import {handleInterruptedLines, mayHaveLogMessage} from './text/interruptedLines';
import {scanLines} from './text/scanLines';
import type {Line} from './text/scanLines';
import type {ParsedRecords} from './types';
import {assertRecordCount} from './validateRecords';

const MAX_WARNING_COUNT = 10;

function hasMarker(text: string, syntax: LineSyntax): boolean {
  return syntax.markers.some(marker => text.includes(marker));
}

export function hasLineFormatMarker(text: string): boolean {
  return LINE_SYNTAXES.some(syntax => hasMarker(text, syntax));
}

function isOutputStart(lineText: string): boolean {
  return LINE_SYNTAXES.some(
    syntax => hasMarker(lineText, syntax) && syntax.isSignatureLine(lineText),
  );
}

export function isToolDocument(document: unknown): boolean {
  return JSON_SYNTAXES.some(syntax => syntax.isDocument(document));
}

function summarizeWarnings(warnings: string[]): string[] {
  const distinctWarnings = Array.from(new Set(warnings));
  const omittedCount = distinctWarnings.length - MAX_WARNING_COUNT;
  return omittedCount > 0
    ? [
        ...distinctWarnings.slice(0, MAX_WARNING_COUNT),
        `And ${formatCount(omittedCount, 'more note')}.`,
      ]
    : distinctWarnings;
}

/** Returns a reader for `leadingSyntax`, and for each other format that the input may contain. */
function createReaders(
  text: string,
  leadingSyntax: LineSyntax | null,
  documents: unknown[],
): (Reader | LineReader)[] {
  const readers: Reader[] = [];
  for (const {json, lines} of IMPORT_FORMATS) {
    if (json && documents.some(json.isDocument)) {
      readers.push(json.createReader(documents.filter(json.isDocument)));
    }
    if (lines && (lines === leadingSyntax || hasMarker(text, lines))) {
      readers.push(lines.createReader());
    }
  }
  return readers;
}

function combineLineReaders(readers: readonly LineReader[]): (line: Line) => void {
  const [firstReader, secondReader] = readers;
  if (firstReader && !secondReader) {
    return firstReader.readLine;
  }
  return line => {
    for (const reader of readers) {
      reader.readLine(line);
    }
  };
}

/** Parses every tool's output in `text`, and the JSON `documents`, into one result. */
export function* parseToolOutput(
  text: string,
  leadingSyntax: LineSyntax | null,
  documents: unknown[],
): IncrementalTask<ParsedRecords> {
  const readers = createReaders(text, leadingSyntax, documents);
  const lineReaders = readers.filter(reader => 'readLine' in reader);
  const lineWarnings: string[] = [];
  const readLine = combineLineReaders(lineReaders);
  const visitLine = mayHaveLogMessage(text)
    ? handleInterruptedLines(readLine, isOutputStart, warning => lineWarnings.push(warning))
    : readLine;
  const scan = scanLines(lineReaders.length > 0 ? text : '', visitLine);
  yield* scaleProgress(scan, 0, 0.8);
  yield* scaleProgress(runPasses(readers.flatMap(reader => reader.passes ?? [])), 0.8, 1);

  const results = readers.map(reader => reader.getRecords());
  const resultsWithRows = results.filter(result => !isEmptyResult(result));
  const warnings = summarizeWarnings(
    lineWarnings.concat(results.flatMap(result => result.warnings)),
  );
  if (resultsWithRows.length === 0) {
    throw new ImportError(
      'unreadable',
      warnings[0] ?? 'The output has no topics or groups.',
      'Copy the whole output of the command, with its header and rows, one row on each line.',
    );
  }
  const records = resultsWithRows.reduce(combineRecords);
  assertRecordCount(records.topics.length + records.groups.length);
  return {...records, warnings};
}
