import {MAX_IMPORT_BYTES} from '../domain/limits';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspace/workspaceFile';
import {formatTruncatedList} from '../presentation/formatting';
import {mapTasks} from '../tasks/mapTasks';
import {runPasses} from '../tasks/passes';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {combineRecords} from './combineRecords';
import {detectFormat, hasToolOutputOutsideJson, TOOL_OUTPUT_RECOGNIZER} from './detectFormat';
import {JSON_SYNTAXES} from './formats';
import {findMetricsReader} from './formats/metrics/findMetricsReader';
import {createPlanningJsonReader} from './formats/planningJson/planningJson';
import {createSpreadsheetReader} from './formats/spreadsheet/parseSpreadsheet';
import type {SpreadsheetOptions, SpreadsheetTable} from './formats/spreadsheet/parseSpreadsheet';
import {createTableReader} from './formats/spreadsheet/readTable';
import type {LineSyntax, Reader} from './formats/types';
import {ImportError} from './ImportError';
import {assertPlanningFileSize} from './importLimits';
import {readInputFiles} from './input/readInputFiles';
import type {InputFile} from './input/readInputFiles';
import {hasLineFormatMarker, isToolDocument, parseToolOutput} from './parseToolOutput';
import {removeDecoration} from './text/decoration/removeDecoration';
import {getProperty} from './text/documentValues';
import {findJsonSources, parseJson} from './text/jsonDocuments';
import {validateTopicConflicts} from './topics/validateTopicConflicts';
import type {ParsedRecords} from './types';
import {validateRecords} from './validateRecords';

/** `table` is present when the input is a spreadsheet. */
export type ParsedImport = ParsedRecords & {table?: SpreadsheetTable};

/** Ends a YAML document, and is ignored by the other formats. */
const FILE_SEPARATOR = '\n---\n';
const MAX_LISTED_FILE_COUNT = 3;
/** Longer metrics were saved by their tool, often as one line that a line scan would block on. */
const MAX_TRANSCRIBED_METRICS_LENGTH = 2_000_000;

function hasToolDocumentMarker(text: string): boolean {
  return JSON_SYNTAXES.some(({marker}) => text.includes(marker));
}

function* runReader<Records>({passes = [], getRecords}: Reader<Records>): IncrementalTask<Records> {
  yield* runPasses(passes);
  return getRecords();
}

function* parseJsonDocument(document: unknown, textLength: number): IncrementalTask<ParsedRecords> {
  if (getProperty(document, 'format') === WORKSPACE_FILE_FORMAT) {
    throw new ImportError(
      'unreadable',
      'This is a whole workspace, not a file of topics or groups.',
      'Go to the Workspaces screen and import it there.',
    );
  }
  if (isToolDocument(document)) {
    return yield* parseToolOutput('', null, [document]);
  }
  assertPlanningFileSize(textLength);
  return yield* runReader(createPlanningJsonReader(document));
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
  return yield* scaleProgress(parseJsonDocument(document, text.length), 0.5, 1);
}

/** Parses metrics, and any tool output that was pasted with them. */
function* parseMetrics(text: string, reader: Reader): IncrementalTask<ParsedRecords> {
  const records = yield* scaleProgress(runReader(reader), 0, 0.98);
  const hasToolOutput =
    text.length <= MAX_TRANSCRIBED_METRICS_LENGTH &&
    (yield* scaleProgress(hasToolOutputOutsideJson(text), 0.98, 0.99));
  if (!hasToolOutput) {
    return records;
  }
  const toolRecords = yield* scaleProgress(parseTranscript(text, null), 0.99, 1);
  return combineRecords(toolRecords, records);
}

function* parseText(
  text: string,
  isFile: boolean,
  options?: SpreadsheetOptions,
): IncrementalTask<ParsedImport> {
  const metricsReader = findMetricsReader(text);
  if (metricsReader !== null) {
    return yield* parseMetrics(text, metricsReader);
  }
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
      assertPlanningFileSize(text.length);
      const table = yield* scaleProgress(runReader(createTableReader(text)), 0.05, 0.4);
      return yield* scaleProgress(runReader(createSpreadsheetReader(table, options)), 0.4, 1);
    }
  }
}

