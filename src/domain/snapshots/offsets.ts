import type {Offset} from '../schemas';

/** Subtracts 64-bit offsets exactly, then converts the difference to a number. */
export function subtractOffsets(minuend: Offset | null, subtrahend: Offset | null): number | null {
  if (minuend === null || subtrahend === null) {
    return null;
  }
  return typeof minuend === 'number' && typeof subtrahend === 'number'
    ? minuend - subtrahend
    : Number(BigInt(minuend) - BigInt(subtrahend));
}

/** Returns the stored form of `offset`: a number wherever that is exact. */
export function compactOffset(offset: Offset | null): Offset | null {
  return offset !== null && Number.isSafeInteger(Number(offset)) ? Number(offset) : offset;
}
