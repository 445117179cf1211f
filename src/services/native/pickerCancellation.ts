import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** Rejection handler for picker dialogs: returns null for a cancellation, rethrows otherwise. */
export function catchCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
