import {stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import type {FilePickResult, ReceivedFile} from '../types';
import {decodeFileUri, deleteTemporaryPath, readBytes} from './fileSystem';
import {catchCancellation} from './pickerCancellation';

const COPY_FILE_NAME = 'import';
const FALLBACK_FILE_NAME = 'Unnamed file';

async function readDocument(
  {uri, name, size: reportedByteCount}: Pick<DocumentPickerResponse, 'uri' | 'name' | 'size'>,
  maxByteCount: number,
): Promise<FilePickResult> {
  // Android document providers can omit the name and the size.
  const fileName = name ?? FALLBACK_FILE_NAME;
  if (reportedByteCount !== null && reportedByteCount > maxByteCount) {
    return {kind: 'tooLarge', fileName, byteCount: reportedByteCount};
  }

  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as an error.
    if (reportedByteCount === 0) {
      return {kind: 'picked', fileName, bytes: new Uint8Array()};
    }
    throw new Error(`keepLocalCopy failed: fileName=${fileName}, copyError=${copy.copyError}`);
  }

  const copyPath = decodeFileUri(copy.localUri);
  try {
    const {size: byteCount} = await stat(copyPath);
    return byteCount > maxByteCount
      ? {kind: 'tooLarge', fileName, byteCount}
      : {kind: 'picked', fileName, bytes: await readBytes(copyPath)};
  } finally {
    // keepLocalCopy creates one directory per call.
    await deleteTemporaryPath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  // With mode 'open', keepLocalCopy would move the user's original file on iOS.
  // No narrower type covers .yaml and .prom files.
  const documents = await pick({mode: 'import', type: [types.allFiles]}).catch(catchCancellation);
  return documents === null ? {kind: 'cancelled'} : readDocument(documents[0], maxByteCount);
}

export function readReceivedFile(
  {uri, fileName}: ReceivedFile,
  maxByteCount: number,
): Promise<FilePickResult> {
  return readDocument({uri, name: fileName, size: null}, maxByteCount);
}
