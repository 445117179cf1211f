import {calculateUsableMBps} from '../../domain/capacity/capacity';
import type {ConsumerRate} from '../../domain/capacity/partitionSizing';
import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import type {AssumptionValues, Topic, TrafficMeasure, TrafficSummary} from '../../domain/schemas';
import {exceedsLimit} from '../../domain/tolerance';
import {getMessageSizeBytes} from '../../domain/traffic/topicRates';
import {formatHourOfDay} from '../../presentation/traffic/trafficText';
import type {ChartLine} from './HourlyBarChart';

/** A capacity further above the peak than this would flatten the bars, so it is only listed. */
const MAX_DRAWN_CAPACITY_RATIO = 2.5;

export type DailyTraffic = {
  capacity: number | null;
  legend: (ChartLine & {isDrawn: boolean})[];
  headline: string;
  isOverCapacity: boolean;
};

type CapacityInput = {
  topic: Topic;
  slowestGroup: ConsumerRate | null;
  assumptions: AssumptionValues;
};

/** Returns the rate that one partition carries at the target utilization. */
function getPartitionCapacity(
  measure: TrafficMeasure,
  {topic, slowestGroup, assumptions}: CapacityInput,
): number | null {
  const byteRate = calculateUsableMBps(assumptions) * BYTES_PER_MEGABYTE;
  if (measure !== 'messagesIn') {
    return measure === 'bytesIn' ? byteRate : null;
  }
  const producerRate = byteRate / (getMessageSizeBytes(topic) ?? 0);
  const consumerRate = (slowestGroup?.perConsumerRate ?? Infinity) * assumptions.targetUtilization;
  const messageRate = Math.min(producerRate, consumerRate);
  return messageRate === Infinity ? null : messageRate;
}

function describeCurve({hourlyMeans, peak}: TrafficSummary, capacity: number | null): string {
  if (capacity !== null && exceedsLimit(peak, capacity)) {
    const hourCount = hourlyMeans.filter(mean => exceedsLimit(mean ?? 0, capacity)).length;
    return hourCount === 0
      ? 'The peak is above capacity'
      : `Above capacity for ${hourCount} h a day`;
  }
  if (peak === 0) {
    return 'No traffic';
  }
  const busiestHour = hourlyMeans.indexOf(Math.max(...hourlyMeans.map(mean => mean ?? 0)));
  return `Busiest at ${formatHourOfDay(busiestHour)}${capacity === null ? '' : ', within capacity'}`;
}

/** Compares `summary`, which is the topic's `measure`, with what its partitions carry. */
export function describeDailyTraffic(
  measure: TrafficMeasure,
  summary: TrafficSummary,
  input: CapacityInput,
): DailyTraffic {
  const {partitions, proposedPartitions} = input.topic;
  const partitionCapacity = getPartitionCapacity(measure, input);
  const capacity = partitionCapacity === null ? null : partitionCapacity * partitions;
  const lines: ChartLine[] = [{label: 'Peak', value: summary.peak, color: 'muted'}];
  if (partitionCapacity !== null) {
    lines.push({label: 'Capacity', value: partitionCapacity * partitions, color: 'default'});
    if (proposedPartitions !== null && proposedPartitions > partitions) {
      lines.push({
        label: 'Proposed',
        value: partitionCapacity * proposedPartitions,
        color: 'accent',
      });
    }
  }
  return {
    capacity,
    legend: lines.map(line => ({
      ...line,
      isDrawn: line.value <= summary.peak * MAX_DRAWN_CAPACITY_RATIO,
    })),
    headline: describeCurve(summary, capacity),
    isOverCapacity: capacity !== null && exceedsLimit(summary.peak, capacity),
  };
}
