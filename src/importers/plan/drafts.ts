import type {Draft} from './types';

export function createStoredDraft<Row>(stored: Row): Draft<Row> {
  return {stored, record: stored, sourceText: null, isListed: false};
}

export function createNewDraft<Row>(record: Row, sourceText: string): Draft<Row> {
  return {stored: undefined, record, sourceText, isListed: true};
}

/** `sourceText` becomes the evidence only if it is the first text to change the record. */
export function updateDraft<Row>(draft: Draft<Row>, record: Row, sourceText: string): void {
  draft.isListed = true;
  if (record !== draft.record) {
    draft.record = record;
    draft.sourceText ??= sourceText;
  }
}
