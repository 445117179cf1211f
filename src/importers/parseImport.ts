import {MAX_IMPORT_BYTES} from '../domain/limits';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspace/workspaceFile';
import {formatBytes} from '../presentation/formatting';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {detectFormat, hasToolOutputOutsideJson} from './detectFormat';
import {parsePlanningJson} from './formats/planningJson/planningJson';
import {parseSpreadsheet} from './formats/spreadsheet/parseSpreadsheet';
import type {SpreadsheetOptions, SpreadsheetTable} from './formats/spreadsheet/parseSpreadsheet';
import {ImportError} from './ImportError';
import {hasLineFormatMarker, isToolDocument, parseToolOutput} from './parseToolOutput';
import type {LineFormat} from './parseToolOutput';
import {decodeText} from './text/decodeText';
import {getProperty} from './text/documentValues';
import {findJsonSources, parseJson} from './text/jsonDocuments';
import type {ParsedRecords} from './types';
import {validateRecords} from './validateRecords';

/** `table` is present when the input is a spreadsheet. */
export type ParsedImport = ParsedRecords & {table?: SpreadsheetTable};

/** Substrings of the JSON that kcat and kubectl print. */
const TOOL_DOCUMENT_MARKERS = ['"originating_broker"', '"KafkaTopic"'];

function readText(input: Uint8Array | string): string {
  // Tool output is ASCII, so a pasted character counts as one byte.
  if (input.length > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `It is larger than ${formatBytes(MAX_IMPORT_BYTES)}.`,
      'Split it into smaller files and import them one at a time.',
    );
  }
  const text = typeof input === 'string' ? input : decodeText(input);
  if (text.trim() === '') {
    throw new ImportError(
      'unreadable',
      'It is empty.',
      'Choose another file, or paste the output.',
    );
  }
  return text;
}

function hasToolDocumentMarker(text: string): boolean {
  return TOOL_DOCUMENT_MARKERS.some(marker => text.includes(marker));
}

function* parseJsonDocument(document: unknown): IncrementalTask<ParsedRecords> {
  if (getProperty(document, 'format') === WORKSPACE_FILE_FORMAT) {
    throw new ImportError(
      'unreadable',
      'This is a whole workspace, not a file of topics or groups.',
      'Go to the Workspaces screen and import it there.',
    );
  }
  return isToolDocument(document)
    ? yield* parseToolOutput('', null, [document])
    : parsePlanningJson(document);
}

/** Parses a terminal session, which can hold the output of several tools. */
function* parseTranscript(
  text: string,
  leadingFormat: LineFormat | null,
): IncrementalTask<ParsedRecords> {
  const sources = hasToolDocumentMarker(text)
    ? yield* scaleProgress(findJsonSources(text), 0, 0.1)
    : [];
  const documents = sources.filter(hasToolDocumentMarker).map(parseJson);
  return yield* scaleProgress(parseToolOutput(text, leadingFormat, documents), 0.1, 1);
}

/** Parses text whose first output is JSON, alone or between prompts and code fences. */
function* parseJsonText(text: string): IncrementalTask<ParsedRecords> {
  let document: unknown;
  try {
    document = parseJson(text);
  } catch (error) {
    if (error instanceof ImportError && error.kind === 'tooLarge') {
      throw error;
    }
    const isTranscript =
      hasToolDocumentMarker(text) ||
      (hasLineFormatMarker(text) && (yield* hasToolOutputOutsideJson(text)));
    if (isTranscript) {
      return yield* parseTranscript(text, null);
    }
    const [source, nextSource] = yield* scaleProgress(findJsonSources(text), 0, 0.5);
    if (source === undefined || nextSource !== undefined) {
      throw error;
    }
    document = parseJson(source);
  }
  yield 0.5;
  return yield* scaleProgress(parseJsonDocument(document), 0.5, 1);
}

function* parseText(
  text: string,
  isFile: boolean,
  options?: SpreadsheetOptions,
): IncrementalTask<ParsedImport> {
  const format = yield* scaleProgress(detectFormat(text), 0, 0.05);
  switch (format.kind) {
    case 'unsupported':
      throw format.error;
    case 'toolOutput': {
      const transcript = isFile && format.lineFormat.isHandEdited ? `${text}\n` : text;
      return yield* scaleProgress(parseTranscript(transcript, format.lineFormat), 0.05, 1);
    }
    case 'json':
      return yield* scaleProgress(parseJsonText(text), 0.05, 1);
    case 'spreadsheet':
      return yield* scaleProgress(parseSpreadsheet(text, options), 0.05, 1);
  }
}

/**
 * Reads a file's bytes or pasted text in any supported format, and validates its records. Throws
 * `ImportError` when the input as a whole is unreadable or exceeds a limit.
 */
export function* parseImport(
  input: Uint8Array | string,
  options?: SpreadsheetOptions,
): IncrementalTask<ParsedImport> {
  const text = readText(input);
  yield 0;
  const records = yield* scaleProgress(parseText(text, typeof input !== 'string', options), 0, 0.8);
  return yield* scaleProgress(validateRecords(records), 0.8, 1);
}
