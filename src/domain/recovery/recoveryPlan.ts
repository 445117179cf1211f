import type {Assignor} from '../schemas';
import {getProposedRetentionLimits} from './retentionLimits';
import type {RetentionLimits} from './retentionLimits';
import type {Workload} from './workload';

/** The values that Recovery can change. Rates are messages per second, and null is unknown. */
export type RecoveryPlan = {
  consumerCount: number | null;
  perConsumerRate: number | null;
  /** The total over all topics. */
  produceRate: number | null;
  /** True when `produceRate` is a what-if, which is neither saved nor approved. */
  isProduceRateExpected: boolean;
  assignor: Assignor;
  replacesSlowConsumers: boolean;
  /** Increased partition counts, by topic id. */
  partitionCounts: ReadonlyMap<string, number>;
  /** Changed retention, by topic id. */
  retentionLimits: ReadonlyMap<string, RetentionLimits>;
};

export const PLAN_FIELDS = [
  'replacesSlowConsumers',
  'consumerCount',
  'assignor',
  'perConsumerRate',
  'produceRate',
  'retentionLimits',
  'partitionCounts',
] as const satisfies (keyof RecoveryPlan)[];
export type PlanField = (typeof PLAN_FIELDS)[number];

export const NO_TOPIC_CHANGES: ReadonlyMap<string, never> = new Map<string, never>();

function isEqualValue(left: unknown, right: unknown): boolean {
  if (left === right || !(left instanceof Map && right instanceof Map)) {
    return left === right;
  }
  return (
    left.size === right.size &&
    Array.from(left).every(([id, value]) => JSON.stringify(value) === JSON.stringify(right.get(id)))
  );
}

export function listChangedFields(left: RecoveryPlan, right: RecoveryPlan): PlanField[] {
  return left === right
    ? []
    : PLAN_FIELDS.filter(field => !isEqualValue(left[field], right[field]));
}

/** Applies every stored proposal. Kafka cannot remove partitions, so a decrease is ignored. */
export function getProposedPlan({group, topics, currentPlan}: Workload): RecoveryPlan {
  const partitionCounts = new Map<string, number>();
  const retentionLimits = new Map<string, RetentionLimits>();
  for (const {topic, partitionCount, retention} of topics) {
    if (topic?.proposedPartitions && topic.proposedPartitions > (partitionCount ?? 0)) {
      partitionCounts.set(topic.id, topic.proposedPartitions);
    }
    const proposedLimits = topic && getProposedRetentionLimits(topic, retention);
    if (topic && proposedLimits) {
      retentionLimits.set(topic.id, proposedLimits);
    }
  }
  return {
    consumerCount: group.proposedConsumers ?? currentPlan.consumerCount,
    perConsumerRate: group.proposedPerConsumerRate ?? currentPlan.perConsumerRate,
    produceRate: group.proposedProduceRate ?? currentPlan.produceRate,
    isProduceRateExpected: false,
    assignor: group.proposedAssignor ?? currentPlan.assignor,
    replacesSlowConsumers: false,
    partitionCounts,
    retentionLimits,
  };
}
