import type {EntityType} from '../../domain/schemas';
import type {ParsedRecords, RowError} from '../types';
import type {Draft} from './types';

export type Deletions<Row> = {
  keptDrafts: readonly Draft<Row>[];
  deletedRecords: Row[];
  warnings: string[];
};

export function keepAllDrafts<Row>(drafts: readonly Draft<Row>[]): Deletions<Row> {
  return {keptDrafts: drafts, deletedRecords: [], warnings: []};
}

/** When the name is invalid or the cells are misaligned, any word of the row may be the name. */
function listPossibleNames({name, field, sourceText}: RowError): (string | null)[] {
  const hasReliableName = field !== undefined && field !== 'name';
  return hasReliableName ? [name] : [name].concat(sourceText.split(/[^\w.-]+/));
}

/**
 * Deletes the records that no row refers to, whether the row is valid or not. `listNames` returns
 * the names that a row can use for a record.
 */
export function planDeletions<Row>(
  drafts: readonly Draft<Row>[],
  entityType: EntityType,
  {rowErrors, skippedNames = []}: Pick<ParsedRecords, 'rowErrors' | 'skippedNames'>,
  listNames: (record: Row) => string[],
): Deletions<Row> {
  const omittedNames = new Set(
    rowErrors
      .filter(error => error.entityType === entityType)
      .flatMap(listPossibleNames)
      .concat(skippedNames),
  );
  const keptDrafts: Draft<Row>[] = [];
  const deletedRecords: Row[] = [];
  drafts.forEach(draft => {
    if (draft.isListed || listNames(draft.record).some(name => omittedNames.has(name))) {
      keptDrafts.push(draft);
    } else {
      deletedRecords.push(draft.record);
    }
  });

  if (omittedNames.has(null) && deletedRecords.length > 0) {
    const warning = `Replace deletes no ${entityType}s, because a failed row has no name and could describe any of them.`;
    return {keptDrafts: drafts, deletedRecords: [], warnings: [warning]};
  }
  return {keptDrafts, deletedRecords, warnings: []};
}
