import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {Workload} from '../../domain/recovery/workload';
import {formatAge} from '../../presentation/dateFormatting';
import {formatList} from '../../presentation/formatting';
import {ASSIGNOR_LABELS} from '../../presentation/recovery/planText';

/** Returns "measured 12 min ago", or null for a lag that was typed. */
export function describeLagAge({observation, startedAt}: Workload, now: Date): string | null {
  const verb = observation?.snapshot.hasSourceTimestamp ? 'measured' : 'imported';
  return startedAt === null ? null : `${verb} ${formatAge(startedAt, now)}`;
}

/** Returns undefined when both lag and produce rate are known for each partition. */
export function describeEvenSplit({topics}: Workload): string | undefined {
  const evenValueNames = [
    topics.some(topic => topic.lag && !topic.hasLagDistribution) && 'lag',
    topics.some(topic => topic.produceRate && !topic.hasRateDistribution) && 'produce rate',
  ].filter(name => name !== false);
  return evenValueNames.length === 0
    ? undefined
    : `Assumes an even split of ${formatList(evenValueNames)} across partitions.`;
}

function describeAssignment({workload, plan, usesObservedAssignment}: RecoveryEstimate): string {
  const {observation} = workload;
  if (!usesObservedAssignment || observation === null) {
    const poolText = observation?.pools.length
      ? ' Each set of topics keeps its own consumers and rate.'
      : '';
    return `Uses the ${ASSIGNOR_LABELS[plan.assignor].toLowerCase()} assignor.${poolText}`;
  }
  if (observation.namedMemberCount > 0) {
    return 'Uses the assignment seen in the snapshot.';
  }
  const reason = observation.commitsWithoutMembers
    ? 'The group commits without members, as Flink and Spark do'
    : 'The output names no consumers';
  return `${reason}, so each partition has its own measured rate.`;
}

/** States where the assignment comes from, and which values are assumed to be even. */
export function describeEstimateBasis(estimate: RecoveryEstimate): string {
  return `${describeEvenSplit(estimate.workload) ?? ''} ${describeAssignment(estimate)}`.trim();
}
