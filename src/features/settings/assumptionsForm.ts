import {z} from 'zod';
import {parseTypedNumber} from '../../domain/parseNumber';
import {assumptionsSchema} from '../../domain/schemas';
import type {AssumptionValues, ClusterAssumptions} from '../../domain/schemas';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from '../../ui/forms/numberField';

/** Multiplies without binary rounding residue: 0.07 × 100 gives 7, not 7.000000000000001. */
function scaleDecimal(value: number, factor: number): number {
  return Number((value * factor).toPrecision(12));
}

/** For a value that is typed as a percentage and stored as a fraction. */
function createPercentFieldSchema(valueSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => scaleDecimal(parseTypedNumber(text) ?? NaN, 0.01))
    .pipe(valueSchema);
}

const {shape} = assumptionsSchema;

export const assumptionsFormSchema = z.object({
  perPartitionMBps: createThroughputFieldSchema(shape.perPartitionMBps),
  targetUtilization: createPercentFieldSchema(shape.targetUtilization),
  growthPercent: createNumberFieldSchema(shape.growthPercent),
  recoveryTargetMinutes: createNumberFieldSchema(shape.recoveryTargetMinutes),
  maxPartitionsPerTopic: createNumberFieldSchema(shape.maxPartitionsPerTopic),
  minReplication: createNumberFieldSchema(shape.minReplication),
  diskLimit: createPercentFieldSchema(shape.diskLimit.unwrap()),
  maxReplicasPerBroker: createNumberFieldSchema(shape.maxReplicasPerBroker),
  monthlyPricePerBroker: createThroughputFieldSchema(shape.monthlyPricePerBroker),
  monthlyPricePerTB: createThroughputFieldSchema(shape.monthlyPricePerTB),
});

export function createAssumptionsFormValues(
  assumptions: AssumptionValues & ClusterAssumptions,
): z.input<typeof assumptionsFormSchema> {
  return {
    perPartitionMBps: formatFieldNumber(assumptions.perPartitionMBps),
    targetUtilization: formatFieldNumber(scaleDecimal(assumptions.targetUtilization, 100)),
    growthPercent: formatFieldNumber(assumptions.growthPercent),
    recoveryTargetMinutes: formatFieldNumber(assumptions.recoveryTargetMinutes),
    maxPartitionsPerTopic: formatFieldNumber(assumptions.maxPartitionsPerTopic),
    minReplication: formatFieldNumber(assumptions.minReplication),
    diskLimit: formatFieldNumber(scaleDecimal(assumptions.diskLimit, 100)),
    maxReplicasPerBroker: formatFieldNumber(assumptions.maxReplicasPerBroker),
    monthlyPricePerBroker: formatFieldNumber(assumptions.monthlyPricePerBroker),
    monthlyPricePerTB: formatFieldNumber(assumptions.monthlyPricePerTB),
  };
}
