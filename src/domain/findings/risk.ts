import {calculateRequiredPartitions, hasPartitionDecrease} from '../capacity/capacity';
import {getLowestFactor} from '../cluster/health';
import {isOverTarget} from '../recovery/drainFormula';
import type {RecoverySummary} from '../recovery/summarizeRecovery';
import type {AssumptionValues, Topic} from '../schemas';
import type {Scenario} from '../workspace/workspaceData';

/** In descending order of severity. */
export const RISK_BANDS = ['critical', 'high', 'medium', 'low'] as const;
export type RiskBand = (typeof RISK_BANDS)[number];
export type BandCounts = Record<RiskBand, number>;

export const RISK_FACTOR_POINTS = {
  tooFewPartitions: 40,
  lowReplication: 20,
  partitionDecrease: 15,
  neverDrains: 50,
  overTarget: 30,
  idleConsumers: 10,
  noOwner: 10,
} as const;
export type RiskFactor = keyof typeof RISK_FACTOR_POINTS;

export type Risk = Readonly<{score: number; band: RiskBand; factors: readonly RiskFactor[]}>;

const MAX_SCORE = 100;

export function getRiskBand(score: number): RiskBand {
  if (score >= 75) {
    return 'critical';
  }
  if (score >= 50) {
    return 'high';
  }
  return score >= 25 ? 'medium' : 'low';
}

function createRisk(factors: readonly RiskFactor[]): Risk {
  const pointTotal = factors.reduce((total, factor) => total + RISK_FACTOR_POINTS[factor], 0);
  const score = Math.min(pointTotal, MAX_SCORE);
  return {score, band: getRiskBand(score), factors};
}

/** There are few combinations of factors, so findings share one object for each. */
const RISKS_BY_FACTORS = new Map<string, Risk>();

function getRisk(factors: readonly RiskFactor[]): Risk {
  const key = factors.join();
  let risk = RISKS_BY_FACTORS.get(key);
  if (risk === undefined) {
    risk = createRisk(factors);
    RISKS_BY_FACTORS.set(key, risk);
  }
  return risk;
}

/** The `review` scenario scores current values, plus a proposed partition decrease. */
export function calculateTopicRisk(
  topic: Topic,
  assumptions: AssumptionValues,
  scenario: Scenario | 'review',
): Risk {
  const isProposed = scenario === 'proposed';
  const partitionCount = (isProposed ? topic.proposedPartitions : null) ?? topic.partitions;
  const replicationFactor =
    (isProposed ? topic.proposedReplicationFactor : null) ?? getLowestFactor(topic);
  const requiredPartitions = calculateRequiredPartitions(topic.peakMBps, assumptions);

  const factors: RiskFactor[] = [];
  if (requiredPartitions !== null && partitionCount < requiredPartitions) {
    factors.push('tooFewPartitions');
  }
  if (replicationFactor !== null && replicationFactor < assumptions.minReplication) {
    factors.push('lowReplication');
  }
  if (scenario !== 'current' && hasPartitionDecrease(topic)) {
    factors.push('partitionDecrease');
  }
  if (topic.owner.trim() === '') {
    factors.push('noOwner');
  }
  return getRisk(factors);
}

export function calculateGroupRisk(
  {scoredDrain, scoredTargetSeconds, idleConsumerCount}: RecoverySummary,
  owner: string,
): Risk {
  const factors: RiskFactor[] = [];
  if (scoredDrain?.kind === 'neverDrains') {
    factors.push('neverDrains');
  }
  if (isOverTarget(scoredDrain, scoredTargetSeconds)) {
    factors.push('overTarget');
  }
  if (idleConsumerCount > 0) {
    factors.push('idleConsumers');
  }
  if (owner.trim() === '') {
    factors.push('noOwner');
  }
  return getRisk(factors);
}
