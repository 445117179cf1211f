import type {Topic} from '../schemas';
import type {TopicUsage} from './analysisTypes';
import type {GrowthPeriod} from './diskForecast';
import type {PartitionSize} from './partitionSizes';

/** Sums the replicas of one broker, or those whose broker is unknown. */
export class LoadAccumulator {
  usedBytes = 0;
  steadyBytes = 0;
  /** The size at the time of the latest measurement, from which `growthPeriods` start. */
  forecastStartBytes = 0;
  /** The sizes measured on the broker, wherever the replicas are now. */
  measuredBytes = 0;
  replicaCount = 0;
  leaderCount = 0;
  inRate = 0;
  outRate = 0;
  readonly topics: TopicUsage[] = [];
  readonly growthPeriods: GrowthPeriod[] = [];

  /**
   * The replicas of one topic must be added consecutively. `ageSeconds` is the time from the
   * measurement of `size` to the cluster's latest one. It is null for an estimated size, which
   * the forecast omits: an upper bound would report a full disk that is not.
   */
  addReplica(
    topic: Topic,
    size: PartitionSize | null,
    usedBytes: number,
    ageSeconds: number | null,
  ): void {
    let usage = this.topics[this.topics.length - 1];
    if (usage?.topic !== topic) {
      usage = {topic, usedBytes: 0, steadyBytes: 0, replicaCount: 0};
      this.topics.push(usage);
    }
    usage.replicaCount += 1;
    this.replicaCount += 1;
    if (size === null) {
      return;
    }
    usage.usedBytes += usedBytes;
    usage.steadyBytes += size.steadyBytes;
    this.usedBytes += usedBytes;
    this.steadyBytes += size.steadyBytes;
    if (ageSeconds === null) {
      return;
    }

    const bytesPerSecond = size.growthBytesPerSecond;
    const growthSeconds =
      bytesPerSecond > 0 ? Math.max(0, size.steadyBytes - usedBytes) / bytesPerSecond : 0;
    this.forecastStartBytes += usedBytes + bytesPerSecond * Math.min(growthSeconds, ageSeconds);
    if (growthSeconds > ageSeconds) {
      this.growthPeriods.push({bytesPerSecond, durationSeconds: growthSeconds - ageSeconds});
    }
  }
}
