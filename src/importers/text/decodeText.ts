import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {ImportError} from '../ImportError';

/** Decodes UTF-8, or UTF-16 with a byte order mark. Throws `ImportError` on malformed `bytes`. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new ImportError(
      'unreadable',
      'The file is not UTF-8 or UTF-16 text.',
      'Save it as UTF-8 text. In a spreadsheet, choose Save As, then CSV UTF-8.',
    );
  }
}
