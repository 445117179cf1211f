import {CachesDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {ExportFile} from '../types';
import {deleteTemporaryPath, encodeFileUri, writeBytes} from './fileSystem';
import {createId} from './idGenerator';

// The cache is the only app-private directory that react-native-share can expose on Android.
const EXPORTS_PATH = `${CachesDirectoryPath}/exports`;

function appendPathSegment(directoryPath: string, name: string): string {
  if (name.includes('/') || name === '..') {
    throw new Error(`Expected a single path segment: name=${name}`);
  }
  return `${directoryPath}/${name}`;
}

/** Writes `files` to a new directory named `directoryName` and returns their URIs. */
export async function writeExportFiles(
  directoryName: string,
  files: ExportFile[],
): Promise<string[]> {
  const directoryPath = appendPathSegment(`${EXPORTS_PATH}/${createId()}`, directoryName);
  await mkdir(directoryPath);
  const fileUris: string[] = [];
  for (const {fileName, content} of files) {
    const filePath = appendPathSegment(directoryPath, fileName);
    await writeBytes(
      filePath,
      typeof content === 'string' ? utf8fromStringLoose(content) : content,
    );
    fileUris.push(encodeFileUri(filePath));
  }
  return fileUris;
}

/** Call at launch only: a receiving app can read a file after the share sheet has closed. */
export function deleteExportFiles(): Promise<void> {
  return deleteTemporaryPath(EXPORTS_PATH);
}
