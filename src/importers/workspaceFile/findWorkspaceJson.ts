import {unzipSync} from 'fflate';
import {MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import {formatBytes} from '../../presentation/formatting';
import {ImportError} from '../ImportError';
import {decodeText} from '../text/decodeText';

const FORMAT_KEY_PATTERN = new RegExp(`"format"\\s*:\\s*"${WORKSPACE_FILE_FORMAT}"`);
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Excludes the `._` metadata files that macOS adds to a zip. */
const WORKSPACE_ENTRY_PATTERN = /(?:^|\/)(?!\._)[^/]*workspace\.json$/;

function assertWorkspaceSize(byteCount: number): void {
  if (byteCount > MAX_WORKSPACE_FILE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `A workspace file can be at most ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
      'Choose a workspace JSON that this app exported.',
    );
  }
}

function unpackPacket(zipBytes: Uint8Array): Uint8Array {
  const [bytes] = Object.values(
    unzipSync(zipBytes, {
      filter({name, originalSize}) {
        const isWorkspaceEntry = WORKSPACE_ENTRY_PATTERN.test(name);
        assertWorkspaceSize(isWorkspaceEntry ? originalSize : 0);
        return isWorkspaceEntry;
      },
    }),
  );
  if (bytes === undefined) {
    throw new ImportError(
      'unreadable',
      'This zip has no workspace JSON.',
      'Export the workspace again with Workspace JSON selected.',
    );
  }
  return bytes;
}

function readText(content: Uint8Array | string): string {
  if (typeof content === 'string') {
    return content;
  }
  const isZip = ZIP_SIGNATURE.every((byte, index) => content[index] === byte);
  return decodeText(isZip ? unpackPacket(content) : content);
}

/**
 * Returns the workspace JSON, even a damaged one, in a file, a planning packet or pasted text.
 * Returns null for any other input. Throws `ImportError`.
 */
export function findWorkspaceJson(content: Uint8Array | string): string | null {
  assertWorkspaceSize(content.length);
  const text = readText(content);
  if (!FORMAT_KEY_PATTERN.test(text)) {
    return null;
  }
  // A paste can have a code fence or a sentence around the JSON.
  return text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
}
