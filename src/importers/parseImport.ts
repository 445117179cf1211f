import {MAX_IMPORT_BYTES} from '../domain/limits';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspace/workspaceFile';
import {formatBytes} from '../presentation/formatting';
import {runPasses} from '../tasks/passes';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {detectFormat, hasToolOutputOutsideJson} from './detectFormat';
import {JSON_SYNTAXES} from './formats';
import {parsePlanningJson} from './formats/planningJson/planningJson';
import {createSpreadsheetReader} from './formats/spreadsheet/parseSpreadsheet';
import type {SpreadsheetOptions, SpreadsheetTable} from './formats/spreadsheet/parseSpreadsheet';
import {createTableReader} from './formats/spreadsheet/readTable';
import type {LineSyntax, Reader} from './formats/types';
import {ImportError} from './ImportError';
import {hasLineFormatMarker, isToolDocument, parseToolOutput} from './parseToolOutput';
import {decodeText} from './text/decodeText';
import {getProperty} from './text/documentValues';
import {findJsonSources, parseJson} from './text/jsonDocuments';
import type {ParsedRecords} from './types';
import {validateRecords} from './validateRecords';

/** `table` is present when the input is a spreadsheet. */
export type ParsedImport = ParsedRecords & {table?: SpreadsheetTable};

function readText(input: Uint8Array | string): string {
  // Tool output is ASCII, so a pasted character counts as one byte.
  if (input.length > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `It has ${formatBytes(input.length)}, and the limit is ${formatBytes(MAX_IMPORT_BYTES)}.`,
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
  return JSON_SYNTAXES.some(({marker}) => text.includes(marker));
}

function* runReader<Records>({passes = [], getRecords}: Reader<Records>): IncrementalTask<Records> {
  yield* runPasses(passes);
  return getRecords();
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
  leadingSyntax: LineSyntax | null,
): IncrementalTask<ParsedRecords> {
  const sources = hasToolDocumentMarker(text)
    ? yield* scaleProgress(findJsonSources(text), 0, 0.1)
    : [];
  const documents = sources.filter(hasToolDocumentMarker).map(parseJson);
  return yield* scaleProgress(parseToolOutput(text, leadingSyntax, documents), 0.1, 1);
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
      const transcript = isFile && format.lineSyntax.isHandEdited ? `${text}\n` : text;
      return yield* scaleProgress(parseTranscript(transcript, format.lineSyntax), 0.05, 1);
    }
    case 'json':
      return yield* scaleProgress(parseJsonText(text), 0.05, 1);
    case 'spreadsheet': {
      const table = yield* scaleProgress(runReader(createTableReader(text)), 0.05, 0.4);
      return yield* scaleProgress(runReader(createSpreadsheetReader(table, options)), 0.4, 1);
    }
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
