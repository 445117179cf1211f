import {useEffect, useRef, useState} from 'react';
import {MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import type {SpreadsheetOptions} from '../../importers/formats/spreadsheet/parseSpreadsheet';
import {ImportError} from '../../importers/ImportError';
import {readInputFiles} from '../../importers/input/readInputFiles';
import {parseInputFiles} from '../../importers/parseImport';
import type {ParsedImport} from '../../importers/parseImport';
import {findWorkspaceJson} from '../../importers/workspaceFile/findWorkspaceJson';
import {parseWorkspaceJson} from '../../importers/workspaceFile/workspaceJson';
import {formatBytes} from '../../presentation/formatting';
import {useServices} from '../../services/ServicesContext';
import type {ReceivedFile} from '../../services/types';
import {runTaskInSlices, scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {createImportRequest, DEFAULT_IMPORT_OPTIONS} from './importRequest';
import type {ImportRequest} from './importRequest';
import type {ImportTarget} from './ImportTarget';
import {PROGRESS_DELAY_MS} from './preview/usePlannedRequest';
import type {PlanningStatus} from './preview/usePlannedRequest';

/** `field` is the text field of the first step. */
export type SourceOrigin = 'file' | 'field' | 'clipboard';

export type ImportSource = {fileName: string; content: Uint8Array | string; origin: SourceOrigin};

type ReaderState =
  | {status: 'idle'}
  | {status: 'reading'; source: ImportSource; progress: number}
  /** `request` has the default options. It predates a column change until `remapStatus` is ready. */
  | {status: 'parsed'; source: ImportSource; request: ImportRequest; remapStatus: PlanningStatus}
  | {status: 'parsedWorkspace'; source: ImportSource; data: WorkspaceData}
  | {status: 'refused'; error: ImportError; origin: SourceOrigin};

type ImportReader = {
  state: ReaderState;
  /** Without `receivedFile`, it opens the file picker. */
  readFile: (receivedFile?: ReceivedFile) => Promise<void>;
  readClipboard: () => Promise<void>;
  readText: (text: string) => Promise<void>;
  remapColumns: (options?: SpreadsheetOptions) => Promise<void>;
  /** Keeps the columns that the preview had before `remapColumns`. */
  cancelRemap: () => void;
  /** Cancels any reading and returns to the idle state. */
  resetReader: () => void;
};

const PASTED_SOURCE_NAME = 'Pasted text';

function convertToImportError(error: unknown, origin: SourceOrigin): ImportError {
  if (error instanceof ImportError) {
    return error;
  }
  console.error('Reading the import source failed', error);
  return new ImportError(
    'unreadable',
    'Its contents could not be loaded.',
    origin === 'file'
      ? 'If it is in cloud storage, download it to this phone and try again.'
      : 'Copy it and paste it again.',
  );
}

/** The share of the progress that precedes planning. */
const PARSED_PROGRESS = 0.8;

function* parseContent(
  content: ImportSource['content'],
  options?: SpreadsheetOptions,
): IncrementalTask<{data: WorkspaceData} | {parsed: ParsedImport}> {
  const files = yield* scaleProgress(readInputFiles(content), 0, 0.1);
  const workspaceJson = findWorkspaceJson(files);
  return workspaceJson === null
    ? {parsed: yield* scaleProgress(parseInputFiles(files, options), 0.1, 1)}
    : {data: yield* scaleProgress(parseWorkspaceJson(workspaceJson), 0.1, 1)};
}

/** `onParsed` is called when records have been parsed, before their preview renders. */
export function useImportReader(
  target: ImportTarget,
  onParsed: (request: ImportRequest, origin: SourceOrigin) => void,
): ImportReader {
  const {clock, clipboardService, filePickerService, receivedFileService} = useServices();
  const [state, setState] = useState<ReaderState>({status: 'idle'});
  // Identifies the only task that may update the state. Changing it cancels that task.
  const activeTaskRef = useRef<object | null>(null);
  const isLoadingRef = useRef(false);

  useEffect(
    () => () => {
      activeTaskRef.current = null;
    },
    [],
  );

  async function parseSource(source: ImportSource, options?: SpreadsheetOptions): Promise<void> {
    const task = parseContent(source.content, options);
    activeTaskRef.current = task;
    const remapProgressStartMs = Date.now() + PROGRESS_DELAY_MS;

    function reportProgress(progress: number): void {
      const showsRemapProgress = Date.now() >= remapProgressStartMs;
      setState(current => {
        if (current.status === 'parsed' && showsRemapProgress) {
          return {...current, remapStatus: {kind: 'planning', progress}};
        }
        return current.status === 'reading' ? {...current, progress} : current;
      });
    }

    const isCancelled = (): boolean => activeTaskRef.current !== task;
    try {
      const content = await runTaskInSlices(scaleProgress(task, 0, PARSED_PROGRESS), {
        isCancelled,
        onProgress: reportProgress,
      });
      if (content === null) {
        return;
      }
      if ('data' in content) {
        setState({status: 'parsedWorkspace', source, data: content.data});
        return;
      }
      const importOptions = {...DEFAULT_IMPORT_OPTIONS, fileName: source.fileName};
      const request = await createImportRequest(content.parsed, importOptions, target, clock, {
        isCancelled,
        onProgress: progress => reportProgress(PARSED_PROGRESS + progress * (1 - PARSED_PROGRESS)),
      });
      if (request !== null) {
        setState({status: 'parsed', source, request, remapStatus: {kind: 'ready'}});
        onParsed(request, source.origin);
      }
    } catch (error) {
      setState({
        status: 'refused',
        error: convertToImportError(error, source.origin),
        origin: source.origin,
      });
    }
  }

  function readSource(source: ImportSource): Promise<void> {
    setState({status: 'reading', source, progress: 0});
    return parseSource(source);
  }

  async function loadFile(receivedFile: ReceivedFile | undefined): Promise<ImportSource | null> {
    const file = receivedFile
      ? await receivedFileService.readFile(receivedFile, MAX_WORKSPACE_FILE_BYTES)
      : await filePickerService.pickFile(MAX_WORKSPACE_FILE_BYTES);
    if (file.kind === 'tooLarge') {
      throw new ImportError(
        'tooLarge',
        `${file.fileName} has ${formatBytes(file.byteCount)}, and the limit is ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
        'Split it into smaller files and import them one at a time.',
      );
    }
    return file.kind === 'picked'
      ? {fileName: file.fileName, content: file.bytes, origin: 'file'}
      : null;
  }

  async function loadClipboard(): Promise<ImportSource> {
    const content = await clipboardService.readText();
    if (!/\S/.test(content)) {
      throw new ImportError(
        'unreadable',
        'The clipboard has no text.',
        'Copy the text in another app, and allow pasting if the phone asks.',
      );
    }
    return {fileName: PASTED_SOURCE_NAME, content, origin: 'clipboard'};
  }

  /** `loadSource` resolves to null when the user cancels. A double tap loads once. */
  async function readExternalSource(
    origin: SourceOrigin,
    loadSource: () => Promise<ImportSource | null>,
  ): Promise<void> {
    if (isLoadingRef.current) {
      return;
    }
    isLoadingRef.current = true;
    const source = await loadSource().catch((error: unknown) => {
      setState({status: 'refused', error: convertToImportError(error, origin), origin});
      return null;
    });
    isLoadingRef.current = false;
    if (source !== null) {
      await readSource(source);
    }
  }

  async function remapColumns(options?: SpreadsheetOptions): Promise<void> {
    if (state.status === 'parsed') {
      setState({...state, remapStatus: {kind: 'planning', progress: null}});
      await parseSource(state.source, options);
    }
  }

  function cancelRemap(): void {
    if (state.status === 'parsed') {
      activeTaskRef.current = null;
      setState({...state, remapStatus: {kind: 'ready'}});
    }
  }

  function resetReader(): void {
    activeTaskRef.current = null;
    setState({status: 'idle'});
  }

  return {
    state,
    readFile: receivedFile => readExternalSource('file', () => loadFile(receivedFile)),
    readClipboard: () => readExternalSource('clipboard', loadClipboard),
    readText: text => readSource({fileName: PASTED_SOURCE_NAME, content: text, origin: 'field'}),
    remapColumns,
    cancelRemap,
    resetReader,
  };
}
