import {z} from 'zod';
import {BYTES_PER_GIGABYTE} from '../../../domain/cluster/units';
import {retentionBytesSchema, retentionHoursSchema} from '../../../domain/schemas';
import type {Topic} from '../../../domain/schemas';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from '../../../ui/forms/numberField';

export const retentionFormSchema = z.object({
  proposedRetentionHours: createNumberFieldSchema(retentionHoursSchema.nullable()),
  /** Typed in GB and stored in bytes. */
  proposedRetentionBytes: createThroughputFieldSchema(z.number('Enter a size in GB.').nullable())
    .transform(gigabytes =>
      gigabytes === null || gigabytes < 0 ? gigabytes : Math.round(gigabytes * BYTES_PER_GIGABYTE),
    )
    .pipe(retentionBytesSchema.nullable()),
});

export function createRetentionFormValues(
  topic: Topic,
  retentionHours = topic.proposedRetentionHours,
  byteCount = topic.proposedRetentionBytes,
): z.input<typeof retentionFormSchema> {
  return {
    proposedRetentionHours: formatFieldNumber(retentionHours),
    proposedRetentionBytes: formatFieldNumber(
      byteCount === null || byteCount < 0 ? byteCount : byteCount / BYTES_PER_GIGABYTE,
    ),
  };
}
