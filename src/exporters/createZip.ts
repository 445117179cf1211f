import {strToU8, Zip, ZipDeflate} from 'fflate';

export type ZipEntry = {path: string; content: string | Uint8Array};

/** Receives a fraction from 0 to 1. The work continues when the returned promise resolves. */
export type ProgressListener = (fraction: number) => Promise<void>;

const BYTES_PER_SLICE = 256 * 1_024;

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function createZip(
  entries: readonly ZipEntry[],
  modifiedAt: string,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  // `ZipDeflate` is synchronous, so this has every chunk when `zip.end` returns.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [entryIndex, {path, content}] of entries.entries()) {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    // Level 0 only copies: compressing a large workspace takes Hermes many seconds.
    // `ZipPassThrough` is not used because Java's `ZipInputStream` rejects its entries.
    const file = new ZipDeflate(path, {level: 0});
    file.mtime = modifiedAt;
    zip.add(file);
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_SLICE) {
      await onProgress((entryIndex + offset / bytes.length) / entries.length);
      file.push(bytes.subarray(offset, offset + BYTES_PER_SLICE));
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  return concatenateChunks(chunks);
}
