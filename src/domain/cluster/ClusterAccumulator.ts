import {NO_LEADER} from '../schemas';
import type {Placement, Topic} from '../schemas';
import type {ClusterDemand, Coverage, TopicUsage} from './analysisTypes';
import {
  calculateOutRate,
  collectFencedBrokerIds,
  findLeader,
  findReplicaBrokers,
  findReplicaBytes,
  getReadCount,
  isOnBrokers,
} from './clusterModel';
import type {ClusterModel} from './clusterModel';
import {addEvenTraffic, createEvenTraffic} from './evenTraffic';
import {LoadAccumulator} from './LoadAccumulator';
import {listPartitionLoads} from './partitionLoads';
import type {PartitionLoad} from './partitionLoads';
import {createSizeEstimator, sumSizeTerms} from './partitionSizes';
import type {PartitionSize} from './partitionSizes';
import {SizeCurve} from './SizeCurve';

type SizedPartition = {
  load: PartitionLoad;
  size: PartitionSize | null;
  brokerIds: readonly number[] | null;
  /** 0 when it is unknown. */
  replicaCount: number;
};

type TopicContext = {
  topic: Topic;
  placement: Placement | undefined;
  readCount: number | null;
  ageSeconds: number;
};

/** A topic is counted when any of its partitions passes the test. */
const COVERAGE_TESTS: Record<
  keyof Coverage,
  (partition: SizedPartition, context: TopicContext) => boolean
> = {
  noReplicationCount: ({replicaCount}) => replicaCount === 0,
  noSizeCount: ({replicaCount, size}) => replicaCount > 0 && size === null,
  noPeakCount: ({replicaCount, load}) => replicaCount > 0 && load.peakBytesPerSecond === null,
  noReaderCount: ({replicaCount, load}, {readCount}) =>
    readCount === null && replicaCount > 0 && (load.peakBytesPerSecond ?? 0) > 0,
  noForecastCount: ({size}) => size?.basis === 'measured',
  unboundedCount: ({size}) => size?.basis === 'unbounded',
  estimatedSizeCount: ({size, load}) => size !== null && load.sizeBytes === null,
  partlyMeasuredCount: ({load, brokerIds}, {placement}) =>
    load.sizeBytes !== null &&
    brokerIds !== null &&
    brokerIds.some(brokerId => findReplicaBytes(placement, load.partition, brokerId) === undefined),
  upperBoundCount: ({size}) => size?.basis === 'peak',
  unplacedCount: ({replicaCount, brokerIds}) => replicaCount > 0 && brokerIds === null,
  noLeaderCount: ({brokerIds, load}) =>
    brokerIds !== null && (load.leader === null || load.inSyncReplicas === null),
};

const COVERAGE_KEYS = Object.keys(COVERAGE_TESTS) as (keyof Coverage)[];

/** Sums topics by broker and for the whole cluster. */
export class ClusterAccumulator {
  readonly loadsByBrokerId = new Map<number, LoadAccumulator>();
  readonly unplacedLoad = new LoadAccumulator();
  readonly unplacedTraffic = createEvenTraffic();
  readonly topics: TopicUsage[] = [];
  readonly coverage = Object.fromEntries(COVERAGE_KEYS.map(key => [key, 0])) as Coverage;
  readonly demand: ClusterDemand = {
    sizeCurve: new SizeCurve(),
    traffic: createEvenTraffic(),
    replicaCount: 0,
    maxReplicationFactor: 1,
    largestPartition: null,
  };
  private readonly model: ClusterModel;
  private readonly measuredAtMs: number;
  private readonly fencedBrokerIds: ReadonlySet<number>;

  /** `measuredAtMs` is the time of the latest size measurement. */
  constructor(model: ClusterModel, measuredAtMs: number) {
    this.model = model;
    this.measuredAtMs = measuredAtMs;
    this.fencedBrokerIds = collectFencedBrokerIds(model.cluster);
  }

  getBrokerLoad(brokerId: number): LoadAccumulator {
    let load = this.loadsByBrokerId.get(brokerId);
    if (load === undefined) {
      load = new LoadAccumulator();
      this.loadsByBrokerId.set(brokerId, load);
    }
    return load;
  }

