import {useEffect, useRef, useState} from 'react';
import {formatBytes} from '../../domain/formatting';
import {MAX_IMPORT_BYTES} from '../../domain/limits';
import {ImportError} from '../../importers/ImportError';
import {parseImport} from '../../importers/parseImport';
import type {ParsedImport} from '../../importers/parseImport';
import {runTaskInSlices} from '../../importers/runTask';
import type {SpreadsheetOptions} from '../../importers/spreadsheet/parseSpreadsheet';
import {useServices} from '../../services/ServicesContext';

export type ImportSource = {fileName: string; content: Uint8Array | string; isPasted: boolean};

type ReaderState =
  | {status: 'idle'}
  | {status: 'reading'; source: ImportSource; progress: number}
  /** While `isStale`, the source is being parsed again with other spreadsheet options. */
  | {status: 'parsed'; source: ImportSource; parsed: ParsedImport; isStale: boolean}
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

export function useImportReader(): ImportReader {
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

  async function parseSource(source: ImportSource, options?: SpreadsheetOptions): Promise<void> {
    const task = parseImport(source.content, options);
    activeTaskRef.current = task;
    try {
      const parsed = await runTaskInSlices(task, {
        isCancelled: () => activeTaskRef.current !== task,
        onProgress: progress =>
          setState(current => (current.status === 'reading' ? {...current, progress} : current)),
      });
      if (parsed !== null) {
        setState({status: 'parsed', source, parsed, isStale: false});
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
    const file = await filePickerService.pickFile(MAX_IMPORT_BYTES);
    if (file.kind === 'tooLarge') {
      throw new ImportError(
        'tooLarge',
        `${file.fileName} has ${formatBytes(file.byteCount)}, and the limit is ${formatBytes(MAX_IMPORT_BYTES)}.`,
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