function* isToolOutput(text: string): IncrementalTask<boolean> {
  const {kind} = yield* detectFormat(text);
  return kind === 'toolOutput' || (kind === 'json' && hasToolDocumentMarker(text));
}

/** Parses the tool output among the files of a zip as one transcript. */
function* parseSeveralFiles(files: readonly InputFile[]): IncrementalTask<ParsedImport> {
  const areToolOutputs = yield* scaleProgress(
    mapTasks(files, file => isToolOutput(file.text)),
    0,
    0.05,
  );
  const toolTexts = files.filter((_, index) => areToolOutputs[index]).map(file => file.text);
  const otherNames = files.filter((_, index) => !areToolOutputs[index]).map(file => file.name);
  const otherNamesText = formatTruncatedList(otherNames, MAX_LISTED_FILE_COUNT);
  if (toolTexts.length === 0) {
    throw new ImportError(
      'unreadable',
      `This zip has no workspace JSON and no tool output. It has ${otherNamesText}.`,
      'Import each spreadsheet by itself, or export the workspace again with Workspace JSON selected.',
    );
  }
  const records = yield* scaleProgress(
    parseText(`${toolTexts.join(FILE_SEPARATOR)}\n`, true),
    0.05,
    1,
  );
  const omissionWarning = `Not read from the zip: ${otherNamesText}. Import a spreadsheet or metrics file by itself.`;
  return otherNames.length === 0
    ? records
    : {...records, warnings: [omissionWarning, ...records.warnings]};
}

function* cleanFile(file: InputFile): IncrementalTask<InputFile> {
  if (file.text.length > MAX_TRANSCRIBED_METRICS_LENGTH && findMetricsReader(file.text) !== null) {
    return file;
  }
  // Refuses an oversized spreadsheet before the work of cleaning it.
  if (
    file.text.length > MAX_IMPORT_BYTES &&
    !hasLineFormatMarker(file.text) &&
    !hasToolDocumentMarker(file.text)
  ) {
    const {kind} = yield* scaleProgress(detectFormat(file.text), 0, 0);
    if (kind === 'spreadsheet') {
      assertPlanningFileSize(file.text.length);
    }
  }
  return {...file, text: yield* removeDecoration(file.text, TOOL_OUTPUT_RECOGNIZER)};
}

/**
 * Reads `files` in any supported format, and validates their records. Throws `ImportError` when the
 * input as a whole is unreadable or exceeds a limit.
 */
export function* parseInputFiles(
  files: readonly InputFile[],
  options?: SpreadsheetOptions,
): IncrementalTask<ParsedImport> {
  const cleanFiles = yield* scaleProgress(mapTasks(files, cleanFile), 0, 0.05);
  const [file, ...furtherFiles] = cleanFiles.filter(({text}) => /\S/.test(text));
  if (file === undefined) {
    throw new ImportError(
      'unreadable',
      'It is empty.',
      'Choose another file, or paste the output.',
    );
  }
  const parsing =
    furtherFiles.length === 0
      ? parseText(file.text, !file.isPasted, options)
      : parseSeveralFiles([file, ...furtherFiles]);
  const records = yield* scaleProgress(parsing, 0.05, 0.85);
  const checkedRecords = yield* scaleProgress(validateTopicConflicts(records), 0.85, 0.85);
  return yield* scaleProgress(validateRecords(checkedRecords), 0.85, 1);
}

/** `parseInputFiles` for a file's bytes or pasted text. */
export function* parseImport(
  input: Uint8Array | string,
  options?: SpreadsheetOptions,
): IncrementalTask<ParsedImport> {
  const files = yield* scaleProgress(readInputFiles(input), 0, 0.125);
  return yield* scaleProgress(parseInputFiles(files, options), 0.125, 1);
}