  addTopic(topic: Topic): void {
    const {cluster, placements} = this.model;
    const placement = placements.get(topic.id);
    const estimateSize = createSizeEstimator(topic, placement, cluster, 'current');
    const partitions = listPartitionLoads(topic, placement).map((load): SizedPartition => {
      const brokerIds = findReplicaBrokers(load, placement);
      const replicaCount = brokerIds?.length ?? topic.replicationFactor ?? 0;
      return {load, size: replicaCount > 0 ? estimateSize(load) : null, brokerIds, replicaCount};
    });
    const sizes = placement?.sizes;
    const ageSeconds = sizes ? (this.measuredAtMs - Date.parse(sizes.measuredAt)) / 1_000 : 0;
    const context = {topic, placement, readCount: getReadCount(topic, this.model), ageSeconds};
    for (const key of COVERAGE_KEYS) {
      this.coverage[key] += Number(
        partitions.some(partition => COVERAGE_TESTS[key](partition, context)),
      );
    }

    partitions.forEach(partition => this.addDemand(context, partition));
    if (!isOnBrokers(topic, cluster)) {
      return;
    }
    const usage = {topic, usedBytes: 0, steadyBytes: 0, replicaCount: 0};
    partitions.forEach(partition => {
      usage.usedBytes +=
        partition.brokerIds === null
          ? this.addUnplacedPartition(context, partition)
          : this.addPlacedPartition(context, partition, partition.brokerIds);
      usage.steadyBytes += (partition.size?.steadyBytes ?? 0) * partition.replicaCount;
      usage.replicaCount += partition.replicaCount;
    });
    this.topics.push(usage);
  }

  private addDemand(
    {topic, readCount}: TopicContext,
    {load, size, replicaCount}: SizedPartition,
  ): void {
    if (replicaCount === 0) {
      return;
    }
    const {demand} = this;
    demand.replicaCount += replicaCount;
    // A running reassignment adds replicas only temporarily.
    demand.maxReplicationFactor = Math.max(
      demand.maxReplicationFactor,
      topic.replicationFactor ?? replicaCount,
    );
    addEvenTraffic(demand.traffic, load.peakBytesPerSecond ?? 0, replicaCount, readCount ?? 0);
    if (size !== null) {
      size.terms.forEach(term => demand.sizeCurve.addTerm(term, replicaCount));
      const byteCount = sumSizeTerms(size.terms);
      if (byteCount > (demand.largestPartition?.byteCount ?? 0)) {
        demand.largestPartition = {topic, byteCount, terms: size.terms};
      }
    }
  }

  /** Returns the bytes of all replicas. */
  private addUnplacedPartition(
    {topic, readCount}: TopicContext,
    {load, size, replicaCount}: SizedPartition,
  ): number {
    if (replicaCount === 0) {
      return 0;
    }
    const replicaBytes = size?.currentBytes ?? 0;
    for (let replicaIndex = 0; replicaIndex < replicaCount; replicaIndex++) {
      this.unplacedLoad.addReplica(topic, size, replicaBytes, null);
    }
    this.unplacedLoad.leaderCount += 1;
    addEvenTraffic(
      this.unplacedTraffic,
      load.peakBytesPerSecond ?? 0,
      replicaCount,
      readCount ?? 0,
    );
    return replicaBytes * replicaCount;
  }

  /** Returns the bytes of all replicas. */
  private addPlacedPartition(
    {topic, placement, readCount, ageSeconds}: TopicContext,
    {load, size}: SizedPartition,
    brokerIds: readonly number[],
  ): number {
    const measurementAge = load.sizeBytes === null ? null : ageSeconds;
    let usedBytes = 0;
    brokerIds.forEach(brokerId => {
      const replicaBytes =
        findReplicaBytes(placement, load.partition, brokerId) ?? size?.currentBytes ?? 0;
      this.getBrokerLoad(brokerId).addReplica(topic, size, replicaBytes, measurementAge);
      usedBytes += replicaBytes;
    });
    placement?.sizes?.brokerIds[load.partition]?.forEach((brokerId, replicaIndex) => {
      this.getBrokerLoad(brokerId).measuredBytes +=
        placement.sizes?.byteCounts[load.partition]?.[replicaIndex] ?? 0;
    });

    const runningReplicas = brokerIds.filter(brokerId => !this.fencedBrokerIds.has(brokerId));
    const leader = findLeader(load, runningReplicas);
    if (leader !== NO_LEADER) {
      const peakRate = load.peakBytesPerSecond ?? 0;
      runningReplicas.forEach(brokerId => {
        this.getBrokerLoad(brokerId).inRate += peakRate;
      });
      const leaderLoad = this.getBrokerLoad(leader);
      leaderLoad.leaderCount += 1;
      leaderLoad.outRate += calculateOutRate(peakRate, runningReplicas.length, readCount ?? 0);
    }
    return usedBytes;
  }
}
