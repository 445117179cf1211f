import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {compareCodeUnits} from '../../domain/text';
import {formatNumber} from '../formatting';
import type {Tone} from '../palette';
import {describePartitions} from './partitionText';

/** `heightRatio` is from 0 to 1. `label` is null where the bars are too narrow for one. */
export type LagBar = {heightRatio: number; tone: Tone; label: string | null};

export type LagBars = {bars: LagBar[]; caption: string; summary: string};

const MAX_BAR_COUNT = 48;
const MAX_LABELLED_BAR_COUNT = 16;

const TONES_BY_SEVERITY: readonly Tone[] = ['critical', 'medium', 'accent', 'low'];

/** Returns null unless the lag is known by partition. A bar of several partitions shows the highest. */
export function layoutLagBars({workload, loads, plan}: RecoveryEstimate): LagBars | null {
  const possibleStallOwners = new Set(
    workload.observation?.members.filter(({readings}) =>
      readings.some(({stall}) => stall && !stall.isConfirmed),
    ),
  );
  const partitions = loads
    .flatMap(load =>
      load.shares.map(({run}) => {
        const isUnread = run.isStalled || plan.consumerCount === 0;
        const isUncertain =
          load.needsSnapshot || (run.owner !== null && possibleStallOwners.has(run.owner));
        const severity = [isUnread, isUncertain, !load.keepsUp, true].indexOf(true);
        return {...run, partition: run.firstPartition, severity};
      }),
    )
    .filter(run => run.owner !== null && !(run.isStalled && run.lag === 0))
    .sort(
      (left, right) =>
        compareCodeUnits(left.topicName, right.topicName) || left.partition - right.partition,
    );
  if (partitions.length < 2) {
    return null;
  }
  const highest = partitions.reduce((max, run) => (run.lag > max.lag ? run : max));
  const partitionsPerBar = Math.ceil(partitions.length / MAX_BAR_COUNT);
  const hasLabels = workload.topics.length === 1 && partitions.length <= MAX_LABELLED_BAR_COUNT;
  const bars = Array.from({length: Math.ceil(partitions.length / partitionsPerBar)}, (_, index) => {
    const runs = partitions.slice(index * partitionsPerBar, (index + 1) * partitionsPerBar);
    return {
      heightRatio: runs.reduce((lag, run) => Math.max(lag, run.lag), 0) / (highest.lag || 1),
      tone:
        TONES_BY_SEVERITY.find((_tone, severity) => runs.some(run => run.severity === severity)) ??
        'low',
      label: hasLabels ? String(runs[0]?.partition) : null,
    };
  });
  const highestText = describePartitions([highest], workload.topics.length);
  return {
    bars,
    caption: hasLabels
      ? 'Lag by partition'
      : `Lag of ${formatNumber(partitions.length)} partitions`,
    summary: `Lag by partition. ${highestText} has the most: ${formatNumber(highest.lag, 0)}.`,
  };
}
