import {MAX_TOOL_OUTPUT_BYTES, MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import {compareCodeUnits} from '../../domain/text';
import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import {formatBytes} from '../../presentation/formatting';
import {mapTasks} from '../../tasks/mapTasks';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {assertToolOutputSize, SMALLER_OUTPUT_REMEDY} from '../importLimits';
import {isGzip, isZip, listZipEntries, unpackGzip, unpackZip} from './archive';
import type {ArchiveEntry, UnpackedFile} from './archive';
import {decodeText} from './decodeText';

/** Pasted text, a file, or one file of an archive. */
export type InputFile = {
  /** The path inside a zip; otherwise empty. */
  name: string;
  text: string;
  isPasted: boolean;
};

const WORKSPACE_ENTRY_PATTERN = /workspace\.json$/;
/** The entries by which the zips of Excel, LibreOffice and Numbers are recognized. */
const WORKBOOK_ENTRY_PATTERN = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const TAR_SIGNATURE = {offset: 257, text: 'ustar'};

/** An exported workspace names its format within this many leading bytes. */
const WORKSPACE_HEADER_LENGTH = 1_000;

function readAscii(content: Uint8Array | string, offset: number, length: number): string {
  return typeof content === 'string'
    ? content.slice(offset, offset + length)
    : String.fromCharCode(...content.subarray(offset, offset + length));
}

function assertWorkspaceSize(byteCount: number): void {
  if (byteCount > MAX_WORKSPACE_FILE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `A workspace file can be at most ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
      'Choose a workspace JSON that this app exported.',
    );
  }
}

/** The end of an incomplete gzip file reads as an arbitrary size. */
function assertGzipSize(byteCount: number): void {
  if (byteCount > MAX_TOOL_OUTPUT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `It unpacks to more than the limit of ${formatBytes(MAX_TOOL_OUTPUT_BYTES)}, or it is incomplete.`,
      SMALLER_OUTPUT_REMEDY,
    );
  }
}

/** Returns the workspace of a planning packet, and every file of any other zip. */
function selectZipEntries(zipBytes: Uint8Array): ArchiveEntry[] {
  const entries = listZipEntries(zipBytes);
  const workspaceEntry = entries.find(entry => WORKSPACE_ENTRY_PATTERN.test(entry.name));
  if (workspaceEntry !== undefined) {
    assertWorkspaceSize(workspaceEntry.byteCount);
    return [workspaceEntry];
  }
  if (entries.some(entry => WORKBOOK_ENTRY_PATTERN.test(entry.name))) {
    throw new ImportError(
      'unreadable',
      'This is a workbook of a spreadsheet app.',
      'Open it, then choose Save As and CSV UTF-8.',
    );
  }
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  assertToolOutputSize(byteCount, 'unpacks to');
  return entries.sort((left, right) => compareCodeUnits(left.name, right.name));
}

function* unpackFiles(bytes: Uint8Array): IncrementalTask<UnpackedFile[]> {
  if (isZip(bytes)) {
    return yield* unpackZip(bytes, selectZipEntries(bytes));
  }
  const fileBytes = isGzip(bytes) ? yield* unpackGzip(bytes, assertGzipSize) : bytes;
  if (
    readAscii(fileBytes, TAR_SIGNATURE.offset, TAR_SIGNATURE.text.length) === TAR_SIGNATURE.text &&
    fileBytes[TAR_SIGNATURE.offset - 1] === 0
  ) {
    throw new ImportError(
      'unreadable',
      'This is a tar archive.',
      'Put the files in a zip, or import them one at a time.',
    );
  }
  return [{name: '', bytes: fileBytes}];
}

/** Unpacks and decodes a file's bytes. Throws `ImportError` when `content` exceeds its limit. */
export function* readInputFiles(content: Uint8Array | string): IncrementalTask<InputFile[]> {
  // Tool output is ASCII, so a pasted character counts as one byte. A zip counts by its entries.
  if (readAscii(content, 0, WORKSPACE_HEADER_LENGTH).includes(WORKSPACE_FILE_FORMAT)) {
    assertWorkspaceSize(content.length);
  } else if (typeof content === 'string' || !isZip(content)) {
    assertToolOutputSize(content.length, 'has');
  }
  if (typeof content === 'string') {
    return [{name: '', text: content, isPasted: true}];
  }
  const unpackedFiles = yield* scaleProgress(unpackFiles(content), 0, 0.5);
  const decoding = mapTasks(unpackedFiles, function* ({name, bytes}) {
    return {name, text: yield* decodeText(bytes), isPasted: false};
  });
  return yield* scaleProgress(decoding, 0.5, 1);
}
