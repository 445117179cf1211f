import type {Offset} from '../schemas';

/** Subtracts 64-bit offsets exactly, then converts the difference to a number. */
export function subtractOffsets(minuend: Offset | null, subtrahend: Offset | null): number | null {
  if (minuend === null || subtrahend === null) {
    return null;
  }
  const left = Number(minuend);
  const right = Number(subtrahend);
  return left <= Number.MAX_SAFE_INTEGER && right <= Number.MAX_SAFE_INTEGER
    ? left - right
    : Number(BigInt(minuend) - BigInt(subtrahend));
}

/** Returns the stored form of `offset`: a number wherever that is exact. */
export function compactOffset(offset: Offset | null): Offset | null {
  return offset !== null && Number.isSafeInteger(Number(offset)) ? Number(offset) : offset;
}
