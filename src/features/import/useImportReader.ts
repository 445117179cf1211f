import {useEffect, useRef, useState} from 'react';
import {MAX_IMPORT_BYTES, MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import type {SpreadsheetOptions} from '../../importers/formats/spreadsheet/parseSpreadsheet';
import {ImportError} from '../../importers/ImportError';
import {parseImport} from '../../importers/parseImport';
import type {ParsedImport} from '../../importers/parseImport';
import {isWorkspaceFile, parseWorkspaceJson} from '../../importers/workspaceFile/workspaceJson';
import {formatBytes} from '../../presentation/formatting';
import {useServices} from '../../services/ServicesContext';
import {runTaskInSlices} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';

export type ImportSource = {fileName: string; content: Uint8Array | string; isPasted: boolean};

type ReaderState =
  | {status: 'idle'}
  | {status: 'reading'; source: ImportSource; progress: number}
  /** While `isStale`, the source is being parsed again with other spreadsheet options. */
  | {status: 'parsed'; source: ImportSource; parsed: ParsedImport; isStale: boolean}
  | {status: 'parsedWorkspace'; source: ImportSource; data: WorkspaceData}
  | {status: 'refused'; error: ImportError; isPasted: boolean};

type ImportReader = {
  state: ReaderState;
  readFile: () => Promise<void>;
  readText: (text: string) => Promise<void>;
  remapColumns: (options: SpreadsheetOptions) => Promise<void>;
  /** Cancels any reading and returns to the idle state. */
  resetReader: () => void;
};

function convertToImportError(error: unknown): ImportError {
  if (error instanceof ImportError) {
    return error;
  }
  console.error('Reading the import source failed', error);
  return new ImportError(
    'unreadable',
    'Its contents could not be loaded.',
    'If it is in cloud storage, download it to this phone and try again.',
  );
}

/** `onParsed` is called when records have been parsed, before their preview renders. */
export function useImportReader(
  acceptsWorkspaceFile: boolean,
  onParsed: (parsed: ParsedImport, source: ImportSource) => void,
): ImportReader {
  const {filePickerService} = useServices();
  const [state, setState] = useState<ReaderState>({status: 'idle'});
  // Identifies the only task that may update the state. Changing it cancels that task.
  const activeTaskRef = useRef<object | null>(null);
  const isPickingRef = useRef(false);

  useEffect(
    () => () => {
      activeTaskRef.current = null;
    },
    [],
  );

  function* parseContent(
    source: ImportSource,
    options?: SpreadsheetOptions,
  ): IncrementalTask<ReaderState> {
    const {content} = source;
    if (acceptsWorkspaceFile && typeof content !== 'string' && isWorkspaceFile(content)) {
      return {status: 'parsedWorkspace', source, data: yield* parseWorkspaceJson(content)};
    }
    return {status: 'parsed', source, parsed: yield* parseImport(content, options), isStale: false};
  }

  async function parseSource(source: ImportSource, options?: SpreadsheetOptions): Promise<void> {
    const task = parseContent(source, options);
    activeTaskRef.current = task;
    try {
      const parsedState = await runTaskInSlices(task, {
        isCancelled: () => activeTaskRef.current !== task,
        onProgress: progress =>
          setState(current => (current.status === 'reading' ? {...current, progress} : current)),
      });
      if (parsedState !== null) {
        setState(parsedState);
      }
      if (parsedState?.status === 'parsed') {
        onParsed(parsedState.parsed, source);
      }
    } catch (error) {
      setState({status: 'refused', error: convertToImportError(error), isPasted: source.isPasted});
    }
  }

  function readSource(source: ImportSource): Promise<void> {
    setState({status: 'reading', source, progress: 0});
    return parseSource(source);
  }

  async function pickSource(): Promise<ImportSource | null> {
    const maxByteCount = acceptsWorkspaceFile ? MAX_WORKSPACE_FILE_BYTES : MAX_IMPORT_BYTES;
    const file = await filePickerService.pickFile(maxByteCount);
    if (file.kind === 'tooLarge') {
      throw new ImportError(
        'tooLarge',
        `${file.fileName} has ${formatBytes(file.byteCount)}, and the limit is ${formatBytes(maxByteCount)}.`,
        'Split it into smaller files and import them one at a time.',
      );
    }
    return file.kind === 'picked'
      ? {fileName: file.fileName, content: file.bytes, isPasted: false}
      : null;
  }

  async function readFile(): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const source = await pickSource().catch((error: unknown) => {
      setState({status: 'refused', error: convertToImportError(error), isPasted: false});
      return null;
    });
    isPickingRef.current = false;
    if (source !== null) {
      await readSource(source);
    }
  }

  async function remapColumns(options: SpreadsheetOptions): Promise<void> {
    if (state.status === 'parsed') {
      setState({...state, isStale: true});
      await parseSource(state.source, options);
    }
  }

  function resetReader(): void {
    activeTaskRef.current = null;
    setState({status: 'idle'});
  }

  return {
    state,
    readFile,
    readText: text => readSource({fileName: 'Pasted text', content: text, isPasted: true}),
    remapColumns,
    resetReader,
  };
}
