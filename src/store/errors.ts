import type {EntityType} from '../domain/schemas';

/** The stored data was written by a newer release. It is left untouched. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Schema is too new: storedVersion=${storedVersion} supportedVersion=${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** A command would give two topics the same name, or two groups the same group id. */
export class DuplicateNameError extends Error {
  constructor(entityType: EntityType, entityName: string) {
    super(`Name is not unique: entityType=${entityType} name=${entityName}`);
    this.name = 'DuplicateNameError';
  }
}

/** A commit followed the preview of an import, so the import could differ from that preview. */
export class OutdatedPreviewError extends Error {
  constructor(fileName: string) {
    super(`Workspace changed after the preview: fileName=${fileName}`);
    this.name = 'OutdatedPreviewError';
  }
}
