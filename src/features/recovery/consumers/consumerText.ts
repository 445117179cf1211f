import {countPartitions} from '../../../domain/recovery/assignors';
import {hasUnconfirmedDrain, isStalledLoad} from '../../../domain/recovery/consumerLoad';
import {getDrainSeconds, isOverTarget} from '../../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import type {ConsumerLoad} from '../../../domain/recovery/recoveryTypes';
import {findUnconfirmedLag} from '../../../domain/recovery/smallLag';
import {hasUnconfirmedRate} from '../../../domain/recovery/verdict';
import {
  formatCompactNumber,
  formatCount,
  formatMessageRate,
} from '../../../presentation/formatting';
import type {Tone} from '../../../presentation/palette';
import {formatDrain} from '../../../presentation/recovery/drainText';
import {formatMember, listPartitionsByTopic} from '../../../presentation/recovery/partitionText';

export type ConsumerText = {
  title: string;
  /** True when `title` is a host or member id. */
  isName: boolean;
  result: string;
  tone: Tone;
  partitions: string;
  figures: string;
  isSlow: boolean;
};

function describeResult(
  load: ConsumerLoad,
  estimate: RecoveryEstimate,
): Pick<ConsumerText, 'result' | 'tone'> {
  const {verdict} = estimate;
  const {drain} = load;
  if (isStalledLoad(load)) {
    return {result: 'Stalled', tone: 'critical'};
  }
  if (
    drain === null ||
    verdict.state.kind === 'needsData' ||
    hasUnconfirmedDrain(load, verdict.targetSeconds) ||
    (verdict.hasUnknownPartitions && getDrainSeconds(drain) === 0)
  ) {
    return {result: 'Unknown', tone: 'medium'};
  }
  if (getDrainSeconds(drain) === 0 || verdict.state.kind === 'smallLag') {
    return findUnconfirmedLag({...estimate, loads: [load]}) === null
      ? {result: 'Keeps up', tone: 'low'}
      : {result: 'Small lag', tone: 'neutral'};
  }
  if (isOverTarget(drain, verdict.targetSeconds)) {
    return {result: formatDrain(drain), tone: drain.kind === 'drains' ? 'high' : 'critical'};
  }
  return {
    result: `${verdict.isLowerBound ? '≥ ' : ''}${formatDrain(drain)}`,
    tone: verdict.isLowerBound || hasUnconfirmedRate(verdict.state) ? 'medium' : 'low',
  };
}

function describeShares({shares, consumerCount}: ConsumerLoad, topicCount: number): string {
  if (shares.every(({run}) => run.partitionCount === 1)) {
    const partitions = shares.map(({run}) => ({
      topicName: run.topicName,
      partition: run.firstPartition,
    }));
    return listPartitionsByTopic(partitions, topicCount);
  }
  return `${formatCount(countPartitions(shares), 'partition')}${consumerCount > 1 ? ' each' : ''}`;
}

export function describeConsumer(load: ConsumerLoad, estimate: RecoveryEstimate): ConsumerText {
  const {member, consumerCount, consumeRate, produceRate, lag} = load;
  const {workload, plan, usesObservedAssignment} = estimate;
  const isUnnamed = usesObservedAssignment || !plan.consumerCount || isStalledLoad(load);
  const unnamedTitle =
    plan.consumerCount === 0 || workload.observation?.namedMemberCount
      ? 'No consumer'
      : 'Unnamed consumer';
  const figures = [
    `Lag ${formatCompactNumber(Math.round(lag))}`,
    consumeRate !== null && `reads ${formatMessageRate(consumeRate)}`,
    plan.produceRate !== null && `gets ${formatMessageRate(produceRate)}`,
  ];
  return {
    title: member
      ? formatMember(member)
      : isUnnamed
        ? unnamedTitle
        : formatCount(consumerCount, 'consumer'),
    isName: member !== null,
    ...describeResult(load, estimate),
    partitions: describeShares(load, workload.topics.length),
    figures: figures.filter(Boolean).join(' · '),
    isSlow:
      !plan.replacesSlowConsumers && workload.group.slowMembers.some(({id}) => id === member?.id),
  };
}
