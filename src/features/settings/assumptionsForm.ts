import {z} from 'zod';
import {parseTypedNumber} from '../../domain/parseNumber';
import {assumptionsSchema} from '../../domain/schemas';
import type {AssumptionValues} from '../../domain/schemas';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from '../../ui/forms/numberField';

/** Multiplies without binary rounding residue: 0.07 × 100 gives 7, not 7.000000000000001. */
function scaleDecimal(value: number, factor: number): number {
  return Number((value * factor).toPrecision(12));
}

const {shape} = assumptionsSchema;

export const assumptionsFormSchema = z.object({
  perPartitionMBps: createThroughputFieldSchema(shape.perPartitionMBps),
  /** Typed as a percentage and stored as a fraction. */
  targetUtilization: z
    .string()
    .transform(text => scaleDecimal(parseTypedNumber(text) ?? NaN, 0.01))
    .pipe(shape.targetUtilization),
  growthPercent: createNumberFieldSchema(shape.growthPercent),
  recoveryTargetMinutes: createNumberFieldSchema(shape.recoveryTargetMinutes),
  maxPartitionsPerTopic: createNumberFieldSchema(shape.maxPartitionsPerTopic),
  minReplication: createNumberFieldSchema(shape.minReplication),
});

export function createAssumptionsFormValues(
  assumptions: AssumptionValues,
): z.input<typeof assumptionsFormSchema> {
  return {
    perPartitionMBps: formatFieldNumber(assumptions.perPartitionMBps),
    targetUtilization: formatFieldNumber(scaleDecimal(assumptions.targetUtilization, 100)),
    growthPercent: formatFieldNumber(assumptions.growthPercent),
    recoveryTargetMinutes: formatFieldNumber(assumptions.recoveryTargetMinutes),
    maxPartitionsPerTopic: formatFieldNumber(assumptions.maxPartitionsPerTopic),
    minReplication: formatFieldNumber(assumptions.minReplication),
  };
}
