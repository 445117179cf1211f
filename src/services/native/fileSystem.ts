import {exists, readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';

const FILE_URI_PREFIX = 'file://';

/** The picker and share libraries take percent-encoded URIs. */
export function encodeFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs takes paths. It strips the prefix from a URI but does not decode the rest. */
export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, 'base64'));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, toBase64(bytes), 'base64');
}

/** Deletes `path` recursively. Never rejects, since the OS also purges temporary files. */
export async function deleteTemporaryPath(path: string): Promise<void> {
  try {
    if (await exists(path)) {
      await unlink(path);
    }
  } catch (error) {
    console.warn(`deleteTemporaryPath failed: path=${path}`, error);
  }
}
