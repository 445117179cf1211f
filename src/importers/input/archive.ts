import {Gunzip, Unzip, UnzipInflate, unzipSync} from 'fflate';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {visitBlocks} from './visitBlocks';

export type ArchiveEntry = {name: string; byteCount: number};
export type UnpackedFile = {name: string; bytes: Uint8Array};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const GZIP_SIGNATURE = [0x1f, 0x8b, 0x08];

/** The compressed bytes of one step. Tool output inflates to about 20 times as many. */
const BLOCK_LENGTH = 4_096;

/** Directories, and the metadata that macOS adds to a zip. */
const IGNORED_ENTRY_PATTERN = /\/$|(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isZip(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE);
}

export function isGzip(bytes: Uint8Array): boolean {
  return hasSignature(bytes, GZIP_SIGNATURE);
}

function createDamagedArchiveError(): ImportError {
  return new ImportError(
    'unreadable',
    'The archive is damaged, incomplete or protected by a password.',
    'Compress the files again, or import them without an archive.',
  );
}

/** Runs `task`, and reports an error of the decompressor as a damaged archive. */
function* runDecompression(task: IncrementalTask<void>): IncrementalTask<void> {
  try {
    yield* task;
  } catch (error) {
    throw error instanceof ImportError ? error : createDamagedArchiveError();
  }
}

/** Returns the files that the zip's directory declares, without unpacking any. */
export function listZipEntries(zipBytes: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  try {
    unzipSync(zipBytes, {
      filter({name, originalSize}) {
        entries.push({name, byteCount: originalSize});
        return false;
      },
    });
  } catch {
    throw createDamagedArchiveError();
  }
  return entries.filter(({name, byteCount}) => byteCount > 0 && !IGNORED_ENTRY_PATTERN.test(name));
}

/** Unpacks `entries`. An entry whose size differs from the declared one is a damaged archive. */
export function* unpackZip(
  zipBytes: Uint8Array,
  entries: readonly ArchiveEntry[],
): IncrementalTask<UnpackedFile[]> {
  const files = entries.map(({name, byteCount}) => ({
    name,
    bytes: new Uint8Array(byteCount),
    unpackedByteCount: 0,
  }));
  const filesByName = new Map(files.map(file => [file.name, file]));
  const unzip = new Unzip(stream => {
    const file = filesByName.get(stream.name);
    if (file === undefined) {
      return;
    }
    stream.ondata = (error, block) => {
      if (error !== null) {
        throw error;
      }
      // Throws a RangeError past the declared size.
      file.bytes.set(block, file.unpackedByteCount);
      file.unpackedByteCount += block.length;
    };
    stream.start();
  });
  unzip.register(UnzipInflate);
  yield* runDecompression(
    visitBlocks(zipBytes, BLOCK_LENGTH, (block, isLast) => unzip.push(block, isLast)),
  );
  if (files.some(file => file.unpackedByteCount !== file.bytes.length)) {
    throw createDamagedArchiveError();
  }
  return files;
}

/** `assertSize` receives the declared size first, and then the size so far after each block. */
export function* unpackGzip(
  gzipBytes: Uint8Array,
  assertSize: (byteCount: number) => void,
): IncrementalTask<Uint8Array> {
  // The last four bytes declare the size of the last member, in little-endian order.
  assertSize(gzipBytes.subarray(-4).reduceRight((size, byte) => size * 256 + byte, 0));
  const blocks: {offset: number; block: Uint8Array}[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip(block => {
    blocks.push({offset: byteCount, block});
    byteCount += block.length;
    assertSize(byteCount);
  });
  yield* runDecompression(
    visitBlocks(gzipBytes, BLOCK_LENGTH, (block, isLast) => gunzip.push(block, isLast)),
  );
  const bytes = new Uint8Array(byteCount);
  blocks.forEach(({offset, block}) => bytes.set(block, offset));
  return bytes;
}
