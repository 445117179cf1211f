import {calculatePlannedPeakMBps} from '../../domain/capacity/capacity';
import type {ConsumerSizing, PartitionSizing} from '../../domain/capacity/partitionSizing';
import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import type {AssumptionValues} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {formatMessageRate, formatNumber, formatOptionalNumber, formatPercent} from '../formatting';
import {formatByteRate, formatTrafficRate} from './trafficText';

function describeGrowth({growthPercent}: AssumptionValues): string {
  return growthPercent > 0 ? ' with growth' : '';
}

/** Returns "50 MB/s ÷ (10 MB/s × 70%)". */
export function formatProducerFormula(peakMBps: number, assumptions: AssumptionValues): string {
  const peakText = formatByteRate(
    calculatePlannedPeakMBps(peakMBps, assumptions) * BYTES_PER_MEGABYTE,
  );
  return `${peakText}${describeGrowth(assumptions)} ÷ (${formatNumber(assumptions.perPartitionMBps)} MB/s × ${formatPercent(assumptions.targetUtilization)})`;
}

/** Returns "40,000 msgs/s ÷ (1,500 msgs/s × 70%)". */
export function formatConsumerFormula(
  {peakMessageRate, perConsumerRate}: ConsumerSizing,
  assumptions: AssumptionValues,
): string {
  const peakText = formatTrafficRate('messagesIn', peakMessageRate);
  return `${peakText}${describeGrowth(assumptions)} ÷ (${formatMessageRate(perConsumerRate)} × ${formatPercent(assumptions.targetUtilization)})`;
}

/** Says whether producers or consumers set the required count, and what the other side needs. */
export function describeDecidingSide(
  sizing: PartitionSizing,
  {groupId, partitionCount}: ConsumerSizing,
): string {
  return sizing.isDecidedByConsumers
    ? `For the consumers of ${truncateText(groupId, 60)}; producers need ${formatOptionalNumber(sizing.producerPartitionCount)}`
    : `For producers; consumers need ${formatNumber(partitionCount)}`;
}
