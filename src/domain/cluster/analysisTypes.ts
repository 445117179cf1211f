import type {Broker, Topic} from '../schemas';
import type {ClusterModel} from './clusterModel';
import type {EvenTraffic, NetworkRates} from './evenTraffic';
import type {HealthProblem} from './health';
import type {SizeTerm} from './partitionSizes';
import type {SizeCurve} from './SizeCurve';

/** Replicas of one topic: those on one broker, or all of them. */
export type TopicUsage = {
  topic: Topic;
  usedBytes: number;
  /** `Infinity` when the topic grows without a limit. */
  steadyBytes: number;
  replicaCount: number;
};

/** Includes the broker's share of the topics that have no placement, so counts can be fractional. */
export type BrokerLoad = NetworkRates & {
  broker: Broker;
  diskBytes: number | null;
  networkBytesPerSecond: number | null;
  usedBytes: number;
  steadyBytes: number;
  /** The measured part of `usedBytes` that belongs to no topic of the workspace. */
  otherBytes: number;
  replicaCount: number;
  leaderCount: number;
  /** Epoch milliseconds. Null when the disk never fills, or its size or usage is not measured. */
  fullAtMs: number | null;
  /** The topics that are known to be on the broker, in no order. */
  topics: TopicUsage[];
};

/** Topic counts that say what the figures are based on and what they omit. */
export type Coverage = {
  /** Omitted from every figure: neither placement nor a replication factor is known. */
  noReplicationCount: number;
  /** Omitted from disk figures. */
  noSizeCount: number;
  /** Omitted from network figures. */
  noPeakCount: number;
  /** Its reads are omitted from network figures: neither bytes out nor a group is known. */
  noReaderCount: number;
  /** Measured, but assumed not to grow, because the rate or the retention is unknown. */
  noForecastCount: number;
  /** Growing without a limit, and sized as they are now. */
  unboundedCount: number;
  /** Sized from a mean or peak rate. */
  estimatedSizeCount: number;
  /** The part of `estimatedSizeCount` that is sized from a peak rate. */
  upperBoundCount: number;
  /** Has an unmeasured replica, which is given the size of the largest measured one. */
  partlyMeasuredCount: number;
  /** Spread evenly over the brokers. */
  unplacedCount: number;
  /** Placed, but without described leaders and in-sync replicas. */
  noLeaderCount: number;
};

/** The load of the whole cluster at any growth, with the topics that are yet to be created. */
export type ClusterDemand = {
  sizeCurve: SizeCurve;
  traffic: EvenTraffic;
  replicaCount: number;
  maxReplicationFactor: number;
  largestPartition: {topic: Topic; byteCount: number; terms: SizeTerm[]} | null;
};

export type ClusterAnalysis = {
  model: ClusterModel;
  /** Sorted by broker id. */
  brokers: BrokerLoad[];
  /** Largest first. */
  topics: TopicUsage[];
  usedBytes: number;
  /** The time of the latest size measurement, in epoch milliseconds. */
  measuredAtMs: number | null;
  /** The traffic of the topics that have no placement. */
  unplacedTraffic: EvenTraffic;
  demand: ClusterDemand;
  coverage: Coverage;
  /** Brokers that hold replicas but are missing from the cluster's list. */
  unlistedBrokerCount: number;
  healthProblems: HealthProblem[];
};
