import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_PARTITION_COUNT,
  MAX_TOOL_OUTPUT_BYTES,
} from '../domain/limits';
import {formatBytes, formatNumber} from '../presentation/formatting';
import {ImportError} from './ImportError';

/** Cutting a file in two would separate a group's rows, so the remedy is a narrower command. */
export const SMALLER_OUTPUT_REMEDY =
  'Run the command for fewer topics or groups at a time, and import each output.';

/** `verb` relates the input to `byteCount` in the message. */
export function assertToolOutputSize(byteCount: number, verb: 'has' | 'unpacks to'): void {
  if (byteCount > MAX_TOOL_OUTPUT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `It ${verb} ${formatBytes(byteCount)}, and the limit is ${formatBytes(MAX_TOOL_OUTPUT_BYTES)}.`,
      SMALLER_OUTPUT_REMEDY,
    );
  }
}

/** The limit of spreadsheets and planning JSON. */
export function assertPlanningFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `It has ${formatBytes(byteCount)}, and the limit is ${formatBytes(MAX_IMPORT_BYTES)}.`,
      'Split it into smaller files and import them one at a time.',
    );
  }
}

/** `partitionCount` counts a partition once for its topic, or once for each group that reads it. */
export function assertPartitionCount(partitionCount: number): void {
  if (partitionCount > MAX_IMPORT_PARTITION_COUNT) {
    throw new ImportError(
      'tooLarge',
      `It has more than ${formatNumber(MAX_IMPORT_PARTITION_COUNT)} partitions.`,
      SMALLER_OUTPUT_REMEDY,
    );
  }
}
