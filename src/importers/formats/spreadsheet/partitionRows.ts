import type {EntityType} from '../../../domain/schemas/fields';
import {ImportError} from '../../ImportError';
import {isKeyHeader} from './columnMapping';
import type {RawTable} from './readTable';

const PARTITION_HEADER_PATTERN = /^partition([ _-]?(id|no\.?|number|#))?$/i;
const BROKER_HEADER_PATTERN = /^((leader|broker)([ _-]?id)?|isrs?|in[ _-]?sync[ _-]?replicas)$/i;

/** True when a row can describe one partition, whose "Replicas" are then broker ids. */
export function hasPartitionColumns(headers: readonly string[]): boolean {
  return headers.some(
    header => PARTITION_HEADER_PATTERN.test(header) || BROKER_HEADER_PATTERN.test(header),
  );
}

/**
 * Throws `ImportError` when the figures of one partition would be read as those of a whole record.
 * Beside distinct topic names, "Partition" can be a count.
 */
export function assertRecordRows({headers, rows}: RawTable, entityType: EntityType): void {
  if (!headers.some(header => PARTITION_HEADER_PATTERN.test(header))) {
    return;
  }
  const keyIndex = headers.findIndex(isKeyHeader);
  const repeatsNames =
    keyIndex >= 0 && new Set(rows.map(row => row.cells[keyIndex])).size < rows.length;
  if (entityType === 'group' || repeatsNames) {
    throw new ImportError(
      'unreadable',
      `This table has one row for each partition, not one for each ${entityType}.`,
      `Paste the Kafka tool's own output, or add up each ${entityType} in one row.`,
    );
  }
}
