/** Peak traffic, in bytes per second, that is spread evenly over all brokers. */
export type EvenTraffic = {
  /** The sum of peak rate × replica count. */
  inRate: number;
  /** Out minus in, for partitions with a follower, whose leader moves on a failure. */
  movableOutSurplus: number;
  /** Out minus in, for partitions with one replica. */
  fixedOutSurplus: number;
};

export type NetworkRates = {inRate: number; outRate: number};

export function createEvenTraffic(): EvenTraffic {
  return {inRate: 0, movableOutSurplus: 0, fixedOutSurplus: 0};
}

export function addEvenTraffic(
  traffic: EvenTraffic,
  peakRate: number,
  replicaCount: number,
  readCount: number,
): void {
  traffic.inRate += peakRate * replicaCount;
  // A partition sends peak × (replicas − 1 + reads) and receives peak × replicas.
  traffic[replicaCount > 1 ? 'movableOutSurplus' : 'fixedOutSurplus'] += peakRate * (readCount - 1);
}

/** Returns the rates of each running broker while `failedCount` of `brokerCount` are down. */
export function calculateEvenRates(
  traffic: EvenTraffic,
  brokerCount: number,
  failedCount: number,
): NetworkRates {
  return {
    inRate: traffic.inRate / brokerCount,
    outRate: Math.max(
      0,
      (traffic.inRate + traffic.fixedOutSurplus) / brokerCount +
        traffic.movableOutSurplus / (brokerCount - failedCount),
    ),
  };
}
