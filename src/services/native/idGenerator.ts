import 'react-native-get-random-values';
import {v4 as createUuid} from 'uuid';

// Hermes has no `crypto`; react-native-get-random-values defines it.
declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

const BYTES_PER_ID = 16;

// Each getRandomValues call blocks on native code, and one import can create 40,000 ids.
const IDS_PER_REFILL = 1_000;

const randomBytes = new Uint8Array(BYTES_PER_ID * IDS_PER_REFILL);
let byteOffset = randomBytes.length;

export function createId(): string {
  if (byteOffset === randomBytes.length) {
    crypto.getRandomValues(randomBytes);
    byteOffset = 0;
  }
  const random = randomBytes.subarray(byteOffset, byteOffset + BYTES_PER_ID);
  byteOffset += BYTES_PER_ID;
  return createUuid({random});
}
