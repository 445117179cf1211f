import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {visitBlocks} from './visitBlocks';

/** The bytes that one step decodes. */
const BLOCK_LENGTH = 65_536;

/** Decodes UTF-8, or UTF-16 with a byte order mark. Throws `ImportError` on malformed `bytes`. */
export function* decodeText(bytes: Uint8Array): IncrementalTask<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {fatal: true});
  const parts: string[] = [];
  try {
    yield* visitBlocks(bytes, BLOCK_LENGTH, (block, isLast) =>
      parts.push(decoder.decode(block, {stream: !isLast})),
    );
  } catch {
    throw new ImportError(
      'unreadable',
      'The file is not UTF-8 or UTF-16 text.',
      'Save it as UTF-8 text. In a spreadsheet, choose Save As, then CSV UTF-8.',
    );
  }
  return parts.join('');
}
